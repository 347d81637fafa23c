"""Formats that the planner's and the guide's sentences share."""

import re
from collections.abc import Iterable


def format_count(count: float, noun: str) -> str:
    return f"{count:g} {noun}" if count == 1 else f"{count:g} {noun}s"


def format_hours(duration_min: float) -> str:
    return format_count(round(duration_min / 60, 1), "hour")


def format_whole_hours(duration_min: float) -> str:
    return format_count(round(duration_min / 60), "hour")


def format_fuel_name(name: str) -> str:
    """Rephrases an imported name such as "Fuel, 63 km north-west of Coen" for use in a sentence."""
    return re.sub(r"^.+, (?=\d+ km )", "the fuel stop ", name)


def join_words(words: Iterable[str], conjunction: str = "and") -> str:
    """Returns "a, b and c", without repeats."""
    *others, last = list(dict.fromkeys(words)) or [""]
    return f"{', '.join(others)} {conjunction} {last}" if others else last
