"""The state and time zone of a position."""

from dataclasses import dataclass
from pathlib import Path

import shapely
from shapely.geometry.base import BaseGeometry

from saltbush.geo import Position, State, is_within_australian_bounds
from saltbush.land import is_on_land, measure_coast_distance_km
from saltbush.places.schemas import COASTAL_DISTANCE_KM
from saltbush.places.time_zones import STATES_BY_TIME_ZONE, find_time_zone

ACT_BORDER_PATH = Path("places", "act_border.wkb")
APPROXIMATE_ACT_BORDER = shapely.from_wkt(
    "POLYGON ((149.12 -35.12, 149.25 -35.23, 149.40 -35.32, 149.21 -35.34, 149.14 -35.42,"
    " 149.14 -35.59, 149.08 -35.59, 149.10 -35.81, 149.05 -35.92, 148.96 -35.90, 148.78 -35.69,"
    " 148.76 -35.50, 148.81 -35.31, 149.12 -35.12))"
)
WA_BORDER_LNG = 129.0014


@dataclass(frozen=True)
class Locality:
    state: State
    time_zone: str
    is_coastal: bool


def read_act_border(geodata_directory: Path) -> BaseGeometry:
    """Returns the border that the geodata build wrote, or an approximation if there is none."""
    path = geodata_directory / ACT_BORDER_PATH
    return shapely.from_wkb(path.read_bytes()) if path.exists() else APPROXIMATE_ACT_BORDER


def find_state(position: Position, time_zone: str, geodata_directory: Path) -> State:
    """Time zones follow state borders, except around the ACT and at Border Village."""
    if shapely.contains_xy(read_act_border(geodata_directory), position.lng, position.lat):
        return State.ACT
    if time_zone == "Australia/Eucla" and position.lng > WA_BORDER_LNG:
        return State.SA
    return STATES_BY_TIME_ZONE[time_zone]


def find_locality(position: Position, geodata_directory: Path) -> Locality | None:
    """Returns None unless `position` is on Australian land."""
    if not is_within_australian_bounds(position) or not is_on_land(position):
        return None
    time_zone = find_time_zone(position)
    if time_zone is None:
        return None
    return Locality(
        state=find_state(position, time_zone, geodata_directory),
        time_zone=time_zone,
        is_coastal=measure_coast_distance_km(position) <= COASTAL_DISTANCE_KM,
    )
