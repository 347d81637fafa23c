import json

import pytest
from fastapi import FastAPI

from dev.scripted_model import Script, ScriptedModel, ScriptedReply
from tests.fixtures.guide import list_names, list_places, serve_app

PROMPT = "2 days from Gloucester to Scone"
DEVILS_HOLE = {"name": "Devil's Hole", "lat": -31.92, "lng": 151.48}
OFF_CONTINENT = {"name": "Lost Lagoon", "lat": 10, "lng": 151}


@pytest.fixture
def model():
    return ScriptedModel()


@pytest.fixture
async def settings(settings, model):
    model_app = FastAPI()
    model_app.include_router(model.router)
    async with serve_app(model_app) as url:
        yield settings.model_copy(update={"guide_model_url": f"{url}/dev/model/v1"})


def build_reply(*suggested_places, delay_s=0):
    """Asks for 3 days, which tells the model's plan from the built-in interpreter's 2."""
    output = {
        "kind": "plan",
        "dayCount": 3,
        "locations": [{"name": "Barrington Tops", "role": "near"}],
        "suggestedPlaces": suggested_places,
    }
    return ScriptedReply(content=json.dumps(output), delay_s=delay_s)


@pytest.fixture
def request_proposal(conversation, model):
    async def request(*replies):
        model.add_script(Script(prompt=PROMPT, replies=replies))
        return (await conversation.send_message(PROMPT))["proposal"]

    return request


async def test_plans_through_a_verified_place_with_our_name_and_position(request_proposal):
    proposal = await request_proposal(build_reply(DEVILS_HOLE))

    [place] = [each for each in list_places(proposal) if each["name"] == "Devils Hole Lookout"]
    assert len(proposal["days"]) == 3
    assert place["lat"] != DEVILS_HOLE["lat"]
    assert proposal["notes"] == []


@pytest.mark.parametrize(
    "suggestion",
    [OFF_CONTINENT, DEVILS_HOLE | {"lat": -31.95}, DEVILS_HOLE | {"name": "Lost Lagoon"}],
    ids=["outside Australia", "over 2 km away", "another name"],
)
async def test_drops_an_unverified_place_with_a_note(request_proposal, suggestion):
    proposal = await request_proposal(build_reply(suggestion))

    assert "Lost Lagoon" not in json.dumps(proposal)
    assert "Left out 1 place that couldn't be verified." in proposal["notes"]


async def test_drops_a_place_that_awaits_approval(request_proposal, create_place):
    suggestion = DEVILS_HOLE | {"name": "Lost Lagoon"}
    await create_place(source="submission", status="pending", **suggestion)

    proposal = await request_proposal(build_reply(suggestion))

    assert "Lost Lagoon" not in list_names(proposal)


async def test_tells_the_model_why_a_place_was_dropped(request_proposal, model):
    await request_proposal(build_reply(OFF_CONTINENT))

    feedback = model.scripted_requests[1].messages[-1].content
    assert "Lost Lagoon: lat=10.0, lng=151.0 is outside Australia" in feedback


async def test_uses_the_replacement_that_the_model_suggests(request_proposal):
    replacement = {"name": "Singleton", "lat": -32.565, "lng": 151.17}

    proposal = await request_proposal(build_reply(OFF_CONTINENT), build_reply(replacement))

    assert "Singleton" in list_names(proposal)


async def test_sends_a_schema_without_references(request_proposal, model):
    await request_proposal(build_reply())

    schema = model.scripted_requests[0].response_format["json_schema"]["schema"]
    assert "suggestedPlaces" in schema["properties"]
    assert "$ref" not in json.dumps(schema)


@pytest.mark.parametrize("contents", [[], ['{"kind": "plan", "dayC'], ['{"kind": "fly"}']])
async def test_falls_back_on_an_error_or_an_invalid_reply(request_proposal, contents):
    proposal = await request_proposal(*(ScriptedReply(content=content) for content in contents))

    assert len(proposal["days"]) == 2


async def test_falls_back_on_a_timeout(request_proposal, settings):
    settings.guide_model_timeout_s = 0.05

    proposal = await request_proposal(build_reply(delay_s=0.5))

    assert len(proposal["days"]) == 2
