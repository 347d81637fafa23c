"""Comments on places and shared itineraries."""

from uuid import uuid5

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.dependencies import SignInRequiredError, require_tier
from saltbush.auth.models import User
from saltbush.billing.tiers import Tier
from saltbush.community.blocks import require_unblocked
from saltbush.community.models import Comment, SharedItinerary
from saltbush.community.pagination import fetch_page
from saltbush.community.posting import reject_email_addresses, require_posting_rights
from saltbush.community.posts import lock_rows, select_visible_posts
from saltbush.community.schemas import (
    CommentCreate,
    CommentQuery,
    CommentRead,
    CommentTarget,
    CommentTargetType,
)
from saltbush.community.shared_itineraries import get_visible_share
from saltbush.live.events import publish_change
from saltbush.places.models import Place
from saltbush.places.visibility import get_visible_place
from saltbush.schemas import Page

TARGET_COLUMNS = {
    CommentTargetType.PLACE: Comment.place_id,
    CommentTargetType.ITINERARY: Comment.shared_itinerary_id,
}


async def get_visible_target(
    session: AsyncSession, viewer: User | None, tier: Tier, target: CommentTarget
) -> Place | SharedItinerary:
    """Raises `ApiError` unless `viewer` may see `target`."""
    if target.target_type is CommentTargetType.PLACE:
        is_premium = tier.includes(Tier.PREMIUM)
        return await get_visible_place(session, target.target_id, is_premium=is_premium)
    if viewer is None:
        raise SignInRequiredError
    return await get_visible_share(session, viewer, tier, target.target_id)


async def publish_comment_change(session: AsyncSession, comment: Comment) -> None:
    await publish_change(session, f"comments:{comment.target_id}")


async def list_comments(
    session: AsyncSession, viewer: User | None, tier: Tier, query: CommentQuery
) -> Page[CommentRead]:
    await get_visible_target(session, viewer, tier, query)
    is_on_target = TARGET_COLUMNS[query.target_type] == query.target_id
    statement = select_visible_posts(Comment, viewer).where(is_on_target)
    comments, next_cursor = await fetch_page(
        session, statement, [Comment.created_at, Comment.id], query
    )
    items = [CommentRead.model_validate(comment) for comment in comments]
    return Page(items=items, next_cursor=next_cursor)


async def add_comment(
    session: AsyncSession, user: User, tier: Tier, body: CommentCreate
) -> Comment:
    if body.target_type is CommentTargetType.ITINERARY:
        require_tier(tier, Tier.PREMIUM)
        # Prevents an unshare between the visibility check and the insert.
        await lock_rows(session, SharedItinerary, body.target_id)
    target = await get_visible_target(session, user, tier, body)
    if isinstance(target, SharedItinerary):
        await require_unblocked(session, user, target.user_id)
    await require_posting_rights(session, user)
    reject_email_addresses(body.text)
    comment_id = uuid5(user.id, body.model_dump_json())
    await session.execute(
        insert(Comment)
        .values(id=comment_id, user_id=user.id, text=body.text)
        .values({TARGET_COLUMNS[body.target_type]: target.id})
        .on_conflict_do_nothing()
    )
    comment = await session.get_one(Comment, comment_id)
    await publish_comment_change(session, comment)
    return comment


async def delete_comment(session: AsyncSession, comment: Comment) -> None:
    await session.delete(comment)
    await publish_comment_change(session, comment)
