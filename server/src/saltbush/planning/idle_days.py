"""Finds more overnight stops for a schedule that has too few to fill its days."""

from dataclasses import replace

from saltbush.places.schemas import Category
from saltbush.planning.candidates import Visit
from saltbush.planning.constraints import PlanConstraints
from saltbush.planning.matrix import DriveMatrix
from saltbush.planning.schedule import Schedule
from saltbush.planning.shortlist import Shortlist

PROMOTED_SCORE_MIN = 1500.0
MAX_EXTENSION_DAILY_LIMIT_SHARE = 0.8


def extend_tour(
    constraints: PlanConstraints,
    shortlist: Shortlist,
    matrix: DriveMatrix,
    schedule: Schedule,
    tour: list[Visit],
) -> list[Visit]:
    """Continues each end that the request leaves open to a further town, one per idle day."""
    places = dict.fromkeys([*shortlist.sight_scores, *shortlist.endpoints])
    towns = [x for x in places if x.category is Category.TOWN and constraints.is_in_area(x)]
    unused = [
        visit for visit in matrix.list_reachable_visits(towns) if visit not in schedule.visits
    ]
    limit_min = MAX_EXTENSION_DAILY_LIMIT_SHARE * constraints.request.max_daily_drive_min
    ends = {} if constraints.is_loop else {0: constraints.start, -1: constraints.end}
    for _ in range(schedule.count_idle_days()):
        extensions = [
            (drive_min, index, town)
            for index in ends
            for town in unused
            if ends[index] is None
            and (drive_min := matrix.sum_drive_min(tour[index], town)) <= limit_min
            and drive_min < matrix.measure_detours_min(tour, town).min()
        ]
        if extensions:
            _, index, town = min(extensions, key=lambda extension: extension[0])
            tour = [town, *tour] if index == 0 else [*tour, town]
            unused.remove(town)
    return tour


def promote_overnight_stops(
    constraints: PlanConstraints, shortlist: Shortlist, matrix: DriveMatrix, schedule: Schedule
) -> Shortlist:
    """Draws the next tour through one more camp or town for each idle day of `schedule`."""
    places = [
        place
        for place in dict.fromkeys([*shortlist.sight_scores, *shortlist.endpoints])
        if place.category in constraints.overnight_categories
    ]
    path = [visit for visit in schedule.visits if visit in matrix.indexes]
    unused = [visit for visit in matrix.list_reachable_visits(places) if visit not in path]
    unused.sort(key=lambda visit: matrix.measure_detours_min(path, visit).min())
    promoted = {visit.place: PROMOTED_SCORE_MIN for visit in unused[: schedule.count_idle_days()]}
    return replace(shortlist, sight_scores=shortlist.sight_scores | promoted)
