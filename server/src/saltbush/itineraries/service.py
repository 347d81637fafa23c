"""Last-write-wins storage of itineraries. The losing version of a conflict is kept as a copy."""

import time
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.errors import ApiError
from saltbush.itineraries.models import Itinerary
from saltbush.itineraries.schemas import (
    ItineraryChange,
    ItineraryChangeResult,
    ItineraryDeletion,
    ItineraryRevision,
    ItineraryWrite,
)
from saltbush.live.events import publish_change

LIVE_TOPIC = "itineraries"
MAX_ITINERARY_COUNT = 500
MAX_EXTRA_CONFLICT_COPY_COUNT = 100
MAX_RECORDED_CHANGE_COUNT = 50
MAX_PAST_REVISION_COUNT = 5000
EARLIEST_UPDATED_AT = datetime(2000, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class Version:
    """One state of an itinerary. A deletion has no `document`."""

    document: dict[str, Any] | None
    updated_at: datetime
    conflict_of_id: UUID | None = None


def clamp_updated_at(updated_at: datetime) -> datetime:
    return max(EARLIEST_UPDATED_AT, min(updated_at, datetime.now(UTC))).astimezone(UTC)


def build_undeleted_filter(owner_id: UUID) -> ColumnElement[bool]:
    return (Itinerary.owner_id == owner_id) & Itinerary.document.is_not(None)


async def list_revisions(session: AsyncSession, owner_id: UUID) -> list[ItineraryRevision]:
    statement = select(Itinerary.id, Itinerary.revision).where(build_undeleted_filter(owner_id))
    rows = await session.execute(statement.order_by(Itinerary.updated_at.desc()))
    return [ItineraryRevision.model_validate(row) for row in rows]


async def get_owned_itinerary(
    session: AsyncSession, owner_id: UUID, itinerary_id: UUID, *, for_update: bool = False
) -> Itinerary:
    """Returns the row, which may be a tombstone. Raises a 404 for another owner's row too."""
    row = await session.get(Itinerary, itinerary_id, with_for_update=for_update)
    if row is None or row.owner_id != owner_id:
        raise ApiError(404, "itinerary_not_found", "We couldn't find that trip in your account.")
    return row


async def save_itinerary(
    session: AsyncSession, owner_id: UUID, change: ItineraryWrite
) -> ItineraryChangeResult:
    updated_at = clamp_updated_at(change.itinerary.updated_at)
    itinerary = change.itinerary.model_copy(update={"updated_at": updated_at})
    document = itinerary.model_dump(mode="json", by_alias=True)
    version = Version(document, updated_at, change.conflict_of_id)
    return await receive_change(session, owner_id, itinerary.id, change, version)


async def delete_itinerary(
    session: AsyncSession, owner_id: UUID, itinerary_id: UUID, change: ItineraryDeletion
) -> ItineraryChangeResult:
    version = Version(None, clamp_updated_at(change.updated_at))
    return await receive_change(session, owner_id, itinerary_id, change, version)


async def receive_change(
    session: AsyncSession,
    owner_id: UUID,
    itinerary_id: UUID,
    change: ItineraryChange,
    version: Version,
) -> ItineraryChangeResult:
    """Applies `change` unless it is a duplicate or out-of-order request."""
    # An empty row at revision 0 gives concurrent first writes something to lock.
    empty_row = insert(Itinerary).values(
        id=itinerary_id, owner_id=owner_id, revision=0, updated_at=EARLIEST_UPDATED_AT
    )
    await session.execute(empty_row.on_conflict_do_nothing())
    row = await get_owned_itinerary(session, owner_id, itinerary_id, for_update=True)

    change_key = str(change.change_id)
    received_sequence = row.received_sequences.get(change_key, -1)
    if change.sequence > received_sequence:
        await apply_change(session, row, change, version)
        sequences = {**row.received_sequences, change_key: change.sequence}
        row.received_sequences = dict(list(sequences.items())[-MAX_RECORDED_CHANGE_COUNT:])
        await publish_change(session, LIVE_TOPIC, user_id=owner_id)
    is_current = row.change_id == change.change_id and change.sequence >= received_sequence
    return ItineraryChangeResult(revision=row.revision, is_current=is_current)


async def apply_change(
    session: AsyncSession, row: Itinerary, change: ItineraryChange, incoming: Version
) -> None:
    stored = Version(row.document, row.updated_at, row.conflict_of_id)
    # An edit of the stored version replaces it whatever the device's clock says.
    is_successor = change.base_revision == row.revision or change.change_id == row.change_id
    is_winner = is_successor or incoming.updated_at >= stored.updated_at
    if is_winner and incoming.document and not stored.document:
        await require_capacity(session, row.owner_id, MAX_ITINERARY_COUNT)
    if not is_successor and not have_same_content(stored, incoming):
        await add_conflict_copy(session, row, stored if is_winner else incoming)
    if is_winner:
        row.document = incoming.document
        row.conflict_of_id = incoming.conflict_of_id
        row.updated_at = max(stored.updated_at, incoming.updated_at)
        row.change_id = change.change_id
        advance_revision(row)


def get_time_ms() -> int:
    return time.time_ns() // 1_000_000


def advance_revision(row: Itinerary) -> None:
    """Uses the clock, because a counter would reuse its values after a database restore."""
    row.past_revisions = [*row.past_revisions, row.revision][-MAX_PAST_REVISION_COUNT:]
    row.revision = max(row.revision + 1, get_time_ms())


def have_same_content(first: Version, second: Version) -> bool:
    no_timestamp = {"updatedAt": None}
    return (first.document or {}) | no_timestamp == (second.document or {}) | no_timestamp


async def add_conflict_copy(session: AsyncSession, row: Itinerary, loser: Version) -> None:
    if loser.document is None:
        return
    max_count = MAX_ITINERARY_COUNT + MAX_EXTRA_CONFLICT_COPY_COUNT
    await require_capacity(session, row.owner_id, max_count)
    copy_id = uuid4()
    session.add(
        Itinerary(
            id=copy_id,
            owner_id=row.owner_id,
            revision=1,
            updated_at=loser.updated_at,
            document=loser.document | {"id": str(copy_id)},
            conflict_of_id=row.id,
        )
    )


async def require_capacity(session: AsyncSession, owner_id: UUID, max_count: int) -> None:
    statement = select(func.count()).where(build_undeleted_filter(owner_id))
    if (await session.execute(statement)).scalar_one() >= max_count:
        message = f"You can keep up to {MAX_ITINERARY_COUNT} trips. Delete one to make room."
        raise ApiError(409, "too_many_itineraries", message)
