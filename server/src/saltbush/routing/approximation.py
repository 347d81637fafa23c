"""The straight-line leg that stands in for one that could not be routed."""

from collections.abc import Sequence
from itertools import pairwise

import polyline

from saltbush.geo import Position, measure_distance_km
from saltbush.routing.schemas import ApproximateReason, Leg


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
        polyline=polyline.encode([(point.lat, point.lng) for point in points]),
        segments=[],
        road_names=[],
        roads=[],
        fuel_stops=[],
    )
