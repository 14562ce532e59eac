"""The interface of an archive storage, and the archive names that all share."""

import re
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from datetime import datetime
from typing import IO, Protocol
from uuid import UUID

ARCHIVE_NAME_PATTERN = re.compile(r"([0-9a-f]{32})\.zip")


class StorageError(Exception):
    pass


class ArchiveStorage(Protocol):
    """Every method raises `StorageError` when the underlying store fails."""

    def create_archive(self, backup_id: UUID) -> AbstractContextManager[IO[bytes]]:
        """Yield a stream that is durable on exit, or discarded on an exception."""

    def open_archive(self, backup_id: UUID) -> IO[bytes]:
        """Return a stream that the caller closes."""

    def delete_archive(self, backup_id: UUID) -> None:
        """Delete the archive if it exists."""

    def list_archive_ids(self, modified_before: datetime) -> list[UUID]:
        """List complete archives only."""

    def delete_incomplete_uploads(self, modified_before: datetime) -> int:
        """Delete what killed processes left behind, and return the upload count."""


def format_archive_name(backup_id: UUID) -> str:
    return f"{backup_id.hex}.zip"


def parse_archive_name(name: str) -> UUID | None:
    """Return None for a file that this server did not write."""
    match = ARCHIVE_NAME_PATTERN.fullmatch(name)
    return UUID(match[1]) if match else None


@contextmanager
def translate_errors(*error_types: type[Exception]) -> Iterator[None]:
    try:
        yield
    except error_types as error:
        raise StorageError(f"archive storage raised {type(error).__name__}") from error
