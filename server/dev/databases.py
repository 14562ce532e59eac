"""Creates and migrates databases for development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
LOCAL_POSTGRES_URL = "postgresql://postgres:postgres@127.0.0.1:5432"


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml",
        attributes={"database_url": database_url},
    )


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    name = make_url(database_url).database
    if not name:
        raise ValueError("DATABASE_URL has no database name")
    with _connect_to_maintenance_database(database_url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [name]).fetchone() is None:
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on TEST_DATABASE_URL's server."""
    server_url = os.environ.get("TEST_DATABASE_URL") or LOCAL_POSTGRES_URL
    name = f"longhand_test_{uuid4().hex}"
    database_url = _replace_database_name(server_url, name)
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        with _connect_to_maintenance_database(database_url) as connection:
            connection.execute(
                SQL("DROP DATABASE {} WITH (FORCE)").format(Identifier(name))
            )


def _connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        _replace_database_name(database_url, "postgres"),
        autocommit=True,
        connect_timeout=5,
    )


def _replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)
