"""Turns a feature into a place: its name, description, state and importance."""

import re
from collections import Counter
from collections.abc import Container, Iterable

from saltbush.geo import is_within_australian_bounds
from saltbush.geodata.places.reader import Feature
from saltbush.geodata.places.surroundings import Surroundings, describe_offset
from saltbush.geodata.places.tags import parse_facilities
from saltbush.land import measure_coast_distance_km
from saltbush.places.names import normalise_name
from saltbush.places.schemas import COASTAL_DISTANCE_KM, Category, PlaceAttributes
from saltbush.places.time_zones import MAIN_TIME_ZONES, STATES_BY_TIME_ZONE, find_time_zone

MAX_IMPORTED_IMPORTANCE = 59
MIN_CHAIN_STATION_COUNT = 3
GENERIC_NAME = re.compile(
    r"((free|bush|dispersed|wild) )?camp(ing)? ?(site|ground|area|spot|reserve)?( \d+)?"
    r"|caravan park|rest area|picnic area|lookout|views?|viewing platform|swimming hole|beach"
    r"|waterfall|ruins?|fuel|(petrol|service) station|roadhouse|ampol|bp|caltex|mobil|shell|united"
    r"|diesel|petrol|overnight camping|picnic (table|area \d+)"
    # No name, or one pitch or section of a campground: "Site 24", "Campsite H", "Powered sites".
    r"|(camp ?)?((site|ground|area) )?(no )?[a-z]?\d*|(un|non )?powered .*|campground hosts?"
)


def has_generic_name(feature: Feature) -> bool:
    return GENERIC_NAME.fullmatch(normalise_name(feature.name)) is not None


def find_chain_names(features: Iterable[Feature]) -> set[str]:
    """Returns the normalised names that identify a fuel company rather than one station."""
    counts = Counter(
        normalise_name(feature.name) for feature in features if feature.category is Category.FUEL
    )
    return {name for name, count in counts.items() if count >= MIN_CHAIN_STATION_COUNT}


def build_name(
    feature: Feature, town: Feature | None, park_name: str | None, chain_names: Container[str]
) -> str:
    """Returns the feature's name, followed by its locality if many places have that name."""
    brand = feature.tags.get("brand", "")
    name = normalise_name(feature.name)
    if not (has_generic_name(feature) or name in chain_names or name == normalise_name(brand)):
        return feature.name
    locality = feature.tags.get("addr:suburb")
    if not locality and feature.category is not Category.FUEL:
        locality = park_name
    if not locality and town:
        locality = describe_offset(feature, town) or town.name
    return ", ".join(filter(None, [feature.name or brand or feature.kind.label, locality]))


def build_description(feature: Feature, town: Feature | None, park_name: str | None) -> str:
    locations = [f"in {park_name}"] if park_name else []
    if town:
        preposition = "near" if feature.category in (Category.TOWN, Category.TRACK) else "at"
        locations.append(describe_offset(feature, town) or f"{preposition} {town.name}")
    sentences = [f"{feature.kind.label} {', '.join(locations)}".strip() + "."]
    if feature.tags.get("backcountry") == "yes":
        sentences.append("It may be reachable only on foot.")
    if feature.track:
        sentences.append("Check that it is open to the public before you set out.")
    if description := feature.tags.get("description"):
        sentences.append(description)
    return " ".join(sentences)


def score_importance(feature: Feature, park_name: str | None, is_in_city: bool) -> int:
    score = feature.kind.importance
    if feature.category not in (Category.TOWN, Category.FUEL):
        if park_name:
            score += 12 if "National Park" in park_name else 6
        if "wikidata" in feature.tags or "website" in feature.tags:
            score += 4
        if feature.tags.get("toilets") == "yes":
            score += 3
    if is_in_city and feature.kind.value != "city":
        score -= 15
    if has_generic_name(feature) or feature.tags.get("backcountry") == "yes":
        score //= 2
    return max(0, min(score, MAX_IMPORTED_IMPORTANCE))


def build_attributes(
    feature: Feature, surroundings: Surroundings, chain_names: Container[str]
) -> PlaceAttributes | None:
    """Returns None for a feature outside the states and territories, or a city's minor sight."""
    if not is_within_australian_bounds(feature):
        return None
    time_zone = find_time_zone(feature)
    # A regional extract may lack the state's boundary.
    implied_state = STATES_BY_TIME_ZONE[time_zone] if time_zone else None
    state = next(iter(surroundings.states.find_containing(feature)), implied_state)
    is_in_city = surroundings.is_in_city(feature)
    if state is None or (is_in_city and feature.category is Category.OTHER):
        return None
    town = surroundings.find_nearest_town(feature)
    park_name = surroundings.find_park_name(feature)
    return PlaceAttributes(
        osm_reference=feature.reference,
        name=build_name(feature, town, park_name, chain_names),
        description=build_description(feature, town, park_name),
        category=feature.category,
        lat=feature.lat,
        lng=feature.lng,
        state=state,
        time_zone=time_zone or MAIN_TIME_ZONES[state],
        is_coastal=measure_coast_distance_km(feature) <= COASTAL_DISTANCE_KM,
        facilities=parse_facilities(feature.tags),
        nearest_town=town.name if town else None,
        park_name=park_name,
        track=feature.track,
        importance=score_importance(feature, park_name, is_in_city),
    )
