"""The time zone of a position, and the state that it implies."""

from functools import cache

from timezonefinder import TimezoneFinder

from saltbush.geo import Position, State

MAIN_TIME_ZONES = {
    State.ACT: "Australia/Sydney",
    State.NSW: "Australia/Sydney",
    State.VIC: "Australia/Melbourne",
    State.QLD: "Australia/Brisbane",
    State.WA: "Australia/Perth",
    State.SA: "Australia/Adelaide",
    State.TAS: "Australia/Hobart",
    State.NT: "Australia/Darwin",
}
STATES_BY_TIME_ZONE = {time_zone: state for state, time_zone in MAIN_TIME_ZONES.items()} | {
    "Australia/Sydney": State.NSW,
    "Australia/Broken_Hill": State.NSW,
    "Australia/Eucla": State.WA,
    "Australia/Lindeman": State.QLD,
}


@cache
def load_time_zone_finder() -> TimezoneFinder:
    return TimezoneFinder()


def find_time_zone(position: Position) -> str | None:
    """Returns the time zone at `position`, or None if it is not an Australian one."""
    time_zone = load_time_zone_finder().timezone_at(lng=position.lng, lat=position.lat)
    return time_zone if time_zone in STATES_BY_TIME_ZONE else None
