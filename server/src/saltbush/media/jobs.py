from datetime import timedelta

from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.context import AppContext
from saltbush.jobs import Job
from saltbush.media.models import Photo
from saltbush.media.service import delete_photos

UNUSED_PHOTO_LIFETIME = timedelta(hours=24)


async def delete_unused_photos(session: AsyncSession, context: AppContext) -> None:
    is_expired = Photo.created_at < func.now() - UNUSED_PHOTO_LIFETIME
    await delete_photos(session, context.settings, Photo.place_id.is_(None) & is_expired)


JOBS = [Job("delete-unused-photos", timedelta(hours=1), delete_unused_photos)]
