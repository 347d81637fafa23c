import asyncio
from uuid import uuid4

import pytest


@pytest.fixture
async def reporters(create_member):
    return [await create_member("free") for _ in range(3)]


async def report_comment(reporters, comment_id):
    return [(await reporter.post_report("comment", comment_id)).json() for reporter in reporters]


async def test_the_third_reporter_hides_a_comment(reader, reporters, campsite, comment_id):
    results = await report_comment(reporters, comment_id)

    assert [result["isTargetHidden"] for result in results] == [False, False, True]
    assert await reader.list_comments(campsite.id) == []


async def test_three_concurrent_reporters_hide_a_comment(moderator, reporters, comment_id):
    await asyncio.gather(*(reporter.post_report("comment", comment_id) for reporter in reporters))

    [case] = await moderator.list_items("/moderation/queue")
    assert (case["status"], case["reportCount"]) == ("hidden", 3)


async def test_concurrent_reports_by_one_user_count_once(moderator, reader, comment_id):
    await asyncio.gather(*(reader.post_report("comment", comment_id) for _ in range(8)))

    [case] = await moderator.list_items("/moderation/queue")
    assert (case["status"], case["reportCount"]) == ("reported", 1)


async def test_the_same_reporters_cannot_hide_an_approved_comment(
    moderator, reporters, campsite, comment_id
):
    await report_comment(reporters, comment_id)
    await moderator.post_decision(comment_id, "approve")

    await report_comment(reporters, comment_id)

    assert len(await moderator.list_comments(campsite.id)) == 1


async def test_a_new_reporter_reopens_an_approved_case(moderator, reader, reporters, comment_id):
    await report_comment(reporters, comment_id)
    await moderator.post_decision(comment_id, "approve")

    await reader.post_report("comment", comment_id)

    [case] = await moderator.list_items("/moderation/queue")
    assert (case["status"], case["reportCount"]) == ("reported", 1)


async def test_the_queue_shows_a_comment_in_context(moderator, reader, campsite, comment_id):
    await reader.post_report("comment", comment_id, reason="spam", details="An advertisement")

    [case] = await moderator.list_items("/moderation/queue")

    assert (case["text"], case["parentPlace"]["name"]) == ("Track is open.", campsite.name)
    assert case["reports"] == [{"reason": "spam", "details": "An advertisement"}]


async def test_reports_a_guide_reply_by_its_text(moderator, reader):
    await reader.post_report("guideReply", text="Swim anywhere.")

    [case] = await moderator.list_items("/moderation/queue")

    assert (case["text"], case["author"]) == ("Swim anywhere.", None)


async def test_an_author_cannot_report_their_own_post(author, comment_id):
    assert (await author.post_report("comment", comment_id)).json()["code"] == "own_post"


@pytest.mark.parametrize("target_type", ["comment", "review", "itinerary", "place", "user"])
async def test_refuses_an_unknown_target(reader, target_type):
    assert (await reader.post_report(target_type, uuid4())).status_code == 404


@pytest.mark.parametrize("target_type", ["comment", "guideReply"])
async def test_refuses_a_report_without_a_target(reader, target_type):
    assert (await reader.post_report(target_type)).status_code == 422
