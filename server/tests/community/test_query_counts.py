from sqlalchemy import event

from dev.sample_itinerary import build_itinerary
from tests.fixtures.community import build_place_stop


async def add_contributions(member, campsite):
    """Returns the target type and id of each new item."""
    stops = [build_place_stop(campsite), build_place_stop(campsite)]
    photo = (await member.post_photo()).json()
    responses = {
        "review": await member.post_review(campsite.id),
        "comment": await member.post_comment(campsite.id),
        "itinerary": await member.post_share(build_itinerary([stops])),
        "place": await member.post_submission(photoIds=[photo["id"]], allowsDuplicate=True),
    }
    return {target_type: response.json()["id"] for target_type, response in responses.items()}


async def extend_every_list(viewer, create_member, campsite):
    member = await create_member()
    target_ids = await add_contributions(member, campsite) | {"user": member.id}
    for target_type, target_id in target_ids.items():
        await viewer.post_report(target_type, target_id)
    await viewer.post_decision(target_ids["place"], "approve")
    await add_contributions(viewer, campsite)
    await viewer.send_request("PUT", f"/me/blocks/{(await create_member()).id}")


async def measure_lists(context, viewer, campsite):
    """Returns the item count and the query count of each list, by URL."""
    item_counts, query_counts, statements = {}, {}, []
    event.listen(
        context.engine.sync_engine, "before_cursor_execute", lambda *args: statements.append(args)
    )
    for url in [
        f"/reviews?placeId={campsite.id}",
        f"/comments?targetType=place&targetId={campsite.id}",
        "/shared-itineraries",
        "/place-submissions",
        "/me/shared-itineraries",
        "/me/place-submissions",
        "/me/blocks",
        "/moderation/queue",
        "/moderation/queue?isDecided=true",
    ]:
        statements.clear()
        item_counts[url] = len((await viewer.send_request("GET", url)).json()["items"])
        query_counts[url] = len(statements)
    return item_counts, query_counts


async def test_no_list_makes_more_queries_for_more_items(context, create_member, campsite):
    viewer = await create_member(is_moderator=True)
    await extend_every_list(viewer, create_member, campsite)
    initial_item_counts, initial_query_counts = await measure_lists(context, viewer, campsite)

    for _ in range(2):
        await extend_every_list(viewer, create_member, campsite)

    item_counts, query_counts = await measure_lists(context, viewer, campsite)
    assert all(item_counts[url] > initial_item_counts[url] for url in item_counts)
    assert query_counts == initial_query_counts
