"""Tables of the moderation domain."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, MappedColumn, mapped_column, relationship

from saltbush.auth.models import User
from saltbush.community.models import Comment, Review, SharedItinerary
from saltbush.database import Base
from saltbush.moderation.schemas import ModerationAction, ReportReason, ReportTargetType
from saltbush.places.models import Place


def build_reference(table_name: str, ondelete: str = "CASCADE") -> MappedColumn[UUID | None]:
    return mapped_column(ForeignKey(f"{table_name}.id", ondelete=ondelete), index=True)


class Decision(Base):
    """An entry of the audit log, which outlives its target."""

    __tablename__ = "moderation_decisions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    action: Mapped[ModerationAction]
    note: Mapped[str]
    moderator_id: Mapped[UUID | None] = build_reference("users", ondelete="SET NULL")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    moderator: Mapped[User | None] = relationship(lazy="joined")


class Case(Base):
    """A submitted or reported item. It has the item's id, and is deleted with the item."""

    __tablename__ = "moderation_cases"
    __table_args__ = (
        Index(
            "ix_moderation_cases_open",
            "updated_at",
            "id",
            postgresql_where=text("decision_id IS NULL"),
        ),
        Index(
            "ix_moderation_cases_decided",
            "updated_at",
            "id",
            postgresql_where=text("decision_id IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    target_type: Mapped[ReportTargetType]
    comment_id: Mapped[UUID | None] = build_reference("comments")
    review_id: Mapped[UUID | None] = build_reference("reviews")
    shared_itinerary_id: Mapped[UUID | None] = build_reference("shared_itineraries")
    place_id: Mapped[UUID | None] = build_reference("places")
    # The reported user, or the user who received `guide_reply`.
    user_id: Mapped[UUID | None] = build_reference("users")
    guide_reply: Mapped[str | None]
    likely_duplicate_id: Mapped[UUID | None] = build_reference("places", ondelete="SET NULL")
    # NULL while the case is open.
    decision_id: Mapped[UUID | None] = mapped_column(ForeignKey(Decision.id))
    # When the case was last opened or decided.
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())

    comment: Mapped[Comment | None] = relationship(lazy="raise")
    review: Mapped[Review | None] = relationship(lazy="raise")
    shared_itinerary: Mapped[SharedItinerary | None] = relationship(lazy="raise")
    place: Mapped[Place | None] = relationship(foreign_keys=place_id, lazy="raise")
    user: Mapped[User | None] = relationship(lazy="raise")
    likely_duplicate: Mapped[Place | None] = relationship(
        foreign_keys=likely_duplicate_id, lazy="raise"
    )
    decision: Mapped[Decision | None] = relationship(lazy="raise")


class Report(Base):
    __tablename__ = "reports"

    case_id: Mapped[UUID] = mapped_column(ForeignKey(Case.id, ondelete="CASCADE"), primary_key=True)
    reporter_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    reason: Mapped[ReportReason]
    details: Mapped[str]
    # False once a moderator has approved the item.
    is_counted: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
