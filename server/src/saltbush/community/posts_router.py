"""Endpoints of reviews and comments."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from saltbush.auth.dependencies import BasicUser, OptionalUser, SignedInUser, ViewerTier
from saltbush.community import comments, reviews
from saltbush.community.models import Comment, Review
from saltbush.community.posts import get_own_post
from saltbush.community.schemas import (
    CommentCreate,
    CommentQuery,
    CommentRead,
    ReviewPage,
    ReviewQuery,
    ReviewRead,
    ReviewWrite,
)
from saltbush.context import DatabaseSession
from saltbush.places.visibility import IsPremium, get_visible_place
from saltbush.rate_limits import RateLimit
from saltbush.schemas import Page

REVIEW_LIMIT = RateLimit("reviews", max_requests=30, window=timedelta(minutes=10))
COMMENT_LIMIT = RateLimit("comments", max_requests=20, window=timedelta(minutes=10))

router = APIRouter()


@router.get("/reviews")
async def list_reviews(
    query: Annotated[ReviewQuery, Query()],
    viewer: OptionalUser,
    is_premium: IsPremium,
    session: DatabaseSession,
) -> ReviewPage:
    await get_visible_place(session, query.place_id, is_premium=is_premium)
    return await reviews.list_reviews(session, viewer, query)


@router.post("/reviews", status_code=201, dependencies=[Depends(REVIEW_LIMIT)])
async def save_review(
    body: ReviewWrite, user: BasicUser, is_premium: IsPremium, session: DatabaseSession
) -> ReviewRead:
    """Creates or replaces the caller's review of the place."""
    await get_visible_place(session, body.place_id, is_premium=is_premium)
    return ReviewRead.model_validate(await reviews.upsert_review(session, user, body))


@router.delete("/reviews/{review_id}", status_code=204)
async def delete_review(review_id: UUID, user: SignedInUser, session: DatabaseSession) -> None:
    await reviews.delete_review(session, await get_own_post(session, Review, user, review_id))


@router.get("/comments")
async def list_comments(
    query: Annotated[CommentQuery, Query()],
    viewer: OptionalUser,
    tier: ViewerTier,
    session: DatabaseSession,
) -> Page[CommentRead]:
    return await comments.list_comments(session, viewer, tier, query)


@router.post("/comments", status_code=201, dependencies=[Depends(COMMENT_LIMIT)])
async def create_comment(
    body: CommentCreate, user: SignedInUser, tier: ViewerTier, session: DatabaseSession
) -> CommentRead:
    return CommentRead.model_validate(await comments.add_comment(session, user, tier, body))


@router.delete("/comments/{comment_id}", status_code=204)
async def delete_comment(comment_id: UUID, user: SignedInUser, session: DatabaseSession) -> None:
    await comments.delete_comment(session, await get_own_post(session, Comment, user, comment_id))
