"""Per-application state, and the dependencies that hand it to endpoints."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from saltbush.clients import Clients
from saltbush.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    clients: Clients
    engine: AsyncEngine
    session_factory: async_sessionmaker[AsyncSession]


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.session_factory() as session:
        yield session
        await session.commit()


# scope="function" commits before the response is sent, so an acknowledged write is durable.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
