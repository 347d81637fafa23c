import asyncio
from uuid import uuid4

import pytest


@pytest.mark.parametrize("url", ["/places", "/place-pins", "/place-submissions"])
async def test_a_place_is_listed_only_after_approval(reader, moderator, submission_id, url):
    assert await reader.list_items(url) == []

    await moderator.post_decision(submission_id, "approve")

    assert [place["id"] for place in await reader.list_items(url)] == [submission_id]


async def test_the_author_sees_the_status_and_the_note(author, moderator, submission_id):
    await moderator.post_decision(submission_id, "reject", note="This is private land.")

    [place] = await author.list_items("/me/place-submissions")

    assert (place["status"], place["moderatorNote"]) == ("rejected", "This is private land.")


@pytest.mark.parametrize(
    ("lat", "lng"),
    [(-39.5, 145.5), (-36.85, 174.76), (-10.2, 123.6), (10, 135)],
    ids=["Bass Strait", "Auckland", "Timor", "Pacific"],
)
async def test_refuses_a_position_off_australian_land(author, lat, lng):
    assert (await author.post_submission(lat=lat, lng=lng)).json()["code"] == "not_on_land"


@pytest.mark.parametrize(
    ("name", "category", "lat_offset", "expected_status"),
    [
        ("polblue camping area", "campsite", 0.01, 409),
        ("Polblu Camp", "campsite", 0.01, 409),
        ("Polblue Campground", "other", 0.01, 409),
        ("Snow Gum Flat", "campsite", 0.001, 409),
        ("Snow Gum Flat", "campsite", 0.01, 201),
        ("Polblue Falls", "swimming", 0.001, 201),
        ("Polblue Campground", "campsite", 0.1, 201),
    ],
)
async def test_points_out_a_likely_duplicate(
    author, campsite, name, category, lat_offset, expected_status
):
    response = await author.post_submission(
        name=name, category=category, lat=campsite.lat + lat_offset, lng=campsite.lng
    )

    assert response.status_code == expected_status


async def test_the_moderator_sees_an_allowed_duplicate(author, moderator, campsite):
    await author.post_submission(lat=campsite.lat, lng=campsite.lng, allowsDuplicate=True)

    [case] = await moderator.list_items("/moderation/queue")

    assert case["likelyDuplicate"]["name"] == campsite.name


async def test_concurrent_retries_create_one_place(author, photo_id):
    fields = {"requestId": str(uuid4()), "photoIds": [photo_id]}

    responses = await asyncio.gather(*(author.post_submission(**fields) for _ in range(3)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_withdrawing_removes_the_case(author, moderator, submission_id):
    await author.send_request("DELETE", f"/place-submissions/{submission_id}")

    assert await moderator.list_items("/moderation/queue") == []


async def test_an_approved_place_cannot_be_withdrawn(author, moderator, submission_id):
    await moderator.post_decision(submission_id, "approve")

    response = await author.send_request("DELETE", f"/place-submissions/{submission_id}")

    assert response.json()["code"] == "already_approved"
