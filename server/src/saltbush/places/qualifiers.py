"""Words of a search that describe a place instead of naming it, such as "dog friendly"."""

import re
from collections.abc import Iterable

from sqlalchemy import and_

from saltbush.places.aliases import STATES_BY_NAME
from saltbush.places.filters import SELLS_FUEL, Filter
from saltbush.places.models import Place
from saltbush.places.names import STOP_WORDS
from saltbush.places.schemas import Category, Facilities

FEATURE_FILTERS: dict[str, Filter] = {
    **dict.fromkeys(
        ["camp ground", "camp site", "camp spot", "camping area", "camping ground", "camping spot"],
        Place.category == Category.CAMPSITE,
    ),
    **dict.fromkeys(["swimming hole", "swimming spot"], Place.category == Category.SWIMMING),
    "look out": Place.category == Category.LOOKOUT,
    **dict.fromkeys(
        ["fuel station", "fuel stop", "gas station", "petrol station", "service station"],
        SELLS_FUEL,
    ),
    **dict.fromkeys(["fuel", "petrol", "servo"], SELLS_FUEL),
    # Most stations have no record of which fuels they sell.
    "diesel": SELLS_FUEL & ~Place.facilities.contains(Facilities(has_diesel=False)),
    **dict.fromkeys(
        ["dog friendly", "pet friendly"], Place.facilities.contains(Facilities(allows_dogs=True))
    ),
    "drinking water": Place.facilities.contains(Facilities(has_drinking_water=True)),
    "shower": Place.facilities.contains(Facilities(has_showers=True)),
    "toilet": Place.facilities.contains(Facilities(has_toilets=True)),
}
QUALIFIER_FILTERS = FEATURE_FILTERS | {
    name: Place.state == state for name, state in STATES_BY_NAME.items()
}
# A feature may be plural and stand anywhere. A state ends the phrase.
QUALIFIER = re.compile(rf"\b({'|'.join(FEATURE_FILTERS)})s?\b|\b({'|'.join(STATES_BY_NAME)})$")


def find_qualifiers(phrase: str) -> tuple[str, ...]:
    return tuple(feature or state for feature, state in QUALIFIER.findall(phrase))


def remove_qualifiers(phrase: str) -> str:
    """Also removes the stop words, so that "toilets near marree" gives the name "marree"."""
    return " ".join(word for word in QUALIFIER.sub("", phrase).split() if word not in STOP_WORDS)


def build_qualifier_filter(qualifiers: Iterable[str]) -> Filter:
    return and_(*(QUALIFIER_FILTERS[qualifier] for qualifier in qualifiers))
