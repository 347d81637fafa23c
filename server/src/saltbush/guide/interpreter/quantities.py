"""Reads lengths, day numbers, daily limits and fuel ranges from masked text."""

import re
from math import ceil

from saltbush.guide.intent import LAST_DAY_NUMBER
from saltbush.guide.interpreter.vocabulary import CLAUSE_BREAK, find_phrases, has_phrase
from saltbush.planning.schemas import (
    MAX_DAILY_DRIVE_MIN,
    MAX_FUEL_RANGE_KM,
    MIN_DAILY_DRIVE_MIN,
    MIN_FUEL_RANGE_KM,
)

TOURING_SPEED_KMH = 75
DAYS_PER_UNIT = {"day": 1, "night": 1, "week": 7, "wk": 7, "fortnight": 14, "month": 30}
NAMED_LENGTHS = {
    "easter( long)? weekend": 4,
    "long weekend": 3,
    "weekend|weekender|overnighter|overnight(?! (at|in|stop))": 2,
    "day ?trip|day (out|drive|loop|tour|run)|for the day": 1,
    "easter": 4,
}
ORDINALS = ["first", "second", "third", "fourth", "fifth", "sixth", "seventh", "eighth", "ninth"]
WEEKDAYS = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"]

COUNT = r"(?P<count>\d{1,3}|an?)"
UNIT = f"(?P<unit>{'|'.join(DAYS_PER_UNIT)})s?"
KILOMETRES = r"(?P<km>\d{2,4}) (kms?|ks?|kilomet(re|er)s)"
PER_DAY = r"(a|per|each|every|any|in a) day|daily"
RATE = (
    r"(hours?|hrs?|h|minutes|mins?|kms?|ks?|kilomet(re|er)s|driving|max|tops|wheel|car|swim|less)"
    rf" ({PER_DAY})"
)
DATE = rf"(next|this|last|that) (week|month)|in \S+ {UNIT} time|(leaving|starting) in \S+ \w+s"
DAY_REFERENCE = (
    r"(?<!\b\d )(?<!\b\d\d )(?<!\ba )(?<!per )(day|night) (?P<number>\d{1,3})"
    r"|(?<=@\d )(day|night) (?P<number_after_name>\d{1,3})"
    rf"|(?P<ordinal>{'|'.join(ORDINALS)}|last|final|\d{{1,2}}(st|nd|rd|th)) (day|night|morning)"
)
ADDED_LENGTHS = [
    (f"{COUNT} (more|extra|additional) {UNIT}", 1),
    (f"{COUNT} {UNIT} (longer|more|extra)", 1),
    (f"(add|add on|another|extra|(extend|longer)( it| the trip)? by)( {COUNT})? {UNIT}", 1),
    (f"{COUNT} (less|fewer) {UNIT}", -1),
    (f"{COUNT} {UNIT} (shorter|less|fewer)", -1),
    (f"(cut|drop|remove|lose|trim|(shorten|shorter|cut)( it| the trip)? by) {COUNT} {UNIT}", -1),
]


def remove_phrases(pattern: str, text: str) -> str:
    return re.sub(rf"\b(?:{pattern})\b", CLAUSE_BREAK, text)


def count_days(match: re.Match[str]) -> int:
    count = int(match["count"]) if (match["count"] or "").isdigit() else 1
    unit_days = DAYS_PER_UNIT[match["unit"]]
    return count * unit_days + (max(unit_days // 2, 1) if "half" in match[0] else 0)


def parse_added_day_count(text: str) -> int:
    """Reads a relative length: "two more days" gives 2, and "make it shorter" gives -1."""
    text = remove_phrases(DAY_REFERENCE, text)
    for pattern, sign in ADDED_LENGTHS:
        if matches := find_phrases(pattern, text):
            return sign * count_days(matches[0])
    if parse_day_count(text) is not None or has_phrase("days|drives?|driving", text):
        return 0
    is_longer = has_phrase("longer|extend|too short", text)
    return is_longer - has_phrase("shorter|shorten|too long", text)


def parse_day_count(text: str) -> int | None:
    """Reads a trip's length. A trip of 3 nights has 4 days."""
    for pattern in (RATE, DATE, DAY_REFERENCE, r"(\d+|a) rest days?"):
        text = remove_phrases(pattern, text)
    length = f"{COUNT}( and a half)?( (?!of |a |the )[a-z]+)?? {UNIT}( and a half)?"
    matches = find_phrases(length, text)
    stays = [match for match in matches if re.match(" (in|at) (the )?@", text[match.end() :])]
    totals = [match for match in matches if match not in stays]
    if len(totals) > 1 and totals[0]["unit"] == "week" and totals[1]["unit"] == "day":
        is_sum = text[totals[0].end() : totals[1].start()] == " and "
        return count_days(totals[0]) + is_sum * count_days(totals[1])
    if parts := totals[:1] or (stays if not has_phrase("weekend", text) else []):
        return sum(map(count_days, parts)) + (parts[0]["unit"] == "night")

    weekday = f"({'|'.join(WEEKDAYS)})(?:r?s|[a-z]*day)?"
    if spans := find_phrases(rf"{weekday}(?: \w+)? (?:to|till|until|through) {weekday}", text):
        return (WEEKDAYS.index(spans[0][2]) - WEEKDAYS.index(spans[0][1]) - 1) % 7 + 2
    if units := find_phrases("week|fortnight|month", text):
        return DAYS_PER_UNIT[units[0][0]]
    return next((days for name, days in NAMED_LENGTHS.items() if has_phrase(name, text)), None)


def convert_day_reference(match: re.Match[str]) -> int:
    word = match["number"] or match["number_after_name"] or match["ordinal"]
    if word in ORDINALS:
        return ORDINALS.index(word) + 1
    return int(re.sub(r"\D", "", word) or LAST_DAY_NUMBER)


def parse_day_number(text: str) -> int | None:
    return next(map(convert_day_reference, find_phrases(DAY_REFERENCE, text)), None)


def find_day_number_near(match: re.Match[str]) -> int | None:
    """Returns the day that is named after `match` in its clause, else the last one before it."""
    suffix = re.split(r",|\b(?:add|drop|remove|skip|but)\b", match.string[match.end() :])[0]
    prefix = re.split(r"\b(?:and|but) (?:add|drop|remove|skip)\b", match.string[: match.start()])[
        -1
    ]
    references = find_phrases(DAY_REFERENCE, suffix)[:1] or find_phrases(DAY_REFERENCE, prefix)
    return convert_day_reference(references[-1]) if references else None


def clamp_daily_drive_min(duration_min: float) -> int:
    return min(max(ceil(duration_min), MIN_DAILY_DRIVE_MIN), MAX_DAILY_DRIVE_MIN)


def parse_daily_drive_min(text: str) -> int | None:
    if hours := find_phrases(f"{COUNT}( and a half)? (hours?|hrs?|h)( and a half)?", text):
        hour_count = int(hours[0]["count"]) if hours[0]["count"].isdigit() else 1
        return clamp_daily_drive_min(60 * hour_count + 30 * ("half" in hours[0][0]))
    if minutes := find_phrases(r"(\d{2,3}) (?:minutes|mins?)", text):
        return clamp_daily_drive_min(int(minutes[0][1]))
    if distances := find_phrases(rf"{KILOMETRES}( \w+){{0,2}} ({PER_DAY}|days)", text):
        return clamp_daily_drive_min(60 * int(distances[0]["km"]) / TOURING_SPEED_KMH)
    return None


def parse_fuel_range_km(text: str) -> int | None:
    matches = find_phrases(
        f"{KILOMETRES} ((of )?(fuel )?range|(per|to a|on a|a) tank)", text
    ) or find_phrases(f"range( is| of)?( only| about)? {KILOMETRES}", text)
    return (
        min(max(int(matches[0]["km"]), MIN_FUEL_RANGE_KM), MAX_FUEL_RANGE_KM) if matches else None
    )
