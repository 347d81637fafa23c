from datetime import date

import pytest

from saltbush.guide.interpreter.dates import parse_start_date
from saltbush.guide.start_dates import resolve_start_date

TODAY = date(2027, 5, 28)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("a weekend in july", (7, None)),
        ("leaving on the 3rd of sept", (9, 3)),
        ("from oct 12 for 5 days", (10, 12)),
        ("10 to 14 june", (6, 10)),
        ("in august 5 days", (8, None)),
        ("in may with the kids", (5, None)),
        ("we may tow a van", (None, None)),
        ("over winter", (7, None)),
        ("a hot spring", (None, None)),
        ("next week", (6, None)),
    ],
)
def test_reads_the_month_and_day(text, expected):
    assert parse_start_date(text, TODAY) == expected


@pytest.mark.parametrize(
    ("month", "day_of_month", "expected"),
    [
        (7, 10, "2027-07-10"),
        (5, 27, "2028-05-27"),
        (7, None, "2027-07-15"),
        (2, 31, "2028-02-29"),
    ],
)
def test_resolves_to_the_next_such_date(month, day_of_month, expected):
    assert resolve_start_date(month, day_of_month, TODAY).isoformat() == expected
