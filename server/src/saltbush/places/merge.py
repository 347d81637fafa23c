"""Stores the catalogue and an import in one table, with the same result in either order.

A place that both have is one row: the id of whichever came first, the catalogue's attributes.
"""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import NAMESPACE_URL, UUID, uuid4, uuid5

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, literal, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.places.columns import build_place_columns
from saltbush.places.duplicates import DuplicateIndex, get_search_radius_km
from saltbush.places.models import Place
from saltbush.places.schemas import Category, PlaceAttributes, PlaceSource
from saltbush.places.spatial import build_bounds_filter


def build_row(
    place_id: UUID, attributes: PlaceAttributes, source: PlaceSource, slug: str | None = None
) -> dict[str, Any]:
    identity = {"id": place_id, "slug": slug, "source": source, "is_retired": False}
    return identity | build_place_columns(attributes)


async def upsert_rows(session: AsyncSession, rows: list[dict[str, Any]]) -> None:
    """Inserts or updates `rows` by id. Columns that they omit, such as ratings, are kept."""
    if not rows:
        return
    statement = insert(Place)
    new_values = {name: statement.excluded[name] for name in rows[0] if name != "id"}
    upsert = statement.on_conflict_do_update(index_elements=[Place.id], set_=new_values)
    connection = await session.connection()
    await connection.execute(upsert, rows)


async def retire_places(session: AsyncSession, place_ids: set[UUID]) -> None:
    is_listed = Place.id == any_(literal(list(place_ids), ARRAY(Uuid)))
    await session.execute(update(Place).where(is_listed).values(is_retired=True))


def build_candidate_filter(entry: PlaceAttributes) -> ColumnElement[bool]:
    radius_km = get_search_radius_km(entry)
    is_nearby = build_bounds_filter(entry.lng, entry.lat, entry.lng, entry.lat, radius_km)
    return is_nearby & (Place.category == Category.TRACK) if entry.track else is_nearby


async def find_catalogue_candidates(
    session: AsyncSession, entries: Mapping[str, PlaceAttributes]
) -> Sequence[Place]:
    """Returns the catalogue's rows, and the imported rows that could be one of `entries`."""
    references = {entry.osm_reference for entry in entries.values() if entry.osm_reference}
    places = await session.scalars(
        select(Place)
        .where(
            Place.source != PlaceSource.SUBMISSION,
            or_(
                Place.slug.is_not(None),
                Place.osm_reference.in_(references),
                *map(build_candidate_filter, entries.values()),
            ),
        )
        .execution_options(populate_existing=True)
    )
    return places.all()


async def upsert_catalogue_places(
    session: AsyncSession, entries: Mapping[str, PlaceAttributes]
) -> None:
    """Makes `entries`, keyed by slug, the whole catalogue."""
    candidates = await find_catalogue_candidates(session, entries)
    ids_by_slug = {place.slug: place.id for place in candidates if place.slug in entries}
    duplicate_index = DuplicateIndex(place for place in candidates if place.slug not in entries)
    superseded_ids = {place.id for place in candidates if place.slug}
    for slug, entry in entries.items():
        duplicate_ids = [place.id for place in duplicate_index.find_duplicates(entry)]
        superseded_ids.update(duplicate_ids)
        free_ids = (place_id for place_id in duplicate_ids if place_id not in ids_by_slug.values())
        ids_by_slug.setdefault(slug, next(free_ids, uuid5(NAMESPACE_URL, f"saltbush:{slug}")))

    await retire_places(session, superseded_ids - set(ids_by_slug.values()))
    # References are unique, so each is released before the row that now has it is written.
    references = [entry.osm_reference for entry in entries.values() if entry.osm_reference]
    await session.execute(
        update(Place).where(Place.osm_reference.in_(references)).values(osm_reference=None)
    )
    await upsert_rows(
        session,
        [
            build_row(ids_by_slug[slug], entry, PlaceSource.CATALOGUE, slug)
            for slug, entry in entries.items()
        ],
    )


async def upsert_imported_places(session: AsyncSession, places: Sequence[PlaceAttributes]) -> None:
    """Makes `places`, each with its own OSM reference, the whole import."""
    duplicate_index = DuplicateIndex(places)
    is_in_catalogue = (Place.source == PlaceSource.CATALOGUE) & ~Place.is_retired
    catalogued_references = {
        duplicate.osm_reference
        for entry in await session.scalars(select(Place).where(is_in_catalogue))
        for duplicate in duplicate_index.find_duplicates(entry)
    }
    previous_rows = await session.execute(
        select(Place.osm_reference, Place.id).where(
            Place.osm_reference.is_not(None), ~is_in_catalogue
        )
    )
    unclaimed_ids = {row.osm_reference: row.id for row in previous_rows}
    rows = [
        build_row(unclaimed_ids.pop(place.osm_reference, uuid4()), place, PlaceSource.OPENSTREETMAP)
        for place in places
        if place.osm_reference not in catalogued_references
    ]
    await retire_places(session, set(unclaimed_ids.values()))
    await upsert_rows(session, rows)
