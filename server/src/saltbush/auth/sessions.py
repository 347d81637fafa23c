"""Session tokens. A token is a JWT that names a `UserSession` row, so that it can be revoked."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.models import User, UserSession
from saltbush.auth.schemas import SessionRead, UserRead
from saltbush.auth.settings import AuthSettings

SESSION_IDLE_TIMEOUT = timedelta(days=400)


@dataclass(frozen=True)
class SessionClaims:
    user_id: UUID
    session_id: UUID


def load_signing_key(settings: AuthSettings) -> jwt.Key:
    return jwt.Key.from_secret(settings.session_secret.get_secret_value(), "HS256")


async def start_session(session: AsyncSession, settings: AuthSettings, user: User) -> SessionRead:
    user_session = UserSession(user_id=user.id, expires_at=datetime.now(UTC) + SESSION_IDLE_TIMEOUT)
    session.add(user_session)
    await session.flush()
    payload = {"sub": str(user.id), "jti": str(user_session.id)}
    token = jwt.encode(payload, load_signing_key(settings))
    return SessionRead(token=token, user=UserRead.model_validate(user))


def decode_session_token(settings: AuthSettings, token: str) -> SessionClaims | None:
    """Checks the signature only: the session may have expired or been revoked."""
    try:
        payload = jwt.decode(token, load_signing_key(settings))
    except jwt.InvalidTokenError:
        return None
    return SessionClaims(user_id=UUID(payload["sub"]), session_id=UUID(payload["jti"]))


async def authenticate_token(
    session: AsyncSession, settings: AuthSettings, token: str
) -> User | None:
    """Returns the user of `token`, or None when it is invalid, expired or revoked."""
    claims = decode_session_token(settings, token)
    if claims is None:
        return None
    users = await session.scalars(
        select(User)
        .join(UserSession)
        .where(UserSession.id == claims.session_id, UserSession.expires_at > func.now())
    )
    return users.one_or_none()


async def extend_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(
        update(UserSession)
        .where(UserSession.id == session_id)
        .values(expires_at=func.now() + SESSION_IDLE_TIMEOUT)
    )


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == session_id))
