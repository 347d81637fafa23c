from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends

from saltbush.auth.dependencies import ViewerTier, require_tier
from saltbush.billing.tiers import Tier
from saltbush.context import Context, DatabaseSession
from saltbush.database import release_connection
from saltbush.planning.detours import find_detours
from saltbush.planning.optimisation import optimise_order
from saltbush.planning.schemas import (
    DayOptimisation,
    DayOptimisationRequest,
    Detour,
    DetourRequest,
    Plan,
    PlanRequest,
)
from saltbush.planning.service import plan_trip
from saltbush.rate_limits import RateLimit
from saltbush.schemas import Page

FREE_DAY_LIMIT = 2
PLAN_RATE_LIMIT = RateLimit("plans", max_requests=120, window=timedelta(minutes=1))
EDIT_RATE_LIMIT = RateLimit("route-edits", max_requests=240, window=timedelta(minutes=1))

router = APIRouter(tags=["planning"])


async def get_tier_and_release_connection(tier: ViewerTier, session: DatabaseSession) -> Tier:
    """Ends the request's transaction, which would otherwise stay open while OSRM works."""
    await release_connection(session)
    return tier


DetachedTier = Annotated[Tier, Depends(get_tier_and_release_connection)]


@router.post("/plans", dependencies=[Depends(PLAN_RATE_LIMIT)])
async def create_plan(body: PlanRequest, tier: DetachedTier, context: Context) -> Plan:
    if body.day_count > FREE_DAY_LIMIT:
        require_tier(tier, Tier.BASIC)
    return await plan_trip(
        context,
        body,
        is_premium=tier is Tier.PREMIUM,
        is_daily_limit_fixed="max_daily_drive_min" in body.model_fields_set,
    )


@router.post("/route/detours", dependencies=[Depends(EDIT_RATE_LIMIT)])
async def list_detours(body: DetourRequest, tier: DetachedTier, context: Context) -> Page[Detour]:
    detours = await find_detours(context, body, is_premium=tier is Tier.PREMIUM)
    return Page(items=detours, next_cursor=None)


@router.post("/route/optimisation", dependencies=[Depends(EDIT_RATE_LIMIT)])
async def optimise_day(body: DayOptimisationRequest, context: Context) -> DayOptimisation:
    return await optimise_order(context, body)
