from uuid import uuid4

import pytest


async def list_names(client, account):
    response = await client.get("/places", headers=account.headers)
    return [place["name"] for place in response.json()["items"]]


async def test_the_map_url_is_built_from_coordinates(client, create_place):
    place = await create_place("https://elsewhere.test", lat=-31.5, lng=151.25)

    map_url = (await client.get(f"/places/{place.id}")).json()["mapUrl"]

    assert map_url == "https://www.google.com/maps/search/?api=1&query=-31.50000%2C151.25000"


async def test_an_unknown_place_is_not_found(client):
    assert (await client.get(f"/places/{uuid4()}")).json()["code"] == "place_not_found"


async def test_premium_finds_an_approved_submission(client, create_place, premium_account):
    await create_place("Secret Beach", source="submission")

    assert await list_names(client, premium_account) == ["Secret Beach"]


async def test_basic_does_not_find_a_submission(client, create_place, basic_account):
    await create_place(source="submission")

    assert await list_names(client, basic_account) == []


@pytest.mark.parametrize("status", ["pending", "rejected"])
async def test_an_unapproved_place_is_not_listed(client, create_place, premium_account, status):
    await create_place(source="submission", status=status)

    assert await list_names(client, premium_account) == []


@pytest.mark.parametrize("suffix", ["", "/nearest-fuel"])
async def test_a_submission_cannot_be_read_by_id_without_premium(client, create_place, suffix):
    place = await create_place(source="submission")

    assert (await client.get(f"/places/{place.id}{suffix}")).status_code == 404


async def test_a_submission_has_no_pin_without_premium(client, create_place):
    await create_place(source="submission")

    assert (await client.get("/place-pins")).json()["items"] == []


async def test_the_nearest_fuel_may_be_a_town_that_sells_it(client, create_place):
    camp = await create_place(lat=-29, lng=136)
    await create_place("Beresford", category="town", lat=-29, lng=136.1)
    await create_place(
        "William Creek",
        category="town",
        source="catalogue",
        lat=-29,
        lng=137,
        facilities={"has_fuel": True},
    )
    await create_place("Marree Roadhouse", category="fuel", lat=-29, lng=138)

    fuel = (await client.get(f"/places/{camp.id}/nearest-fuel")).json()

    assert (fuel["place"]["name"], round(fuel["distanceKm"])) == ("William Creek", 97)


async def test_a_station_is_not_its_own_nearest_fuel(client, create_place):
    station = await create_place(category="fuel")

    assert (await client.get(f"/places/{station.id}/nearest-fuel")).json() is None
