"""Planar geometry in kilometres, for comparing many positions with a line at once."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import shapely

from saltbush.geo import ALBERS, Position
from saltbush.routing.osrm import FloatArray

# About 20 m.
SIMPLIFY_TOLERANCE_DEGREES = 0.0002


@dataclass(frozen=True)
class LineMatch[Item]:
    item: Item
    offset_km: float
    measure: float


def simplify_points(points: FloatArray) -> FloatArray:
    """Simplifies a line of longitudes and latitudes. Any third column of `points` is kept."""
    line = shapely.LineString(points).simplify(SIMPLIFY_TOLERANCE_DEGREES, preserve_topology=False)
    return shapely.get_coordinates(line, include_z=line.has_z)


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
    # Locating an item reads every vertex, so the line is simplified, with the measures as its z.
    coordinates = simplify_points(np.column_stack([lng_lat_points, measures]))
    vertices, measures = project_points(coordinates[:, :2]), coordinates[:, 2]
    line = shapely.LineString(vertices)
    shapely.prepare(line)
    positions = project_positions(items)
    points = np.asarray(shapely.points(positions))
    indexes = np.flatnonzero(shapely.dwithin(line, points, max_offset_km))
    edge_lengths = np.linalg.norm(np.diff(vertices, axis=0), axis=1)
    vertex_distances_km = np.cumulative_sum(edge_lengths, include_initial=True)
    item_distances_km = shapely.line_locate_point(line, points[indexes])
    nearest_x, nearest_y, matched_measures = (
        np.interp(item_distances_km, vertex_distances_km, values)
        for values in (*vertices.T, measures)
    )
    offsets_km = np.hypot(positions[indexes, 0] - nearest_x, positions[indexes, 1] - nearest_y)
    return [
        LineMatch(items[int(index)], float(offset_km), float(measure))
        for index, offset_km, measure in zip(indexes, offsets_km, matched_measures, strict=True)
    ]
