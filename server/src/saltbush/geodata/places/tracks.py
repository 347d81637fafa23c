"""Splits named 4WD tracks into sections of at most a day's drive."""

import math
from collections import defaultdict
from collections.abc import Iterator, Sequence
from itertools import accumulate, pairwise
from statistics import mode

import numpy as np
import shapely

from saltbush.geo import WGS84, Coordinates, measure_distance_km
from saltbush.geodata.places import track_tags
from saltbush.geodata.places.reader import Feature, Road
from saltbush.geodata.places.surroundings import Surroundings
from saltbush.geodata.places.tags import Kind
from saltbush.geodata.places.track_lines import trace_main_lines
from saltbush.places.schemas import Category, TrackSection

MAX_SECTION_DURATION_H = 5
TRACK_SPEED_KMH = 20
MIN_TRACK_LENGTH_KM = 8
MIN_NAMED_ROUTE_LENGTH_KM = 3
MAX_TRACK_GAP_KM = 1
MAX_NAMED_ROUTE_GAP_KM = 15
TOWN_RADIUS_KM = 8
POINT_SPACING_KM = 15
MIN_POINT_COUNT = 5
MAX_POINT_COUNT = 10
LONG_ROUTE_LENGTH_KM = 40
LONG_ROUTE_KIND = Kind("highway", "track", Category.TRACK, "Touring route", 44)
SHORT_ROUTE_KIND = Kind("highway", "track", Category.TRACK, "Touring route", 29)
TRACK_KIND = Kind("highway", "track", Category.TRACK, "Bush track", 18)


class TrackLine:
    """The vertices of one track, with their distances from its start."""

    def __init__(self, line: shapely.LineString, surroundings: Surroundings) -> None:
        self.surroundings = surroundings
        self.vertices = [Coordinates(lat=lat, lng=lng) for lng, lat in line.coords]
        steps_km = (measure_distance_km(start, end) for start, end in pairwise(self.vertices))
        self.offsets_km = np.array([0, *accumulate(steps_km)])

    def find_vertex_index(self, offset_km: float) -> int:
        return int(np.abs(self.offsets_km - offset_km).argmin())

    def find_town(self, index: int) -> Feature | None:
        town = self.surroundings.find_nearest_town(self.vertices[index])
        is_near = town and measure_distance_km(town, self.vertices[index]) <= TOWN_RADIUS_KM
        return town if is_near else None

    def choose_split_index(self, start: int, end: int, max_length_km: float) -> int:
        """Returns the vertex that divides a range into equal days, or a town not far from it."""
        length_km = self.offsets_km[end] - self.offsets_km[start]
        day_count = math.ceil(length_km / max_length_km)
        even_offset_km = self.offsets_km[start] + length_km * (day_count // 2) / day_count
        deviations_km = np.abs(self.offsets_km - even_offset_km)
        inner_indexes = range(start + 1, end)
        town_distances = [
            (measure_distance_km(town, self.vertices[index]), index)
            for index in inner_indexes
            if deviations_km[index] <= max_length_km / 4 and (town := self.find_town(index))
        ]
        if town_distances:
            return min(town_distances)[1]
        return min(inner_indexes, key=lambda index: deviations_km[index])

    def split_range(self, start: int, end: int, max_length_km: float) -> list[tuple[int, int]]:
        if end - start < 2 or self.offsets_km[end] - self.offsets_km[start] <= max_length_km:
            return [(start, end)]
        middle = self.choose_split_index(start, end, max_length_km)
        return self.split_range(start, middle, max_length_km) + self.split_range(
            middle, end, max_length_km
        )

    def build_section(self, start: int, end: int) -> TrackSection:
        length_km = float(self.offsets_km[end] - self.offsets_km[start])
        point_count = np.clip(round(length_km / POINT_SPACING_KM), MIN_POINT_COUNT, MAX_POINT_COUNT)
        offsets_km = np.linspace(self.offsets_km[start], self.offsets_km[end], point_count)
        indexes = sorted({self.find_vertex_index(offset_km) for offset_km in offsets_km})
        points = [self.vertices[index] for index in indexes]
        return TrackSection(length_km=round(length_km, 1), points=points)

    def describe_ends(self, start: int, end: int) -> str | None:
        start_town, end_town = self.find_town(start), self.find_town(end)
        if start_town and end_town and start_town is not end_town:
            return f"{start_town.name} to {end_town.name}"
        return None


def build_track_features(
    line: shapely.LineString, namesakes: Sequence[Road], surroundings: Surroundings
) -> Iterator[Feature]:
    """Yields the sections of `line`, or none if it is too short or an ordinary road."""
    route = track_tags.find_named_route(namesakes[0].tags["name"], line)
    min_length_km = MIN_NAMED_ROUTE_LENGTH_KM if route else MIN_TRACK_LENGTH_KM
    length_km = WGS84.geometry_length(line) / 1000
    if length_km < min_length_km:
        return
    roads = [road for road in namesakes if line.intersects(road.line)]
    is_marked = any(track_tags.is_marked_four_wheel_drive(road.tags) for road in roads)
    track_length = sum(
        road.line.length
        for road in roads
        if road.tags["highway"] == "track" and not track_tags.is_presumed_locked(road.tags)
    )
    if not (route or is_marked or track_length >= line.length / 2):
        return

    name = track_tags.clean_track_name(mode(road.tags["name"] for road in roads))
    tags = {"4wd_only": "yes"} if is_marked or (route and route.requires_four_wheel_drive) else {}
    max_length_km = MAX_SECTION_DURATION_H * (route.speed_kmh if route else TRACK_SPEED_KMH)
    route_kind = LONG_ROUTE_KIND if length_km >= LONG_ROUTE_LENGTH_KM else SHORT_ROUTE_KIND
    track_line = TrackLine(line, surroundings)
    ranges = track_line.split_range(0, len(track_line.vertices) - 1, max_length_km)
    for number, (start, end) in enumerate(ranges, start=1):
        section = track_line.build_section(start, end)
        label = track_line.describe_ends(start, end) or f"section {number} of {len(ranges)}"
        midpoint = section.points[len(section.points) // 2]
        yield Feature(
            reference=f"way/{min(road.way_id for road in roads)}#{number}",
            kind=route_kind if route else TRACK_KIND,
            tags=tags | {"name": f"{name}: {label}" if len(ranges) > 1 else name},
            lat=midpoint.lat,
            lng=midpoint.lng,
            track=section,
        )


def extract_track_features(roads: Sequence[Road], surroundings: Surroundings) -> Iterator[Feature]:
    roads_by_key = defaultdict(list)
    for road in roads:
        if track_tags.is_open_to_vehicles(road.tags, road.line):
            roads_by_key[track_tags.get_track_key(road.tags["name"])].append(road)
    for key, namesakes in roads_by_key.items():
        is_named_route = key in track_tags.load_named_routes()
        max_gap_km = MAX_NAMED_ROUTE_GAP_KM if is_named_route else MAX_TRACK_GAP_KM
        for line in trace_main_lines([road.line for road in namesakes], max_gap_km):
            yield from build_track_features(line, namesakes, surroundings)
