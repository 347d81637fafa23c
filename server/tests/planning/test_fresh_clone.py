"""Plans on what a fresh clone holds: the catalogue and the sample roads."""

from itertools import product

import pytest
from sqlalchemy import select

from benchmarks.plan_rules import list_stops, list_violations
from saltbush.geo import State
from saltbush.places.models import Place
from saltbush.planning.errors import TooFewDaysError
from saltbush.planning.schemas import PlanRequest
from saltbush.planning.service import plan_trip

APP_DEFAULTS = {"fuel_range_km": 595, "max_daily_drive_min": 300}


@pytest.fixture
def settings(settings, sample_routing_settings):
    return settings.model_copy(update=sample_routing_settings)


@pytest.fixture
def plan_valid_trip(context, seeded_catalogue):
    """Returns the plan's stop names, after checking that it has no violation or fuel gap."""

    async def plan_and_check(**fields):
        request = PlanRequest(**APP_DEFAULTS | fields)
        plan = await plan_trip(context, request)
        assert await list_violations(context, request, plan) == []
        assert [note for note in plan.notes if "no fuel" in note] == []
        return {stop.place.name for stop in list_stops(plan)}

    return plan_and_check


async def find_ids(session, name_pattern):
    return list(await session.scalars(select(Place.id).where(Place.name.like(name_pattern))))


@pytest.mark.parametrize(
    ("state", "day_count"),
    [pair for pair in product(State, (2, 4, 7)) if pair != (State.ACT, 7)],
)
async def test_every_state_has_a_full_plan(plan_valid_trip, state, day_count):
    names = await plan_valid_trip(day_count=day_count, states=[state])

    assert len(names) >= 2 * day_count


async def test_barrington_tops_weekend_drives_the_barrington_trail(plan_valid_trip):
    names = await plan_valid_trip(day_count=2, region_id="barrington-tops", is_loop=True)

    assert "Barrington Trail" in names


async def test_adelaide_to_alice_springs_passes_the_oodnadatta_towns(plan_valid_trip, session):
    [start_id], [end_id] = [await find_ids(session, name) for name in ("Adelaide", "Alice Springs")]
    via_ids = await find_ids(session, "Oodnadatta Track%")

    names = await plan_valid_trip(
        day_count=10, start_place_id=start_id, end_place_id=end_id, via_place_ids=via_ids
    )

    assert {"William Creek", "Oodnadatta"} <= names


async def test_week_on_the_gibb_river_road_visits_its_gorges(plan_valid_trip, session):
    via_ids = await find_ids(session, "Gibb River Road%")

    names = await plan_valid_trip(day_count=7, via_place_ids=via_ids)

    assert {"Bell Gorge", "Emma Gorge"} <= names


async def test_week_in_tasmania_from_melbourne_visits_cradle_mountain(plan_valid_trip, session):
    [start_id] = await find_ids(session, "Melbourne")

    names = await plan_valid_trip(day_count=7, states=[State.TAS], start_place_id=start_id)

    assert "Dove Lake" in names


async def test_day_on_the_bass_strait_ferry_ends_at_the_port(context, seeded_catalogue, session):
    [start_id] = await find_ids(session, "Melbourne")
    request = PlanRequest(day_count=7, states=[State.TAS], start_place_id=start_id)

    plan = await plan_trip(context, request)

    assert [stop.place.name for stop in plan.days[0].stops] == ["Melbourne", "Devonport"]


async def test_month_in_a_state_with_overnight_gaps_is_mostly_driving_days(
    context, seeded_catalogue
):
    plan = await plan_trip(context, PlanRequest(day_count=30, states=[State.WA], seed=2003))

    assert sum(bool(day.stops) for day in plan.days) >= 20


async def test_fortnight_in_the_kimberley_stays_out_of_the_top_end(context, seeded_catalogue):
    plan = await plan_trip(context, PlanRequest(day_count=14, region_id="kimberley"))

    assert max(stop.place.lng for stop in list_stops(plan)) < 131


async def test_trip_to_a_region_does_not_continue_beyond_it(plan_valid_trip, session):
    [start_id] = await find_ids(session, "Adelaide")

    names = await plan_valid_trip(day_count=7, region_id="flinders-ranges", start_place_id=start_id)

    assert "William Creek" not in names


async def test_fortnight_in_the_kimberley_drives_the_gibb_river_road(plan_valid_trip):
    names = await plan_valid_trip(day_count=14, region_id="kimberley")

    assert sum(name.startswith("Gibb River Road") for name in names) == 5


async def test_week_in_victoria_has_no_overnight_stop_in_melbourne(plan_valid_trip):
    assert "Melbourne" not in await plan_valid_trip(day_count=7, states=[State.VIC])


async def test_week_from_brisbane_has_no_very_short_day(context, seeded_catalogue, session):
    [start_id] = await find_ids(session, "Brisbane")
    request = PlanRequest(day_count=7, states=[State.QLD], start_place_id=start_id)

    plan = await plan_trip(context, request)

    assert min(day.duration_min for day in plan.days) > 60


async def test_town_with_no_camp_nearby_gives_a_two_day_plan(plan_valid_trip, session):
    via_ids = await find_ids(session, "Carnarvon")

    assert "Coral Bay" in await plan_valid_trip(day_count=2, via_place_ids=via_ids)


async def test_birdsville_track_fits_the_default_daily_limit(plan_valid_trip, session):
    via_ids = await find_ids(session, "Birdsville Track%")

    assert "Tippipila Creek Bush Camp" in await plan_valid_trip(day_count=3, via_place_ids=via_ids)


async def test_french_line_has_overnight_stops_in_the_desert(context, seeded_catalogue, session):
    request = PlanRequest(day_count=7, via_place_ids=await find_ids(session, "French Line%"))

    plan = await plan_trip(context, request, is_daily_limit_fixed=False)

    assert "Colson Track Junction" in [day.stops[-1].place.name for day in plan.days]


@pytest.mark.parametrize("names", [("Sydney", "Broken Hill"), ("Perth", "Cairns")], ids=str)
async def test_advice_of_a_one_day_refusal_gives_a_plan(context, seeded_catalogue, session, names):
    [start_id], [end_id] = [await find_ids(session, name) for name in names]
    request = PlanRequest(day_count=1, start_place_id=start_id, end_place_id=end_id, **APP_DEFAULTS)
    with pytest.raises(TooFewDaysError) as refusal:
        await plan_trip(context, request)

    request.day_count = refusal.value.required_day_count
    request.max_daily_drive_min = refusal.value.required_daily_drive_min
    plan = await plan_trip(context, request)

    assert len(plan.days) == request.day_count


@pytest.fixture
def measure_unsealed_km(context, seeded_catalogue, fetch_legs):
    """Returns the unsealed distance of a plan that prefers sealed roads."""

    async def plan_and_measure(**fields):
        plan = await plan_trip(context, PlanRequest(road_preference="preferSealed", **fields))
        waypoints = [stop.waypoint.model_dump(by_alias=True) for stop in list_stops(plan)]
        legs = await fetch_legs(*waypoints, road_preference="preferSealed")
        return sum(leg["unsealedKm"] for leg in legs)

    return plan_and_measure


async def test_sealed_trip_to_coober_pedy_avoids_the_oodnadatta_track(measure_unsealed_km, session):
    [start_id], [end_id] = [await find_ids(session, name) for name in ("Adelaide", "Coober Pedy")]

    assert await measure_unsealed_km(day_count=7, start_place_id=start_id, end_place_id=end_id) < 20


async def test_sealed_trip_has_no_focus_beyond_unsealed_roads(measure_unsealed_km):
    assert await measure_unsealed_km(day_count=4, states=[State.WA]) < 20


async def test_sealed_trip_keeps_the_stops_on_a_required_unsealed_road(plan_valid_trip, session):
    [start_id], [end_id] = [await find_ids(session, name) for name in ("Marree", "William Creek")]

    names = await plan_valid_trip(
        day_count=2, start_place_id=start_id, end_place_id=end_id, road_preference="preferSealed"
    )

    assert {"Lake Eyre South Lookout", "Coward Springs Campground"} <= names
