import http.client
import secrets
import time
from contextlib import closing, contextmanager
from datetime import UTC, datetime, timedelta
from io import BytesIO
from zipfile import ZipFile

import psycopg
import pytest

from dev.uploads import MULTIPART_CONTENT_TYPE, build_parts, encode_multipart

DISTANT_PAST = datetime(2000, 1, 1, tzinfo=UTC)
DISTANT_FUTURE = datetime.now(UTC) + timedelta(days=1)
TIMEOUT_SECONDS = 60

on_each_storage = pytest.mark.parametrize("backend", ["directory", "s3"], indirect=True)


def build_headers(install_token=None, receipt=None):
    return {
        "Authorization": f"Bearer {install_token or secrets.token_hex(32)}",
        "X-Purchase-Receipt": receipt or f"dev-receipt:{secrets.token_hex()}",
    }


def post_body(client, headers, body, url="/backups"):
    """Works with Flask's test client and with `requests`."""
    headers = {**headers, "Content-Type": MULTIPART_CONTENT_TYPE}
    return client.post(url, headers=headers, data=body)


def post_backup(client, headers, parts=None, url="/backups"):
    body = encode_multipart((parts or build_parts()).items())
    return post_body(client, headers, body, url)


def post_unreadable_body(client, headers, content_length):
    """Declare a body whose stream fails the request if the server reads it."""
    return client.post(
        "/backups",
        headers=headers,
        content_type=MULTIPART_CONTENT_TYPE,
        environ_overrides={
            "CONTENT_LENGTH": str(content_length),
            "wsgi.input": _UnreadableStream(),
        },
    )


class _UnreadableStream:
    def read(self, size):
        raise AssertionError("the request body was read")


@contextmanager
def start_upload(server, headers, body, sent_byte_count):
    """Send a prefix of `body` to gunicorn, and yield the open connection."""
    connection = http.client.HTTPConnection(
        "127.0.0.1", server.port, timeout=TIMEOUT_SECONDS
    )
    headers = {
        **headers,
        "Content-Type": MULTIPART_CONTENT_TYPE,
        "Content-Length": str(len(body)),
    }
    with closing(connection):
        connection.request("POST", "/backups", body[:sent_byte_count], headers)
        yield connection


def get_error(response):
    return response.status_code, response.json["code"]


def read_zip(content):
    with ZipFile(BytesIO(content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def execute_sql(database_url, statement):
    with psycopg.connect(database_url) as connection:
        cursor = connection.execute(statement)
        return cursor.fetchall() if cursor.description else None


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"timeout after {TIMEOUT_SECONDS} s"
        time.sleep(0.02)
