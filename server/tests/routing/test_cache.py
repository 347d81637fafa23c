from datetime import UTC, datetime, timedelta

from sqlalchemy import select

from saltbush.routing.cache import evict_legs
from saltbush.routing.models import CachedLeg


async def list_retained_ages(session, ages_in_days, max_entry_count):
    for age in ages_in_days:
        created_at = datetime.now(UTC) - timedelta(days=age)
        session.add(CachedLeg(key=str(age), leg_json="{}", created_at=created_at))
    await evict_legs(session, max_entry_count)
    return {int(key) for key in await session.scalars(select(CachedLeg.key))}


async def test_expired_legs_are_evicted(session):
    assert await list_retained_ages(session, [1, 31], max_entry_count=10) == {1}


async def test_oldest_legs_beyond_the_size_limit_are_evicted(session):
    assert await list_retained_ages(session, [1, 2, 3], max_entry_count=2) == {1, 2}
