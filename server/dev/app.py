"""The development application: the real API with stand-ins handed in."""

import httpx
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import printing, weather
from dev.accounts.settings import get_account_settings
from dev.accounts.stand_ins import AccountStandIns
from dev.options import DevOptions
from dev.routing import RoutingServers
from dev.scripted_model import ScriptedModel
from saltbush.app import create_app
from saltbush.clients import create_clients
from saltbush.settings import Settings


def create_dev_app(
    options: DevOptions, routing_servers: RoutingServers, account_stand_ins: AccountStandIns
) -> FastAPI:
    settings = Settings(
        database_url=options.database_url,
        geodata_directory=options.geodata_directory,
        media_directory=options.media_directory,
        **routing_servers.settings.model_dump(),
        **get_account_settings(options),
    )
    clients = account_stand_ins.replace_clients(create_clients(settings, httpx.AsyncClient()))
    app = create_app(settings, clients)
    account_stand_ins.add_routes(app)
    app.include_router(printing.router)
    app.include_router(weather.router)
    app.include_router(ScriptedModel().router)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=options.app_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )

    @app.get("/dev/status")
    async def get_dev_status() -> dict[str, bool]:
        return {"usesSampleRoads": routing_servers.uses_sample_roads}

    return app
