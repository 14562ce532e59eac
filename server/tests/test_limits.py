from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier

import pytest

from dev.uploads import build_parts
from longhand_server.backup_limits import GIB, MIB, BackupLimits
from tests.helpers import (
    DISTANT_FUTURE,
    TIMEOUT_SECONDS,
    build_headers,
    execute_sql,
    get_error,
    on_each_storage,
    post_backup,
    post_unreadable_body,
)

AES_GCM_OVERHEAD_BYTES = 12 + 16


def fill_count_quota(client, headers):
    return [post_backup(client, headers).json for _ in range(10)]


def test_accepts_an_encrypted_file_of_25_mb(client, headers):
    parts = build_parts(file_size_bytes=25 * MIB + AES_GCM_OVERHEAD_BYTES)

    assert post_backup(client, headers, parts).status_code == 201


def test_rejects_a_file_one_byte_over_the_limit(client, headers):
    parts = build_parts(file_size_bytes=BackupLimits().max_file_size_bytes + 1)

    assert get_error(post_backup(client, headers, parts)) == (413, "file_too_large")


def test_file_size_limit_does_not_apply_to_data_json(client, headers):
    parts = {"data.json": bytes(26 * MIB)}

    assert post_backup(client, headers, parts).status_code == 201


def test_accepts_2000_files(client, headers):
    assert post_backup(client, headers, build_parts(2000)).status_code == 201


def test_rejects_2001_files(client, headers):
    response = post_backup(client, headers, build_parts(2001))

    assert get_error(response) == (413, "too_many_files")


def test_accepts_parts_that_total_the_backup_size_limit(create_client, headers):
    client = create_client(BackupLimits(max_backup_size_bytes=100))
    parts = {**build_parts(2, 40), "data.json": bytes(20)}

    assert post_backup(client, headers, parts).status_code == 201


def test_rejects_parts_that_exceed_the_backup_size_limit(create_client, headers):
    client = create_client(BackupLimits(max_backup_size_bytes=100))
    parts = {**build_parts(2, 40), "data.json": bytes(21)}

    assert get_error(post_backup(client, headers, parts)) == (413, "backup_too_large")


def test_rejects_a_length_over_500_mb_before_reading_the_body(client, headers):
    response = post_unreadable_body(client, headers, content_length=503 * MIB)

    assert get_error(response) == (413, "backup_too_large")


def test_rejects_the_11th_backup_before_reading_the_body(client, headers):
    fill_count_quota(client, headers)

    response = post_unreadable_body(client, headers, content_length=1000)

    assert get_error(response) == (413, "quota_exceeded")


def test_full_quota_deletes_no_backup(client, headers):
    stored_backups = fill_count_quota(client, headers)

    post_backup(client, headers)

    assert client.get("/backups", headers=headers).json == stored_backups[::-1]


def test_delete_frees_quota(client, headers):
    oldest_backup = fill_count_quota(client, headers)[0]

    client.delete(f"/backups/{oldest_backup['id']}", headers=headers)

    assert post_backup(client, headers).status_code == 201


def test_installs_of_one_purchase_share_its_quota(client, headers):
    fill_count_quota(client, headers)

    response = post_backup(client, build_headers(receipt=headers["X-Purchase-Receipt"]))

    assert get_error(response) == (413, "quota_exceeded")


def test_full_quota_does_not_affect_another_purchase(client, headers):
    fill_count_quota(client, headers)

    assert post_backup(client, build_headers()).status_code == 201


def test_rejects_a_length_over_the_free_quota_before_reading_the_body(
    client, headers, database_url
):
    post_backup(client, headers)
    execute_sql(database_url, f"UPDATE backups SET size_bytes = {2 * GIB - 10 * MIB}")

    response = post_unreadable_body(client, headers, content_length=13 * MIB)

    assert get_error(response) == (413, "quota_exceeded")


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 201), (1, 413)])
def test_size_quota_is_exactly_2_gb(
    client, headers, database_url, excess_bytes, expected_status
):
    size_bytes = post_backup(client, headers).json["sizeBytes"]
    used_bytes = 2 * GIB - size_bytes + excess_bytes
    execute_sql(database_url, f"UPDATE backups SET size_bytes = {used_bytes}")

    assert post_backup(client, headers).status_code == expected_status


@on_each_storage
@pytest.mark.parametrize(
    "limits",
    [BackupLimits(max_backup_count=3), BackupLimits(max_purchase_size_bytes=35_000)],
    ids=["count", "size"],
)
def test_quota_holds_under_concurrent_uploads_to_separate_instances(
    create_client, headers, storage, limits, monkeypatch
):
    clients = [create_client(limits) for _ in range(12)]
    barrier = Barrier(len(clients), timeout=TIMEOUT_SECONDS)
    create_archive = storage.create_archive

    @contextmanager
    def create_archive_then_wait(backup_id):
        # Every upload passes the early check, then all insert at the same time.
        with create_archive(backup_id) as output:
            yield output
        barrier.wait()

    monkeypatch.setattr(storage, "create_archive", create_archive_then_wait)

    def upload_backup(client):
        return post_backup(client, headers, build_parts(1, 10_000)).status_code

    with ThreadPoolExecutor(len(clients)) as executor:
        statuses = sorted(executor.map(upload_backup, clients))

    assert statuses == [201] * 3 + [413] * 9
    assert len(storage.list_archive_ids(DISTANT_FUTURE)) == 3
