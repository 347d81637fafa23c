from datetime import timedelta

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.community.models import SharedItinerary
from saltbush.community.shared_itineraries import IS_ORIGINAL_DELETED
from saltbush.context import AppContext
from saltbush.itineraries.models import Itinerary
from saltbush.jobs import Job

WITHDRAWN_SHARE_LIFETIME = timedelta(hours=24)


async def delete_withdrawn_shares(session: AsyncSession, _: AppContext) -> None:
    is_expired = Itinerary.updated_at < func.now() - WITHDRAWN_SHARE_LIFETIME
    await session.execute(delete(SharedItinerary).where(IS_ORIGINAL_DELETED.where(is_expired)))


JOBS = [Job("delete-withdrawn-shares", timedelta(hours=1), delete_withdrawn_shares)]
