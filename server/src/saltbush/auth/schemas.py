from uuid import UUID

from saltbush.schemas import ApiModel


class UserRead(ApiModel):
    id: UUID
    email: str | None
    display_name: str
    is_moderator: bool


class SessionRead(ApiModel):
    token: str
    user: UserRead
