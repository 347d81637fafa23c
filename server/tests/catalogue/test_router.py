from saltbush.catalogue.templates import load_template_definitions


async def test_template_holds_its_places_in_order(client, seeded_catalogue):
    response = await client.get("/itinerary-templates/barrington-tops")

    names = [stop["place"]["name"] for stop in response.json()["days"][1]["stops"]]
    assert names == ["Barrington Trail", "Moonan Lookout", "Moonan Flat", "Scone"]


async def test_template_has_its_stored_distances_while_routing_is_down(client, seeded_catalogue):
    response = await client.get("/itinerary-templates/barrington-tops")

    expected_kms = [day.distance_km for day in load_template_definitions()["barrington-tops"].days]
    assert [day["distanceKm"] for day in response.json()["days"]] == expected_kms


async def test_list_has_every_template_in_display_order(client, seeded_catalogue):
    response = await client.get("/itinerary-templates")

    assert [item["id"] for item in response.json()["items"]] == list(load_template_definitions())


async def test_list_omits_the_days(client, seeded_catalogue):
    response = await client.get("/itinerary-templates")

    assert "days" not in response.json()["items"][0]


async def test_list_is_empty_before_the_catalogue_is_seeded(client):
    response = await client.get("/itinerary-templates")

    assert response.json() == {"items": [], "nextCursor": None}


async def test_unknown_template_id_is_not_found(client):
    response = await client.get("/itinerary-templates/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "template_not_found")
