"""Chooses the few dozen places around an outline whose drive times are worth measuring."""

import asyncio
from collections import Counter
from collections.abc import Container, Sequence
from dataclasses import dataclass
from itertools import compress

import numpy as np
import shapely

from saltbush.context import AppContext
from saltbush.places.models import Place
from saltbush.places.schemas import Category, Region
from saltbush.places.spatial import build_corridor_filter
from saltbush.planning.candidates import Candidate, fetch_candidates
from saltbush.planning.constraints import PlanConstraints
from saltbush.planning.outline import Outline, measure_pairwise_km
from saltbush.planning.scoring import score_sight
from saltbush.routing.projection import project_positions

SIGHT_POOL_SIZE = 1200
MAX_SIGHT_COUNT = 85
GOOD_SIGHT_IMPORTANCE = 40
OUTSIDE_AREA_FACTOR = 0.25
REGION_MARGIN_KM_PER_DAY = 10
FOCUS_FACTOR = 4
# Each further place of one category in a grid cell is worth this share of the one before.
CROWDING_FACTOR = 0.55
CELL_SIZE_KM = 8

ENDPOINT_POOL_SIZE = 500
ENDPOINT_RADIUS_KM = 300
MAX_ENDPOINT_COUNT = 10
ENDPOINT_KM_PER_IMPORTANCE = 1.0
ENDPOINT_FUEL_BONUS_KM = 150


@dataclass(frozen=True)
class Shortlist:
    """`endpoints` are the towns where the trip may start or end if the request names none."""

    sight_scores: dict[Candidate, float]
    endpoints: list[Candidate]

    def remove_sights(self, places: Container[Candidate]) -> "Shortlist":
        scores = {place: score for place, score in self.sight_scores.items() if place not in places}
        return Shortlist(scores, self.endpoints)

    def remove_places(self, places: Container[Candidate]) -> "Shortlist":
        """Removes sights and endpoints, but keeps the endpoints if none would remain."""
        endpoints = [place for place in self.endpoints if place not in places]
        return Shortlist(self.remove_sights(places).sight_scores, endpoints or self.endpoints)


def get_outside_area_factor(constraints: PlanConstraints, sights: Sequence[Candidate]) -> float:
    """A trip stays in its states unless it must leave them or they cannot fill its days."""
    good_sight_count = sum(
        sight.importance >= GOOD_SIGHT_IMPORTANCE and constraints.is_in_area(sight)
        for sight in sights
    )
    is_confined = (
        constraints.region is None
        and all(map(constraints.is_in_area, constraints.required_places))
        and good_sight_count >= 4 * (constraints.request.day_count - 1)
    )
    return 0 if is_confined else OUTSIDE_AREA_FACTOR


def score_sights(outline: Outline, sights: Sequence[Candidate]) -> dict[Candidate, float]:
    constraints = outline.constraints
    outside_factor = get_outside_area_factor(constraints, sights)
    scores = {
        sight: score_sight(sight, constraints.request)
        * (1 if constraints.is_in_area(sight) else outside_factor)
        * (FOCUS_FACTOR if sight in outline.places else 1)
        for sight in sights
    }
    ranked_sights = sorted(sights, key=lambda sight: -scores[sight])
    cell_size_km = CELL_SIZE_KM * constraints.request.day_count**0.5
    cells = (project_positions(ranked_sights) // cell_size_km).tolist()
    counts: Counter[tuple[Category, float, float]] = Counter()
    for sight, (column, row) in zip(ranked_sights, cells, strict=True):
        scores[sight] *= CROWDING_FACTOR ** counts[sight.category, column, row]
        counts[sight.category, column, row] += 1
    return scores


def select_near_region(
    constraints: PlanConstraints, region: Region, sights: Sequence[Candidate]
) -> list[Candidate]:
    """Returns the `sights` that are near `region`, or between it and the required places."""
    centre = shapely.Point(project_positions([region])[0])
    required_points = shapely.MultiPoint(project_positions(constraints.required_places))
    area = centre.buffer(region.radius_km).union(required_points).convex_hull
    margin_km = REGION_MARGIN_KM_PER_DAY * constraints.request.day_count
    is_near = shapely.dwithin(area, shapely.points(project_positions(sights)), margin_km)
    return list(compress(sights, np.asarray(is_near)))


def select_sights(
    outline: Outline, pool: Sequence[Candidate], spread_km: float
) -> dict[Candidate, float]:
    """Returns the scores of the best sights, discounting those far from the outline."""
    required_places = set(outline.constraints.required_places)
    sights = [x for x in dict.fromkeys([*outline.places, *pool]) if x not in required_places]
    if region := outline.constraints.region:
        sights = select_near_region(outline.constraints, region, sights)
    scores = score_sights(outline, sights)
    line = shapely.LineString(project_positions([outline.places[0], *outline.places]))
    offsets_km = shapely.distance(line, shapely.points(project_positions(sights)))
    weights = np.array([scores[x] for x in sights]) * np.exp(-((offsets_km / spread_km) ** 2))
    count = min(22 + 3 * outline.constraints.request.day_count, MAX_SIGHT_COUNT)
    indexes = np.argsort(-weights, kind="stable")[:count].tolist()
    return {sights[index]: scores[sights[index]] for index in indexes if weights[index] > 0}


def select_endpoints(places: Sequence[Candidate], towns: Sequence[Candidate]) -> list[Candidate]:
    """Returns a well-supplied town near each of `places`, serving the earlier places first."""
    bonuses_km = [
        town.importance * ENDPOINT_KM_PER_IMPORTANCE + town.sells_fuel * ENDPOINT_FUEL_BONUS_KM
        for town in towns
    ]
    indexes = (measure_pairwise_km(places, towns) - bonuses_km).argmin(axis=1).tolist()
    return [towns[index] for index in dict.fromkeys(indexes)][:MAX_ENDPOINT_COUNT]


async def build_shortlist(context: AppContext, outline: Outline) -> Shortlist:
    constraints = outline.constraints
    points = [(place.lat, place.lng) for place in outline.places]
    spread_km = max(30, outline.slack_km * (0.22 if constraints.is_loop else 0.3))
    in_corridor = build_corridor_filter(points, 2 * spread_km)
    pool = await fetch_candidates(
        context, constraints.sight_filter, in_corridor, limit=SIGHT_POOL_SIZE
    )
    sight_scores = await asyncio.to_thread(select_sights, outline, pool, spread_km)
    if constraints.start and constraints.end:
        return Shortlist(sight_scores, endpoints=[])

    is_nearby = build_corridor_filter(points, spread_km + ENDPOINT_RADIUS_KM)
    is_town = Place.category == Category.TOWN
    states = {place.state for place in [*outline.places, *sight_scores]}
    for is_endpoint in (
        is_town & Place.state.in_(states),
        is_town,
        Place.category == Category.CAMPSITE,
    ):
        if towns := await fetch_candidates(
            context, constraints.place_filter, is_nearby, is_endpoint, limit=ENDPOINT_POOL_SIZE
        ):
            return Shortlist(
                sight_scores, select_endpoints([*outline.places, *sight_scores], towns)
            )
    return Shortlist(sight_scores, endpoints=[])
