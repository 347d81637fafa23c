"""Derives the stored columns of a place from its attributes."""

from collections.abc import Iterable
from typing import Any

from saltbush.geo import State
from saltbush.places.names import normalise_name
from saltbush.places.regions import find_regions_containing, get_landscape
from saltbush.places.schemas import Category, PlaceAttributes

STATE_NAMES = {
    State.NSW: "New South Wales",
    State.VIC: "Victoria",
    State.QLD: "Queensland",
    State.WA: "Western Australia",
    State.SA: "South Australia",
    State.TAS: "Tasmania",
    State.NT: "Northern Territory",
    State.ACT: "Australian Capital Territory",
}
CATEGORY_KEYWORDS = {
    Category.CAMPSITE: "camps campsites campgrounds camping",
    Category.TRACK: "4wd 4x4 tracks",
    Category.LOOKOUT: "lookouts",
    Category.SWIMMING: "swimming",
    Category.FUEL: "fuel petrol servo",
    Category.TOWN: "towns",
    Category.OTHER: "",
}


def join_keywords(phrases: Iterable[str | None]) -> str:
    """Returns the distinct normalised words of `phrases` as a tsvector literal."""
    return " ".join(sorted(set(normalise_name(" ".join(filter(None, phrases))).split())))


def build_place_columns(attributes: PlaceAttributes) -> dict[str, Any]:
    """Returns the `Place` columns for `attributes`, with its landscape and search keywords."""
    region_names = [
        name
        for region in find_regions_containing(attributes)
        if attributes.state in region.states
        for name in (region.name, *region.aliases)
    ]
    return {name: getattr(attributes, name) for name in PlaceAttributes.model_fields} | {
        "landscape": get_landscape(attributes, attributes.is_coastal),
        "normalised_name": normalise_name(attributes.name),
        "name_keywords": join_keywords([attributes.name]),
        "keywords": join_keywords(
            [
                attributes.name,
                attributes.park_name,
                attributes.nearest_town,
                attributes.state,
                STATE_NAMES[attributes.state],
                CATEGORY_KEYWORDS[attributes.category],
                "free" if attributes.facilities.is_free else None,
                "diesel" if attributes.facilities.has_diesel else None,
                *region_names,
            ]
        ),
    }
