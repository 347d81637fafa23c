from datetime import date
from functools import cache
from typing import Annotated, Literal, Self
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, AwareDatetime, Field, model_validator

from saltbush.geo import Coordinates, State
from saltbush.places.schemas import Category, Landscape
from saltbush.planning.schemas import PlanRequest
from saltbush.routing.schemas import RoadPreference
from saltbush.schemas import ApiModel

MAX_DAY_COUNT = 400
MAX_STOP_COUNT = 1500
MAX_SAFE_INTEGER = 2**53 - 1


@cache
def list_time_zones() -> set[str]:
    # Names with no region, such as "Factory", are unknown to the app's Intl API.
    return {name for name in available_timezones() if "/" in name}


def validate_time_zone(name: str) -> str:
    if name not in list_time_zones():
        raise ValueError(f"timeZone={name!r} is not an IANA time zone")
    return name


LocalId = Annotated[str, Field(min_length=1, max_length=100)]
Note = Annotated[str, Field(max_length=2000)]


class StopTrack(ApiModel):
    length_km: float = Field(ge=0, le=10_000)
    points: list[Coordinates] = Field(max_length=100)


class ItineraryStop(Coordinates):
    """A stop, with a snapshot of its place. A custom location has no `place_id`."""

    id: LocalId
    order: int
    place_id: UUID | None
    name: str = Field(min_length=1, max_length=300)
    category: Category
    state: State | None
    time_zone: Annotated[str, Field(max_length=64), AfterValidator(validate_time_zone)]
    landscape: Landscape
    park_name: str | None = Field(max_length=300)
    has_fuel: bool
    has_drinking_water: bool | None
    track: StopTrack | None
    track_direction: Literal["auto", "forward", "backward"]
    note: Note
    stay_duration_min: int = Field(ge=0, le=1440)


class ItineraryDay(ApiModel):
    id: LocalId
    index: int
    note: Note
    departure_minute: int = Field(ge=0, le=1439)
    is_rest_day: bool
    # Without fail_fast, a body of empty objects would produce millions of validation errors.
    stops: list[ItineraryStop] = Field(max_length=MAX_STOP_COUNT, fail_fast=True)

    @model_validator(mode="after")
    def check_stop_order(self) -> Self:
        if [stop.order for stop in self.stops] != list(range(len(self.stops))):
            raise ValueError("the order values of stops must be 0..n-1")
        return self


class ItineraryDocument(ApiModel):
    """An itinerary as the app stores it. Legs and totals are derived on the device."""

    id: UUID
    title: str = Field(min_length=1, max_length=80, pattern=r"\S")
    notes: Note
    start_date: date | None = Field(ge=date(2000, 1, 1), le=date(2099, 12, 31))
    road_preference: RoadPreference
    source_itinerary_id: LocalId | None
    plan_request: PlanRequest | None
    days: list[ItineraryDay] = Field(min_length=1, max_length=MAX_DAY_COUNT, fail_fast=True)
    updated_at: AwareDatetime

    @model_validator(mode="after")
    def check_days(self) -> Self:
        stop_ids = [stop.id for day in self.days for stop in day.stops]
        if len(stop_ids) > MAX_STOP_COUNT:
            raise ValueError(f"stop_count={len(stop_ids)} exceeds the limit of {MAX_STOP_COUNT}")
        if [day.index for day in self.days] != list(range(len(self.days))):
            raise ValueError("the index values of days must be 0..n-1")
        day_ids = [day.id for day in self.days]
        if len(set(stop_ids)) < len(stop_ids) or len(set(day_ids)) < len(day_ids):
            raise ValueError("the ids of days and of stops must be unique")
        return self


class ItineraryChange(ApiModel):
    change_id: UUID = Field(description="The same for a device's edits until all are acknowledged.")
    sequence: int = Field(ge=0, le=MAX_SAFE_INTEGER, description="Rises with each of those edits.")
    base_revision: int = Field(
        ge=0, le=MAX_SAFE_INTEGER, description="The revision that was edited. 0 when there is none."
    )


class ItineraryWrite(ItineraryChange):
    itinerary: ItineraryDocument
    conflict_of_id: UUID | None = None


class ItineraryDeletion(ItineraryChange):
    updated_at: AwareDatetime


class ItineraryChangeResult(ApiModel):
    revision: int
    is_current: bool = Field(description="False when the server holds another version.")


class ItineraryRevision(ApiModel):
    id: UUID
    revision: int


class ItineraryRead(ItineraryRevision):
    itinerary: ItineraryDocument | None = Field(description="Null for a tombstone.")
    conflict_of_id: UUID | None = Field(description="Set on the losing version of a conflict.")
    is_base_revision_lost: bool = Field(
        description="True when this version does not descend from the request's baseRevision."
    )
