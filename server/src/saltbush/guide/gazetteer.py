"""Looks up names, whole, partial or misspelt, among the regions and approved places."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass, field

from rapidfuzz.distance import OSA
from sqlalchemy import cast, or_, select
from sqlalchemy.dialects.postgresql import TSQUERY

from saltbush.context import AppContext
from saltbush.guide.spelling import get_max_edit_count
from saltbush.places.filters import Filter
from saltbush.places.models import Place
from saltbush.places.names import normalise_name
from saltbush.places.schemas import Category
from saltbush.places.visibility import build_visibility_filter
from saltbush.planning.candidates import Candidate, fetch_candidates

IS_VISIBLE = build_visibility_filter(is_premium=True)
ROAD_SUFFIXES = (" track", " road", " line", " highway", " route", " run", " way", " trail")
# The importance of an imported village. Hamlets and rest areas lie below it.
MIN_NOTABLE_IMPORTANCE = 26
MIN_FAMOUS_IMPORTANCE = 50
MAX_MATCH_COUNT = 60


def build_name_key(name: str) -> str:
    return normalise_name(name).removeprefix("the ")


def is_prominent(place: Candidate) -> bool:
    is_town = place.category is Category.TOWN
    return place.importance >= (MIN_NOTABLE_IMPORTANCE if is_town else MIN_FAMOUS_IMPORTANCE)


def count_edits(phrase: str, name: str) -> int:
    """Returns the edits from `phrase` to the whole of `name` or to its first words."""
    word_count = phrase.count(" ") + 1
    short_name = name.removeprefix("the ").removeprefix("lake ").removeprefix("mount ")
    variants = (name.split(), name.split()[:word_count], short_name.split()[:word_count])
    return min(OSA.distance(phrase.replace(" ", ""), "".join(words)) for words in variants)


def select_closest_names(phrase: str, names: Iterable[str]) -> list[str]:
    edit_counts = {name: count_edits(phrase, name) for name in names}
    max_edit_count = min([get_max_edit_count(phrase), *edit_counts.values()])
    return [name for name, edit_count in edit_counts.items() if edit_count <= max_edit_count]


def build_prefix_filter(prefix: str) -> Filter:
    return (Place.normalised_name >= prefix) & (Place.normalised_name < f"{prefix}~")


@dataclass
class Gazetteer:
    """Serves one request and caches its look-ups. Each `phrase` is a `build_name_key` result."""

    context: AppContext
    proposal_places: Sequence[Candidate] = ()
    exact_matches: dict[str, list[Candidate]] = field(default_factory=dict)
    similar_matches: dict[str, list[Candidate]] = field(default_factory=dict)

    async def load_exact_matches(self, phrases: Collection[str]) -> None:
        """Fills `exact_matches` for all of `phrases` with one query."""
        names = [*phrases, *(f"the {phrase}" for phrase in phrases)]
        section_filters = [
            build_prefix_filter(f"{phrase} ")
            for phrase in phrases
            if phrase.endswith(ROAD_SUFFIXES)
        ]
        is_named = or_(Place.normalised_name.in_(names), *section_filters)
        places_by_key = defaultdict(list)
        for place in await fetch_candidates(self.context, IS_VISIBLE, is_named):
            places_by_key[build_name_key(place.base_name)].append(place)
        self.exact_matches |= {phrase: places_by_key[phrase] for phrase in phrases}

    async def find_exact_places(self, phrase: str) -> list[Candidate]:
        if phrase not in self.exact_matches:
            await self.load_exact_matches([phrase])
        return self.exact_matches[phrase]

    async def find_similar_places(self, phrase: str) -> list[Candidate]:
        """Returns the places whose name, or its first words, is fewest edits from `phrase`."""
        if phrase not in self.similar_matches:
            is_town = Place.category == Category.TOWN
            is_comparable = or_(
                Place.slug.is_not(None),
                build_prefix_filter(phrase[:3]),
                build_prefix_filter(phrase[:1]) & is_town,
            )
            async with self.context.session_factory() as session:
                names = await session.scalars(
                    select(Place.normalised_name).where(IS_VISIBLE, is_comparable).distinct()
                )
            is_closest = Place.normalised_name.in_(select_closest_names(phrase, names))
            self.similar_matches[phrase] = await fetch_candidates(
                self.context, IS_VISIBLE, is_closest, limit=MAX_MATCH_COUNT
            )
        return self.similar_matches[phrase]

    async def find_park_places(self, phrase: str) -> list[Candidate]:
        """Returns the places in the park whose name starts with `phrase`."""
        return await fetch_candidates(
            self.context,
            IS_VISIBLE,
            Place.keywords.bool_op("@@")(cast(" & ".join(phrase.split()), TSQUERY)),
            Place.park_name.regexp_match(rf"^{phrase.replace(' ', r'\W+')}\M", flags="i"),
            Place.track.is_(None),
            limit=MAX_MATCH_COUNT,
        )

    def find_proposal_places(self, phrase: str) -> list[Candidate]:
        """Returns the current proposal's stops that `phrase` names, even in part."""
        keys = {place: build_name_key(place.base_name) for place in self.proposal_places}
        matching_keys = (
            [key for key in keys.values() if key == phrase]
            or [key for key in keys.values() if f" {phrase} " in f" {key} "]
            or select_closest_names(phrase, keys.values())
        )
        return [place for place, key in keys.items() if key in matching_keys]
