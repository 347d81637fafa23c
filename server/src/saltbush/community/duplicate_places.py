"""Keeps the reviews and comments of a place that was retired as a duplicate."""

from sqlalchemy import select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.community.models import Comment, Review
from saltbush.community.ratings import recompute_place_ratings
from saltbush.places.duplicates import DuplicateIndex, get_search_radius_km
from saltbush.places.models import Place
from saltbush.places.spatial import build_radius_filter
from saltbush.places.visibility import select_visible_places


async def move_posts(session: AsyncSession, source: Place, target: Place) -> None:
    """A user has one review per place, so an existing review of `target` takes precedence."""
    target_reviewer_ids = select(Review.user_id).where(Review.place_id == target.id)
    await session.execute(
        update(Review)
        .where(Review.place_id == source.id, Review.user_id.not_in(target_reviewer_ids))
        .values(place_id=target.id)
    )
    await session.execute(
        update(Comment).where(Comment.place_id == source.id).values(place_id=target.id)
    )
    await recompute_place_ratings(session, source.id, target.id)


async def move_posts_of_retired_duplicates(session: AsyncSession) -> None:
    has_posts = Place.id.in_(union(select(Review.place_id), select(Comment.place_id)))
    for place in await session.scalars(select(Place).where(Place.is_retired, has_posts)):
        is_nearby = build_radius_filter(place, get_search_radius_km(place))
        neighbours = await session.scalars(select_visible_places(is_premium=False).where(is_nearby))
        if duplicates := DuplicateIndex(neighbours).find_duplicates(place):
            await move_posts(session, place, duplicates[0])
