"""Recomputes the stored average ratings."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from saltbush.community.models import ItineraryRating, Review, SharedItinerary
from saltbush.community.posts import lock_rows
from saltbush.community.schemas import PostStatus
from saltbush.live.events import publish_change
from saltbush.places.models import Place


async def recompute_ratings(
    session: AsyncSession,
    model: type[Place | SharedItinerary],
    row_ids: tuple[UUID, ...],
    stars: InstrumentedAttribute[int],
    is_counted: ColumnElement[bool],
) -> None:
    # The lock is a separate statement, so that the UPDATE takes its snapshot after any concurrent
    # writer has committed.
    await lock_rows(session, model, *row_ids)
    average = select(func.coalesce(func.avg(stars), 0)).where(is_counted).scalar_subquery()
    count = select(func.count(stars)).where(is_counted).scalar_subquery()
    await session.execute(
        update(model).where(model.id.in_(row_ids)).values(rating_avg=average, rating_count=count)
    )
    for row_id in row_ids:
        await publish_change(session, f"ratings:{row_id}")


async def recompute_place_ratings(session: AsyncSession, *place_ids: UUID) -> None:
    is_counted = (Review.place_id == Place.id) & (Review.status != PostStatus.HIDDEN)
    await recompute_ratings(session, Place, place_ids, Review.stars, is_counted)


async def recompute_itinerary_ratings(session: AsyncSession, *shared_ids: UUID) -> None:
    is_counted = ItineraryRating.shared_itinerary_id == SharedItinerary.id
    await recompute_ratings(session, SharedItinerary, shared_ids, ItineraryRating.stars, is_counted)
