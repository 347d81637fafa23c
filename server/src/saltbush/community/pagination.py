"""Keyset pagination, whose cost does not depend on the number of rows."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from typing import Any

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from saltbush.community.models import SharedItinerary
from saltbush.community.schemas import FeedSort, PageQuery
from saltbush.errors import ApiError
from saltbush.places.models import Place

type SortColumns = Sequence[InstrumentedAttribute[Any]]


def get_sort_columns(model: type[Place | SharedItinerary], sort: FeedSort) -> SortColumns:
    if sort is FeedSort.NEWEST:
        return [model.created_at, model.id]
    return [model.rating_avg, model.rating_count, model.id]


def encode_cursor(row: object, columns: SortColumns) -> str:
    return urlsafe_b64encode(to_json([getattr(row, column.key) for column in columns])).decode()


def decode_cursor(cursor: str, columns: SortColumns) -> tuple[object, ...]:
    try:
        values = TypeAdapter(list[object]).validate_json(urlsafe_b64decode(cursor))
        return tuple(
            TypeAdapter(column.type.python_type).validate_python(value)
            for column, value in zip(columns, values, strict=True)
        )
    except ValueError:
        raise ApiError(422, "invalid_request", "query.cursor: not a cursor of this list") from None


async def fetch_page[Row](
    session: AsyncSession,
    statement: Select[Row],
    columns: SortColumns,
    query: PageQuery,
    *,
    is_ascending: bool = False,
) -> tuple[Sequence[Row], str | None]:
    """Returns one page of `statement`, ordered by the unique key `columns`, and the next cursor."""
    if query.cursor:
        key, cursor_key = tuple_(*columns), decode_cursor(query.cursor, columns)
        statement = statement.where(key > cursor_key if is_ascending else key < cursor_key)
    ordering = [column.asc() if is_ascending else column.desc() for column in columns]
    rows = (await session.scalars(statement.order_by(*ordering).limit(query.limit + 1))).all()
    if len(rows) <= query.limit:
        return rows, None
    return rows[:-1], encode_cursor(rows[-2], columns)
