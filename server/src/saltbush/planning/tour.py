"""Chooses and orders a trip's sights, as one tour that is not yet split into days."""

import math
from collections.abc import Mapping, Sequence
from dataclasses import replace

from saltbush.places.schemas import Category
from saltbush.planning.candidates import (
    OVERNIGHT_CATEGORIES,
    Candidate,
    Visit,
    remove_same_locations,
    remove_visits,
)
from saltbush.planning.constraints import PlanConstraints
from saltbush.planning.errors import UnreachablePlaceError
from saltbush.planning.matrix import DriveMatrix
from saltbush.planning.schemas import PlanRequest
from saltbush.planning.shortlist import Shortlist
from saltbush.planning.solver import (
    REQUIRED_PRIZE_MIN,
    Quota,
    solve_path,
)
from saltbush.planning.tour_graph import TourGraph, build_required_graph

SIGHTS_PER_DAY = 2.5
MAX_CATEGORY_SHARE = 0.4
MAX_INTEREST_SHARE = 0.7
# The share of the time left by the required places that sights may use, on a tight trip.
SPARE_TIME_SHARE = 0.35
# A tour is solved again with higher prizes if it uses less than this share of its budget, and then
# if its detours use less than each of these shares of what the required places leave.
MIN_BUDGET_SHARE = 0.6
MIN_DETOUR_SHARES = (0.2, 0.05)
IDLE_PRIZE_FACTOR = 3
# A track must leave part of the day for reaching it and the next camp.
MAX_TRACK_DAILY_LIMIT_SHARE = 0.95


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


def solve_required_path(constraints: PlanConstraints, graph: TourGraph) -> list[int]:
    nodes = solve_path(graph.build_problem(dict.fromkeys(constraints.vias, REQUIRED_PRIZE_MIN)))
    tour = graph.build_tour(nodes)
    if math.isinf(graph.matrix.sum_drive_min(*tour)):
        raise UnreachablePlaceError(constraints.required_places[-1].name)
    for via in constraints.vias:
        if all(visit.place != via for visit in tour):
            raise UnreachablePlaceError(via.name)
    return nodes


def choose_required_tour(
    constraints: PlanConstraints, shortlist: Shortlist, matrix: DriveMatrix
) -> list[Visit]:
    """Returns the quickest tour with no sights."""
    graph = build_required_graph(constraints, shortlist, matrix)
    return graph.build_tour(solve_required_path(constraints, graph))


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


def find_repeated_sights(
    tour: Sequence[Visit], prizes: Mapping[Candidate, float]
) -> set[Candidate]:
    """Returns the optional places of `tour` that share a location with a better stop."""
    stops = [visit for visit in tour if visit.place.category is not Category.TOWN]
    stops.sort(key=lambda visit: -prizes.get(visit.place, REQUIRED_PRIZE_MIN))
    repeated_visits = set(stops) - set(remove_same_locations(stops))
    return {visit.place for visit in repeated_visits if visit.place in prizes}


def solve_tour(
    constraints: PlanConstraints,
    graph: TourGraph,
    required_nodes: Sequence[int],
    prizes: dict[Candidate, float],
) -> list[Visit]:
    """Extends the path `required_nodes` of `graph` with the best places of `prizes`."""
    matrix = graph.matrix
    required_tour = graph.build_tour(required_nodes)
    required_min = matrix.sum_drive_min(*required_tour)
    spare_min = constraints.request.day_count * constraints.usual_daily_drive_min - required_min
    if spare_min <= 0:
        return required_tour
    budget_min = max(constraints.drive_budget_min, required_min + 1 + SPARE_TIME_SHARE * spare_min)
    graph = replace(graph, visits=graph.visits + matrix.list_reachable_visits(prizes))
    problem = replace(
        graph.build_problem(dict.fromkeys(constraints.vias, REQUIRED_PRIZE_MIN) | prizes),
        quotas=build_quotas(graph, list(prizes), constraints),
        budget_min=budget_min,
    )
    thresholds_min = [
        MIN_BUDGET_SHARE * budget_min,
        *(required_min + share * (budget_min - required_min) for share in MIN_DETOUR_SHARES),
    ]
    tour = graph.build_tour(solve_path(problem, required_nodes))
    for threshold_min in thresholds_min:
        if matrix.sum_drive_min(*tour) < threshold_min:
            problem = replace(problem, cost_min=problem.cost_min / IDLE_PRIZE_FACTOR)
            tour = graph.build_tour(solve_path(problem, required_nodes))
    return tour


def choose_tour(
    constraints: PlanConstraints, shortlist: Shortlist, matrix: DriveMatrix
) -> list[Visit]:
    """Returns the start, the required places and the sights worth their detours, and the end."""
    graph = build_required_graph(constraints, shortlist, matrix)
    required_nodes = solve_required_path(constraints, graph)
    prizes = compute_prizes(shortlist, matrix, constraints.request)
    tour = solve_tour(constraints, graph, required_nodes, prizes)
    if any(visit.place in prizes and matrix.is_mid_track(visit, tour) for visit in tour):
        # That tour doubles back for those sights, so removing them would leave a poor order.
        prizes = {
            x: prize for x, prize in prizes.items() if not matrix.is_mid_track(Visit(x), tour)
        }
        tour = solve_tour(constraints, graph, required_nodes, prizes)
    mid_track_sights = {x.place for x in tour if x.place in prizes and matrix.is_mid_track(x, tour)}
    return remove_visits(tour, mid_track_sights | find_repeated_sights(tour, prizes))
