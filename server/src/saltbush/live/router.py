import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import Field, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from saltbush.auth.sessions import authenticate_token
from saltbush.context import AppContext, Context
from saltbush.live.hub import LiveHub, Subscriber
from saltbush.schemas import ApiModel

# Each message can cost a database query, so this bounds the query rate of one connection.
MIN_MESSAGE_INTERVAL_SECONDS = 0.1

router = APIRouter(tags=["live"])


class SubscriptionMessage(ApiModel):
    """Replaces the connection's topics. The token is not in the URL, because URLs are logged."""

    token: str | None = Field(default=None, max_length=2000)
    topics: list[Annotated[str, Field(max_length=100)]] = Field(max_length=50)


async def find_user_id(context: AppContext, token: str | None) -> UUID | None:
    if token is None:
        return None
    async with context.session_factory.begin() as session:
        user = await authenticate_token(session, context.settings, token)
        return user.id if user else None


async def receive_subscriptions(
    websocket: WebSocket, context: AppContext, hub: LiveHub, subscriber: Subscriber
) -> None:
    while True:
        frame = await websocket.receive()
        if frame["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(frame["code"])
        message = SubscriptionMessage.model_validate_json(frame.get("text") or "")
        hub.set_topics(subscriber, message.topics, await find_user_id(context, message.token))
        await asyncio.sleep(MIN_MESSAGE_INTERVAL_SECONDS)


async def send_changes(websocket: WebSocket, subscriber: Subscriber) -> None:
    while True:
        for topic in await subscriber.wait_for_topics():
            await websocket.send_json({"topic": topic})


@router.websocket("/live")
async def stream_changes(websocket: WebSocket, context: Context) -> None:
    """Sends `{topic}` whenever a subscribed topic may have changed."""
    hub: LiveHub = websocket.app.state.live_hub
    subscriber = Subscriber()
    await websocket.accept()
    try:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(receive_subscriptions(websocket, context, hub, subscriber))
            tasks.create_task(send_changes(websocket, subscriber))
    except* WebSocketDisconnect:
        pass
    except* ValidationError:
        await websocket.close(status.WS_1008_POLICY_VIOLATION, "Invalid subscription message")
    except* SQLAlchemyError:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "PostgreSQL is unavailable")
    finally:
        hub.set_topics(subscriber, [], None)
