"""Translates the text of a search into SQL conditions."""

import re
from collections import Counter, defaultdict
from collections.abc import Sequence
from enum import IntEnum, auto
from itertools import chain, islice, product

from sqlalchemy import cast, false, or_, true
from sqlalchemy.dialects.postgresql import TSQUERY

from saltbush.places.aliases import NICKNAMES, list_spellings
from saltbush.places.filters import Filter
from saltbush.places.models import Place
from saltbush.places.names import STOP_WORDS, split_words
from saltbush.places.qualifiers import build_qualifier_filter, find_qualifiers, remove_qualifiers
from saltbush.places.regions import REGIONS, find_region
from saltbush.places.spatial import build_region_filter

MAX_NAME_SPELLING_COUNT = 16
REGION_FILTERS = {region.id: build_region_filter(region) for region in REGIONS}
INITIALS_SEPARATOR = re.compile(r"(?<=\b[a-z])[./](?=[a-z]\b)", re.IGNORECASE)
# A postcode, the country, or "near me".
IGNORED_SUFFIX = re.compile(
    r"( (08|[2-7]\d)\d\d|(?<!south)(?<!west)(?<!western)(?<!of) australia| near me| nearby)+$"
)


class Match(IntEnum):
    """The ways in which a place can match a phrase, best first."""

    EXACT_NAME = auto()
    REGION = auto()
    NAME_WORDS = auto()
    KEYWORDS = auto()


def parse_phrase(text: str) -> str:
    """Returns the words to search for: "Broome, W.A. 6725" gives "broome wa"."""
    return IGNORED_SUFFIX.sub("", " ".join(split_words(INITIALS_SEPARATOR.sub("", text))))


def list_name_spellings(phrase: str) -> list[str]:
    word_lists = product(*map(list_spellings, phrase.split()))
    spellings = [" ".join(words) for words in islice(word_lists, MAX_NAME_SPELLING_COUNT)]
    # Some names are written as one word, such as Threeways.
    return [*spellings, phrase.replace(" ", "")]


def format_tsquery_term(word: str) -> str:
    """Requires `word` as a prefix, or another of its spellings in full."""
    others = [each.replace(" ", " & ") for each in list_spellings(word) if each != word]
    return f"({' | '.join([f'{word}:*', *others])})"


def list_tsquery_terms(phrase: str) -> list[str]:
    # The last word may be unfinished: "in" starts Innamincka.
    *words, last_word = phrase.split()
    searched_words = [*(word for word in words if word not in STOP_WORDS), last_word]
    return [format_tsquery_term(word) for word in searched_words]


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


def build_match_filters(phrases: Sequence[str]) -> dict[Match, Filter]:
    """Returns the conditions under which a place matches one of `phrases` as written."""
    if not all(phrases):
        return {Match.KEYWORDS: true()}
    phrases = [*phrases, *(NICKNAMES[phrase] for phrase in phrases if phrase in NICKNAMES)]
    names = [name for phrase in phrases for name in list_name_spellings(phrase)]
    # A phrase that extends another adds no match, only cost.
    shortest_phrases = [phrase for phrase in phrases if phrase[:-1] not in phrases]
    tsquery = cast(format_tsquery([list_tsquery_terms(each) for each in shortest_phrases]), TSQUERY)
    filters: dict[Match, Filter] = {
        Match.EXACT_NAME: Place.normalised_name.in_(names),
        Match.NAME_WORDS: Place.name_keywords.bool_op("@@")(tsquery),
        Match.KEYWORDS: Place.keywords.bool_op("@@")(tsquery),
    }
    if region_ids := {region.id for region in map(find_region, names) if region}:
        filters[Match.REGION] = or_(*(REGION_FILTERS[region_id] for region_id in region_ids))
    return filters


def build_rank_filters(phrases: Sequence[str]) -> list[Filter]:
    """Returns one condition per `Match`, best first.

    A phrase is read both with and without qualifiers, because Mount Victoria is in NSW.
    """
    if not phrases:
        return [false()]
    filters = build_match_filters(phrases)
    remainders_by_qualifiers = defaultdict(list)
    for phrase in phrases:
        if qualifiers := find_qualifiers(phrase):
            remainders_by_qualifiers[qualifiers].append(remove_qualifiers(phrase))
    for qualifiers, remainders in remainders_by_qualifiers.items():
        for match, condition in build_match_filters(remainders).items():
            qualified_condition = condition & build_qualifier_filter(qualifiers)
            filters[match] = filters.get(match, false()) | qualified_condition
    return [filters[match] for match in sorted(filters)]
