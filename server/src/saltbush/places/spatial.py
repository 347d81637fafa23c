"""SQL expressions over the index of place positions."""

import math
from collections.abc import Sequence
from itertools import pairwise

import numpy as np
import shapely
from sqlalchemy import ColumnElement, Double, func, or_

from saltbush.geo import Position
from saltbush.places.models import Place
from saltbush.places.regions import KM_PER_DEGREE
from saltbush.places.schemas import Region

EARTH_RADIUS_KM = 6371.0
MAX_CORRIDOR_BOX_COUNT = 40


def build_bounds_filter(
    west: float, south: float, east: float, north: float, margin_km: float = 0
) -> ColumnElement[bool]:
    """Matches places within the bounds, extended on every side by at least `margin_km`."""
    lat_margin = margin_km / KM_PER_DEGREE
    polemost_lat = min(max(abs(south), abs(north)) + lat_margin, 89)
    lng_margin = lat_margin / math.cos(math.radians(polemost_lat))
    # PostgreSQL estimates ranges from statistics, but assumes that any GiST box is small.
    is_within_lat = Place.lat.between(south - lat_margin, north + lat_margin)
    return is_within_lat & Place.lng.between(west - lng_margin, east + lng_margin)


def build_distance_km(centre: Position) -> ColumnElement[float]:
    """The haversine distance from `centre` to a place."""
    haversine = func.power(func.sind((Place.lat - centre.lat) * 0.5), 2) + func.power(
        func.sind((Place.lng - centre.lng) * 0.5), 2
    ) * func.cosd(Place.lat) * math.cos(math.radians(centre.lat))
    return func.asin(func.sqrt(func.least(haversine, 1)), type_=Double) * (2 * EARTH_RADIUS_KM)


def build_radius_filter(centre: Position, radius_km: float) -> ColumnElement[bool]:
    """Matches places within `radius_km` of `centre`."""
    is_in_box = build_bounds_filter(centre.lng, centre.lat, centre.lng, centre.lat, radius_km)
    return is_in_box & (build_distance_km(centre) <= radius_km)


def build_region_filter(region: Region) -> ColumnElement[bool]:
    return build_radius_filter(region, region.radius_km) & Place.state.in_(region.states)


def build_corridor_filter(
    lat_lng_points: Sequence[tuple[float, float]], radius_km: float
) -> ColumnElement[bool]:
    """Matches a chain of boxes that covers everything within `radius_km` of a polyline.

    The boxes also hold places beyond `radius_km`, so callers measure the exact distance.
    """
    # The first point is repeated, because a LineString needs two.
    line = shapely.LineString([(lng, lat) for lat, lng in [lat_lng_points[0], *lat_lng_points]])
    box_length = max(line.length / MAX_CORRIDOR_BOX_COUNT, 2 * radius_km / KM_PER_DEGREE)
    points = shapely.get_coordinates(line.segmentize(box_length) if line.length else line)
    offsets = np.linalg.norm(np.diff(points, axis=0), axis=1).cumsum()
    split_indexes = np.flatnonzero(np.diff(offsets // box_length)) + 1
    chunks = (
        points[start : end + 1] for start, end in pairwise([0, *split_indexes, len(points) - 1])
    )
    return or_(
        *(
            build_bounds_filter(*shapely.LineString(chunk).bounds, margin_km=radius_km)
            for chunk in chunks
        )
    )
