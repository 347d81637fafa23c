"""Plans a trip. No database connection is held while OSRM or the solver runs."""

import asyncio
from collections.abc import Container
from dataclasses import replace

from saltbush.context import AppContext
from saltbush.planning.candidates import Candidate, Visit
from saltbush.planning.constraints import PlanConstraints, resolve_constraints
from saltbush.planning.corridor import build_corridor
from saltbush.planning.draft import Draft, build_draft, build_plan
from saltbush.planning.errors import (
    DailyLimitTooLowError,
    NoPlacesError,
    PlanError,
    format_hours,
)
from saltbush.planning.matrix import DriveMatrix, fetch_drive_matrix
from saltbush.planning.outline import build_outline
from saltbush.planning.schedule import Schedule, build_schedule
from saltbush.planning.schemas import MAX_DAILY_DRIVE_MIN, MAX_NOTE_COUNT, Plan, PlanRequest
from saltbush.planning.shortlist import Shortlist, build_shortlist
from saltbush.planning.tour import choose_tour

MAX_ATTEMPT_COUNT = 7
# Later attempts accept a draft that breaks no rule, even if another tour might improve it.
IMPROVING_ATTEMPT_COUNT = 3
# Covers the rounding of leg durations and a short detour for fuel.
INITIAL_MARGIN_MIN = 3
PROMOTED_SCORE_MIN = 1500.0


def remove_sights(shortlist: Shortlist, places: Container[Candidate]) -> Shortlist:
    scores = {
        place: score for place, score in shortlist.sight_scores.items() if place not in places
    }
    return replace(shortlist, sight_scores=scores)


def find_area_entry(
    constraints: PlanConstraints, shortlist: Shortlist, matrix: DriveMatrix, tour: list[Visit]
) -> Candidate:
    """Returns the sight in the requested area that adds the least driving to `tour`."""
    visits = matrix.list_reachable_visits(filter(constraints.is_in_area, shortlist.sight_scores))
    if not visits:
        raise NoPlacesError
    return min(visits, key=lambda visit: matrix.measure_detours_min(tour, visit).min()).place


def promote_overnight_stops(
    constraints: PlanConstraints, shortlist: Shortlist, matrix: DriveMatrix, schedule: Schedule
) -> Shortlist:
    """Draws the next tour through one more camp or town for each idle day of `schedule`."""
    places = [
        place
        for place in dict.fromkeys([*shortlist.sight_scores, *shortlist.gateways])
        if place.category in constraints.overnight_categories
    ]
    path = [visit for visit in schedule.visits if visit in matrix.indexes]
    unused = [visit for visit in matrix.list_reachable_visits(places) if visit not in path]
    unused.sort(key=lambda visit: matrix.measure_detours_min(path, visit).min())
    promoted = {visit.place: PROMOTED_SCORE_MIN for visit in unused[: schedule.count_idle_days()]}
    return replace(shortlist, sight_scores=shortlist.sight_scores | promoted)


async def search_draft(context: AppContext, constraints: PlanConstraints) -> Draft:
    """Repeats tour, schedule and check on one matrix, correcting one kind of fault each time."""
    request = constraints.request
    shortlist = await build_shortlist(context, await build_outline(context, constraints))
    places = [*constraints.required_places, *shortlist.sight_scores, *shortlist.gateways]
    matrix = await fetch_drive_matrix(context, constraints, places)
    rejected: set[Candidate] = set()
    margin_min = INITIAL_MARGIN_MIN

    for attempt_index in range(MAX_ATTEMPT_COUNT):
        may_improve = attempt_index < IMPROVING_ATTEMPT_COUNT
        tour = await asyncio.to_thread(choose_tour, constraints, shortlist, matrix)
        corridor = await build_corridor(context, constraints, tour, rejected)
        try:
            schedule = await asyncio.to_thread(
                build_schedule, tour, shortlist.sight_scores, corridor, request, margin_min
            )
        except PlanError:
            # The overnight stops were collected along the sights' roads, not the direct ones.
            sights = {visit.place for visit in tour[1:-1]} & shortlist.sight_scores.keys()
            if not sights:
                raise
            shortlist = remove_sights(shortlist, sights if may_improve else shortlist.sight_scores)
            continue

        if schedule.isolated_places and may_improve:
            shortlist = remove_sights(shortlist, schedule.isolated_places)
            continue
        if schedule.count_idle_days() and may_improve:
            shortlist = promote_overnight_stops(constraints, shortlist, matrix, schedule)
            continue
        if not any(constraints.is_in_area(visit.place) for visit in schedule.visits):
            entry = find_area_entry(constraints, shortlist, matrix, tour)
            constraints = replace(constraints, vias=[*constraints.vias, entry])
            shortlist = remove_sights(shortlist, [entry])
            continue

        draft = await build_draft(context, constraints, schedule)
        unsuitable_places = draft.list_unsuitable_places()
        if any(leg.is_approximate for leg in draft.legs) or (unsuitable_places and may_improve):
            rejected.update(unsuitable_places)
            shortlist = remove_sights(shortlist, unsuitable_places)
        elif excess_min := draft.measure_excess_min():
            margin_min += excess_min + INITIAL_MARGIN_MIN
        elif len(set(schedule.visits)) > 1:
            return draft
        else:
            break
    raise NoPlacesError


async def plan_trip(context: AppContext, request: PlanRequest, *, is_premium: bool = False) -> Plan:
    """Returns a plan, or raises a `PlanError` that says what to change.

    If `request` leaves `max_daily_drive_min` unset, the limit rises where the roads require it.
    """
    constraints = await resolve_constraints(context, request, is_premium=is_premium)
    try:
        return await build_plan(context, await search_draft(context, constraints))
    except DailyLimitTooLowError as error:
        limit_min = error.required_daily_drive_min
        if "max_daily_drive_min" in request.model_fields_set or limit_min > MAX_DAILY_DRIVE_MIN:
            raise
    longer_request = request.model_copy(update={"max_daily_drive_min": limit_min})
    plan = await plan_trip(context, longer_request, is_premium=is_premium)
    note = f"Camps are far apart here, so days have up to {format_hours(limit_min)} of driving."
    return plan.model_copy(update={"notes": [note, *plan.notes][:MAX_NOTE_COUNT]})
