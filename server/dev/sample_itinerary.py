"""Request bodies of the itineraries API, for tests and benchmarks."""

from typing import Any
from uuid import uuid4

type JsonObject = dict[str, Any]


def build_stop(name: str, **fields: object) -> JsonObject:
    return {
        "id": str(uuid4()),
        "placeId": str(uuid4()),
        "name": name,
        "category": "campsite",
        "state": "NSW",
        "lat": -31.95694,
        "lng": 151.42666,
        "timeZone": "Australia/Sydney",
        "landscape": "high-country",
        "parkName": None,
        "hasFuel": False,
        "hasDrinkingWater": None,
        "track": None,
        "trackDirection": "auto",
        "note": "",
        "stayDurationMin": 30,
        **fields,
    }


def build_day(index: int, stops: list[JsonObject]) -> JsonObject:
    return {
        "id": f"day-{index}",
        "index": index,
        "note": "",
        "departureMinute": 480,
        "isRestDay": False,
        "stops": [{"order": order, **stop} for order, stop in enumerate(stops)],
    }


def build_itinerary(stops_by_day: list[list[JsonObject]], **fields: object) -> JsonObject:
    return {
        "id": str(uuid4()),
        "title": "Barrington Tops",
        "notes": "",
        "startDate": None,
        "roadPreference": "any",
        "sourceItineraryId": None,
        "planRequest": None,
        "updatedAt": "2025-05-01T09:00:00Z",
        "days": [build_day(index, stops) for index, stops in enumerate(stops_by_day)],
        **fields,
    }


def build_change(base_revision: int = 0, **fields: object) -> JsonObject:
    return {"changeId": str(uuid4()), "sequence": 1, "baseRevision": base_revision, **fields}
