from itertools import permutations

import numpy as np
import pytest

from saltbush.planning.optimisation import find_quickest_order
from tests.fixtures.planning import MELBOURNE, WORLD_ROADS, get_point


@pytest.fixture
def settings(settings, serve_roads):
    return settings.model_copy(update=serve_roads(WORLD_ROADS))


async def optimise_day(client, *waypoints):
    return (await client.post("/route/optimisation", json={"waypoints": waypoints})).json()


@pytest.mark.parametrize("waypoint_count", range(2, 9))
def test_order_matches_brute_force(waypoint_count):
    durations = np.random.default_rng(1).integers(1, 200, (waypoint_count, waypoint_count))
    last_index = waypoint_count - 1
    orders = [[0, *middle, last_index] for middle in permutations(range(1, last_index))]

    order = find_quickest_order(durations)

    assert durations[order[:-1], order[1:]].sum() == min(
        durations[each[:-1], each[1:]].sum() for each in orders
    )


async def test_stops_between_the_ends_are_reordered(client):
    result = await optimise_day(client, *(get_point(0, km) for km in (50, 200, 0, 100)))

    assert result["order"] == [0, 2, 1, 3]


async def test_saving_is_the_difference_between_the_routed_orders(client):
    result = await optimise_day(client, *(get_point(0, km) for km in (0, 146, 100, 200)))

    assert (result["savedKm"], result["savedMin"]) == pytest.approx((92, 60), abs=1)


async def test_order_that_is_already_quickest_is_kept(client):
    result = await optimise_day(client, *(get_point(0, km) for km in (0, 200, 100, 0)))

    assert (result["order"], result["savedMin"]) == ([0, 1, 2, 3], 0)


async def test_day_with_an_unreachable_stop_is_refused(client):
    result = await optimise_day(client, get_point(0), MELBOURNE, get_point(100))

    assert result["code"] == "stop_unreachable"


async def test_day_whose_stops_coincide_keeps_its_order(client):
    result = await optimise_day(client, *[get_point(0)] * 3)

    assert result["order"] == [0, 1, 2]
