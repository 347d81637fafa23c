from datetime import date
from uuid import UUID

from pydantic import Field

from saltbush.geo import Coordinates, State
from saltbush.places.schemas import Category, PlaceRead
from saltbush.routing.schemas import RoadPreference, Waypoint
from saltbush.schemas import ApiModel

MAX_PLAN_DAY_COUNT = 30
MIN_DAILY_DRIVE_MIN = 60
MAX_DAILY_DRIVE_MIN = 720
MIN_FUEL_RANGE_KM = 50
DEFAULT_FUEL_RANGE_KM = 500
MAX_FUEL_RANGE_KM = 5000
MAX_VIA_COUNT = 60
MAX_EXCLUDED_PLACE_COUNT = 200
MAX_DAY_STOP_COUNT = 100
# Leaves room for the trip's days before `date.max`.
MAX_START_DATE = date(9999, 1, 1)
SEED_COUNT = 2**31
MAX_TITLE_LENGTH = 80
MAX_NOTE_COUNT = 100


class PlanRequest(ApiModel):
    day_count: int = Field(ge=1, le=MAX_PLAN_DAY_COUNT)
    start_date: date | None = Field(
        default=None,
        le=MAX_START_DATE,
        description="Seasonal closures on the trip's days are avoided.",
    )
    states: list[State] = Field(default_factory=list, max_length=len(State))
    region_id: str | None = Field(default=None, max_length=80)
    start_place_id: UUID | None = None
    end_place_id: UUID | None = None
    is_loop: bool = Field(default=False, description="Ignored when `endPlaceId` is given.")
    via_place_ids: list[UUID] = Field(
        default_factory=list, max_length=MAX_VIA_COUNT, description="Required stops, in any order."
    )
    categories: list[Category] = Field(
        default_factory=list, max_length=len(Category), description="Interests to favour."
    )
    excluded_place_ids: list[UUID] = Field(
        default_factory=list, max_length=MAX_EXCLUDED_PLACE_COUNT
    )
    excluded_categories: list[Category] = Field(default_factory=list, max_length=len(Category))
    max_daily_drive_min: int = Field(default=300, ge=MIN_DAILY_DRIVE_MIN, le=MAX_DAILY_DRIVE_MIN)
    road_preference: RoadPreference = RoadPreference.ANY
    fuel_range_km: float = Field(
        default=DEFAULT_FUEL_RANGE_KM,
        ge=MIN_FUEL_RANGE_KM,
        le=MAX_FUEL_RANGE_KM,
        description="Range on sealed roads, less the reserve.",
    )
    seed: int = Field(default=0, ge=0, le=SEED_COUNT - 1)


class PlanStop(ApiModel):
    place: PlaceRead
    waypoint: Waypoint


class PlanDay(ApiModel):
    """The first day begins with the trip's start; every day ends at its overnight stop."""

    stops: list[PlanStop] = Field(max_length=MAX_DAY_STOP_COUNT)
    distance_km: float
    duration_min: int


class Plan(ApiModel):
    title: str = Field(max_length=MAX_TITLE_LENGTH)
    days: list[PlanDay] = Field(max_length=MAX_PLAN_DAY_COUNT)
    notes: list[str] = Field(max_length=MAX_NOTE_COUNT)
    road_preference: RoadPreference


class DetourRequest(ApiModel):
    start: Coordinates
    end: Waypoint
    road_preference: RoadPreference = RoadPreference.ANY
    categories: list[Category] = Field(default_factory=list, max_length=len(Category))
    excluded_place_ids: list[UUID] = Field(default_factory=list, max_length=1500)
    limit: int = Field(default=20, ge=1, le=40)


class Detour(PlanStop):
    """A place along a leg, with what stopping there adds to the leg."""

    detour_km: float
    detour_min: int
    distance_from_start_km: float


class DayOptimisationRequest(ApiModel):
    waypoints: list[Waypoint] = Field(
        min_length=2,
        max_length=50,
        description="The day's origin (the previous night, if any), then its stops.",
    )
    road_preference: RoadPreference = RoadPreference.ANY


class DayOptimisation(ApiModel):
    order: list[int] = Field(description="Indexes into `waypoints`; the first and last stay put.")
    duration_min: int
    distance_km: float
    saved_min: int = Field(description="0 when `order` is the current order.")
    saved_km: float = Field(description="Negative when the quicker order is longer.")
