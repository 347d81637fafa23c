"""Tolerates typos in normalised names."""

from rapidfuzz import process
from rapidfuzz.distance import OSA

from saltbush.places.aliases import STATES_BY_NAME
from saltbush.places.regions import REGIONS_BY_NAME

AREA_NAMES = [*STATES_BY_NAME, *REGIONS_BY_NAME]


def get_max_edit_count(phrase: str) -> int:
    """Returns the number of typos that a name of this length may contain."""
    return 0 if len(phrase) < 4 else 1 if len(phrase) < 8 else 2


def correct_area_name(phrase: str) -> str | None:
    """Returns the state or region name that `phrase` spells or misspells."""
    match = process.extractOne(
        phrase, AREA_NAMES, scorer=OSA.distance, score_cutoff=get_max_edit_count(phrase)
    )
    return match[0] if match else None
