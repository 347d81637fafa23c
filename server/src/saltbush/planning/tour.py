"""Chooses and orders a trip's sights, as one tour that is not yet split into days."""

import math
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace

import numpy as np

from saltbush.places.schemas import Category
from saltbush.planning.candidates import (
    OVERNIGHT_CATEGORIES,
    Candidate,
    Visit,
    remove_same_locations,
    remove_visits,
)
from saltbush.planning.constraints import PlanConstraints
from saltbush.planning.errors import NoPlacesError, UnreachablePlaceError
from saltbush.planning.matrix import DriveMatrix
from saltbush.planning.schemas import PlanRequest
from saltbush.planning.shortlist import Shortlist
from saltbush.planning.solver import (
    END_NODE,
    REQUIRED_PRIZE_MIN,
    START_NODE,
    NodeGroup,
    PathProblem,
    Quota,
    solve_path,
)
from saltbush.routing.osrm import FloatArray

FIRST_VISIT_NODE = 2
END_COST_MIN_PER_IMPORTANCE = 2
SIGHTS_PER_DAY = 2.5
MAX_CATEGORY_SHARE = 0.4
MAX_INTEREST_SHARE = 0.7
# The share of the time left by the required places that sights may use, on a tight trip.
SPARE_TIME_SHARE = 0.35
# A tour that uses less of its budget than each share in turn is solved again with higher prizes.
MIN_BUDGET_SHARES = (0.6, 0.2, 0.05)
IDLE_PRIZE_FACTOR = 3
# A track must leave part of the day for reaching it and the next camp.
MAX_TRACK_DAILY_LIMIT_SHARE = 0.95


def compute_end_cost_min(visit: Visit) -> float:
    """A trip should start and end in a well-known town, not the nearest hamlet."""
    return END_COST_MIN_PER_IMPORTANCE * (100 - visit.place.importance)


def select_end_minutes(minutes: FloatArray, ends: list[Visit], has_end_costs: bool) -> FloatArray:
    """Returns each row's value for its cheapest column; the columns correspond to `ends`."""
    costs = minutes + [compute_end_cost_min(end) for end in ends]
    return (costs if has_end_costs else minutes)[np.arange(len(costs)), costs.argmin(axis=1)]


@dataclass(frozen=True)
class TourGraph:
    """A tour runs from one of `starts`, through some of `visits`, to one of `ends`."""

    matrix: DriveMatrix
    starts: list[Visit]
    ends: list[Visit]
    visits: list[Visit]

    def build_node_matrix(self, minutes: FloatArray, *, has_end_costs: bool) -> FloatArray:
        """The start and end nodes stand for whichever of `starts` and `ends` costs least."""
        starts, ends = self.matrix.list_indexes(self.starts), self.matrix.list_indexes(self.ends)
        indexes = [starts[0], ends[0], *self.matrix.list_indexes(self.visits)]
        node_minutes = minutes[np.ix_(indexes, indexes)]
        outbound_min = minutes[np.ix_(starts, indexes)].T
        inbound_min = minutes[np.ix_(indexes, ends)]
        node_minutes[START_NODE] = select_end_minutes(outbound_min, self.starts, has_end_costs)
        node_minutes[:, END_NODE] = select_end_minutes(inbound_min, self.ends, has_end_costs)
        node_minutes[START_NODE, END_NODE] = minutes[np.ix_(starts, ends)].min()
        return node_minutes

    def list_nodes(self, *places: Candidate) -> list[int]:
        numbered_visits = enumerate(self.visits, FIRST_VISIT_NODE)
        return [node for node, visit in numbered_visits if visit.place in places]

    def build_problem(self, prizes: Mapping[Candidate, float]) -> PathProblem:
        groups = [NodeGroup(self.list_nodes(place), prize) for place, prize in prizes.items()]
        return PathProblem(
            cost_min=self.build_node_matrix(self.matrix.elapsed_min, has_end_costs=True),
            drive_min=self.build_node_matrix(self.matrix.drive_min, has_end_costs=False),
            groups=[group for group in groups if group.nodes],
        )

    def build_tour(self, nodes: Sequence[int]) -> list[Visit]:
        visits = [self.visits[node - FIRST_VISIT_NODE] for node in nodes]
        start, end = min(
            ((start, end) for start in self.starts for end in self.ends),
            key=lambda pair: (
                self.matrix.sum_drive_min(pair[0], *visits, pair[1])
                + sum(map(compute_end_cost_min, pair))
            ),
        )
        return [start, *(visit for visit in visits if visit not in (start, end)), end]


def build_quotas(
    graph: TourGraph, sights: Sequence[Candidate], constraints: PlanConstraints
) -> list[Quota]:
    """Limits the number of stops, and of each category, to keep the days short and varied."""
    request = constraints.request
    sight_count = math.ceil(SIGHTS_PER_DAY * request.day_count) + 1
    daytime_sights = [sight for sight in sights if sight.category is not Category.CAMPSITE]
    required_count = sum(
        x.category not in OVERNIGHT_CATEGORIES and not x.track for x in constraints.vias
    )
    quotas = [Quota(graph.list_nodes(*daytime_sights), max(sight_count - required_count, 0))]
    for category in Category:
        share = MAX_INTEREST_SHARE if category in request.categories else MAX_CATEGORY_SHARE
        max_count = math.ceil(share * sight_count)
        if category is Category.CAMPSITE:
            max_count = request.day_count - 1
        nodes = graph.list_nodes(*(sight for sight in sights if sight.category is category))
        quotas.append(Quota(nodes, max_count))
    return [quota for quota in quotas if len(quota.nodes) > quota.max_count]


def build_required_graph(
    constraints: PlanConstraints, shortlist: Shortlist, matrix: DriveMatrix
) -> TourGraph:
    for place in constraints.required_places:
        if not matrix.list_reachable_visits([place]):
            raise UnreachablePlaceError(place.name)
    endpoints = matrix.list_reachable_visits(shortlist.endpoints)
    main_visits = matrix.list_reachable_visits([*constraints.vias, *shortlist.sight_scores])
    if constraints.is_loop:
        endpoints = sorted(endpoints, key=lambda x: matrix.sum_drive_min(x, *main_visits[:1]))[:1]
    starts = [Visit(constraints.start)] if constraints.start else endpoints
    ends = [Visit(constraints.end)] if constraints.end else endpoints
    if not (starts and ends):
        raise NoPlacesError
    return TourGraph(matrix, starts, ends, matrix.list_reachable_visits(constraints.vias))


def choose_required_tour(
    constraints: PlanConstraints, shortlist: Shortlist, matrix: DriveMatrix
) -> list[Visit]:
    """Returns the quickest tour with no sights."""
    graph = build_required_graph(constraints, shortlist, matrix)
    problem = graph.build_problem(dict.fromkeys(constraints.vias, REQUIRED_PRIZE_MIN))
    return graph.build_tour(solve_path(problem))


def compute_prizes(
    shortlist: Shortlist, matrix: DriveMatrix, request: PlanRequest
) -> dict[Candidate, float]:
    """A curated track is driven for its own sake, so its duration is added to its score."""
    prizes = {}
    for place, score in shortlist.sight_scores.items():
        visits = matrix.list_reachable_visits([place])
        # One direction of a track ends where the other begins.
        track_min = matrix.sum_drive_min(*visits)
        has_every_direction = len(visits) == (2 if place.track else 1)
        fits_in_day = track_min <= MAX_TRACK_DAILY_LIMIT_SHARE * request.max_daily_drive_min
        if has_every_direction and fits_in_day:
            prizes[place] = score + (min(track_min, score) if place.is_curated else 0)
    return prizes


def find_redundant_sights(
    tour: Sequence[Visit], prizes: Mapping[Candidate, float], matrix: DriveMatrix
) -> set[Candidate]:
    """Returns the sights that lie part-way along a track of `tour`, or at a better stop of it."""
    stops = [visit for visit in tour if visit.place.category is not Category.TOWN]
    stops.sort(key=lambda visit: -prizes.get(visit.place, REQUIRED_PRIZE_MIN))
    repeated_visits = set(stops) - set(remove_same_locations(stops))
    return {
        visit.place
        for visit in tour
        if visit.place in prizes and (visit in repeated_visits or matrix.is_mid_track(visit, tour))
    }


def choose_tour(
    constraints: PlanConstraints, shortlist: Shortlist, matrix: DriveMatrix
) -> list[Visit]:
    """Returns the start, the required places and the sights worth their detours, and the end."""
    request = constraints.request
    graph = build_required_graph(constraints, shortlist, matrix)
    required_prizes = dict.fromkeys(constraints.vias, REQUIRED_PRIZE_MIN)
    required_nodes = solve_path(graph.build_problem(required_prizes))
    required_tour = graph.build_tour(required_nodes)
    required_min = matrix.sum_drive_min(*required_tour)
    if math.isinf(required_min):
        raise UnreachablePlaceError(constraints.required_places[-1].name)
    for via in constraints.vias:
        if all(visit.place != via for visit in required_tour):
            raise UnreachablePlaceError(via.name)

    spare_min = request.day_count * constraints.usual_daily_drive_min - required_min
    if spare_min <= 0:
        return required_tour
    prizes = compute_prizes(shortlist, matrix, request)
    graph = replace(graph, visits=graph.visits + matrix.list_reachable_visits(prizes))
    problem = replace(
        graph.build_problem(required_prizes | prizes),
        quotas=build_quotas(graph, list(prizes), constraints),
        budget_min=max(
            constraints.drive_budget_min, required_min + 1 + SPARE_TIME_SHARE * spare_min
        ),
    )
    tour = graph.build_tour(solve_path(problem, required_nodes))
    for min_share in MIN_BUDGET_SHARES:
        if matrix.sum_drive_min(*tour) < min_share * problem.budget_min:
            problem = replace(problem, cost_min=problem.cost_min / IDLE_PRIZE_FACTOR)
            tour = graph.build_tour(solve_path(problem, required_nodes))
    return remove_visits(tour, find_redundant_sights(tour, prizes, matrix))
