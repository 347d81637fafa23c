"""Reviews of places: one per user and place."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.models import User
from saltbush.community.models import Review
from saltbush.community.pagination import fetch_page
from saltbush.community.posting import reject_email_addresses, require_posting_rights
from saltbush.community.posts import select_visible_posts
from saltbush.community.ratings import recompute_place_ratings
from saltbush.community.schemas import ReviewPage, ReviewQuery, ReviewRead, ReviewWrite


async def list_reviews(
    session: AsyncSession, viewer: User | None, query: ReviewQuery
) -> ReviewPage:
    statement = select_visible_posts(Review, viewer).where(Review.place_id == query.place_id)
    reviews, next_cursor = await fetch_page(
        session, statement, [Review.created_at, Review.id], query
    )
    own_review = None
    if viewer:
        own_review = await session.scalar(
            select(Review).filter_by(place_id=query.place_id, user_id=viewer.id)
        )
    return ReviewPage(
        items=[ReviewRead.model_validate(review) for review in reviews],
        next_cursor=next_cursor,
        own_review=ReviewRead.model_validate(own_review) if own_review else None,
    )


async def upsert_review(session: AsyncSession, user: User, body: ReviewWrite) -> Review:
    """An edit keeps the review's status, so a hidden review stays hidden."""
    await require_posting_rights(session, user)
    reject_email_addresses(body.text)
    review_id = await session.scalar(
        insert(Review)
        .values(user_id=user.id, **body.model_dump())
        .on_conflict_do_update(
            index_elements=[Review.place_id, Review.user_id],
            set_={"stars": body.stars, "text": body.text},
        )
        .returning(Review.id)
    )
    await recompute_place_ratings(session, body.place_id)
    return await session.get_one(Review, review_id)


async def delete_review(session: AsyncSession, review: Review) -> None:
    await session.delete(review)
    await recompute_place_ratings(session, review.place_id)
