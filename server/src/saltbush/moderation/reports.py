"""Records reports, and hides a comment that enough users have reported."""

from uuid import UUID, uuid5

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.models import User
from saltbush.billing.tiers import Tier
from saltbush.community.blocks import get_user
from saltbush.community.comments import get_visible_target, publish_comment_change
from saltbush.community.models import Comment, Post, Review
from saltbush.community.posts import PostNotFoundError
from saltbush.community.schemas import CommentTarget, CommentTargetType, PostStatus
from saltbush.errors import ApiError
from saltbush.moderation.cases import lock_target, open_case
from saltbush.moderation.models import Report
from saltbush.moderation.schemas import ReportCreate, ReportResult, ReportTargetType
from saltbush.places.models import Place

AUTO_HIDE_REPORT_COUNT = 3


async def get_reported_item(
    session: AsyncSession, user: User, tier: Tier, target_type: ReportTargetType, target_id: UUID
) -> Post | Place | User:
    """Raises `ApiError` unless `user` may see the item, or the page that it was posted on."""
    match target_type:
        case ReportTargetType.USER:
            return await get_user(session, target_id)
        case ReportTargetType.PLACE | ReportTargetType.ITINERARY:
            target = CommentTarget(target_type=CommentTargetType(target_type), target_id=target_id)
            return await get_visible_target(session, user, tier, target)
        case ReportTargetType.COMMENT if comment := await session.get(Comment, target_id):
            await get_visible_target(session, user, tier, CommentTarget.model_validate(comment))
            return comment
        case ReportTargetType.REVIEW if review := await session.get(Review, target_id):
            await get_reported_item(session, user, tier, ReportTargetType.PLACE, review.place_id)
            return review
    raise PostNotFoundError


async def upsert_report(
    session: AsyncSession, user: User, case_id: UUID, body: ReportCreate
) -> None:
    columns = {"reason": body.reason, "details": body.details, "is_counted": True}
    await session.execute(
        insert(Report)
        .values(case_id=case_id, reporter_id=user.id, **columns)
        .on_conflict_do_update(index_elements=[Report.case_id, Report.reporter_id], set_=columns)
    )


async def report_comment(
    session: AsyncSession, user: User, comment: Comment, body: ReportCreate
) -> None:
    # A comment cannot be edited, so a repeated report never overturns a moderator's approval.
    earlier_report = await session.get(Report, (comment.id, user.id))
    if earlier_report or comment.status is PostStatus.HIDDEN:
        return
    await open_case(session, body.target_type, comment.id)
    await upsert_report(session, user, comment.id, body)
    statement = select(func.count()).where(Report.case_id == comment.id, Report.is_counted)
    if (await session.execute(statement)).scalar_one() >= AUTO_HIDE_REPORT_COUNT:
        comment.status = PostStatus.HIDDEN
        await publish_comment_change(session, comment)
    else:
        comment.status = PostStatus.REPORTED


async def report_guide_reply(session: AsyncSession, user: User, body: ReportCreate) -> None:
    case_id = uuid5(user.id, f"guide-reply:{body.text}")
    await open_case(session, body.target_type, case_id, user_id=user.id, guide_reply=body.text)
    await upsert_report(session, user, case_id, body)


async def add_report(
    session: AsyncSession, user: User, tier: Tier, body: ReportCreate
) -> ReportResult:
    if body.target_id is None:
        await report_guide_reply(session, user, body)
        return ReportResult(is_target_hidden=False)

    await lock_target(session, body.target_type, body.target_id)
    item = await get_reported_item(session, user, tier, body.target_type, body.target_id)
    if item is user or (isinstance(item, Post) and item.user_id == user.id):
        raise ApiError(422, "own_post", "You can't report yourself or your own post.")
    if isinstance(item, Comment):
        await report_comment(session, user, item, body)
    else:
        await open_case(session, body.target_type, item.id)
        await upsert_report(session, user, item.id, body)
    return ReportResult(
        is_target_hidden=isinstance(item, Post) and item.status is PostStatus.HIDDEN
    )
