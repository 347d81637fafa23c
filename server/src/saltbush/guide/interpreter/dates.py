"""Reads when a trip starts from masked text."""

from datetime import date, timedelta
from typing import NamedTuple

from saltbush.guide.interpreter.vocabulary import find_phrases, has_phrase

MONTH_PATTERNS = [
    *("jan(uary)?", "feb(ruary)?", "mar(ch)?", "apr(il)?", "may", "june?", "july?", "aug(ust)?"),
    *("sep(t|tember)?", "oct(ober)?", "nov(ember)?", "dec(ember)?"),
]
MONTH = f"(?P<month>{'|'.join(MONTH_PATTERNS)})"
DAY = r"(?P<day>0?[1-9]|[12]\d|3[01])(st|nd|rd|th)?"
# "May" and "spring" are ordinary words too.
CUE = "in|for|this|next|of|during|early|mid|late|over|about|around|it|to"
DAY_PATTERNS = [
    f"(?<!day ){DAY}( (to )?\\d+(st|nd|rd|th)?)?( of)? {MONTH}",
    f"{MONTH}( the)? {DAY}(?! (days?|nights?|weeks?|hours?|hrs?|of us|people|adults|kids))",
]
# A season stands for its middle month.
MONTHS_BY_SEASON = {
    "christmas|xmas": 12,
    "summer|new years?": 1,
    "wet season|(in|during) the wet": 2,
    "autumn|easter": 4,
    "winter|dry season|(in|during) the dry": 7,
    f"({CUE})( the)? spring": 10,
}
DAY_OFFSETS = {"today|tomorrow|this (weekend|week|month)": 0, "next (weekend|week)": 7}


class StartDate(NamedTuple):
    month: int | None = None
    day_of_month: int | None = None


def parse_month_name(name: str) -> int:
    return next(month for month, x in enumerate(MONTH_PATTERNS, start=1) if has_phrase(x, name))


def parse_month(text: str, today: date) -> int | None:
    if matches := find_phrases(f"(({CUE}) |(?!may .)){MONTH}", text):
        return parse_month_name(matches[0]["month"])
    months_by_pattern = {
        **MONTHS_BY_SEASON,
        **{pattern: (today + timedelta(days)).month for pattern, days in DAY_OFFSETS.items()},
        "next month": today.month % 12 + 1,
    }
    return next((month for x, month in months_by_pattern.items() if has_phrase(x, text)), None)


def parse_start_date(text: str, today: date) -> StartDate:
    for pattern in DAY_PATTERNS:
        if matches := find_phrases(pattern, text):
            return StartDate(parse_month_name(matches[0]["month"]), int(matches[0]["day"]))
    return StartDate(parse_month(text, today))
