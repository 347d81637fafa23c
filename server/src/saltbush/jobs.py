"""Periodic background jobs, each run once per interval however many server processes there are."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from saltbush.context import AppContext
from saltbush.database import Base

DUE_CHECK_INTERVAL = timedelta(minutes=1)


@dataclass(frozen=True)
class Job:
    """Runs once per `interval` across all server processes, in one transaction."""

    name: str
    interval: timedelta
    run: Callable[[AsyncSession, AppContext], Awaitable[None]]


class JobRun(Base):
    """The last successful run of a job."""

    __tablename__ = "job_runs"

    name: Mapped[str] = mapped_column(primary_key=True)
    started_at: Mapped[datetime]


async def claim_run(session: AsyncSession, job: Job) -> bool:
    """Records a run of `job` if it is due and no other process is running it."""
    if not await session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(job.name)))):
        return False
    statement = (
        insert(JobRun)
        .values(name=job.name, started_at=func.now())
        .on_conflict_do_update(
            index_elements=[JobRun.name],
            set_={"started_at": func.now()},
            where=JobRun.started_at <= func.now() - job.interval,
        )
        .returning(JobRun.name)
    )
    return await session.scalar(statement) is not None


async def run_job_if_due(job: Job, context: AppContext) -> None:
    """A failure rolls the claim back with the job's work, so the next check retries it."""
    async with context.session_factory.begin() as session:
        if await claim_run(session, job):
            await job.run(session, context)


def start_scheduler(jobs: list[Job], context: AppContext) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            run_job_if_due,
            "interval",
            args=[job, context],
            name=job.name,
            seconds=min(job.interval, DUE_CHECK_INTERVAL).total_seconds(),
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )
    scheduler.start()
    return scheduler
