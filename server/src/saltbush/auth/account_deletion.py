"""Deletes an account and everything that belongs to it."""

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.models import User
from saltbush.auth.users import revoke_apple_tokens
from saltbush.community.removal import delete_contributions
from saltbush.context import AppContext


async def delete_user(session: AsyncSession, context: AppContext, user: User) -> None:
    await revoke_apple_tokens(session, context, user)
    await delete_contributions(session, context, user)
    await session.execute(delete(User).where(User.id == user.id))
