"""Collects the camps, towns and minor sights along a tour's roads."""

import asyncio
from collections.abc import Callable, Sequence, Set
from dataclasses import dataclass
from itertools import compress

import numpy as np
import shapely

from saltbush.context import AppContext
from saltbush.places.filters import Filter
from saltbush.places.models import Place
from saltbush.places.schemas import Category
from saltbush.places.spatial import build_corridor_filter
from saltbush.planning.candidates import (
    OVERNIGHT_CATEGORIES,
    Candidate,
    Visit,
    fetch_candidates,
    remove_same_locations,
    remove_visits,
)
from saltbush.planning.constraints import PlanConstraints
from saltbush.planning.errors import UnreachablePlaceError
from saltbush.planning.matrix import DriveMatrix, fetch_drive_matrix
from saltbush.planning.scoring import score_overnight, score_sight
from saltbush.routing.osrm import MAX_ROUTE_POINT_COUNT, FloatArray, OsrmClient
from saltbush.routing.projection import LineMatch, match_to_line
from saltbush.routing.sections import measure_cumulative_km

type Match = LineMatch[Candidate]

# About 500 m.
SIMPLIFY_TOLERANCE_DEGREES = 0.005
CORRIDOR_RADIUS_KM = 30
DETOUR_MIN_PER_OFFSET_KM = 3
MIN_MINOR_SIGHT_IMPORTANCE = 32
OVERNIGHT_INTERVALS_PER_DAY = 5
MINOR_SIGHT_INTERVALS_PER_DAY = 2
MAX_INTERVAL_DAY_COUNT = 30
MAX_EXTRA_OVERNIGHT_COUNT = 16
OUTSIDE_STATES_PENALTY_MIN = 60


@dataclass(frozen=True)
class Corridor:
    """The scored places along `tour`. `matrix` covers them and the tour."""

    tour: list[Visit]
    overnight_scores: dict[Visit, float]
    minor_sight_scores: dict[Visit, float]
    matrix: DriveMatrix

    def remove_places(self, places: Set[Candidate]) -> "Corridor":
        overnight_scores, minor_sight_scores = (
            {visit: score for visit, score in scores.items() if visit.place not in places}
            for scores in (self.overnight_scores, self.minor_sight_scores)
        )
        return Corridor(
            remove_visits(self.tour, places), overnight_scores, minor_sight_scores, self.matrix
        )


async def fetch_timed_line(
    osrm: OsrmClient, tour: Sequence[Visit]
) -> tuple[FloatArray, FloatArray]:
    """Returns the simplified line of `tour`, and the estimated minutes to each of its points."""
    points = [point for visit in tour for point in visit.points]
    step = len(points) // MAX_ROUTE_POINT_COUNT + 1
    overview = await osrm.fetch_overview([*points[:-step:step], points[-1]])
    if overview is None:
        raise UnreachablePlaceError(tour[-1].place.name)
    line = shapely.LineString(overview.lng_lat_points)
    line_points = shapely.get_coordinates(
        line.simplify(SIMPLIFY_TOLERANCE_DEGREES, preserve_topology=False)
    )
    simplified_km = measure_cumulative_km(line_points)
    road_km = simplified_km * overview.cumulative_km[-1] / (simplified_km[-1] or 1)
    return line_points, np.interp(road_km, overview.cumulative_km, overview.cumulative_min)


async def fetch_matches(
    context: AppContext,
    points: FloatArray,
    measures: FloatArray,
    radius_km: float,
    *filters: Filter,
) -> list[Match]:
    """Returns the places within `radius_km` of the line `points`. See `match_to_line`."""
    in_corridor = build_corridor_filter(points[:, ::-1].tolist(), radius_km)
    places = await fetch_candidates(context, in_corridor, *filters)
    return await asyncio.to_thread(match_to_line, places, points, measures, radius_km)


def select_along_line(
    matches: Sequence[Match],
    score_place: Callable[[Candidate], float],
    interval: float,
    extra_count: int,
) -> list[Candidate]:
    """Returns the best place in each `interval` of the line, and the `extra_count` next best."""
    ranked_matches = sorted(
        matches, key=lambda x: x.offset_km * DETOUR_MIN_PER_OFFSET_KM - score_place(x.item)
    )
    best_by_interval: dict[float, Candidate] = {}
    others = []
    for match in ranked_matches:
        if best_by_interval.setdefault(match.measure // interval, match.item) != match.item:
            others.append(match.item)
    return [*best_by_interval.values(), *others[:extra_count]]


def select_beside_gaps(matches: Sequence[Match], length: float, min_gap: float) -> list[Candidate]:
    """Returns the places on either side of each stretch of over `min_gap` that has none."""
    ordered_matches = sorted(matches, key=lambda match: match.measure)
    is_gap = np.diff([0, *(match.measure for match in ordered_matches), length]) > min_gap
    return [match.item for match in compress(ordered_matches, is_gap[:-1] | is_gap[1:])]


async def build_corridor(
    context: AppContext, constraints: PlanConstraints, tour: list[Visit], rejected: Set[Candidate]
) -> Corridor:
    request = constraints.request
    osrm = context.clients.routing.osrm[request.road_preference]
    points, minutes = await fetch_timed_line(osrm, tour)
    is_overnight = Place.category.in_(constraints.overnight_categories)
    is_minor_sight = Place.category.in_(constraints.sight_categories - OVERNIGHT_CATEGORIES) & (
        Place.importance >= MIN_MINOR_SIGHT_IMPORTANCE
    )
    filters = [constraints.place_filter, Place.track.is_(None), is_overnight | is_minor_sight]
    tour_places = [visit.place for visit in tour]
    filters.append(Place.id.not_in([place.id for place in [*tour_places, *rejected]]))
    matches = await fetch_matches(context, points, minutes, CORRIDOR_RADIUS_KM, *filters)

    def is_in_states(place: Candidate) -> bool:
        return not request.states or place.state in request.states

    def score_night(place: Candidate) -> float:
        penalty_min = 0 if is_in_states(place) else OUTSIDE_STATES_PENALTY_MIN
        return score_overnight(place, request) - penalty_min

    total_min = max(minutes[-1], 1)
    day_min = min(2 * total_min / request.day_count, request.max_daily_drive_min)
    day_min = max(day_min, total_min / MAX_INTERVAL_DAY_COUNT)
    # An overlong day trip needs overnight stops too, to count the days that its refusal names.
    has_nights = request.day_count > 1 or total_min > constraints.drive_budget_min
    night_matches = [x for x in matches if has_nights and x.item.category in OVERNIGHT_CATEGORIES]
    overnights = await asyncio.to_thread(
        select_along_line,
        night_matches,
        score_night,
        day_min / OVERNIGHT_INTERVALS_PER_DAY,
        extra_count=min(request.day_count + 2, MAX_EXTRA_OVERNIGHT_COUNT),
    )
    overnights += select_beside_gaps(night_matches, total_min, day_min / 2)
    minor_sights = await asyncio.to_thread(
        select_along_line,
        [x for x in matches if x.item.category not in OVERNIGHT_CATEGORIES],
        lambda place: score_sight(place, request),
        day_min / MINOR_SIGHT_INTERVALS_PER_DAY,
        extra_count=2,
    )
    matrix = await fetch_drive_matrix(
        context, constraints, [*tour_places, *overnights, *minor_sights]
    )
    overnights += [x for x in tour_places if x.category in constraints.overnight_categories]
    tour_camps = {place for place in tour_places if place.category is Category.CAMPSITE}
    overnights.sort(key=lambda place: (place not in tour_camps, -score_night(place)))
    overnight_visits = remove_same_locations(matrix.list_reachable_visits(overnights))
    return Corridor(
        tour,
        {visit: score_night(visit.place) for visit in overnight_visits},
        {x: score_sight(x.place, request) for x in matrix.list_reachable_visits(minor_sights)},
        matrix,
    )
