"""Stores, finds and deletes photos."""

import asyncio
from collections import defaultdict
from collections.abc import Collection, Sequence
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, event, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.models import User
from saltbush.database import release_connection
from saltbush.errors import ApiError
from saltbush.media.images import encode_photo_sizes
from saltbush.media.models import Photo
from saltbush.media.schemas import PhotoSize
from saltbush.media.settings import MediaSettings
from saltbush.places.models import Place
from saltbush.places.schemas import PlaceStatus

# Decoding the largest accepted image takes about 500 MB, so few may run at once.
ENCODING_EXECUTOR = ThreadPoolExecutor(max_workers=2)


def get_photo_path(settings: MediaSettings, photo_id: UUID, size: PhotoSize) -> Path:
    return settings.media_directory / f"{photo_id}-{size}.jpg"


def write_photo_files(settings: MediaSettings, photo_id: UUID, file: BinaryIO) -> None:
    settings.media_directory.mkdir(parents=True, exist_ok=True)
    for size, content in encode_photo_sizes(file).items():
        get_photo_path(settings, photo_id, size).write_bytes(content)


def delete_photo_files(settings: MediaSettings, photo_ids: Collection[UUID]) -> None:
    for photo_id in photo_ids:
        for size in PhotoSize:
            get_photo_path(settings, photo_id, size).unlink(missing_ok=True)


async def add_photo(
    session: AsyncSession, settings: MediaSettings, owner: User, file: BinaryIO
) -> UUID:
    photo_id = uuid4()
    # The row is committed first, so that the clean-up job finds the files of a failed request.
    session.add(Photo(id=photo_id, owner_id=owner.id))
    await release_connection(session)
    await asyncio.get_running_loop().run_in_executor(
        ENCODING_EXECUTOR, write_photo_files, settings, photo_id, file
    )
    return photo_id


async def attach_photos(
    session: AsyncSession, owner: User, place: Place, photo_ids: Sequence[UUID]
) -> None:
    """Gives `place` the unused uploads `photo_ids` of `owner`. The first becomes its cover."""
    for index, photo_id in enumerate(photo_ids):
        attached_id = await session.scalar(
            update(Photo)
            .where(Photo.id == photo_id, Photo.owner_id == owner.id, Photo.place_id.is_(None))
            .values(place_id=place.id, index=index)
            .returning(Photo.id)
        )
        if attached_id is None:
            message = "One of the photos is no longer available. Remove it and add it again."
            raise ApiError(422, "photo_unavailable", message)
    place.photo_id = photo_ids[0] if photo_ids else None


async def is_photo_public(session: AsyncSession, photo: Photo) -> bool:
    status = await session.scalar(select(Place.status).where(Place.id == photo.place_id))
    return status is PlaceStatus.APPROVED


async def list_photo_ids_by_place(
    session: AsyncSession, place_ids: Collection[UUID]
) -> defaultdict[UUID | None, list[UUID]]:
    photo_ids = defaultdict(list)
    statement = select(Photo).where(Photo.place_id.in_(place_ids)).order_by(Photo.index)
    for photo in await session.scalars(statement):
        photo_ids[photo.place_id].append(photo.id)
    return photo_ids


async def delete_photos(
    session: AsyncSession, settings: MediaSettings, condition: ColumnElement[bool]
) -> None:
    """Deletes the photos that match `condition`, and their files once `session` commits."""
    is_affected = Place.id.in_(select(Photo.place_id).where(condition))
    await session.execute(update(Place).where(is_affected).values(photo_id=None))
    photo_ids = (await session.scalars(delete(Photo).where(condition).returning(Photo.id))).all()
    event.listen(
        session.sync_session, "after_commit", lambda _: delete_photo_files(settings, photo_ids)
    )
