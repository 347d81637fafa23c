"""Opens moderation cases."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.models import User
from saltbush.community.models import Comment, Post, Review, SharedItinerary
from saltbush.community.posts import lock_rows
from saltbush.live.events import publish_change
from saltbush.moderation.models import Case, Decision
from saltbush.moderation.schemas import ReportTargetType
from saltbush.places.models import Place

# The model of each stored target type, and the column of `Case` that references it.
TARGETS: dict[ReportTargetType, tuple[type[Post | Place | User], str]] = {
    ReportTargetType.COMMENT: (Comment, "comment_id"),
    ReportTargetType.REVIEW: (Review, "review_id"),
    ReportTargetType.ITINERARY: (SharedItinerary, "shared_itinerary_id"),
    ReportTargetType.PLACE: (Place, "place_id"),
    ReportTargetType.USER: (User, "user_id"),
}


async def publish_queue_change(session: AsyncSession) -> None:
    await publish_change(session, "moderation")


async def lock_target(
    session: AsyncSession, target_type: ReportTargetType, target_id: UUID
) -> None:
    """Serialises the reports, the decisions and the deletion of one item."""
    if target_type in TARGETS:
        model, _ = TARGETS[target_type]
        await lock_rows(session, model, target_id)


async def open_case(
    session: AsyncSession, target_type: ReportTargetType, target_id: UUID, **columns: object
) -> None:
    """Creates the case of `target_id`, or reopens it if it was decided."""
    if target_type in TARGETS:
        _, column_name = TARGETS[target_type]
        columns[column_name] = target_id
    await session.execute(
        insert(Case)
        .values(id=target_id, target_type=target_type, **columns)
        .on_conflict_do_update(
            index_elements=[Case.id],
            set_={"decision_id": None, "updated_at": func.now()},
            where=Case.decision_id.is_not(None),
        )
    )
    await publish_queue_change(session)


async def list_decision_notes(
    session: AsyncSession, target_ids: Collection[UUID]
) -> dict[UUID, str]:
    rows = await session.execute(
        select(Case.id, Decision.note).join(Case.decision).where(Case.id.in_(target_ids))
    )
    return {row.id: row.note for row in rows}
