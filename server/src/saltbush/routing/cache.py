"""The leg cache. Keys include the data versions, so entries are never invalidated, only evicted."""

import hashlib
from collections.abc import Collection, Mapping, Sequence
from datetime import datetime, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.geo import Position
from saltbush.routing.models import CachedLeg, FuelVersion
from saltbush.routing.schemas import Leg

# Increment when the fields of `Leg`, or their calculation, change.
LEG_FORMAT_VERSION = 1
MAX_ENTRY_AGE = timedelta(days=30)
MAX_ENTRY_COUNT = 200_000


def build_cache_key(namespace: str, points: Sequence[Position]) -> str:
    coordinates = ";".join(f"{point.lat:.6f},{point.lng:.6f}" for point in points)
    return hashlib.sha256(f"{LEG_FORMAT_VERSION}/{namespace}/{coordinates}".encode()).hexdigest()


async def fetch_fuel_version(session: AsyncSession) -> datetime | None:
    """Returns when a place that sells fuel last changed."""
    return await session.scalar(select(FuelVersion.changed_at))


async def read_legs(session: AsyncSession, keys: Collection[str]) -> dict[str, Leg]:
    statement = select(CachedLeg.key, CachedLeg.leg_json).where(CachedLeg.key.in_(keys))
    return {key: Leg.model_validate_json(text) for key, text in await session.execute(statement)}


async def write_legs(session: AsyncSession, legs: Mapping[str, Leg]) -> None:
    # Sorted, so that concurrent writers lock rows in the same order and cannot deadlock.
    rows = [{"key": key, "leg_json": legs[key].model_dump_json()} for key in sorted(legs)]
    if rows:
        await session.execute(insert(CachedLeg).on_conflict_do_nothing(), rows)


async def evict_legs(session: AsyncSession, max_entry_count: int = MAX_ENTRY_COUNT) -> None:
    """Deletes expired entries, and the oldest ones beyond `max_entry_count`."""
    newest_first = select(CachedLeg.key).order_by(CachedLeg.created_at.desc())
    is_surplus = CachedLeg.key.in_(newest_first.offset(max_entry_count))
    is_expired = CachedLeg.created_at < func.now() - MAX_ENTRY_AGE
    await session.execute(delete(CachedLeg).where(is_expired))
    await session.execute(delete(CachedLeg).where(is_surplus))
