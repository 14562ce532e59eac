"""Validates the parts of an upload and writes them as a zip archive."""

import re
from collections.abc import Iterable
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from longhand_server.backup_limits import BackupLimits
from longhand_server.errors import ApiError, ErrorCode
from longhand_server.multipart import Part

DATA_PART_NAME = "data.json"
FILE_PART_NAME_PATTERN = re.compile("files/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")


def write_archive(
    parts: Iterable[Part], output: IO[bytes], limits: BackupLimits
) -> None:
    """Raise `ApiError` at the first name or chunk that breaks a rule."""
    validator = _UploadValidator(limits)
    # Ciphertext does not compress. An unseekable output puts each size after its
    # data, which streaming zip readers accept only for a deflated entry.
    compression = ZIP_STORED if output.seekable() else ZIP_DEFLATED
    with ZipFile(output, "w", compression, compresslevel=0) as archive:
        for part in parts:
            validator.start_part(part.name)
            with archive.open(part.name, "w") as entry:
                for chunk in part.chunks:
                    validator.add_bytes(len(chunk))
                    entry.write(chunk)
    validator.finish_upload()


class _UploadValidator:
    def __init__(self, limits: BackupLimits) -> None:
        self._limits = limits
        self._part_names: set[str] = set()
        self._is_file_part = False
        self._file_count = 0
        self._part_size_bytes = 0
        self._total_size_bytes = 0

    def start_part(self, name: str) -> None:
        part_index = len(self._part_names)
        self._is_file_part = FILE_PART_NAME_PATTERN.fullmatch(name) is not None
        if not self._is_file_part and name != DATA_PART_NAME:
            raise ApiError(
                ErrorCode.INVALID_REQUEST,
                f"name of part {part_index} is neither {DATA_PART_NAME} "
                "nor files/<lowercase UUID>",
            )
        if name in self._part_names:
            raise ApiError(
                ErrorCode.INVALID_REQUEST, f"name of part {part_index} is a duplicate"
            )
        self._part_names.add(name)
        self._part_size_bytes = 0
        if self._is_file_part:
            self._file_count += 1
        if self._file_count > self._limits.max_file_count:
            raise ApiError(
                ErrorCode.TOO_MANY_FILES,
                f"file count exceeds {self._limits.max_file_count}",
            )

    def add_bytes(self, byte_count: int) -> None:
        self._part_size_bytes += byte_count
        self._total_size_bytes += byte_count
        limits = self._limits
        if self._is_file_part and self._part_size_bytes > limits.max_file_size_bytes:
            raise ApiError(
                ErrorCode.FILE_TOO_LARGE,
                f"file size exceeds {limits.max_file_size_bytes} bytes",
            )
        if self._total_size_bytes > limits.max_backup_size_bytes:
            raise ApiError(
                ErrorCode.BACKUP_TOO_LARGE,
                f"total part size exceeds {limits.max_backup_size_bytes} bytes",
            )

    def finish_upload(self) -> None:
        if DATA_PART_NAME not in self._part_names:
            raise ApiError(
                ErrorCode.INVALID_REQUEST, f"part {DATA_PART_NAME} is missing"
            )
