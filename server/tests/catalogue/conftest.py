import pytest

from saltbush.catalogue.seed import seed_catalogue


@pytest.fixture
async def seeded_catalogue(session):
    await seed_catalogue(session)
    await session.commit()
