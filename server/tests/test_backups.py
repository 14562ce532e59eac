import re
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from dev.uploads import build_parts
from longhand_server.backup_limits import MIB
from tests.helpers import (
    DISTANT_FUTURE,
    build_headers,
    get_error,
    on_each_storage,
    post_backup,
    read_zip,
)

pytestmark = on_each_storage


@pytest.mark.parametrize(
    ("file_count", "file_size_bytes"), [(0, 0), (2, 0), (3, 100), (2, 9 * MIB)]
)
def test_download_is_a_zip_of_the_uploaded_parts(
    client, headers, file_count, file_size_bytes
):
    parts = build_parts(file_count, file_size_bytes)
    backup = post_backup(client, headers, parts).json

    response = client.get(f"/backups/{backup['id']}", headers=headers)

    assert response.mimetype == "application/zip"
    assert read_zip(response.data) == parts


def test_upload_returns_201_with_id_time_and_size(client, headers):
    response = post_backup(client, headers)

    assert response.status_code == 201
    assert set(response.json) == {"id", "createdAt", "sizeBytes"}


def test_size_bytes_equals_the_download_length(client, headers):
    backup = post_backup(client, headers).json

    response = client.get(f"/backups/{backup['id']}", headers=headers)

    assert backup["sizeBytes"] == response.content_length == len(response.data)


def test_created_at_is_utc_in_any_database_time_zone(
    create_client, headers, monkeypatch
):
    monkeypatch.setenv("PGTZ", "Asia/Kolkata")
    client = create_client()
    start_time = datetime.now(UTC).replace(microsecond=0)
    post_backup(client, headers)

    [backup] = client.get("/backups", headers=headers).json

    assert re.fullmatch(r"[\d-]{10}T[\d:]{8}\.\d{3}Z", backup["createdAt"])
    assert start_time <= datetime.fromisoformat(backup["createdAt"])
    assert datetime.fromisoformat(backup["createdAt"]) <= datetime.now(UTC)


def test_list_is_ordered_newest_first(client, headers):
    backups = [post_backup(client, headers).json for _ in range(3)]

    assert client.get("/backups", headers=headers).json == backups[::-1]


def test_list_omits_another_install_of_the_same_purchase(client):
    post_backup(client, build_headers(receipt="dev-receipt:shared"))

    other_headers = build_headers(receipt="dev-receipt:shared")

    assert client.get("/backups", headers=other_headers).json == []


def test_install_keeps_its_backups_under_a_new_purchase(client):
    backup = post_backup(client, build_headers("a" * 64)).json

    assert client.get("/backups", headers=build_headers("a" * 64)).json == [backup]


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_backup_of_another_install_is_not_found(client, headers, method):
    backup = post_backup(client, headers).json
    other_headers = build_headers(receipt=headers["X-Purchase-Receipt"])

    response = client.open(
        f"/backups/{backup['id']}", method=method, headers=other_headers
    )

    assert get_error(response) == (404, "not_found")
    assert client.get(f"/backups/{backup['id']}", headers=headers).status_code == 200


@pytest.mark.parametrize("method", ["GET", "DELETE"])
@pytest.mark.parametrize("backup_id", [uuid4(), "not-a-uuid"], ids=["uuid", "text"])
def test_unknown_backup_id_is_not_found(client, headers, method, backup_id):
    response = client.open(f"/backups/{backup_id}", method=method, headers=headers)

    assert get_error(response) == (404, "not_found")


def test_delete_removes_only_that_backup(client, headers, storage):
    kept_backup = post_backup(client, headers).json
    deleted_backup = post_backup(client, headers).json

    response = client.delete(f"/backups/{deleted_backup['id']}", headers=headers)

    assert response.status_code == 204
    assert client.get("/backups", headers=headers).json == [kept_backup]
    archive_ids = storage.list_archive_ids(DISTANT_FUTURE)
    assert [str(archive_id) for archive_id in archive_ids] == [kept_backup["id"]]


def test_second_instance_serves_the_backup(create_client, headers):
    parts = build_parts()
    backup = post_backup(create_client(), headers, parts).json

    response = create_client().get(f"/backups/{backup['id']}", headers=headers)

    assert read_zip(response.data) == parts


def test_download_is_not_cacheable(client, headers):
    backup = post_backup(client, headers).json

    response = client.get(f"/backups/{backup['id']}", headers=headers)

    assert response.headers["Cache-Control"] == "no-store"
