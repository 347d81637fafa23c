from enum import StrEnum
from typing import Annotated, Literal, NamedTuple
from uuid import UUID

from pydantic import AfterValidator, Field

from saltbush.geo import Coordinates, State
from saltbush.schemas import ApiModel, Page

COASTAL_DISTANCE_KM = 5


class Category(StrEnum):
    CAMPSITE = "campsite"
    TRACK = "track"
    LOOKOUT = "lookout"
    SWIMMING = "swimming"
    FUEL = "fuel"
    TOWN = "town"
    OTHER = "other"


class Landscape(StrEnum):
    """Selects the backdrop, foreground and palette of cover art."""

    RED_CENTRE = "red-centre"
    TROPICAL_NORTH = "tropical-north"
    HIGH_COUNTRY = "high-country"
    COAST = "coast"
    GOLDEN_PLAINS = "golden-plains"


class PlaceOrigin(StrEnum):
    CURATED = "curated"
    AI = "ai"
    COMMUNITY = "community"


class PlaceSource(StrEnum):
    CATALOGUE = "catalogue"
    OPENSTREETMAP = "openstreetmap"
    SUBMISSION = "submission"


class PlaceStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class Facilities(ApiModel):
    """None means "not recorded", which differs from False."""

    has_toilets: bool | None = None
    has_drinking_water: bool | None = None
    has_showers: bool | None = None
    is_free: bool | None = None
    allows_dogs: bool | None = None
    has_fuel: bool | None = None
    has_diesel: bool | None = None
    requires_four_wheel_drive: bool | None = None


class TrackSection(ApiModel):
    """At most a day's drive of a 4WD track, with `points` ordered from one end to the other."""

    length_km: float
    points: list[Coordinates]


class Region(Coordinates):
    id: str
    name: str
    aliases: list[str]
    states: list[State]
    radius_km: float
    landscape: Landscape


class PlaceAttributes(Coordinates):
    """What the catalogue, an extract or a submission says about a place."""

    name: str
    category: Category
    state: State
    time_zone: str
    description: str = ""
    is_coastal: bool = False
    facilities: Facilities = Facilities()
    nearest_town: str | None = None
    park_name: str | None = None
    track: TrackSection | None = None
    osm_reference: str | None = Field(default=None, pattern=r"^(node|way|relation)/-?\d+")
    importance: int = Field(default=30, ge=0, le=100)
    """Ranks search results and plans: below 60 if imported, 60 or more in the catalogue."""


class PlaceRead(Coordinates):
    id: UUID
    name: str
    category: Category
    state: State
    description: str
    origin: PlaceOrigin
    source: PlaceSource
    verified: bool
    map_url: str
    rating_avg: float
    rating_count: int
    status: PlaceStatus
    created_by: UUID | None
    time_zone: str
    is_coastal: bool
    facilities: Facilities
    landscape: Landscape
    nearest_town: str | None
    park_name: str | None
    track: TrackSection | None
    photo_id: UUID | None


class Facility(StrEnum):
    TOILETS = "toilets"
    DRINKING_WATER = "drinkingWater"
    FREE = "free"
    DOGS = "dogs"
    DIESEL = "diesel"


class Bounds(NamedTuple):
    west: float
    south: float
    east: float
    north: float


def parse_bbox(bbox: str) -> Bounds:
    match [float(part) for part in bbox.split(",")]:
        case [west, south, east, north] if (
            -360 <= west <= east <= 360 and -90 <= south <= north <= 90
        ):
            return Bounds(west, south, east, north)
    raise ValueError(f"bbox={bbox!r} is not west,south,east,north in degrees")


def validate_bbox(bbox: str) -> str:
    parse_bbox(bbox)
    return bbox


FilterName = Literal["bbox", "facility", "category", "state"]


class PlaceQuery(ApiModel):
    q: str = Field(default="", max_length=200)
    state: list[State] = Field(default=[], max_length=20)
    category: list[Category] = Field(default=[], max_length=20)
    facility: list[Facility] = Field(default=[], max_length=20)
    bbox: Annotated[str, Field(max_length=120), AfterValidator(validate_bbox)] | None = Field(
        default=None, description="west,south,east,north"
    )


class PagedPlaceQuery(PlaceQuery):
    sort: Literal["relevance", "rating"] = "relevance"
    limit: int = Field(default=30, ge=1, le=200)
    cursor: str | None = Field(
        default=None, pattern=r"^[0-9]{1,2}_[0-5](\.[0-9]{1,20})?_[0-9]{1,3}_[0-9a-f]{32}$"
    )


class PlacePage(Page[PlaceRead]):
    blocking_filters: list[FilterName] = Field(
        default=[], description="With no match: the fewest filters whose removal gives one."
    )


class PlacePin(Coordinates):
    id: UUID
    name: str
    category: Category


class PlacePins(ApiModel):
    items: list[PlacePin]
    is_truncated: bool


class NearbyPlace(ApiModel):
    place: PlaceRead
    distance_km: float = Field(description="In a straight line.")
