"""Plans a trip. No database connection is held while OSRM or the solver runs."""

import asyncio
from dataclasses import replace
from typing import NamedTuple

from saltbush.context import AppContext
from saltbush.planning.candidates import Candidate, Visit
from saltbush.planning.constraints import PlanConstraints, resolve_constraints
from saltbush.planning.corridor import Corridor, build_corridor
from saltbush.planning.draft import Draft, build_draft, build_plan
from saltbush.planning.errors import (
    DailyLimitTooLowError,
    NoPlacesError,
    PlanError,
    format_hours,
)
from saltbush.planning.idle_days import extend_tour, promote_overnight_stops
from saltbush.planning.matrix import DriveMatrix, fetch_drive_matrix
from saltbush.planning.outline import build_outline
from saltbush.planning.schedule import Schedule, build_schedule
from saltbush.planning.schemas import MAX_NOTE_COUNT, Plan, PlanRequest
from saltbush.planning.shortlist import Shortlist, build_shortlist
from saltbush.planning.surfaces import SurfaceCheck, build_surface_check
from saltbush.planning.tour import choose_required_tour, choose_tour

MAX_ATTEMPT_COUNT = 8
# Later attempts accept a draft that breaks no rule, even if another tour might improve it.
IMPROVING_ATTEMPT_COUNT = 3
# Most of a plan's time is proportional to the rows of its OSRM tables. An improvement that would
# exceed this total gets no new tour, which keeps a 30-day plan within the app's request timeout.
MAX_TABLE_ROW_COUNT = 430
# A tour is solved again to avoid unsealed roads until the tours total this many days.
MAX_SOLVED_DAY_COUNT = 45
MAX_SOLVE_COUNT = 4
# Up to this share of a tour's visits is dropped without solving again.
MAX_DROPPED_VISIT_SHARE = 0.15
# Covers the rounding of leg durations and a short detour for fuel.
INITIAL_MARGIN_MIN = 3


class Attempt(NamedTuple):
    shortlist: Shortlist
    tour: list[Visit]
    corridor: Corridor
    schedule: Schedule


def rank_attempt(attempt: Attempt) -> tuple[bool, int]:
    """Sorts the fullest schedule first, since a tour that should improve on it can be worse."""
    idle_day_count = attempt.schedule.count_idle_days()
    return idle_day_count > 0, idle_day_count - len(attempt.schedule.visits)


def find_area_entry(
    constraints: PlanConstraints, shortlist: Shortlist, matrix: DriveMatrix, tour: list[Visit]
) -> Candidate:
    """Returns the sight in the requested area that adds the least driving to `tour`."""
    visits = matrix.list_reachable_visits(filter(constraints.is_in_area, shortlist.sight_scores))
    if not visits:
        raise NoPlacesError
    return min(visits, key=lambda visit: matrix.measure_detours_min(tour, visit).min()).place


async def choose_suitable_tour(
    context: AppContext, surface_check: SurfaceCheck, shortlist: Shortlist, matrix: DriveMatrix
) -> tuple[list[Visit], set[Candidate]]:
    """Returns a tour that passes `surface_check`, and the places that were rejected to get it."""
    constraints = surface_check.constraints
    rejected: set[Candidate] = set()
    for _ in range(min(MAX_SOLVED_DAY_COUNT // constraints.request.day_count, MAX_SOLVE_COUNT)):
        shortlist = shortlist.remove_places(rejected)
        tour = await asyncio.to_thread(choose_tour, constraints, shortlist, matrix)
        unsuitable_places = await surface_check.find_unsuitable_places(context, tour)
        new_places = set(unsuitable_places) - rejected
        rejected |= new_places
        keeps_ends = new_places.isdisjoint([tour[0].place, tour[-1].place])
        if keeps_ends and len(new_places) <= MAX_DROPPED_VISIT_SHARE * len(tour):
            break
    return remove_visits(tour, rejected), rejected


def remove_visits(tour: list[Visit], places: set[Candidate]) -> list[Visit]:
    return [tour[0], *(visit for visit in tour[1:-1] if visit.place not in places), tour[-1]]


async def search_draft(context: AppContext, constraints: PlanConstraints) -> Draft:
    """Repeats tour, schedule and check on one matrix, correcting one kind of fault each time."""
    request = constraints.request
    shortlist = await build_shortlist(context, await build_outline(context, constraints))
    places = [*constraints.required_places, *shortlist.sight_scores, *shortlist.gateways]
    matrix = await fetch_drive_matrix(context, constraints, places)
    required_tour = await asyncio.to_thread(choose_required_tour, constraints, shortlist, matrix)
    surface_check = await build_surface_check(context, constraints, required_tour)
    rejected: set[Candidate] = set()
    margin_min = INITIAL_MARGIN_MIN
    table_row_count = len(matrix.indexes)
    needs_new_tour = True
    attempts: list[Attempt] = []
    # Breaks no rule but has unsuitable surfaces, which may prove to be unavoidable.
    fallback_draft: Draft | None = None
    refusal: PlanError = NoPlacesError()

    for attempt_index in range(MAX_ATTEMPT_COUNT):
        if needs_new_tour:
            tour, unsuitable = await choose_suitable_tour(context, surface_check, shortlist, matrix)
            rejected |= unsuitable
            shortlist = shortlist.remove_places(rejected)
            corridor = await build_corridor(context, constraints, tour, rejected)
            table_row_count += len(corridor.matrix.indexes)
        needs_new_tour = True
        has_rows_left = table_row_count + len(corridor.matrix.indexes) <= MAX_TABLE_ROW_COUNT
        may_improve = attempt_index < IMPROVING_ATTEMPT_COUNT and has_rows_left
        try:
            schedule = await asyncio.to_thread(
                build_schedule, tour, shortlist.sight_scores, corridor, request, margin_min
            )
        except PlanError as error:
            # The overnight stops were collected along the sights' roads, not the direct ones.
            sights = {visit.place for visit in tour[1:-1]} & shortlist.sight_scores.keys()
            if sights:
                removed = sights if may_improve else shortlist.sight_scores
                shortlist = shortlist.remove_sights(removed)
            elif isinstance(error, NoPlacesError) and not constraints.end and tour[0] != tour[-1]:
                # With no overnight stop between two towns, a return trip makes the second one.
                tour, needs_new_tour = [*tour, tour[0]], False
            else:
                refusal = error
                break
            continue

        attempts.append(Attempt(shortlist, tour, corridor, schedule))
        if schedule.isolated_places and may_improve:
            shortlist = shortlist.remove_sights(schedule.isolated_places)
            continue
        if schedule.count_idle_days() and may_improve:
            longer_tour = extend_tour(constraints, shortlist, matrix, schedule, tour)
            if needs_new_tour := longer_tour == tour:
                shortlist = promote_overnight_stops(constraints, shortlist, matrix, schedule)
            else:
                tour = longer_tour
                corridor = await build_corridor(context, constraints, tour, rejected)
                table_row_count += len(corridor.matrix.indexes)
            continue
        shortlist, tour, corridor, schedule = min(reversed(attempts), key=rank_attempt)
        attempts.clear()
        if not any(constraints.is_in_area(visit.place) for visit in schedule.visits):
            entry = find_area_entry(constraints, shortlist, matrix, tour)
            constraints = replace(constraints, vias=[*constraints.vias, entry])
            surface_check = replace(surface_check, constraints=constraints)
            shortlist = shortlist.remove_sights([entry])
            continue

        draft = await build_draft(context, constraints, schedule)
        if any(leg.is_approximate for leg in draft.legs):
            rejected.update(draft.list_unreachable_places())
        elif excess_min := draft.measure_excess_min():
            margin_min += excess_min + INITIAL_MARGIN_MIN
        elif len(set(schedule.visits)) == 1:
            break
        else:
            unsuitable = set(await surface_check.find_unsuitable_places(context, schedule.visits))
            if unsuitable <= rejected:
                return draft
            rejected |= unsuitable
            fallback_draft = draft
        needs_new_tour = may_improve and any(visit.place in rejected for visit in tour)
        shortlist = shortlist.remove_places(rejected)
        tour, corridor = remove_visits(tour, rejected), corridor.remove_places(rejected)

    if fallback_draft is None:
        raise refusal
    return fallback_draft


async def plan_trip(context: AppContext, request: PlanRequest, *, is_premium: bool = False) -> Plan:
    """Returns a plan, or raises a `PlanError` that says what to change.

    If `request` leaves `max_daily_drive_min` unset, the limit rises where the roads require it.
    """
    constraints = await resolve_constraints(context, request, is_premium=is_premium)
    try:
        return await build_plan(context, await search_draft(context, constraints))
    except DailyLimitTooLowError as error:
        limit_min = error.required_daily_drive_min
        if "max_daily_drive_min" in request.model_fields_set:
            raise
    longer_request = request.model_copy(update={"max_daily_drive_min": limit_min})
    plan = await plan_trip(context, longer_request, is_premium=is_premium)
    note = f"Camps are far apart here, so days have up to {format_hours(limit_min)} of driving."
    return plan.model_copy(update={"notes": [note, *plan.notes][:MAX_NOTE_COUNT]})
