"""Create the routing tables."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "cached_legs",
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("leg_json", sa.Text, nullable=False),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
    )
    op.create_index("ix_cached_legs_created_at", "cached_legs", ["created_at"])
    op.create_index(
        "ix_places_fuel",
        "places",
        ["id"],
        postgresql_include=["lat", "lng", "status", "source", "is_retired"],
        postgresql_where=sa.text("""category = 'fuel' OR facilities @> '{"has_fuel": true}'"""),
    )


def downgrade() -> None:
    op.drop_index("ix_places_fuel")
    op.drop_table("cached_legs")
