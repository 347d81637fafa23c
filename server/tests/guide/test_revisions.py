from uuid import uuid4

import pytest
from sqlalchemy import select

from saltbush.places.models import Place
from tests.fixtures.guide import list_names, list_names_by_day

DAY_1 = ["Gloucester", "Cobark Lookout", "Polblue Campground"]
DAY_2 = ["Moonan Lookout", "Scone"]


@pytest.fixture(autouse=True)
async def current_proposal(conversation, session):
    stops = {
        place.name: {
            "place": {"id": str(place.id)},
            "waypoint": {"lat": place.lat, "lng": place.lng},
        }
        for place in await session.scalars(select(Place).where(Place.name.in_(DAY_1 + DAY_2)))
    }
    conversation.proposal = {
        "days": [
            {"stops": [stops[name] for name in day], "durationMin": 180} for day in (DAY_1, DAY_2)
        ],
        "settings": {"request": {"dayCount": 2}},
    }


async def test_adds_a_swim_to_the_named_day_and_changes_nothing_else(conversation, create_place):
    await create_place("Moonan Waterhole", category="swimming", lat=-31.9235, lng=151.2365)

    proposal = (await conversation.send_message("add a swim on day 2"))["proposal"]

    assert list_names_by_day(proposal) == [DAY_1, ["Moonan Lookout", "Moonan Waterhole", "Scone"]]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("drop Cobark", [["Gloucester", "Polblue Campground"], DAY_2]),
        ("add Moonan Flat", [DAY_1, ["Moonan Lookout", "Moonan Flat", "Scone"]]),
        ("no lookouts", [["Gloucester", "Polblue Campground"], ["Scone"]]),
        ("stay at Horse Swamp", [[*DAY_1[:2], "Horse Swamp Campground"], DAY_2]),
        ("add a rest day at Polblue", [DAY_1, [], DAY_2]),
        ("drop the last day", [DAY_1]),
        ("reverse it", [[*DAY_2[::-1], "Polblue Campground"], ["Cobark Lookout", "Gloucester"]]),
    ],
)
async def test_changes_only_what_was_asked(conversation, text, expected):
    reply = await conversation.send_message(text)

    assert list_names_by_day(reply["proposal"]) == expected


async def test_replaces_a_dropped_end_with_another_town(conversation):
    proposal = (await conversation.send_message("drop Scone"))["proposal"]

    *kept_names, end_name = list_names(proposal)
    assert kept_names == [*DAY_1, "Moonan Lookout"]
    assert end_name != "Scone"


async def test_shortens_the_driving_between_the_same_ends(conversation):
    proposal = (await conversation.send_message("less driving"))["proposal"]

    names = list_names(proposal)
    assert (len(proposal["days"]), names[0], names[-1]) == (2, "Gloucester", "Scone")
    assert max(day["durationMin"] for day in proposal["days"]) <= 135


async def test_keeps_the_sights_when_a_day_is_added(conversation):
    proposal = (await conversation.send_message("add a day"))["proposal"]

    assert len(proposal["days"]) == 3
    assert {"Gloucester", "Cobark Lookout", *DAY_2} <= set(list_names(proposal))


async def test_does_not_restore_a_dropped_place_in_a_later_plan(conversation):
    await conversation.send_message("drop Cobark Lookout")

    reply = await conversation.send_message("make it 3 days")

    assert "Cobark Lookout" not in list_names(reply["proposal"])


@pytest.mark.parametrize("text", ["add Broome", "add a swim on day 9", "drop Dubbo", "make it pop"])
async def test_asks_when_a_revision_cannot_be_applied(conversation, text):
    reply = await conversation.send_message(text)

    assert reply["proposal"] is None
    assert reply["reply"].count("?") == 1


async def test_offers_a_new_trip_for_a_distant_place(conversation):
    question = await conversation.send_message("the Gibb River Road")

    reply = await conversation.send_message(question["quickReplies"][0])

    assert reply["reply"] == "How many days do you have?"


async def test_omits_a_stop_that_is_not_in_the_database(conversation):
    conversation.proposal["days"][0]["stops"][1]["place"]["id"] = str(uuid4())

    reply = await conversation.send_message("drop Moonan Lookout")

    assert list_names(reply["proposal"]) == ["Gloucester", "Polblue Campground", "Scone"]
