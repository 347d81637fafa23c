from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, Depends, UploadFile
from fastapi.responses import FileResponse

from saltbush.auth.dependencies import OptionalUser, PremiumUser
from saltbush.context import Context, DatabaseSession
from saltbush.errors import ApiError
from saltbush.media.models import Photo
from saltbush.media.schemas import PhotoRead, PhotoSize
from saltbush.media.service import add_photo, get_photo_path, is_photo_public
from saltbush.rate_limits import RateLimit

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
UPLOAD_LIMIT = RateLimit("uploads", max_requests=60, window=timedelta(hours=1))

router = APIRouter(tags=["media"])


class PhotoNotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "photo_not_found", "We couldn't find that photo.")


@router.post("/media", status_code=201, dependencies=[Depends(UPLOAD_LIMIT)])
async def upload_photo(
    file: UploadFile, user: PremiumUser, session: DatabaseSession, context: Context
) -> PhotoRead:
    if (file.size or 0) > MAX_UPLOAD_BYTES:
        raise ApiError(413, "too_large", "That photo is over the 10 MB limit.")
    return PhotoRead(id=await add_photo(session, context.settings, user, file.file))


@router.get("/media/{photo_id}", response_class=FileResponse)
async def get_photo(
    photo_id: UUID,
    viewer: OptionalUser,
    session: DatabaseSession,
    context: Context,
    size: PhotoSize = PhotoSize.FULL,
) -> FileResponse:
    """Until its place is approved, a photo is served only to its owner and to moderators."""
    photo = await session.get(Photo, photo_id)
    path = get_photo_path(context.settings, photo_id, size)
    if photo is None or not path.exists():
        raise PhotoNotFoundError
    is_public = await is_photo_public(session, photo)
    if not (is_public or (viewer and (viewer.is_moderator or viewer.id == photo.owner_id))):
        raise PhotoNotFoundError
    headers = {"Cache-Control": "public, max-age=3600" if is_public else "private, no-store"}
    return FileResponse(path, media_type="image/jpeg", headers=headers)
