"""Repeats tour, schedule and check on one matrix, correcting one kind of fault each time."""

import asyncio
from collections.abc import Set
from dataclasses import dataclass, field, replace
from typing import NamedTuple

from saltbush.context import AppContext
from saltbush.planning.candidates import Candidate, Visit, remove_visits
from saltbush.planning.constraints import PlanConstraints
from saltbush.planning.corridor import Corridor, build_corridor
from saltbush.planning.draft import Draft, build_draft
from saltbush.planning.errors import NoPlacesError, PlanError
from saltbush.planning.idle_days import extend_tour, promote_overnight_stops
from saltbush.planning.matrix import DriveMatrix, fetch_drive_matrix
from saltbush.planning.outline import build_outline
from saltbush.planning.road_check import RoadCheck, build_road_check
from saltbush.planning.schedule import Schedule
from saltbush.planning.scheduling import build_schedule
from saltbush.planning.shortlist import Shortlist, build_shortlist
from saltbush.planning.tour import choose_required_tour, choose_tour

MAX_ATTEMPT_COUNT = 8
# Later attempts accept a draft that breaks no rule, even if another tour might improve it.
IMPROVING_ATTEMPT_COUNT = 3
# Most of a plan's time is proportional to the rows of its OSRM tables. An improvement that would
# exceed this total gets no new tour, which keeps a 30-day plan within the app's request timeout.
MAX_TABLE_ROW_COUNT = 430
# A tour is solved again to pass the road check until the tours total this many days.
MAX_SOLVED_DAY_COUNT = 45
MAX_SOLVE_COUNT = 4
# Up to this share of a tour's visits is dropped without solving again.
MAX_DROPPED_VISIT_SHARE = 0.15
# Covers the rounding of leg durations and a short detour for fuel.
INITIAL_MARGIN_MIN = 3


class Attempt(NamedTuple):
    shortlist: Shortlist
    corridor: Corridor
    schedule: Schedule


def rank_attempt(attempt: Attempt) -> tuple[bool, int]:
    """Sorts the fullest schedule first, since a tour that should improve on it can be worse."""
    idle_day_count = attempt.schedule.count_idle_days()
    return idle_day_count > 0, idle_day_count - len(attempt.schedule.visits)


@dataclass
class DraftSearch:
    """Each correction returns the corridor to split next, or None to solve for a new tour."""

    context: AppContext
    constraints: PlanConstraints
    shortlist: Shortlist
    matrix: DriveMatrix
    road_check: RoadCheck
    table_row_count: int
    margin_min: int = INITIAL_MARGIN_MIN
    rejected_places: set[Candidate] = field(default_factory=set)
    attempts: list[Attempt] = field(default_factory=list)
    # Fails only the road check, whose roads may prove to be unavoidable.
    fallback_draft: Draft | None = None

    def reject_places(self, places: Set[Candidate]) -> None:
        self.rejected_places |= places
        self.shortlist = self.shortlist.remove_places(self.rejected_places)

    async def choose_suitable_tour(self) -> list[Visit]:
        day_count = self.constraints.request.day_count
        for _ in range(min(MAX_SOLVED_DAY_COUNT // day_count, MAX_SOLVE_COUNT)):
            tour = await asyncio.to_thread(
                choose_tour, self.constraints, self.shortlist, self.matrix
            )
            places = await self.road_check.find_unsuitable_places(self.context, tour)
            places -= self.rejected_places
            self.reject_places(places)
            keeps_ends = places.isdisjoint([tour[0].place, tour[-1].place])
            if keeps_ends and len(places) <= MAX_DROPPED_VISIT_SHARE * len(tour):
                break
        return remove_visits(tour, self.rejected_places)

    async def fetch_corridor(self, tour: list[Visit]) -> Corridor:
        corridor = await build_corridor(self.context, self.constraints, tour, self.rejected_places)
        self.table_row_count += len(corridor.matrix.indexes)
        return corridor

    def correct_failed_split(
        self, error: PlanError, corridor: Corridor, *, may_improve: bool
    ) -> Corridor | None:
        """Raises `error` if the tour has nothing left to change."""
        tour, sight_scores = corridor.tour, self.shortlist.sight_scores
        if sights := {visit.place for visit in tour[1:-1]} & sight_scores.keys():
            # The overnight stops were collected along the sights' roads, not the direct ones.
            self.shortlist = self.shortlist.remove_sights(sights if may_improve else sight_scores)
            return None
        if isinstance(error, NoPlacesError) and not self.constraints.end and tour[0] != tour[-1]:
            # With no overnight stop between two towns, a return trip makes the second one.
            return replace(corridor, tour=[*tour, tour[0]])
        raise error

    async def correct_idle_days(self, corridor: Corridor, schedule: Schedule) -> Corridor | None:
        arguments = (self.constraints, self.shortlist, self.matrix, schedule)
        longer_tour = extend_tour(*arguments, corridor.tour)
        if longer_tour != corridor.tour:
            return await self.fetch_corridor(longer_tour)
        self.shortlist = promote_overnight_stops(*arguments)
        return None

    def require_area_entry(self, tour: list[Visit]) -> None:
        """Requires the sight in the requested area that adds the least driving to `tour`."""
        sights = filter(self.constraints.is_in_area, self.shortlist.sight_scores)
        visits = self.matrix.list_reachable_visits(sights)
        if not visits:
            raise NoPlacesError
        entry = min(visits, key=lambda x: self.matrix.measure_detours_min(tour, x).min()).place
        self.constraints = replace(self.constraints, vias=[*self.constraints.vias, entry])
        self.road_check = replace(self.road_check, constraints=self.constraints)
        self.shortlist = self.shortlist.remove_sights([entry])

    async def check_schedule(self, schedule: Schedule) -> Draft | None:
        """Returns the routed draft, or None after recording what the next attempt must avoid."""
        draft = await build_draft(self.context, self.constraints, schedule)
        if any(leg.is_approximate for leg in draft.legs):
            self.reject_places(set(draft.list_unreachable_places()))
        elif excess_min := draft.measure_excess_min():
            self.margin_min += excess_min + INITIAL_MARGIN_MIN
        elif len(set(schedule.visits)) == 1:
            raise NoPlacesError
        else:
            places = await self.road_check.find_unsuitable_places(self.context, schedule.visits)
            if places <= self.rejected_places:
                return draft
            self.reject_places(places)
            self.fallback_draft = draft
        return None

    async def check_best_attempt(self, *, may_improve: bool) -> Draft | Corridor | None:
        self.shortlist, corridor, schedule = min(reversed(self.attempts), key=rank_attempt)
        self.shortlist = self.shortlist.remove_places(self.rejected_places)
        self.attempts.clear()
        if not any(self.constraints.is_in_area(visit.place) for visit in schedule.visits):
            self.require_area_entry(corridor.tour)
            return None
        if draft := await self.check_schedule(schedule):
            return draft
        has_rejected_visit = any(visit.place in self.rejected_places for visit in corridor.tour)
        if may_improve and has_rejected_visit:
            return None
        return corridor.remove_places(self.rejected_places)

    async def run_attempt(
        self, corridor: Corridor, *, may_improve: bool
    ) -> Draft | Corridor | None:
        """Returns the finished draft, or else the result of a correction."""
        scores, request = self.shortlist.sight_scores, self.constraints.request
        try:
            schedule = await asyncio.to_thread(
                build_schedule, corridor, scores, request, self.margin_min
            )
        except PlanError as error:
            if self.attempts:
                return await self.check_best_attempt(may_improve=may_improve)
            return self.correct_failed_split(error, corridor, may_improve=may_improve)

        self.attempts.append(Attempt(self.shortlist, corridor, schedule))
        if may_improve and schedule.isolated_places:
            self.shortlist = self.shortlist.remove_sights(schedule.isolated_places)
            return None
        if may_improve and schedule.count_idle_days():
            return await self.correct_idle_days(corridor, schedule)
        return await self.check_best_attempt(may_improve=may_improve)

    async def run_attempts(self) -> Draft:
        corridor: Corridor | None = None
        for attempt_index in range(MAX_ATTEMPT_COUNT):
            corridor = corridor or await self.fetch_corridor(await self.choose_suitable_tour())
            row_count = self.table_row_count + len(corridor.matrix.indexes)
            is_early = attempt_index < IMPROVING_ATTEMPT_COUNT
            may_improve = is_early and row_count <= MAX_TABLE_ROW_COUNT
            result = await self.run_attempt(corridor, may_improve=may_improve)
            if isinstance(result, Draft):
                return result
            corridor = result
        raise NoPlacesError


async def search_draft(context: AppContext, constraints: PlanConstraints) -> Draft:
    shortlist = await build_shortlist(context, await build_outline(context, constraints))
    places = [*constraints.required_places, *shortlist.sight_scores, *shortlist.endpoints]
    matrix = await fetch_drive_matrix(context, constraints, places)
    required_tour = await asyncio.to_thread(choose_required_tour, constraints, shortlist, matrix)
    road_check = await build_road_check(context, constraints, required_tour)
    search = DraftSearch(context, constraints, shortlist, matrix, road_check, len(matrix.indexes))
    try:
        return await search.run_attempts()
    except PlanError:
        if search.fallback_draft is None:
            raise
        return search.fallback_draft
