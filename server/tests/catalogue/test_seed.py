import psycopg
from sqlalchemy import select
from typer.testing import CliRunner

from saltbush.catalogue.entries import load_entries
from saltbush.catalogue.seed import seed_catalogue
from saltbush.cli import cli
from saltbush.places.models import Place


async def fetch_ids_by_slug(session):
    return dict((await session.execute(select(Place.slug, Place.id))).all())


async def test_seed_stores_every_entry(session, seeded_catalogue):
    assert (await fetch_ids_by_slug(session)).keys() == load_entries().keys()


async def test_second_seed_keeps_every_id(session, seeded_catalogue):
    expected_ids = await fetch_ids_by_slug(session)

    await seed_catalogue(session)

    assert await fetch_ids_by_slug(session) == expected_ids


def test_command_commits_to_the_database_in_the_environment(database_url):
    CliRunner().invoke(cli, ["seed-catalogue"], env={"DATABASE_URL": database_url})

    with psycopg.connect(database_url) as connection:
        [(row_count,)] = connection.execute("SELECT count(*) FROM places")
    assert row_count == len(load_entries())
