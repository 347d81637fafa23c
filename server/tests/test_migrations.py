from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from dev.database import create_alembic_config
from saltbush.database import Base, parse_database_url


def find_schema_differences(database_url):
    engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
    with engine.connect() as connection:
        return compare_metadata(MigrationContext.configure(connection), Base.metadata)


def test_migrations_match_the_models(database_url):
    assert find_schema_differences(database_url) == []


def test_migrations_are_reversible(database_url):
    config = create_alembic_config(database_url)

    command.downgrade(config, "base")
    command.upgrade(config, "head")

    assert find_schema_differences(database_url) == []
