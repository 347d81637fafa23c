"""Rebuilds highways.wkt from Natural Earth's 1:10m roads, which are in the public domain.

Run `python -m dev.sample_roads.rebuild_highways PREFIX`, where PREFIX is a conda environment that
holds conda-forge's `cartopy_offlinedata`.
"""

from pathlib import Path

import geopandas
import numpy as np
import shapely
import typer
from shapely import LineString

from dev.sample_roads.highways import HIGHWAYS_PATH

SHAPEFILE_PATH = "share/cartopy/shapefiles/natural_earth/cultural/ne_10m_roads.shp"
# Tasmania's winding roads lose too much length at this scale, so they are drawn instead.
MAINLAND_BOUNDS = (112, -39.2, 154, -11)
MAX_GAP_DEGREES = 0.015
GRID_SIZE_DEGREES = 0.0001


def close_gaps(lines: list[LineString]) -> list[LineString]:
    """Returns `lines`, and a connector from each end that stops just short of another line."""
    connectors = []
    for index, line in enumerate(lines):
        other_lines = shapely.MultiLineString(lines[:index] + lines[index + 1 :])
        for end in shapely.get_parts(line.boundary):
            if 0 < end.distance(other_lines) <= MAX_GAP_DEGREES:
                start, target = np.array(shapely.shortest_line(end, other_lines).coords)
                # The overshoot makes the connector cross its target despite rounding.
                overshoot = (target - start) / end.distance(other_lines) * 2 * GRID_SIZE_DEGREES
                connectors.append(LineString([start, target + overshoot]))
    return lines + connectors


def rebuild_highways(prefix: Path) -> None:
    roads = geopandas.read_file(prefix / SHAPEFILE_PATH, bbox=MAINLAND_BOUNDS)
    # The lesser types mix bitumen with desert tracks, and no attribute tells them apart.
    lines = list(roads[roads["type"] == "Major Highway"].explode().geometry)
    network = shapely.line_merge(shapely.union_all(close_gaps(lines), grid_size=GRID_SIZE_DEGREES))
    wkt_lines = sorted(shapely.to_wkt(shapely.get_parts(network), rounding_precision=4))
    HIGHWAYS_PATH.write_text("\n".join(wkt_lines) + "\n")


if __name__ == "__main__":
    typer.run(rebuild_highways)
