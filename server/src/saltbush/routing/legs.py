"""Builds the `Leg` that the API returns."""

import math
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import groupby, pairwise

import numpy as np
from pypolyline.cutil import decode_polyline, encode_coordinates

from saltbush.geo import Position, measure_distance_km
from saltbush.routing.osrm import FloatArray, OsrmRoute
from saltbush.routing.projection import simplify_points
from saltbush.routing.schemas import ApproximateReason, Leg, LegFuelStop, LegRoad, LegSegment
from saltbush.routing.sections import (
    RoadSection,
    join_cumulative_km,
    join_points,
    split_step,
    sum_distances,
)

POLYLINE_PRECISION = 5
MAIN_ROAD_COUNT = 3
MIN_MAIN_ROAD_SHARE = 0.08
MAX_ROAD_STRETCH_KM = 25
MIN_ROAD_STRETCH_KM = 0.3


@dataclass(frozen=True)
class RoadPath:
    """The roads between two waypoints. `sections` is empty if both snap to the same point."""

    sections: list[RoadSection]
    duration_min: float = 0
    ferry_min: float = 0
    snap_distance_km: float = 0


def build_road_path(route: OsrmRoute, end: Position) -> RoadPath:
    return RoadPath(
        sections=[section for step in route.steps for section in split_step(step)],
        duration_min=sum(step["duration"] for step in route.steps) / 60,
        ferry_min=sum(step["duration"] for step in route.steps if step["mode"] == "ferry") / 60,
        snap_distance_km=measure_distance_km(end, route.snapped_points[-1]),
    )


def encode_points(lng_lat_points: list[list[float]]) -> str:
    return encode_coordinates(lng_lat_points, POLYLINE_PRECISION).decode()


def build_geometry(sections: Sequence[RoadSection]) -> tuple[str, list[LegSegment]]:
    """Returns the encoded polyline and its segments. Simplification keeps the segments' ends."""
    points: list[list[float]] = []
    segments: list[LegSegment] = []
    for (surface, is_track), group in groupby(sections, lambda x: (x.surface, x.is_track)):
        start_index = max(len(points) - 1, 0)
        points[start_index:] = simplify_points(join_points(list(group))).tolist()
        end_index = len(points) - 1
        segments.append(
            LegSegment(
                start_index=start_index, end_index=end_index, surface=surface, is_track=is_track
            )
        )
    return encode_points(points), segments


def decode_points(leg: Leg) -> FloatArray:
    """Returns the polyline of `leg` as rows of longitude and latitude."""
    return np.array(decode_polyline(leg.polyline, POLYLINE_PRECISION), dtype=float)


def list_main_road_names(sections: Sequence[RoadSection]) -> list[str]:
    km_by_name: defaultdict[str, float] = defaultdict(float)
    for section in sections:
        if section.name:
            km_by_name[section.name] += section.distance_km
    min_km = MIN_MAIN_ROAD_SHARE * sum(section.distance_km for section in sections)
    longest_names = sorted(km_by_name, key=lambda name: -km_by_name[name])[:MAIN_ROAD_COUNT]
    return [name for name, km in km_by_name.items() if name in longest_names and km >= min_km]


def split_road(sections: Sequence[RoadSection]) -> Iterator[LegRoad]:
    """Splits one road into stretches short enough for their midpoints to locate them."""
    length_km = sum(section.distance_km for section in sections)
    if length_km < MIN_ROAD_STRETCH_KM:
        return
    points = join_points(sections)
    cumulative_km = join_cumulative_km(sections)
    stretch_count = math.ceil(length_km / MAX_ROAD_STRETCH_KM)
    stretch_km = length_km / stretch_count
    distances = [sum_distances(sections, index * stretch_km) for index in range(stretch_count + 1)]
    for index, (before, after) in enumerate(pairwise(distances)):
        lng, lat = (np.interp((index + 0.5) * stretch_km, cumulative_km, axis) for axis in points.T)
        yield LegRoad(
            name=sections[0].name,
            lat=round(float(lat), 4),
            lng=round(float(lng), 4),
            distance_km=round(after.distance_km - before.distance_km, 2),
            sealed_km=round(after.sealed_km - before.sealed_km, 2),
            track_km=round(after.track_km - before.track_km, 2),
        )


def encode_straight_line(points: Sequence[Position]) -> str:
    return encode_points([[point.lng, point.lat] for point in points])


def build_routed_leg(
    points: Sequence[Position], path: RoadPath, fuel_stops: list[LegFuelStop]
) -> Leg:
    encoded_line, segments = (
        build_geometry(path.sections) if path.sections else (encode_straight_line(points), [])
    )
    sections_by_road = groupby(path.sections, lambda section: section.name)
    return Leg(
        **sum_distances(path.sections).model_dump(),
        duration_min=round(path.duration_min),
        ferry_min=round(path.ferry_min),
        is_approximate=False,
        approximate_reason=None,
        snap_distance_km=round(path.snap_distance_km, 2),
        polyline=encoded_line,
        segments=segments,
        road_names=list_main_road_names(path.sections),
        roads=[road for _, group in sections_by_road for road in split_road(list(group))],
        fuel_stops=fuel_stops,
    )


def build_approximate_leg(points: Sequence[Position], reason: ApproximateReason) -> Leg:
    return Leg(
        distance_km=round(sum(measure_distance_km(*pair) for pair in pairwise(points)), 2),
        sealed_km=0,
        unsealed_km=0,
        unrecorded_km=0,
        ferry_km=0,
        track_km=0,
        duration_min=None,
        ferry_min=0,
        is_approximate=True,
        approximate_reason=reason,
        snap_distance_km=0,
        polyline=encode_straight_line(points),
        segments=[],
        road_names=[],
        roads=[],
        fuel_stops=[],
    )
