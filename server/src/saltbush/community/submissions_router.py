"""Endpoints of submitted places."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from saltbush.auth.dependencies import PremiumUser, SignedInUser
from saltbush.community import submissions
from saltbush.community.schemas import (
    FeedQuery,
    OwnPlaceSubmission,
    PageQuery,
    PlaceSubmission,
    PlaceSubmissionCheck,
    PlaceSubmissionCreate,
    PlaceSubmissionDraft,
)
from saltbush.community.submission_checks import check_draft
from saltbush.context import Context, DatabaseSession
from saltbush.places.visibility import get_visible_place
from saltbush.rate_limits import RateLimit
from saltbush.schemas import Page

SUBMISSION_LIMIT = RateLimit("place-submissions", max_requests=20, window=timedelta(hours=1))

router = APIRouter()


@router.get("/place-submissions")
async def list_place_submissions(
    query: Annotated[FeedQuery, Query()], viewer: PremiumUser, session: DatabaseSession
) -> Page[PlaceSubmission]:
    """Lists the approved submissions."""
    return await submissions.list_approved_submissions(session, viewer, query)


@router.get("/place-submissions/check")
async def check_place_submission(
    draft: Annotated[PlaceSubmissionDraft, Query()],
    _: PremiumUser,
    session: DatabaseSession,
    context: Context,
) -> PlaceSubmissionCheck:
    return await check_draft(session, context.settings, draft)


@router.post("/place-submissions", status_code=201, dependencies=[Depends(SUBMISSION_LIMIT)])
async def submit_place(
    body: PlaceSubmissionCreate, user: PremiumUser, session: DatabaseSession, context: Context
) -> PlaceSubmission:
    place = await submissions.add_submission(session, context.settings, user, body)
    return (await submissions.read_submissions(session, [place]))[0]


@router.get("/place-submissions/{place_id}")
async def get_place_submission(
    place_id: UUID, _: PremiumUser, session: DatabaseSession
) -> PlaceSubmission:
    place = await get_visible_place(session, place_id, is_premium=True)
    return (await submissions.read_submissions(session, [place]))[0]


@router.delete("/place-submissions/{place_id}", status_code=204)
async def withdraw_place_submission(
    place_id: UUID, user: SignedInUser, session: DatabaseSession, context: Context
) -> None:
    await submissions.withdraw_submission(session, context.settings, user, place_id)


@router.get("/me/place-submissions")
async def list_own_place_submissions(
    query: Annotated[PageQuery, Query()], user: SignedInUser, session: DatabaseSession
) -> Page[OwnPlaceSubmission]:
    return await submissions.list_own_submissions(session, user, query)
