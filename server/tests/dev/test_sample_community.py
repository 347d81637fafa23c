import pytest

from dev.sample_community import SAMPLES, seed_sample_community

pytestmark = pytest.mark.usefixtures("seeded_catalogue")


@pytest.fixture
def settings(settings, sample_routing_settings):
    return settings.model_copy(update=sample_routing_settings)


async def seed_samples(context):
    async with context.session_factory.begin() as session:
        await seed_sample_community(session, context)


async def test_seeding_twice_adds_each_sample_once(context, reader):
    await seed_samples(context)

    await seed_samples(context)

    assert len(await reader.list_items("/shared-itineraries")) == len(SAMPLES["itineraries"])


async def test_a_sample_itinerary_has_the_distance_of_the_served_roads(context, reader):
    sample = SAMPLES["itineraries"][0]
    template = await reader.get_json(f"/itinerary-templates/{sample['template']}")
    expected_km = sum(day["distanceKm"] for day in template["days"][: sample["day_count"]])

    await seed_samples(context)

    newest_share, *_ = await reader.list_items("/shared-itineraries")
    assert newest_share["distanceKm"] == pytest.approx(expected_km)
