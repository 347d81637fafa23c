from fastapi import APIRouter

from saltbush.context import Context
from saltbush.routing.schemas import Route, RouteRequest
from saltbush.routing.service import list_leg_points, route_legs

router = APIRouter(tags=["routing"])


@router.post("/route")
async def compute_route(body: RouteRequest, context: Context) -> Route:
    return await route_legs(context, list_leg_points(body.waypoints), body.road_preference)
