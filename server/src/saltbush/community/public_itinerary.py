"""Builds the public copy of an itinerary. The preview and the share both use it."""

from collections.abc import Mapping
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.community.schemas import ShareSelection
from saltbush.geo import measure_distance_km
from saltbush.itineraries.schemas import ItineraryDay, ItineraryDocument, ItineraryStop
from saltbush.places.models import Place
from saltbush.places.schemas import Category, PlaceRead
from saltbush.places.visibility import select_visible_places
from saltbush.planning.waypoints import build_waypoint_through
from saltbush.routing.schemas import Waypoint

# The original's id and edit time are private, and a copy receives its own.
REDACTED_ID = UUID(int=0)
REDACTED_UPDATED_AT = datetime(2000, 1, 1, tzinfo=UTC)
SNAPSHOT_FIELDS = {"name", "category", "state", "lat", "lng", "time_zone", "landscape", "park_name"}


def list_stops(itinerary: ItineraryDocument) -> list[ItineraryStop]:
    return [stop for day in itinerary.days for stop in day.stops]


def list_texts(itinerary: ItineraryDocument) -> list[str]:
    return [
        itinerary.title,
        itinerary.notes,
        *(day.note for day in itinerary.days),
        *(text for stop in list_stops(itinerary) for text in (stop.name, stop.note)),
    ]


def snapshot_place(place: Place) -> dict[str, object]:
    return PlaceRead.model_validate(place).model_dump(include=SNAPSHOT_FIELDS | {"track"}) | {
        "place_id": place.id,
        "has_fuel": place.category is Category.FUEL or place.facilities.has_fuel is True,
        "has_drinking_water": place.facilities.has_drinking_water,
    }


def build_public_day(
    day: ItineraryDay, selection: ShareSelection, snapshots: Mapping[UUID | None, dict[str, object]]
) -> ItineraryDay:
    """Keeps the stops whose place id is in `snapshots`, with that snapshot's fields."""
    public_stops = [stop for stop in day.stops if stop.place_id in snapshots]
    return ItineraryDay(
        id=f"day-{day.index}",
        index=day.index,
        note=day.note if selection.includes_notes else "",
        departure_minute=day.departure_minute,
        is_rest_day=day.is_rest_day,
        stops=[
            ItineraryStop.model_validate(
                stop.model_dump()
                | snapshots[stop.place_id]
                | {
                    "id": f"stop-{day.index}-{order}",
                    "order": order,
                    "note": stop.note if selection.includes_notes else "",
                }
            )
            for order, stop in enumerate(public_stops)
        ],
    )


async def build_public_itinerary(
    session: AsyncSession, selection: ShareSelection
) -> ItineraryDocument:
    """Reads each place from the places table, because a device's snapshot is unverified."""
    itinerary = selection.itinerary
    place_ids = {stop.place_id for stop in list_stops(itinerary) if stop.place_id}
    places = await session.scalars(
        select_visible_places(is_premium=True).where(Place.id.in_(place_ids))
    )
    snapshots: dict[UUID | None, dict[str, object]] = {
        place.id: snapshot_place(place) for place in places
    }
    if selection.includes_custom_locations:
        snapshots[None] = {"state": None, "park_name": None, "track": None}
    return ItineraryDocument(
        id=REDACTED_ID,
        title=itinerary.title,
        notes=itinerary.notes if selection.includes_notes else "",
        start_date=itinerary.start_date if selection.includes_dates else None,
        road_preference=itinerary.road_preference,
        source_itinerary_id=None,
        plan_request=None,
        days=[build_public_day(day, selection, snapshots) for day in itinerary.days],
        updated_at=REDACTED_UPDATED_AT,
    )


async def refresh_places(session: AsyncSession, itinerary: ItineraryDocument) -> ItineraryDocument:
    """Returns the public `itinerary` with current place data, less any place since unlisted."""
    selection = ShareSelection(
        itinerary=itinerary,
        includes_dates=True,
        includes_custom_locations=True,
        includes_notes=True,
    )
    return await build_public_itinerary(session, selection)


def list_waypoints(itinerary: ItineraryDocument) -> list[Waypoint]:
    waypoints: list[Waypoint] = []
    for stop in list_stops(itinerary):
        points = stop.track.points if stop.track else [stop]
        is_backward = stop.track_direction == "backward"
        if stop.track_direction == "auto" and waypoints:
            first_km, last_km = (measure_distance_km(waypoints[-1], points[end]) for end in (0, -1))
            is_backward = last_km < first_km
        points = points[::-1] if is_backward else points
        # A track that opens the itinerary is still driven, from its own first point.
        if not waypoints and len(points) > 1:
            waypoints.append(build_waypoint_through(points[:1]))
            points = points[1:]
        waypoints.append(build_waypoint_through(points))
    return waypoints
