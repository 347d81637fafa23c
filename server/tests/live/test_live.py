"""The WebSocket is served by a second application, as it would be by another server process."""

import asyncio
import json
from contextlib import AsyncExitStack

import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect

from dev.sample_itinerary import build_itinerary
from dev.serving import serve_app
from saltbush import lifespan
from saltbush.app import create_app
from saltbush.live import hub
from saltbush.live.events import CHANNEL, publish_change

SENTINEL_TOPIC = "sentinel"
LISTENER_FILTER = (
    "FROM pg_stat_activity WHERE datname = current_database()"
    f" AND application_name = '{CHANNEL}' AND query LIKE 'LISTEN%' AND state = 'idle'"
)


async def wait_until_listening(context):
    async with asyncio.timeout(20):
        while True:
            async with context.engine.connect() as connection:
                if await connection.scalar(text(f"SELECT count(*) {LISTENER_FILTER}")):
                    return
            await asyncio.sleep(0.02)


@pytest.fixture
async def live_url(settings, clients, context, monkeypatch):
    monkeypatch.setattr(hub, "RECONNECT_DELAY_SECONDS", 0.05)
    monkeypatch.setattr(lifespan, "JOBS", [])
    async with serve_app(create_app(settings, clients)) as address:
        await wait_until_listening(context)
        yield f"ws://{address}/live"


@pytest.fixture
async def subscribe_to(live_url):
    """Opens a WebSocket on `topic` and the sentinel, and consumes their initial events."""
    async with AsyncExitStack() as stack:

        async def open_websocket(topic, token=None):
            websocket = await stack.enter_async_context(connect(live_url, proxy=None))
            await websocket.send(json.dumps({"token": token, "topics": [topic, SENTINEL_TOPIC]}))
            assert {await receive_topic(websocket) for _ in range(2)} == {topic, SENTINEL_TOPIC}
            return websocket

        yield open_websocket


async def receive_topic(websocket):
    async with asyncio.timeout(20):
        return json.loads(await websocket.recv())["topic"]


async def assert_no_event(websocket, session):
    """Two sentinels are needed, because the topics of one delivery are sent in any order."""
    for _ in range(2):
        await publish_change(session, SENTINEL_TOPIC)
        await session.commit()
        assert await receive_topic(websocket) == SENTINEL_TOPIC


async def test_notifies_the_owner_of_a_write(subscribe_to, basic_account, itinerary_api):
    websocket = await subscribe_to("itineraries", basic_account.token)

    await itinerary_api.put_itinerary(build_itinerary([[]]))

    assert await receive_topic(websocket) == "itineraries"


async def test_does_not_notify_another_user(subscribe_to, premium_account, itinerary_api, session):
    websocket = await subscribe_to("itineraries", premium_account.token)

    await itinerary_api.put_itinerary(build_itinerary([[]]))

    await assert_no_event(websocket, session)


async def test_treats_an_invalid_token_as_anonymous(subscribe_to, itinerary_api, session):
    websocket = await subscribe_to("itineraries", "invalid")

    await itinerary_api.put_itinerary(build_itinerary([[]]))

    await assert_no_event(websocket, session)


async def test_sends_a_public_topic_to_an_anonymous_subscriber(subscribe_to, session):
    websocket = await subscribe_to("comments:1")

    await publish_change(session, "comments:1")
    await session.commit()

    assert await receive_topic(websocket) == "comments:1"


async def test_sends_nothing_for_a_rolled_back_transaction(subscribe_to, session):
    websocket = await subscribe_to("comments:1")

    await publish_change(session, "comments:1")
    await session.rollback()

    await assert_no_event(websocket, session)


async def test_reports_every_topic_and_resumes_after_a_database_disconnect(subscribe_to, session):
    websocket = await subscribe_to("comments:1")

    await session.execute(text(f"SELECT pg_terminate_backend(pid) {LISTENER_FILTER}"))
    reported_topics = {await receive_topic(websocket) for _ in range(2)}
    await publish_change(session, "comments:1")
    await session.commit()

    assert reported_topics == {"comments:1", SENTINEL_TOPIC}
    assert await receive_topic(websocket) == "comments:1"


@pytest.mark.parametrize("message", ["{", b"\x00", json.dumps({"topics": ["topic"] * 51})])
async def test_closes_the_connection_on_an_invalid_message(subscribe_to, message):
    websocket = await subscribe_to("comments:1")

    await websocket.send(message)
    await websocket.wait_closed()

    assert websocket.close_code == 1008
