import pytest
from sqlalchemy import select

from benchmarks.plan_rules import list_stops
from saltbush.places.models import Place
from saltbush.planning.closures import list_closures
from saltbush.planning.schemas import PlanRequest
from saltbush.planning.service import plan_trip

CLOSED_IN_WINTER = {"Barrington Trail", "Little Murray Campground", "Junction Pools Campground"}


@pytest.fixture
def settings(settings, sample_routing_settings):
    return settings.model_copy(update=sample_routing_settings)


@pytest.fixture
def plan_weekend(context, seeded_catalogue):
    def plan_on(start_date, **fields):
        fields = {"day_count": 2, "region_id": "barrington-tops", "is_loop": True} | fields
        return plan_trip(context, PlanRequest(start_date=start_date, **fields))

    return plan_on


def list_names(plan):
    return [stop.place.name for stop in list_stops(plan)]


async def fetch_place(session, name):
    return (await session.scalars(select(Place).where(Place.name == name))).one()


@pytest.mark.parametrize(
    ("start_date", "expected"),
    [("2027-11-28", False), ("2027-11-29", True), ("2028-03-15", True), ("2028-03-16", False)],
)
def test_closure_applies_if_it_covers_any_day_of_the_trip(start_date, expected):
    closures = list_closures(PlanRequest(day_count=3, start_date=start_date))

    assert any(closure.title.startswith("Desert parks") for closure in closures) is expected


@pytest.mark.parametrize(("start_date", "expected"), [("2027-07-10", True), ("2027-10-09", False)])
async def test_places_are_omitted_only_while_closed(plan_weekend, start_date, expected):
    plan = await plan_weekend(start_date)

    assert CLOSED_IN_WINTER.isdisjoint(list_names(plan)) is expected


async def test_avoided_closure_is_noted(plan_weekend):
    plan = await plan_weekend("2027-07-10")

    assert plan.notes == ["Barrington Tops 4WD trails close in winter, so this trip avoids them."]


async def test_place_beyond_a_closed_road_is_omitted(plan_weekend, create_place, session):
    camp = await fetch_place(session, "Junction Pools Campground")
    await create_place(
        "Plateau View", category="lookout", importance=100, lat=camp.lat, lng=camp.lng
    )

    plans = [await plan_weekend(start_date) for start_date in ("2027-10-09", "2027-07-10")]

    assert ["Plateau View" in list_names(plan) for plan in plans] == [True, False]


async def test_required_place_that_is_closed_is_noted(plan_weekend, session):
    camp = await fetch_place(session, "Little Murray Campground")

    plan = await plan_weekend("2027-07-10", via_place_ids=[camp.id])

    assert "On your dates, that affects Little Murray Campground." in plan.notes[0]


async def test_required_track_that_is_closed_keeps_its_camps(context, seeded_catalogue, session):
    via_ids = await session.scalars(select(Place.id).where(Place.name.like("Gibb River Road%")))
    request = PlanRequest(day_count=7, via_place_ids=list(via_ids), start_date="2028-01-10")

    plan = await plan_trip(context, request)

    assert "Manning Gorge Campground" in list_names(plan)


async def test_region_with_only_closed_places_is_refused_with_the_closure(client, create_place):
    await create_place("Little Murray Campground", lat=-31.99, lng=151.46)
    body = {"dayCount": 2, "regionId": "barrington-tops", "startDate": "2027-07-10"}

    response = await client.post("/plans", json=body)

    assert response.json()["message"].startswith("Barrington Tops 4WD trails close in winter")
