"""Starts and stops the resources that live as long as the server process."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from saltbush.auth.jobs import JOBS as AUTH_JOBS
from saltbush.billing.jobs import JOBS as BILLING_JOBS
from saltbush.community.jobs import JOBS as COMMUNITY_JOBS
from saltbush.context import AppContext
from saltbush.jobs import start_scheduler
from saltbush.live.hub import LiveHub
from saltbush.media.jobs import JOBS as MEDIA_JOBS
from saltbush.routing.jobs import JOBS as ROUTING_JOBS

JOBS = [*AUTH_JOBS, *BILLING_JOBS, *COMMUNITY_JOBS, *MEDIA_JOBS, *ROUTING_JOBS]


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    app.state.live_hub = live_hub = LiveHub()
    listener = asyncio.create_task(live_hub.listen_forever(context.settings.database_url))
    scheduler = start_scheduler(JOBS, context)
    try:
        yield
    finally:
        scheduler.shutdown()
        listener.cancel()
        await asyncio.wait([listener])
        await context.engine.dispose()
