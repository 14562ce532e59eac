"""The development server: fake receipts, CORS, and defaults for every setting."""

import socket
from pathlib import Path

from apiflask import APIFlask
from flask_cors import CORS
from werkzeug.serving import BaseWSGIServer, make_server, select_address_family

from dev.databases import LOCAL_POSTGRES_URL, SERVER_DIRECTORY, prepare_database
from dev.fake_receipts import FakeReceiptVerifier
from longhand_server.app import create_app
from longhand_server.settings import ServerSettings
from longhand_server.storage.directory import DirectoryStorage


class DevelopmentSettings(ServerSettings):
    database_url: str = f"{LOCAL_POSTGRES_URL}/longhand_dev"
    rate_limit: str = "10000/minute"
    archive_directory: Path = SERVER_DIRECTORY / ".dev-archives"
    host: str = "127.0.0.1"
    port: int = 8000


def create_development_app(settings: DevelopmentSettings) -> APIFlask:
    app = create_app(
        settings, FakeReceiptVerifier(), DirectoryStorage(settings.archive_directory)
    )
    CORS(app, expose_headers=["Retry-After"], max_age=600)
    return app


def create_development_server() -> BaseWSGIServer:
    settings = DevelopmentSettings()
    host, port = settings.host, settings.port
    # Werkzeug exits the process when it fails to bind; this raises OSError instead.
    family = select_address_family(host, port)
    with socket.create_server((host, port), family=family) as listener:
        prepare_database(settings.database_url)
        app = create_development_app(settings)
        return make_server(host, port, app, threaded=True, fd=listener.fileno())
