import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from saltbush.cli import cli
from saltbush.moderation.models import Decision


@pytest.mark.parametrize(("action", "expected_count"), [("approve", 1), ("hide", 0), ("reject", 0)])
async def test_a_decision_on_a_review_updates_the_rating(
    author, reader, moderator, campsite, action, expected_count
):
    review_id = (await author.post_review(campsite.id)).json()["id"]
    await reader.post_report("review", review_id)

    (await moderator.post_decision(review_id, action)).raise_for_status()

    assert (await reader.get_json(f"/places/{campsite.id}"))["ratingCount"] == expected_count


async def test_editing_a_hidden_review_keeps_it_hidden(author, reader, moderator, campsite):
    review_id = (await author.post_review(campsite.id)).json()["id"]
    await reader.post_report("review", review_id)
    await moderator.post_decision(review_id, "hide")

    await author.post_review(campsite.id, text="Edited")

    assert await reader.list_items("/reviews", placeId=str(campsite.id)) == []


async def test_a_hidden_itinerary_opens_only_for_its_author_and_moderators(
    author, reader, moderator, shared_id
):
    await reader.post_report("itinerary", shared_id)

    await moderator.post_decision(shared_id, "hide")

    url = f"/shared-itineraries/{shared_id}"
    responses = [await viewer.send_request("GET", url) for viewer in (author, moderator, reader)]
    assert [response.status_code for response in responses] == [200, 200, 404]


async def test_the_record_of_a_decision_outlives_the_item(session, reader, moderator, comment_id):
    await reader.post_report("comment", comment_id)

    await moderator.send_request("POST", f"/moderation/{comment_id}/reject")

    decision = await session.scalar(select(Decision))
    assert (str(decision.target_id), str(decision.moderator_id)) == (comment_id, moderator.id)
    assert datetime.now(UTC) - decision.created_at < timedelta(hours=1)


async def test_one_of_two_concurrent_decisions_is_refused(moderator, submission_id):
    responses = await asyncio.gather(
        *(moderator.post_decision(submission_id, action) for action in ("approve", "reject"))
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_a_hidden_place_can_be_restored_with_its_photo(
    reader, moderator, submission_id, photo_id
):
    await moderator.post_decision(submission_id, "hide")

    await moderator.post_decision(submission_id, "approve", replacesDecision=True)

    assert (await reader.get_json(f"/places/{submission_id}"))["photoId"] == photo_id


async def test_hiding_a_user_resets_the_display_name(create_member, reader, moderator):
    member = await create_member(display_name="Offensive name")
    await reader.post_report("user", member.id)

    await moderator.post_decision(member.id, "hide")

    assert (await member.get_json("/me"))["displayName"].startswith("Traveller ")


@pytest.mark.usefixtures("comment_id")
async def test_rejecting_a_user_removes_their_posts_and_suspends_them(
    author, reader, moderator, campsite
):
    await reader.post_report("user", author.id)

    await moderator.post_decision(author.id, "reject")

    await author.accept_terms()
    assert (await author.post_comment(campsite.id)).json()["code"] == "posting_suspended"
    assert await reader.list_comments(campsite.id) == []


@pytest.fixture
async def suspended_author(author, reader, moderator):
    await reader.post_report("user", author.id)
    await moderator.post_decision(author.id, "reject")
    return author


async def test_dismissing_a_later_report_keeps_a_suspension(
    suspended_author, reader, moderator, campsite
):
    await reader.post_report("user", suspended_author.id)

    (await moderator.post_decision(suspended_author.id, "approve")).raise_for_status()

    assert (await suspended_author.post_comment(campsite.id)).status_code == 403


async def test_replacing_the_decision_lifts_a_suspension(suspended_author, moderator, campsite):
    await moderator.post_decision(suspended_author.id, "approve", replacesDecision=True)

    assert (await suspended_author.post_comment(campsite.id)).status_code == 201


async def test_rejecting_a_guide_reply_does_not_affect_its_reporter(reader, moderator, campsite):
    await reader.post_report("guideReply", text="Swim anywhere.")
    [case] = await moderator.list_items("/moderation/queue")

    (await moderator.post_decision(case["id"], "reject")).raise_for_status()

    assert (await reader.post_comment(campsite.id)).status_code == 201


def run_grant_command(database_url, *arguments):
    return CliRunner().invoke(
        cli, ["grant-moderator", *arguments], env={"DATABASE_URL": database_url}
    )


async def test_the_command_grants_the_moderator_flag(database_url, author):
    run_grant_command(database_url, "Author@Saltbush.test")

    assert (await author.get_json("/me"))["isModerator"] is True


async def test_the_command_revokes_the_moderator_flag(database_url, create_member):
    member = await create_member(email="staff@saltbush.test", is_moderator=True)

    run_grant_command(database_url, "staff@saltbush.test", "--revoke")

    assert (await member.get_json("/me"))["isModerator"] is False


def test_the_command_fails_for_an_unknown_email(database_url):
    assert run_grant_command(database_url, "nobody@saltbush.test").exit_code == 1
