"""Tables of the places domain."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import Dialect, ForeignKey, Index, Text, TypeDecorator, func
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from saltbush.database import Base
from saltbush.geo import State
from saltbush.places.schemas import (
    Category,
    Facilities,
    Landscape,
    PlaceOrigin,
    PlaceSource,
    PlaceStatus,
    TrackSection,
)


class PydanticJson(TypeDecorator[BaseModel]):
    """Stores an instance of `model_class` as JSONB."""

    impl = JSONB
    cache_ok = True

    def __init__(self, model_class: type[BaseModel]) -> None:
        super().__init__(none_as_null=True)
        self.model_class = model_class

    def process_bind_param(self, value: BaseModel | None, _: Dialect) -> dict[str, Any] | None:
        return None if value is None else value.model_dump(exclude_none=True)

    def process_result_value(self, value: object, _: Dialect) -> BaseModel | None:
        return None if value is None else self.model_class.model_validate(value)


class Place(Base):
    """Build one with `saltbush.places.columns.build_place_columns`, which derives its keywords."""

    __tablename__ = "places"
    __table_args__ = (
        Index("ix_places_importance", "importance", "id"),
        Index("ix_places_rating", "rating_avg", "importance", "id"),
        Index("ix_places_position", "lat", "lng"),
        Index("ix_places_name_keywords", "name_keywords", postgresql_using="gin"),
        Index("ix_places_keywords", "keywords", postgresql_using="gin"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    slug: Mapped[str | None] = mapped_column(unique=True)
    osm_reference: Mapped[str | None] = mapped_column(unique=True)
    source: Mapped[PlaceSource]
    status: Mapped[PlaceStatus] = mapped_column(default=PlaceStatus.APPROVED)
    # A place that left its source is hidden, not deleted, so that its id and reviews survive.
    is_retired: Mapped[bool] = mapped_column(default=False)

    name: Mapped[str]
    category: Mapped[Category]
    state: Mapped[State]
    lat: Mapped[float]
    lng: Mapped[float]
    description: Mapped[str]
    time_zone: Mapped[str]
    is_coastal: Mapped[bool]
    facilities: Mapped[Facilities] = mapped_column(PydanticJson(Facilities))
    landscape: Mapped[Landscape]
    nearest_town: Mapped[str | None]
    park_name: Mapped[str | None]
    track: Mapped[TrackSection | None] = mapped_column(PydanticJson(TrackSection))
    importance: Mapped[int]

    normalised_name: Mapped[str] = mapped_column(Text(collation="C"), index=True)
    name_keywords: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    keywords: Mapped[str] = mapped_column(TSVECTOR, deferred=True)

    rating_avg: Mapped[float] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)
    photo_id: Mapped[UUID | None]
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @property
    def origin(self) -> PlaceOrigin:
        is_submission = self.source is PlaceSource.SUBMISSION
        return PlaceOrigin.COMMUNITY if is_submission else PlaceOrigin.CURATED

    @property
    def verified(self) -> bool:
        return self.status is PlaceStatus.APPROVED

    @property
    def map_url(self) -> str:
        return f"https://www.google.com/maps/search/?api=1&query={self.lat:.5f}%2C{self.lng:.5f}"


class SearchTerm(Base):
    """A keyword of some place: the dictionary against which typos are corrected.

    Triggers on the places table fill it.
    """

    __tablename__ = "search_terms"

    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
