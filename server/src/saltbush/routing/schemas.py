from enum import StrEnum
from itertools import pairwise
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from saltbush.geo import Coordinates, State, measure_distance_km
from saltbush.places.schemas import Category, Landscape
from saltbush.schemas import ApiModel

MAX_ROUTE_WAYPOINT_COUNT = 101
MAX_VIA_LENGTH_KM = 1500


class RoadPreference(StrEnum):
    ANY = "any"
    PREFER_SEALED = "preferSealed"


class Surface(StrEnum):
    SEALED = "sealed"
    UNSEALED = "unsealed"
    UNRECORDED = "unrecorded"
    FERRY = "ferry"


class ApproximateReason(StrEnum):
    """Only `routingUnavailable` is worth a retry; the rest hold until `dataVersion` changes."""

    ROUTING_UNAVAILABLE = "routingUnavailable"
    FAR_FROM_ROAD = "farFromRoad"
    ACROSS_SEA = "acrossSea"
    NOT_CONNECTED = "notConnected"


class Waypoint(Coordinates):
    """The end of a leg, which passes through `via_points` in order on the way."""

    via_points: list[Coordinates] = Field(default_factory=list, max_length=50)

    @model_validator(mode="after")
    def check_via_length(self) -> Self:
        points: list[Coordinates] = [*self.via_points, self]
        length_km = sum(measure_distance_km(*pair) for pair in pairwise(points))
        if length_km > MAX_VIA_LENGTH_KM:
            raise ValueError(f"viaPoints span {length_km:.0f} km; the limit is {MAX_VIA_LENGTH_KM}")
        return self


class RoadDistances(ApiModel):
    """On a routed leg the four surfaces sum to `distance_km`; `track_km` overlaps them."""

    distance_km: float
    sealed_km: float
    unsealed_km: float
    unrecorded_km: float
    ferry_km: float
    track_km: float


class LegSegment(ApiModel):
    """The points `start_index` to `end_index`, inclusive, of a leg's polyline."""

    start_index: int
    end_index: int
    surface: Surface
    is_track: bool


class LegRoad(Coordinates):
    """A stretch of one road that a leg drives, located by its midpoint."""

    name: str | None
    distance_km: float
    sealed_km: float
    track_km: float


class LegFuelStop(Coordinates):
    """A place beside a leg that sells fuel."""

    place_id: UUID
    name: str
    category: Category
    state: State
    time_zone: str
    landscape: Landscape
    has_diesel: bool | None
    from_start: RoadDistances = Field(description="The part of the leg before this fuel stop.")
    offset_km: float = Field(description="Straight-line distance from the leg.")


class Leg(RoadDistances):
    """The drive between two waypoints. An approximate leg is a straight line with no surfaces."""

    duration_min: int | None
    ferry_min: int = Field(description="The part of `durationMin` that is spent on ferries.")
    is_approximate: bool
    approximate_reason: ApproximateReason | None
    snap_distance_km: float = Field(description="From the end of the road to the end waypoint.")
    polyline: str = Field(description="Encoded polyline, precision 5.")
    segments: list[LegSegment]
    road_names: list[str] = Field(description="The main roads, in driving order.")
    roads: list[LegRoad]
    fuel_stops: list[LegFuelStop]


class RouteRequest(ApiModel):
    waypoints: list[Waypoint] = Field(min_length=2, max_length=MAX_ROUTE_WAYPOINT_COUNT)
    road_preference: RoadPreference = RoadPreference.ANY


class Route(ApiModel):
    data_version: str | None = Field(description="Null while routing is unavailable.")
    legs: list[Leg]
