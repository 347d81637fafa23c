"""The 4WD profile, on real OSRM. Each case is a separate component of one network."""

from itertools import count

import pytest

from tests.fixtures.roads import RoadNetwork, offset_point

CENTRAL_QUEENSLAND = {"lat": -22.0, "lng": 146.2}
SIMPSON_DESERT = {"lat": -26.1, "lng": 137.0}
GREAT_VICTORIA_DESERT = {"lat": -27.0, "lng": 125.0}
APY_LANDS = {"lat": -26.06, "lng": 131.0}
BARRINGTON_TOPS = {"lat": -32.1, "lng": 151.2}
HIGHWAY = {"highway": "trunk"}
ROAD = {"highway": "secondary"}
FERRY = {"route": "ferry", "motor_vehicle": "yes"}
DIRECT_KM = 50

NETWORK = RoadNetwork()
ROW_INDEXES = count()


def add_road(tags, origin=None, midpoint_tags=None):
    """Adds a road of `DIRECT_KM` between two 100 m streets, and returns their outer ends."""
    origin = origin or offset_point(CENTRAL_QUEENSLAND, north_km=-0.5 * next(ROW_INDEXES))
    start, midpoint, end, finish = (
        offset_point(origin, east_km) for east_km in (0.1, 25, DIRECT_KM - 0.1, DIRECT_KM)
    )
    NETWORK.add_way(origin, start, **HIGHWAY)
    NETWORK.add_way(start, midpoint, end, **tags)
    NETWORK.add_way(end, finish, **HIGHWAY)
    NETWORK.add_node(midpoint, **midpoint_tags or {})
    return origin, finish


def add_shortcut(tags, bypass_km):
    """Adds a road of `DIRECT_KM`, and a highway of `bypass_km` between the same ends."""
    start, end = add_road(tags)
    depth_km = ((bypass_km / 2) ** 2 - (DIRECT_KM / 2) ** 2) ** 0.5
    NETWORK.add_way(start, offset_point(start, DIRECT_KM / 2, depth_km), end, **HIGHWAY)
    return start, end


def parametrise_roads(*tag_sets):
    return pytest.mark.parametrize(
        "ends", [add_road(tags) for tags in tag_sets], ids=map(str, tag_sets)
    )


SEALED_ROAD = add_road(ROAD | {"surface": "asphalt"})
GRAVEL_ROAD = add_road(ROAD | {"surface": "gravel"})
UNTAGGED_ROAD = add_road(ROAD)
UNTAGGED_HIGHWAY = add_road(HIGHWAY)
TRACK = add_road({"highway": "track"})
ONE_WAY_ROAD = add_road(ROAD | {"oneway": "yes"})
SPEED_LIMITED_HIGHWAY = add_road(HIGHWAY | {"maxspeed": "50"})
TRACK_WITH_HIGH_LIMIT = add_road({"highway": "track", "maxspeed": "100"})
ROAD_WITH_OPEN_GATE = add_road(ROAD, midpoint_tags={"barrier": "gate"})
ROAD_WITH_LOCKED_GATE = add_road(ROAD, midpoint_tags={"barrier": "gate", "locked": "yes"})
ROAD_WITH_PRIVATE_GATE = add_road(ROAD, midpoint_tags={"barrier": "gate", "access": "private"})
FRENCH_LINE = add_road(ROAD | {"name": "French Line"}, SIMPSON_DESERT)
RESPELT_LINE = add_road(ROAD | {"name": "Q.A.A. LINE"}, offset_point(SIMPSON_DESERT, north_km=5))
NAMESAKE_ROAD = add_road(ROAD | {"name": "French Line"})
GREAT_CENTRAL_ROAD = add_road(HIGHWAY | {"name": "Great Central Road"}, GREAT_VICTORIA_DESERT)
APY_ROAD = add_road(ROAD, APY_LANDS)
WALKING_TRAIL = add_road({"highway": "track", "name": "The Corker Trail"}, BARRINGTON_TOPS)
VEHICLE_FERRY = add_road(FERRY)
TIMETABLED_FERRY = add_road(FERRY | {"duration": "03:00"})
FERRY_SHORTCUT = add_shortcut(FERRY, bypass_km=250)
TRACK_SHORTCUT = add_shortcut({"highway": "track"}, bypass_km=300)
GRAVEL_SHORTCUT = add_shortcut(ROAD | {"surface": "gravel"}, bypass_km=150)


@pytest.fixture
def settings(settings, serve_roads):
    return settings.model_copy(update=serve_roads(NETWORK))


async def test_duration_increases_from_sealed_road_to_gravel_to_track(fetch_legs):
    sealed, gravel, track = [
        (await fetch_legs(*ends))[0]["durationMin"] for ends in (SEALED_ROAD, GRAVEL_ROAD, TRACK)
    ]

    assert sealed < gravel < track


@pytest.mark.parametrize(
    ("ends", "expected_field"),
    [
        (SEALED_ROAD, "sealedKm"),
        (UNTAGGED_HIGHWAY, "sealedKm"),
        (UNTAGGED_ROAD, "unrecordedKm"),
        (GRAVEL_ROAD, "unsealedKm"),
        (TRACK, "unsealedKm"),
        (GREAT_CENTRAL_ROAD, "unsealedKm"),
        (VEHICLE_FERRY, "ferryKm"),
    ],
)
async def test_distance_is_attributed_to_the_surface(fetch_legs, ends, expected_field):
    [leg] = await fetch_legs(*ends)

    assert leg[expected_field] == pytest.approx(DIRECT_KM, abs=0.3)


@parametrise_roads(
    ROAD | {"4wd_only": "yes"},
    ROAD | {"tracktype": "grade5"},
    ROAD | {"smoothness": "horrible"},
    ROAD | {"surface": "sand"},
)
async def test_rough_road_of_any_class_is_timed_as_a_track(fetch_legs, ends):
    [leg] = await fetch_legs(*ends)

    assert leg["trackKm"] > 49
    assert leg["durationMin"] >= 119


@pytest.mark.parametrize("ends", [FRENCH_LINE, RESPELT_LINE])
async def test_named_desert_crossing_is_timed_at_its_own_speed(fetch_legs, ends):
    [leg] = await fetch_legs(*ends)

    assert leg["trackKm"] / (leg["durationMin"] / 60) == pytest.approx(18, abs=0.5)


async def test_route_name_has_no_effect_outside_its_area(fetch_legs):
    [leg] = await fetch_legs(*NAMESAKE_ROAD)

    assert leg["trackKm"] == 0


@parametrise_roads(
    ROAD | {"access": "private"},
    ROAD | {"motor_vehicle": "no"},
    {"highway": "track", "motor_vehicle": "forestry"},
    {"highway": "track", "motor_vehicle": "private"},
    {"highway": "track", "smoothness": "impassable"},
    {"highway": "track", "name": "Link Track (MVO)"},
    {"highway": "path", "access": "yes"},
    {"route": "ferry"},
    {"route": "ferry", "motor_vehicle": "no"},
)
async def test_way_closed_to_public_vehicles_is_never_routed(fetch_legs, ends):
    [leg] = await fetch_legs(*ends)

    assert leg["approximateReason"] == "notConnected"


@parametrise_roads(ROAD | {"access": "permit"}, {"highway": "track", "access": "permit"})
async def test_permit_road_is_routed(fetch_legs, ends):
    [leg] = await fetch_legs(*ends)

    assert not leg["isApproximate"]


@pytest.mark.parametrize(
    ("ends", "is_blocked"),
    [(ROAD_WITH_OPEN_GATE, False), (ROAD_WITH_LOCKED_GATE, True), (ROAD_WITH_PRIVATE_GATE, True)],
)
async def test_only_a_locked_or_private_gate_blocks_a_road(fetch_legs, ends, is_blocked):
    [leg] = await fetch_legs(*ends)

    assert leg["isApproximate"] == is_blocked


@pytest.mark.parametrize("ends", [APY_ROAD, WALKING_TRAIL], ids=["area", "name"])
async def test_road_closed_by_the_table_is_never_routed(fetch_legs, ends):
    [leg] = await fetch_legs(*ends)

    assert leg["isApproximate"]


async def test_one_way_road_is_routed_in_its_direction_only(fetch_legs):
    start, end = ONE_WAY_ROAD

    legs = await fetch_legs(start, end, start)

    assert [leg["isApproximate"] for leg in legs] == [False, True]


async def test_speed_limit_slows_a_fast_road(fetch_legs):
    [leg] = await fetch_legs(*SPEED_LIMITED_HIGHWAY)

    assert leg["durationMin"] > 60


async def test_speed_limit_does_not_speed_up_a_track(fetch_legs):
    [leg] = await fetch_legs(*TRACK_WITH_HIGH_LIMIT)

    assert leg["durationMin"] == pytest.approx(150, abs=2)


async def test_ferry_takes_its_tagged_duration(fetch_legs):
    [leg] = await fetch_legs(*TIMETABLED_FERRY)

    assert leg["ferryMin"] == pytest.approx(180, abs=6)


@pytest.mark.parametrize("ends", [FERRY_SHORTCUT, TRACK_SHORTCUT], ids=["ferry", "track"])
async def test_ferry_or_track_is_not_taken_as_a_mere_shortcut(fetch_legs, ends):
    [leg] = await fetch_legs(*ends)

    assert leg["sealedKm"] == leg["distanceKm"] > 200


async def test_any_preference_takes_a_quicker_gravel_road(fetch_legs):
    [leg] = await fetch_legs(*GRAVEL_SHORTCUT)

    assert leg["unsealedKm"] > 49


async def test_sealed_preference_avoids_a_quicker_gravel_road(fetch_legs):
    [leg] = await fetch_legs(*GRAVEL_SHORTCUT, road_preference="preferSealed")

    assert leg["sealedKm"] == leg["distanceKm"] > 140


async def test_sealed_preference_still_reaches_the_end_of_a_track(fetch_legs):
    [leg] = await fetch_legs(*TRACK, road_preference="preferSealed")

    assert leg["trackKm"] > 49
