"""The development entry: `python -m dev serve`, and the `saltbush` commands on its database."""

import asyncio
import os
import signal
import sys

import uvicorn
from fastapi import FastAPI

from dev.accounts.stand_ins import run_account_stand_ins
from dev.app import create_dev_app
from dev.database import drop_database, prepare_database
from dev.options import DevOptions
from dev.routing import run_routing_servers
from dev.sample_community import seed_sample_community
from saltbush.catalogue.seed import seed_catalogue
from saltbush.cli import cli

options = DevOptions()


@cli.callback()
def prepare_environment() -> None:
    """Run a command against the development database, creating and migrating it first."""
    os.environ["DATABASE_URL"] = options.database_url
    os.environ["GEODATA_DIRECTORY"] = str(options.geodata_directory)
    # npm records the caller's directory, against which relative path arguments must resolve.
    os.chdir(os.environ.get("INIT_CWD", "."))
    prepare_database(options.database_url)


async def seed_and_serve(app: FastAPI) -> None:
    context = app.state.context
    async with context.session_factory.begin() as session:
        await seed_catalogue(session)
        await seed_sample_community(session, context)
    config = uvicorn.Config(app, host=options.dev_host, port=options.api_port, access_log=False)
    await uvicorn.Server(config).serve()


@cli.command("serve")
def serve_api(reset_database: bool = False) -> None:
    """Start OSRM, the stand-ins and the API."""
    # The default SIGTERM handler would skip the context managers that stop OSRM.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))
    if reset_database:
        drop_database(options.database_url)
        prepare_database(options.database_url)
    with run_routing_servers(options) as routing, run_account_stand_ins(options) as accounts:
        asyncio.run(seed_and_serve(create_dev_app(options, routing, accounts)))


if __name__ == "__main__":
    cli()
