"""Alembic environment. A caller may pass `database_url` in the config's attributes."""

from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from saltbush.database import Base, parse_database_url
from saltbush.settings import DatabaseSettings

# The API imports every domain, which registers every table in Base.metadata.
import_module("saltbush.api")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
