"""Interprets the OpenStreetMap tags of a place."""

import re
from collections.abc import Mapping
from dataclasses import dataclass

from saltbush.places.schemas import Category, Facilities

type Tags = Mapping[str, str]


@dataclass(frozen=True)
class Kind:
    """A kind of place: the objects tagged `key=value` whose name matches `name_pattern`."""

    key: str
    value: str
    category: Category
    label: str
    importance: int
    name_pattern: str = r"\w"


# An empty pattern also admits unnamed objects.
ANY_NAME = ""
SWIMMING_NAME = "swimming hole|hot spring|thermal (pool|spring)|(bore|artesian) bath"
NATURAL_POOL_NAME = f"{SWIMMING_NAME}|rock ?(pool|hole)|water ?hole|natural spring|ocean|tidal"

# The first match wins.
KINDS = [
    Kind("place", "city", Category.TOWN, "City", 42),
    Kind("place", "town", Category.TOWN, "Town", 36),
    Kind("place", "village", Category.TOWN, "Small town", 26),
    Kind("place", "hamlet", Category.TOWN, "Locality", 8),
    Kind("amenity", "fuel", Category.FUEL, "Roadhouse", 24, "road ?house"),
    Kind("amenity", "fuel", Category.FUEL, "Fuel", 12, ANY_NAME),
    Kind("tourism", "camp_site", Category.CAMPSITE, "Rest area", 12, "rest (area|stop)|parking"),
    Kind("tourism", "camp_site", Category.CAMPSITE, "Campsite", 30, ANY_NAME),
    Kind("tourism", "caravan_site", Category.CAMPSITE, "Caravan park", 22, ANY_NAME),
    Kind("natural", "hot_spring", Category.SWIMMING, "Hot spring", 38),
    Kind("leisure", "swimming_area", Category.SWIMMING, "Swimming spot", 32, ANY_NAME),
    Kind("leisure", "bathing_place", Category.SWIMMING, "Swimming spot", 32, ANY_NAME),
    Kind("leisure", "swimming_pool", Category.SWIMMING, "Swimming spot", 26, NATURAL_POOL_NAME),
    Kind("tourism", "attraction", Category.SWIMMING, "Swimming spot", 34, SWIMMING_NAME),
    Kind("natural", "beach", Category.SWIMMING, "Beach", 28),
    Kind("tourism", "viewpoint", Category.LOOKOUT, "Lookout", 30),
    Kind("waterway", "waterfall", Category.OTHER, "Waterfall", 28),
    Kind("natural", "gorge", Category.OTHER, "Gorge", 28),
    Kind("natural", "cave_entrance", Category.OTHER, "Cave", 20),
    Kind("historic", "ruins", Category.OTHER, "Ruins", 22),
    Kind("man_made", "lighthouse", Category.OTHER, "Lighthouse", 24),
    Kind("tourism", "attraction", Category.OTHER, "Point of interest", 20),
    Kind("tourism", "picnic_site", Category.OTHER, "Picnic area", 12),
    Kind("amenity", "pub", Category.OTHER, "Pub", 10),
]

RESTRICTED_ACCESS_VALUES = {"private", "no", "members", "military", "forestry", "agricultural"}
EXCLUDING_TAGS = {
    ("abandoned", "yes"),
    ("attraction", "animal"),
    ("disused", "yes"),
    ("group_only", "yes"),
    ("opening_hours", "closed"),
    ("permanent_camping", "only"),
    ("scout", "yes"),
}
UNAVAILABLE_NAME = re.compile(r"\b(closed|private)\b", re.IGNORECASE)
EXCLUDED_NAMES = {
    Category.CAMPSITE: re.compile(
        r"\b(scouts?|cub|girl guides?|no camping|former)\b", re.IGNORECASE
    ),
    Category.FUEL: re.compile(
        r"\b(marina|air bp|avgas|aviation|former|disused|lpg$)\b", re.IGNORECASE
    ),
    Category.SWIMMING: re.compile(r"\b(school|aquatic|ruins|no swimming)\b", re.IGNORECASE),
    # Zoo enclosures and warning signs are often tagged as attractions.
    Category.OTHER: re.compile(
        r"^(dingo|emu|kangaroo|koala|tasmanian devil|wombat|steep track)e?s?$", re.IGNORECASE
    ),
}
TRUE_VALUES = {"yes", "customers", "hot", "cold", "leashed", "unleashed", "treated", "recommended"}
FALSE_VALUES = {"no", "boil", "untreated"}


def is_public(tags: Tags) -> bool:
    return (
        tags.get("access") not in RESTRICTED_ACCESS_VALUES
        and EXCLUDING_TAGS.isdisjoint(tags.items())
        and not UNAVAILABLE_NAME.search(tags.get("name", ""))
    )


def find_kind(tags: Tags) -> Kind | None:
    """Returns the kind of place that `tags` describe, or None if it is of no use to a traveller."""
    name = tags.get("name", "")
    for kind in KINDS:
        if tags.get(kind.key) == kind.value and re.search(kind.name_pattern, name, re.IGNORECASE):
            excluded_name = EXCLUDED_NAMES.get(kind.category)
            is_excluded = not is_public(tags) or (excluded_name and excluded_name.search(name))
            return None if is_excluded else kind
    return None


def parse_boolean(value: str | None) -> bool | None:
    """Returns None for a missing or inconclusive `value`."""
    if value in TRUE_VALUES:
        return True
    return False if value in FALSE_VALUES else None


def parse_facilities(tags: Tags) -> Facilities:
    has_fee = parse_boolean(tags.get("fee"))
    return Facilities(
        has_toilets=parse_boolean(tags.get("toilets")),
        has_drinking_water=parse_boolean(tags.get("drinking_water")),
        has_showers=parse_boolean(tags.get("shower")),
        is_free=None if has_fee is None else not has_fee,
        allows_dogs=parse_boolean(tags.get("dog")),
        has_fuel=True if tags.get("amenity") == "fuel" else None,
        has_diesel=parse_boolean(tags.get("fuel:diesel")),
        requires_four_wheel_drive=parse_boolean(tags.get("4wd_only")),
    )
