"""Finds the places nearest to a position."""

from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.geo import Position
from saltbush.places.filters import SELLS_FUEL, Filter
from saltbush.places.models import Place
from saltbush.places.schemas import Category, NearbyPlace, PlaceRead, PlaceSource
from saltbush.places.spatial import build_distance_km, build_radius_filter
from saltbush.places.visibility import select_visible_places

# Widening the radius in steps keeps a search in a city from sorting a whole state's stations.
FUEL_SEARCH_RADII_KM = (10, 80, 600)
# An imported town has fuel only because of a station, which is the more exact answer.
IS_IMPORTED_TOWN = (Place.category == Category.TOWN) & (Place.source == PlaceSource.OPENSTREETMAP)


async def find_nearby_places(
    session: AsyncSession,
    centre: Position,
    radius_km: float,
    *filters: Filter,
    limit: int,
    is_premium: bool = False,
) -> list[NearbyPlace]:
    """Returns the visible places within `radius_km` that match `filters`, nearest first."""
    distance_km = build_distance_km(centre)
    rows = await session.execute(
        select_visible_places(is_premium=is_premium)
        .add_columns(distance_km)
        .where(build_radius_filter(centre, radius_km), *filters)
        .order_by(distance_km, Place.id)
        .limit(limit)
    )
    return [NearbyPlace(place=PlaceRead.model_validate(row[0]), distance_km=row[1]) for row in rows]


async def find_nearest_fuel(session: AsyncSession, place: Place) -> NearbyPlace | None:
    """Returns the nearest place, other than `place`, that sells fuel."""
    for radius_km in FUEL_SEARCH_RADII_KM:
        matches = await find_nearby_places(
            session, place, radius_km, SELLS_FUEL, ~IS_IMPORTED_TOWN, Place.id != place.id, limit=1
        )
        if matches:
            return matches[0]
    return None
