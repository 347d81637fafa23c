"""Deletes an account and everything that belongs to it."""

from collections.abc import Awaitable, Callable

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.models import User
from saltbush.auth.users import revoke_apple_tokens
from saltbush.community.removal import delete_contributions
from saltbush.context import AppContext

type DeletionStep = Callable[[AsyncSession, AppContext, User], Awaitable[None]]

# Clean-up that a foreign key cascade cannot do. The steps run in order, before the row is deleted.
DELETION_STEPS: list[DeletionStep] = [revoke_apple_tokens, delete_contributions]


async def delete_user(session: AsyncSession, context: AppContext, user: User) -> None:
    for run_step in DELETION_STEPS:
        await run_step(session, context, user)
    await session.execute(delete(User).where(User.id == user.id))
