"""Creates, migrates and drops the development and test databases."""

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

from dev.options import SERVER_DIRECTORY


def connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot connect to PostgreSQL. Start it, or set DATABASE_URL. ({reason})"
        ) from None


def get_database_name(database_url: str) -> str:
    database_name = conninfo_to_dict(database_url).get("dbname")
    if not database_name:
        raise SystemExit("DATABASE_URL names no database. Append one, such as /saltbush.")
    return str(database_name)


def create_database_if_missing(database_url: str) -> None:
    with connect_to_server(database_url) as connection:
        name = get_database_name(database_url)
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        try:
            connection.execute(statement.format(sql.Identifier(name)))
        except psycopg.errors.InsufficientPrivilege:
            raise SystemExit(
                f"The role in DATABASE_URL cannot create database {name!r}. Grant it CREATEDB."
            ) from None


def drop_database(database_url: str) -> None:
    with connect_to_server(database_url) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(get_database_name(database_url))))


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    create_database_if_missing(database_url)
    command.upgrade(create_alembic_config(database_url), "head")
