"""The declaration of a periodic background job."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.context import AppContext


@dataclass(frozen=True)
class Job:
    """Runs once per `interval` across all server processes, in one transaction."""

    name: str
    interval: timedelta
    run: Callable[[AsyncSession, AppContext], Awaitable[None]]
