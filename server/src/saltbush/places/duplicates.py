"""Decides whether two records describe the same place."""

import re
from collections.abc import Iterable
from typing import Protocol

import shapely

from saltbush.geo import Position, measure_distance_km
from saltbush.places.indexes import PointIndex
from saltbush.places.models import Place
from saltbush.places.names import normalise_name
from saltbush.places.regions import KM_PER_DEGREE
from saltbush.places.schemas import Category, PlaceAttributes

type PlaceRecord = Place | PlaceAttributes
type MatchKey = tuple[Category, str]

MATCH_RADIUS_KM = 2
TRACK_MATCH_RADIUS_KM = 20
NAME_VARIANT_RADIUS_KM = 0.3
# A gorge is a lookout to one source and a swimming hole to another; a camp is never its town.
SIGHT_CATEGORIES = {Category.LOOKOUT, Category.SWIMMING, Category.OTHER}
CAMPSITE_SUFFIX = re.compile(r" (bush )?camp(ing)? ?(grounds?|sites?|area)?( and picnic area)?$")
# Sources disagree on these words: "Polblue Campground" is also "Polblue Camping Area".
GENERIC_WORDS = {"the", "camp", "campground", "camping", "area", "lookout", "roadhouse"}


class NamedPosition(Position, Protocol):
    @property
    def name(self) -> str: ...

    @property
    def category(self) -> Category: ...


def get_distinctive_words(name: str) -> set[str]:
    return set(normalise_name(name).split()) - GENERIC_WORDS


def is_adjacent_name_variant(place: NamedPosition, other: NamedPosition) -> bool:
    """Returns whether one of two neighbours has every distinctive word of the other's name."""
    if (
        place.category is not other.category
        or measure_distance_km(place, other) > NAME_VARIANT_RADIUS_KM
    ):
        return False
    words, other_words = sorted(map(get_distinctive_words, (place.name, other.name)), key=len)
    return bool(words) and words <= other_words


def get_match_key(category: Category, name: str) -> MatchKey:
    """Returns `category` and `name`, less what sources commonly disagree on."""
    base_name = name.partition(":")[0] if category is Category.TRACK else name
    match_name = normalise_name(base_name).removeprefix("the ")
    if category is Category.CAMPSITE:
        match_name = CAMPSITE_SUFFIX.sub("", match_name)
    return Category.OTHER if category in SIGHT_CATEGORIES else category, match_name


def is_within_match_radius(place: PlaceRecord, candidate: PlaceRecord) -> bool:
    if place.track:
        line = shapely.LineString([(point.lng, point.lat) for point in place.track.points])
        distance_degrees = line.distance(shapely.Point(candidate.lng, candidate.lat))
        return distance_degrees * KM_PER_DEGREE <= TRACK_MATCH_RADIUS_KM
    return measure_distance_km(place, candidate) <= MATCH_RADIUS_KM


def is_same_place(place: PlaceRecord, candidate: PlaceRecord) -> bool:
    match_key = get_match_key(place.category, place.name)
    if match_key == get_match_key(candidate.category, candidate.name):
        return is_within_match_radius(place, candidate)
    return is_adjacent_name_variant(place, candidate)


def get_search_radius_km(place: PlaceRecord) -> float:
    """Returns a radius around `place` that holds all of its possible duplicates."""
    return place.track.length_km + TRACK_MATCH_RADIUS_KM if place.track else MATCH_RADIUS_KM


class DuplicateIndex[Candidate: PlaceRecord]:
    def __init__(self, candidates: Iterable[Candidate]) -> None:
        self.by_position = PointIndex(candidates)
        self.by_reference: dict[str | None, Candidate] = {
            candidate.osm_reference: candidate
            for candidate in self.by_position.items
            if candidate.osm_reference
        }

    def find_duplicates(self, place: PlaceRecord) -> list[Candidate]:
        """Returns the candidate with the OSM reference of `place`, then its nearest namesakes."""
        referenced = self.by_reference.get(place.osm_reference)
        namesakes = [
            candidate
            for candidate in self.by_position.find_within(place, get_search_radius_km(place))
            if candidate is not referenced and is_same_place(place, candidate)
        ]
        namesakes.sort(key=lambda candidate: measure_distance_km(place, candidate))
        return [referenced, *namesakes] if referenced else namesakes
