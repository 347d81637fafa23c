async def test_template_holds_its_places_in_order(client, seeded_catalogue):
    response = await client.get("/itinerary-templates/barrington-tops")

    names = [stop["place"]["name"] for stop in response.json()["days"][1]["stops"]]
    assert names == ["Barrington Trail", "Moonan Lookout", "Moonan Flat", "Scone"]


async def test_list_omits_the_days(client, seeded_catalogue):
    response = await client.get("/itinerary-templates")

    assert "days" not in response.json()["items"][0]


async def test_list_is_empty_before_the_catalogue_is_seeded(client):
    response = await client.get("/itinerary-templates")

    assert response.json() == {"items": [], "nextCursor": None}


async def test_unknown_template_id_is_not_found(client):
    response = await client.get("/itinerary-templates/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "template_not_found")
