"""Finds or creates the user behind a proven e-mail address or a provider's identity."""

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.identity_tokens import VerifiedIdentity
from saltbush.auth.models import Identity, User
from saltbush.context import AppContext


async def get_or_create_user(session: AsyncSession, email: str | None) -> User:
    """Always creates a user when `email` is None."""
    # The update changes nothing, but makes RETURNING yield an existing row too.
    users = await session.scalars(
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User)
    )
    return users.one()


async def link_identity(
    session: AsyncSession, verified: VerifiedIdentity, refresh_token: str | None = None
) -> User:
    # The lock makes concurrent first sign-ins of one identity create one user.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(verified.subject))))
    identity = await session.get(Identity, (verified.provider, verified.subject))
    if identity is None:
        user = await get_or_create_user(session, verified.email)
        identity = Identity(provider=verified.provider, subject=verified.subject, user_id=user.id)
        session.add(identity)
    if refresh_token:
        identity.refresh_token = refresh_token
    return await session.get_one(User, identity.user_id)


async def revoke_apple_tokens(session: AsyncSession, context: AppContext, user: User) -> None:
    for identity in await session.scalars(select(Identity).where(Identity.user_id == user.id)):
        if identity.refresh_token:
            await context.clients.auth.apple_tokens.revoke_refresh_token(identity.refresh_token)
