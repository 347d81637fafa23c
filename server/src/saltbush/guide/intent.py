"""The typed request that the built-in interpreter and the language model both produce."""

from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from saltbush.geo import State
from saltbush.places.schemas import Category, Facility
from saltbush.planning.schemas import (
    MAX_DAILY_DRIVE_MIN,
    MAX_FUEL_RANGE_KM,
    MIN_DAILY_DRIVE_MIN,
    MIN_FUEL_RANGE_KM,
)
from saltbush.routing.schemas import RoadPreference
from saltbush.schemas import ApiModel

LAST_DAY_NUMBER = -1
MAX_ITEM_COUNT = 20
MAX_NAME_LENGTH = 120

DayNumber = Annotated[int, Field(ge=LAST_DAY_NUMBER, le=999)]

Pace = Literal["relaxed", "fast"]
Terrain = Literal["coast", "outback", "mountains"]
Direction = Literal["north", "south", "east", "west"]
UnsupportedInterest = Literal["fishing", "walks", "wineries", "wildlife", "paddling", "fossicking"]


class IntentKind(StrEnum):
    PLAN = "plan"
    REVISE = "revise"
    FIND = "find"
    DISCOVER = "discover"
    DESCRIBE = "describe"
    ACKNOWLEDGE = "acknowledge"
    UNKNOWN = "unknown"


class LocationRole(StrEnum):
    START = "start"
    END = "end"
    VIA = "via"
    NEAR = "near"
    OVERNIGHT = "overnight"
    EXCLUDED = "excluded"


class Revision(StrEnum):
    LESS_DRIVING = "lessDriving"
    MORE_DRIVING = "moreDriving"
    ALTERNATIVE = "alternative"
    RELOCATE = "relocate"
    REVERSE = "reverse"
    ADD_REST_DAY = "addRestDay"
    REMOVE_DAY = "removeDay"


class NamedLocation(ApiModel):
    """A place, track, park or region, before it is looked up."""

    name: str = Field(min_length=1, max_length=MAX_NAME_LENGTH)
    role: LocationRole
    state: State | None = None
    day_number: DayNumber | None = None


class Interest(ApiModel):
    category: Category
    is_excluded: bool = False
    day_number: DayNumber | None = None


class Intent(ApiModel):
    """A field keeps its default unless the user's message sets it."""

    kind: IntentKind
    day_count: int | None = Field(default=None, ge=0, le=99_999)
    added_day_count: int = Field(default=0, ge=-99_999, le=99_999)
    states: list[State] = Field(default=[], max_length=MAX_ITEM_COUNT, fail_fast=True)
    excluded_states: list[State] = Field(default=[], max_length=MAX_ITEM_COUNT, fail_fast=True)
    locations: list[NamedLocation] = Field(default=[], max_length=MAX_ITEM_COUNT, fail_fast=True)
    terrain: Terrain | None = None
    directions: list[Direction] = Field(default=[], max_length=MAX_ITEM_COUNT, fail_fast=True)
    is_anywhere: bool = False
    is_loop: bool | None = None
    is_quiet: bool = False
    has_date: bool = Field(default=False, description="A time is named, but not its month.")
    start_month: int | None = Field(default=None, ge=1, le=12)
    start_day_of_month: int | None = Field(default=None, ge=1, le=31)
    interests: list[Interest] = Field(default=[], max_length=MAX_ITEM_COUNT, fail_fast=True)
    unsupported_interests: list[UnsupportedInterest] = Field(
        default=[], max_length=MAX_ITEM_COUNT, fail_fast=True
    )
    facilities: list[Facility] = Field(default=[], max_length=MAX_ITEM_COUNT, fail_fast=True)
    road_preference: RoadPreference | None = None
    pace: Pace | None = None
    max_daily_drive_min: int | None = Field(
        default=None, ge=MIN_DAILY_DRIVE_MIN, le=MAX_DAILY_DRIVE_MIN
    )
    fuel_range_km: int | None = Field(default=None, ge=MIN_FUEL_RANGE_KM, le=MAX_FUEL_RANGE_KM)
    revisions: list[Revision] = Field(default=[], max_length=MAX_ITEM_COUNT, fail_fast=True)
    day_number: DayNumber | None = None

    @property
    def has_area(self) -> bool:
        has_location = any(each.role is not LocationRole.EXCLUDED for each in self.locations)
        return has_location or bool(self.states) or self.is_anywhere

    @property
    def stated_fields(self) -> set[str]:
        return set(self.model_dump(exclude_defaults=True, exclude={"kind"}))

    def list_categories(self, *, is_excluded: bool = False) -> list[Category]:
        categories = (each.category for each in self.interests if each.is_excluded is is_excluded)
        return list(dict.fromkeys(categories))
