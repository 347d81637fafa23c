import asyncio
from unittest.mock import Mock

import pytest
from pydantic import ValidationError

from saltbush.catalogue import service
from saltbush.catalogue.entries import load_entries
from saltbush.catalogue.templates import DayDefinition, load_template_definitions
from saltbush.geo import State

DEFINITIONS = load_template_definitions()


@pytest.fixture
def settings(settings, sample_routing_settings):
    return settings.model_copy(update=sample_routing_settings)


def test_each_state_and_territory_has_one_template():
    assert sorted(definition.state for definition in DEFINITIONS.values()) == sorted(State)


def test_at_least_three_templates_have_two_days():
    assert sum(len(definition.days) == 2 for definition in DEFINITIONS.values()) >= 3


def test_every_day_ends_at_a_campsite_or_town():
    slugs = [day.stops[-1] for definition in DEFINITIONS.values() for day in definition.days]

    assert {load_entries()[slug].category for slug in slugs} == {"campsite", "town"}


def test_no_day_exceeds_five_hours_of_driving():
    days = [day for definition in DEFINITIONS.values() for day in definition.days]

    assert [day.stops for day in days if day.duration_min > 300] == []


def test_unknown_slug_is_rejected():
    with pytest.raises(ValidationError, match="atlantis"):
        DayDefinition(stops=["scone", "atlantis"], distance_km=1, duration_min=1)


@pytest.mark.parametrize("template_id", DEFINITIONS)
async def test_distance_equals_the_route_of_the_stops(
    client, seeded_catalogue, fetch_legs, template_id
):
    template = (await client.get(f"/itinerary-templates/{template_id}")).json()

    legs = await fetch_legs(
        *(stop["waypoint"] for day in template["days"] for stop in day["stops"])
    )

    assert template["distanceKm"] == pytest.approx(sum(leg["distanceKm"] for leg in legs))


async def test_sample_road_distances_are_within_15_percent_of_national(client, seeded_catalogue):
    response = await client.get("/itinerary-templates")

    sample_kms = {item["id"]: item["distanceKm"] for item in response.json()["items"]}
    national_kms = {
        template_id: sum(day.distance_km for day in definition.days)
        for template_id, definition in DEFINITIONS.items()
    }
    assert sample_kms == pytest.approx(national_kms, rel=0.15)


class TestSlowRouting:
    @pytest.fixture(autouse=True)
    async def route_legs(self, monkeypatch, seeded_catalogue):
        """Replaces routing with a call that returns only when the test ends."""
        is_test_finished = asyncio.Event()
        route_legs = Mock(side_effect=lambda *_: is_test_finished.wait())
        monkeypatch.setattr(service, "route_legs", route_legs)
        monkeypatch.setattr(service, "ROUTING_TIMEOUT_S", 0)
        yield route_legs
        is_test_finished.set()

    async def test_template_has_its_stored_distances(self, client):
        template = (await client.get("/itinerary-templates/barrington-tops")).json()

        expected_km = sum(day.distance_km for day in DEFINITIONS["barrington-tops"].days)
        assert template["distanceKm"] == expected_km

    async def test_requests_share_the_running_task(self, client, route_legs):
        await client.get("/itinerary-templates")

        await client.get("/itinerary-templates")

        assert route_legs.call_count == 1
