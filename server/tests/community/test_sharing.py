import asyncio

import pytest
from sqlalchemy import select

from dev.sample_itinerary import build_change, build_itinerary, build_stop
from saltbush.community.jobs import delete_withdrawn_shares
from saltbush.community.models import SharedItinerary
from saltbush.community.public_itinerary import list_waypoints
from saltbush.itineraries.schemas import ItineraryDocument
from tests.fixtures.community import build_place_stop
from tests.fixtures.itineraries import ItineraryApi

PRIVATE_VALUES = {
    "includesDates": ["2031-05-01"],
    "includesCustomLocations": ["Our secret house", "-32.123"],
    "includesNotes": ["secret trip note", "secret day note", "secret gate code"],
}
ALL_PRIVATE_VALUES = [value for values in PRIVATE_VALUES.values() for value in values]
TRACK = {"lengthKm": 50, "points": [{"lat": -32, "lng": 152}, {"lat": -32, "lng": 151.5}]}


async def delete_original(author, itinerary):
    api = ItineraryApi(author.client, author.account.headers)
    (await api.delete_itinerary(itinerary, build_change())).raise_for_status()


async def test_publishes_nothing_private_by_default(reader, private_itinerary, shared_id):
    text = str(await reader.get_json(f"/shared-itineraries/{shared_id}"))

    assert [
        value for value in [*ALL_PRIVATE_VALUES, private_itinerary["id"]] if value in text
    ] == []


@pytest.mark.parametrize("option", PRIVATE_VALUES)
async def test_an_option_publishes_only_its_own_content(author, private_itinerary, option):
    response = await author.post_share(private_itinerary, **{option: True})

    assert [value for value in ALL_PRIVATE_VALUES if value in response.text] == PRIVATE_VALUES[
        option
    ]


async def test_the_preview_equals_what_others_receive(author, reader, private_itinerary):
    body = {"itinerary": private_itinerary, "includesNotes": True}
    preview = await author.send_request("POST", "/shared-itineraries/preview", json=body)

    share = (await author.post_share(**body)).json()

    received = await reader.get_json(f"/shared-itineraries/{share['id']}")
    assert received["itinerary"] == preview.json()


async def test_publishes_stops_from_the_places_table(author, campsite, create_place):
    pending_place = await create_place("Pending", source="submission", status="pending")
    stops = [
        build_place_stop(campsite, name="Renamed on the device"),
        build_place_stop(pending_place),
        build_stop("Unknown place"),
        build_place_stop(campsite),
    ]

    share = (await author.post_share(build_itinerary([stops]))).json()

    assert [stop["name"] for stop in share["itinerary"]["days"][0]["stops"]] == [campsite.name] * 2


async def test_a_hidden_place_is_removed_from_a_shared_itinerary(
    reader, moderator, campsite, shared_id
):
    await reader.post_report("place", campsite.id)

    await moderator.post_decision(campsite.id, "hide")

    share = await reader.get_json(f"/shared-itineraries/{shared_id}")
    assert [stop["name"] for stop in share["itinerary"]["days"][0]["stops"]] == ["Scone"]


async def test_the_distance_excludes_private_stops(reader, shared_id):
    share = await reader.get_json(f"/shared-itineraries/{shared_id}")

    assert (share["distanceKm"], share["isApproximate"]) == (pytest.approx(53.6, abs=0.5), True)


@pytest.mark.parametrize(
    ("direction", "expected_lng"), [("auto", 152), ("backward", 152), ("forward", 151.5)]
)
def test_a_track_is_routed_to_its_far_end(direction, expected_lng):
    stops = [build_stop("Camp"), build_stop("Track", track=TRACK, trackDirection=direction)]

    waypoints = list_waypoints(ItineraryDocument.model_validate(build_itinerary([stops])))

    assert waypoints[-1].lng == expected_lng


def test_a_track_that_is_the_first_stop_is_driven():
    stops = [build_stop("Track", track=TRACK), build_stop("Camp", lng=151)]

    waypoints = list_waypoints(ItineraryDocument.model_validate(build_itinerary([stops])))

    assert [waypoint.lng for waypoint in waypoints] == [152, 151.5, 151]


async def test_refuses_fewer_than_two_public_stops(author, campsite):
    response = await author.post_share(build_itinerary([[build_place_stop(campsite)]]))

    assert response.json()["code"] == "too_few_stops"


async def test_sharing_again_replaces_the_copy_and_keeps_its_rating(
    author, reader, private_itinerary, shared_id
):
    await reader.put_rating(shared_id, 4)

    await author.post_share(private_itinerary | {"title": "Renamed"})

    shares = await reader.list_items("/shared-itineraries")
    assert [(share["title"], share["ratingAvg"]) for share in shares] == [("Renamed", 4)]


async def test_unsharing_removes_the_copy(author, reader, shared_id):
    await reader.post_comment(shared_id, target_type="itinerary")

    await author.send_request("DELETE", f"/shared-itineraries/{shared_id}")

    assert (await reader.send_request("GET", f"/shared-itineraries/{shared_id}")).status_code == 404


async def test_only_the_author_finds_the_copy_by_its_original(
    author, reader, private_itinerary, shared_id
):
    url = f"/me/shared-itineraries/{private_itinerary['id']}"

    assert (await author.get_json(url))["id"] == shared_id
    assert await reader.get_json(url) is None


@pytest.mark.usefixtures("shared_id")
async def test_deleting_the_original_withdraws_the_copy(author, reader, private_itinerary):
    await delete_original(author, private_itinerary)

    assert await reader.list_items("/shared-itineraries") == []


@pytest.mark.usefixtures("shared_id")
async def test_the_job_deletes_only_withdrawn_copies(
    session, context, author, reader, private_itinerary
):
    await reader.post_share(private_itinerary | {"title": "Kept"})
    await delete_original(author, private_itinerary)

    await delete_withdrawn_shares(session, context)

    assert (await session.scalars(select(SharedItinerary.title))).all() == ["Kept"]


async def test_an_author_cannot_rate_their_own_itinerary(author, shared_id):
    assert (await author.put_rating(shared_id, 5)).json()["code"] == "own_post"


async def test_concurrent_ratings_give_the_exact_average(create_member, reader, shared_id):
    members = [await create_member() for _ in range(10)]

    await asyncio.gather(
        *(member.put_rating(shared_id, index % 5 + 1) for index, member in enumerate(members))
    )

    share = await reader.get_json(f"/shared-itineraries/{shared_id}")
    assert (share["ratingAvg"], share["ratingCount"]) == (3, 10)


@pytest.mark.parametrize(
    ("params", "expected_titles"),
    [
        ({"sort": "newest"}, ["Outback", "Barrington Tops"]),
        ({"sort": "topRated"}, ["Barrington Tops", "Outback"]),
        ({"state": ["SA", "WA"]}, ["Outback"]),
    ],
)
async def test_sorts_and_filters_the_list(
    author, reader, create_place, shared_id, params, expected_titles
):
    place = await create_place("Marree", state="SA")
    stops = [build_place_stop(place), build_place_stop(place)]
    await author.post_share(build_itinerary([stops], title="Outback"))
    await reader.put_rating(shared_id, 3)

    shares = await reader.list_items("/shared-itineraries", **params)

    assert [share["title"] for share in shares] == expected_titles
