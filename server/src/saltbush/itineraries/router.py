from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request

from saltbush.auth.dependencies import BasicUser
from saltbush.context import DatabaseSession
from saltbush.errors import ApiError
from saltbush.itineraries import service
from saltbush.itineraries.schemas import (
    ItineraryChangeResult,
    ItineraryDeletion,
    ItineraryDocument,
    ItineraryRead,
    ItineraryRevision,
    ItineraryWrite,
)
from saltbush.rate_limits import RateLimit
from saltbush.schemas import Page

# 1.5 MB of itinerary, and an allowance for the other fields of the request.
MAX_BODY_BYTES = 1_500_000 + 1000

WRITE_LIMIT = RateLimit("itinerary-writes", max_requests=600, window=timedelta(minutes=1))

router = APIRouter(tags=["itineraries"])


async def check_body_size(request: Request) -> None:
    if len(await request.body()) > MAX_BODY_BYTES:
        message = "This trip is over the size limit of 1.5 MB. Shorten some notes or split it."
        raise ApiError(413, "itinerary_too_large", message)


@router.get("/itineraries")
async def list_itinerary_revisions(
    user: BasicUser, session: DatabaseSession
) -> Page[ItineraryRevision]:
    """Lists every itinerary that is not deleted, on one page, most recently edited first."""
    return Page(items=await service.list_revisions(session, user.id), next_cursor=None)


@router.get("/itineraries/{itinerary_id}")
async def get_saved_itinerary(
    itinerary_id: UUID,
    user: BasicUser,
    session: DatabaseSession,
    base_revision: Annotated[int, Query(alias="baseRevision", ge=0)] = 0,
) -> ItineraryRead:
    """`baseRevision` is the revision that the device holds, or 0 when it holds none."""
    row = await service.get_owned_itinerary(session, user.id, itinerary_id)
    itinerary = ItineraryDocument.model_validate(row.document) if row.document else None
    return ItineraryRead(
        id=row.id,
        revision=row.revision,
        itinerary=itinerary,
        conflict_of_id=row.conflict_of_id,
        is_base_revision_lost=base_revision not in (0, row.revision, *row.past_revisions),
    )


@router.put(
    "/itineraries/{itinerary_id}", dependencies=[Depends(WRITE_LIMIT), Depends(check_body_size)]
)
async def put_saved_itinerary(
    itinerary_id: UUID, body: ItineraryWrite, user: BasicUser, session: DatabaseSession
) -> ItineraryChangeResult:
    if body.itinerary.id != itinerary_id:
        message = f"body.itinerary.id={body.itinerary.id} differs from itinerary_id={itinerary_id}"
        raise ApiError(422, "invalid_request", message)
    return await service.save_itinerary(session, user.id, body)


@router.delete("/itineraries/{itinerary_id}", dependencies=[Depends(WRITE_LIMIT)])
async def delete_saved_itinerary(
    itinerary_id: UUID,
    change: Annotated[ItineraryDeletion, Query()],
    user: BasicUser,
    session: DatabaseSession,
) -> ItineraryChangeResult:
    return await service.delete_itinerary(session, user.id, itinerary_id, change)
