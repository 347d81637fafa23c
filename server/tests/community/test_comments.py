from uuid import uuid4

import pytest


async def test_a_free_user_comments_on_a_place(create_member, campsite):
    member = await create_member("free")

    await member.post_comment(campsite.id, "<b>Snow</b> & ice")

    comments = await member.list_comments(campsite.id)
    assert [comment["text"] for comment in comments] == ["<b>Snow</b> & ice"]


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [("🏕" * 500, 201), ("a" * 501, 422), (" \n", 422), ("a\0b", 422)],
    ids=["500 emoji", "501 characters", "blank", "null character"],
)
async def test_limits_the_text(author, campsite, text, expected_status):
    response = await author.post_comment(campsite.id, text)

    assert response.status_code == expected_status


async def test_a_retry_posts_no_duplicate(author, campsite):
    request_id = str(uuid4())

    for _ in range(2):
        await author.post_comment(campsite.id, requestId=request_id)

    assert len(await author.list_comments(campsite.id)) == 1


async def test_pages_run_from_newest_to_oldest(author, campsite):
    for text in "abc":
        await author.post_comment(campsite.id, text)
    params = {"targetType": "place", "targetId": str(campsite.id), "limit": 2}

    first_page = await author.get_json("/comments", **params)
    last_page = await author.get_json("/comments", **params, cursor=first_page["nextCursor"])

    assert [comment["text"] for comment in first_page["items"] + last_page["items"]] == list("cba")
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["é", "abc", "W10=", "WyJhIiwiYiJd"])
async def test_refuses_a_malformed_cursor(client, campsite, cursor):
    params = {"targetType": "place", "targetId": str(campsite.id), "cursor": cursor}

    response = await client.get("/comments", params=params)

    assert response.status_code == 422


async def test_reading_the_comments_of_an_itinerary_requires_premium(create_member, shared_id):
    member = await create_member("basic")
    params = {"targetType": "itinerary", "targetId": shared_id}

    response = await member.send_request("GET", "/comments", params=params)

    assert response.json()["code"] == "premium_required"


async def test_commenting_on_an_itinerary_requires_premium(create_member, shared_id):
    response = await (await create_member("basic")).post_comment(shared_id, target_type="itinerary")

    assert response.json()["code"] == "premium_required"


async def test_limits_the_rate_of_comments(author, campsite):
    responses = [await author.post_comment(campsite.id) for _ in range(21)]

    assert [response.status_code for response in responses] == [201] * 20 + [429]
