import os
import socket
from collections.abc import Callable
from dataclasses import dataclass
from uuid import uuid4

import boto3
import pytest
from moto.server import ThreadedMotoServer

from dev.databases import create_temporary_database
from dev.fake_receipts import FakeReceiptVerifier
from dev.play_signing import FakePlaySigner
from longhand_server.app import DEFAULT_LIMITS, create_app
from longhand_server.database import db
from longhand_server.production import create_storage
from longhand_server.settings import ReceiptSettings, ServerSettings, StorageSettings
from longhand_server.storage.base import ArchiveStorage
from longhand_server.storage.directory import DirectoryStorage
from tests.helpers import build_headers, execute_sql

AWS_ENVIRONMENT = {
    "AWS_ACCESS_KEY_ID": "test",
    "AWS_SECRET_ACCESS_KEY": "test",
    "AWS_DEFAULT_REGION": "us-east-1",
    "AWS_EC2_METADATA_DISABLED": "true",
    "AWS_CONFIG_FILE": os.devnull,
    "AWS_SHARED_CREDENTIALS_FILE": os.devnull,
    "AWS_MAX_ATTEMPTS": "1",
}


@dataclass
class StorageBackend:
    storage: ArchiveStorage
    environment: dict[str, str]
    count_incomplete_uploads: Callable[[], int]
    create_foreign_file: Callable[[str], object]


@pytest.fixture(autouse=True)
def isolate_environment(monkeypatch):
    """Keep the developer's own settings and AWS account out of the tests."""
    for settings_class in (ServerSettings, ReceiptSettings, StorageSettings):
        for field_name in settings_class.model_fields:
            monkeypatch.delenv(field_name.upper(), raising=False)
    for name in [name for name in os.environ if name.startswith("AWS_")]:
        monkeypatch.delenv(name)
    for name, value in AWS_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.fixture(scope="session")
def session_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def database_url(session_database_url):
    execute_sql(session_database_url, "DELETE FROM backups")
    return session_database_url


@pytest.fixture(scope="session")
def s3_endpoint_url():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    yield f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    server.stop()


@pytest.fixture
def directory_backend(tmp_path):
    directory = tmp_path / "archives"
    return StorageBackend(
        DirectoryStorage(directory),
        {"ARCHIVE_DIRECTORY": str(directory)},
        lambda: len(list(directory.glob("*.incomplete"))),
        lambda name: (directory / name).touch(),
    )


@pytest.fixture
def s3_backend(s3_endpoint_url):
    bucket = uuid4().hex
    client = boto3.client("s3", endpoint_url=s3_endpoint_url)
    client.create_bucket(Bucket=bucket)
    settings = StorageSettings(s3_bucket=bucket, s3_endpoint_url=s3_endpoint_url)
    return StorageBackend(
        create_storage(settings),
        {**AWS_ENVIRONMENT, "S3_BUCKET": bucket, "S3_ENDPOINT_URL": s3_endpoint_url},
        lambda: len(client.list_multipart_uploads(Bucket=bucket).get("Uploads", [])),
        lambda name: client.put_object(Bucket=bucket, Key=name, Body=b""),
    )


@pytest.fixture
def backend(request):
    """The directory, unless the test is marked with `on_each_storage`."""
    return request.getfixturevalue(f"{getattr(request, 'param', 'directory')}_backend")


@pytest.fixture
def storage(backend):
    return backend.storage


@pytest.fixture
def create_client(database_url, storage):
    apps = []

    def create(limits=DEFAULT_LIMITS, storage=storage, **settings):
        server_settings = ServerSettings(**{"database_url": database_url, **settings})
        apps.append(create_app(server_settings, FakeReceiptVerifier(), storage, limits))
        return apps[-1].test_client()

    yield create
    for app in apps:
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def headers():
    return build_headers()


@pytest.fixture(scope="session")
def signer():
    return FakePlaySigner()


@pytest.fixture
def signed_headers(signer):
    return build_headers(receipt=signer.create_receipt("purchase-token"))


@pytest.fixture
def production_environment(database_url, backend, signer):
    return {
        "DATABASE_URL": database_url,
        "RATE_LIMIT": "100000/minute",
        **backend.environment,
        **signer.get_environment(),
    }


@pytest.fixture
def refused_port():
    """A loopback port that this test holds without listening on it."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]
