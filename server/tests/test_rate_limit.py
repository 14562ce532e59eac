import shutil
import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from tests.helpers import get_error, wait_until


@pytest.fixture
def redis_url():
    if shutil.which("redis-server") is None:
        pytest.skip("redis-server is not installed")
    # tmp_path can exceed the length limit of a Unix socket's path.
    with TemporaryDirectory() as directory:
        socket_path = Path(directory) / "redis.sock"
        command = ["redis-server", "--port", "0", "--unixsocket", socket_path]
        with subprocess.Popen(command, cwd=directory) as process:
            try:
                wait_until(socket_path.exists)
                yield f"redis+unix://{socket_path}"
            finally:
                process.kill()


def get_list_status(client, headers, forwarded_for=""):
    headers = {**headers, "X-Forwarded-For": forwarded_for}
    return client.get("/backups", headers=headers).status_code


def test_request_over_the_limit_is_429_with_retry_after(create_client, headers):
    client = create_client(rate_limit="1/hour")
    client.get("/backups", headers=headers)

    response = client.get("/backups", headers=headers)

    assert get_error(response) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


def test_unauthenticated_request_to_another_route_is_counted(create_client, headers):
    client = create_client(rate_limit="1/hour")

    client.post("/backups")

    assert get_list_status(client, headers) == 429


def test_health_route_is_exempt(create_client):
    client = create_client(rate_limit="1/hour")

    assert [client.get("/health").status_code for _ in range(2)] == [200, 200]


def test_forwarded_address_is_ignored_by_default(create_client, headers):
    client = create_client(rate_limit="1/hour")

    get_list_status(client, headers, "192.0.2.1")

    assert get_list_status(client, headers, "192.0.2.2") == 429


def test_clients_behind_a_trusted_proxy_are_counted_separately(create_client, headers):
    client = create_client(rate_limit="1/hour", trusted_proxy_count=1)
    addresses = ["192.0.2.1", "192.0.2.2", "192.0.2.1"]

    statuses = [get_list_status(client, headers, address) for address in addresses]

    assert statuses == [200, 200, 429]


def test_instances_share_the_count_in_redis(create_client, headers, redis_url):
    clients = [
        create_client(rate_limit="1/hour", redis_url=redis_url) for _ in range(2)
    ]

    assert [get_list_status(client, headers) for client in clients] == [200, 429]


def test_counts_in_memory_while_redis_is_down(create_client, headers, refused_port):
    redis_url = f"redis://127.0.0.1:{refused_port}"
    client = create_client(rate_limit="1/hour", redis_url=redis_url)

    assert [get_list_status(client, headers) for _ in range(2)] == [200, 429]
