"""Rebuilds the app's time zone outlines: `python -m dev.time_zone_outlines`."""

import json

import shapely

from dev.options import REPOSITORY_DIRECTORY
from saltbush.maps.geometry import AUSTRALIA_BOUNDS
from saltbush.places.time_zones import STATES_BY_TIME_ZONE, load_time_zone_finder
from saltbush.routing.legs import encode_points

OUTLINES_PATH = REPOSITORY_DIRECTORY / "assets/time-zone-outlines.json"
# About 100 m.
TOLERANCE_DEGREES = 0.001


def encode_outline(polygon: shapely.Polygon) -> str:
    # The buffer keeps the simplification from opening a gap between two zones.
    outline = polygon.buffer(TOLERANCE_DEGREES, join_style="mitre").simplify(TOLERANCE_DEGREES)
    return encode_points(shapely.get_coordinates(shapely.get_exterior_ring(outline)).tolist())


def write_outlines() -> None:
    """Writes the smallest outline first, so that an enclave precedes the zone around it."""
    polygons = [
        (time_zone, shapely.Polygon(shell))
        for time_zone in STATES_BY_TIME_ZONE
        for shell, *_ in load_time_zone_finder().get_geometry(time_zone, coords_as_pairs=True)
    ]
    outlines = [
        {"timeZone": time_zone, "polyline": encode_outline(polygon)}
        for time_zone, polygon in sorted(polygons, key=lambda entry: entry[1].area)
        if polygon.intersects(shapely.box(*AUSTRALIA_BOUNDS))
    ]
    OUTLINES_PATH.write_text(json.dumps(outlines, indent=2) + "\n")


if __name__ == "__main__":
    write_outlines()
