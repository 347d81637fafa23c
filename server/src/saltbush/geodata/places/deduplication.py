"""Merges the objects of an extract that describe one place, such as a node and its outline."""

from collections.abc import Sequence
from dataclasses import replace

from saltbush.geo import measure_distance_km
from saltbush.geodata.places.attributes import has_generic_name
from saltbush.geodata.places.indexes import PointIndex
from saltbush.geodata.places.reader import Feature
from saltbush.places.duplicates import MATCH_RADIUS_KM, get_match_key
from saltbush.places.schemas import Category

# Two stations of one brand can be a block apart.
FUEL_RADIUS_KM = 0.1
UNNAMED_RADIUS_KM = 0.4
# A locality is often mapped both at its settlement and at the middle of its district.
TOWN_RADIUS_KM = 15


def is_duplicate(feature: Feature, other: Feature) -> bool:
    distance_km = measure_distance_km(feature, other)
    if feature.kind.category is Category.FUEL and distance_km > FUEL_RADIUS_KM:
        return False
    if has_generic_name(other):
        return feature.kind.category is other.kind.category and distance_km <= UNNAMED_RADIUS_KM
    match_key = get_match_key(feature.kind.category, feature.name)
    return match_key == get_match_key(other.kind.category, other.name)


def merge_duplicates(features: Sequence[Feature]) -> list[Feature]:
    """Keeps the best-named feature of each group, with the tags that only the others have."""
    index = PointIndex(features)
    visited: set[Feature] = set()
    merged_features = []
    for feature in sorted(
        features,
        key=lambda feature: (
            has_generic_name(feature),
            -feature.kind.importance,
            feature.reference,
        ),
    ):
        if feature in visited:
            continue
        visited.add(feature)
        tags = feature.tags
        radius_km = TOWN_RADIUS_KM if feature.kind.category is Category.TOWN else MATCH_RADIUS_KM
        for other in index.find_within(feature, radius_km):
            if other not in visited and is_duplicate(feature, other):
                visited.add(other)
                tags = {**other.tags, **tags}
        merged_features.append(replace(feature, tags=tags))
    return merged_features
