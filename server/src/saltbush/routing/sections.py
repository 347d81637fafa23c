"""Splits OSRM's steps into sections that have one name and one surface."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import groupby, pairwise

import numpy as np

from saltbush.geo import WGS84
from saltbush.routing.osrm import FloatArray, OsrmStep
from saltbush.routing.schemas import RoadDistances, Surface


@dataclass(frozen=True)
class RoadSection:
    name: str | None
    surface: Surface
    is_track: bool
    lng_lat_points: FloatArray
    edge_lengths_km: FloatArray
    distance_km: float


def measure_edges_km(lng_lat_points: FloatArray) -> FloatArray:
    return np.asarray(WGS84.line_lengths(lng_lat_points[:, 0], lng_lat_points[:, 1])) / 1000


def measure_cumulative_km(lng_lat_points: FloatArray) -> FloatArray:
    """Returns the distance of each point from the first, along the line."""
    return np.cumulative_sum(measure_edges_km(lng_lat_points), include_initial=True)


def split_step(step: OsrmStep) -> Iterator[RoadSection]:
    """A step spans changes of surface; each intersection has the classes of the road after it."""
    coordinates = step["geometry"]["coordinates"]
    start_indexes: list[int] = []
    class_lists: list[list[str]] = []
    index = 0
    for classes, intersections in groupby(step["intersections"], lambda x: x.get("classes", [])):
        if start_indexes:
            index = coordinates.index(next(intersections)["location"], index)
        start_indexes.append(index)
        class_lists.append(classes)

    index_ranges = pairwise([*start_indexes, len(coordinates) - 1])
    for classes, (start_index, end_index) in zip(class_lists, index_ranges, strict=True):
        points = np.array(coordinates[start_index : end_index + 1], dtype=float)
        if len(points) > 1 and (edge_lengths_km := measure_edges_km(points)).any():
            yield RoadSection(
                name=step["name"] or None,
                surface=next((each for each in Surface if each in classes), Surface.SEALED),
                is_track="track" in classes,
                lng_lat_points=points,
                edge_lengths_km=edge_lengths_km,
                distance_km=float(edge_lengths_km.sum()),
            )


def join_points(sections: Sequence[RoadSection]) -> FloatArray:
    """Returns the line of consecutive `sections`, with each shared end point once."""
    first_point = sections[0].lng_lat_points[:1]
    return np.concatenate([first_point, *(each.lng_lat_points[1:] for each in sections)])


def join_cumulative_km(sections: Sequence[RoadSection]) -> FloatArray:
    """Returns the distance of each point of `join_points(sections)` from the first."""
    edge_lengths_km = np.concatenate([section.edge_lengths_km for section in sections])
    return np.cumulative_sum(edge_lengths_km, include_initial=True)


def sum_distances(sections: Sequence[RoadSection], limit_km: float = np.inf) -> RoadDistances:
    """Returns the distances by surface over the first `limit_km` of `sections`."""
    surface_km = dict.fromkeys(Surface, 0.0)
    track_km = 0.0
    remaining_km = limit_km
    for section in sections:
        if not remaining_km:
            break
        distance_km = min(section.distance_km, remaining_km)
        remaining_km -= distance_km
        surface_km[section.surface] += distance_km
        if section.is_track:
            track_km += distance_km
    rounded_km = {surface: round(distance_km, 2) for surface, distance_km in surface_km.items()}
    return RoadDistances(
        distance_km=round(sum(rounded_km.values()), 2),
        sealed_km=rounded_km[Surface.SEALED],
        unsealed_km=rounded_km[Surface.UNSEALED],
        unrecorded_km=rounded_km[Surface.UNRECORDED],
        ferry_km=rounded_km[Surface.FERRY],
        track_km=round(track_km, 2),
    )
