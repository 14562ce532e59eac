import socket
import subprocess
import sys

import pytest
import requests

from dev.databases import SERVER_DIRECTORY, create_temporary_database
from tests.helpers import TIMEOUT_SECONDS, build_headers, post_backup

COMMAND = [sys.executable, "-m", "dev"]


@pytest.fixture(scope="module")
def server_url(tmp_path_factory):
    with create_temporary_database() as database_url:
        environment = {
            "DATABASE_URL": database_url,
            "ARCHIVE_DIRECTORY": str(tmp_path_factory.mktemp("archives")),
            "PORT": "0",
        }
        with subprocess.Popen(
            COMMAND,
            cwd=SERVER_DIRECTORY,
            env=environment,
            stdout=subprocess.PIPE,
            text=True,
        ) as process:
            try:
                yield process.stdout.readline().split()[-1]
            finally:
                process.kill()


def get_startup_failure(environment):
    result = subprocess.run(
        COMMAND,
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )
    assert result.returncode == 1
    [line] = (result.stdout + result.stderr).splitlines()
    return line


def test_accepts_a_development_receipt(server_url):
    response = post_backup(requests, build_headers(), url=f"{server_url}/backups")

    assert response.status_code == 201


def test_preflight_allows_the_credential_headers(server_url):
    response = requests.options(
        f"{server_url}/backups",
        headers={
            "Origin": "http://localhost:8081",
            "Access-Control-Request-Method": "POST",
            "Access-Control-Request-Headers": "authorization,x-purchase-receipt",
        },
    )

    allowed_headers = response.headers["Access-Control-Allow-Headers"]
    assert allowed_headers == "authorization, x-purchase-receipt"


def test_reports_an_unreachable_database_in_one_line(refused_port):
    database_url = f"postgresql://user:secret@127.0.0.1:{refused_port}/none"

    line = get_startup_failure({"DATABASE_URL": database_url, "PORT": "0"})

    assert "Connection refused" in line
    assert "secret" not in line


def test_reports_a_port_in_use_in_one_line(database_url):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = str(listener.getsockname()[1])

        line = get_startup_failure({"DATABASE_URL": database_url, "PORT": port})

    assert "already in use" in line
