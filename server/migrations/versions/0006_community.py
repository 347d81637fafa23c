"""Create the community, media and moderation tables."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0006"
down_revision = "0005"

ENUM = sa.String(32)
TIMESTAMP = sa.DateTime(timezone=True)


def build_reference(
    name: str,
    table_name: str,
    ondelete: str | None = "CASCADE",
    **options: Any,  # noqa: ANN401
) -> sa.Column[Any]:
    return sa.Column(name, sa.Uuid, sa.ForeignKey(f"{table_name}.id", ondelete=ondelete), **options)


def build_timestamp(name: str = "created_at") -> sa.Column[Any]:
    return sa.Column(name, TIMESTAMP, server_default=sa.func.now(), nullable=False)


def build_post_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("id", sa.Uuid, primary_key=True),
        build_reference("user_id", "users", nullable=False, index=True),
        sa.Column("status", ENUM, nullable=False),
        build_timestamp(),
    ]


def build_state_indexes(name: str, *columns: str) -> list[sa.Index]:
    return [
        sa.Index(f"{name}_{state.lower()}", *columns, postgresql_where=f"states && '{{{state}}}'")
        for state in ("NSW", "VIC", "QLD", "WA", "SA", "TAS", "NT", "ACT")
    ]


def create_user_tables() -> None:
    op.create_table(
        "community_memberships",
        build_reference("user_id", "users", primary_key=True),
        sa.Column("terms_accepted_at", TIMESTAMP),
        sa.Column("is_suspended", sa.Boolean, nullable=False),
    )
    op.create_table(
        "blocks",
        build_reference("blocker_id", "users", primary_key=True),
        build_reference("blocked_id", "users", primary_key=True, index=True),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid, primary_key=True),
        build_reference("owner_id", "users", nullable=False, index=True),
        build_reference("place_id", "places", "SET NULL", index=True),
        sa.Column("index", sa.Integer, nullable=False),
        build_timestamp(),
    )


def create_post_tables() -> None:
    op.create_table(
        "reviews",
        *build_post_columns(),
        build_reference("place_id", "places", nullable=False),
        sa.Column("stars", sa.Integer, nullable=False),
        sa.Column("text", sa.Text, nullable=False),
        sa.UniqueConstraint("place_id", "user_id"),
        sa.Index("ix_reviews_newest", "place_id", "created_at", "id"),
    )
    op.create_table(
        "shared_itineraries",
        *build_post_columns(),
        sa.Column("itinerary_id", sa.Uuid, nullable=False),
        sa.Column("document", sa.JSON, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("summary", sa.Text, nullable=False),
        sa.Column("states", ARRAY(sa.Text), nullable=False),
        sa.Column("day_count", sa.Integer, nullable=False),
        sa.Column("distance_km", sa.Double, nullable=False),
        sa.Column("is_approximate", sa.Boolean, nullable=False),
        sa.Column("landscape", ENUM, nullable=False),
        sa.Column("cover_category", ENUM, nullable=False),
        sa.Column("rating_avg", sa.Double, nullable=False),
        sa.Column("rating_count", sa.Integer, nullable=False),
        sa.UniqueConstraint("itinerary_id", "user_id"),
        sa.Index("ix_shared_itineraries_newest", "created_at", "id"),
        sa.Index("ix_shared_itineraries_rating", "rating_avg", "rating_count", "id"),
        *build_state_indexes("ix_shared_itineraries_newest", "created_at", "id"),
        *build_state_indexes("ix_shared_itineraries_rating", "rating_avg", "rating_count", "id"),
    )
    op.create_table(
        "itinerary_ratings",
        build_reference("shared_itinerary_id", "shared_itineraries", primary_key=True),
        build_reference("user_id", "users", primary_key=True, index=True),
        sa.Column("stars", sa.Integer, nullable=False),
    )
    op.create_table(
        "comments",
        *build_post_columns(),
        build_reference("place_id", "places"),
        build_reference("shared_itinerary_id", "shared_itineraries"),
        sa.Column("text", sa.Text, nullable=False),
        sa.CheckConstraint("num_nonnulls(place_id, shared_itinerary_id) = 1", name="one_target"),
        sa.Index("ix_comments_place", "place_id", "created_at", "id"),
        sa.Index("ix_comments_shared_itinerary", "shared_itinerary_id", "created_at", "id"),
    )


def create_moderation_tables() -> None:
    op.create_table(
        "moderation_decisions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("target_type", ENUM, nullable=False),
        sa.Column("target_id", sa.Uuid, nullable=False),
        sa.Column("action", ENUM, nullable=False),
        sa.Column("note", sa.Text, nullable=False),
        build_reference("moderator_id", "users", "SET NULL", index=True),
        build_timestamp(),
    )
    op.create_table(
        "moderation_cases",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("target_type", ENUM, nullable=False),
        build_reference("comment_id", "comments", index=True),
        build_reference("review_id", "reviews", index=True),
        build_reference("shared_itinerary_id", "shared_itineraries", index=True),
        build_reference("place_id", "places", index=True),
        build_reference("user_id", "users", index=True),
        sa.Column("guide_reply", sa.Text),
        build_reference("likely_duplicate_id", "places", "SET NULL", index=True),
        build_reference("decision_id", "moderation_decisions", None),
        build_timestamp("updated_at"),
        sa.Index(
            "ix_moderation_cases_open",
            "updated_at",
            "id",
            postgresql_where=sa.text("decision_id IS NULL"),
        ),
        sa.Index(
            "ix_moderation_cases_decided",
            "updated_at",
            "id",
            postgresql_where=sa.text("decision_id IS NOT NULL"),
        ),
    )
    op.create_table(
        "reports",
        build_reference("case_id", "moderation_cases", primary_key=True),
        build_reference("reporter_id", "users", primary_key=True, index=True),
        sa.Column("reason", ENUM, nullable=False),
        sa.Column("details", sa.Text, nullable=False),
        sa.Column("is_counted", sa.Boolean, nullable=False),
        build_timestamp(),
    )


def upgrade() -> None:
    create_user_tables()
    create_post_tables()
    create_moderation_tables()
    is_submission = sa.text("source = 'submission'")
    op.create_index(
        "ix_places_submission_states", "places", ["state"], postgresql_where=is_submission
    )
    op.create_index(
        "ix_places_newest_submissions",
        "places",
        ["status", "created_at", "id"],
        postgresql_where=is_submission,
    )
    op.create_index(
        "ix_places_top_rated_submissions",
        "places",
        ["status", "rating_avg", "rating_count", "id"],
        postgresql_where=is_submission,
    )


def downgrade() -> None:
    op.drop_index("ix_places_top_rated_submissions")
    op.drop_index("ix_places_newest_submissions")
    op.drop_index("ix_places_submission_states")
    for table_name in (
        "reports",
        "moderation_cases",
        "moderation_decisions",
        "comments",
        "itinerary_ratings",
        "shared_itineraries",
        "reviews",
        "photos",
        "blocks",
        "community_memberships",
    ):
        op.drop_table(table_name)
