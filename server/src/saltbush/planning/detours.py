"""Finds places along a leg, and what a stop at each would add to it."""

import asyncio
import math
from typing import NamedTuple

from saltbush.context import AppContext
from saltbush.places.models import Place
from saltbush.places.visibility import build_visibility_filter
from saltbush.planning.candidates import Candidate, Visit, fetch_plan_stops, list_visits
from saltbush.planning.corridor import Match, fetch_matches
from saltbush.planning.matrix import fetch_legs, fetch_track_legs, is_drivable
from saltbush.planning.schemas import Detour, DetourRequest
from saltbush.planning.waypoints import get_entry_point
from saltbush.routing.legs import decode_points
from saltbush.routing.schemas import Leg
from saltbush.routing.sections import measure_cumulative_km

MIN_RADIUS_KM = 15
MAX_RADIUS_KM = 40
IMPORTANCE_PER_OFFSET_KM = 1.5
IMPORTANCE_PER_DETOUR_MIN = 0.5
# Some places that are near in a straight line prove unreachable, or far by road.
MEASURED_PLACES_PER_RESULT = 2


class MeasuredDetour(NamedTuple):
    visit: Visit
    added_min: float
    added_km: float


def rank_by_offset(place: Candidate, offset_km: float) -> float:
    """Sorts first an important place that is near in a straight line."""
    return IMPORTANCE_PER_OFFSET_KM * offset_km - place.importance


def rank_by_detour(place: Candidate, added_min: float) -> float:
    """Sorts first an important place that adds little driving."""
    return IMPORTANCE_PER_DETOUR_MIN * added_min - place.importance


async def fetch_nearby_matches(
    context: AppContext, request: DetourRequest, leg: Leg, *, is_premium: bool
) -> list[Match]:
    points = await asyncio.to_thread(decode_points, leg)
    matches = await fetch_matches(
        context,
        points,
        measure_cumulative_km(points),
        min(max(leg.distance_km / 4, MIN_RADIUS_KM), MAX_RADIUS_KM),
        build_visibility_filter(is_premium=is_premium),
        Place.id.not_in(request.excluded_place_ids),
        *([Place.category.in_(request.categories)] if request.categories else []),
    )
    matches.sort(key=lambda x: rank_by_offset(x.item, x.offset_km))
    return matches[: MEASURED_PLACES_PER_RESULT * request.limit]


async def measure_detours(
    context: AppContext, request: DetourRequest, places: list[Candidate]
) -> dict[Candidate, MeasuredDetour]:
    """Returns the added minutes and km of each drivable place, in its quicker direction."""
    visits = [visit for place in places for visit in list_visits(place)]
    osrm = context.clients.routing.osrm[request.road_preference]
    end = get_entry_point(request.end)
    inbound, outbound, track_legs = await asyncio.gather(
        osrm.fetch_table([request.start], [*(visit.points[0] for visit in visits), end]),
        osrm.fetch_table([visit.points[-1] for visit in visits], [end]),
        fetch_track_legs(context, places, request.road_preference),
    )
    *inbound_min, direct_min = inbound.durations_min[0]
    *inbound_km, direct_km = inbound.distances_km[0]
    detours: dict[Candidate, MeasuredDetour] = {}
    for index, visit in enumerate(visits):
        added_min = inbound_min[index] + outbound.durations_min[index, 0] - direct_min
        added_km = inbound_km[index] + outbound.distances_km[index, 0] - direct_km
        if track_leg := track_legs.get(visit.place):
            added_min += track_leg.duration_min or 0
            added_km += track_leg.distance_km
        best_min = detours[visit.place].added_min if visit.place in detours else math.inf
        if added_min < best_min and is_drivable(visit, outbound.snapped_sources[index], track_leg):
            detours[visit.place] = MeasuredDetour(visit, added_min, added_km)
    return detours


async def find_detours(
    context: AppContext, request: DetourRequest, *, is_premium: bool
) -> list[Detour]:
    """Returns the best places before `request.end`, or before its track, in driving order."""
    leg_points = [request.start, get_entry_point(request.end)]
    [leg] = await fetch_legs(context, [leg_points], request.road_preference)
    if leg.is_approximate:
        return []
    matches = await fetch_nearby_matches(context, request, leg, is_premium=is_premium)
    if not matches:
        return []
    km_from_start = {match.item: match.measure for match in matches}
    measurements = (await measure_detours(context, request, list(km_from_start))).values()
    stops = await fetch_plan_stops(context, [measurement.visit for measurement in measurements])
    detours = [
        Detour(
            place=stops[visit].place,
            waypoint=stops[visit].waypoint,
            detour_km=max(round(added_km, 1), 0),
            detour_min=max(round(added_min), 0),
            distance_from_start_km=round(km_from_start[visit.place], 1),
        )
        for visit, added_min, added_km in sorted(
            measurements, key=lambda x: rank_by_detour(x.visit.place, x.added_min)
        )
    ]
    return sorted(detours[: request.limit], key=lambda detour: detour.distance_from_start_km)
