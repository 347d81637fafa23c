"""Starts and stops the resources that live as long as the server process."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from saltbush.auth.jobs import JOBS as AUTH_JOBS
from saltbush.billing.jobs import JOBS as BILLING_JOBS
from saltbush.catalogue.templates import load_template_definitions
from saltbush.community.jobs import JOBS as COMMUNITY_JOBS
from saltbush.context import AppContext
from saltbush.jobs import start_scheduler
from saltbush.land import load_land
from saltbush.live.hub import LiveHub
from saltbush.media.jobs import JOBS as MEDIA_JOBS
from saltbush.places.time_zones import load_time_zone_finder
from saltbush.routing.jobs import JOBS as ROUTING_JOBS

JOBS = [*AUTH_JOBS, *BILLING_JOBS, *COMMUNITY_JOBS, *MEDIA_JOBS, *ROUTING_JOBS]


def preload_static_data() -> None:
    """Loads what would otherwise block the event loop during a request."""
    load_land()
    load_template_definitions()
    load_time_zone_finder()
    # A full garbage collection would scan these objects and all modules again, for about 0.2 s.
    gc.freeze()


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    preload_static_data()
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
