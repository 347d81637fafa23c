"""Reads the features that the map draws from an OpenStreetMap extract."""

from collections import defaultdict
from dataclasses import dataclass, field
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
import osmium
import shapely
from osmium.filter import KeyFilter
from osmium.geom import WKBFactory
from osmium.osm import Area, Node, Way

from saltbush.maps.geometry import AUSTRALIA_BOUNDS, Bounds, Geometries
from saltbush.maps.labels import Label
from saltbush.maps.tags import build_node_label, classify_area, classify_way, get_tag

AREA_KEYS = ("natural", "boundary", "leisure")
FEATURE_KEYS = (*AREA_KEYS, "highway", "waterway", "route", "place")


@dataclass(frozen=True)
class Features:
    names: list[str] = field(default_factory=list)
    geometries: Geometries = field(default_factory=lambda: np.empty(0, object))


@dataclass(frozen=True)
class Extract:
    bounds: Bounds
    features: defaultdict[str, Features]
    labels: list[Label]


def read_bounds(source: Path, features: dict[str, Features]) -> Bounds:
    """Returns the part of Australia in the header's box, or else in the extent of `features`."""
    box = osmium.FileProcessor(source).header.box()
    if box.valid():
        area = shapely.box(
            box.bottom_left.lon, box.bottom_left.lat, box.top_right.lon, box.top_right.lat
        )
    else:
        geometries = [value.geometries for name, value in features.items() if name != "state"]
        area = shapely.box(*shapely.total_bounds(np.concatenate(geometries)))
    overlap = area.intersection(shapely.box(*AUSTRALIA_BOUNDS))
    if overlap.is_empty:
        raise ValueError(f"source={source} lies outside bounds={AUSTRALIA_BOUNDS}")
    return overlap.bounds


def read_extract(source: Path) -> Extract:
    factory = WKBFactory()
    names: defaultdict[str, list[str]] = defaultdict(list)
    shapes: defaultdict[str, list[bytes]] = defaultdict(list)
    labels = []
    with TemporaryDirectory() as directory:
        # A file-backed index keeps the node locations of a national extract off the heap.
        entities = (
            osmium.FileProcessor(source)
            .with_locations(f"sparse_file_array,{directory}/locations")
            .with_areas(KeyFilter(*AREA_KEYS))
            .with_filter(KeyFilter(*FEATURE_KEYS))
        )
        for entity in entities:
            if isinstance(entity, Node) and (label := build_node_label(entity)):
                labels.append(label)
            try:
                if isinstance(entity, Way) and (layer := classify_way(entity.tags)):
                    shape = factory.create_linestring(entity)
                elif isinstance(entity, Area) and (layer := classify_area(entity.tags)):
                    shape = factory.create_multipolygon(entity)
                else:
                    continue
            except (osmium.InvalidLocationError, RuntimeError):
                # The extract's edge cut off this feature's nodes, or its geometry is degenerate.
                continue
            shapes[layer].append(bytes.fromhex(shape))
            names[layer].append(get_tag(entity.tags, "name"))

    if not names:
        raise ValueError(f"source={source} holds no roads, water or parks")
    features = {
        layer: Features(names[layer], shapely.from_wkb(np.array(shapes.pop(layer), object)))
        for layer in names
    }
    return Extract(read_bounds(source, features), defaultdict(Features, features), labels)
