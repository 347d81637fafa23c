from uuid import UUID

from fastapi import APIRouter

from saltbush.errors import ApiError
from saltbush.places.schemas import PlaceRead

router = APIRouter(tags=["places"])


@router.get("/places/{place_id}")
async def get_place(place_id: UUID) -> PlaceRead:
    raise ApiError(404, "place_not_found", "We couldn't find that place.")
