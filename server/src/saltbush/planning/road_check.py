"""Finds the optional places that bring closed roads, or surfaces that the trip avoids."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import partial
from itertools import pairwise

import numpy as np
import shapely

from saltbush.context import AppContext
from saltbush.geo import Coordinates, State, measure_distance_km
from saltbush.planning.candidates import Candidate, Visit
from saltbush.planning.constraints import PlanConstraints
from saltbush.planning.matrix import fetch_legs, fetch_legs_between
from saltbush.routing.legs import decode_points
from saltbush.routing.osrm import FloatArray
from saltbush.routing.schemas import Leg, LegRoad, LegSegment, RoadPreference, Surface
from saltbush.routing.sections import measure_cumulative_km

# Each allowance covers the way in and the way out. Many camp driveways are mapped as tracks.
TRACK_ALLOWANCE_KM = 3
UNSEALED_ALLOWANCE_KM = 16
# A road with no recorded surface may be unsealed, though many are sealed main roads.
UNRECORDED_ALLOWANCE_KM = 60
MAX_UNRECORDED_ACCESS_SHARE = 0.4
# About 200 m.
SAME_ROAD_TOLERANCE_DEGREES = 0.002

CAPITAL_CITIES = {
    State.ACT: Coordinates(lat=-35.28, lng=149.13),
    State.NSW: Coordinates(lat=-33.87, lng=151.2),
    State.NT: Coordinates(lat=-12.46, lng=130.84),
    State.QLD: Coordinates(lat=-27.47, lng=153.025),
    State.SA: Coordinates(lat=-34.93, lng=138.6),
    State.TAS: Coordinates(lat=-42.88, lng=147.32),
    State.VIC: Coordinates(lat=-37.81, lng=144.96),
    State.WA: Coordinates(lat=-31.95, lng=115.86),
}


async def has_suitable_access(
    context: AppContext, constraints: PlanConstraints, place: Candidate
) -> bool:
    """Returns whether the drive from the state's capital to `place` avoids what the trip must."""
    if not (constraints.avoids_unsealed or constraints.find_closure_at(place)):
        return True
    leg_points = [CAPITAL_CITIES[place.state], *Visit(place).points]
    [leg] = await fetch_legs(context, [leg_points], RoadPreference.PREFER_SEALED)
    exceeds_allowance = constraints.avoids_unsealed and (
        2 * (leg.unsealed_km + leg.unrecorded_km) > UNSEALED_ALLOWANCE_KM
        or 2 * leg.track_km > TRACK_ALLOWANCE_KM
        or leg.unrecorded_km > MAX_UNRECORDED_ACCESS_SHARE * leg.distance_km
    )
    return not exceeds_allowance and not any(map(constraints.is_closed_road, leg.roads))


@dataclass(frozen=True)
class RoadCheck:
    """`required_roads` join the required places, so they cannot be avoided."""

    constraints: PlanConstraints
    required_roads: shapely.MultiLineString

    def get_allowance_km(self, segment: LegSegment) -> float:
        if segment.is_track:
            return TRACK_ALLOWANCE_KM
        if self.constraints.avoids_unsealed and segment.surface is Surface.UNSEALED:
            return UNSEALED_ALLOWANCE_KM
        if self.constraints.avoids_unsealed and segment.surface is Surface.UNRECORDED:
            return UNRECORDED_ALLOWANCE_KM
        return np.inf

    def measure_allowance_shares(self, leg: Leg) -> FloatArray:
        """Returns the share of one place's allowance that each half of `leg` uses."""
        points = decode_points(leg)
        cumulative_km = measure_cumulative_km(points)
        shares_per_km = np.zeros(len(points) - 1)
        for segment in leg.segments:
            share_per_km = 1 / self.get_allowance_km(segment)
            shares_per_km[segment.start_index : segment.end_index] = share_per_km
        indexes = np.flatnonzero(shares_per_km)
        midpoints = shapely.points((points[indexes] + points[indexes + 1]) / 2)
        is_required = shapely.dwithin(self.required_roads, midpoints, SAME_ROAD_TOLERANCE_DEGREES)
        shares_per_km[indexes[is_required]] = 0
        shares = np.cumulative_sum(shares_per_km * np.diff(cumulative_km), include_initial=True)
        bounds_km = np.linspace(0, cumulative_km[-1], 3)
        return np.asarray(np.diff(np.interp(bounds_km, cumulative_km, shares)))

    def list_places_over_allowance(
        self, visits: Sequence[Visit], legs: Sequence[Leg]
    ) -> list[Candidate]:
        """Returns the places whose halves of their two legs exceed the allowance."""
        shares = np.zeros(len(visits))
        for index, leg in enumerate(legs):
            if self.constraints.avoids_tracks and (leg.unsealed_km or leg.unrecorded_km):
                shares[index : index + 2] += self.measure_allowance_shares(leg)
        return [visits[index].place for index in np.flatnonzero(shares > 1).tolist()]

    def is_avoidable_closure(self, road: LegRoad) -> bool:
        if not self.constraints.is_closed_road(road):
            return False
        midpoint = shapely.Point(road.lng, road.lat)
        return not shapely.dwithin(self.required_roads, midpoint, SAME_ROAD_TOLERANCE_DEGREES)

    def list_places_beyond_closures(
        self, visits: Sequence[Visit], legs: Sequence[Leg]
    ) -> list[Candidate]:
        """Returns, for each closed road, the nearer optional end of its leg."""
        places = []
        for ends, leg in zip(pairwise(visits), legs, strict=True):
            optional = [x.place for x in ends if x.place not in self.constraints.required_places]
            for road in filter(self.is_avoidable_closure, leg.roads):
                places += sorted(optional, key=partial(measure_distance_km, road))[:1]
        return places

    async def find_unsuitable_places(
        self, context: AppContext, visits: Sequence[Visit]
    ) -> set[Candidate]:
        """Returns the optional places among `visits` that bring roads that the trip avoids."""
        if not self.constraints.avoids_roads:
            return set()
        legs = await fetch_legs_between(context, visits, self.constraints.request.road_preference)
        places = {
            *self.list_places_over_allowance(visits, legs),
            *self.list_places_beyond_closures(visits, legs),
        }
        return places - set(self.constraints.required_places)


async def build_road_check(
    context: AppContext, constraints: PlanConstraints, required_tour: Sequence[Visit]
) -> RoadCheck:
    visits = required_tour if constraints.avoids_roads and constraints.required_places else []
    legs = await fetch_legs_between(context, visits, constraints.request.road_preference)
    roads = shapely.MultiLineString([decode_points(leg) for leg in legs if leg.distance_km])
    shapely.prepare(roads)
    return RoadCheck(constraints, roads)
