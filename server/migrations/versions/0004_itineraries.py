"""Create the itineraries table."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "itineraries",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "owner_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("revision", sa.Integer, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("document", sa.JSON),
        sa.Column("conflict_of_id", sa.Uuid),
        sa.Column("change_id", sa.Uuid),
        sa.Column("received_sequences", sa.JSON, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("itineraries")
