from datetime import timedelta

from fastapi import APIRouter, Depends

from saltbush.context import Context
from saltbush.rate_limits import RateLimit
from saltbush.routing.schemas import Route, RouteRequest
from saltbush.routing.service import list_leg_points, route_legs

ROUTE_RATE_LIMIT = RateLimit("routes", max_requests=600, window=timedelta(minutes=1))

router = APIRouter(tags=["routing"])


@router.post("/route", dependencies=[Depends(ROUTE_RATE_LIMIT)])
async def compute_route(body: RouteRequest, context: Context) -> Route:
    return await route_legs(context, list_leg_points(body.waypoints), body.road_preference)
