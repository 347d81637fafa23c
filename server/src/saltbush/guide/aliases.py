"""The names and nicknames of states, regions, towns and tracks, in normalised form."""

from rapidfuzz import process
from rapidfuzz.distance import OSA

from saltbush.geo import State
from saltbush.places.columns import STATE_NAMES
from saltbush.places.regions import REGIONS_BY_NAME

STATES_BY_NAME = {
    **{state.lower(): state for state in State},
    **{name.lower(): state for state, name in STATE_NAMES.items()},
    **dict.fromkeys(["tassie", "tassy", "tazzie", "apple isle"], State.TAS),
    **dict.fromkeys(["west australia", "western aus", "west aus", "west oz"], State.WA),
    **dict.fromkeys(["south aus", "south oz"], State.SA),
    "territory": State.NT,
    "sunshine state": State.QLD,
}
NICKNAMES = {
    "alice": "alice springs",
    "anne beadell": "anne beadell highway",
    "brissie": "brisbane",
    "brissy": "brisbane",
    "canning": "canning stock route",
    "coffs": "coffs harbour",
    "csr": "canning stock route",
    "gibb": "gibb river road",
    "gibb river": "gibb river road",
    "grr": "gibb river road",
    "gunbarrel": "gunbarrel highway",
    "launnie": "launceston",
    "melb": "melbourne",
    "newy": "newcastle",
    "old tele": "old telegraph track",
    "old tele track": "old telegraph track",
    "ott": "old telegraph track",
    "syd": "sydney",
    "tanami track": "tanami road",
    "tele track": "old telegraph track",
    "telegraph track": "old telegraph track",
    "the cape": "cape york",
    "the centre": "red centre",
    "the isa": "mount isa",
    "the oodnadatta": "oodnadatta track",
    "the strzelecki": "strzelecki track",
    "wagga": "wagga wagga",
}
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
