"""The rules of the built-in interpreter, on messages whose names are already masked."""

import pytest

from saltbush.guide.interpreter.names import MaskedMessage
from saltbush.guide.interpreter.parser import parse_intent
from saltbush.guide.interpreter.vocabulary import join_canonical_words, split_message

NAMES = {"scone", "dungog", "broke", "dubbo", "nsw", "tassie"}


def parse_text(text, has_proposal=False):
    words = split_message(text)
    masked_text = join_canonical_words(["@0" if word in NAMES else word for word in words])
    names = [word for word in words if word in NAMES]
    return parse_intent(MaskedMessage(masked_text, names), has_proposal=has_proposal)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("a long weekend", 3),
        ("a fortnight", 14),
        ("3 nights", 4),
        ("a 5-day trip", 5),
        ("twenty one days", 21),
        ("a week and a half", 10),
        ("2 weeks and 3 days", 17),
        ("3 days 2 nights", 3),
        ("Friday to Monday", 4),
        ("a couple of days next week", 2),
        ("4 hours a day for 6 days", 6),
        ("2 days in Scone and 3 days in Dubbo", 5),
        ("a swim on day 2", None),
    ],
)
def test_reads_the_length(text, expected):
    assert parse_text(text).day_count == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("add a day", 1), ("two more nights", 2), ("a day shorter", -1), ("shorter days", 0)],
)
def test_reads_a_change_of_length(text, expected):
    assert parse_text(text, has_proposal=True).added_day_count == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("from Scone to Dungog via Broke", ["start", "end", "via"]),
        ("Scone -> Broke -> Dungog", ["start", "via", "end"]),
        ("see Broke, Scone to Dungog", ["via", "start", "end"]),
        ("Scone, NSW to Dungog", ["start", "end"]),
        ("to Scone from Dungog", ["end", "start"]),
        ("Scone to Dungog and back", ["start", "via"]),
        ("starting in Scone, finishing at Dungog", ["start", "end"]),
        ("avoid Scone, Dungog and Broke", ["excluded"] * 3),
        ("drop Scone and add Dungog", ["excluded", "via"]),
        ("swap Scone for Dungog", ["excluded", "via"]),
        ("Dungog instead of Scone", ["via", "excluded"]),
        ("leave Scone out", ["excluded"]),
        ("we don't want to miss Scone", ["via"]),
        ("stay at Scone", ["overnight"]),
    ],
)
def test_gives_each_name_its_role(text, expected):
    assert [location.role for location in parse_text(text).locations] == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("no towns or lookouts but plenty of swimming", {"town", "lookout"}),
        ("no towns, lookouts or 4WD tracks", {"town", "lookout", "track"}),
        ("no towns, swimming and lookouts please", {"town"}),
        ("we don't mind dirt", set()),
    ],
)
def test_limits_a_negation_to_its_list(text, expected):
    assert set(parse_text(text).list_categories(is_excluded=True)) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2WD", "preferSealed"),
        ("towing a van", "preferSealed"),
        ("we don't have a four wheel drive", "preferSealed"),
        ("no dirt roads", "preferSealed"),
        ("we're not towing", "any"),
        ("get off the bitumen", "any"),
        ("staying in caravan parks", None),
    ],
)
def test_reads_the_vehicle(text, expected):
    assert parse_text(text).road_preference == expected


@pytest.mark.parametrize(
    ("text", "expected"), [("max 3hrs/day", 180), ("2.5 hours a day", 150), ("300km a day", 240)]
)
def test_reads_the_daily_limit(text, expected):
    assert parse_text(text).max_daily_drive_min == expected


def test_gives_each_addition_its_own_day():
    intent = parse_text("add a swim on day 2 and a lookout on the last day", has_proposal=True)

    days = {interest.category: interest.day_number for interest in intent.interests}
    assert days == {"swimming": 2, "lookout": -1}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("5 days in Tassie", "plan"),
        ("make it 5 days", "revise"),
        ("free camps", "revise"),
        ("add a swim near Scone", "revise"),
        ("free camps near Scone", "find"),
        ("somewhere quiet", "discover"),
        ("what's the weather in Scone?", "describe"),
        ("thanks!", "acknowledge"),
        ("write me a poem", "unknown"),
    ],
)
def test_classifies_a_message_that_follows_a_proposal(text, expected):
    assert parse_text(text, has_proposal=True).kind == expected
