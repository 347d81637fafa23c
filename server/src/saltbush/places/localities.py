"""The state and time zone of a position, without the boundaries of an extract."""

from dataclasses import dataclass
from pathlib import Path

import shapely

from saltbush.geo import Position, State, is_within_australian_bounds
from saltbush.land import is_on_land, measure_coast_distance_km
from saltbush.places.schemas import COASTAL_DISTANCE_KM
from saltbush.places.time_zones import STATES_BY_TIME_ZONE, find_time_zone

# Australian Statistical Geography Standard, edition 3, © Commonwealth of Australia, CC BY 4.0.
ACT_BORDER = shapely.from_wkt(Path(__file__).with_name("act_border.wkt").read_text())
WA_BORDER_LNG = 129.0014


@dataclass(frozen=True)
class Locality:
    state: State
    time_zone: str
    is_coastal: bool


def find_state(position: Position, time_zone: str) -> State:
    """Time zones follow state borders, except around the ACT and at Border Village."""
    if shapely.contains_xy(ACT_BORDER, position.lng, position.lat):
        return State.ACT
    if time_zone == "Australia/Eucla" and position.lng > WA_BORDER_LNG:
        return State.SA
    return STATES_BY_TIME_ZONE[time_zone]


def find_locality(position: Position) -> Locality | None:
    """Returns None unless `position` is on Australian land."""
    if not is_within_australian_bounds(position) or not is_on_land(position):
        return None
    time_zone = find_time_zone(position)
    if time_zone is None:
        return None
    return Locality(
        state=find_state(position, time_zone),
        time_zone=time_zone,
        is_coastal=measure_coast_distance_km(position) <= COASTAL_DISTANCE_KM,
    )
