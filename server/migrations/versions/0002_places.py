"""Create the places tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR

revision = "0002"
down_revision = "0001"

# Terms are inserted in order, so that concurrent transactions cannot deadlock on them.
CREATE_RECORD_SEARCH_TERMS = """
CREATE FUNCTION record_search_terms() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO search_terms
    SELECT DISTINCT unnest(tsvector_to_array(keywords)) FROM changed_places ORDER BY 1
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$
"""


def upgrade() -> None:
    op.create_table(
        "places",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("slug", sa.Text(), unique=True),
        sa.Column("osm_reference", sa.Text(), unique=True),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("is_coastal", sa.Boolean(), nullable=False),
        sa.Column("facilities", JSONB(), nullable=False),
        sa.Column("landscape", sa.String(32), nullable=False),
        sa.Column("nearest_town", sa.Text()),
        sa.Column("park_name", sa.Text()),
        sa.Column("track", JSONB()),
        sa.Column("importance", sa.Integer(), nullable=False),
        sa.Column("normalised_name", sa.Text(collation="C"), nullable=False, index=True),
        sa.Column("name_keywords", TSVECTOR(), nullable=False),
        sa.Column("keywords", TSVECTOR(), nullable=False),
        sa.Column("rating_avg", sa.Double(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("photo_id", sa.Uuid()),
        sa.Column(
            "created_by", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
    )
    op.create_index("ix_places_importance", "places", ["importance", "id"])
    op.create_index("ix_places_rating", "places", ["rating_avg", "importance", "id"])
    op.create_index("ix_places_position", "places", ["lat", "lng"])
    op.create_index("ix_places_name_keywords", "places", ["name_keywords"], postgresql_using="gin")
    op.create_index("ix_places_keywords", "places", ["keywords"], postgresql_using="gin")

    op.create_table("search_terms", sa.Column("term", sa.Text(collation="C"), primary_key=True))
    op.execute(CREATE_RECORD_SEARCH_TERMS)
    for event in ("insert", "update"):
        op.execute(
            f"CREATE TRIGGER record_search_terms_on_{event} AFTER {event} ON places"
            " REFERENCING NEW TABLE AS changed_places EXECUTE FUNCTION record_search_terms()"
        )


def downgrade() -> None:
    op.drop_table("places")
    op.drop_table("search_terms")
    op.execute("DROP FUNCTION record_search_terms")
