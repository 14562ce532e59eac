import os
from contextlib import closing
from uuid import uuid4

import pytest

from longhand_server.backup_limits import MIB
from longhand_server.storage.base import StorageError
from tests.helpers import DISTANT_FUTURE, DISTANT_PAST, on_each_storage

pytestmark = on_each_storage


def store_archive(storage, *chunks):
    backup_id = uuid4()
    with storage.create_archive(backup_id) as output:
        output.writelines(chunks)
    return backup_id


@pytest.mark.parametrize("chunk_count", [1, 8, 17])
def test_reads_back_the_written_bytes(storage, chunk_count):
    chunks = [os.urandom(MIB) for _ in range(chunk_count)]

    backup_id = store_archive(storage, *chunks)

    with closing(storage.open_archive(backup_id)) as archive:
        assert archive.read() == b"".join(chunks)


def test_archive_is_not_listed_until_it_is_complete(storage):
    backup_id = uuid4()

    with storage.create_archive(backup_id) as output:
        output.write(b"content")
        assert storage.list_archive_ids(DISTANT_FUTURE) == []

    assert storage.list_archive_ids(DISTANT_FUTURE) == [backup_id]


def test_exception_discards_the_archive(backend):
    with pytest.raises(KeyError), backend.storage.create_archive(uuid4()):
        raise KeyError

    assert backend.storage.list_archive_ids(DISTANT_FUTURE) == []
    assert backend.count_incomplete_uploads() == 0


def test_opening_a_deleted_archive_raises_storage_error(storage):
    backup_id = store_archive(storage, b"content")

    storage.delete_archive(backup_id)

    with pytest.raises(StorageError):
        storage.open_archive(backup_id)


def test_deleting_a_missing_archive_changes_nothing(storage):
    backup_id = store_archive(storage, b"content")

    storage.delete_archive(uuid4())

    assert storage.list_archive_ids(DISTANT_FUTURE) == [backup_id]


def test_list_omits_archives_modified_after_the_cutoff(storage):
    store_archive(storage, b"content")

    assert storage.list_archive_ids(DISTANT_PAST) == []


@pytest.mark.parametrize("name", ["photos.zip", f"{'a' * 32}.txt", "notes.incomplete"])
def test_ignores_files_that_the_server_did_not_write(backend, name):
    backend.create_foreign_file(name)

    assert backend.storage.list_archive_ids(DISTANT_FUTURE) == []
    assert backend.storage.delete_incomplete_uploads(DISTANT_FUTURE) == 0


def test_keeps_an_upload_started_after_the_cutoff(backend):
    with backend.storage.create_archive(uuid4()):
        backend.storage.delete_incomplete_uploads(DISTANT_PAST)

        assert backend.count_incomplete_uploads() == 1
