"""Create the accounts tables."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None

TIMESTAMP = sa.DateTime(timezone=True)


def build_user_id_column() -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey("users.id", ondelete="CASCADE")
    return sa.Column("user_id", sa.Uuid(), foreign_key, nullable=False, index=True)


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("email", sa.Text(), unique=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("is_moderator", sa.Boolean(), nullable=False),
        sa.Column("created_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
    )
    op.create_table(
        "identities",
        sa.Column("provider", sa.String(32), primary_key=True),
        sa.Column("subject", sa.Text(), primary_key=True),
        build_user_id_column(),
        sa.Column("refresh_token", sa.Text()),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_user_id_column(),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "email_codes",
        sa.Column("code_hash", sa.Text(), primary_key=True),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "sign_in_nonces",
        sa.Column("nonce", sa.Text(), primary_key=True),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "subscriptions",
        sa.Column("store", sa.String(32), primary_key=True),
        sa.Column("purchase_id", sa.Text(), primary_key=True),
        build_user_id_column(),
        sa.Column("proof", sa.Text(), nullable=False),
        sa.Column("tier", sa.String(32), nullable=False),
        sa.Column("is_trial", sa.Boolean(), nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False, index=True),
        sa.Column("checked_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), primary_key=True),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        # Counting then waits for no disk flush. A database crash merely resets the counters.
        prefixes=["UNLOGGED"],
    )


def downgrade() -> None:
    op.drop_table("rate_limit_counters")
    op.drop_table("subscriptions")
    op.drop_table("sign_in_nonces")
    op.drop_table("email_codes")
    op.drop_table("user_sessions")
    op.drop_table("identities")
    op.drop_table("users")
