"""Reads the objects that the places import needs from an extract."""

from dataclasses import dataclass, field
from pathlib import Path
from string import capwords

import osmium
import shapely
from osmium.osm import Area, Node, Way
from shapely.geometry.base import BaseGeometry

from saltbush.geo import State
from saltbush.geodata.places.tags import KINDS, Kind, Tags, find_kind, is_public
from saltbush.geodata.places.track_tags import is_track_candidate
from saltbush.places.schemas import Category, TrackSection

AMENITY_FACILITY_FIELDS = {
    "toilets": "has_toilets",
    "drinking_water": "has_drinking_water",
    "shower": "has_showers",
}
STATES_BY_ISO_CODE = {f"AU-{state}": state for state in State}
PARK_TAGS = {
    ("boundary", "national_park"),
    ("boundary", "protected_area"),
    ("leisure", "nature_reserve"),
}
ROAD_CLASSES = ("trunk", "primary", "secondary", "tertiary", "unclassified", "residential", "track")
RELEVANT_TAGS = {
    *((kind.key, kind.value) for kind in KINDS),
    *(("amenity", value) for value in AMENITY_FACILITY_FIELDS),
    *(("ISO3166-2", code) for code in STATES_BY_ISO_CODE),
    *(("highway", road_class) for road_class in ROAD_CLASSES),
    *PARK_TAGS,
}
WKB_FACTORY = osmium.geom.WKBFactory()


@dataclass(frozen=True, eq=False)
class Feature:
    """An object that becomes a place unless it is a duplicate."""

    reference: str
    kind: Kind
    tags: Tags
    lat: float
    lng: float
    track: TrackSection | None = None

    @property
    def category(self) -> Category:
        return self.kind.category

    @property
    def name(self) -> str:
        # A semicolon separates the values of a tag that has several.
        name = " ".join(self.tags.get("name", "").partition(";")[0].split())
        return capwords(name) if name.islower() else name


@dataclass(frozen=True)
class Amenity:
    facility_field: str
    lat: float
    lng: float


@dataclass(frozen=True)
class Road:
    way_id: int
    tags: Tags
    line: shapely.LineString


@dataclass
class Extract:
    features: list[Feature] = field(default_factory=list)
    amenities: list[Amenity] = field(default_factory=list)
    roads: list[Road] = field(default_factory=list)
    parks: list[tuple[str, BaseGeometry]] = field(default_factory=list)
    states: list[tuple[State, BaseGeometry]] = field(default_factory=list)

    def add_point(self, reference: str, tags: Tags, lat: float, lng: float) -> None:
        facility_field = AMENITY_FACILITY_FIELDS.get(tags.get("amenity", ""))
        is_non_potable = facility_field == "has_drinking_water" and (
            tags.get("drinking_water", "yes") != "yes"
        )
        if kind := find_kind(tags):
            self.features.append(Feature(reference, kind, tags, round(lat, 6), round(lng, 6)))
        elif facility_field and is_public(tags) and not is_non_potable:
            self.amenities.append(Amenity(facility_field, lat, lng))

    def add_area(self, area: Area) -> None:
        outer_ring_count, _ = area.num_rings()
        if outer_ring_count == 0:
            return
        tags = dict(area.tags)
        polygon = shapely.from_wkb(WKB_FACTORY.create_multipolygon(area))
        if state := STATES_BY_ISO_CODE.get(tags.get("ISO3166-2", "")):
            self.states.append((state, polygon))
        if "name" in tags and not PARK_TAGS.isdisjoint(tags.items()):
            self.parks.append((tags["name"], polygon))
        # A town's node marks its centre, whereas the middle of its boundary may be a paddock.
        if "place" not in tags:
            point = polygon.point_on_surface()
            object_type = "way" if area.from_way() else "relation"
            self.add_point(f"{object_type}/{area.orig_id()}", tags, point.y, point.x)

    def add_way(self, way: Way) -> None:
        if "name" not in way.tags or "highway" not in way.tags:
            return
        if is_track_candidate(way.tags["name"], way.tags.get("4wd_only")):
            coordinates = [(node.lon, node.lat) for node in way.nodes if node.location.valid()]
            if len(set(coordinates)) > 1:
                self.roads.append(Road(way.id, dict(way.tags), shapely.LineString(coordinates)))


def read_extract(source: Path) -> Extract:
    extract = Extract()
    tag_filter = osmium.filter.TagFilter(*RELEVANT_TAGS)
    for entity in osmium.FileProcessor(source).with_areas(tag_filter).with_filter(tag_filter):
        match entity:
            case Node():
                extract.add_point(f"node/{entity.id}", dict(entity.tags), entity.lat, entity.lon)
            case Way():
                extract.add_way(entity)
            case Area():
                extract.add_area(entity)
    return extract
