import errno
import os
from unittest.mock import Mock
from uuid import UUID

import pytest

from longhand_server.production import create_storage
from longhand_server.settings import StorageSettings
from longhand_server.storage.base import StorageError
from tests.helpers import get_error, on_each_storage, post_backup


def test_health_is_ok_with_a_database(client):
    response = client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


@pytest.mark.parametrize("path", ["/health", "/backups"])
def test_unreachable_database_is_503(create_client, headers, refused_port, path):
    client = create_client(database_url=f"postgresql://127.0.0.1:{refused_port}/none")

    assert get_error(client.get(path, headers=headers)) == (503, "service_unavailable")


def test_unreachable_s3_is_503_and_lists_nothing(create_client, headers, refused_port):
    settings = StorageSettings(
        s3_bucket="bucket", s3_endpoint_url=f"http://127.0.0.1:{refused_port}"
    )
    client = create_client(storage=create_storage(settings))

    assert get_error(post_backup(client, headers)) == (503, "service_unavailable")
    assert client.get("/backups", headers=headers).json == []


def test_failed_fsync_is_503_and_lists_nothing(client, headers, monkeypatch):
    monkeypatch.setattr(os, "fsync", Mock(side_effect=OSError(errno.ENOSPC, "full")))

    assert get_error(post_backup(client, headers)) == (503, "service_unavailable")
    assert client.get("/backups", headers=headers).json == []


@on_each_storage
def test_missing_archive_of_a_listed_backup_is_503(client, headers, storage):
    backup = post_backup(client, headers).json
    storage.delete_archive(UUID(backup["id"]))

    response = client.get(f"/backups/{backup['id']}", headers=headers)

    assert get_error(response) == (503, "service_unavailable")


def test_download_during_a_delete_is_404(create_client, headers, storage, monkeypatch):
    client = create_client()
    path = f"/backups/{post_backup(client, headers).json['id']}"
    open_archive = storage.open_archive

    def delete_then_open_archive(backup_id):
        create_client().delete(path, headers=headers)
        return open_archive(backup_id)

    monkeypatch.setattr(storage, "open_archive", delete_then_open_archive)

    assert get_error(client.get(path, headers=headers)) == (404, "not_found")


def test_delete_succeeds_when_the_storage_fails(client, headers, storage, monkeypatch):
    backup = post_backup(client, headers).json
    monkeypatch.setattr(storage, "delete_archive", Mock(side_effect=StorageError))

    response = client.delete(f"/backups/{backup['id']}", headers=headers)

    assert response.status_code == 204
    assert client.get("/backups", headers=headers).json == []


def test_unexpected_exception_is_500_without_its_message(
    client, headers, storage, monkeypatch
):
    monkeypatch.setattr(storage, "create_archive", Mock(side_effect=KeyError("secret")))

    response = post_backup(client, headers)

    assert get_error(response) == (500, "internal_error")
    assert "secret" not in response.text


def test_unsupported_method_is_405_with_allow(client, headers):
    response = client.put("/backups", headers=headers)

    assert get_error(response) == (405, "method_not_allowed")
    assert "POST" in response.allow
