import asyncio

import pytest


@pytest.fixture
def get_rating(client, campsite):
    async def fetch_rating():
        place = (await client.get(f"/places/{campsite.id}")).json()
        return place["ratingAvg"], place["ratingCount"]

    return fetch_rating


async def test_an_anonymous_viewer_reads_reviews(client, author, campsite):
    await author.post_review(campsite.id, 4, "  Cold but quiet.\n")

    response = await client.get("/reviews", params={"placeId": str(campsite.id)})

    assert [review["text"] for review in response.json()["items"]] == ["Cold but quiet."]


async def test_a_second_review_replaces_the_first(author, campsite, get_rating):
    await author.post_review(campsite.id, 5)

    await author.post_review(campsite.id, 2)

    assert await get_rating() == (2, 1)


async def test_deleting_the_last_review_clears_the_rating(author, campsite, get_rating):
    review = (await author.post_review(campsite.id)).json()

    await author.send_request("DELETE", f"/reviews/{review['id']}")

    assert await get_rating() == (0, 0)


async def test_returns_the_own_review_when_it_is_not_on_the_page(author, reader, campsite):
    await author.post_review(campsite.id, 3)
    await reader.post_review(campsite.id, 5)

    page = await author.get_json("/reviews", placeId=str(campsite.id), limit=1)

    assert (page["items"][0]["stars"], page["ownReview"]["stars"]) == (5, 3)


@pytest.mark.parametrize(
    ("stars", "text_length", "expected_status"),
    [(1, 1000, 201), (5, 1001, 422), (0, 0, 422), (6, 0, 422), (4.5, 0, 422)],
)
async def test_limits_stars_and_text(author, campsite, stars, text_length, expected_status):
    response = await author.post_review(campsite.id, stars, "a" * text_length)

    assert response.status_code == expected_status


async def test_basic_cannot_review_a_submitted_place(create_member, create_place):
    place = await create_place(source="submission")

    response = await (await create_member("basic")).post_review(place.id)

    assert response.status_code == 404


async def test_concurrent_reviews_give_the_exact_average(create_member, campsite, get_rating):
    members = [await create_member("basic") for _ in range(20)]

    await asyncio.gather(
        *(member.post_review(campsite.id, index % 5 + 1) for index, member in enumerate(members))
    )

    assert await get_rating() == (3, 20)


async def test_concurrent_reviews_by_one_user_count_once(author, campsite, get_rating):
    responses = await asyncio.gather(*(author.post_review(campsite.id, 4) for _ in range(8)))

    assert {response.status_code for response in responses} == {201}
    assert await get_rating() == (4, 1)


async def test_concurrent_edits_and_deletions_give_the_exact_average(
    create_member, campsite, get_rating
):
    members = [await create_member("basic") for _ in range(9)]
    review_ids = [(await member.post_review(campsite.id, 1)).json()["id"] for member in members]

    await asyncio.gather(
        *(
            members[index].send_request("DELETE", f"/reviews/{review_ids[index]}")
            for index in range(3)
        ),
        *(member.send_request("DELETE", "/me") for member in members[3:6]),
        *(member.post_review(campsite.id, 5) for member in members[6:]),
    )

    assert await get_rating() == (5, 3)
