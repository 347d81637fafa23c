from fastapi import APIRouter

from saltbush.errors import ApiError
from saltbush.planning.schemas import (
    DayOptimisation,
    DayOptimisationRequest,
    Detour,
    DetourRequest,
    Plan,
    PlanRequest,
)
from saltbush.schemas import Page

router = APIRouter(tags=["planning"])

MESSAGE = "We can't work out drive times just now. Try again in a moment."


@router.post("/plans")
async def create_plan(body: PlanRequest) -> Plan:
    raise ApiError(503, "routing_unavailable", MESSAGE)


@router.post("/route/detours")
async def list_detours(body: DetourRequest) -> Page[Detour]:
    raise ApiError(503, "routing_unavailable", MESSAGE)


@router.post("/route/optimisation")
async def optimise_day(body: DayOptimisationRequest) -> DayOptimisation:
    raise ApiError(503, "routing_unavailable", MESSAGE)
