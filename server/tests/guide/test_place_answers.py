MARREE = {"state": "SA", "lat": -29.648, "lng": 138.064}


def list_recommended_names(reply):
    return [each["place"]["name"] for each in reply["places"]]


async def test_finds_the_nearest_diesel(conversation):
    reply = await conversation.send_message("where can I get diesel near Marree?")

    assert list_recommended_names(reply)[:2] == ["Marree", "Leigh Creek"]


async def test_omits_a_station_known_to_lack_diesel(conversation, create_place):
    await create_place("Petrol Only", category="fuel", facilities={"has_diesel": False}, **MARREE)

    reply = await conversation.send_message("deisel near Maree")

    assert list_recommended_names(reply)[:2] == ["Marree", "Leigh Creek"]


async def test_gives_distances_in_the_requested_units(conversation):
    reply = await conversation.send_message("fuel near Marree", units="imperial")

    assert " mi from Marree" in reply["places"][1]["reason"]


async def test_finds_fuel_along_a_track(conversation):
    reply = await conversation.send_message("is there fuel on the Birdsville Track?")

    assert "Mungerannie Hotel" in list_recommended_names(reply)


async def test_discovers_a_remote_place_before_the_usual_stops(conversation, create_place):
    await create_place("Lonely Gum Camp", lat=-31.9571, lng=151.4267)

    reply = await conversation.send_message("somewhere quiet in Barrington Tops")

    first = reply["places"][0]
    assert (first["place"]["name"], first["place"]["origin"]) == ("Lonely Gum Camp", "ai")
    assert "km from Moonan Flat" in first["reason"]


async def test_does_not_discover_a_place_far_from_any_road(conversation, create_place):
    await create_place("Walk-in Camp", lat=-32.12, lng=151.3)

    reply = await conversation.send_message("hidden gems in Barrington Tops")

    assert "Walk-in Camp" not in list_recommended_names(reply)


async def test_answers_a_question_about_access_with_the_seasonal_closure(conversation):
    reply = await conversation.send_message("is the Simpson open in January?")

    assert "closed 1 December to 15 March" in reply["reply"]
