"""Endpoints of shared itineraries. An author can list and unshare without a subscription."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from saltbush.auth.dependencies import PremiumUser, SignedInUser, ViewerTier
from saltbush.community import shared_itineraries as shares
from saltbush.community import sharing
from saltbush.community.models import SharedItinerary
from saltbush.community.posts import get_own_post
from saltbush.community.public_itinerary import build_public_itinerary
from saltbush.community.schemas import (
    FeedQuery,
    RatingWrite,
    SharedItineraryRead,
    SharedItinerarySummary,
    ShareSelection,
    ShareWrite,
)
from saltbush.context import Context, DatabaseSession
from saltbush.itineraries.router import check_body_size
from saltbush.itineraries.schemas import ItineraryDocument
from saltbush.rate_limits import RateLimit
from saltbush.schemas import Page

PREVIEW_LIMIT = RateLimit("share-previews", max_requests=60, window=timedelta(minutes=1))
SHARE_LIMIT = RateLimit("shares", max_requests=20, window=timedelta(hours=1))
RATING_LIMIT = RateLimit("itinerary-ratings", max_requests=60, window=timedelta(minutes=10))

router = APIRouter()


@router.get("/shared-itineraries")
async def list_shared_itineraries(
    query: Annotated[FeedQuery, Query()], viewer: PremiumUser, session: DatabaseSession
) -> Page[SharedItinerarySummary]:
    return await shares.list_shares(session, shares.select_visible_shares(viewer), query)


@router.post(
    "/shared-itineraries/preview", dependencies=[Depends(PREVIEW_LIMIT), Depends(check_body_size)]
)
async def preview_shared_itinerary(
    body: ShareSelection, _: PremiumUser, session: DatabaseSession
) -> ItineraryDocument:
    """Returns exactly the itinerary that sharing the same selection publishes."""
    return await build_public_itinerary(session, body)


@router.post(
    "/shared-itineraries",
    status_code=201,
    dependencies=[Depends(SHARE_LIMIT), Depends(check_body_size)],
)
async def share_itinerary(
    body: ShareWrite, user: PremiumUser, session: DatabaseSession, context: Context
) -> SharedItineraryRead:
    """Sharing the same itinerary again replaces its copy, and keeps its ratings and comments."""
    return await sharing.share_itinerary(session, context, user, body)


@router.get("/shared-itineraries/{shared_id}")
async def get_shared_itinerary(
    shared_id: UUID, viewer: SignedInUser, tier: ViewerTier, session: DatabaseSession
) -> SharedItineraryRead:
    """Requires Premium or the moderator flag."""
    share = await shares.get_visible_share(session, viewer, tier, shared_id)
    return await shares.read_share(session, viewer, share)


@router.delete("/shared-itineraries/{shared_id}", status_code=204)
async def unshare_itinerary(shared_id: UUID, user: SignedInUser, session: DatabaseSession) -> None:
    share = await get_own_post(session, SharedItinerary, user, shared_id)
    await shares.delete_share(session, share)


@router.put(
    "/shared-itineraries/{shared_id}/rating", status_code=204, dependencies=[Depends(RATING_LIMIT)]
)
async def rate_shared_itinerary(
    shared_id: UUID,
    body: RatingWrite,
    user: PremiumUser,
    tier: ViewerTier,
    session: DatabaseSession,
) -> None:
    await shares.rate_share(session, user, tier, shared_id, body.stars)


@router.get("/me/shared-itineraries")
async def list_own_shared_itineraries(
    query: Annotated[FeedQuery, Query()], user: SignedInUser, session: DatabaseSession
) -> Page[SharedItinerarySummary]:
    return await shares.list_shares(session, shares.select_own_shares(user), query)


@router.get("/me/shared-itineraries/{itinerary_id}")
async def find_own_shared_itinerary(
    itinerary_id: UUID, user: SignedInUser, session: DatabaseSession
) -> SharedItineraryRead | None:
    """Returns the public copy of the caller's itinerary `itinerary_id`, or null."""
    statement = shares.select_own_shares(user).filter_by(itinerary_id=itinerary_id)
    share = await session.scalar(statement)
    return await shares.read_share(session, user, share) if share else None
