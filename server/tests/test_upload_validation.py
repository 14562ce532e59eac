from uuid import uuid4

import pytest

from dev.uploads import BOUNDARY, build_parts, encode_multipart
from tests.helpers import (
    DISTANT_FUTURE,
    get_error,
    on_each_storage,
    post_backup,
    post_body,
)

FILE_ID = "0f8fad5b-d9cb-469f-a165-70867728950e"


@pytest.mark.parametrize(
    "name",
    [
        "",
        "DATA.JSON",
        "../data.json",
        "files/",
        "files/report.pdf",
        FILE_ID,
        f"/files/{FILE_ID}",
        f"files/../{FILE_ID}",
        f"files/{FILE_ID}/..",
        f"files/{FILE_ID.upper()}",
        f"files%2F{FILE_ID}",
    ],
)
def test_rejects_an_invalid_part_name(client, headers, name):
    response = post_backup(client, headers, {"data.json": b"{}", name: b"content"})

    assert get_error(response) == (400, "invalid_request")


def test_error_message_omits_the_part_name(client, headers):
    response = post_backup(client, headers, {"passport.pdf": b"content"})

    assert "passport" not in response.text


@pytest.mark.parametrize("name", ["data.json", f"files/{FILE_ID}"])
def test_rejects_a_duplicate_part_name(client, headers, name):
    parts = [("data.json", b"{}"), (f"files/{FILE_ID}", b"1"), (name, b"2")]

    response = post_body(client, headers, encode_multipart(parts))

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.parametrize("parts", [[], [(f"files/{FILE_ID}", b"content")]])
def test_rejects_an_upload_without_data_json(client, headers, parts):
    response = post_body(client, headers, encode_multipart(parts))

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.parametrize(
    "content_type", [None, "application/json", "multipart/form-data"]
)
def test_rejects_a_wrong_content_type(client, headers, content_type):
    body = encode_multipart(build_parts().items())

    response = client.post(
        "/backups",
        headers=headers,
        content_type=content_type,
        data=body,
    )

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.parametrize(
    "part_headers",
    [
        b"Content-Type: text/plain",
        b"Content-Disposition: form-data",
        b'Content-Disposition: form-data; name="\xff"',
    ],
)
def test_rejects_malformed_part_headers(client, headers, part_headers):
    delimiter = f"--{BOUNDARY}".encode()
    body = b"%s\r\n%s\r\n\r\n{}\r\n%s--\r\n" % (delimiter, part_headers, delimiter)

    assert get_error(post_body(client, headers, body)) == (400, "invalid_request")


def test_rejects_a_body_truncated_at_any_offset(create_client, headers):
    client = create_client(rate_limit="1000/minute")
    body = encode_multipart(build_parts(file_size_bytes=10).items()).rstrip()

    errors = {
        get_error(post_body(client, headers, body[:length]))
        for length in range(len(body))
    }

    assert errors == {(400, "invalid_request")}


@on_each_storage
def test_rejected_upload_leaves_nothing_stored(client, headers, backend):
    post_backup(client, headers, {**build_parts(), "invalid": b"content"})

    assert client.get("/backups", headers=headers).json == []
    assert backend.storage.list_archive_ids(DISTANT_FUTURE) == []
    assert backend.count_incomplete_uploads() == 0


def test_accepts_data_json_after_the_files(client, headers):
    parts = {f"files/{uuid4()}": b"content", "data.json": b"{}"}

    assert post_backup(client, headers, parts).status_code == 201
