"""Permissions, as the types of endpoint parameters."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from saltbush.auth.models import User
from saltbush.auth.sessions import SessionClaims, authenticate_token, decode_session_token
from saltbush.billing.entitlements import load_entitlement
from saltbush.billing.tiers import Tier
from saltbush.context import Context, DatabaseSession
from saltbush.errors import ApiError

Authorization = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


class SignInRequiredError(ApiError):
    def __init__(self) -> None:
        headers = {"WWW-Authenticate": "Bearer"}
        super().__init__(401, "sign_in_required", "Sign in to continue.", headers)


def require_tier(tier: Tier, minimum_tier: Tier) -> None:
    """Raises the 403 that opens the app's paywall when `tier` is below `minimum_tier`."""
    if not tier.includes(minimum_tier):
        message = f"This is part of Saltbush {minimum_tier.title()}."
        raise ApiError(403, f"{minimum_tier}_required", message)


async def get_optional_user(
    authorization: Authorization, session: DatabaseSession, context: Context
) -> User | None:
    if authorization is None:
        return None
    user = await authenticate_token(session, context.settings, authorization.credentials)
    if user is None:
        raise SignInRequiredError
    return user


OptionalUser = Annotated[User | None, Depends(get_optional_user)]


async def get_viewer_tier(user: OptionalUser, session: DatabaseSession) -> Tier:
    return (await load_entitlement(session, user.id)).tier if user else Tier.FREE


ViewerTier = Annotated[Tier, Depends(get_viewer_tier)]


async def get_signed_in_user(user: OptionalUser) -> User:
    if user is None:
        raise SignInRequiredError
    return user


SignedInUser = Annotated[User, Depends(get_signed_in_user)]


async def get_basic_user(user: SignedInUser, tier: ViewerTier) -> User:
    require_tier(tier, Tier.BASIC)
    return user


async def get_premium_user(user: SignedInUser, tier: ViewerTier) -> User:
    require_tier(tier, Tier.PREMIUM)
    return user


async def get_moderator_user(user: SignedInUser) -> User:
    if not user.is_moderator:
        raise ApiError(403, "moderator_required", "Only moderators can do this.")
    return user


BasicUser = Annotated[User, Depends(get_basic_user)]
PremiumUser = Annotated[User, Depends(get_premium_user)]
ModeratorUser = Annotated[User, Depends(get_moderator_user)]


async def get_optional_claims(
    authorization: Authorization, context: Context
) -> SessionClaims | None:
    if authorization is None:
        return None
    return decode_session_token(context.settings, authorization.credentials)


OptionalClaims = Annotated[SessionClaims | None, Depends(get_optional_claims)]


async def get_session_id(claims: OptionalClaims) -> UUID:
    if claims is None:
        raise SignInRequiredError
    return claims.session_id


SessionId = Annotated[UUID, Depends(get_session_id)]
