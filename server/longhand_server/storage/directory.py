"""Stores archives as files in one directory."""

import os
import sys
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import datetime
from io import BufferedWriter, FileIO
from pathlib import Path
from typing import IO, TYPE_CHECKING
from uuid import UUID

from longhand_server.backup_limits import MIB
from longhand_server.storage.base import (
    format_archive_name,
    parse_archive_name,
    translate_errors,
)

if TYPE_CHECKING:
    from _typeshed import ReadableBuffer

INCOMPLETE_SUFFIX = ".incomplete"
WRITEBACK_INTERVAL_BYTES = 4 * MIB


class DirectoryStorage:
    def __init__(self, directory: Path) -> None:
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        self._directory = directory

    @contextmanager
    def create_archive(self, backup_id: UUID) -> Iterator[IO[bytes]]:
        path = self._get_path(backup_id)
        incomplete_path = path.with_name(path.name + INCOMPLETE_SUFFIX)
        with translate_errors(OSError):
            try:
                with BufferedWriter(_WritebackFile(incomplete_path)) as output:
                    yield output
                    output.flush()
                    os.fsync(output.fileno())
                incomplete_path.rename(path)
            finally:
                incomplete_path.unlink(missing_ok=True)
            self._sync_directory()

    @translate_errors(OSError)
    def open_archive(self, backup_id: UUID) -> IO[bytes]:
        return self._get_path(backup_id).open("rb")

    @translate_errors(OSError)
    def delete_archive(self, backup_id: UUID) -> None:
        self._get_path(backup_id).unlink(missing_ok=True)

    @translate_errors(OSError)
    def list_archive_ids(self, modified_before: datetime) -> list[UUID]:
        return [
            backup_id
            for path in self._list_paths(modified_before)
            if (backup_id := parse_archive_name(path.name))
        ]

    @translate_errors(OSError)
    def delete_incomplete_uploads(self, modified_before: datetime) -> int:
        incomplete_paths = [
            path
            for path in self._list_paths(modified_before)
            if path.suffix == INCOMPLETE_SUFFIX and parse_archive_name(path.stem)
        ]
        for path in incomplete_paths:
            path.unlink(missing_ok=True)
        return len(incomplete_paths)

    def _get_path(self, backup_id: UUID) -> Path:
        return self._directory / format_archive_name(backup_id)

    def _list_paths(self, modified_before: datetime) -> Iterator[Path]:
        for path in self._directory.iterdir():
            # A running server may rename or delete the file after it was listed.
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < modified_before.timestamp():
                    yield path

    def _sync_directory(self) -> None:
        """A rename survives a power failure only after its directory is synced."""
        descriptor = os.open(self._directory, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)


class _WritebackFile(FileIO):
    """Writes to the disk while the upload arrives, so the final fsync is short."""

    def __init__(self, path: Path) -> None:
        super().__init__(path, "x")
        self._dirty_byte_count = 0

    def write(self, data: "ReadableBuffer") -> int:
        byte_count = super().write(data)
        self._dirty_byte_count += byte_count
        if self._dirty_byte_count >= WRITEBACK_INTERVAL_BYTES:
            self._dirty_byte_count = 0
            if sys.platform == "linux":
                # Starts writeback of the dirty pages without waiting for it.
                os.posix_fadvise(self.fileno(), 0, 0, os.POSIX_FADV_DONTNEED)
        return byte_count
