"""Delivers change events to the WebSocket subscribers of one server process."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID

import psycopg
from pydantic import ValidationError

from saltbush.database import parse_database_url
from saltbush.live.events import CHANNEL, ChangeEvent

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1.0


@dataclass(eq=False)
class Subscriber:
    """Pending topics form a set, so a slow client's backlog is bounded by its topic count."""

    events: set[ChangeEvent] = field(default_factory=set)
    pending_topics: set[str] = field(default_factory=set)
    has_pending_topics: asyncio.Event = field(default_factory=asyncio.Event)

    def mark_changed(self, events: Iterable[ChangeEvent]) -> None:
        self.pending_topics.update(event.topic for event in events)
        self.has_pending_topics.set()

    async def wait_for_topics(self) -> set[str]:
        await self.has_pending_topics.wait()
        self.has_pending_topics.clear()
        topics, self.pending_topics = self.pending_topics, set()
        return topics


class LiveHub:
    def __init__(self) -> None:
        self.subscribers: defaultdict[ChangeEvent, set[Subscriber]] = defaultdict(set)

    def set_topics(self, subscriber: Subscriber, topics: list[str], user_id: UUID | None) -> None:
        """Each added topic is reported once, for changes made before the subscription began."""
        events = {
            ChangeEvent(topic=topic, user_id=recipient_id)
            for topic in topics
            for recipient_id in (None, user_id)
        }
        for event in subscriber.events - events:
            self.subscribers[event].remove(subscriber)
            if not self.subscribers[event]:
                del self.subscribers[event]
        for event in events:
            self.subscribers[event].add(subscriber)
        subscriber.mark_changed(events - subscriber.events)
        subscriber.events = events

    def dispatch_event(self, event: ChangeEvent) -> None:
        for subscriber in self.subscribers.get(event, ()):
            subscriber.mark_changed([event])

    async def listen_forever(self, database_url: str) -> None:
        url = parse_database_url(database_url).set(drivername="postgresql")
        while True:
            try:
                await self.relay_notifications(url.render_as_string(hide_password=False))
            except (psycopg.Error, ValidationError) as error:
                logger.warning("LISTEN on channel=%s failed; reconnecting: %s", CHANNEL, error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def relay_notifications(self, connection_url: str) -> None:
        async with await psycopg.AsyncConnection.connect(
            connection_url, autocommit=True, application_name=CHANNEL
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # PostgreSQL does not replay the notifications sent while this process was disconnected.
            for event in self.subscribers:
                self.dispatch_event(event)
            async for notification in connection.notifies():
                self.dispatch_event(ChangeEvent.model_validate_json(notification.payload))
