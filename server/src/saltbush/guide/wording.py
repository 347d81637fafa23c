"""Words and formats that the guide's replies share."""

from collections.abc import Iterable, Sequence
from datetime import date

from saltbush.guide.intent import Intent
from saltbush.guide.schemas import Units
from saltbush.places.schemas import Category, Facility, Region
from saltbush.planning.formats import join_words

KM_PER_MILE = 1.609344
CATEGORY_NOUNS = {
    Category.CAMPSITE: "camp",
    Category.TRACK: "4WD track",
    Category.LOOKOUT: "lookout",
    Category.SWIMMING: "swimming spot",
    Category.FUEL: "fuel stop",
    Category.TOWN: "town",
    Category.OTHER: "sight",
}
FACILITY_LABELS = {
    Facility.FREE: "no fees",
    Facility.DOGS: "dogs allowed",
    Facility.TOILETS: "toilets",
    Facility.DRINKING_WATER: "drinking water",
    Facility.DIESEL: "diesel",
}
FACILITY_ADJECTIVES = {Facility.FREE: "free", Facility.DOGS: "dog-friendly"}
# Every other region's name takes "the".
BARE_REGION_PREFIXES = (
    *("Arnhem", "Barrington", "Bruny", "Cape", "Carnarvon", "Cooloola", "Corner", "Cradle"),
    *("East Coast", "East Gippsland", "Far North", "Freycinet", "Gippsland", "K'gari", "Kakadu"),
    *("Kangaroo", "Karijini", "Lake", "Litchfield", "Mungo", "Myall", "Namadgi", "New England"),
    *("Ningaloo", "North ", "Outback", "Purnululu", "Shark", "Uluru", "West Coast", "Wilsons"),
    "Wollemi",
)


def format_distance(distance_km: float, units: Units) -> str:
    distance = distance_km if units == "metric" else distance_km / KM_PER_MILE
    return f"{max(distance, 1):,.0f} {'km' if units == 'metric' else 'mi'}"


def format_region(region: Region) -> str:
    return region.name if region.name.startswith(BARE_REGION_PREFIXES) else f"the {region.name}"


def join_sentences(*sentences: str | None) -> str:
    return " ".join(filter(None, sentences))


def join_categories(categories: Iterable[Category], conjunction: str = "and") -> str:
    return join_words((f"{CATEGORY_NOUNS[category]}s" for category in categories), conjunction)


def join_facilities(facilities: Sequence[Facility]) -> str:
    return join_words(FACILITY_LABELS[facility] for facility in facilities)


def qualify_noun(noun: str, facilities: Sequence[Facility]) -> str:
    """Returns a phrase such as "free camps with toilets"."""
    adjectives = [FACILITY_ADJECTIVES[each] for each in facilities if each in FACILITY_ADJECTIVES]
    amenities = join_facilities([each for each in facilities if each not in FACILITY_ADJECTIVES])
    return " ".join([*adjectives, noun]) + (f" with {amenities}" if amenities else "")


def describe_start_date(intent: Intent, start_date: date | None) -> str | None:
    if intent.start_month and start_date:
        day = f"a start on {start_date.day} " if intent.start_day_of_month else ""
        return f"I've allowed for {day}{start_date:%B}, but check road conditions before you go."
    return "Tell me the month, and I'll allow for seasonal closures." if intent.has_date else None


def describe_unsupported_interests(intent: Intent) -> str | None:
    if not intent.unsupported_interests:
        return None
    return f"I can't search for {join_words(intent.unsupported_interests, 'or')}."
