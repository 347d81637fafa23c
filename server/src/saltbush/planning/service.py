"""Plans a trip. No database connection is held while OSRM or the solver runs."""

from contextlib import suppress
from dataclasses import replace

from saltbush.context import AppContext
from saltbush.planning.constraints import PlanConstraints, resolve_constraints
from saltbush.planning.draft import Draft, build_plan
from saltbush.planning.errors import (
    ClosedAreaError,
    DailyLimitTooLowError,
    NoOvernightStopError,
    NoPlacesError,
    PlanError,
)
from saltbush.planning.formats import format_hours
from saltbush.planning.schemas import MAX_NOTE_COUNT, SEED_COUNT, Plan, PlanRequest
from saltbush.planning.search import search_draft

# A plan with a larger share of rest days has too few places to be worth offering around a closure.
MAX_REST_DAY_SHARE = 0.4
# Two searches for a longer trip could exceed the app's request timeout.
MAX_RETRIED_DAY_COUNT = 14


def check_area_closure(constraints: PlanConstraints) -> None:
    """Raises `ClosedAreaError` if an avoided closure covers the region or a required place."""
    for position in filter(None, (constraints.region, *constraints.required_places)):
        if closure := constraints.find_closure_at(position):
            raise ClosedAreaError(closure.title)


async def search_fullest_draft(context: AppContext, constraints: PlanConstraints) -> Draft:
    """Tries a second seed if the planner chose an area that has too few camps for the days."""
    draft = await search_draft(context, constraints)
    request = constraints.request
    is_area_open = not (constraints.region or constraints.required_places)
    if not (draft.rest_day_count and is_area_open and request.day_count <= MAX_RETRIED_DAY_COUNT):
        return draft
    request = request.model_copy(update={"seed": SEED_COUNT - 1 - request.seed})
    with suppress(PlanError):
        second_draft = await search_draft(context, replace(constraints, request=request))
        return min(draft, second_draft, key=lambda each: each.rest_day_count)
    return draft


async def search_plan(context: AppContext, constraints: PlanConstraints) -> Plan:
    try:
        draft = await search_fullest_draft(context, constraints)
    except (NoPlacesError, NoOvernightStopError):
        check_area_closure(constraints)
        raise
    if draft.rest_day_count > MAX_REST_DAY_SHARE * constraints.request.day_count:
        check_area_closure(constraints)
    return await build_plan(context, draft)


async def plan_trip(
    context: AppContext,
    request: PlanRequest,
    *,
    is_premium: bool = False,
    is_daily_limit_fixed: bool = True,
) -> Plan:
    """Returns a plan, or raises a `PlanError` that says what to change.

    Unless `is_daily_limit_fixed`, `max_daily_drive_min` rises where the roads require it.
    """
    constraints = await resolve_constraints(context, request, is_premium=is_premium)
    limit_notes: list[str] = []
    while True:
        try:
            plan = await search_plan(context, constraints)
            return plan.model_copy(update={"notes": [*limit_notes, *plan.notes][:MAX_NOTE_COUNT]})
        except DailyLimitTooLowError as error:
            if is_daily_limit_fixed:
                raise
            limit_min = error.required_daily_drive_min
        request = request.model_copy(update={"max_daily_drive_min": limit_min})
        constraints = replace(constraints, request=request)
        hours = format_hours(limit_min)
        limit_notes = [f"Camps are far apart here, so days have up to {hours} of driving."]
