"""Planar geometry in kilometres, for comparing many positions with a line at once."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import shapely
from pyproj import Proj

from saltbush.geo import Position
from saltbush.routing.osrm import FloatArray

# Australian Albers, whose scale is within about 3% of true across the country.
ALBERS = Proj(proj="aea", lat_1=-18, lat_2=-36, lon_0=132, ellps="GRS80", units="km")


@dataclass(frozen=True)
class LineMatch[Item]:
    item: Item
    offset_km: float
    measure: float


def project_points(lng_lat_points: FloatArray) -> FloatArray:
    return np.column_stack(ALBERS(lng_lat_points[:, 0].tolist(), lng_lat_points[:, 1].tolist()))


def project_positions(positions: Sequence[Position]) -> FloatArray:
    return project_points(np.array([(each.lng, each.lat) for each in positions]).reshape(-1, 2))


def match_to_line[Item: Position](
    items: Sequence[Item], lng_lat_points: FloatArray, measures: FloatArray, max_offset_km: float
) -> list[LineMatch[Item]]:
    """Returns the `items` within `max_offset_km` of a line.

    `measures` holds a value for each point of the line, such as the distance from its start. A
    match carries that value, interpolated at the item's nearest position on the line.
    """
    vertices = project_points(lng_lat_points)
    line = shapely.LineString(vertices)
    shapely.prepare(line)
    points = np.asarray(shapely.points(project_positions(items)))
    indexes = np.flatnonzero(shapely.dwithin(line, points, max_offset_km))
    edge_lengths = np.linalg.norm(np.diff(vertices, axis=0), axis=1)
    matched_measures = np.interp(
        shapely.line_locate_point(line, points[indexes]),
        np.cumulative_sum(edge_lengths, include_initial=True),
        measures,
    )
    # Unlike `distance`, `shortest_line` uses the index of a prepared line.
    offsets_km = shapely.length(shapely.shortest_line(line, points[indexes]))
    return [
        LineMatch(items[int(index)], float(offset_km), float(measure))
        for index, offset_km, measure in zip(indexes, offsets_km, matched_measures, strict=True)
    ]
