"""Tables of the community domain."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import JSON, CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from saltbush.auth.models import User
from saltbush.community.schemas import CommentTargetType, PostStatus
from saltbush.database import Base
from saltbush.geo import State
from saltbush.places.models import Place
from saltbush.places.schemas import Category, Landscape, PlaceSource


class Membership(Base):
    """A user's right to post."""

    __tablename__ = "community_memberships"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    terms_accepted_at: Mapped[datetime | None]
    is_suspended: Mapped[bool] = mapped_column(default=False)


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )

    blocked_user: Mapped[User] = relationship(foreign_keys=blocked_id, lazy="joined")


class Post(Base):
    """The columns that reviews, comments and shared itineraries have in common."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    status: Mapped[PostStatus] = mapped_column(default=PostStatus.VISIBLE)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @declared_attr
    def author(self) -> Mapped[User]:
        return relationship(User, lazy="joined")


class Review(Post):
    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("place_id", "user_id"),
        Index("ix_reviews_newest", "place_id", "created_at", "id"),
    )

    place_id: Mapped[UUID] = mapped_column(ForeignKey(Place.id, ondelete="CASCADE"))
    stars: Mapped[int]
    text: Mapped[str]

    place: Mapped[Place] = relationship(lazy="raise")


def build_state_indexes(name: str, *columns: str) -> list[Index]:
    """Returns a partial index per state, because a GIN index on `states` cannot order rows."""
    return [
        Index(f"{name}_{state.lower()}", *columns, postgresql_where=f"states && '{{{state}}}'")
        for state in State
    ]


class SharedItinerary(Post):
    """A published copy of an itinerary. Later edits stay private until it is shared again."""

    __tablename__ = "shared_itineraries"
    __table_args__ = (
        UniqueConstraint("itinerary_id", "user_id"),
        Index("ix_shared_itineraries_newest", "created_at", "id"),
        Index("ix_shared_itineraries_rating", "rating_avg", "rating_count", "id"),
        *build_state_indexes("ix_shared_itineraries_newest", "created_at", "id"),
        *build_state_indexes("ix_shared_itineraries_rating", "rating_avg", "rating_count", "id"),
    )

    # Not a foreign key: a device may share an itinerary before its first sync.
    itinerary_id: Mapped[UUID]
    # The public ItineraryDocument.
    document: Mapped[dict[str, Any]] = mapped_column(JSON, deferred=True)
    title: Mapped[str]
    summary: Mapped[str]
    states: Mapped[list[str]] = mapped_column(ARRAY(Text))
    day_count: Mapped[int]
    distance_km: Mapped[float]
    is_approximate: Mapped[bool]
    landscape: Mapped[Landscape]
    cover_category: Mapped[Category]
    rating_avg: Mapped[float] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)


class ItineraryRating(Base):
    __tablename__ = "itinerary_ratings"

    shared_itinerary_id: Mapped[UUID] = mapped_column(
        ForeignKey(SharedItinerary.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    stars: Mapped[int]


class Comment(Post):
    __tablename__ = "comments"
    __table_args__ = (
        CheckConstraint("num_nonnulls(place_id, shared_itinerary_id) = 1", name="one_target"),
        Index("ix_comments_place", "place_id", "created_at", "id"),
        Index("ix_comments_shared_itinerary", "shared_itinerary_id", "created_at", "id"),
    )

    place_id: Mapped[UUID | None] = mapped_column(ForeignKey(Place.id, ondelete="CASCADE"))
    shared_itinerary_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(SharedItinerary.id, ondelete="CASCADE")
    )
    text: Mapped[str]

    place: Mapped[Place | None] = relationship(lazy="raise")
    shared_itinerary: Mapped[SharedItinerary | None] = relationship(lazy="raise")

    @property
    def target_type(self) -> CommentTargetType:
        return CommentTargetType.PLACE if self.place_id else CommentTargetType.ITINERARY

    @property
    def target_id(self) -> UUID | None:
        return self.place_id or self.shared_itinerary_id


IS_SUBMISSION = Place.source == PlaceSource.SUBMISSION

Index("ix_places_submission_states", Place.state, postgresql_where=IS_SUBMISSION)
Index(
    "ix_places_newest_submissions",
    Place.status,
    Place.created_at,
    Place.id,
    postgresql_where=IS_SUBMISSION,
)
Index(
    "ix_places_top_rated_submissions",
    Place.status,
    Place.rating_avg,
    Place.rating_count,
    Place.id,
    postgresql_where=IS_SUBMISSION,
)
