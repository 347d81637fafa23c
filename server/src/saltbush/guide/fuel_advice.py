"""Describes a trip's longest distance between fuel points."""

from collections.abc import Sequence
from itertools import pairwise

from saltbush.context import AppContext
from saltbush.guide.gazetteer import IS_VISIBLE
from saltbush.guide.turn import Turn
from saltbush.guide.wording import format_distance
from saltbush.places.filters import SELLS_FUEL
from saltbush.places.models import Place
from saltbush.places.schemas import Category, PlaceSource
from saltbush.places.spatial import build_radius_filter
from saltbush.planning.candidates import fetch_candidates
from saltbush.planning.formats import format_fuel_name
from saltbush.planning.fuel import SAME_FILL_KM, FuelPoint, list_fuel_points
from saltbush.planning.schedule import Schedule
from saltbush.routing.schemas import Leg

MIN_NOTED_FUEL_GAP_KM = 120
TOWN_RADIUS_KM = 4


async def fetch_location_name(context: AppContext, point: FuelPoint) -> str:
    """Names `point` by its town or curated roadhouse, since imported names are often brands."""
    is_nearby = build_radius_filter(point.position, TOWN_RADIUS_KM)
    is_town = Place.category == Category.TOWN
    is_curated_fuel = SELLS_FUEL & (Place.source == PlaceSource.CATALOGUE)
    places = await fetch_candidates(context, IS_VISIBLE, is_town | is_curated_fuel, is_nearby)
    return places[0].name if places else format_fuel_name(point.name)


async def describe_longest_fuel_gap(
    turn: Turn, schedule: Schedule, legs: Sequence[Leg]
) -> str | None:
    points = list_fuel_points(schedule.visits, legs)
    start, end = max(pairwise(points), key=lambda gap: gap[1].distance_km - gap[0].distance_km)
    gap_km = end.distance_km - start.distance_km
    if gap_km < MIN_NOTED_FUEL_GAP_KM:
        return None
    start_name, end_name = [await fetch_location_name(turn.context, x) for x in (start, end)]
    can_fill = start is not points[0] or schedule.start.place.sells_fuel
    advice = f"Fill up at {start_name}" if can_fill else "Start with a full tank"
    distance = format_distance(gap_km, turn.request.units)
    if end is points[-1] and not schedule.visits[-1].place.sells_fuel:
        return f"{advice}: I know of no fuel in the last {distance}."
    is_loop = schedule.start == schedule.visits[-1]
    if is_loop and points[-1].distance_km - gap_km < 2 * SAME_FILL_KM:
        return f"{advice}: I know of no other fuel on this loop."
    if start_name == end_name:
        return f"{advice}: I know of no fuel until you're back there, {distance} on."
    return f"{advice}: the next fuel is at {end_name}, {distance} on."
