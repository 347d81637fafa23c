"""Decides where a trip must refuel. The app applies the same rule to warn of fuel gaps."""

from collections.abc import Sequence, Set
from dataclasses import dataclass
from itertools import pairwise
from uuid import UUID

from saltbush.geo import Position, measure_distance_km
from saltbush.planning.candidates import Visit
from saltbush.routing.fuel_stops import MAX_OFFSET_KM
from saltbush.routing.schemas import Leg, LegFuelStop, RoadDistances

UNSEALED_FUEL_FACTOR = 1.25
TRACK_EXTRA_FUEL_FACTOR = 0.5
# Fuel points within this distance of each other count as one fill.
SAME_FILL_KM = 5
# A station 1 km off the route is as good as one on it that is this much earlier.
OFFSET_COST_KM = 60


@dataclass(frozen=True)
class FuelPoint:
    """A place that sells fuel, or the trip's end. `fuel_stop` is None for a stop of the trip."""

    name: str
    position: Position
    distance_km: float
    equivalent_km: float
    leg_index: int = 0
    fuel_stop: LegFuelStop | None = None
    # A track is a single stop, so no stop can be inserted part-way along it.
    is_along_track: bool = False


@dataclass(frozen=True)
class FuelPlan:
    """`fills` are needed besides the trip's own stops; `gaps` exceed the range even so."""

    fills: list[FuelPoint]
    gaps: list[tuple[FuelPoint, FuelPoint]]


def compute_driven_km(distances: RoadDistances) -> float:
    return distances.distance_km - distances.ferry_km


def compute_equivalent_km(distances: RoadDistances) -> float:
    """Returns the sealed distance that uses the same fuel as `distances`."""
    unsealed_km = UNSEALED_FUEL_FACTOR * (distances.unsealed_km + distances.unrecorded_km)
    return distances.sealed_km + unsealed_km + TRACK_EXTRA_FUEL_FACTOR * distances.track_km


def is_along_track(fuel_stop: LegFuelStop, leg: Leg, visit: Visit) -> bool:
    track = visit.place.track
    if track is None or measure_distance_km(fuel_stop, visit.points[0]) < SAME_FILL_KM:
        return False
    return leg.distance_km - fuel_stop.from_start.distance_km < track.length_km


def is_at_track_exit(fuel_stop: LegFuelStop, visit: Visit) -> bool:
    """The next leg lists such a station too, and there it can become a stop."""
    exit_distance_km = measure_distance_km(fuel_stop, visit.points[-1])
    return visit.place.track is not None and exit_distance_km < MAX_OFFSET_KM


def list_fuel_points(visits: Sequence[Visit], legs: Sequence[Leg]) -> list[FuelPoint]:
    points = [FuelPoint(visits[0].place.name, visits[0].place, 0, 0)]
    distance_km = equivalent_km = 0.0
    for index, ((origin, visit), leg) in enumerate(zip(pairwise(visits), legs, strict=True)):
        points += [
            FuelPoint(
                stop.name,
                stop,
                distance_km + compute_driven_km(stop.from_start),
                equivalent_km + compute_equivalent_km(stop.from_start),
                index,
                stop,
                is_along_track(stop, leg, visit),
            )
            for stop in leg.fuel_stops
            if stop.place_id not in (origin.place.id, visit.place.id)
            and not is_at_track_exit(stop, visit)
        ]
        distance_km += compute_driven_km(leg)
        equivalent_km += compute_equivalent_km(leg)
        if visit.place.sells_fuel or index == len(legs) - 1:
            points.append(FuelPoint(visit.place.name, visit.place, distance_km, equivalent_km))
    return points


def rank_fill(point: FuelPoint, avoided_ids: Set[UUID]) -> tuple[bool, bool, bool, float]:
    """Sorts first a station that can be a new stop, has diesel, and is late and near the route."""
    stop = point.fuel_stop
    assert stop is not None
    cost_km = OFFSET_COST_KM * stop.offset_km - point.equivalent_km
    return point.is_along_track, stop.place_id in avoided_ids, stop.has_diesel is False, cost_km


def plan_fuel(
    visits: Sequence[Visit], legs: Sequence[Leg], range_km: float, excluded_ids: Sequence[UUID] = ()
) -> FuelPlan:
    """Assumes a full tank at the start, and a fill at every visit that sells fuel."""
    avoided_ids = {*excluded_ids, *(visit.place.id for visit in visits)}
    plan = FuelPlan(fills=[], gaps=[])
    last_fill, *points = list_fuel_points(visits, legs)
    passed_points: list[FuelPoint] = []
    for point in points:
        if point.equivalent_km - last_fill.equivalent_km > range_km and passed_points:
            in_range = [
                x for x in passed_points if point.equivalent_km - x.equivalent_km <= range_km
            ]
            fill = min(in_range or passed_points[-1:], key=lambda x: rank_fill(x, avoided_ids))
            if in_range or fill.distance_km - last_fill.distance_km >= SAME_FILL_KM:
                plan.fills.append(fill)
                last_fill = fill
            passed_points = passed_points[passed_points.index(fill) + 1 :]
        if point.equivalent_km - last_fill.equivalent_km > range_km:
            plan.gaps.append((last_fill, point))
        if point.fuel_stop:
            passed_points.append(point)
        else:
            last_fill, passed_points = point, []
    return plan
