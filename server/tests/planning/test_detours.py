import pytest

from tests.fixtures.planning import TRACK_POINTS, WORLD_ROADS, get_point


@pytest.fixture
def settings(settings, serve_roads):
    return settings.model_copy(update=serve_roads(WORLD_ROADS))


@pytest.fixture
def fetch_detours(client):
    """Returns the detours of the 150 km leg that runs west to the grid's origin."""

    async def post_request(**fields):
        body = {"start": get_point(150), "end": get_point(0)} | fields
        return (await client.post("/route/detours", json=body)).json()["items"]

    return post_request


def list_names(detours):
    return [detour["place"]["name"] for detour in detours]


async def test_detour_is_the_added_road_distance_and_time(fetch_detours, create_place):
    await create_place(**get_point(100, 23))

    [detour] = await fetch_detours()

    assert (detour["detourKm"], detour["detourMin"]) == pytest.approx((46, 30), abs=1)


async def test_places_are_in_driving_order(fetch_detours, create_place):
    await create_place("Second", importance=90, **get_point(20))
    await create_place("First", importance=10, **get_point(120))

    assert list_names(await fetch_detours()) == ["First", "Second"]


async def test_limit_keeps_the_better_place(fetch_detours, create_place):
    await create_place("Famous", importance=90, **get_point(20))
    await create_place("Minor", importance=10, **get_point(120))

    assert list_names(await fetch_detours(limit=1)) == ["Famous"]


async def test_categories_filter_the_places(fetch_detours, create_place):
    await create_place("Camp", **get_point(20))
    await create_place("Roadhouse", category="fuel", **get_point(30))

    assert list_names(await fetch_detours(categories=["fuel"])) == ["Roadhouse"]


async def test_excluded_place_is_omitted(fetch_detours, create_place):
    place = await create_place(**get_point(20))

    assert await fetch_detours(excludedPlaceIds=[str(place.id)]) == []


async def test_place_that_no_road_reaches_is_omitted(fetch_detours, create_place):
    await create_place(**get_point(25, -5))

    assert await fetch_detours() == []


async def test_track_is_offered_in_the_direction_of_travel(fetch_detours, create_place):
    track = {"length_km": 54, "points": TRACK_POINTS}
    await create_place(category="track", track=track, **TRACK_POINTS[1])

    [detour] = await fetch_detours()

    assert detour["waypoint"]["viaPoints"][0] == TRACK_POINTS[-1]


async def test_leg_of_zero_length_lists_the_places_around_it(fetch_detours, create_place):
    await create_place("Camp", **get_point(10))

    assert list_names(await fetch_detours(start=get_point(0))) == ["Camp"]
