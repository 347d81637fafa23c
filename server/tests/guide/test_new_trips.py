import pytest

from tests.fixtures.guide import list_names, list_places


async def test_plans_between_misspelt_towns(conversation):
    reply = await conversation.send_message("2 nights from Glouster to Muswelbrook")

    names = list_names(reply["proposal"])
    assert (len(reply["proposal"]["days"]), names[0], names[-1]) == (
        3,
        "Gloucester",
        "Muswellbrook",
    )


async def test_says_what_it_understood(conversation):
    reply = await conversation.send_message("weekend loop from Scone, towing a van")

    assert reply["reply"].startswith("Here's a 2-day loop from Scone. It keeps to sealed roads")


async def test_says_when_a_loop_has_no_other_fuel(conversation):
    text = "a weekend loop from Gloucester via Polblue, 2 hours a day"

    reply = await conversation.send_message(text)

    assert reply["reply"].endswith("I know of no other fuel on this loop.")


async def test_avoids_what_is_closed_in_the_named_month(conversation):
    reply = await conversation.send_message("A Barrington Tops weekend in July")

    assert "Barrington Trail" not in list_names(reply["proposal"])


async def test_plans_again_when_a_later_message_brings_a_closure(conversation):
    replies = [await conversation.send_message(x) for x in ("A Barrington Tops weekend", "in July")]

    assert ["Barrington Trail" in list_names(x["proposal"]) for x in replies] == [True, False]


@pytest.mark.parametrize(("text", "expected"), [("in July", False), ("on 10 July", True)])
async def test_start_date_is_exact_only_if_a_day_is_named(conversation, text, expected):
    reply = await conversation.send_message(f"A weekend from Scone {text}")

    assert reply["proposal"]["settings"]["isStartDateExact"] is expected


async def test_names_a_fuel_station_by_its_town(conversation):
    reply = await conversation.send_message("2 days from Gloucester to Scone via Polblue")

    assert "Fill up at Gloucester:" in reply["reply"]


async def test_does_not_report_the_ferry_as_a_fuel_gap(conversation):
    reply = await conversation.send_message("2 days from Melbourne to Launceston")

    assert "the next fuel is at Devonport" not in reply["reply"]


async def test_drives_every_section_of_a_famous_track(conversation):
    reply = await conversation.send_message("the Oodnadata Track in 5 days")

    assert sum("Oodnadatta Track:" in name for name in list_names(reply["proposal"])) == 2


async def test_leaves_out_what_is_excluded(conversation):
    reply = await conversation.send_message("3 days in Barrington Tops, no lookouts, avoid Polblue")

    places = list_places(reply["proposal"])
    assert not [
        each for each in places if each["category"] == "lookout" or "Polblue" in each["name"]
    ]


async def test_combines_an_answer_with_the_request(conversation):
    question = await conversation.send_message("Gloucester to Scone")

    reply = await conversation.send_message("3")

    assert question["reply"] == "How many days do you have?"
    assert reply["reply"].startswith("Here's a 3-day trip from Gloucester to Scone.")


async def test_asks_about_an_unknown_place_rather_than_planning_without_it(conversation):
    reply = await conversation.send_message("3 days from Scone to Narnia")

    assert reply["proposal"] is None
    assert "can't find Narnia" in reply["reply"]


async def test_asks_which_of_two_namesakes_is_meant(conversation, create_place):
    await create_place("Richmond", category="town")
    await create_place("Richmond", category="town", state="TAS", lat=-42.73, lng=147.44)

    reply = await conversation.send_message("a weekend around Richmond")

    assert {"Richmond, NSW", "Richmond, TAS"} < set(reply["quickReplies"])


async def test_offers_the_days_that_a_trip_needs(conversation):
    question = await conversation.send_message("Sydney to Cobar in a day")

    reply = await conversation.send_message(question["quickReplies"][0])

    assert question["proposal"] is None
    assert list_names(reply["proposal"])[-1] == "Cobar"


async def test_does_not_know_a_pending_submission(conversation, create_place):
    await create_place("Zanthorrea Camp", source="submission", status="pending")

    reply = await conversation.send_message("2 days from Scone via Zanthorrea Camp")

    assert (reply["proposal"], reply["quickReplies"]) == (None, ["Leave it out"])


async def test_answers_unusable_text_with_a_question(conversation):
    texts = [
        "???",
        "🚙",
        "a\x00b",
        "0 days in NSW",
        "999 months in WA",
        "no " * 330,
        "Scone, " * 99,
    ]

    for text in texts:
        reply = await conversation.send_message(text, openQuestion=None)
        assert reply["openQuestion"], text


@pytest.mark.parametrize("message", [("user", "x" * 1001), ("guide", "Hello")])
async def test_refuses_an_invalid_last_message(client, premium_account, message):
    body = {"messages": [{"role": message[0], "text": message[1]}]}

    response = await client.post("/guide", json=body, headers=premium_account.headers)

    assert response.status_code == 422
