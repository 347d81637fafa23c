import asyncio
from datetime import UTC, datetime

import pytest

from dev.sample_itinerary import build_change, build_itinerary


def edit_title(itinerary, title, clock_time):
    return {**itinerary, "title": title, "updatedAt": f"2025-05-01T{clock_time}:00Z"}


async def get_titles(api, itinerary):
    """Returns the current title, or None after a deletion, and the conflict copies' titles."""
    current = (await api.get_record(itinerary))["itinerary"]
    copies = await api.list_conflict_copies()
    return current and current["title"], sorted(copy["title"] for copy in copies)


async def test_an_earlier_edit_that_arrives_last_becomes_a_copy(itinerary_api, saved_itinerary):
    await itinerary_api.put_itinerary(edit_title(saved_itinerary, "B", "10:05"), build_change(1))

    earlier_edit = edit_title(saved_itinerary, "A", "10:00")
    response = await itinerary_api.put_itinerary(earlier_edit, build_change(1))

    assert response.json() == {"revision": 2, "isCurrent": False}
    assert await get_titles(itinerary_api, saved_itinerary) == ("B", ["A"])


async def test_an_earlier_edit_that_is_overwritten_becomes_a_copy(itinerary_api, saved_itinerary):
    await itinerary_api.put_itinerary(edit_title(saved_itinerary, "A", "10:00"), build_change(1))

    await itinerary_api.put_itinerary(edit_title(saved_itinerary, "B", "10:05"), build_change(1))

    assert await get_titles(itinerary_api, saved_itinerary) == ("B", ["A"])


async def test_an_edit_of_the_current_revision_wins_despite_a_slow_clock(
    itinerary_api, saved_itinerary
):
    await itinerary_api.put_itinerary(edit_title(saved_itinerary, "A", "01:00"), build_change(1))

    assert await get_titles(itinerary_api, saved_itinerary) == ("A", [])


async def test_an_edit_after_a_lost_reply_is_not_a_conflict(itinerary_api, saved_itinerary):
    change = build_change(1)
    await itinerary_api.put_itinerary(edit_title(saved_itinerary, "A", "10:00"), change)

    next_edit = edit_title(saved_itinerary, "B", "10:05")
    await itinerary_api.put_itinerary(next_edit, {**change, "sequence": 2})

    assert await get_titles(itinerary_api, saved_itinerary) == ("B", [])


async def test_a_repeated_request_gets_the_same_reply(itinerary_api, saved_itinerary):
    request = (edit_title(saved_itinerary, "A", "10:00"), build_change(1))

    replies = [(await itinerary_api.put_itinerary(*request)).json() for _ in range(2)]

    assert replies == [{"revision": 2, "isCurrent": True}] * 2


async def test_a_late_repeat_does_not_undo_a_newer_edit(itinerary_api, saved_itinerary):
    request = (edit_title(saved_itinerary, "A", "11:00"), build_change(1))
    await itinerary_api.put_itinerary(*request)
    await itinerary_api.put_itinerary(edit_title(saved_itinerary, "B", "10:00"), build_change(2))

    await itinerary_api.put_itinerary(*request)

    assert await get_titles(itinerary_api, saved_itinerary) == ("B", [])


async def test_identical_concurrent_edits_make_no_copy(itinerary_api, saved_itinerary):
    await itinerary_api.put_itinerary(edit_title(saved_itinerary, "A", "10:00"), build_change(1))

    await itinerary_api.put_itinerary(edit_title(saved_itinerary, "A", "10:05"), build_change(1))

    assert await get_titles(itinerary_api, saved_itinerary) == ("A", [])


async def test_an_edit_before_a_deletion_becomes_a_copy(itinerary_api, saved_itinerary):
    deletion = build_change(1, updatedAt="2025-05-01T10:05:00Z")
    await itinerary_api.delete_itinerary(saved_itinerary, deletion)

    await itinerary_api.put_itinerary(edit_title(saved_itinerary, "A", "10:00"), build_change(1))

    assert await get_titles(itinerary_api, saved_itinerary) == (None, ["A"])


async def test_an_edit_after_a_deletion_restores_the_itinerary(itinerary_api, saved_itinerary):
    deletion = build_change(1, updatedAt="2025-05-01T10:00:00Z")
    await itinerary_api.delete_itinerary(saved_itinerary, deletion)

    await itinerary_api.put_itinerary(edit_title(saved_itinerary, "A", "10:05"), build_change(1))

    assert await get_titles(itinerary_api, saved_itinerary) == ("A", [])


async def test_a_first_write_that_arrives_after_its_deletion_is_ignored(itinerary_api):
    itinerary, change = build_itinerary([[]]), build_change()
    await itinerary_api.delete_itinerary(itinerary, {**change, "sequence": 2})

    await itinerary_api.put_itinerary(itinerary, change)

    assert await itinerary_api.list_revisions() == []


async def test_simultaneous_first_writes_all_survive(itinerary_api):
    itinerary = build_itinerary([[]])
    edits = [edit_title(itinerary, title, f"10:0{index}") for index, title in enumerate("ABCD")]

    await asyncio.gather(*map(itinerary_api.put_itinerary, edits))

    assert await get_titles(itinerary_api, itinerary) == ("D", ["A", "B", "C"])


@pytest.mark.parametrize("updated_at", ["9999-12-31T23:59:59-12:00", "0001-01-01T00:00:00+12:00"])
async def test_clamps_an_impossible_updated_at(itinerary_api, updated_at):
    itinerary = build_itinerary([[]], updatedAt=updated_at)

    await itinerary_api.put_itinerary(itinerary)

    stored = (await itinerary_api.get_record(itinerary))["itinerary"]
    stored_at = datetime.fromisoformat(stored["updatedAt"])
    assert datetime(2000, 1, 1, tzinfo=UTC) <= stored_at <= datetime.now(UTC)
