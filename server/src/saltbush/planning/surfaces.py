"""Finds the optional places that bring tracks or unsealed roads to a trip that avoids them."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import shapely

from saltbush.context import AppContext
from saltbush.geo import Coordinates, State
from saltbush.planning.candidates import Candidate, Visit
from saltbush.planning.constraints import PlanConstraints
from saltbush.planning.matrix import fetch_legs, fetch_legs_between
from saltbush.routing.legs import decode_points
from saltbush.routing.osrm import FloatArray
from saltbush.routing.schemas import Leg, RoadPreference, Surface
from saltbush.routing.sections import measure_cumulative_km

# Each allowance covers the way in and the way out. Many camp driveways are mapped as tracks.
TRACK_ALLOWANCE_KM = 3
UNSEALED_ALLOWANCE_KM = 16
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


async def has_sealed_access(context: AppContext, place: Candidate) -> bool:
    """Returns whether sealed roads join `place` to the highway network, by way of its capital."""
    leg_points = [CAPITAL_CITIES[place.state], *Visit(place).points]
    [leg] = await fetch_legs(context, [leg_points], RoadPreference.PREFER_SEALED)
    return 2 * leg.unsealed_km <= UNSEALED_ALLOWANCE_KM and 2 * leg.track_km <= TRACK_ALLOWANCE_KM


@dataclass(frozen=True)
class SurfaceCheck:
    """`required_roads` join the required places, so their surfaces cannot be avoided."""

    constraints: PlanConstraints
    required_roads: shapely.MultiLineString

    def measure_allowance_shares(self, leg: Leg) -> FloatArray:
        """Returns the share of one place's allowance that each half of `leg` uses."""
        points = decode_points(leg)
        cumulative_km = measure_cumulative_km(points)
        shares_per_km = np.zeros(len(points) - 1)
        for segment in leg.segments:
            if segment.is_track:
                shares_per_km[segment.start_index : segment.end_index] = 1 / TRACK_ALLOWANCE_KM
            elif segment.surface is Surface.UNSEALED and self.constraints.avoids_unsealed:
                shares_per_km[segment.start_index : segment.end_index] = 1 / UNSEALED_ALLOWANCE_KM
        indexes = np.flatnonzero(shares_per_km)
        midpoints = shapely.points((points[indexes] + points[indexes + 1]) / 2)
        is_required = shapely.dwithin(self.required_roads, midpoints, SAME_ROAD_TOLERANCE_DEGREES)
        shares_per_km[indexes[is_required]] = 0
        shares = np.cumulative_sum(shares_per_km * np.diff(cumulative_km), include_initial=True)
        bounds_km = np.linspace(0, cumulative_km[-1], 3)
        return np.asarray(np.diff(np.interp(bounds_km, cumulative_km, shares)))

    async def find_unsuitable_places(
        self, context: AppContext, visits: Sequence[Visit]
    ) -> list[Candidate]:
        """Returns the optional places whose halves of their two legs exceed the allowance."""
        if not self.constraints.avoids_tracks:
            return []
        legs = await fetch_legs_between(context, visits, self.constraints.request.road_preference)
        shares = np.zeros(len(visits))
        for index, leg in enumerate(legs):
            if leg.unsealed_km:
                shares[index : index + 2] += self.measure_allowance_shares(leg)
        places = [visits[index].place for index in np.flatnonzero(shares > 1).tolist()]
        return [place for place in places if place not in self.constraints.required_places]


async def build_surface_check(
    context: AppContext, constraints: PlanConstraints, required_tour: Sequence[Visit]
) -> SurfaceCheck:
    visits = required_tour if constraints.avoids_tracks and constraints.required_places else []
    legs = await fetch_legs_between(context, visits, constraints.request.road_preference)
    roads = shapely.MultiLineString([decode_points(leg) for leg in legs if leg.unsealed_km])
    shapely.prepare(roads)
    return SurfaceCheck(constraints, roads)
