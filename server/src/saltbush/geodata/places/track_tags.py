"""Decides which roads are 4WD tracks worth listing as places."""

import re
from collections import defaultdict
from functools import cache
from typing import NamedTuple

import shapely

from saltbush.geodata.places.tags import RESTRICTED_ACCESS_VALUES, Tags, is_public
from saltbush.places.names import normalise_name
from saltbush.routing.named_routes import load_route_areas

UNSEALED_ROUTE_SPEED_KMH = 50
FOUR_WHEEL_DRIVE_NAME = re.compile(r"\b(4wd|4x4)\b", re.IGNORECASE)
FOUR_WHEEL_DRIVE_SUFFIX = re.compile(r"[\s(,-]+(4wd|4x4)( only)?\)?$", re.IGNORECASE)
TRACK_NAME = re.compile(r"\b(track|trail|4wd|4x4)\b", re.IGNORECASE)
MANAGEMENT_TRACK_NAME = re.compile(r"\b(fire|boundary)\b", re.IGNORECASE)
EXCLUDED_TRACK_NAME = re.compile(
    r"\b(rail|walk(ing)?|bike|cycle|mtb|horse|bridle|pipe ?line|power ?lines?|transmission|fence"
    r"|fire ?break|access|survey|management|mvo|bibbulmun|munda biddi|heysen|mawson|larapinta"
    r"|bicentennial|unnamed|service|no through)\b"
    r"|^(4wd |4x4 |fire |dirt )?(track|trail|4wd|4x4)( only)?$",
    re.IGNORECASE,
)


class NamedRoute(NamedTuple):
    """An entry of the routing profile's table of named routes."""

    area: shapely.Polygon
    speed_kmh: int
    requires_four_wheel_drive: bool


@cache
def load_named_routes() -> dict[str, list[NamedRoute]]:
    """Returns the named routes by normalised name."""
    routes = defaultdict(list)
    for route_area in load_route_areas():
        area = shapely.box(*route_area.bounds)
        for speed_kmh, names in route_area.tracks.items():
            for name in names:
                routes[get_track_key(name)].append(NamedRoute(area, speed_kmh, True))
        for name in route_area.unsealed:
            routes[get_track_key(name)].append(NamedRoute(area, UNSEALED_ROUTE_SPEED_KMH, False))
    return dict(routes)


@cache
def load_closed_areas() -> shapely.MultiPolygon:
    areas = load_route_areas()
    return shapely.MultiPolygon([shapely.box(*area.bounds) for area in areas if area.closed])


def clean_track_name(name: str) -> str:
    return FOUR_WHEEL_DRIVE_SUFFIX.sub("", name)


@cache
def get_track_key(name: str) -> str:
    return normalise_name(clean_track_name(name))


def find_named_route(name: str, line: shapely.LineString) -> NamedRoute | None:
    routes = load_named_routes().get(get_track_key(name), [])
    return next((route for route in routes if route.area.intersects(line)), None)


def is_track_candidate(name: str, four_wheel_drive_tag: str | None) -> bool:
    return (
        four_wheel_drive_tag == "yes"
        or TRACK_NAME.search(name) is not None
        or get_track_key(name) in load_named_routes()
    )


def is_open_to_vehicles(tags: Tags, line: shapely.LineString) -> bool:
    vehicle_access = {tags.get(key) for key in ("vehicle", "motor_vehicle", "motorcar")}
    return (
        is_public(tags)
        and vehicle_access.isdisjoint(RESTRICTED_ACCESS_VALUES)
        and tags.get("smoothness") != "impassable"
        and not EXCLUDED_TRACK_NAME.search(tags["name"])
        and not load_closed_areas().intersects(line)
    )


def is_presumed_locked(tags: Tags) -> bool:
    """Most fire and boundary trails are for management vehicles, though few are tagged so."""
    return MANAGEMENT_TRACK_NAME.search(tags["name"]) is not None and "motor_vehicle" not in tags


def is_marked_four_wheel_drive(tags: Tags) -> bool:
    return tags.get("4wd_only") == "yes" or FOUR_WHEEL_DRIVE_NAME.search(tags["name"]) is not None
