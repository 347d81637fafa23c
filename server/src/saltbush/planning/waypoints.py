"""Turns a place into the waypoint that a leg drives to."""

from collections.abc import Sequence

from saltbush.geo import Coordinates, Position, measure_distance_km
from saltbush.places.schemas import PlaceRead
from saltbush.routing.schemas import Waypoint


def build_waypoint_through(points: Sequence[Coordinates]) -> Waypoint:
    return Waypoint(lat=points[-1].lat, lng=points[-1].lng, via_points=list(points[:-1]))


def get_entry_point(waypoint: Waypoint) -> Coordinates:
    return waypoint.via_points[0] if waypoint.via_points else waypoint


def build_waypoint(place: PlaceRead, previous_position: Position) -> Waypoint:
    """Returns the waypoint of `place`, entering a track at the end nearer `previous_position`."""
    if place.track is None:
        return Waypoint(lat=place.lat, lng=place.lng)
    directions = (place.track.points, place.track.points[::-1])
    return build_waypoint_through(
        min(directions, key=lambda points: measure_distance_km(previous_position, points[0]))
    )
