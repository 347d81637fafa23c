"""Array operations on geometries in degrees of longitude and latitude."""

from collections.abc import Iterator

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

type Geometries = NDArray[np.object_]
type Bounds = tuple[float, float, float, float]

TILE_SIZE_PX = 512
MAX_POLYGON_VERTEX_COUNT = 4000
AUSTRALIA_BOUNDS: Bounds = (112, -44, 160, -9)


def get_pixel_degrees(zoom: int) -> float:
    return 360 / (TILE_SIZE_PX << zoom)


def extract_polygons(geometries: Geometries | BaseGeometry) -> Geometries:
    """Returns the valid, non-empty polygons in `geometries`."""
    parts = shapely.get_parts(
        shapely.make_valid(geometries, method="structure", keep_collapsed=False)
    )
    return parts[shapely.area(parts) > 0]


def merge_lines(lines: Geometries | BaseGeometry) -> Geometries:
    """Joins the lines in `lines` that meet end to end."""
    parts = shapely.get_parts(lines)
    parts = parts[shapely.length(parts) > 0]
    return shapely.get_parts(shapely.line_merge(shapely.multilinestrings(parts)))


def split_polygon(polygon: BaseGeometry) -> Iterator[BaseGeometry]:
    """Yields small pieces of `polygon`, because the tiler clips each feature once per tile."""
    if shapely.get_num_coordinates(polygon) <= MAX_POLYGON_VERTEX_COUNT:
        yield polygon
        return
    west, south, east, north = polygon.bounds
    lng, lat = (west + east) / 2, (south + north) / 2
    for corner in ((west, south), (west, north), (east, south), (east, north)):
        for piece in extract_polygons(polygon.intersection(shapely.box(lng, lat, *corner))):
            yield from split_polygon(piece)
