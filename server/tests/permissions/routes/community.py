from sqlalchemy import update

from dev.sample_itinerary import build_itinerary
from saltbush.community.models import Comment, Review, SharedItinerary
from tests.fixtures.community import SUBMISSION, Member, build_place_stop
from tests.permissions.rules import ANYONE, BASIC, MODERATOR, PREMIUM, SIGNED_IN, Rule


async def accept_terms(scenario):
    await Member(scenario.client, scenario.owner).accept_terms()


async def build_shareable_itinerary(scenario):
    place = await scenario.create_place()
    return build_itinerary([[build_place_stop(place)], [build_place_stop(place)]])


async def create_share(scenario):
    """Returns the URL of an itinerary that a different user has shared."""
    author = await Member(scenario.client, await scenario.create_account("premium")).accept_terms()
    response = await author.post_share(await build_shareable_itinerary(scenario))
    return f"/shared-itineraries/{response.json()['id']}"


async def create_own_post(scenario, model, **columns):
    place = await scenario.create_place()
    post = model(user_id=scenario.owner.user.id, place_id=place.id, text="Good", **columns)
    scenario.session.add(post)
    await scenario.session.flush()
    return post.id


async def build_review_request(scenario):
    await accept_terms(scenario)
    return {"json": {"placeId": str((await scenario.create_place()).id), "stars": 4}}


async def build_review_deletion(scenario):
    return {"url": f"/reviews/{await create_own_post(scenario, Review, stars=4)}"}


async def build_comment_request(scenario):
    await accept_terms(scenario)
    place = await scenario.create_place()
    return {"json": {"targetType": "place", "targetId": str(place.id), "text": "Open"}}


async def build_comment_deletion(scenario):
    return {"url": f"/comments/{await create_own_post(scenario, Comment)}"}


async def build_share_request(scenario):
    await accept_terms(scenario)
    return {"json": {"itinerary": await build_shareable_itinerary(scenario)}}


async def build_share_read(scenario):
    return {"url": await create_share(scenario)}


async def build_rating_request(scenario):
    await accept_terms(scenario)
    return {"url": f"{await create_share(scenario)}/rating", "json": {"stars": 4}}


async def build_share_deletion(scenario):
    url = await create_share(scenario)
    await scenario.session.execute(update(SharedItinerary).values(user_id=scenario.owner.user.id))
    return {"url": url}


async def build_submission_request(scenario):
    await accept_terms(scenario)
    return {"json": SUBMISSION}


async def build_submission_deletion(scenario):
    owner_id = scenario.owner.user.id
    place = await scenario.create_place(source="submission", status="pending", created_by=owner_id)
    return {"url": f"/place-submissions/{place.id}"}


RULES = {
    "PUT /me/community-terms": Rule(SIGNED_IN),
    "GET /me/blocks": Rule(SIGNED_IN),
    "PUT /me/blocks/{user_id}": Rule(SIGNED_IN),
    "DELETE /me/blocks/{user_id}": Rule(SIGNED_IN),
    "GET /reviews": Rule(ANYONE),
    "POST /reviews": Rule(BASIC, build_review_request),
    "DELETE /reviews/{review_id}": Rule(SIGNED_IN, build_review_deletion, is_owner_only=True),
    "GET /comments": Rule(ANYONE),
    "POST /comments": Rule(SIGNED_IN, build_comment_request),
    "DELETE /comments/{comment_id}": Rule(SIGNED_IN, build_comment_deletion, is_owner_only=True),
    "GET /shared-itineraries": Rule(PREMIUM),
    "POST /shared-itineraries/preview": Rule(PREMIUM, build_share_request),
    "POST /shared-itineraries": Rule(PREMIUM, build_share_request),
    "GET /shared-itineraries/{shared_id}": Rule(PREMIUM | MODERATOR, build_share_read),
    "DELETE /shared-itineraries/{shared_id}": Rule(
        SIGNED_IN, build_share_deletion, is_owner_only=True
    ),
    "PUT /shared-itineraries/{shared_id}/rating": Rule(PREMIUM, build_rating_request),
    "GET /me/shared-itineraries": Rule(SIGNED_IN),
    "GET /me/shared-itineraries/{itinerary_id}": Rule(SIGNED_IN),
    "GET /place-submissions": Rule(PREMIUM),
    "GET /place-submissions/check": Rule(PREMIUM),
    "POST /place-submissions": Rule(PREMIUM, build_submission_request),
    "GET /place-submissions/{place_id}": Rule(PREMIUM),
    "DELETE /place-submissions/{place_id}": Rule(
        SIGNED_IN, build_submission_deletion, is_owner_only=True
    ),
    "GET /me/place-submissions": Rule(SIGNED_IN),
}
