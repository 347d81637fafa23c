"""Checks the catalogue's names and positions against an OpenStreetMap extract."""

from collections import defaultdict
from collections.abc import Collection, Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from functools import cache
from pathlib import Path

import osmium
import shapely
from osmium.osm import Node, Way
from shapely.geometry.base import BaseGeometry

from saltbush.catalogue.entries import CatalogueEntry
from saltbush.geo import WGS84, Position
from saltbush.places.duplicates import get_distinctive_words
from saltbush.places.schemas import Category

TOLERANCE_KM = 1
# A section may start or finish in a town, where the streets have other names.
TRACK_END_TOLERANCE_KM = 4


@dataclass
class ExtractIndex:
    """The geometries of the extract's nodes and ways that some entry refers to."""

    by_name: defaultdict[str, list[BaseGeometry]] = field(default_factory=lambda: defaultdict(list))
    by_reference: dict[str, list[BaseGeometry]] = field(default_factory=dict)
    fuel_stations: list[BaseGeometry] = field(default_factory=list)


def get_expected_name(entry: CatalogueEntry) -> str:
    """Returns the name that OpenStreetMap should have: a track's, without its section."""
    return entry.osm_name or entry.name.partition(":")[0]


def build_geometry(element: Node | Way) -> BaseGeometry:
    if isinstance(element, Node):
        return shapely.Point(element.lon, element.lat)
    vertices = [(node.lon, node.lat) for node in element.nodes if node.location.valid()]
    return shapely.LineString(vertices) if len(vertices) > 1 else shapely.MultiPoint(vertices)


def index_extract(source: Path, entries: Collection[CatalogueEntry]) -> ExtractIndex:
    references = {entry.osm_reference for entry in entries}
    words_by_name = {name: get_distinctive_words(name) for name in map(get_expected_name, entries)}

    @cache
    def find_expected_names(osm_name: str) -> list[str]:
        osm_words = get_distinctive_words(osm_name)
        return [name for name, words in words_by_name.items() if words and words <= osm_words]

    index = ExtractIndex()
    elements = osmium.FileProcessor(source, osmium.osm.NODE | osmium.osm.WAY).with_locations()
    for element in elements.with_filter(osmium.filter.KeyFilter("name", "amenity")):
        assert isinstance(element, Node | Way)
        for name in find_expected_names(element.tags.get("name") or element.tags.get("brand", "")):
            index.by_name[name].append(build_geometry(element))
        reference = f"{'node' if isinstance(element, Node) else 'way'}/{element.id}"
        if reference in references:
            index.by_reference[reference] = [build_geometry(element)]
        if element.tags.get("amenity") == "fuel":
            index.fuel_stations.append(build_geometry(element))
    return index


def is_near_any(
    position: Position, geometries: list[BaseGeometry], tolerance_km: float = TOLERANCE_KM
) -> bool:
    point = shapely.Point(position.lng, position.lat)
    line = shapely.shortest_line(point, shapely.GeometryCollection(geometries))
    return line is not None and WGS84.geometry_length(line) <= tolerance_km * 1000


def find_mismatches(entry: CatalogueEntry, index: ExtractIndex) -> Iterator[str]:
    name, reference = get_expected_name(entry), entry.osm_reference
    points: Sequence[Position] = entry.track.points if entry.track else [entry]
    for point in points:
        is_track_end = entry.track and point in (points[0], points[-1])
        tolerance_km = TRACK_END_TOLERANCE_KM if is_track_end else TOLERANCE_KM
        if not is_near_any(point, index.by_name[name], tolerance_km):
            yield f"no name={name!r} within {tolerance_km} km of lat={point.lat}, lng={point.lng}"
    if reference and not is_near_any(entry, index.by_reference.get(reference, [])):
        yield f"no osm_reference={reference} within {TOLERANCE_KM} km"
    if entry.category is Category.FUEL and not is_near_any(entry, index.fuel_stations):
        yield f"no amenity=fuel within {TOLERANCE_KM} km"


def check_entries(entries: Mapping[str, CatalogueEntry], source: Path) -> list[str]:
    """Returns a message for each fact of `entries` that the extract `source` does not confirm."""
    index = index_extract(source, entries.values())
    return [
        f"{slug}: {mismatch}"
        for slug, entry in entries.items()
        for mismatch in find_mismatches(entry, index)
    ]
