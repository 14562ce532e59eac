"""The production entry point, as a separate process."""

import json

import pytest
import requests

from dev.gunicorn_process import run_gunicorn
from dev.uploads import MULTIPART_CONTENT_TYPE, build_parts, encode_multipart
from longhand_server.backup_limits import MIB
from tests.helpers import (
    DISTANT_FUTURE,
    build_headers,
    on_each_storage,
    post_backup,
    read_zip,
    start_upload,
    wait_until,
)

# Larger than the socket buffers and than one S3 part.
LARGE_BODY = encode_multipart(build_parts(2, 16 * MIB).items())
PARTIAL_BYTE_COUNT = 24 * MIB


@pytest.fixture
def server(production_environment):
    with run_gunicorn(production_environment) as process:
        yield process


def upload_backup(server, headers, parts):
    return post_backup(requests, headers, parts, f"{server.url}/backups").json()


def list_backups(server, headers):
    return requests.get(f"{server.url}/backups", headers=headers).json()


def download_parts(server, headers, backup):
    response = requests.get(f"{server.url}/backups/{backup['id']}", headers=headers)
    return read_zip(response.content)


def kill_during_upload(server, headers, backend):
    with start_upload(server, headers, LARGE_BODY, PARTIAL_BYTE_COUNT):
        wait_until(backend.count_incomplete_uploads)
        server.kill()


@on_each_storage
def test_server_killed_during_an_upload_leaves_old_backups_whole(
    server, production_environment, signed_headers, backend
):
    parts = build_parts(3, MIB)
    backup = upload_backup(server, signed_headers, parts)

    kill_during_upload(server, signed_headers, backend)

    with run_gunicorn(production_environment) as restarted_server:
        assert list_backups(restarted_server, signed_headers) == [backup]
        assert download_parts(restarted_server, signed_headers, backup) == parts


@on_each_storage
def test_upload_left_by_a_killed_server_can_be_purged(server, signed_headers, backend):
    kill_during_upload(server, signed_headers, backend)

    assert backend.storage.delete_incomplete_uploads(DISTANT_FUTURE) == 1
    assert backend.count_incomplete_uploads() == 0


@on_each_storage
def test_canceled_upload_is_discarded(server, signed_headers, backend):
    with start_upload(server, signed_headers, LARGE_BODY, PARTIAL_BYTE_COUNT):
        wait_until(backend.count_incomplete_uploads)

    wait_until(lambda: backend.count_incomplete_uploads() == 0)
    assert list_backups(server, signed_headers) == []


def test_stalled_upload_times_out(production_environment, signed_headers, backend):
    environment = {**production_environment, "CLIENT_TIMEOUT_SECONDS": "0.5"}

    with (
        run_gunicorn(environment) as server,
        start_upload(server, signed_headers, LARGE_BODY, 1000) as connection,
    ):
        assert connection.getresponse().status == 400
        assert backend.count_incomplete_uploads() == 0


def test_refusal_is_sent_before_the_body_arrives(server):
    with start_upload(server, build_headers(), LARGE_BODY, 0) as connection:
        assert connection.getresponse().status == 403


def test_refusal_reaches_a_client_that_writes_its_whole_body_first(server):
    with start_upload(server, build_headers(), LARGE_BODY, len(LARGE_BODY)) as upload:
        assert json.load(upload.getresponse())["code"] == "invalid_receipt"


def test_accepts_chunked_transfer_encoding(server, signed_headers):
    parts = build_parts(2, MIB)
    body = encode_multipart(parts.items())

    response = requests.post(
        f"{server.url}/backups",
        headers={**signed_headers, "Content-Type": MULTIPART_CONTENT_TYPE},
        data=iter([body[:MIB], body[MIB:]]),
    )

    assert download_parts(server, signed_headers, response.json()) == parts
