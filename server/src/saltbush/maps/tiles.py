"""Writes layers and labels to a PMTiles archive, generalised separately for each zoom."""

from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

import numpy as np
import shapely
from freestiler import freestile
from geopandas import GeoDataFrame
from pmtiles.reader import MemorySource, all_tiles
from pmtiles.tile import Compression, TileType, zxy_to_tileid
from pmtiles.writer import write

from saltbush.maps.geometry import (
    Bounds,
    Geometries,
    extract_polygons,
    get_pixel_degrees,
    split_polygon,
)
from saltbush.maps.labels import Label, NamedLines, build_line_labels, thin_labels

MIN_ZOOM = 2
LABEL_FIELD_TYPES = {"name": "String", "kind": "String", "angle": "Number", "rank": "Number"}


class Generalisation(NamedTuple):
    tolerance_px: float
    min_area_width_px: float
    label_cell_px: float
    line_label_length_px: float


GENERALISATION = Generalisation(0.5, 3, 44, 90)
# The app magnifies the highest zoom, so that zoom keeps more detail.
MAX_ZOOM_GENERALISATION = Generalisation(0.15, 0.5, 12, 12)


class Layer(NamedTuple):
    """Polygons or lines that the app draws with the style rule called `name`."""

    name: str
    geometries: Geometries
    min_zoom: int = MIN_ZOOM


@dataclass(frozen=True)
class MapContent:
    bounds: Bounds
    layers: list[Layer]
    labels: list[Label]
    named_lines: list[NamedLines]


def simplify_geometries(geometries: Geometries, tolerance: float, min_width: float) -> Geometries:
    if not shapely.area(geometries).any():
        return shapely.simplify(geometries, tolerance, preserve_topology=False)
    visible = geometries[shapely.area(geometries) >= min_width**2]
    polygons = extract_polygons(shapely.simplify(visible, tolerance, preserve_topology=False))
    pieces = np.array([piece for polygon in polygons for piece in split_polygon(polygon)], object)
    # The app fills with the non-zero rule, which needs holes wound against their shells.
    return shapely.orient_polygons(pieces, exterior_cw=True)


def build_label_frame(labels: list[Label]) -> GeoDataFrame:
    columns = {
        "name": [label.name for label in labels],
        "kind": [label.kind.value for label in labels],
        "angle": [label.angle for label in labels],
        "rank": range(len(labels)),
    }
    points = [shapely.Point(label.lng, label.lat) for label in labels]
    return GeoDataFrame(columns, geometry=points, crs=4326)


def build_frames(content: MapContent, zoom: int, is_max_zoom: bool) -> dict[str, GeoDataFrame]:
    tolerance, min_area_width, label_cell, line_label_length = (
        size_px * get_pixel_degrees(zoom)
        for size_px in (MAX_ZOOM_GENERALISATION if is_max_zoom else GENERALISATION)
    )
    layers = [layer for layer in content.layers if layer.min_zoom <= zoom]
    frames = {}
    for name in sorted({layer.name for layer in layers}):
        geometries = np.concatenate([layer.geometries for layer in layers if layer.name == name])
        simplified = simplify_geometries(geometries, tolerance, min_area_width)
        frames[name] = GeoDataFrame(geometry=simplified, crs=4326)

    labels = [label for label in content.labels if is_max_zoom or label.min_zoom <= zoom]
    for named_lines in content.named_lines:
        if named_lines.min_zoom <= zoom:
            labels.extend(build_line_labels(named_lines, line_label_length))
    frames["labels"] = build_label_frame(thin_labels(labels, label_cell))
    return {name: frame for name, frame in frames.items() if len(frame) > 0}


def build_tiles(frames: dict[str, GeoDataFrame], zoom: int) -> list[tuple[int, bytes]]:
    """Returns the gzipped vector tiles of one zoom, in order of tile id."""
    if not frames:
        return []
    with TemporaryDirectory() as directory:
        path = Path(directory, "zoom.pmtiles")
        freestile(frames, path, min_zoom=zoom, max_zoom=zoom, generate_ids=False, quiet=True)
        tiles = all_tiles(MemorySource(path.read_bytes()))  # type: ignore[no-untyped-call]
    return [(zxy_to_tileid(*address), tile) for address, tile in tiles]


def write_archive(content: MapContent, max_zoom: int, output_path: Path) -> None:
    bound_names = ("min_lon_e7", "min_lat_e7", "max_lon_e7", "max_lat_e7")
    header = {name: round(v * 1e7) for name, v in zip(bound_names, content.bounds, strict=True)}
    vector_layers = [
        *({"id": name, "fields": {}} for name in sorted({layer.name for layer in content.layers})),
        {"id": "labels", "fields": LABEL_FIELD_TYPES},
    ]
    with write(output_path) as writer:
        for zoom in range(MIN_ZOOM, max_zoom + 1):
            for tile_id, tile in build_tiles(build_frames(content, zoom, zoom == max_zoom), zoom):
                writer.write_tile(tile_id, tile)
        writer.finalize(
            {**header, "tile_type": TileType.MVT, "tile_compression": Compression.GZIP},
            {"attribution": "© OpenStreetMap contributors", "vector_layers": vector_layers},
        )
