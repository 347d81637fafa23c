"""Builds the detailed map archive from an OpenStreetMap extract."""

from collections.abc import Iterator
from pathlib import Path

import numpy as np
import shapely

from saltbush.land import load_land
from saltbush.maps import ARCHIVE_FILE_NAME
from saltbush.maps.extract import Extract, Features, read_extract
from saltbush.maps.geometry import Bounds, Geometries, extract_polygons, merge_lines
from saltbush.maps.labels import Label, LabelKind, NamedLines, build_area_label, merge_named_lines
from saltbush.maps.tiles import Layer, MapContent, write_archive

MAX_ZOOM = 11

ROAD_MIN_ZOOMS = {"highway": 3, "major": 5, "minor": 7, "local": 8, "track": 9, "street": 11}
# A named road this long is a touring route, such as the Canning Stock Route, whatever its class.
LONG_ROAD_DEGREES = 0.6
LONG_ROAD_MIN_ZOOM = 5
AREA_LABEL_KINDS = {"park": LabelKind.PARK, "lake": LabelKind.WATER, "dry_lake": LabelKind.WATER}


def build_sea(coastlines: Geometries, bounds: Bounds) -> Geometries:
    """Returns the sea in `bounds`. The bundled outline replaces a coast that does not close."""
    rings = [line for line in merge_lines(coastlines) if line.is_closed and len(line.coords) > 3]
    islands = extract_polygons(np.array([shapely.Polygon(ring.coords) for ring in rings], object))
    bundled = shapely.get_parts(load_land())
    bundled_indexes, island_indexes = shapely.STRtree(islands).query(bundled, "intersects")
    is_replaced = shapely.area(islands)[island_indexes] > shapely.area(bundled)[bundled_indexes] / 2
    land = shapely.union_all([*islands, *np.delete(bundled, bundled_indexes[is_replaced])])
    return extract_polygons(shapely.box(*bounds).difference(land))


def build_borders(states: Geometries) -> Geometries:
    """Returns the edges that two of `states` share."""
    edges = [
        state.boundary.intersection(other_state.boundary)
        for index, state in enumerate(states)
        for other_state in states[:index]
    ]
    return merge_lines(np.array(edges, object))


def build_roads(extract: Extract) -> tuple[list[Layer], NamedLines]:
    roads = {
        name: features
        for name, features in extract.features.items()
        if name.partition("_")[0] in ROAD_MIN_ZOOMS
    } or {"highway": Features()}
    named_roads = merge_named_lines(
        LabelKind.ROAD,
        LONG_ROAD_MIN_ZOOM,
        [name for features in roads.values() for name in features.names],
        np.concatenate([features.geometries for features in roads.values()]),
    )
    long_roads = named_roads.lines[shapely.length(named_roads.lines) >= LONG_ROAD_DEGREES]
    layers = []
    for name, features in roads.items():
        min_zoom = ROAD_MIN_ZOOMS[name.partition("_")[0]]
        ways = features.geometries
        _, long_indexes = shapely.STRtree(ways).query(long_roads, "covers")
        layers += [
            Layer(name, merge_lines(ways[long_indexes]), min(min_zoom, LONG_ROAD_MIN_ZOOM)),
            Layer(name, merge_lines(np.delete(ways, long_indexes)), min_zoom),
        ]
    return layers, named_roads


def build_area_labels(extract: Extract) -> Iterator[Label]:
    for layer_name, kind in AREA_LABEL_KINDS.items():
        features = extract.features[layer_name]
        for name, area in zip(features.names, features.geometries, strict=True):
            if name and area.area > 0:
                label = build_area_label(name, kind, area)
                if shapely.contains_xy(load_land(), label.lng, label.lat):
                    yield label


def build_content(extract: Extract) -> MapContent:
    features = extract.features
    road_layers, named_roads = build_roads(extract)
    rivers = features["river"]
    layers = [
        Layer("sea", build_sea(features["coastline"].geometries, extract.bounds)),
        *(Layer(name, extract_polygons(features[name].geometries)) for name in AREA_LABEL_KINDS),
        Layer("border", build_borders(features["state"].geometries)),
        Layer("river", merge_lines(rivers.geometries), 6),
        Layer("ferry", features["ferry"].geometries, 5),
        *road_layers,
    ]
    named_rivers = merge_named_lines(LabelKind.WATER, 9, rivers.names, rivers.geometries)
    labels = [*extract.labels, *build_area_labels(extract)]
    return MapContent(extract.bounds, layers, labels, [named_roads, named_rivers])


def build_map_archive(source: Path, output_directory: Path) -> None:
    content = build_content(read_extract(source))
    write_archive(content, MAX_ZOOM, output_directory / ARCHIVE_FILE_NAME)
