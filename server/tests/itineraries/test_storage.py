import pytest
from pydantic import ValidationError

from dev.sample_itinerary import build_change, build_itinerary, build_stop
from saltbush.itineraries import service
from saltbush.itineraries.schemas import ItineraryDocument
from tests.fixtures.itineraries import ItineraryApi


@pytest.fixture
async def other_owner_api(client, create_account):
    return ItineraryApi(client, (await create_account("basic")).headers)


async def test_returns_a_saved_itinerary_unchanged(itinerary_api, saved_itinerary):
    assert (await itinerary_api.get_record(saved_itinerary))["itinerary"] == saved_itinerary


async def test_lists_the_revision_of_each_itinerary(itinerary_api, saved_itinerary):
    assert await itinerary_api.list_revisions() == [{"id": saved_itinerary["id"], "revision": 1}]


async def test_stores_the_day_count_after_a_day_is_removed(itinerary_api, saved_itinerary):
    shortened = {**saved_itinerary, "days": saved_itinerary["days"][:1]}

    await itinerary_api.put_itinerary(shortened, build_change(1))

    assert len((await itinerary_api.get_record(shortened))["itinerary"]["days"]) == 1


async def test_keeps_markup_emoji_and_control_characters_in_notes(itinerary_api):
    itinerary = build_itinerary([[]], notes="<b>'; -- 🏕️ 露营\x00\n")

    await itinerary_api.put_itinerary(itinerary)

    assert (await itinerary_api.get_record(itinerary))["itinerary"]["notes"] == itinerary["notes"]


async def test_a_deletion_leaves_a_tombstone(itinerary_api, saved_itinerary):
    await itinerary_api.delete_itinerary(saved_itinerary, build_change(1))

    assert await itinerary_api.list_revisions() == []
    assert (await itinerary_api.get_record(saved_itinerary))["itinerary"] is None


async def test_refuses_a_free_user(client, free_account):
    response = await ItineraryApi(client, free_account.headers).put_itinerary(build_itinerary([[]]))

    assert response.status_code == 403


async def test_another_owner_cannot_read_an_itinerary(other_owner_api, saved_itinerary):
    assert await other_owner_api.list_revisions() == []
    assert (await other_owner_api.get_record(saved_itinerary))["code"] == "itinerary_not_found"


async def test_another_owner_cannot_overwrite_an_itinerary(other_owner_api, saved_itinerary):
    response = await other_owner_api.put_itinerary(saved_itinerary, build_change(1))

    assert response.status_code == 404


async def test_another_owner_cannot_delete_an_itinerary(other_owner_api, saved_itinerary):
    response = await other_owner_api.delete_itinerary(saved_itinerary, build_change(1))

    assert response.status_code == 404


async def test_accepts_an_itinerary_at_the_day_and_stop_limits(itinerary_api):
    itinerary = build_itinerary([[build_stop("Camp") for _ in range(1500)]] + [[]] * 399)

    assert (await itinerary_api.put_itinerary(itinerary)).status_code == 200


@pytest.mark.parametrize(
    ("itinerary", "expected_text"),
    [
        (build_itinerary([[]] * 401), "400"),
        (build_itinerary([[build_stop("Camp") for _ in range(751)] for _ in range(2)]), "1500"),
        (build_itinerary([[build_stop("Camp", note="n" * 2000) for _ in range(700)]]), "1.5 MB"),
        (build_itinerary([[]], notes="n" * 2001), "2000"),
        (build_itinerary([[]], title="t" * 81), "80"),
        (build_itinerary([[]], title=" "), "title"),
        (build_itinerary([[build_stop("Camp", order=1)]]), "order"),
        (build_itinerary([[build_stop("Camp", id="a")], [build_stop("Camp", id="a")]]), "unique"),
        (build_itinerary([[build_stop("Camp", timeZone="Australia")]]), "timeZone"),
    ],
)
async def test_names_the_limit_that_an_itinerary_breaks(itinerary_api, itinerary, expected_text):
    response = await itinerary_api.put_itinerary(itinerary)

    assert response.is_client_error
    assert expected_text in response.json()["message"]


def test_validation_stops_at_the_first_invalid_stop():
    with pytest.raises(ValidationError) as caught:
        ItineraryDocument.model_validate(build_itinerary([[build_stop("")] * 10] * 10))

    assert caught.value.error_count() == 1


async def test_refuses_a_new_itinerary_past_the_account_limit(
    itinerary_api, saved_itinerary, monkeypatch
):
    monkeypatch.setattr(service, "MAX_ITINERARY_COUNT", 1)

    response = await itinerary_api.put_itinerary(build_itinerary([[]]))

    assert response.json()["code"] == "too_many_itineraries"


async def test_accepts_an_edit_at_the_account_limit(itinerary_api, saved_itinerary, monkeypatch):
    monkeypatch.setattr(service, "MAX_ITINERARY_COUNT", 1)

    response = await itinerary_api.put_itinerary(saved_itinerary, build_change(1))

    assert response.json() == {"revision": 2, "isCurrent": True}
