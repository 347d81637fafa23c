"""Merges the objects of an extract that describe one place, such as a node and its outline."""

from collections.abc import Sequence
from dataclasses import replace

from saltbush.geo import measure_distance_km
from saltbush.geodata.places.attributes import has_generic_name
from saltbush.geodata.places.reader import Feature
from saltbush.places.duplicates import (
    MATCH_RADIUS_KM,
    get_distinctive_words,
    get_match_key,
    is_adjacent_name_variant,
)
from saltbush.places.indexes import PointIndex
from saltbush.places.schemas import Category

# Two stations of one brand can be a block apart.
FUEL_RADIUS_KM = 0.1
UNNAMED_RADIUS_KM = 0.4
# A locality is often mapped both at its settlement and at the middle of its district.
TOWN_RADIUS_KM = 15


def is_duplicate(feature: Feature, other: Feature) -> bool:
    distance_km = measure_distance_km(feature, other)
    if feature.category is Category.FUEL and distance_km > FUEL_RADIUS_KM:
        return False
    if has_generic_name(other):
        return feature.category is other.category and distance_km <= UNNAMED_RADIUS_KM
    match_key = get_match_key(feature.category, feature.name)
    if match_key == get_match_key(other.category, other.name):
        return True
    # A town's pubs and its rest area are named after it too, yet are separate places.
    has_comparable_name = feature.kind is other.kind and feature.category is not Category.OTHER
    return has_comparable_name and is_adjacent_name_variant(feature, other)


def get_merge_order(feature: Feature) -> tuple[bool, int, int, str]:
    """Sorts a whole place before its sections, whose names are longer or generic."""
    is_generic = has_generic_name(feature)
    word_count = 0 if is_generic else len(get_distinctive_words(feature.name))
    return is_generic, -feature.kind.importance, word_count, feature.reference


def merge_duplicates(features: Sequence[Feature]) -> list[Feature]:
    """Keeps the best-named feature of each group, with the tags that only the others have."""
    index = PointIndex(features)
    visited: set[Feature] = set()
    merged_features = []
    for feature in sorted(features, key=get_merge_order):
        if feature in visited:
            continue
        visited.add(feature)
        tags = feature.tags
        radius_km = TOWN_RADIUS_KM if feature.category is Category.TOWN else MATCH_RADIUS_KM
        for other in index.find_within(feature, radius_km):
            if other not in visited and is_duplicate(feature, other):
                visited.add(other)
                tags = {**other.tags, **tags}
        merged_features.append(replace(feature, tags=tags))
    return merged_features
