"""Single-use nonces, which stop an identity token from being replayed."""

import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.identity_tokens import InvalidIdentityError
from saltbush.auth.models import SignInNonce

NONCE_LIFETIME = timedelta(minutes=15)


def issue_nonce(session: AsyncSession) -> str:
    nonce = secrets.token_urlsafe()
    session.add(SignInNonce(nonce=nonce, expires_at=datetime.now(UTC) + NONCE_LIFETIME))
    return nonce


async def redeem_nonce(session: AsyncSession, nonce: str) -> None:
    deleted_nonce = await session.scalar(
        delete(SignInNonce)
        .where(SignInNonce.nonce == nonce, SignInNonce.expires_at > func.now())
        .returning(SignInNonce.nonce)
    )
    if deleted_nonce is None:
        raise InvalidIdentityError
