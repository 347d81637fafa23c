"""Splits a message into canonical words, and tells ordinary words from possible names."""

import re
from importlib.resources import files

from rapidfuzz import process
from rapidfuzz.distance import OSA

from saltbush.places.names import normalise_name

CLAUSE_BREAK = ","


def split_word_set(text: str) -> frozenset[str]:
    return frozenset(text.split())


# After a name, one of these makes it the name of something else: "Katherine Gorge".
FEATURE_WORDS = split_word_set("""
    campground creek dam desert falls gorge highway homestead hotel island lookout national park
    peninsula range ranges river road roadhouse springs station track trail valley
""")
GEOGRAPHIC_WORDS = FEATURE_WORDS | split_word_set("""
    bay beach bluff bridge canyon cape cave central coast corner crossing east eastern flat forest
    gap harbour head heads highlands hill hills hole hut junction lake line mount mountain mountains
    north northern plain plains point pool port ridge rock rocks south southern st tops waterhole
    waters west western northeast northwest southeast southwest
""")
COMMON_WORDS = GEOGRAPHIC_WORDS | split_word_set(
    (files(__package__) / "common_words.txt").read_text("utf-8")
)
CORRECTABLE_KEYWORDS = sorted(
    split_word_set("""
        around avoid beaches between bitumen camping campsite campsites caravan days diesel driving
        finishing fortnight from lookout lookouts nearest nights petrol relaxed remove sealed
        somewhere starting swimming through towing track tracks waterfalls week weekend weeks
    """)
)
MIN_CORRECTABLE_LENGTH = 4

DASH_BETWEEN_NAMES = re.compile(r"([A-Z][a-z]+)(?: - | ?\u2013 ?)(?=[A-Z][a-z])")
SYMBOL_REPLACEMENTS = [
    (r"-+>|=>|[>\u2192]", " to "),
    (r"\bw/o\b", "without"),
    (r"\bw/", "with "),
    (r"/\s*day\b", " a day"),
    (r"[+/]", " and "),
    (r"\b([a-z]|mt|st|pt)\.(?=[a-z]\b)", r"\1"),
    (r"\b(mt|st|pt)\.", r"\1 "),
    (r"\bpt\b", "port"),
    (r"\broad[ -]trip", "roadtrip"),
    (r"(?<=\d),(?=\d{3})", ""),
    (r"(?<=\d)(?=(days?|nights?|weeks?|wks?|hours?|hrs?|h|kms?|ks?|mins?)\b)", " "),
    (r"(?<=\d)\.5\b", " and a half"),
]
CARDINALS = (
    "zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|thirteen|fourteen|fifteen"
    "|sixteen|seventeen|eighteen|nineteen|twenty"
)
NUMBERS = {word: str(number) for number, word in enumerate(CARDINALS.split("|"))} | {
    "thirty": "30",
    "forty": "40",
    "fifty": "50",
    "sixty": "60",
}
PHRASE_REPLACEMENTS = [
    (r"\b([2-6])0 ([1-9])\b", r"\1\2"),
    (r"\b(a )?couple( of)?(?= (more |extra )?(day|night|week|hour)s)", "2"),
    (r"\b(a )?few(?= (more |extra )?(day|night|week|hour)s)", "3"),
    (r"\b(a )?dozen\b", "12"),
    (r"\b(4 wheel(ing| drive| driving)|4 wd|4 x 4|4x4|4wding|4wds|fourby)\b", "4wd"),
    (r"\b(have|got|drive|driving|in) an?( [a-z]+){1,3} 4wd\b", r"\1 a 4wd"),
    (r"\b(2 wheel drive|2 wd|4x2)\b", "2wd"),
    (r"\boff ?road(ing)?\b", "offroad"),
    (r"\b(north|south)(east|west)\b", r"\1 \2"),
]


def apply_replacements(text: str, replacements: list[tuple[str, str]]) -> str:
    for pattern, replacement in replacements:
        text = re.sub(pattern, replacement, text)
    return text


def split_message(text: str) -> list[str]:
    """Returns the normalised words of `text`, with `CLAUSE_BREAK` for its punctuation."""
    text = DASH_BETWEEN_NAMES.sub(r"\1 to ", text)
    text = apply_replacements(text.casefold(), SYMBOL_REPLACEMENTS)
    clauses = map(normalise_name, re.split(r"[,.;:!?()\n\u2014]|\s[-\u2013]\s", text))
    return f" {CLAUSE_BREAK} ".join(filter(None, clauses)).split()


def is_common_word(word: str) -> bool:
    return word in COMMON_WORDS or len(word) == 1 or word[0].isdigit()


def correct_keyword(word: str) -> str | None:
    """Returns the keyword that is one edit from the unknown `word`, if any."""
    if len(word) < MIN_CORRECTABLE_LENGTH or is_common_word(word):
        return None
    match = process.extractOne(word, CORRECTABLE_KEYWORDS, scorer=OSA.distance, score_cutoff=1)
    return match[0] if match else None


def join_canonical_words(words: list[str]) -> str:
    """Writes numbers as digits and synonyms in one form. Names must be masked first."""
    text = " ".join(NUMBERS.get(word, word) for word in words)
    return apply_replacements(text, PHRASE_REPLACEMENTS)


def find_phrases(pattern: str, text: str) -> list[re.Match[str]]:
    """Returns the whole-word matches of `pattern`."""
    return list(re.finditer(rf"(?<!\S)(?:{pattern})(?!\S)", text))


def has_phrase(pattern: str, text: str) -> bool:
    return bool(find_phrases(pattern, text))


def ends_with_phrase(pattern: str, text: str) -> bool:
    return has_phrase(f"(?:{pattern})$", text.rstrip())
