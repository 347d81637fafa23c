"""Widen itinerary revisions, and record the past revisions of each itinerary."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.alter_column("itineraries", "revision", type_=sa.BigInteger)
    op.add_column(
        "itineraries",
        sa.Column("past_revisions", sa.ARRAY(sa.BigInteger), nullable=False, server_default="{}"),
    )
    op.execute(
        "UPDATE itineraries SET past_revisions = ARRAY(SELECT generate_series(1, revision - 1))"
    )


def downgrade() -> None:
    op.execute("UPDATE itineraries SET revision = cardinality(past_revisions) + 1")
    op.drop_column("itineraries", "past_revisions")
    op.alter_column("itineraries", "revision", type_=sa.Integer)
