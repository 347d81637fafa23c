"""Lists, reads, rates and removes shared itineraries."""

from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.dependencies import require_tier
from saltbush.auth.models import User
from saltbush.billing.tiers import Tier
from saltbush.community.blocks import build_unblocked_filter, require_unblocked
from saltbush.community.models import ItineraryRating, SharedItinerary
from saltbush.community.pagination import fetch_page, get_sort_columns
from saltbush.community.posting import require_posting_rights
from saltbush.community.posts import PostNotFoundError, lock_rows, select_visible_posts
from saltbush.community.public_itinerary import refresh_places
from saltbush.community.ratings import recompute_itinerary_ratings
from saltbush.community.schemas import (
    FeedQuery,
    PostStatus,
    SharedItineraryRead,
    SharedItinerarySummary,
)
from saltbush.errors import ApiError
from saltbush.itineraries.models import Itinerary
from saltbush.itineraries.schemas import ItineraryDocument
from saltbush.live.events import publish_change
from saltbush.schemas import Page

# Deleting the original withdraws its public copy, and undoing the deletion restores it.
IS_ORIGINAL_DELETED = exists().where(
    Itinerary.id == SharedItinerary.itinerary_id,
    Itinerary.owner_id == SharedItinerary.user_id,
    Itinerary.document.is_(None),
)


def select_visible_shares(viewer: User) -> Select[SharedItinerary]:
    return select_visible_posts(SharedItinerary, viewer).where(~IS_ORIGINAL_DELETED)


def select_own_shares(user: User) -> Select[SharedItinerary]:
    return select(SharedItinerary).where(SharedItinerary.user_id == user.id, ~IS_ORIGINAL_DELETED)


async def publish_share_change(session: AsyncSession, share: SharedItinerary) -> None:
    await publish_change(session, f"shared-itineraries:{share.id}")


async def get_visible_share(
    session: AsyncSession, viewer: User, tier: Tier, shared_id: UUID
) -> SharedItinerary:
    """A hidden itinerary stays visible to its author. A moderator sees any, on any tier."""
    statement = select(SharedItinerary).where(SharedItinerary.id == shared_id, ~IS_ORIGINAL_DELETED)
    if not viewer.is_moderator:
        require_tier(tier, Tier.PREMIUM)
        statement = statement.where(
            (SharedItinerary.status != PostStatus.HIDDEN) | (SharedItinerary.user_id == viewer.id),
            build_unblocked_filter(viewer, SharedItinerary.user_id),
        )
    share = await session.scalar(statement)
    if share is None:
        raise PostNotFoundError
    return share


async def list_shares(
    session: AsyncSession, statement: Select[SharedItinerary], query: FeedQuery
) -> Page[SharedItinerarySummary]:
    if query.state:
        states = [state.value for state in query.state]
        statement = statement.where(SharedItinerary.states.overlap(states))
    columns = get_sort_columns(SharedItinerary, query.sort)
    shares, next_cursor = await fetch_page(session, statement, columns, query)
    items = [SharedItinerarySummary.model_validate(share) for share in shares]
    return Page(items=items, next_cursor=next_cursor)


async def read_share(
    session: AsyncSession, viewer: User, share: SharedItinerary
) -> SharedItineraryRead:
    document = await session.scalar(select(SharedItinerary.document).filter_by(id=share.id))
    if document is None:
        raise PostNotFoundError
    rating = await session.get(ItineraryRating, (share.id, viewer.id))
    return SharedItineraryRead(
        **dict(SharedItinerarySummary.model_validate(share)),
        itinerary=await refresh_places(session, ItineraryDocument.model_validate(document)),
        own_stars=rating.stars if rating else None,
        own_itinerary_id=share.itinerary_id if share.user_id == viewer.id else None,
    )


async def rate_share(
    session: AsyncSession, user: User, tier: Tier, shared_id: UUID, stars: int
) -> None:
    # Prevents an unshare between the visibility check and the insert.
    await lock_rows(session, SharedItinerary, shared_id)
    share = await get_visible_share(session, user, tier, shared_id)
    if share.user_id == user.id:
        raise ApiError(422, "own_post", "You can't rate your own trip.")
    await require_unblocked(session, user, share.user_id)
    await require_posting_rights(session, user)
    await session.execute(
        insert(ItineraryRating)
        .values(shared_itinerary_id=shared_id, user_id=user.id, stars=stars)
        .on_conflict_do_update(
            index_elements=["shared_itinerary_id", "user_id"], set_={"stars": stars}
        )
    )
    await recompute_itinerary_ratings(session, shared_id)


async def delete_share(session: AsyncSession, share: SharedItinerary) -> None:
    await session.delete(share)
    await publish_share_change(session, share)
