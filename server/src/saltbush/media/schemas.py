from enum import StrEnum
from uuid import UUID

from saltbush.schemas import ApiModel


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class PhotoRead(ApiModel):
    id: UUID
