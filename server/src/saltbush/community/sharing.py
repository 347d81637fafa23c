"""Publishes an itinerary."""

from typing import Any

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.models import User
from saltbush.community.models import SharedItinerary
from saltbush.community.posting import reject_email_addresses, require_posting_rights
from saltbush.community.public_itinerary import (
    build_public_itinerary,
    list_stops,
    list_texts,
    list_waypoints,
)
from saltbush.community.schemas import SharedItineraryRead, ShareWrite
from saltbush.community.shared_itineraries import publish_share_change, read_share
from saltbush.context import AppContext
from saltbush.database import release_connection
from saltbush.errors import ApiError
from saltbush.itineraries.schemas import ItineraryDocument
from saltbush.routing.service import list_leg_points, route_legs

MIN_STOP_COUNT = 2


async def build_document_columns(
    context: AppContext, itinerary: ItineraryDocument
) -> dict[str, Any]:
    """Returns the `SharedItinerary` columns that derive from the public `itinerary`."""
    leg_points = list_leg_points(list_waypoints(itinerary))
    route = await route_legs(context, leg_points, itinerary.road_preference)
    return {
        "document": itinerary.model_dump(mode="json", by_alias=True),
        "title": itinerary.title,
        "states": list(
            dict.fromkeys(stop.state.value for stop in list_stops(itinerary) if stop.state)
        ),
        "day_count": len(itinerary.days),
        "distance_km": sum(leg.distance_km for leg in route.legs),
        "is_approximate": any(leg.is_approximate for leg in route.legs),
    }


async def share_itinerary(
    session: AsyncSession, context: AppContext, user: User, body: ShareWrite
) -> SharedItineraryRead:
    """Creates or replaces the public copy of `body.itinerary`."""
    await require_posting_rights(session, user)
    itinerary = await build_public_itinerary(session, body)
    if len(list_stops(itinerary)) < MIN_STOP_COUNT:
        raise ApiError(422, "too_few_stops", "A shared trip needs at least two public stops.")
    reject_email_addresses(body.summary, *list_texts(itinerary))

    await release_connection(session)
    columns = await build_document_columns(context, itinerary) | {
        "summary": body.summary,
        "landscape": body.landscape,
        "cover_category": body.cover_category,
    }
    shared_id = await session.scalar(
        insert(SharedItinerary)
        .values(user_id=user.id, itinerary_id=body.itinerary.id, **columns)
        .on_conflict_do_update(index_elements=["itinerary_id", "user_id"], set_=columns)
        .returning(SharedItinerary.id)
    )
    share = await session.get_one(SharedItinerary, shared_id)
    await publish_share_change(session, share)
    return await read_share(session, user, share)
