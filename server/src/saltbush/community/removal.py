"""Removes what a user has contributed."""

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.models import User
from saltbush.community.comments import delete_comment
from saltbush.community.models import Comment, ItineraryRating, Review, SharedItinerary
from saltbush.community.ratings import recompute_itinerary_ratings, recompute_place_ratings
from saltbush.community.shared_itineraries import delete_share
from saltbush.context import AppContext
from saltbush.media.models import Photo
from saltbush.media.service import delete_photos
from saltbush.places.models import Place
from saltbush.places.schemas import PlaceStatus


async def delete_contributions(session: AsyncSession, context: AppContext, user: User) -> None:
    """Keeps the approved places of `user`, without their photos: other itineraries visit them."""
    # The lock blocks inserts that reference `user`, which the recomputed ratings would miss.
    await session.execute(select(User.id).filter_by(id=user.id).with_for_update())
    place_ids = await session.scalars(
        delete(Review).filter_by(user_id=user.id).returning(Review.place_id)
    )
    await recompute_place_ratings(session, *place_ids)
    shared_ids = await session.scalars(
        delete(ItineraryRating)
        .filter_by(user_id=user.id)
        .returning(ItineraryRating.shared_itinerary_id)
    )
    await recompute_itinerary_ratings(session, *shared_ids)
    for comment in await session.scalars(select(Comment).filter_by(user_id=user.id)):
        await delete_comment(session, comment)
    for share in await session.scalars(select(SharedItinerary).filter_by(user_id=user.id)):
        await delete_share(session, share)
    await delete_photos(session, context.settings, Photo.owner_id == user.id)
    await session.execute(
        delete(Place).where(Place.created_by == user.id, Place.status != PlaceStatus.APPROVED)
    )
