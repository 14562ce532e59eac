"""The production entry point: builds every dependency from the environment."""

import boto3
from apiflask import APIFlask
from botocore.config import Config

from longhand_server.app import create_app
from longhand_server.receipts import PlayReceiptVerifier
from longhand_server.settings import ReceiptSettings, ServerSettings, StorageSettings
from longhand_server.storage.base import ArchiveStorage
from longhand_server.storage.directory import DirectoryStorage
from longhand_server.storage.s3 import S3Storage

S3_CLIENT_CONFIG = Config(
    connect_timeout=5,
    read_timeout=20,
    retries={"mode": "standard"},
    # Several S3-compatible stores reject the checksums that boto3 adds by default.
    request_checksum_calculation="when_required",
)


def create_production_app() -> APIFlask:
    return create_app(
        ServerSettings(),
        PlayReceiptVerifier(ReceiptSettings()),
        create_storage(StorageSettings()),
    )


def create_storage(settings: StorageSettings) -> ArchiveStorage:
    if settings.s3_bucket and not settings.archive_directory:
        client = boto3.client(
            "s3", endpoint_url=settings.s3_endpoint_url, config=S3_CLIENT_CONFIG
        )
        return S3Storage(client, settings.s3_bucket)
    if settings.archive_directory and not settings.s3_bucket:
        return DirectoryStorage(settings.archive_directory)
    raise ValueError("set exactly one of ARCHIVE_DIRECTORY and S3_BUCKET")
