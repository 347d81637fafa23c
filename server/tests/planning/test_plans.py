"""POST /plans, on real OSRM."""

from uuid import uuid4

import pytest

from benchmarks.plan_rules import list_violations
from saltbush.places.models import Place
from saltbush.planning.schemas import Plan, PlanRequest
from saltbush.routing.osrm import OsrmClient
from tests.fixtures.planning import WORLD_ROADS, get_point


@pytest.fixture
def settings(settings, serve_roads):
    return settings.model_copy(update=serve_roads(WORLD_ROADS))


@pytest.fixture
def post_plan(client, world, basic_account):
    """Requests a plan as a Basic subscriber. `start`, `end` and `via` are place names."""

    async def post_request(day_count, start=None, end=None, via=(), **fields):
        body = {
            "dayCount": day_count,
            "startPlaceId": world.get(start),
            "endPlaceId": world.get(end),
            "viaPlaceIds": [world[name] for name in via],
        }
        return await client.post("/plans", json=body | fields, headers=basic_account.headers)

    return post_request


def list_stops(response):
    assert response.status_code == 200, response.text
    return [stop for day in response.json()["days"] for stop in day["stops"]]


def list_values(response, field="name"):
    return [stop["place"][field] for stop in list_stops(response)]


@pytest.mark.parametrize(
    "fields",
    [
        {"day_count": 1, "start": "Westville", "isLoop": True},
        {"day_count": 2, "states": ["NSW"]},
        {"day_count": 3, "states": ["NSW"], "isLoop": True, "seed": 1},
        {"day_count": 4, "start": "Westville", "end": "Eastville", "maxDailyDriveMin": 180},
        {"day_count": 5, "end": "Midville", "via": ["Ridge Track"]},
    ],
    ids=str,
)
async def test_plan_breaks_no_rule(post_plan, context, fields):
    response = await post_plan(**fields)

    request = PlanRequest.model_validate_json(response.request.content)
    assert await list_violations(context, request, Plan.model_validate(response.json())) == []


async def test_same_seed_gives_the_same_plan(post_plan):
    first, second = [await post_plan(3, states=["NSW"], seed=7) for _ in range(2)]

    assert list_stops(first) == list_stops(second)


async def test_another_seed_gives_another_plan(post_plan):
    first, second = [await post_plan(3, states=["NSW"], seed=seed) for seed in (7, 8)]

    assert list_stops(first) != list_stops(second)


@pytest.mark.parametrize(("day_count", "expected_status"), [(2, 200), (3, 403)])
async def test_anonymous_user_may_plan_two_days(client, world, day_count, expected_status):
    response = await client.post("/plans", json={"dayCount": day_count, "states": ["NSW"]})

    assert response.status_code == expected_status


@pytest.mark.parametrize("ends", [("Westville", "Midville"), ("Midville", "Westville")])
async def test_track_is_driven_once_from_end_to_end(post_plan, fetch_legs, ends):
    response = await post_plan(1, *ends, via=["Ridge Track"], maxDailyDriveMin=240)

    legs = await fetch_legs(*(stop["waypoint"] for stop in list_stops(response)))
    assert sum(leg["trackKm"] for leg in legs) == pytest.approx(54, abs=1)


async def test_trip_that_starts_at_a_track_begins_in_a_town(post_plan):
    categories = list_values(await post_plan(2, "Ridge Track"), "category")

    assert categories[0] == "town"
    assert "track" in categories


async def test_famous_place_is_worth_a_long_detour(post_plan, create_place):
    await create_place("Famous Gorge", category="other", importance=100, **get_point(100, 100))

    assert "Famous Gorge" in list_values(await post_plan(2, "Westville", "Midville"))


async def test_place_that_no_road_reaches_is_not_chosen(post_plan, create_place):
    await create_place("Walk-in Falls", category="other", importance=100, **get_point(25, -4))

    assert "Walk-in Falls" not in list_values(await post_plan(2, "Westville", "Midville"))


async def test_camp_for_walkers_is_not_chosen(post_plan, create_place):
    await create_place("Litoria Walkers Camp", importance=100, **get_point(100))

    assert "Litoria Walkers Camp" not in list_values(await post_plan(2, "Westville", "Midville"))


async def test_aboriginal_community_is_not_chosen(post_plan, create_place):
    await create_place("Aboriginal Community", category="town", importance=100, **get_point(100))

    assert "Aboriginal Community" not in list_values(await post_plan(2, "Westville", "Midville"))


async def test_submission_is_not_offered_below_premium(post_plan, create_place):
    await create_place("Spot", "submission", category="other", importance=100, **get_point(25))

    assert "Spot" not in list_values(await post_plan(2, "Westville", "Midville"))


async def test_required_sights_count_towards_the_sight_quota(post_plan, create_place):
    sights = [
        await create_place(category="other", importance=100, **get_point(km))
        for km in range(5, 41, 5)
    ]

    response = await post_plan(
        1, "Westville", "Midville", viaPlaceIds=[str(x.id) for x in sights[:4]]
    )

    assert len(list_stops(response)) == 6


async def test_excluded_place_is_not_chosen(post_plan):
    place_id = list_values(await post_plan(3, "Westville", "Eastville"), "id")[1]

    response = await post_plan(3, "Westville", "Eastville", excludedPlaceIds=[place_id])

    assert place_id not in list_values(response, "id")


async def test_excluded_category_is_not_chosen(post_plan):
    response = await post_plan(4, "Westville", "Eastville", excludedCategories=["lookout"])

    assert "lookout" not in list_values(response, "category")


async def test_sealed_preference_leaves_out_even_a_famous_track(post_plan, world, session):
    track = await session.get_one(Place, world["Ridge Track"])
    track.importance = 100
    await session.commit()

    plans = [
        await post_plan(2, "Westville", "Midville", roadPreference=road_preference)
        for road_preference in ("any", "preferSealed")
    ]

    assert ["Ridge Track" in list_values(plan) for plan in plans] == [True, False]


async def test_sealed_preference_omits_a_sight_far_along_an_unrecorded_surface(
    post_plan, create_place
):
    await create_place("Gorge", category="other", importance=100, **get_point(100, -40))

    plans = [
        await post_plan(2, "Westville", "Midville", roadPreference=road_preference)
        for road_preference in ("any", "preferSealed")
    ]

    assert ["Gorge" in list_values(plan) for plan in plans] == [True, False]


async def test_fuel_stops_are_added_where_the_range_needs_them(post_plan):
    names = list_values(await post_plan(3, "Westville", "Camp 800", fuelRangeKm=400))

    assert {"Fuel 350", "Fuel 700"} <= set(names)


async def test_no_fuel_stop_is_added_within_range(post_plan):
    response = await post_plan(3, "Westville", "Camp 800", fuelRangeKm=2000)

    assert "fuel" not in list_values(response, "category")


async def test_stretch_without_fuel_is_noted(post_plan):
    response = await post_plan(3, "Camp 600", "Farville")

    assert "km from Fuel 700 to Farville" in response.json()["notes"][0]


async def test_impossible_request_says_how_many_days_it_needs(post_plan):
    response = await post_plan(2, "Westville", "Farville")

    assert response.json()["message"].startswith("That trip needs 4 days")


async def test_advised_day_count_gives_a_plan(post_plan):
    assert list_values(await post_plan(4, "Westville", "Farville"))[-1] == "Farville"


async def test_distant_state_needs_more_days(post_plan):
    response = await post_plan(2, "Westville", states=["QLD"])

    assert response.json()["code"] == "plan_needs_more_days"


async def test_gap_between_camps_beyond_the_limit_says_what_limit_it_needs(post_plan):
    response = await post_plan(9, "Camp 600", "Farville", maxDailyDriveMin=180)

    assert response.json()["message"].endswith("Allow 4.5 hours of driving a day.")


async def test_refusal_names_both_the_days_and_the_limit_when_both_are_too_low(post_plan):
    response = await post_plan(1, "Camp 600", "Farville", maxDailyDriveMin=180)

    assert response.json()["message"].startswith("That trip needs 3 days at up to 4.5 hours")


async def test_bass_strait_ferry_does_not_count_as_driving(post_plan):
    response = await post_plan(2, "Melbourne", "Ouse", maxDailyDriveMin=180)

    assert response.json()["notes"] == [
        "Day 1 includes about 10 hours on a vehicle ferry. Book ahead."
    ]


async def test_unconnected_end_is_named(post_plan):
    response = await post_plan(2, "Westville", "Ouse")

    assert response.json()["message"].startswith("We can't find a road to Ouse")


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"states": ["WA"]}, "plan_has_no_places"),
        ({"regionId": "atlantis"}, "region_not_found"),
        ({"viaPlaceIds": [str(uuid4())]}, "place_not_found"),
    ],
    ids=["empty state", "unknown region", "unknown place"],
)
async def test_request_that_matches_no_data_is_refused(post_plan, fields, expected_code):
    response = await post_plan(2, **fields)

    assert response.json()["code"] == expected_code


async def test_routing_outage_gives_no_plan(post_plan, clients, unreachable_url, http_client):
    clients.routing.osrm["any"] = OsrmClient(unreachable_url, http_client)

    response = await post_plan(2, states=["NSW"])

    assert (response.status_code, response.json()["code"]) == (503, "routing_unavailable")


async def test_no_database_connection_is_held_during_the_first_table_query(
    post_plan, context, monkeypatch
):
    connection_counts = []
    fetch_table = OsrmClient.fetch_table

    async def count_connections(*arguments):
        connection_counts.append(context.engine.pool.checkedout())
        return await fetch_table(*arguments)

    monkeypatch.setattr(OsrmClient, "fetch_table", count_connections)

    await post_plan(2, states=["NSW"])

    assert connection_counts[0] == 0


async def test_day_loop_among_only_minor_sights_visits_one(client, create_place):
    town = await create_place("Town", category="town", **get_point(0))
    await create_place("Minor Lookout", category="lookout", importance=30, **get_point(0, 50))

    body = {"dayCount": 1, "startPlaceId": str(town.id), "isLoop": True}
    response = await client.post("/plans", json=body)

    assert list_values(response) == ["Town", "Minor Lookout", "Town"]


async def test_camp_with_two_names_is_used_for_one_night(post_plan, create_place):
    await create_place("Bandilngan", importance=100, **get_point(0, 600.5))

    names = list_values(await post_plan(3, "Camp 400", "Camp 800", maxDailyDriveMin=150))

    assert len({"Bandilngan", "Camp 600"}.intersection(names)) == 1


async def test_sight_with_two_names_is_visited_once(post_plan, create_place):
    await create_place("Gorge", category="other", importance=100, **get_point(25))
    await create_place("Gorge Pool", category="swimming", importance=100, **get_point(25.2))

    names = list_values(await post_plan(2, "Westville", "Midville"))

    assert len({"Gorge", "Gorge Pool"}.intersection(names)) == 1


async def test_limit_that_one_stretch_raises_does_not_lengthen_the_other_days(post_plan, world):
    response = await post_plan(
        6, "Westville", "Farville", excludedPlaceIds=[world["Camp 1200"], world["Camp 800"]]
    )

    assert sum(day["durationMin"] > 300 for day in response.json()["days"]) == 1


async def test_trip_with_spare_time_between_distant_ends_makes_a_detour(client, create_place):
    start, end = [await create_place(category="town", **get_point(km)) for km in (0, 260)]
    await create_place("Minor Lookout", category="lookout", importance=30, **get_point(285))

    body = {"dayCount": 1, "startPlaceId": str(start.id), "endPlaceId": str(end.id)}
    response = await client.post("/plans", json=body)

    assert "Minor Lookout" in list_values(response)
