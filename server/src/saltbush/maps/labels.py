"""Label candidates. The app decides at draw time which of them fit."""

from collections.abc import Iterable, Iterator
from enum import StrEnum
from typing import NamedTuple

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from saltbush.maps.geometry import Geometries, get_pixel_degrees

MIN_LABELLED_AREA_WIDTH_PX = 45


class LabelKind(StrEnum):
    CITY = "city"
    TOWN = "town"
    VILLAGE = "village"
    REGION = "region"
    PARK = "park"
    WATER = "water"
    ROAD = "road"
    PEAK = "peak"
    LOCALITY = "locality"


KIND_RANKS = {kind: index for index, kind in enumerate(LabelKind)}


class Label(NamedTuple):
    """`weight` orders labels of one kind. `angle` is in degrees clockwise."""

    name: str
    kind: LabelKind
    lng: float
    lat: float
    min_zoom: int
    weight: float = 0
    angle: int = 0


class NamedLines(NamedTuple):
    kind: LabelKind
    min_zoom: int
    names: list[str]
    lines: Geometries


def merge_named_lines(
    kind: LabelKind, min_zoom: int, names: list[str], lines: Geometries
) -> NamedLines:
    """Joins the `lines` that share a name. Lines whose name is empty are dropped."""
    indexes = sorted((index for index, name in enumerate(names) if name), key=names.__getitem__)
    if not indexes:
        return NamedLines(kind, min_zoom, [], lines[:0])
    unique_names, group_indexes = np.unique(np.array(names, object)[indexes], return_inverse=True)
    merged = shapely.line_merge(shapely.multilinestrings(lines[indexes], indices=group_indexes))
    parts, name_indexes = shapely.get_parts(merged, return_index=True)
    return NamedLines(kind, min_zoom, unique_names[name_indexes].tolist(), parts)


def build_area_label(name: str, kind: LabelKind, area: BaseGeometry) -> Label:
    """Returns a label inside `area`, from the zoom at which `area` is wide enough to hold it."""
    width = area.area**0.5
    lng, lat = shapely.get_coordinates(shapely.maximum_inscribed_circle(area, width / 20))[0]
    min_zoom = np.log2(MIN_LABELLED_AREA_WIDTH_PX * get_pixel_degrees(0) / width)
    return Label(name, kind, lng, lat, max(5, round(min_zoom)), width)


def build_line_labels(named_lines: NamedLines, label_length: float) -> Iterator[Label]:
    """Yields a label on each nearly straight section of `label_length` degrees, evenly spaced."""
    kind, min_zoom, names, lines = named_lines
    lengths = shapely.length(lines)
    counts = np.where(lengths < label_length, 0, np.ceil(lengths / label_length / 2)).astype(int)
    line_indexes = np.repeat(np.arange(len(lines)), counts)
    ordinals = np.arange(len(line_indexes)) - np.repeat(np.cumsum(counts) - counts, counts)
    offsets = (ordinals + 0.5) * lengths[line_indexes] / counts[line_indexes]
    starts, centres, ends = (
        shapely.get_coordinates(shapely.line_interpolate_point(lines[line_indexes], offsets + step))
        for step in (-label_length / 2, 0, label_length / 2)
    )
    east, north = (ends - starts).T
    bearings = np.degrees(np.arctan2(-north / np.cos(np.radians(centres[:, 1])), east))
    upright_angles = (bearings + 90) % 180 - 90
    for index in np.flatnonzero(np.hypot(east, north) > 0.75 * label_length):
        line_index = line_indexes[index]
        lng, lat = centres[index]
        angle = round(upright_angles[index])
        yield Label(names[line_index], kind, lng, lat, min_zoom, lengths[line_index], angle)


def thin_labels(labels: Iterable[Label], cell_degrees: float) -> list[Label]:
    """Returns the most important label of each grid cell, most important first."""
    labels_by_cell: dict[tuple[float, float], Label] = {}
    for label in sorted(labels, key=lambda label: (KIND_RANKS[label.kind], -label.weight)):
        labels_by_cell.setdefault((label.lng // cell_degrees, label.lat // cell_degrees), label)
    return list(labels_by_cell.values())
