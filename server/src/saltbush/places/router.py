from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from saltbush.context import DatabaseSession
from saltbush.places.nearby import find_nearest_fuel
from saltbush.places.regions import REGIONS
from saltbush.places.schemas import (
    NearbyPlace,
    PagedPlaceQuery,
    PlacePage,
    PlacePins,
    PlaceQuery,
    PlaceRead,
    Region,
)
from saltbush.places.search import search_pins, search_places
from saltbush.places.visibility import IsPremium, get_visible_place
from saltbush.schemas import Page

router = APIRouter(tags=["places"])


@router.get("/places")
async def list_places(
    query: Annotated[PagedPlaceQuery, Query()], session: DatabaseSession, is_premium: IsPremium
) -> PlacePage:
    return await search_places(session, query, is_premium=is_premium)


@router.get("/place-pins")
async def list_place_pins(
    query: Annotated[PlaceQuery, Query()], session: DatabaseSession, is_premium: IsPremium
) -> PlacePins:
    return await search_pins(session, query, is_premium=is_premium)


@router.get("/places/{place_id}")
async def get_place(place_id: UUID, session: DatabaseSession, is_premium: IsPremium) -> PlaceRead:
    return PlaceRead.model_validate(
        await get_visible_place(session, place_id, is_premium=is_premium)
    )


@router.get("/places/{place_id}/nearest-fuel")
async def get_nearest_fuel(
    place_id: UUID, session: DatabaseSession, is_premium: IsPremium
) -> NearbyPlace | None:
    place = await get_visible_place(session, place_id, is_premium=is_premium)
    return await find_nearest_fuel(session, place)


@router.get("/regions")
async def list_regions() -> Page[Region]:
    return Page(items=sorted(REGIONS, key=lambda region: region.name), next_cursor=None)
