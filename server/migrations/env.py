"""Runs migrations against DATABASE_URL, or the URL that the caller passes in."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from longhand_server.database import Base, parse_database_url
from longhand_server.settings import DatabaseSettings

database_url = (
    context.config.attributes.get("database_url") or DatabaseSettings().database_url
)
engine = create_engine(parse_database_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
