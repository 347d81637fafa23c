from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from saltbush.auth.dependencies import ModeratorUser, SignedInUser, ViewerTier
from saltbush.context import Context, DatabaseSession
from saltbush.moderation.decisions import decide_case
from saltbush.moderation.queue import list_cases
from saltbush.moderation.reports import add_report
from saltbush.moderation.schemas import (
    CaseRead,
    DecisionCreate,
    DecisionRead,
    ModerationAction,
    QueueQuery,
    ReportCreate,
    ReportResult,
)
from saltbush.rate_limits import RateLimit
from saltbush.schemas import Page

REPORT_LIMIT = RateLimit("reports", max_requests=30, window=timedelta(hours=1))

router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=201, dependencies=[Depends(REPORT_LIMIT)])
async def create_report(
    body: ReportCreate, user: SignedInUser, tier: ViewerTier, session: DatabaseSession
) -> ReportResult:
    """A user's repeated report of one item counts once."""
    return await add_report(session, user, tier, body)


@router.get("/moderation/queue")
async def list_moderation_cases(
    query: Annotated[QueueQuery, Query()], _: ModeratorUser, session: DatabaseSession
) -> Page[CaseRead]:
    return await list_cases(session, query)


@router.post("/moderation/{case_id}/{action}")
async def decide_moderation_case(
    case_id: UUID,
    action: ModerationAction,
    moderator: ModeratorUser,
    session: DatabaseSession,
    context: Context,
    body: DecisionCreate | None = None,
) -> DecisionRead:
    decision = await decide_case(
        session, context, moderator, case_id, action, body or DecisionCreate()
    )
    return DecisionRead.model_validate(decision)
