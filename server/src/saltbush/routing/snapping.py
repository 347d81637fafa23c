"""Decides whether the nearest road really serves a position."""

from saltbush.geo import Position, measure_distance_km
from saltbush.land import COAST_TOLERANCE_KM, measure_sea_km
from saltbush.routing.schemas import ApproximateReason

MAX_SNAP_DISTANCE_KM = 25


def find_snap_failure(position: Position, snapped_point: Position) -> ApproximateReason | None:
    """Returns why the road at `snapped_point` does not reach `position`, or None if it does."""
    distance_km = measure_distance_km(position, snapped_point)
    if distance_km <= COAST_TOLERANCE_KM:
        return None
    if measure_sea_km(position, snapped_point) > COAST_TOLERANCE_KM:
        return ApproximateReason.ACROSS_SEA
    return ApproximateReason.FAR_FROM_ROAD if distance_km > MAX_SNAP_DISTANCE_KM else None
