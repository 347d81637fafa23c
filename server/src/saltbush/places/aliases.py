"""Other ways to write states, names and words, in normalised form."""

from saltbush.geo import State
from saltbush.places.columns import STATE_NAMES
from saltbush.places.names import ABBREVIATIONS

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
    "the tip": "pajinka road",
    "wagga": "wagga wagga",
}
NUMBER_WORDS = {
    "1": "one",
    "2": "two",
    "3": "three",
    "4": "four",
    "5": "five",
    "6": "six",
    "7": "seven",
    "8": "eight",
    "9": "nine",
    "10": "ten",
    "12": "twelve",
    "20": "twenty",
    "40": "forty",
    "75": "seventy five",
    "80": "eighty",
    "90": "ninety",
    "1770": "seventeen seventy",
}
# Unlike ABBREVIATIONS, these are ambiguous, so they widen a search and never rewrite a name.
SYNONYMS = {
    **{digits: [word] for digits, word in NUMBER_WORDS.items()},
    **{word: [digits] for digits, word in NUMBER_WORDS.items()},
    "bch": ["beach"],
    "cnr": ["corner"],
    "cp": ["caravan park", "conservation park"],
    "kosciusko": ["kosciuszko"],
    "lk": ["lake"],
    "mount": ["mountain"],
    "mtns": ["mountains"],
    "mts": ["mountains"],
    "nat": ["national"],
    "nth": ["north"],
    "pk": ["park", "peak"],
    "pt": ["port", "point"],
    "pub": ["hotel", "tavern"],
    "spgs": ["springs"],
    "sth": ["south"],
    "tassie": ["tas"],
    "waterfall": ["falls"],
    "xing": ["crossing"],
}
MIN_PLURAL_LENGTH = 4


def list_spellings(word: str) -> list[str]:
    """Returns `word` in normalised form, without a plural or possessive "s", and its synonyms."""
    forms = [ABBREVIATIONS.get(word, word)]
    if len(word) >= MIN_PLURAL_LENGTH and word.endswith("s"):
        forms.append(word.removesuffix("s"))
    return [spelling for form in forms for spelling in (form, *SYNONYMS.get(form, []))]


def has_synonym(word: str) -> bool:
    return any(spelling in SYNONYMS for spelling in list_spellings(word))
