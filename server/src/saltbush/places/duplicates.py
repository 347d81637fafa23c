"""Decides whether two records describe the same place."""

import re
from collections import defaultdict
from collections.abc import Iterable

import shapely

from saltbush.geo import measure_distance_km
from saltbush.places.models import Place
from saltbush.places.names import normalise_name
from saltbush.places.regions import KM_PER_DEGREE
from saltbush.places.schemas import Category, PlaceAttributes

type PlaceRecord = Place | PlaceAttributes
type MatchKey = tuple[Category, str]

MATCH_RADIUS_KM = 2
TRACK_MATCH_RADIUS_KM = 20
# A gorge is a lookout to one source and a swimming hole to another; a camp is never its town.
SIGHT_CATEGORIES = {Category.LOOKOUT, Category.SWIMMING, Category.OTHER}
CAMPSITE_SUFFIX = re.compile(r" (bush )?camp(ing)? ?(grounds?|sites?|area)?( and picnic area)?$")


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


class DuplicateIndex[Candidate: PlaceRecord]:
    def __init__(self, candidates: Iterable[Candidate]) -> None:
        self.by_reference: dict[str | None, Candidate] = {}
        self.by_match_key: defaultdict[MatchKey, list[Candidate]] = defaultdict(list)
        for candidate in candidates:
            self.by_match_key[get_match_key(candidate.category, candidate.name)].append(candidate)
            if candidate.osm_reference:
                self.by_reference[candidate.osm_reference] = candidate

    def find_duplicates(self, place: PlaceRecord) -> list[Candidate]:
        """Returns the candidate with the OSM reference of `place`, then its nearest namesakes."""
        referenced = self.by_reference.get(place.osm_reference)
        namesakes = [
            candidate
            for candidate in self.by_match_key[get_match_key(place.category, place.name)]
            if candidate is not referenced and is_within_match_radius(place, candidate)
        ]
        namesakes.sort(key=lambda candidate: measure_distance_km(place, candidate))
        return [referenced, *namesakes] if referenced else namesakes
