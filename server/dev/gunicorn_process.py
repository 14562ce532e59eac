"""Runs the production configuration on a loopback port, for tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass

import requests

from dev.databases import SERVER_DIRECTORY

STARTUP_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class GunicornProcess:
    process: subprocess.Popen[bytes]
    port: int

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    def kill(self) -> None:
        """Send SIGKILL to the master and its workers."""
        if self.process.returncode is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()


@contextmanager
def run_gunicorn(
    environment: Mapping[str, str], *arguments: str
) -> Iterator[GunicornProcess]:
    """Yield a healthy server that sees only the variables in `environment`."""
    # gunicorn inherits the bound socket, so no other process can take the port.
    with socket.create_server(("127.0.0.1", 0), backlog=128) as listener:
        options = ["--log-level=warning", f"--bind=fd://{listener.fileno()}"]
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *options, *arguments],
            cwd=SERVER_DIRECTORY,
            env=environment,
            stdout=subprocess.DEVNULL,
            pass_fds=[listener.fileno()],
            start_new_session=True,
        )
        server = GunicornProcess(process, listener.getsockname()[1])
    try:
        health_url = f"{server.url}/health"
        requests.get(health_url, timeout=STARTUP_TIMEOUT_SECONDS).raise_for_status()
        yield server
    finally:
        server.kill()
