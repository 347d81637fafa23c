"""Measures the possible edits of a schedule, and chooses among them."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from math import isfinite

from saltbush.context import AppContext
from saltbush.guide import schedules
from saltbush.guide.errors import ClarificationError
from saltbush.planning.candidates import Candidate, Visit
from saltbush.planning.constraints import PlanConstraints
from saltbush.planning.detours import rank_by_detour
from saltbush.planning.errors import UnreachablePlaceError
from saltbush.planning.formats import format_hours
from saltbush.planning.matrix import DriveMatrix, fetch_drive_matrix
from saltbush.planning.schedule import Schedule

# The most driving that a place may add: one that the guide chose, and one that the user named.
MAX_CHOSEN_DETOUR_MIN = 120
MAX_NAMED_DETOUR_MIN = 240


@dataclass(frozen=True)
class Edit:
    """The `schedule` that results from visiting `place`, and the driving that this adds."""

    schedule: Schedule
    place: Candidate
    added_min: float


async def fetch_matrix(
    context: AppContext,
    constraints: PlanConstraints,
    path: Sequence[Visit],
    places: Sequence[Candidate],
) -> DriveMatrix:
    stops = [visit.place for visit in path]
    constraints = replace(constraints, vias=[*constraints.vias, *stops])
    matrix = await fetch_drive_matrix(context, constraints, [*stops, *places])
    for visit in path:
        if visit not in matrix.indexes:
            raise UnreachablePlaceError(visit.place.name)
    return matrix


async def list_insertions(
    context: AppContext,
    constraints: PlanConstraints,
    schedule: Schedule,
    places: Sequence[Candidate],
    day_number: int | None,
) -> list[Edit]:
    """Returns the quickest insertion of each place into each day, before its overnight stop."""
    if not places:
        return []
    matrix = await fetch_matrix(
        context, constraints, schedules.list_path(schedule, day_number), places
    )
    limit_min = constraints.request.max_daily_drive_min
    edits, edits_within_limit = [], []
    for day_index in schedules.list_day_indexes(schedule, day_number):
        path = schedule.day_paths[day_index]
        # A rest day becomes an outing that returns to the same camp.
        path = path if len(path) > 1 else path * 2
        for visit in matrix.list_reachable_visits(places):
            detours_min = matrix.measure_detours_min(path, visit)
            index = int(detours_min.argmin()) + 1
            day = [*path[1:index], visit, *path[index:]]
            edited = schedules.replace_day(schedule, day_index, day)
            edits.append(Edit(edited, visit.place, float(detours_min.min())))
            if matrix.sum_drive_min(path[0], *day) <= limit_min:
                edits_within_limit.append(edits[-1])
    return edits_within_limit if choose_edit(edits_within_limit) else edits


async def list_replacements(
    context: AppContext,
    constraints: PlanConstraints,
    schedule: Schedule,
    old: Candidate,
    places: Sequence[Candidate],
) -> list[Edit]:
    """`added_min` is the largest increase in one day, since a new camp shifts two days."""
    if not places:
        return []
    paths = [path for path in schedule.day_paths if any(x.place == old for x in path)]
    matrix = await fetch_matrix(
        context, constraints, [visit for path in paths for visit in path], places
    )
    edits = []
    for new in matrix.list_reachable_visits(places):
        added_min = max(
            matrix.sum_drive_min(*(new if visit.place == old else visit for visit in path))
            - matrix.sum_drive_min(*path)
            for path in paths
        )
        edits.append(Edit(schedules.replace_place(schedule, old, new), new.place, added_min))
    return edits


def choose_edit(edits: Sequence[Edit]) -> Edit | None:
    close_edits = (edit for edit in edits if edit.added_min <= MAX_CHOSEN_DETOUR_MIN)
    return min(close_edits, key=lambda x: rank_by_detour(x.place, x.added_min), default=None)


def find_quickest_edit(edits: Sequence[Edit]) -> Edit | None:
    routable_edits = (edit for edit in edits if isfinite(edit.added_min))
    return min(routable_edits, key=lambda edit: edit.added_min, default=None)


def require_edit(edits: Sequence[Edit], place: Candidate) -> Edit:
    """Returns the quickest of `edits`, or asks before a detour that would distort the trip."""
    edit = find_quickest_edit(edits)
    if edit is None:
        raise UnreachablePlaceError(place.name)
    if edit.added_min > MAX_NAMED_DETOUR_MIN:
        name = place.base_name
        question = (
            f"{name} would add {format_hours(edit.added_min)} of driving. "
            "Shall I start a new trip, or replan this one?"
        )
        raise ClarificationError("other", question, [f"New trip: {name}", f"Replan via {name}"])
    return edit
