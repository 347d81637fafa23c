from itertools import pairwise

from fastapi import APIRouter

from saltbush.routing.approximation import build_approximate_leg
from saltbush.routing.schemas import ApproximateReason, Route, RouteRequest

router = APIRouter(tags=["routing"])


@router.post("/route")
async def compute_route(body: RouteRequest) -> Route:
    reason = ApproximateReason.ROUTING_UNAVAILABLE
    legs = [
        build_approximate_leg([start, *end.via_points, end], reason)
        for start, end in pairwise(body.waypoints)
    ]
    return Route(data_version=None, legs=legs)
