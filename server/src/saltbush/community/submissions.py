"""Places that users submit. Each is a pending `Place` until a moderator decides."""

from collections.abc import Sequence
from dataclasses import asdict
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.models import User
from saltbush.community.blocks import build_unblocked_filter
from saltbush.community.models import IS_SUBMISSION
from saltbush.community.pagination import fetch_page, get_sort_columns
from saltbush.community.posting import reject_email_addresses, require_posting_rights
from saltbush.community.posts import PostNotFoundError, lock_rows
from saltbush.community.schemas import (
    Author,
    FeedQuery,
    OwnPlaceSubmission,
    PageQuery,
    PlaceSubmission,
    PlaceSubmissionCreate,
)
from saltbush.community.submission_checks import find_likely_duplicates
from saltbush.errors import ApiError
from saltbush.media.models import Photo
from saltbush.media.service import attach_photos, delete_photos, list_photo_ids_by_place
from saltbush.media.settings import MediaSettings
from saltbush.moderation.cases import list_decision_notes, open_case, publish_queue_change
from saltbush.moderation.schemas import ReportTargetType
from saltbush.places.columns import build_place_columns
from saltbush.places.localities import find_locality
from saltbush.places.models import Place
from saltbush.places.names import normalise_name
from saltbush.places.nearby import find_nearby_places
from saltbush.places.schemas import Category, PlaceAttributes, PlaceRead, PlaceSource, PlaceStatus
from saltbush.places.visibility import select_visible_places
from saltbush.schemas import Page
from saltbush.settings import GeodataSettings

NEAREST_TOWN_RADIUS_KM = 80


async def build_attributes(
    session: AsyncSession, settings: GeodataSettings, body: PlaceSubmissionCreate
) -> PlaceAttributes:
    if not normalise_name(body.name):
        raise ApiError(422, "name_required", "Give the spot a name that others can search for.")
    locality = find_locality(body, settings.geodata_directory)
    if locality is None:
        raise ApiError(422, "not_on_land", "Move the pin onto Australian land.")
    towns = await find_nearby_places(
        session, body, NEAREST_TOWN_RADIUS_KM, Place.category == Category.TOWN, limit=1
    )
    return PlaceAttributes(
        **body.model_dump(include={"category", "lat", "lng", "description"}),
        **asdict(locality),
        name=" ".join(body.name.split()),
        nearest_town=towns[0].place.name if towns else None,
    )


async def add_submission(
    session: AsyncSession, settings: GeodataSettings, user: User, body: PlaceSubmissionCreate
) -> Place:
    await require_posting_rights(session, user)
    reject_email_addresses(body.name, body.description)
    # The lock makes a retry wait for the request that it repeats.
    await lock_rows(session, User, user.id)
    place_id = uuid5(user.id, body.model_dump_json(exclude={"allows_duplicate"}))
    if existing_place := await session.get(Place, place_id):
        return existing_place

    attributes = await build_attributes(session, settings, body)
    duplicates = await find_likely_duplicates(session, body)
    if duplicates and not body.allows_duplicate:
        message = f"{duplicates[0].place.name} is already listed close to your pin."
        raise ApiError(409, "likely_duplicate", message)
    place = Place(
        id=place_id,
        source=PlaceSource.SUBMISSION,
        status=PlaceStatus.PENDING,
        created_by=user.id,
        **build_place_columns(attributes),
    )
    session.add(place)
    await attach_photos(session, user, place, body.photo_ids)
    duplicate_id = duplicates[0].place.id if duplicates else None
    await open_case(session, ReportTargetType.PLACE, place_id, likely_duplicate_id=duplicate_id)
    return place


async def withdraw_submission(
    session: AsyncSession, settings: MediaSettings, user: User, place_id: UUID
) -> None:
    place = await session.get(Place, place_id, with_for_update=True)
    if place is None or place.created_by != user.id:
        raise PostNotFoundError
    if place.status is PlaceStatus.APPROVED:
        message = "This spot is approved, and may be in other trips. Report it to have it removed."
        raise ApiError(409, "already_approved", message)
    await delete_photos(session, settings, Photo.place_id == place_id)
    await session.delete(place)
    await publish_queue_change(session)


async def read_submissions(session: AsyncSession, places: Sequence[Place]) -> list[PlaceSubmission]:
    users = await session.scalars(
        select(User).where(User.id.in_({place.created_by for place in places}))
    )
    authors: dict[UUID | None, Author] = {user.id: Author.model_validate(user) for user in users}
    photo_ids = await list_photo_ids_by_place(session, [place.id for place in places])
    return [
        PlaceSubmission(
            **dict(PlaceRead.model_validate(place)),
            author=authors.get(place.created_by),
            photo_ids=photo_ids[place.id],
            created_at=place.created_at,
        )
        for place in places
    ]


async def list_approved_submissions(
    session: AsyncSession, viewer: User, query: FeedQuery
) -> Page[PlaceSubmission]:
    statement = select_visible_places(is_premium=True).where(
        IS_SUBMISSION, build_unblocked_filter(viewer, Place.created_by)
    )
    if query.state:
        statement = statement.where(Place.state.in_(query.state))
    columns = get_sort_columns(Place, query.sort)
    places, next_cursor = await fetch_page(session, statement, columns, query)
    return Page(items=await read_submissions(session, places), next_cursor=next_cursor)


async def list_own_submissions(
    session: AsyncSession, user: User, query: PageQuery
) -> Page[OwnPlaceSubmission]:
    statement = select(Place).where(Place.created_by == user.id)
    places, next_cursor = await fetch_page(session, statement, [Place.created_at, Place.id], query)
    notes = await list_decision_notes(session, [place.id for place in places])
    items = [
        OwnPlaceSubmission(**dict(submission), moderator_note=notes.get(submission.id, ""))
        for submission in await read_submissions(session, places)
    ]
    return Page(items=items, next_cursor=next_cursor)
