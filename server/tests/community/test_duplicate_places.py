import pytest

from saltbush.community.duplicate_places import move_posts_of_retired_duplicates


@pytest.fixture
async def namesake(create_place, campsite):
    return await create_place(campsite.name)


@pytest.fixture
def retire_campsite(session, campsite):
    async def retire_and_move_posts():
        campsite.is_retired = True
        await move_posts_of_retired_duplicates(session)
        await session.commit()

    return retire_and_move_posts


async def test_a_review_moves_to_the_listed_duplicate(author, campsite, namesake, retire_campsite):
    await author.post_review(campsite.id, 4)

    await retire_campsite()

    assert (await author.get_json(f"/places/{namesake.id}"))["ratingAvg"] == 4


async def test_a_comment_moves_to_the_listed_duplicate(author, campsite, namesake, retire_campsite):
    await author.post_comment(campsite.id, "Cold")

    await retire_campsite()

    assert [comment["text"] for comment in await author.list_comments(namesake.id)] == ["Cold"]


async def test_a_review_of_the_listed_place_is_kept(author, campsite, namesake, retire_campsite):
    await author.post_review(campsite.id, 4)
    await author.post_review(namesake.id, 2)

    await retire_campsite()

    assert (await author.get_json(f"/places/{namesake.id}"))["ratingAvg"] == 2


async def test_a_different_place_gets_no_review(author, campsite, create_place, retire_campsite):
    neighbour = await create_place("Horse Swamp")
    await author.post_review(campsite.id, 4)

    await retire_campsite()

    assert (await author.get_json(f"/places/{neighbour.id}"))["ratingCount"] == 0
