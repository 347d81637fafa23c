"""The canonical form in which place names are compared."""

import re
import unicodedata

ABBREVIATIONS = {
    "ck": "creek",
    "crk": "creek",
    "hwy": "highway",
    "mt": "mount",
    "mtn": "mountain",
    "np": "national park",
    "rd": "road",
    "saint": "st",
    "sf": "state forest",
    "stn": "station",
    "trk": "track",
}
STOP_WORDS = {"and", "around", "at", "in", "near", "of", "the"}
APOSTROPHES_AND_ACCENTS = re.compile("['`\u2018\u2019\u02bc\u0300-\u036f]")


def split_words(text: str) -> list[str]:
    """Returns the lower-case words of `text`, without accents, apostrophes or punctuation."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold().replace("&", " and ")
    return re.findall("[a-z0-9]+", APOSTROPHES_AND_ACCENTS.sub("", decomposed_text))


def normalise_name(name: str) -> str:
    """Returns the words of `name` with abbreviations expanded: "Mt. Dare" gives "mount dare"."""
    return " ".join(ABBREVIATIONS.get(word, word) for word in split_words(name))
