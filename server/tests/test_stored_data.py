"""Rows that an earlier release stored survive every later migration."""

from pathlib import Path
from uuid import UUID

import psycopg
import pytest
from alembic import command

from dev.database import create_alembic_config
from saltbush.auth.models import User
from saltbush.auth.sessions import start_session

DUMP_PATH = Path(__file__).parent / "stored_data" / "migration_0006.sql"
PREMIUM_USER_ID = UUID("a90b8f77-193f-4390-92ee-af7b4ef959fe")


def read_rows(database_url):
    """Returns the table name and the JSON of every row."""
    with psycopg.connect(database_url) as connection:
        tables = connection.execute(
            "SELECT tablename FROM pg_tables"
            " WHERE schemaname = 'public' AND tablename <> 'alembic_version'"
        ).fetchall()
        return [
            (table, row)
            for (table,) in tables
            for (row,) in connection.execute(f'SELECT to_jsonb(t) FROM "{table}" AS t')
        ]


@pytest.fixture
def released_rows(database_url):
    """Loads the dump at migration 0006 and upgrades it. Returns the rows before the upgrade."""
    config = create_alembic_config(database_url)
    command.downgrade(config, "0006")
    with psycopg.connect(database_url) as connection:
        connection.execute(DUMP_PATH.read_bytes())
    rows = read_rows(database_url)
    command.upgrade(config, "head")
    return rows


def test_an_upgrade_keeps_every_column_of_every_row(database_url, released_rows):
    upgraded_rows = read_rows(database_url)

    lost_rows = [
        (table, row)
        for table, row in released_rows
        if not any(name == table and row.items() <= other.items() for name, other in upgraded_rows)
    ]

    assert lost_rows == []


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [
        ("/itineraries/00000000-0000-4000-8000-000000000101", "Fill both tanks"),
        ("/shared-itineraries/50c5f790-6d8c-421f-b2db-5b7018d2baa8", "Blue Rag Range Track"),
        ("/places/6fa85938-fd2c-5f32-943c-dfae39e5f6fe", '"lengthKm":6.1'),
    ],
)
async def test_the_api_reads_a_stored_json_column(
    released_rows, client, context, path, expected_text
):
    async with context.session_factory.begin() as session:
        user = await session.get_one(User, PREMIUM_USER_ID)
        token = (await start_session(session, context.settings, user)).token

    response = await client.get(path, headers={"Authorization": f"Bearer {token}"})

    assert expected_text in response.text
