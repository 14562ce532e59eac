"""Stores archives as files in one directory."""

import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import datetime
from pathlib import Path
from typing import IO
from uuid import UUID

from longhand_server.storage.base import (
    format_archive_name,
    parse_archive_name,
    translate_errors,
)

INCOMPLETE_SUFFIX = ".incomplete"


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
                with incomplete_path.open("xb") as output:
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
