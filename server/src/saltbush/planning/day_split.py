"""Splits a tour into days by dynamic programming over the possible overnight stops."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import cycle, islice, pairwise

import numpy as np

from saltbush.places.schemas import Category
from saltbush.planning.candidates import Visit
from saltbush.planning.matrix import DriveMatrix, build_crossing_mask
from saltbush.routing.osrm import FloatArray

MAX_POSITIONS_PER_OVERNIGHT = 3
# When days are balanced, a stop weighs as much as this much driving.
STOP_WORKLOAD_MIN = 25
# A day this far from the mean workload costs as much as a detour of the same length.
IMBALANCE_SCALE_MIN = 90
SHORT_DAY_DRIVE_MIN = 25
SHORT_DAY_WORKLOAD_SHARE = 0.35
SHORT_DAY_COST_MIN = 150
REST_DAY_COST_MIN = 2000
# Doubling back to a camp can even out the days, so a long detour costs more than its driving.
LONG_DETOUR_MIN = 60
LONG_DETOUR_COST_FACTOR = 3
# A camp that the tour was routed through should be slept at.
TOUR_CAMP_BONUS_MIN = 60
# The Bass Strait ferry fills a day, so that day should start and end near the ports.
FERRY_DAY_COST_FACTOR = 10


@dataclass(frozen=True)
class DayEnd:
    """Ending a day at `visit`, after `tour[tour_index]`, which may be the same visit."""

    tour_index: int
    visit: Visit
    score_min: float = 0
    detour_min: float = 0


@dataclass(frozen=True)
class DayGraph:
    """`day_ends` runs from the tour's start to its end; `drive_min` holds the day between two."""

    tour: Sequence[Visit]
    day_ends: list[DayEnd]
    drive_min: FloatArray

    def count_days(self, limit_min: float) -> FloatArray:
        """Returns the fewest days that reach each day end, or infinity."""
        day_counts = np.full(len(self.day_ends), np.inf)
        day_counts[0] = 0
        for index in range(1, len(day_counts)):
            is_in_reach = self.drive_min[:, index] <= limit_min
            day_counts[index] = day_counts[is_in_reach].min(initial=np.inf) + 1
        return day_counts

    def find_last_reachable_index(self, limit_min: float) -> int:
        """Returns the index of the furthest day end that days within `limit_min` reach."""
        return int(np.flatnonzero(np.isfinite(self.count_days(limit_min)))[-1])

    def list_day_visits(self, origin: DayEnd, end: DayEnd) -> list[Visit]:
        visits = list(self.tour[origin.tour_index + 1 : end.tour_index + 1])
        is_listed = end is origin or end.visit == self.tour[end.tour_index]
        return visits if is_listed else [*visits, end.visit]


def list_day_ends(
    tour: Sequence[Visit], overnight_scores: Mapping[Visit, float], matrix: DriveMatrix
) -> list[DayEnd]:
    """Returns the start, the end and each possible overnight stop between, in driving order."""
    day_ends = []
    for visit, score in overnight_scores.items():
        if visit in tour[1:-1]:
            bonus = TOUR_CAMP_BONUS_MIN if visit.place.category is Category.CAMPSITE else 0
            day_ends.append(DayEnd(tour.index(visit), visit, score + bonus))
        elif visit not in tour:
            detours_min = matrix.measure_detours_min(tour, visit)
            indexes = detours_min.argsort(kind="stable")[:MAX_POSITIONS_PER_OVERNIGHT].tolist()
            day_ends += [DayEnd(index, visit, score, detours_min[index]) for index in indexes]

    def measure_progress(day_end: DayEnd) -> tuple[int, bool, float]:
        previous, following = tour[day_end.tour_index : day_end.tour_index + 2]
        driven_min = matrix.sum_drive_min(previous, day_end.visit)
        remaining_min = matrix.sum_drive_min(day_end.visit, following)
        return day_end.tour_index, day_end.visit != previous, driven_min - remaining_min

    day_ends = sorted((x for x in day_ends if np.isfinite(x.detour_min)), key=measure_progress)
    return [DayEnd(0, tour[0]), *day_ends, DayEnd(len(tour) - 1, tour[-1])]


def build_day_graph(
    tour: Sequence[Visit], overnight_scores: Mapping[Visit, float], matrix: DriveMatrix
) -> DayGraph:
    day_ends = list_day_ends(tour, overnight_scores, matrix)
    # The end is repeated, so that every day end has a following visit.
    tour_nodes = np.array(matrix.list_indexes([*tour, tour[-1]]))
    nodes = matrix.list_indexes(day_end.visit for day_end in day_ends)
    indexes = np.array([day_end.tour_index for day_end in day_ends])
    legs_min = matrix.drive_min[tour_nodes[:-1], tour_nodes[1:]]
    cumulative_min = np.cumulative_sum(legs_min, include_initial=True)
    arrival_min = cumulative_min[indexes] + matrix.drive_min[tour_nodes[indexes], nodes]
    departure_min = cumulative_min[indexes + 1] - matrix.drive_min[nodes, tour_nodes[indexes + 1]]
    drive_min = np.where(
        indexes[:, None] == indexes,
        matrix.drive_min[np.ix_(nodes, nodes)],
        arrival_min - departure_min[:, None],
    )
    drive_min[np.tril_indices(len(day_ends))] = np.inf
    return DayGraph(tour, day_ends, drive_min)


def build_day_costs(graph: DayGraph, day_count: int, limit_min: float) -> FloatArray:
    is_sight = [visit.place.category is not Category.CAMPSITE for visit in graph.tour[1:-1]]
    sight_counts = np.cumsum([0, *is_sight, 0])[[x.tour_index for x in graph.day_ends]]
    workload_min = graph.drive_min + STOP_WORKLOAD_MIN * (sight_counts - sight_counts[:, None])
    detours_min = np.array([day_end.detour_min for day_end in graph.day_ends])
    mean_workload_min = workload_min[0, -1] / day_count
    is_short_day = (graph.drive_min < SHORT_DAY_DRIVE_MIN) | (
        workload_min < SHORT_DAY_WORKLOAD_SHARE * mean_workload_min
    )
    is_ferry_day = build_crossing_mask([day_end.visit for day_end in graph.day_ends])
    costs: FloatArray = (
        np.where(is_ferry_day, FERRY_DAY_COST_FACTOR * graph.drive_min, graph.drive_min)
        + (workload_min - mean_workload_min) ** 2 / IMBALANCE_SCALE_MIN
        + SHORT_DAY_COST_MIN * is_short_day
        + LONG_DETOUR_COST_FACTOR * (detours_min - LONG_DETOUR_MIN).clip(min=0)
        - [day_end.score_min for day_end in graph.day_ends]
    )
    costs[graph.drive_min > limit_min] = np.inf
    overnight_indexes = np.arange(1, len(costs) - 1)
    costs[overnight_indexes, overnight_indexes] = [
        REST_DAY_COST_MIN - day_end.score_min for day_end in graph.day_ends[1:-1]
    ]
    return costs


def find_cheapest_path(costs: FloatArray, edge_count: int) -> list[int] | None:
    """Returns the cheapest path of exactly `edge_count` edges from the first node to the last."""
    totals = np.full(len(costs), np.inf)
    totals[0] = 0
    predecessors = []
    for _ in range(edge_count):
        extended_totals = totals[:, None] + costs
        predecessors.append(extended_totals.argmin(axis=0))
        totals = extended_totals.min(axis=0)
    if np.isinf(totals[-1]):
        return None
    path = [len(costs) - 1]
    for predecessor in reversed(predecessors):
        path.append(int(predecessor[path[-1]]))
    return path[::-1]


def find_repeated_indexes(graph: DayGraph, path: list[int]) -> list[int]:
    """Returns the indexes of one overnight stop that `path` returns to, least detour first."""
    indexes_by_visit: dict[Visit, list[int]] = {}
    for index in sorted(set(path[1:-1]), key=lambda index: graph.day_ends[index].detour_min):
        indexes_by_visit.setdefault(graph.day_ends[index].visit, []).append(index)
    return next((indexes for indexes in indexes_by_visit.values() if len(indexes) > 1), [])


def spread_rest_days(graph: DayGraph, path: list[int]) -> list[int]:
    """Shares the repeated indexes of `path` among its overnight stops, the best first."""
    indexes = sorted(set(path))
    ranked_indexes = sorted(indexes[1:-1], key=lambda index: -graph.day_ends[index].score_min)
    return sorted([*indexes, *islice(cycle(ranked_indexes), len(path) - len(indexes))])


def split_into_days(graph: DayGraph, day_count: int, limit_min: float) -> list[list[Visit]] | None:
    """Returns each day's visits after the tour's start, or None if no split is within the limit.

    A day is empty, as a rest day, only when there are too few overnight stops to move on.
    """
    costs = build_day_costs(graph, day_count, limit_min)
    path = find_cheapest_path(costs, day_count)
    # A road driven twice offers its camps twice. The least detour that leaves a path stays.
    while path and (repeated_indexes := find_repeated_indexes(graph, path)):
        for kept_index in repeated_indexes:
            remaining_costs = costs.copy()
            remaining_costs[:, [x for x in repeated_indexes if x != kept_index]] = np.inf
            if path := find_cheapest_path(remaining_costs, day_count):
                costs = remaining_costs
                break
    if path is None:
        return None
    day_ends = [graph.day_ends[index] for index in spread_rest_days(graph, path)]
    return [graph.list_day_visits(*pair) for pair in pairwise(day_ends)]
