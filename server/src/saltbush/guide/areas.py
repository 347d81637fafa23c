"""Turns a loose area, such as "the NSW coast" or "north of Perth", into a region."""

import math

from saltbush.context import AppContext
from saltbush.geo import Position, measure_distance_km
from saltbush.guide.gazetteer import IS_VISIBLE
from saltbush.guide.intent import Direction, Intent, Terrain
from saltbush.places.models import Place
from saltbush.places.regions import REGIONS
from saltbush.places.schemas import Category, Landscape, Region
from saltbush.places.spatial import build_region_filter
from saltbush.planning.candidates import OVERNIGHT_CATEGORIES, Candidate, fetch_candidates
from saltbush.planning.errors import NoPlacesError

LANDSCAPES: dict[Terrain, Landscape] = {
    "coast": Landscape.COAST,
    "outback": Landscape.RED_CENTRE,
    "mountains": Landscape.HIGH_COUNTRY,
}
EAST_NORTH_VECTORS: dict[Direction, tuple[int, int]] = {
    "north": (0, 1),
    "south": (0, -1),
    "east": (1, 0),
    "west": (-1, 0),
}
MIN_BEARING_COSINE = 0.75
OUTERMOST_REGION_COUNT = 3
REACH_KM_PER_DAY = 60


def measure_progress(position: Position, directions: list[Direction]) -> float:
    """Returns the coordinate of `position`, in degrees, along the sum of `directions`."""
    east = sum(EAST_NORTH_VECTORS[direction][0] for direction in directions)
    north = sum(EAST_NORTH_VECTORS[direction][1] for direction in directions)
    return (position.lng * east + position.lat * north) / (math.hypot(east, north) or 1)


def is_in_direction(origin: Position, position: Position, directions: list[Direction]) -> bool:
    progress = measure_progress(position, directions) - measure_progress(origin, directions)
    distance = math.dist((origin.lat, origin.lng), (position.lat, position.lng))
    return not directions or progress >= MIN_BEARING_COSINE * distance


def choose_region(intent: Intent, origin: Position | None, day_count: int) -> Region | None:
    """Returns the region that best fits the terrain, directions and states of `intent`."""
    if not intent.terrain and not intent.directions:
        return None
    regions = [
        region
        for region in REGIONS
        if (not intent.states or region.states[0] in intent.states)
        and (not intent.terrain or region.landscape is LANDSCAPES[intent.terrain])
    ]
    if origin:
        reach_km = REACH_KM_PER_DAY * day_count
        return min(
            (region for region in regions if is_in_direction(origin, region, intent.directions)),
            key=lambda region: abs(measure_distance_km(origin, region) - reach_km),
            default=None,
        )
    if intent.directions:
        regions.sort(key=lambda region: -measure_progress(region, intent.directions))
        regions = regions[:OUTERMOST_REGION_COUNT]
    return max(regions, key=lambda region: region.radius_km, default=None)


async def fetch_main_place(context: AppContext, region: Region, *, is_endpoint: bool) -> Candidate:
    """Returns the region's best town or camp to start or end at, or else its best sight."""
    places = await fetch_candidates(
        context, IS_VISIBLE, build_region_filter(region), Place.track.is_(None), limit=40
    )
    if not places:
        raise NoPlacesError
    if is_endpoint:
        towns = [place for place in places if place.category is Category.TOWN]
        camps = [place for place in places if place.category is Category.CAMPSITE]
        return (towns or camps or places)[0]
    return next((each for each in places if each.category not in OVERNIGHT_CATEGORIES), places[0])
