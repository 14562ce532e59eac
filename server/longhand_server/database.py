"""The SQLAlchemy extension and the one table."""

from datetime import datetime
from uuid import UUID

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, BigInteger, DateTime, MetaData, make_url
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={"pk": "pk_%(table_name)s", "ix": "ix_%(column_0_label)s"}
    )


db = SQLAlchemy(
    model_class=Base,
    session_options={"expire_on_commit": False},
    engine_options={
        "pool_pre_ping": True,
        "hide_parameters": True,
        # The quota check must see rows committed while it waited for its lock.
        "isolation_level": "READ COMMITTED",
        "connect_args": {"connect_timeout": 5},
    },
)


class Backup(Base):
    """A row exists only while its archive is durable in the archive storage."""

    __tablename__ = "backups"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    install_token_hash: Mapped[bytes] = mapped_column(index=True)
    purchase_token_hash: Mapped[bytes] = mapped_column(index=True)
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))


def parse_database_url(database_url: str) -> URL:
    """Select psycopg, also for the `postgres://` scheme that SQLAlchemy rejects."""
    return make_url(database_url).set(drivername="postgresql+psycopg")
