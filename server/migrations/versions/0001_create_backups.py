"""Create the backups table."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "backups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("install_token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("purchase_token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_backups"),
    )
    op.create_index("ix_backups_install_token_hash", "backups", ["install_token_hash"])
    op.create_index(
        "ix_backups_purchase_token_hash", "backups", ["purchase_token_hash"]
    )


def downgrade() -> None:
    op.drop_table("backups")
