import pytest

from dev.sample_community import SAMPLES, seed_sample_community


@pytest.mark.usefixtures("seeded_catalogue")
async def test_seeding_twice_adds_each_sample_once(context, reader):
    for _ in range(2):
        async with context.session_factory.begin() as session:
            await seed_sample_community(session)

    shares = await reader.list_items("/shared-itineraries")

    assert len(shares) == len(SAMPLES["itineraries"])
