"""Finds the places that sell fuel beside a leg."""

from collections.abc import Sequence
from itertools import groupby
from typing import NamedTuple
from uuid import UUID

import numpy as np
from sqlalchemy import false, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.geo import State
from saltbush.places.filters import SELLS_FUEL
from saltbush.places.models import Place
from saltbush.places.schemas import Category, Landscape
from saltbush.places.spatial import build_bounds_filter
from saltbush.places.visibility import build_visibility_filter
from saltbush.routing.legs import RoadPath
from saltbush.routing.projection import LineMatch, match_to_line
from saltbush.routing.schemas import LegFuelStop, Surface
from saltbush.routing.sections import join_cumulative_km, join_points, sum_distances

MAX_OFFSET_KM = 3
# Exceeds MAX_OFFSET_KM at every Australian latitude.
MAX_OFFSET_DEGREES = 0.05
# A leg lists one fuel stop per interval, or a drive across a city would list hundreds.
INTERVAL_KM = 10
# Legs are cached for every viewer, so they hold only places that every viewer may see.
IS_PUBLIC_FUEL = SELLS_FUEL & build_visibility_filter(is_premium=False)


class FuelPlace(NamedTuple):
    place_id: UUID
    name: str
    category: Category
    state: State
    lat: float
    lng: float
    time_zone: str
    landscape: Landscape
    has_diesel: bool | None


SELECT_FUEL_PLACES = select(
    Place.id,
    Place.name,
    Place.category,
    Place.state,
    Place.lat,
    Place.lng,
    Place.time_zone,
    Place.landscape,
    Place.facilities["has_diesel"].as_boolean(),
).where(IS_PUBLIC_FUEL)


async def fetch_fuel_places(session: AsyncSession, paths: Sequence[RoadPath]) -> list[FuelPlace]:
    """Returns the places that sell fuel in the bounding box of any of `paths`."""
    bounds_filters = []
    for points in (join_points(path.sections) for path in paths if path.sections):
        (west, south), (east, north) = points.min(axis=0).tolist(), points.max(axis=0).tolist()
        bounds_filters.append(build_bounds_filter(west, south, east, north, MAX_OFFSET_KM))
    rows = await session.execute(SELECT_FUEL_PLACES.where(or_(false(), *bounds_filters)))
    return [FuelPlace(*row) for row in rows]


def rank_match(match: LineMatch[FuelPlace]) -> tuple[bool, bool, float, UUID]:
    """Sorts first a place that may have diesel, then a station before a town, then the nearest."""
    place = match.item
    is_station = place.category is Category.FUEL
    return place.has_diesel is False, not is_station, match.offset_km, place.place_id


def find_fuel_stops(path: RoadPath, places: Sequence[FuelPlace]) -> list[LegFuelStop]:
    """Returns the fuel stops beside the roads of `path`, in driving order."""
    if not path.sections:
        return []
    points, cumulative_km = join_points(path.sections), join_cumulative_km(path.sections)
    west, south = (points.min(axis=0) - MAX_OFFSET_DEGREES).tolist()
    east, north = (points.max(axis=0) + MAX_OFFSET_DEGREES).tolist()
    nearby_places = [x for x in places if west <= x.lng <= east and south <= x.lat <= north]
    section_starts_km = np.cumsum([section.distance_km for section in path.sections[:-1]])
    matches = [
        match
        for match in match_to_line(nearby_places, points, cumulative_km, MAX_OFFSET_KM)
        if path.sections[section_starts_km.searchsorted(match.measure)].surface != Surface.FERRY
    ]
    matches.sort(key=lambda match: match.measure)
    intervals = groupby(matches, lambda match: match.measure // INTERVAL_KM)
    return [
        LegFuelStop(
            **match.item._asdict(),
            from_start=sum_distances(path.sections, match.measure),
            offset_km=round(match.offset_km, 2),
        )
        for match in (min(group, key=rank_match) for _, group in intervals)
    ]
