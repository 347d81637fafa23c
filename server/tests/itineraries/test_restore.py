import pytest
from sqlalchemy import select, update

from dev.sample_itinerary import build_change
from saltbush.itineraries import service
from saltbush.itineraries.models import Itinerary


@pytest.fixture
async def lost_revision(itinerary_api, saved_itinerary, session, monkeypatch):
    """The revision of an edit that a restore of revision 1 has erased."""
    backup = (await session.execute(select(Itinerary.__table__))).mappings().one()
    monkeypatch.setattr(service, "get_time_ms", lambda: 1_800_000_000_000)
    response = await itinerary_api.put_itinerary(saved_itinerary, build_change(1))
    await session.execute(update(Itinerary).values(**backup))
    await session.commit()
    monkeypatch.setattr(service, "get_time_ms", lambda: 1_800_000_060_000)
    return response.json()["revision"]


async def test_a_lost_revision_is_reported_after_another_edit(
    itinerary_api, saved_itinerary, lost_revision
):
    await itinerary_api.put_itinerary(saved_itinerary, build_change(1))

    record = await itinerary_api.get_record(saved_itinerary, lost_revision)

    assert record["isBaseRevisionLost"]


async def test_an_edit_of_a_lost_revision_keeps_the_other_edit_as_a_copy(
    itinerary_api, saved_itinerary, lost_revision
):
    await itinerary_api.put_itinerary({**saved_itinerary, "title": "B"}, build_change(1))

    await itinerary_api.put_itinerary(saved_itinerary, build_change(lost_revision))

    assert [copy["title"] for copy in await itinerary_api.list_conflict_copies()] == ["B"]


@pytest.mark.parametrize("base_revision", [0, 1, 2])
async def test_a_past_or_current_revision_is_not_lost(
    itinerary_api, saved_itinerary, base_revision
):
    await itinerary_api.put_itinerary(saved_itinerary, build_change(1))

    record = await itinerary_api.get_record(saved_itinerary, base_revision)

    assert not record["isBaseRevisionLost"]
