"""Fits a tour into the requested days, dropping and adding optional stops as the days allow."""

from collections.abc import Mapping, Sequence

from saltbush.places.schemas import Category
from saltbush.planning.candidates import Candidate, Visit, is_same_location
from saltbush.planning.corridor import Corridor
from saltbush.planning.day_split import DayGraph, build_day_graph, split_into_days
from saltbush.planning.matrix import DriveMatrix, build_crossing_mask
from saltbush.planning.refusals import explain_failure
from saltbush.planning.schedule import Schedule
from saltbush.planning.schemas import PlanRequest
from saltbush.planning.scoring import is_metropolitan

MAX_ISOLATION_CANDIDATE_COUNT = 5
MAX_BACKTRACKING_MIN = 20
MAX_BACKTRACKING_SHARE = 0.07
MAX_DAILY_STOP_COUNT = 4
MAX_DAILY_CATEGORY_COUNT = 2


def find_last_reachable_tour_index(graph: DayGraph, limit_min: float) -> int:
    return graph.day_ends[graph.find_last_reachable_index(limit_min)].tour_index


def is_connected(graph: DayGraph, limit_min: float) -> bool:
    return find_last_reachable_tour_index(graph, limit_min) == len(graph.tour) - 1


def build_rural_day_graph(tour: list[Visit], corridor: Corridor, limit_min: float) -> DayGraph:
    """Omits the cities that `tour` only passes through, unless a stretch has no other stop."""
    scores = corridor.overnight_scores
    rural_scores = {x: scores[x] for x in scores if not is_metropolitan(x.place) or x in tour}
    graph = build_day_graph(tour, rural_scores, corridor.matrix)
    if len(rural_scores) == len(scores) or is_connected(graph, limit_min):
        return graph
    return build_day_graph(tour, scores, corridor.matrix)


def find_isolated_visit(
    graph: DayGraph, optional: Sequence[Visit], corridor: Corridor, limit_min: float
) -> Visit:
    """Returns the optional visit that causes a stretch that no number of days can cover.

    It can precede the stretch: a camp at a dead end may be a day's drive in, but more to get out.
    """
    tour = list(graph.tour)
    blocked_index = find_last_reachable_tour_index(graph, limit_min) + 1
    indexes = sorted(map(tour.index, optional), key=lambda index: abs(index - blocked_index))

    def is_cause(index: int) -> bool:
        shorter_tour = tour[:index] + tour[index + 1 :]
        shorter_graph = build_day_graph(shorter_tour, corridor.overnight_scores, corridor.matrix)
        reached_index = find_last_reachable_tour_index(shorter_graph, limit_min)
        return reached_index + (reached_index >= index) >= blocked_index

    return tour[next(filter(is_cause, indexes[:MAX_ISOLATION_CANDIDATE_COUNT]), indexes[0])]


def find_least_valuable_visit(
    tour: list[Visit],
    optional: Sequence[Visit],
    scores: Mapping[Candidate, float],
    corridor: Corridor,
) -> Visit:
    def measure_detour_per_score(visit: Visit) -> float:
        index = tour.index(visit)
        [detour_min] = corridor.matrix.measure_detours_min(
            [tour[index - 1], tour[index + 1]], visit
        )
        return float(detour_min + 1) / scores[visit.place]

    return max(optional, key=measure_detour_per_score)


def list_misplaced_visits(
    schedule: Schedule, optional: Sequence[Visit], matrix: DriveMatrix
) -> list[Visit]:
    """Returns the daytime visits that are camps, need backtracking, or fall on a ferry day."""
    visits = schedule.visits
    overnights = [day[-1] for day in schedule.days if day]
    ferry_paths = [path for path in schedule.day_paths if build_crossing_mask(path).any()]
    tolerance_min = max(
        MAX_BACKTRACKING_MIN, MAX_BACKTRACKING_SHARE * matrix.sum_drive_min(*visits)
    )

    def is_misplaced(visit: Visit) -> bool:
        index = visits.index(visit)
        detours_min = matrix.measure_detours_min(visits[:index] + visits[index + 1 :], visit)
        is_backtracking = detours_min[index - 1] - detours_min.min() > tolerance_min
        is_on_ferry_day = any(visit in path for path in ferry_paths)
        return visit.place.category is Category.CAMPSITE or is_on_ferry_day or bool(is_backtracking)

    return [visit for visit in optional if visit not in overnights and is_misplaced(visit)]


def is_common(category: Category, schedule: Schedule) -> bool:
    categories = [visit.place.category for day in schedule.days for visit in day[:-1]]
    return categories.count(category) >= max(len(categories) / 2, MAX_DAILY_CATEGORY_COUNT)


def add_minor_sights(schedule: Schedule, corridor: Corridor, limit_min: float) -> None:
    """Inserts minor sights into the days that have room, where they are worth the detour."""
    matrix = corridor.matrix
    for visit, score in sorted(corridor.minor_sight_scores.items(), key=lambda item: -item[1]):
        if is_common(visit.place.category, schedule):
            continue
        if any(is_same_location(visit.place, stop.place) for stop in schedule.visits):
            continue
        least_detour_min = matrix.measure_detours_min(schedule.visits, visit).min()
        max_detour_min = min(score, least_detour_min + MAX_BACKTRACKING_MIN / 2)
        if matrix.is_mid_track(visit, schedule.visits):
            # Only another leg along the same road reaches it without doubling back.
            max_detour_min = min(max_detour_min, MAX_BACKTRACKING_MIN)
        insertions = []
        for day, path in zip(schedule.days, schedule.day_paths, strict=True):
            if not day or build_crossing_mask(path).any():
                continue
            detours_min = matrix.measure_detours_min(path, visit)
            spare_min = limit_min - matrix.sum_drive_min(*path)
            category_count = sum(x.place.category is visit.place.category for x in day)
            has_room = len(day) < MAX_DAILY_STOP_COUNT and category_count < MAX_DAILY_CATEGORY_COUNT
            if has_room and detours_min.min() <= min(max_detour_min, spare_min):
                insertions.append((detours_min.min(), day, int(detours_min.argmin())))
        if insertions:
            _, day, index = min(insertions, key=lambda insertion: insertion[0])
            day.insert(index, visit)


def build_schedule(
    corridor: Corridor,
    sight_scores: Mapping[Candidate, float],
    request: PlanRequest,
    margin_min: float,
) -> Schedule:
    """Keeps each day `margin_min` under the limit. Only places in `sight_scores` are dropped."""
    limit_min = request.max_daily_drive_min - margin_min
    tour = corridor.tour
    isolated_places: list[Candidate] = []
    while True:
        if optional := [visit for visit in tour[1:-1] if visit.place in sight_scores]:
            graph = build_rural_day_graph(tour, corridor, limit_min)
        else:
            graph = build_day_graph(tour, corridor.overnight_scores, corridor.matrix)
        if days := split_into_days(graph, request.day_count, limit_min):
            schedule = Schedule(tour[0], days, isolated_places)
            misplaced = list_misplaced_visits(schedule, optional, corridor.matrix)
            if not misplaced:
                add_minor_sights(schedule, corridor, limit_min)
                return schedule
            dropped = find_least_valuable_visit(tour, misplaced, sight_scores, corridor)
        elif not optional:
            raise explain_failure(graph, request, margin_min)
        elif not is_connected(graph, limit_min):
            dropped = find_isolated_visit(graph, optional, corridor, limit_min)
            isolated_places.append(dropped.place)
        else:
            dropped = find_least_valuable_visit(tour, optional, sight_scores, corridor)
        tour = [visit for visit in tour if visit != dropped]
