"""Stores archives in an S3-compatible bucket, through multipart uploads."""

from __future__ import annotations

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import datetime
from io import BytesIO, RawIOBase
from typing import IO, TYPE_CHECKING, cast
from uuid import UUID

from botocore.exceptions import BotoCoreError, ClientError

from longhand_server.backup_limits import MIB
from longhand_server.storage.base import (
    format_archive_name,
    parse_archive_name,
    translate_errors,
)

if TYPE_CHECKING:
    from _typeshed import ReadableBuffer
    from mypy_boto3_s3 import S3Client
    from mypy_boto3_s3.type_defs import CompletedPartTypeDef

# S3 requires at least 5 MiB for every part but the last.
PART_SIZE_BYTES = 8 * MIB
S3_ERRORS = (BotoCoreError, ClientError)


class S3Storage:
    def __init__(self, client: S3Client, bucket: str) -> None:
        self._client = client
        self._bucket = bucket

    @contextmanager
    def create_archive(self, backup_id: UUID) -> Iterator[IO[bytes]]:
        key = format_archive_name(backup_id)
        with translate_errors(*S3_ERRORS):
            upload = _MultipartUpload(self._client, self._bucket, key)
            try:
                yield cast(IO[bytes], upload)
                upload.complete()
            except BaseException:
                # The original error matters more; purge-orphans repeats the abort.
                with suppress(*S3_ERRORS):
                    upload.abort()
                raise

    @translate_errors(*S3_ERRORS)
    def open_archive(self, backup_id: UUID) -> IO[bytes]:
        key = format_archive_name(backup_id)
        response = self._client.get_object(Bucket=self._bucket, Key=key)
        return cast(IO[bytes], response["Body"])

    @translate_errors(*S3_ERRORS)
    def delete_archive(self, backup_id: UUID) -> None:
        key = format_archive_name(backup_id)
        self._client.delete_object(Bucket=self._bucket, Key=key)

    @translate_errors(*S3_ERRORS)
    def list_archive_ids(self, modified_before: datetime) -> list[UUID]:
        paginator = self._client.get_paginator("list_objects_v2")
        return [
            backup_id
            for page in paginator.paginate(Bucket=self._bucket)
            for stored_object in page.get("Contents", [])
            if stored_object["LastModified"] < modified_before
            and (backup_id := parse_archive_name(stored_object["Key"]))
        ]

    @translate_errors(*S3_ERRORS)
    def delete_incomplete_uploads(self, modified_before: datetime) -> int:
        paginator = self._client.get_paginator("list_multipart_uploads")
        uploads = [
            upload
            for page in paginator.paginate(Bucket=self._bucket)
            for upload in page.get("Uploads", [])
            if upload["Initiated"] < modified_before
            and parse_archive_name(upload["Key"])
        ]
        for upload in uploads:
            self._client.abort_multipart_upload(
                Bucket=self._bucket, Key=upload["Key"], UploadId=upload["UploadId"]
            )
        return len(uploads)


class _MultipartUpload(RawIOBase):
    """A write-only stream that holds at most one part in memory."""

    def __init__(self, client: S3Client, bucket: str, key: str) -> None:
        self._client = client
        self._bucket = bucket
        self._key = key
        self._upload_id = client.create_multipart_upload(
            Bucket=bucket, Key=key, ContentType="application/zip"
        )["UploadId"]
        self._parts: list[CompletedPartTypeDef] = []
        self._buffer = BytesIO()
        self._position = 0

    def writable(self) -> bool:
        return True

    def tell(self) -> int:
        return self._position

    def write(self, data: ReadableBuffer) -> int:
        # Uploading before the write keeps the last part from being empty.
        if self._buffer.tell() >= PART_SIZE_BYTES:
            self._upload_part()
        byte_count = self._buffer.write(data)
        self._position += byte_count
        return byte_count

    def complete(self) -> None:
        self._upload_part()
        self._client.complete_multipart_upload(
            Bucket=self._bucket,
            Key=self._key,
            UploadId=self._upload_id,
            MultipartUpload={"Parts": self._parts},
        )

    def abort(self) -> None:
        self._client.abort_multipart_upload(
            Bucket=self._bucket, Key=self._key, UploadId=self._upload_id
        )

    def _upload_part(self) -> None:
        body, self._buffer = self._buffer.getvalue(), BytesIO()
        part_number = len(self._parts) + 1
        response = self._client.upload_part(
            Bucket=self._bucket,
            Key=self._key,
            UploadId=self._upload_id,
            PartNumber=part_number,
            Body=body,
        )
        self._parts.append({"PartNumber": part_number, "ETag": response["ETag"]})
