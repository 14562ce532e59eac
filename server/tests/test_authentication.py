from hashlib import sha256

import pytest

from tests.helpers import (
    build_headers,
    execute_sql,
    get_error,
    post_backup,
    post_unreadable_body,
)

BACKUP_PATH = "/backups/00000000-0000-4000-8000-000000000000"
on_each_route = pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/backups"),
        ("GET", "/backups"),
        ("GET", BACKUP_PATH),
        ("DELETE", BACKUP_PATH),
    ],
)


@on_each_route
def test_missing_install_token_is_401(client, headers, method, path):
    del headers["Authorization"]

    response = client.open(path, method=method, headers=headers)

    assert get_error(response) == (401, "invalid_install_token")
    assert response.headers["WWW-Authenticate"] == "Bearer"


@on_each_route
def test_missing_receipt_is_403(client, headers, method, path):
    del headers["X-Purchase-Receipt"]

    response = client.open(path, method=method, headers=headers)

    assert get_error(response) == (403, "invalid_receipt")


@pytest.mark.parametrize(
    "authorization",
    [
        "Bearer",
        "Bearer " + "a" * 63,
        "Bearer " + "a" * 65,
        "Bearer " + "A" * 64,
        "Bearer " + "é" * 64,
        "Bearer key=value",
        "Token " + "a" * 64,
    ],
)
def test_malformed_authorization_is_401(client, headers, authorization):
    headers["Authorization"] = authorization

    response = client.get("/backups", headers=headers)

    assert get_error(response) == (401, "invalid_install_token")


@pytest.mark.parametrize("receipt", ["unsigned", "dev-receipt:"])
def test_rejected_receipt_is_403(client, receipt):
    response = client.get("/backups", headers=build_headers(receipt=receipt))

    assert get_error(response) == (403, "invalid_receipt")


@pytest.mark.parametrize(
    ("header_name", "expected_status"),
    [("Authorization", 401), ("X-Purchase-Receipt", 403)],
)
def test_credentials_are_checked_before_the_body_is_read(
    client, headers, header_name, expected_status
):
    headers[header_name] = "invalid"

    response = post_unreadable_body(client, headers, content_length=1000)

    assert response.status_code == expected_status


def test_database_holds_only_hashes_of_the_credentials(client, database_url):
    post_backup(client, build_headers("a" * 64, "dev-receipt:purchase-token"))

    rows = execute_sql(
        database_url, "SELECT install_token_hash, purchase_token_hash FROM backups"
    )

    assert rows == [(sha256(b"a" * 64).digest(), sha256(b"purchase-token").digest())]
