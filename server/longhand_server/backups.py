"""Keeps the backups table and the archive storage consistent.

An archive is written before its row and deleted after it. A crash between the two
steps can therefore leave an orphaned archive, but never a row without an archive.
"""

import logging
from collections.abc import Iterable, Sequence
from datetime import UTC, datetime
from typing import IO
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, delete, func, literal, select

from longhand_server.archive import write_archive
from longhand_server.authentication import Caller
from longhand_server.backup_limits import BackupLimits
from longhand_server.database import Backup, db
from longhand_server.errors import ApiError, ErrorCode
from longhand_server.multipart import Part
from longhand_server.storage.base import ArchiveStorage, StorageError

logger = logging.getLogger(__name__)


class BackupService:
    def __init__(self, storage: ArchiveStorage, limits: BackupLimits) -> None:
        self._storage = storage
        self._limits = limits

    def create_backup(
        self, caller: Caller, parts: Iterable[Part], content_length: int
    ) -> Backup:
        # Refuses before the body is read. The transaction ends here, so that a slow
        # upload holds no database connection.
        min_size_bytes = content_length - self._limits.max_multipart_overhead_bytes
        with db.session.begin():
            self._check_quota(caller, max(min_size_bytes, 0))

        backup_id = uuid4()
        with self._storage.create_archive(backup_id) as output:
            write_archive(parts, output, self._limits)
            size_bytes = output.tell()

        try:
            return self._insert_backup(caller, backup_id, size_bytes)
        except ApiError:
            # Only a refusal proves that no row exists. After a database error the
            # commit may have succeeded, so that archive is left to purge-orphans.
            self._delete_unreferenced_archive(backup_id)
            raise

    def list_backups(self, caller: Caller) -> Sequence[Backup]:
        return db.session.scalars(
            select(Backup)
            .filter_by(install_token_hash=caller.install_token_hash)
            .order_by(Backup.created_at.desc())
        ).all()

    def get_backup(self, caller: Caller, backup_id: UUID) -> Backup:
        backup = db.session.scalar(
            select(Backup).filter_by(
                id=backup_id, install_token_hash=caller.install_token_hash
            )
        )
        if backup is None:
            raise ApiError(ErrorCode.NOT_FOUND, f"backup {backup_id} does not exist")
        return backup

    def open_backup(self, caller: Caller, backup_id: UUID) -> tuple[Backup, IO[bytes]]:
        backup = self.get_backup(caller, backup_id)
        try:
            return backup, self._storage.open_archive(backup_id)
        except StorageError:
            # A concurrent delete is a 404, not a storage failure.
            self.get_backup(caller, backup_id)
            raise

    def delete_backup(self, caller: Caller, backup_id: UUID) -> None:
        with db.session.begin():
            backup = self.get_backup(caller, backup_id)
            db.session.execute(delete(Backup).filter_by(id=backup.id))
        self._delete_unreferenced_archive(backup_id)

    def _insert_backup(
        self, caller: Caller, backup_id: UUID, size_bytes: int
    ) -> Backup:
        with db.session.begin():
            _lock_purchase(caller)
            self._check_quota(caller, size_bytes)
            backup = Backup(
                id=backup_id,
                install_token_hash=caller.install_token_hash,
                purchase_token_hash=caller.purchase_token_hash,
                size_bytes=size_bytes,
                created_at=datetime.now(UTC),
            )
            db.session.add(backup)
        return backup

    def _check_quota(self, caller: Caller, added_size_bytes: int) -> None:
        stored_sizes = db.session.scalars(
            select(Backup.size_bytes).filter_by(
                purchase_token_hash=caller.purchase_token_hash
            )
        ).all()
        if len(stored_sizes) >= self._limits.max_backup_count:
            raise ApiError(
                ErrorCode.QUOTA_EXCEEDED,
                f"purchase is at its limit of {self._limits.max_backup_count} backups",
            )
        if sum(stored_sizes) + added_size_bytes > self._limits.max_purchase_size_bytes:
            raise ApiError(
                ErrorCode.QUOTA_EXCEEDED,
                f"purchase would exceed {self._limits.max_purchase_size_bytes} bytes",
            )

    def _delete_unreferenced_archive(self, backup_id: UUID) -> None:
        try:
            self._storage.delete_archive(backup_id)
        except StorageError:
            logger.exception("archive %s is left to purge-orphans", backup_id)


def _lock_purchase(caller: Caller) -> None:
    """Serialize the purchase's inserts across instances until the transaction ends."""
    lock_key = int.from_bytes(caller.purchase_token_hash[:8], signed=True)
    db.session.execute(
        select(func.pg_advisory_xact_lock(literal(lock_key, BigInteger)))
    )
