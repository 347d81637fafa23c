"""Geographic types and calculations that several domains share."""

from enum import StrEnum
from typing import Annotated, Protocol

from pydantic import Field
from pyproj import Geod, Proj

from saltbush.schemas import ApiModel

WGS84 = Geod(ellps="WGS84")
# Australian Albers, whose scale is within about 3% of true across the country.
ALBERS = Proj(proj="aea", lat_1=-18, lat_2=-36, lon_0=132, ellps="GRS80", units="km")

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class State(StrEnum):
    NSW = "NSW"
    VIC = "VIC"
    QLD = "QLD"
    WA = "WA"
    SA = "SA"
    TAS = "TAS"
    NT = "NT"
    ACT = "ACT"


class Position(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


class Coordinates(ApiModel):
    lat: Latitude
    lng: Longitude


def measure_distance_km(start: Position, end: Position) -> float:
    """Returns the geodesic distance between `start` and `end`."""
    _, _, distance_m = WGS84.inv(start.lng, start.lat, end.lng, end.lat)
    return float(distance_m) / 1000


def is_within_australian_bounds(position: Position) -> bool:
    return -44 <= position.lat <= -10 and 112 <= position.lng <= 154
