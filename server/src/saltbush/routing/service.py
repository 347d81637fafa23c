"""Routes the legs between waypoints. No database connection is held while OSRM is queried."""

import asyncio
from collections.abc import Mapping, Sequence
from itertools import pairwise

from saltbush.context import AppContext
from saltbush.geo import Coordinates
from saltbush.routing import cache
from saltbush.routing.fuel_stops import FuelPlace, fetch_fuel_places, find_fuel_stops
from saltbush.routing.legs import RoadPath, build_approximate_leg, build_road_path, build_routed_leg
from saltbush.routing.osrm import OsrmClient, OsrmRoute, RoutingUnavailableError
from saltbush.routing.schemas import ApproximateReason, Leg, RoadPreference, Route, Waypoint
from saltbush.routing.snapping import find_snap_failure

type LegPoints = Sequence[Coordinates]
type PathResult = RoadPath | ApproximateReason

MAX_CONCURRENT_QUERY_COUNT = 6


def list_leg_points(waypoints: Sequence[Waypoint]) -> list[LegPoints]:
    return [[start, *end.via_points, end] for start, end in pairwise(waypoints)]


def interpret_route(points: LegPoints, route: OsrmRoute) -> PathResult:
    for point, snapped_point in zip(points, route.snapped_points, strict=True):
        if reason := find_snap_failure(point, snapped_point):
            return reason
    return build_road_path(route, points[-1])


async def fetch_path(osrm: OsrmClient, points: LegPoints, limit: asyncio.Semaphore) -> PathResult:
    try:
        async with limit:
            route = await osrm.fetch_route(points)
    except RoutingUnavailableError:
        return ApproximateReason.ROUTING_UNAVAILABLE
    if route is None:
        return ApproximateReason.NOT_CONNECTED
    return interpret_route(points, route)


def build_leg(points: LegPoints, result: PathResult, fuel_places: Sequence[FuelPlace]) -> Leg:
    if isinstance(result, RoadPath):
        return build_routed_leg(points, result, find_fuel_stops(result, fuel_places))
    # A leg that goes nowhere is exactly 0 km, with or without a road.
    if len({(point.lat, point.lng) for point in points}) == 1:
        return build_routed_leg(points, RoadPath(sections=[]), [])
    return build_approximate_leg(points, result)


def build_unavailable_route(leg_points: Sequence[LegPoints]) -> Route:
    reason = ApproximateReason.ROUTING_UNAVAILABLE
    return Route(data_version=None, legs=[build_leg(points, reason, []) for points in leg_points])


async def route_and_cache_legs(
    context: AppContext, osrm: OsrmClient, points_by_key: Mapping[str, LegPoints]
) -> dict[str, Leg]:
    limit = asyncio.Semaphore(MAX_CONCURRENT_QUERY_COUNT)
    results = await asyncio.gather(
        *(fetch_path(osrm, points, limit) for points in points_by_key.values())
    )
    async with context.session_factory() as session:
        paths = [result for result in results if isinstance(result, RoadPath)]
        fuel_places = await fetch_fuel_places(session, paths)
    legs = {}
    for (key, points), result in zip(points_by_key.items(), results, strict=True):
        # A leg takes milliseconds. In a thread, each of its NumPy calls would wait for the GIL.
        legs[key] = build_leg(points, result, fuel_places)
        await asyncio.sleep(0)
    permanent_legs = {
        key: leg
        for key, leg in legs.items()
        if leg.approximate_reason is not ApproximateReason.ROUTING_UNAVAILABLE
    }
    async with context.session_factory.begin() as session:
        await cache.write_legs(session, permanent_legs)
    return legs


async def route_legs(
    context: AppContext, leg_points: Sequence[LegPoints], road_preference: RoadPreference
) -> Route:
    """Returns one leg per item of `leg_points`. A leg that cannot be routed is approximate."""
    osrm = context.clients.routing.osrm[road_preference]
    try:
        data_version = await osrm.fetch_data_version()
    except RoutingUnavailableError:
        return build_unavailable_route(leg_points)

    async with context.session_factory() as session:
        namespace = f"{road_preference}/{data_version}/{await cache.fetch_fuel_version(session)}"
        keys = [cache.build_cache_key(namespace, points) for points in leg_points]
        legs = await cache.read_legs(session, keys)
    missing = {key: points for key, points in zip(keys, leg_points, strict=True) if key not in legs}
    if missing:
        legs |= await route_and_cache_legs(context, osrm, missing)
    return Route(data_version=data_version, legs=[legs[key] for key in keys])
