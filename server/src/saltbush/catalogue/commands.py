import asyncio

import typer
from sqlalchemy.ext.asyncio import async_sessionmaker

from saltbush.catalogue.entries import load_entries
from saltbush.catalogue.seed import seed_catalogue
from saltbush.database import create_database_engine
from saltbush.settings import DatabaseSettings

commands = typer.Typer()


async def seed_database(database_url: str) -> None:
    engine = create_database_engine(database_url)
    async with async_sessionmaker(engine).begin() as session:
        await seed_catalogue(session)
    await engine.dispose()


@commands.command("seed-catalogue")
def run_catalogue_seed() -> None:
    """Insert or update the curated places in the database at DATABASE_URL."""
    asyncio.run(seed_database(DatabaseSettings().database_url))
    typer.echo(f"Seeded {len(load_entries())} catalogue places.")
