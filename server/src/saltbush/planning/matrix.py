"""Drive times between the visits that a vehicle can reach."""

import asyncio
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

from saltbush.context import AppContext
from saltbush.geo import Position, State, measure_distance_km
from saltbush.planning.candidates import Candidate, Visit, list_visits
from saltbush.planning.constraints import PlanConstraints
from saltbush.routing.osrm import FloatArray, RoutingUnavailableError
from saltbush.routing.schemas import ApproximateReason, Leg, RoadPreference
from saltbush.routing.service import LegPoints, route_legs
from saltbush.routing.snapping import find_snap_failure

# A curated place is known to have vehicle access; an imported one may be a day's walk in.
MAX_CURATED_SNAP_KM = 2.0
MAX_IMPORTED_SNAP_KM = 0.5
TRACK_LENGTH_TOLERANCE = 0.35
MID_TRACK_TOLERANCE_MIN = 8
# A place on a side road is along a track if its detour is within this share of the track.
MID_TRACK_DETOUR_SHARE = 0.2
# The Bass Strait ferry is not driving, but it leaves only part of a day for driving.
BASS_STRAIT_DAILY_LIMIT_SHARE = 0.5


@dataclass(frozen=True)
class DriveMatrix:
    """Minutes from the exit of one visit (row) to the exit of another (column).

    `elapsed_min` is the whole duration, and `drive_min` what counts towards the daily limit.
    """

    indexes: dict[Visit, int]
    elapsed_min: FloatArray
    drive_min: FloatArray

    def list_reachable_visits(self, places: Iterable[Candidate]) -> list[Visit]:
        return [visit for place in places for visit in list_visits(place) if visit in self.indexes]

    def list_indexes(self, visits: Iterable[Visit]) -> list[int]:
        return [self.indexes[visit] for visit in visits]

    def sum_drive_min(self, *visits: Visit) -> float:
        return float(sum(self.drive_min[pair] for pair in pairwise(self.list_indexes(visits))))

    def measure_detours_min(self, path: Sequence[Visit], visit: Visit) -> FloatArray:
        """Returns the driving that `visit` would add to each leg of `path`."""
        nodes, node = self.list_indexes(path), self.indexes[visit]
        indirect_min = self.drive_min[nodes[:-1], node] + self.drive_min[node, nodes[1:]]
        return np.asarray(indirect_min - self.drive_min[nodes[:-1], nodes[1:]])

    def is_mid_track(self, visit: Visit, tour: Iterable[Visit]) -> bool:
        """Returns whether a track of `tour` passes `visit`, so that a stop would double back."""
        for track in (each.place for each in tour if each.place.track and not visit.place.track):
            directions = self.list_reachable_visits([track])
            from_ends_min = [self.sum_drive_min(direction, visit) for direction in directions]
            track_min = self.sum_drive_min(*directions)
            detour_min = abs(sum(from_ends_min) - track_min)
            max_detour_min = max(MID_TRACK_TOLERANCE_MIN, MID_TRACK_DETOUR_SHARE * track_min)
            along_track_min = min(from_ends_min) - detour_min / 2
            if detour_min < max_detour_min and along_track_min > MID_TRACK_TOLERANCE_MIN:
                return True
        return False


async def fetch_legs(
    context: AppContext, leg_points: Sequence[LegPoints], road_preference: RoadPreference
) -> list[Leg]:
    """Like `route_legs`, but raises `RoutingUnavailableError` during an outage."""
    legs = (await route_legs(context, leg_points, road_preference)).legs if leg_points else []
    if any(leg.approximate_reason is ApproximateReason.ROUTING_UNAVAILABLE for leg in legs):
        raise RoutingUnavailableError
    return legs


async def fetch_legs_between(
    context: AppContext, visits: Sequence[Visit], road_preference: RoadPreference
) -> list[Leg]:
    leg_points = [[origin.points[-1], *visit.points] for origin, visit in pairwise(visits)]
    return await fetch_legs(context, leg_points, road_preference)


async def fetch_track_legs(
    context: AppContext, places: Iterable[Candidate], road_preference: RoadPreference
) -> dict[Candidate, Leg]:
    """Returns the drive from end to end of each track among `places`."""
    points_by_track = {place: place.track.points for place in places if place.track}
    legs = await fetch_legs(context, list(points_by_track.values()), road_preference)
    return dict(zip(points_by_track, legs, strict=True))


def is_routable(visit: Visit, snapped_exit: Position, track_leg: Leg | None) -> bool:
    if track_leg:
        return not track_leg.is_approximate
    return find_snap_failure(visit.place, snapped_exit) is None


def is_drivable(visit: Visit, snapped_exit: Position, track_leg: Leg | None) -> bool:
    """Returns whether a road leads right to the place or, for a track, along the whole of it."""
    place = visit.place
    max_snap_km = MAX_CURATED_SNAP_KM if place.is_curated else MAX_IMPORTED_SNAP_KM
    if measure_distance_km(visit.points[-1], snapped_exit) > max_snap_km:
        return False
    if place.track and track_leg:
        error_km = abs(track_leg.distance_km - place.track.length_km)
        if error_km > TRACK_LENGTH_TOLERANCE * place.track.length_km:
            return False
    return is_routable(visit, snapped_exit, track_leg)


def build_crossing_mask(visits: Sequence[Visit]) -> NDArray[np.bool]:
    """Returns whether Bass Strait lies between each pair of `visits`."""
    is_tasmanian = np.array([visit.place.state is State.TAS for visit in visits], dtype=bool)
    return np.not_equal.outer(is_tasmanian, is_tasmanian)


async def discount_bass_strait(
    context: AppContext, constraints: PlanConstraints, visits: list[Visit], elapsed_min: FloatArray
) -> FloatArray:
    """Returns `elapsed_min` with each crossing replaced by a share of the daily limit."""
    is_crossing = build_crossing_mask(visits) & np.isfinite(elapsed_min)
    if not is_crossing.any():
        return elapsed_min
    request = constraints.request
    pair = [visits[index] for index in np.argwhere(is_crossing)[0]]
    [leg] = await fetch_legs_between(context, pair, request.road_preference)
    discount_min = leg.ferry_min - BASS_STRAIT_DAILY_LIMIT_SHARE * request.max_daily_drive_min
    return np.where(is_crossing, (elapsed_min - max(discount_min, 0)).clip(min=0), elapsed_min)


async def fetch_drive_matrix(
    context: AppContext, constraints: PlanConstraints, places: Iterable[Candidate]
) -> DriveMatrix:
    """Omits the places that cannot be driven to. A required place need only be routable."""
    road_preference = constraints.request.road_preference
    visits = [visit for place in dict.fromkeys(places) for visit in list_visits(place)]
    table, track_legs = await asyncio.gather(
        context.clients.routing.osrm[road_preference].fetch_table(
            [visit.points[-1] for visit in visits], [visit.points[0] for visit in visits]
        ),
        fetch_track_legs(context, [visit.place for visit in visits], road_preference),
    )
    required_places = set(constraints.required_places)
    elapsed_min = table.durations_min.copy()
    kept_indexes = []
    for index, visit in enumerate(visits):
        if track_leg := track_legs.get(visit.place):
            elapsed_min[:, index] += track_leg.duration_min or 0
        is_usable = is_routable if visit.place in required_places else is_drivable
        if is_usable(visit, table.snapped_sources[index], track_leg):
            kept_indexes.append(index)

    visits = [visits[index] for index in kept_indexes]
    elapsed_min = elapsed_min[np.ix_(kept_indexes, kept_indexes)]
    drive_min = await discount_bass_strait(context, constraints, visits, elapsed_min)
    return DriveMatrix({visit: index for index, visit in enumerate(visits)}, elapsed_min, drive_min)
