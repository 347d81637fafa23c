from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from saltbush.errors import ApiError
from saltbush.schemas import ApiModel


def normalise_display_name(name: str) -> str:
    normalised_name = " ".join(name.split())
    # U+200D, the zero-width joiner, is part of many emoji.
    if not normalised_name.replace("\u200d", "").isprintable():
        raise ValueError("the name contains a control character")
    if not any(character.isalnum() for character in normalised_name):
        raise ValueError("the name contains no letter or digit")
    if "@" in normalised_name:
        message = "Other travellers see your name, so it can't hold an @ or an email address."
        raise ApiError(422, "contains_email_address", message)
    return normalised_name


Email = Annotated[EmailStr, AfterValidator(str.lower)]
OpaqueToken = Annotated[str, Field(pattern=r"^[!-~]+$", max_length=8192)]


class UserRead(ApiModel):
    id: UUID
    email: str | None
    display_name: str
    is_moderator: bool


class UserUpdate(ApiModel):
    display_name: Annotated[
        str, Field(min_length=1, max_length=40), AfterValidator(normalise_display_name)
    ]


class SessionRead(ApiModel):
    token: str
    user: UserRead


class EmailLinkRequest(ApiModel):
    email: Email


class EmailSignIn(ApiModel):
    email: Email
    code: str = Field(max_length=40)


class NonceRead(ApiModel):
    nonce: str


class GoogleSignIn(ApiModel):
    identity_token: OpaqueToken


class AppleSignIn(ApiModel):
    identity_token: OpaqueToken
    authorization_code: OpaqueToken
