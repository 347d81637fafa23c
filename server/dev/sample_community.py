"""Loads the sample reviews, comments, submissions and shared itineraries of development."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import NAMESPACE_URL, UUID, uuid4, uuid5

import yaml
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_itinerary import JsonObject, build_itinerary, build_stop
from saltbush.auth.models import User
from saltbush.catalogue.templates import load_template_definitions
from saltbush.community.models import Comment, ItineraryRating, Review, SharedItinerary
from saltbush.community.public_itinerary import build_public_itinerary
from saltbush.community.ratings import recompute_itinerary_ratings, recompute_place_ratings
from saltbush.community.schemas import PlaceSubmissionCreate, ShareSelection
from saltbush.community.sharing import build_document_columns
from saltbush.community.submissions import build_attributes
from saltbush.context import AppContext
from saltbush.moderation.cases import open_case
from saltbush.moderation.reports import report_comment
from saltbush.moderation.schemas import ReportCreate, ReportReason, ReportTargetType
from saltbush.places.columns import build_place_columns
from saltbush.places.models import Place
from saltbush.places.schemas import PlaceSource, PlaceStatus

SAMPLES = yaml.safe_load(Path(__file__).with_suffix(".yaml").read_text("utf-8"))


def subtract_days(day_count: float) -> datetime:
    return datetime.now(UTC) - timedelta(days=day_count)


@dataclass(frozen=True)
class SampleWriter:
    context: AppContext
    session: AsyncSession
    users: list[User]
    place_ids: dict[str, UUID]

    def add_comments(self, texts: dict[int, str], **target: UUID) -> list[Comment]:
        comments = [
            Comment(
                id=uuid4(),
                author=self.users[user_index],
                text=text,
                created_at=subtract_days(1 / (index + 1)),
                **target,
            )
            for index, (user_index, text) in enumerate(texts.items())
        ]
        self.session.add_all(comments)
        return comments

    async def add_place_posts(self, place_id: UUID, sample: JsonObject) -> None:
        for user_index, (stars, text) in sample.get("reviews", {}).items():
            self.session.add(
                Review(
                    place_id=place_id,
                    author=self.users[user_index],
                    stars=stars,
                    text=text,
                    created_at=subtract_days(2 + 3 * user_index),
                )
            )
        await recompute_place_ratings(self.session, place_id)
        self.add_comments(sample.get("comments", {}), place_id=place_id)
        for comment in self.add_comments(sample.get("spam_comments", {}), place_id=place_id):
            report = ReportCreate(
                target_type=ReportTargetType.COMMENT, target_id=comment.id, reason=ReportReason.SPAM
            )
            await report_comment(self.session, self.users[0], comment, report)

    async def add_submission(self, sample: JsonObject, age_days: int) -> None:
        body = PlaceSubmissionCreate.model_validate(sample)
        attributes = await build_attributes(self.session, self.context.settings, body)
        place = Place(
            source=PlaceSource.SUBMISSION,
            status=PlaceStatus.PENDING if sample.get("is_pending") else PlaceStatus.APPROVED,
            created_by=self.users[sample["author"]].id,
            created_at=subtract_days(age_days),
            **build_place_columns(attributes),
        )
        self.session.add(place)
        await self.session.flush()
        if place.status is PlaceStatus.PENDING:
            await open_case(self.session, ReportTargetType.PLACE, place.id)
        await self.add_place_posts(place.id, sample)

    async def add_share(self, sample: JsonObject, age_days: int) -> None:
        template = load_template_definitions()[sample["template"]]
        days = template.days[: sample["day_count"]]
        stops_by_day = [
            [build_stop(slug, placeId=self.place_ids[slug]) for slug in day.stops] for day in days
        ]
        selection = ShareSelection.model_validate(
            {"itinerary": build_itinerary(stops_by_day, title=sample["title"])}
        )
        itinerary = await build_public_itinerary(self.session, selection)
        share = SharedItinerary(
            author=self.users[sample["author"]],
            itinerary_id=selection.itinerary.id,
            summary=sample["summary"],
            landscape=template.landscape,
            cover_category=template.cover_category,
            created_at=subtract_days(age_days),
            **await build_document_columns(self.context, itinerary),
        )
        self.session.add(share)
        await self.session.flush()
        self.session.add_all(
            ItineraryRating(shared_itinerary_id=share.id, user_id=self.users[index].id, stars=stars)
            for index, stars in sample.get("ratings", {}).items()
        )
        await recompute_itinerary_ratings(self.session, share.id)
        self.add_comments(sample.get("comments", {}), shared_itinerary_id=share.id)


async def seed_sample_community(session: AsyncSession, context: AppContext) -> None:
    """Does nothing if the sample users exist. The catalogue must be seeded first."""
    users = [
        User(id=uuid5(NAMESPACE_URL, f"saltbush:user:{number}"), display_name=f"Traveller {number}")
        for number in SAMPLES["user_numbers"]
    ]
    if await session.get(User, users[0].id):
        return
    session.add_all(users)
    rows = await session.execute(select(Place.slug, Place.id).where(Place.slug.is_not(None)))
    writer = SampleWriter(context, session, users, {row.slug: row.id for row in rows})
    for index, sample in enumerate(SAMPLES["itineraries"]):
        await writer.add_share(sample, age_days=2 + 3 * index)
    for index, sample in enumerate(SAMPLES["submissions"]):
        await writer.add_submission(sample, age_days=20 + index)
    for slug, sample in SAMPLES["places"].items():
        await writer.add_place_posts(writer.place_ids[slug], sample)
