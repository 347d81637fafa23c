"""POST /route, on real OSRM."""

import httpx
import pytest
from pypolyline.cutil import decode_polyline

from saltbush.clients import create_clients
from saltbush.places.schemas import Facilities
from saltbush.routing.schemas import MAX_ROUTE_WAYPOINT_COUNT
from tests.fixtures.roads import RoadNetwork, offset_point

FREMANTLE = {"lat": -32.05, "lng": 115.76}
ROTTNEST_ISLAND = {"lat": -32.0, "lng": 115.54}


def get_point(east_km, north_km=0):
    return offset_point(FREMANTLE, east_km, north_km)


def build_network():
    """One road of 100 km whose surface changes three times, and an unconnected road."""
    network = RoadNetwork()
    road = {"highway": "secondary", "name": "Inland Road"}
    network.add_way(FREMANTLE, get_point(10), **road, surface="asphalt")
    network.add_way(get_point(10), get_point(30), **road, surface="gravel")
    network.add_way(get_point(30), get_point(60), **road)
    network.add_way(get_point(60), get_point(100), highway="track", name="Ridge Track")
    network.add_way(get_point(50, 80), get_point(60, 80), highway="secondary")
    return network


NETWORK = build_network()


@pytest.fixture
def settings(settings, serve_roads):
    return settings.model_copy(update=serve_roads(NETWORK))


class OsrmSpy:
    """Counts route queries, and fails the queries whose URL contains `failing_text`."""

    route_query_count = 0
    failing_text = None
    disconnect_count = 0

    async def inspect_request(self, request):
        self.route_query_count += request.url.path.startswith("/route")
        if self.failing_text and self.failing_text in request.url.path:
            raise httpx.ReadTimeout("simulated timeout")
        if self.disconnect_count:
            self.disconnect_count -= 1
            raise httpx.RemoteProtocolError("simulated disconnection")


@pytest.fixture
def osrm_spy():
    return OsrmSpy()


@pytest.fixture
async def clients(settings, osrm_spy):
    async with httpx.AsyncClient(
        event_hooks={"request": [osrm_spy.inspect_request]}
    ) as http_client:
        yield create_clients(settings, http_client)


async def test_surface_changes_within_one_road_are_measured(fetch_legs):
    [leg] = await fetch_legs(FREMANTLE, get_point(100))

    fields = ["distanceKm", "sealedKm", "unsealedKm", "unrecordedKm", "trackKm"]
    assert [leg[field] for field in fields] == pytest.approx([100, 10, 60, 30, 40], abs=0.05)


async def test_segments_locate_each_surface_on_the_polyline(fetch_legs):
    [leg] = await fetch_legs(FREMANTLE, get_point(100))

    points = decode_polyline(leg["polyline"], 5)
    segments = [(x["surface"], x["isTrack"], points[x["endIndex"]][0]) for x in leg["segments"]]
    assert segments == [
        ("sealed", False, pytest.approx(get_point(10)["lng"])),
        ("unsealed", False, pytest.approx(get_point(30)["lng"])),
        ("unrecorded", False, pytest.approx(get_point(60)["lng"])),
        ("unsealed", True, pytest.approx(get_point(100)["lng"])),
    ]


async def test_road_names_are_in_driving_order(fetch_legs):
    [leg] = await fetch_legs(get_point(100), FREMANTLE)

    assert leg["roadNames"] == ["Ridge Track", "Inland Road"]


async def test_long_road_is_listed_as_located_stretches(fetch_legs):
    [leg] = await fetch_legs(get_point(60), get_point(100))

    assert [(road["name"], road["lng"]) for road in leg["roads"]] == [
        ("Ridge Track", pytest.approx(get_point(70)["lng"])),
        ("Ridge Track", pytest.approx(get_point(90)["lng"])),
    ]


async def test_leg_passes_through_the_via_points_of_its_end(fetch_legs):
    [leg] = await fetch_legs(FREMANTLE, get_point(70) | {"viaPoints": [get_point(90)]})

    assert leg["distanceKm"] == pytest.approx(110, abs=0.1)


async def test_stop_away_from_the_road_reports_the_remainder(fetch_legs):
    [leg] = await fetch_legs(FREMANTLE, get_point(50, 8))

    assert (leg["distanceKm"], leg["snapDistanceKm"]) == pytest.approx((50, 8), abs=0.1)


@pytest.mark.parametrize(
    ("waypoint", "expected_reason"),
    [
        (get_point(50, -26), "farFromRoad"),
        (ROTTNEST_ISLAND, "acrossSea"),
        (get_point(55, 80), "notConnected"),
    ],
)
async def test_unreachable_stop_makes_only_its_leg_approximate(
    fetch_legs, waypoint, expected_reason
):
    legs = await fetch_legs(get_point(20), FREMANTLE, waypoint)

    assert [leg["approximateReason"] for leg in legs] == [None, expected_reason]


@pytest.mark.parametrize("waypoint", [{"lat": 90, "lng": 180}, {"lat": 0, "lng": 0}])
async def test_stop_outside_australia_is_permanently_approximate(fetch_legs, waypoint):
    [leg] = await fetch_legs(FREMANTLE, waypoint)

    assert leg["approximateReason"] in {"acrossSea", "notConnected"}


@pytest.mark.parametrize("waypoint", [FREMANTLE, ROTTNEST_ISLAND])
async def test_leg_to_the_same_point_is_exactly_zero(fetch_legs, waypoint):
    [leg] = await fetch_legs(waypoint, waypoint)

    assert (leg["distanceKm"], leg["durationMin"], leg["isApproximate"]) == (0, 0, False)


async def test_outage_gives_straight_line_distance_and_no_duration(fetch_legs, osrm_spy):
    osrm_spy.failing_text = "/"

    [leg] = await fetch_legs(FREMANTLE, get_point(30, 40))

    assert leg["distanceKm"] == pytest.approx(50, abs=0.2)
    assert (leg["durationMin"], leg["approximateReason"]) == (None, "routingUnavailable")


async def test_failed_query_affects_no_other_leg(fetch_legs, osrm_spy):
    osrm_spy.failing_text = str(get_point(90)["lng"])

    legs = await fetch_legs(FREMANTLE, get_point(20), get_point(90))

    assert [leg["isApproximate"] for leg in legs] == [False, True]


async def test_dropped_connection_is_retried(fetch_legs, osrm_spy):
    osrm_spy.disconnect_count = 1

    [leg] = await fetch_legs(FREMANTLE, get_point(20))

    assert not leg["isApproximate"]


async def test_failed_query_is_not_cached(fetch_legs, osrm_spy):
    osrm_spy.failing_text = "/route"
    await fetch_legs(FREMANTLE, get_point(20))
    osrm_spy.failing_text = None

    [leg] = await fetch_legs(FREMANTLE, get_point(20))

    assert not leg["isApproximate"]


async def test_only_new_legs_are_queried(fetch_legs, osrm_spy):
    await fetch_legs(FREMANTLE, get_point(20), get_point(40))

    await fetch_legs(FREMANTLE, get_point(20), get_point(40), get_point(50))

    assert osrm_spy.route_query_count == 3


async def test_new_road_data_replaces_a_cached_leg(
    fetch_legs, settings, clients, serve_roads, http_client
):
    await fetch_legs(FREMANTLE, get_point(30))
    upgraded_network = RoadNetwork()
    upgraded_network.add_way(FREMANTLE, get_point(30), highway="trunk")
    upgraded_settings = settings.model_copy(update=serve_roads(upgraded_network))
    clients.routing.osrm.update(create_clients(upgraded_settings, http_client).routing.osrm)

    [leg] = await fetch_legs(FREMANTLE, get_point(30))

    assert leg["sealedKm"] == leg["distanceKm"]


async def test_fuel_stop_has_the_surfaces_driven_before_it(fetch_legs, create_place):
    await create_place("Roadhouse", category="fuel", **get_point(40, 1))

    [leg] = await fetch_legs(FREMANTLE, get_point(100))

    distances = leg["fuelStops"][0]["fromStart"]
    fields = ["distanceKm", "sealedKm", "unsealedKm", "unrecordedKm"]
    assert [distances[field] for field in fields] == pytest.approx([40, 10, 20, 10], abs=0.1)


@pytest.mark.parametrize(
    "attributes",
    [
        {"category": "fuel", **get_point(40, 6)},
        {"category": "town", **get_point(40)},
        {"category": "fuel", "source": "submission", **get_point(40)},
        {"category": "fuel", "is_retired": True, **get_point(40)},
    ],
    ids=["distant", "town without fuel", "submission", "retired"],
)
async def test_fuel_stops_omit_a_place_that_cannot_be_relied_on(
    fetch_legs, create_place, attributes
):
    await create_place(**attributes)

    [leg] = await fetch_legs(FREMANTLE, get_point(100))

    assert leg["fuelStops"] == []


async def test_cluster_of_stations_is_listed_as_the_nearest_one(fetch_legs, create_place):
    await create_place("Back Street", category="fuel", **get_point(42, 2))
    await create_place("Main Street", category="fuel", **get_point(43))

    [leg] = await fetch_legs(FREMANTLE, get_point(100))

    assert [stop["name"] for stop in leg["fuelStops"]] == ["Main Street"]


async def test_retired_station_is_removed_from_a_cached_leg(fetch_legs, create_place, session):
    station = await create_place("Rabbit Flat", category="fuel", **get_point(40))
    await fetch_legs(FREMANTLE, get_point(100))
    station.is_retired = True
    await session.commit()

    [leg] = await fetch_legs(FREMANTLE, get_point(100))

    assert leg["fuelStops"] == []


async def test_new_station_is_added_to_a_cached_leg(fetch_legs, create_place):
    await fetch_legs(FREMANTLE, get_point(100))
    await create_place("Roadhouse", category="fuel", **get_point(40))

    [leg] = await fetch_legs(FREMANTLE, get_point(100))

    assert [stop["name"] for stop in leg["fuelStops"]] == ["Roadhouse"]


async def test_cached_leg_shows_that_a_station_stopped_selling_diesel(
    fetch_legs, create_place, session
):
    station = await create_place(category="fuel", facilities={"has_diesel": True}, **get_point(40))
    await fetch_legs(FREMANTLE, get_point(100))
    station.facilities = Facilities(has_diesel=False)
    await session.commit()

    [leg] = await fetch_legs(FREMANTLE, get_point(100))

    assert leg["fuelStops"][0]["hasDiesel"] is False


async def test_review_of_a_station_keeps_a_leg_cached(fetch_legs, create_place, author, osrm_spy):
    station = await create_place(category="fuel", **get_point(40))
    await fetch_legs(FREMANTLE, get_point(100))
    (await author.post_review(station.id)).raise_for_status()

    await fetch_legs(FREMANTLE, get_point(100))

    assert osrm_spy.route_query_count == 1


async def test_too_many_waypoints_are_refused(client):
    body = {"waypoints": [FREMANTLE] * (MAX_ROUTE_WAYPOINT_COUNT + 1)}

    response = await client.post("/route", json=body)

    assert response.status_code == 422


async def test_via_points_that_cross_the_continent_are_refused(client):
    body = {"waypoints": [FREMANTLE, FREMANTLE | {"viaPoints": [get_point(3000)]}]}

    response = await client.post("/route", json=body)

    assert "the limit is 1500" in response.json()["message"]
