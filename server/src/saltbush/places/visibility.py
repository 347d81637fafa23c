"""Which places a viewer may see."""

from functools import cache
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.dependencies import ViewerTier
from saltbush.billing.tiers import Tier
from saltbush.errors import ApiError
from saltbush.places.models import Place
from saltbush.places.schemas import PlaceSource, PlaceStatus


async def is_premium_viewer(tier: ViewerTier) -> bool:
    return tier.includes(Tier.PREMIUM)


IsPremium = Annotated[bool, Depends(is_premium_viewer)]


@cache
def build_visibility_filter(*, is_premium: bool) -> ColumnElement[bool]:
    """Matches approved places, and among them submissions only if `is_premium`."""
    is_approved = (Place.status == PlaceStatus.APPROVED) & ~Place.is_retired
    return is_approved if is_premium else is_approved & (Place.source != PlaceSource.SUBMISSION)


def select_visible_places(*, is_premium: bool) -> Select[Place]:
    return select(Place).where(build_visibility_filter(is_premium=is_premium))


async def get_visible_place(session: AsyncSession, place_id: UUID, *, is_premium: bool) -> Place:
    """Raises a 404 `ApiError` if `place_id` is unknown or hidden from the viewer."""
    statement = select_visible_places(is_premium=is_premium).where(Place.id == place_id)
    place = await session.scalar(statement)
    if place is None:
        raise ApiError(404, "place_not_found", "We couldn't find that place.")
    return place
