"""Turns a place into the waypoint that a leg drives to."""

from saltbush.geo import Coordinates, Position, measure_distance_km
from saltbush.places.schemas import PlaceRead
from saltbush.routing.schemas import Waypoint


def list_waypoint_options(place: PlaceRead) -> list[Waypoint]:
    """Returns one waypoint per direction for a track, and a single one for any other place."""
    if place.track is None:
        return [Waypoint(lat=place.lat, lng=place.lng)]
    return [
        Waypoint(lat=points[-1].lat, lng=points[-1].lng, via_points=points[:-1])
        for points in (place.track.points, place.track.points[::-1])
    ]


def get_entry_point(waypoint: Waypoint) -> Coordinates:
    return waypoint.via_points[0] if waypoint.via_points else waypoint


def build_waypoint(place: PlaceRead, previous_position: Position) -> Waypoint:
    """Returns the waypoint of `place`, entering a track at the end nearer `previous_position`."""
    return min(
        list_waypoint_options(place),
        key=lambda waypoint: measure_distance_km(previous_position, get_entry_point(waypoint)),
    )
