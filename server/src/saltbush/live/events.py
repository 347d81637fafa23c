"""Change events, sent to every server process through PostgreSQL NOTIFY."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL = "saltbush_live"


class ChangeEvent(BaseModel, frozen=True):
    """Names what changed and carries no content: a subscriber refetches through the HTTP API."""

    topic: str
    user_id: UUID | None = None


async def publish_change(session: AsyncSession, topic: str, *, user_id: UUID | None = None) -> None:
    """Notifies the subscribers of `topic` when `session` commits: all, or those of `user_id`."""
    event = ChangeEvent(topic=topic, user_id=user_id)
    await session.execute(select(func.pg_notify(CHANNEL, event.model_dump_json())))
