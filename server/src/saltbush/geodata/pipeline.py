"""Runs the stages of a geodata build, and replaces the previous build only if all succeed."""

import asyncio
import sys
from collections import Counter
from collections.abc import Collection, Iterator, Sequence
from contextlib import contextmanager
from enum import StrEnum
from pathlib import Path
from tempfile import TemporaryDirectory
from time import monotonic

import shapely
import typer
from rich.progress import Progress, SpinnerColumn, TimeElapsedColumn
from sqlalchemy import NullPool, create_engine, select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine

from saltbush.community.duplicate_places import move_posts_of_retired_duplicates
from saltbush.database import parse_database_url
from saltbush.geo import State
from saltbush.geodata.errors import GeodataError
from saltbush.geodata.places import Extract, extract_places, read_extract
from saltbush.geodata.source import compute_data_version, fetch_extract
from saltbush.maps.archive import build_map_archive
from saltbush.places.localities import ACT_BORDER_PATH
from saltbush.places.merge import upsert_imported_places
from saltbush.places.models import Place
from saltbush.places.schemas import Category, PlaceAttributes
from saltbush.routing.graphs import build_routing_graphs
from saltbush.settings import GeodataSettings


class Stage(StrEnum):
    PLACES = "places"
    ROUTING = "routing"
    MAP = "map"


@contextmanager
def report_step(description: str) -> Iterator[None]:
    """Prints `description`, a running clock on a terminal, and the step's duration."""
    typer.echo(f"{description}...")
    start_time = monotonic()
    is_hidden = not sys.stdout.isatty()
    with Progress(SpinnerColumn(), TimeElapsedColumn(), transient=True, disable=is_hidden) as clock:
        clock.add_task(description, total=None)
        yield
    typer.echo(f"  done in {monotonic() - start_time:.0f} s")


def check_places_table(database_url: str) -> None:
    """Fails before the long stages if the places could not be stored after them."""
    try:
        with create_engine(
            parse_database_url(database_url), poolclass=NullPool
        ).connect() as connection:
            connection.execute(select(Place).limit(1))
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        raise GeodataError(f"DATABASE_URL is unreachable or not migrated ({reason}).") from error


async def store_places(database_url: str, places: Sequence[PlaceAttributes]) -> None:
    engine = create_async_engine(parse_database_url(database_url), poolclass=NullPool)
    async with AsyncSession(engine) as session, session.begin():
        await upsert_imported_places(session, places)
        await move_posts_of_retired_duplicates(session)
    # Search plans depend on fresh statistics, and on the GIN indexes' pending lists being empty.
    async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        await connection.exec_driver_sql("VACUUM ANALYZE places, search_terms")


def summarise_places(places: Sequence[PlaceAttributes]) -> str:
    counts = Counter(place.category for place in places)
    return f"{len(places):,} places ({', '.join(f'{counts[name]:,} {name}' for name in Category)})"


def create_stage_directory(staging_directory: Path, stage: Stage) -> Path:
    stage_directory = staging_directory / stage
    stage_directory.mkdir()
    return stage_directory


def run_places_stage(extract: Extract, staging_directory: Path) -> list[PlaceAttributes]:
    """Returns the places of `extract`, and writes the ACT's border for submitted places."""
    create_stage_directory(staging_directory, Stage.PLACES)
    if polygons := [polygon for state, polygon in extract.states if state is State.ACT]:
        (staging_directory / ACT_BORDER_PATH).write_bytes(shapely.union_all(polygons).wkb)
    return extract_places(extract)


def replace_directory(new_directory: Path, target_directory: Path) -> None:
    """Moves `new_directory` to `target_directory`, and the previous one beside its origin."""
    if target_directory.exists():
        target_directory.rename(new_directory.with_suffix(".previous"))
    new_directory.rename(target_directory)


def run_pipeline(source: str, stages: Collection[Stage], settings: GeodataSettings) -> None:
    if Stage.PLACES in stages:
        check_places_table(settings.database_url)
    settings.geodata_directory.mkdir(parents=True, exist_ok=True)
    # Staging shares a file system with the outputs, so that moving them in is a rename.
    with TemporaryDirectory(prefix=".staging-", dir=settings.geodata_directory) as directory_name:
        staging_directory = Path(directory_name)
        with report_step(f"Reading {source}"):
            extract_path = fetch_extract(source, staging_directory)
        places: list[PlaceAttributes] = []
        if Stage.PLACES in stages:
            with report_step("Extracting places"):
                places = run_places_stage(read_extract(extract_path), staging_directory)
            if not places:
                raise GeodataError(f"source={source!r} has no places in Australia.")
        if Stage.ROUTING in stages:
            with report_step("Building the routing graphs"):
                output_directory = create_stage_directory(staging_directory, Stage.ROUTING)
                build_routing_graphs(
                    extract_path, output_directory, compute_data_version(extract_path)
                )
        if Stage.MAP in stages:
            with report_step("Building the detailed map"):
                build_map_archive(
                    extract_path, create_stage_directory(staging_directory, Stage.MAP)
                )

        if places:
            with report_step(f"Storing {summarise_places(places)}"):
                asyncio.run(store_places(settings.database_url, places))
        for stage in set(stages):
            replace_directory(staging_directory / stage, settings.geodata_directory / stage)
