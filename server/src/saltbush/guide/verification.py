"""Checks the places that a language model suggests against the approved records."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from pydantic import Field
from rapidfuzz import fuzz

from saltbush.context import AppContext
from saltbush.geo import is_within_australian_bounds
from saltbush.guide.gazetteer import IS_VISIBLE, build_name_key
from saltbush.guide.intent import MAX_NAME_LENGTH
from saltbush.places.spatial import build_radius_filter
from saltbush.planning.candidates import Candidate, fetch_candidates
from saltbush.schemas import ApiModel

MATCH_RADIUS_KM = 2
MIN_NAME_SIMILARITY = 85
GENERIC_WORDS = {"area", "camp", "campground", "camping", "campsite", "ground", "lookout", "site"}


class SuggestedPlace(ApiModel):
    """The coordinates are unbounded, so that a wrong one rejects this place and not the reply."""

    name: str = Field(max_length=MAX_NAME_LENGTH)
    lat: float
    lng: float


@dataclass(frozen=True)
class Verification:
    """`rejections` maps each dropped name to the reason, worded for the model."""

    places: list[Candidate] = field(default_factory=list)
    rejections: dict[str, str] = field(default_factory=dict)


def remove_generic_words(name_key: str) -> str:
    return " ".join(word for word in name_key.split() if word not in GENERIC_WORDS) or name_key


def find_namesake(name: str, places: Sequence[Candidate]) -> Candidate | None:
    """Matches "Polblue Camping Area" to "Polblue Campground", but not to "Polblue Falls"."""
    key = build_name_key(name)
    keys = {place: build_name_key(place.base_name) for place in places}
    namesakes = [
        place
        for place in places
        if fuzz.token_sort_ratio(key, keys[place], processor=remove_generic_words)
        >= MIN_NAME_SIMILARITY
    ]
    return max(namesakes, key=lambda place: fuzz.ratio(key, keys[place]), default=None)


async def verify_places(context: AppContext, suggestions: Sequence[SuggestedPlace]) -> Verification:
    verification = Verification()
    for suggestion in suggestions:
        position = f"lat={suggestion.lat}, lng={suggestion.lng}"
        if not is_within_australian_bounds(suggestion):
            verification.rejections[suggestion.name] = f"{position} is outside Australia"
            continue
        is_nearby = build_radius_filter(suggestion, MATCH_RADIUS_KM)
        nearby_places = await fetch_candidates(context, IS_VISIBLE, is_nearby)
        if place := find_namesake(suggestion.name, nearby_places):
            verification.places.append(place)
        else:
            verification.rejections[suggestion.name] = (
                f"no approved place of that name is within {MATCH_RADIUS_KM} km of {position}"
            )
    return verification
