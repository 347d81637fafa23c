"""The development application: the real API with stand-ins handed in."""

import httpx
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import printing, weather
from dev.accounts.stand_ins import AccountStandIns
from dev.options import DevOptions
from dev.routing import RoutingServers
from dev.scripted_model import ScriptedModel
from dev.settings import build_dev_settings
from saltbush.app import create_app
from saltbush.clients import create_clients


def create_dev_app(
    options: DevOptions, routing_servers: RoutingServers, account_stand_ins: AccountStandIns
) -> FastAPI:
    settings = build_dev_settings(options, routing_servers.settings)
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
