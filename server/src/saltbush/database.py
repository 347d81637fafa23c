"""The declarative base and the connection pool."""

from datetime import datetime
from enum import Enum

import sqlalchemy as sa
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

POOL_SIZE = 15
# Below the app's request timeout of 10 s, so that an overloaded server still answers with a 503.
POOL_TIMEOUT_S = 8
# These libpq parameters detect a database host that fails without closing its connections.
CONNECTION_PARAMETERS = {
    "connect_timeout": "5",
    "keepalives_idle": "10",
    "keepalives_interval": "5",
    "keepalives_count": "3",
    "tcp_user_timeout": "25000",
}


class Base(DeclarativeBase):
    metadata = sa.MetaData(
        naming_convention={
            "ix": "ix_%(column_0_N_label)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: sa.Text,
            float: sa.Double,
            datetime: sa.DateTime(timezone=True),
            Enum: sa.Enum(
                Enum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


def parse_database_url(database_url: str) -> sa.URL:
    """Returns `database_url` with the psycopg driver, and `CONNECTION_PARAMETERS` as defaults."""
    url = sa.make_url(database_url)
    return url.set(drivername="postgresql+psycopg", query={**CONNECTION_PARAMETERS, **url.query})


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(database_url),
        pool_size=POOL_SIZE,
        # An overflow connection is closed after use, which costs a PostgreSQL process each time.
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_S,
        pool_pre_ping=True,
        # A prepared statement gets one plan for every bounding box, which is slow for some sizes.
        connect_args={"prepare_threshold": None},
        # Keeps users' notes, addresses and tokens out of logged errors.
        hide_parameters=True,
    )


async def release_connection(session: AsyncSession) -> None:
    """Commits `session`, so that a slow call after this occupies no connection of the pool."""
    await session.commit()
