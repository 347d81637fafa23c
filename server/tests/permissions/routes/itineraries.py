from dev.sample_itinerary import build_change, build_itinerary, build_stop
from saltbush.itineraries.schemas import ItineraryWrite
from saltbush.itineraries.service import save_itinerary
from tests.permissions.rules import BASIC, Rule


async def create_itinerary(scenario):
    itinerary = build_itinerary([[build_stop("Polblue")]])
    write = ItineraryWrite.model_validate({**build_change(), "itinerary": itinerary})
    await save_itinerary(scenario.session, scenario.owner.user.id, write)
    return f"/itineraries/{itinerary['id']}", itinerary


async def build_get_request(scenario):
    url, _ = await create_itinerary(scenario)
    return {"url": url}


async def build_put_request(scenario):
    url, itinerary = await create_itinerary(scenario)
    return {"url": url, "json": {**build_change(), "itinerary": itinerary}}


async def build_delete_request(scenario):
    url, itinerary = await create_itinerary(scenario)
    return {"url": url, "params": {**build_change(), "updatedAt": itinerary["updatedAt"]}}


RULES = {
    "GET /itineraries": Rule(BASIC),
    "GET /itineraries/{itinerary_id}": Rule(BASIC, build_get_request, is_owner_only=True),
    "PUT /itineraries/{itinerary_id}": Rule(BASIC, build_put_request, is_owner_only=True),
    "DELETE /itineraries/{itinerary_id}": Rule(BASIC, build_delete_request, is_owner_only=True),
}
