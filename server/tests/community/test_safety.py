import pytest

from tests.fixtures.community import Member


async def create_each_post_type(member, campsite, itinerary, text):
    return [
        await member.post_review(campsite.id, text=text),
        await member.post_comment(campsite.id, text),
        await member.post_share(itinerary, summary=text),
        await member.post_submission(description=text),
    ]


@pytest.fixture
async def list_posts(author, moderator, campsite, private_itinerary):
    """Lists, as a viewer, the one review, comment, share and approved place of `author`."""
    *_, submission = await create_each_post_type(author, campsite, private_itinerary, "Good")
    await moderator.post_decision(submission.json()["id"], "approve")

    async def list_visible_posts(viewer):
        return [
            *await viewer.list_items("/reviews", placeId=str(campsite.id)),
            *await viewer.list_comments(campsite.id),
            *await viewer.list_items("/shared-itineraries"),
            *await viewer.list_items("/place-submissions"),
        ]

    return list_visible_posts


async def test_every_post_requires_the_terms(client, premium_account, campsite, private_itinerary):
    member = Member(client, premium_account)

    responses = await create_each_post_type(member, campsite, private_itinerary, "Good")

    assert {response.json()["code"] for response in responses} == {"terms_required"}


async def test_no_post_may_hold_an_email_address(author, campsite, private_itinerary):
    responses = await create_each_post_type(
        author, campsite, private_itinerary, "Ask Me@Saltbush.test"
    )

    assert {response.json()["code"] for response in responses} == {"contains_email_address"}


async def test_a_display_name_may_not_hold_an_email_address(author):
    response = await author.send_request("PATCH", "/me", json={"displayName": "me@saltbush.test"})

    assert response.json()["code"] == "contains_email_address"


async def test_a_post_reveals_only_the_id_and_name_of_its_author(reader, list_posts):
    posts = await list_posts(reader)

    assert [set(post["author"]) for post in posts] == [{"id", "displayName"}] * 4
    assert "@" not in str(posts)


async def test_blocking_hides_posts_from_the_blocker_only(author, reader, list_posts):
    await reader.send_request("PUT", f"/me/blocks/{author.id}")

    assert (len(await list_posts(reader)), len(await list_posts(author))) == (0, 4)


async def test_unblocking_restores_the_posts(author, reader, list_posts):
    await reader.send_request("PUT", f"/me/blocks/{author.id}")

    await reader.send_request("DELETE", f"/me/blocks/{author.id}")

    assert len(await list_posts(reader)) == 4


async def test_a_blocked_user_cannot_respond_to_the_blockers_itinerary(author, reader, shared_id):
    await author.send_request("PUT", f"/me/blocks/{reader.id}")

    responses = [
        await reader.post_comment(shared_id, target_type="itinerary"),
        await reader.put_rating(shared_id, 1),
    ]

    assert {response.json()["code"] for response in responses} == {"blocked"}


async def test_account_deletion_leaves_only_the_anonymous_place(author, reader, list_posts):
    await author.send_request("DELETE", "/me")

    [place] = await list_posts(reader)

    assert (place["author"], place["createdBy"]) == (None, None)


async def test_account_deletion_recomputes_ratings(author, reader, campsite, shared_id):
    await reader.post_review(campsite.id, 1)
    await reader.put_rating(shared_id, 1)

    await reader.send_request("DELETE", "/me")

    assert (await author.get_json(f"/places/{campsite.id}"))["ratingCount"] == 0
    assert (await author.get_json(f"/shared-itineraries/{shared_id}"))["ratingCount"] == 0


async def test_account_deletion_removes_photos(settings, author, reader, moderator, submission_id):
    await moderator.post_decision(submission_id, "approve")

    await author.send_request("DELETE", "/me")

    assert list(settings.media_directory.iterdir()) == []
    assert (await reader.get_json(f"/places/{submission_id}"))["photoId"] is None


@pytest.mark.usefixtures("submission_id")
async def test_account_deletion_removes_pending_places(author, moderator):
    await author.send_request("DELETE", "/me")

    assert await moderator.list_items("/moderation/queue") == []
