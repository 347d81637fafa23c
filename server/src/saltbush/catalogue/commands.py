import asyncio
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.ext.asyncio import async_sessionmaker

from saltbush.catalogue.check import check_entries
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


@commands.command()
def check_catalogue(
    source: Annotated[
        Path, typer.Option(exists=True, dir_okay=False, help="An extract of all of Australia.")
    ],
) -> None:
    """Check each catalogue entry's name and position against an OpenStreetMap extract."""
    entries = load_entries()
    try:
        mismatches = check_entries(entries, source)
    except RuntimeError as error:
        raise SystemExit(f"Cannot read source={source}: {error}") from None
    if mismatches:
        raise SystemExit("\n".join([*mismatches, f"Mismatches: {len(mismatches)}."]))
    typer.echo(f"All {len(entries)} catalogue places match {source.name}.")
