"""Turns the month and day that a message names into a calendar date."""

from calendar import monthrange
from datetime import date, datetime
from zoneinfo import ZoneInfo

MID_MONTH_DAY = 15
CENTRAL_TIME_ZONE = ZoneInfo("Australia/Darwin")


def get_today() -> date:
    return datetime.now(CENTRAL_TIME_ZONE).date()


def resolve_start_date(month: int, day_of_month: int | None, today: date) -> date:
    """Returns the next such date. A month with no day stands for its middle."""
    has_passed = (month, day_of_month or today.day) < (today.month, today.day)
    year = today.year + has_passed
    _, last_day = monthrange(year, month)
    return date(year, month, min(day_of_month or MID_MONTH_DAY, last_day))
