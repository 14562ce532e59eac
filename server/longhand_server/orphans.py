"""The purge-orphans command."""

from datetime import UTC, datetime, timedelta

import click
from flask.cli import with_appcontext
from sqlalchemy import select

from longhand_server.database import Backup, db
from longhand_server.storage.base import ArchiveStorage

# An upload in progress has no row yet, so recent archives are never orphans.
MIN_ORPHAN_AGE = timedelta(hours=24)


def purge_orphans(storage: ArchiveStorage, modified_before: datetime) -> int:
    """Delete incomplete uploads and archives with no row. Return their count."""
    archive_ids = storage.list_archive_ids(modified_before)
    backup_ids = set(db.session.scalars(select(Backup.id)))
    if archive_ids and not backup_ids:
        raise click.ClickException(
            f"the storage has {len(archive_ids)} archives but the backups table is "
            "empty; nothing was deleted, in case DATABASE_URL is wrong"
        )
    orphan_ids = set(archive_ids) - backup_ids
    for orphan_id in orphan_ids:
        storage.delete_archive(orphan_id)
    return len(orphan_ids) + storage.delete_incomplete_uploads(modified_before)


def create_purge_command(storage: ArchiveStorage) -> click.Command:
    @click.command("purge-orphans")
    @with_appcontext
    def run_purge() -> None:
        """Delete archives and incomplete uploads that belong to no backup."""
        orphan_count = purge_orphans(storage, datetime.now(UTC) - MIN_ORPHAN_AGE)
        click.echo(f"Orphans deleted: {orphan_count}")

    return run_purge
