"""Translates a search query into SQL conditions."""

from collections import Counter
from collections.abc import Sequence
from itertools import chain

from sqlalchemy import ColumnElement, cast, false
from sqlalchemy.dialects.postgresql import TSQUERY

from saltbush.places.models import Place
from saltbush.places.names import ABBREVIATIONS, STOP_WORDS, normalise_name, split_words
from saltbush.places.regions import find_region
from saltbush.places.schemas import (
    Category,
    Facilities,
    Facility,
    FilterName,
    PlaceQuery,
    parse_bbox,
)
from saltbush.places.spatial import build_bounds_filter, build_region_filter

type Filter = ColumnElement[bool]

FACILITY_FIELDS = {
    Facility.TOILETS: "has_toilets",
    Facility.DRINKING_WATER: "has_drinking_water",
    Facility.FREE: "is_free",
    Facility.DOGS: "allows_dogs",
    Facility.DIESEL: "has_diesel",
}
SELLS_FUEL = (Place.category == Category.FUEL) | Place.facilities.contains(
    Facilities(has_fuel=True)
)


def build_query_filters(query: PlaceQuery) -> dict[FilterName, Filter]:
    """Returns the condition of each filter that `query` sets, other than its text."""
    filters: dict[FilterName, Filter] = {}
    if query.bbox:
        filters["bbox"] = build_bounds_filter(*parse_bbox(query.bbox))
    if query.facility:
        required = Facilities(**{FACILITY_FIELDS[facility]: True for facility in query.facility})
        filters["facility"] = Place.facilities.contains(required)
    if query.category:
        filters["category"] = Place.category.in_(query.category)
    if query.state:
        filters["state"] = Place.state.in_(query.state)
    return filters


def list_tsquery_terms(phrase: str) -> list[str]:
    """Requires each word of `phrase` as a prefix or, if it is an abbreviation, written out."""
    words = split_words(phrase)
    return [
        f"({word}:* | {ABBREVIATIONS[word].replace(' ', ' & ')})"
        if word in ABBREVIATIONS
        else f"{word}:*"
        for word in words
        # The last word may be unfinished: "in" starts Innamincka.
        if word not in STOP_WORDS or word == words[-1]
    ]


def format_tsquery(alternatives: Sequence[list[str]]) -> str:
    """Requires every term of one of `alternatives`.

    The index is scanned once per occurrence of a term, so shared terms are factored out.
    """
    branches = []
    while alternatives:
        [(term, _)] = Counter(chain.from_iterable(alternatives)).most_common(1)
        remainders = [[x for x in terms if x != term] for terms in alternatives if term in terms]
        branches.append(f"{term} & ({format_tsquery(remainders)})" if all(remainders) else term)
        alternatives = [terms for terms in alternatives if term not in terms]
    return " | ".join(branches)


def build_rank_filters(phrases: Sequence[str]) -> list[Filter]:
    """Returns the ways in which a place can match one of `phrases`, best first."""
    # A phrase that extends another adds no match, only cost.
    shortest_phrases = [phrase for phrase in phrases if phrase[:-1] not in phrases]
    alternatives = [terms for terms in map(list_tsquery_terms, shortest_phrases) if terms]
    if not alternatives:
        return [false()]
    tsquery = cast(format_tsquery(alternatives), TSQUERY)
    return [
        Place.normalised_name.in_([normalise_name(phrase) for phrase in phrases]),
        *(build_region_filter(region) for region in map(find_region, phrases) if region),
        Place.name_keywords.bool_op("@@")(tsquery),
        Place.keywords.bool_op("@@")(tsquery),
    ]
