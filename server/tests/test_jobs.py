import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import update

from saltbush.jobs import Job, JobRun, run_job_if_due, start_scheduler
from saltbush.lifespan import JOBS

INTERVAL = timedelta(hours=1)


@pytest.fixture
def job():
    return Job("test-job", INTERVAL, AsyncMock())


async def test_simultaneous_checks_run_a_job_once(job, context):
    await asyncio.gather(*(run_job_if_due(job, context) for _ in range(5)))

    assert job.run.await_count == 1


async def test_does_not_run_a_job_again_within_its_interval(job, context):
    await run_job_if_due(job, context)

    await run_job_if_due(job, context)

    assert job.run.await_count == 1


async def test_runs_a_job_again_after_its_interval(job, context, session):
    await run_job_if_due(job, context)
    await session.execute(update(JobRun).values(started_at=JobRun.started_at - INTERVAL))
    await session.commit()

    await run_job_if_due(job, context)

    assert job.run.await_count == 2


async def test_retries_a_failed_job_at_the_next_check(job, context):
    job.run.side_effect = [RuntimeError, None]
    with pytest.raises(RuntimeError):
        await run_job_if_due(job, context)

    await run_job_if_due(job, context)

    assert job.run.await_count == 2


async def test_the_scheduler_runs_a_due_job_at_startup(job, context):
    job_task = asyncio.Future()
    job.run.side_effect = lambda *_: job_task.set_result(asyncio.current_task())

    scheduler = start_scheduler([job], context)
    await (await asyncio.wait_for(job_task, 20))
    scheduler.shutdown()

    assert job.run.await_count == 1


@pytest.mark.parametrize("domain_job", JOBS, ids=lambda job: job.name)
async def test_every_domain_job_runs_on_an_empty_database(domain_job, context, session):
    await run_job_if_due(domain_job, context)

    assert await session.get(JobRun, domain_job.name)
