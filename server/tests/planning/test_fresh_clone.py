"""Plans on what a fresh clone holds: the catalogue and the sample roads."""

import pytest
from sqlalchemy import select

from benchmarks.plan_rules import list_stops, list_violations
from saltbush.geo import State
from saltbush.places.models import Place
from saltbush.planning.schemas import PlanRequest
from saltbush.planning.service import plan_trip

APP_DEFAULT_FUEL_RANGE_KM = 595


@pytest.fixture
def settings(settings, sample_routing_settings):
    return settings.model_copy(update=sample_routing_settings)


@pytest.fixture
def plan_valid_trip(context, seeded_catalogue):
    """Returns the plan's stop names, after checking that it has no violation or fuel gap."""

    async def plan_and_check(**fields):
        request = PlanRequest(fuel_range_km=APP_DEFAULT_FUEL_RANGE_KM, **fields)
        plan = await plan_trip(context, request)
        assert await list_violations(context, request, plan) == []
        assert [note for note in plan.notes if "no fuel" in note] == []
        return {stop.place.name for stop in list_stops(plan)}

    return plan_and_check


async def find_ids(session, name_pattern):
    return list(await session.scalars(select(Place.id).where(Place.name.like(name_pattern))))


@pytest.mark.parametrize(
    ("state", "day_count"),
    [(state, 2) for state in State] + [(state, 7) for state in State if state is not State.ACT],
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


async def test_fortnight_in_the_kimberley_stays_out_of_the_top_end(context, seeded_catalogue):
    plan = await plan_trip(context, PlanRequest(day_count=14, region_id="kimberley"))

    assert max(stop.place.lng for stop in list_stops(plan)) < 131
