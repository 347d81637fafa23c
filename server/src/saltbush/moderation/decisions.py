"""Applies and records a moderator's decision."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.models import User, generate_display_name
from saltbush.community.comments import publish_comment_change
from saltbush.community.models import Post
from saltbush.community.posting import upsert_membership
from saltbush.community.posts import PostNotFoundError
from saltbush.community.ratings import recompute_place_ratings
from saltbush.community.removal import delete_contributions
from saltbush.community.schemas import PostStatus
from saltbush.community.shared_itineraries import publish_share_change
from saltbush.context import AppContext
from saltbush.errors import ApiError
from saltbush.live.events import publish_change
from saltbush.media.models import Photo
from saltbush.media.service import delete_photos
from saltbush.moderation.cases import lock_target, publish_queue_change
from saltbush.moderation.models import Case, Decision, Report
from saltbush.moderation.queue import select_cases
from saltbush.moderation.schemas import DecisionCreate, ModerationAction, ReportTargetType
from saltbush.places.models import Place
from saltbush.places.schemas import PlaceStatus


async def moderate_post(session: AsyncSession, post: Post, action: ModerationAction) -> None:
    match action:
        case ModerationAction.APPROVE:
            post.status = PostStatus.VISIBLE
        case ModerationAction.HIDE:
            post.status = PostStatus.HIDDEN
        case ModerationAction.REJECT:
            await session.delete(post)


async def moderate_place(
    session: AsyncSession, context: AppContext, place: Place, action: ModerationAction
) -> None:
    is_approved = action is ModerationAction.APPROVE
    place.status = PlaceStatus.APPROVED if is_approved else PlaceStatus.REJECTED
    if action is ModerationAction.REJECT:
        await delete_photos(session, context.settings, Photo.place_id == place.id)
    if place.created_by:
        await publish_change(session, "place-submissions", user_id=place.created_by)


async def moderate_user(
    session: AsyncSession, context: AppContext, user: User, action: ModerationAction
) -> None:
    if action is not ModerationAction.APPROVE:
        user.display_name = generate_display_name()
    if action is ModerationAction.REJECT:
        await upsert_membership(session, user.id, is_suspended=True)
        await delete_contributions(session, context, user)


async def apply_action(
    session: AsyncSession, context: AppContext, case: Case, action: ModerationAction
) -> None:
    """Changes nothing for a guide reply, which exists only on the reporter's device."""
    if comment := case.comment:
        await moderate_post(session, comment, action)
        await publish_comment_change(session, comment)
    elif review := case.review:
        await moderate_post(session, review, action)
        await recompute_place_ratings(session, review.place_id)
    elif share := case.shared_itinerary:
        await moderate_post(session, share, action)
        await publish_share_change(session, share)
    elif case.place:
        await moderate_place(session, context, case.place, action)
    elif case.user and case.guide_reply is None:
        await moderate_user(session, context, case.user, action)


async def lock_case(session: AsyncSession, case_id: UUID) -> Case:
    if target_type := await session.scalar(select(Case.target_type).filter_by(id=case_id)):
        await lock_target(session, target_type, case_id)
    case = await session.scalar(select_cases().filter_by(id=case_id).with_for_update(of=Case))
    if case is None:
        raise PostNotFoundError
    return case


async def decide_case(
    session: AsyncSession,
    context: AppContext,
    moderator: User,
    case_id: UUID,
    action: ModerationAction,
    body: DecisionCreate,
) -> Decision:
    case = await lock_case(session, case_id)
    if case.decision and not body.replaces_decision:
        raise ApiError(409, "already_decided", "A moderator has already decided on this.")
    # Only replacing a decision lifts a suspension. Dismissing a later report must not.
    if case.decision and case.target_type is ReportTargetType.USER:
        await upsert_membership(session, case.id, is_suspended=False)
    decision = Decision(
        target_type=case.target_type,
        target_id=case.id,
        action=action,
        note=body.note,
        moderator=moderator,
    )
    case.decision = decision
    case.updated_at = datetime.now(UTC)
    if action is ModerationAction.APPROVE:
        await session.execute(update(Report).filter_by(case_id=case.id).values(is_counted=False))
    # Rejecting a post deletes its case by cascade, so the case is written first.
    await session.flush()
    await apply_action(session, context, case, action)
    await publish_queue_change(session)
    return decision
