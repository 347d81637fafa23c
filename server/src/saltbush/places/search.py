"""Finds, ranks and pages places."""

from collections.abc import Awaitable, Callable, Collection
from itertools import combinations
from typing import NamedTuple, Self
from uuid import UUID

from sqlalchemy import desc, not_, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.places.filters import Filter, build_query_filters
from saltbush.places.models import Place
from saltbush.places.names import normalise_name
from saltbush.places.regions import find_region
from saltbush.places.schemas import (
    FilterName,
    PagedPlaceQuery,
    PlacePage,
    PlacePin,
    PlacePins,
    PlaceQuery,
    PlaceRead,
)
from saltbush.places.text_filters import build_rank_filters, parse_phrase
from saltbush.places.typos import find_corrections, find_unknown_word
from saltbush.places.visibility import build_visibility_filter

MAX_PIN_COUNT = 1000
MIN_SELECTIVE_LENGTH = 2
IMPORTANCE_COLUMNS = (Place.importance, Place.id)
RATING_COLUMNS = (Place.rating_avg, *IMPORTANCE_COLUMNS)


class Cursor(NamedTuple):
    """The sort key of a result."""

    rank: int
    rating_avg: float
    importance: int
    place_id: UUID

    @classmethod
    def parse(cls, text: str) -> Self:
        rank, rating_avg, importance, place_id = text.split("_")
        return cls(int(rank), float(rating_avg), int(importance), UUID(place_id))

    def __str__(self) -> str:
        return f"{self.rank}_{self.rating_avg}_{self.importance}_{self.place_id.hex}"


class PlaceSearch:
    """One search. Results are ordered by how well the text matches (rank), then by importance."""

    def __init__(self, session: AsyncSession, query: PlaceQuery, *, is_premium: bool) -> None:
        self.session = session
        self.phrase = parse_phrase(query.q)
        self.visibility_filter = build_visibility_filter(is_premium=is_premium)
        self.query_filters = build_query_filters(query)
        # Text with no word, such as "!!!", matches nothing. Blank text matches everything.
        is_wordless = bool(query.q.strip()) and not self.phrase
        self.rank_filters = build_rank_filters([] if is_wordless else [self.phrase])

    def get_filters(self, omitted_names: Collection[FilterName] = ()) -> list[Filter]:
        kept_names = [name for name in self.query_filters if name not in omitted_names]
        return [self.visibility_filter, *(self.query_filters[name] for name in kept_names)]

    async def has_match(self, omitted_names: Collection[FilterName]) -> bool:
        matches = select(Place.id).where(*self.get_filters(omitted_names), or_(*self.rank_filters))
        # Without MATERIALIZED, PostgreSQL expects an early match and scans the whole table.
        statement = select(matches.cte().prefix_with("MATERIALIZED")).limit(1)
        return await self.session.scalar(statement) is not None

    async def fetch_with_correction[Item](
        self, fetch_items: Callable[[], Awaitable[list[Item]]]
    ) -> list[Item]:
        """Corrects a typo if the text matches no place even without the other filters."""
        phrase = normalise_name(self.phrase)
        unknown_word = await find_unknown_word(self.session, phrase)
        if unknown_word is None:
            items = await fetch_items()
            if items or await self.has_match(omitted_names=self.query_filters):
                return items
        corrections = await find_corrections(self.session, phrase, unknown_word)
        self.rank_filters = build_rank_filters(corrections)
        return await fetch_items()

    async def find_blocking_filters(self) -> list[FilterName]:
        """Returns the fewest filters whose removal gives a match."""
        for filter_count in range(1, len(self.query_filters) + 1):
            for names in combinations(self.query_filters, filter_count):
                if await self.has_match(omitted_names=names):
                    return list(names)
        return []

    async def fetch_places(self, query: PagedPlaceQuery) -> list[tuple[Cursor, Place]]:
        """Returns a page and one more result. Each rank is its own query, so an index serves it."""
        after = Cursor.parse(query.cursor) if query.cursor else None
        is_by_rating = query.sort == "rating"
        rank_filters = [or_(*self.rank_filters)] if is_by_rating else self.rank_filters
        sort_columns = RATING_COLUMNS if is_by_rating else IMPORTANCE_COLUMNS
        # Adding 0 stops PostgreSQL from scanning the sort index until it has a page of matches,
        # which reads most of the table for the name of a minor place, such as a fuel brand.
        is_selective = len(self.phrase) >= MIN_SELECTIVE_LENGTH and not find_region(self.phrase)
        order_columns = (sort_columns[0] + 0, *sort_columns[1:]) if is_selective else sort_columns
        results: list[tuple[Cursor, Place]] = []
        for rank in range(after.rank if after else 0, len(rank_filters)):
            statement = (
                select(Place)
                .where(*self.get_filters(), rank_filters[rank], *map(not_, rank_filters[:rank]))
                .order_by(*map(desc, order_columns))
                .limit(query.limit + 1 - len(results))
            )
            if after and rank == after.rank:
                statement = statement.where(tuple_(*sort_columns) < after[-len(sort_columns) :])
            for place in await self.session.scalars(statement):
                results.append((Cursor(rank, place.rating_avg, place.importance, place.id), place))
            if len(results) > query.limit:
                break
        return results

    async def fetch_pins(self, limit: int) -> list[PlacePin]:
        rows = await self.session.execute(
            select(Place.id, Place.name, Place.category, Place.lat, Place.lng)
            .where(*self.get_filters(), or_(*self.rank_filters))
            .order_by(*map(desc, IMPORTANCE_COLUMNS))
            .limit(limit)
        )
        return [PlacePin.model_validate(row) for row in rows]


async def search_places(
    session: AsyncSession, query: PagedPlaceQuery, *, is_premium: bool
) -> PlacePage:
    search = PlaceSearch(session, query, is_premium=is_premium)
    results = await search.fetch_with_correction(lambda: search.fetch_places(query))
    return PlacePage(
        items=[PlaceRead.model_validate(place) for _, place in results[: query.limit]],
        next_cursor=str(results[query.limit - 1][0]) if len(results) > query.limit else None,
        blocking_filters=[] if results or query.cursor else await search.find_blocking_filters(),
    )


async def search_pins(session: AsyncSession, query: PlaceQuery, *, is_premium: bool) -> PlacePins:
    """Returns the positions of the `MAX_PIN_COUNT` most important matches."""
    search = PlaceSearch(session, query, is_premium=is_premium)
    pins = await search.fetch_with_correction(lambda: search.fetch_pins(MAX_PIN_COUNT + 1))
    return PlacePins(items=pins[:MAX_PIN_COUNT], is_truncated=len(pins) > MAX_PIN_COUNT)
