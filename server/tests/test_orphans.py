import os
from uuid import UUID, uuid4

import click
import pytest

from longhand_server.orphans import purge_orphans
from tests.helpers import DISTANT_FUTURE, DISTANT_PAST, on_each_storage, post_backup


def store_orphan(storage):
    orphan_id = uuid4()
    with storage.create_archive(orphan_id) as output:
        output.write(b"content")
    return orphan_id


def run_purge_command(client):
    return client.application.test_cli_runner().invoke(args="purge-orphans")


@on_each_storage
def test_deletes_only_archives_without_a_row(client, headers, storage):
    backup = post_backup(client, headers).json
    store_orphan(storage)

    with client.application.app_context():
        purge_orphans(storage, DISTANT_FUTURE)

    assert storage.list_archive_ids(DISTANT_FUTURE) == [UUID(backup["id"])]


@on_each_storage
def test_deletes_nothing_when_the_backups_table_is_empty(client, storage):
    orphan_id = store_orphan(storage)

    with client.application.app_context(), pytest.raises(click.ClickException):
        purge_orphans(storage, DISTANT_FUTURE)

    assert storage.list_archive_ids(DISTANT_FUTURE) == [orphan_id]


def test_command_keeps_a_recent_archive_without_a_row(client, headers, storage):
    post_backup(client, headers)
    orphan_id = store_orphan(storage)

    run_purge_command(client)

    assert orphan_id in storage.list_archive_ids(DISTANT_FUTURE)


def test_command_reports_the_count_of_deleted_orphans(
    client, headers, storage, tmp_path
):
    post_backup(client, headers)
    store_orphan(storage)
    for path in tmp_path.rglob("*.zip"):
        os.utime(path, (DISTANT_PAST.timestamp(), DISTANT_PAST.timestamp()))

    result = run_purge_command(client)

    assert (result.exit_code, result.output) == (0, "Orphans deleted: 1\n")
