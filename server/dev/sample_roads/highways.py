"""Fits Natural Earth's highways, which are unnamed and about 1 km out, to the known points."""

from pathlib import Path

import shapely
from shapely import LineString, Point
from shapely.ops import substring

from dev.sample_roads.network import Network

HIGHWAYS_PATH = Path(__file__).with_name("highways.wkt")
JUNCTION_TOLERANCE_DEGREES = 0.02
CORRIDOR_RADIUS_DEGREES = 0.35
# A line leaves its course this many times its offset before a point, so no spike adds length.
APPROACH_RATIO = 3


def move_junction(lines: list[LineString], junction: Point, point: Point) -> None:
    for index in shapely.intersects(lines, junction).nonzero()[0]:
        lines[index] = LineString(
            [
                point.coords[0] if vertex == junction.coords[0] else vertex
                for vertex in lines[index].coords
            ]
        )


def split_through_point(line: LineString, point: Point) -> list[LineString]:
    """Returns the two halves of `line`, diverted to meet at `point`."""
    position, approach = line.project(point), APPROACH_RATIO * line.distance(point)
    head = substring(line, 0, max(position - approach, 0))
    tail = substring(line, min(position + approach, line.length), line.length)
    return [LineString([*head.coords, *point.coords]), LineString([*point.coords, *tail.coords])]


def fit_lines(lines: list[LineString], points: list[Point]) -> list[LineString]:
    """Returns `lines` with a junction at each of `points`, where a drawn road can join."""
    lines = list(lines)
    for point in points:
        index = int(shapely.distance(lines, point).argmin())
        line = lines[index]
        junction = min(Point(line.coords[0]), Point(line.coords[-1]), key=point.distance)
        is_near = point.distance(junction) <= point.distance(line) + JUNCTION_TOLERANCE_DEGREES
        if is_near and junction not in points:
            move_junction(lines, junction, point)
        else:
            lines[index : index + 1] = split_through_point(line, point)
    return lines


def build_highway_ways(network: Network) -> list[tuple[LineString, dict[str, str]]]:
    """Returns each highway line with its OSM tags."""
    points = {
        name: Point(network.points[name].lng, network.points[name].lat)
        for highway in network.highways
        for name in highway.points
    }
    corridors = shapely.buffer(
        [LineString([points[name] for name in highway.points]) for highway in network.highways],
        CORRIDOR_RADIUS_DEGREES,
    )
    lines = list(shapely.from_wkt(HIGHWAYS_PATH.read_text().splitlines()))
    ways = []
    for line in fit_lines(lines, list(points.values())):
        indexes = shapely.contains(corridors, line).nonzero()[0]
        names = {network.highways[index].name for index in indexes}
        name_tags = {"name": names.pop()} if len(names) == 1 else {}
        ways.append((line, {"highway": "trunk", "surface": "paved", **name_tags}))
    return ways
