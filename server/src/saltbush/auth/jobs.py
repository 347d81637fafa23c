from datetime import timedelta

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.models import EmailCode, SignInNonce, UserSession
from saltbush.context import AppContext
from saltbush.jobs import Job
from saltbush.rate_limits import RateLimitCounter


async def delete_expired_rows(session: AsyncSession, _: AppContext) -> None:
    for model in (EmailCode, SignInNonce, UserSession, RateLimitCounter):
        await session.execute(delete(model).where(model.expires_at < func.now()))


JOBS = [Job("delete-expired-auth-rows", timedelta(hours=1), delete_expired_rows)]
