"""Land and sea tests against the bundled outline of Australia and its islands."""

import lzma
import threading
from functools import cache
from pathlib import Path

import numpy as np
import shapely
from shapely import LineString, Point, STRtree
from shapely.geometry.base import BaseGeometry

from saltbush.geo import WGS84, Position

LAND_PATH = Path(__file__).with_name("land.wkt.xz")

# The outline is generalised, so a real beach, jetty or headland can lie this far outside it.
COAST_TOLERANCE_KM = 1.0

# GEOS indexes a prepared geometry lazily, so concurrent predicates on it corrupt the heap.
_land_lock = threading.Lock()


@cache
def load_land() -> BaseGeometry:
    """Returns the land as a prepared multipolygon in degrees of longitude and latitude."""
    land = shapely.from_wkt(lzma.decompress(LAND_PATH.read_bytes()).decode())
    shapely.prepare(land)
    return land


@cache
def _build_coast_index() -> STRtree:
    rings = shapely.get_rings(shapely.get_parts(load_land()))
    vertices, ring_indexes = shapely.get_coordinates(rings, return_index=True)
    vertex_pairs = np.stack([vertices[:-1], vertices[1:]], axis=1)
    segments = shapely.linestrings(vertex_pairs[ring_indexes[:-1] == ring_indexes[1:]])
    return STRtree(np.asarray(segments))


def measure_coast_distance_km(position: Position) -> float:
    """Returns the distance from `position`, on land or at sea, to the nearest coast."""
    point = Point(position.lng, position.lat)
    coast_index = _build_coast_index()
    segment = coast_index.geometries[coast_index.nearest(point)]
    return WGS84.geometry_length(shapely.shortest_line(point, segment)) / 1000


def is_on_land(position: Position, tolerance_km: float = COAST_TOLERANCE_KM) -> bool:
    """Returns whether `position` is on Australian land or within `tolerance_km` of it."""
    with _land_lock:
        if shapely.contains_xy(load_land(), position.lng, position.lat):
            return True
    return measure_coast_distance_km(position) <= tolerance_km


def measure_sea_km(start: Position, end: Position) -> float:
    """Returns the length of the straight line from `start` to `end` that lies over the sea."""
    line = LineString([(start.lng, start.lat), (end.lng, end.lat)])
    coast_index = _build_coast_index()
    crossed_segments = coast_index.geometries[coast_index.query(line, predicate="intersects")]
    sections = shapely.get_parts(line.difference(shapely.union_all(crossed_segments)))
    with _land_lock:
        sea_sections = sections[~shapely.contains(load_land(), shapely.centroid(sections))]
    return sum(WGS84.geometry_length(section) for section in sea_sections) / 1000
