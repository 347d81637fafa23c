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
# These are drawn too: the winding Omeo Highway, and the Great Northern Highway through the Pilbara,
# where Natural Earth follows an unsealed former alignment.
EXCLUDED_AREA = shapely.box(147.1, -37.6, 147.95, -36.3) | shapely.box(118.3, -23.3, 120.2, -20.9)
MAX_LINK_LENGTH_DEGREES = 0.05
MAX_GAP_DEGREES = 0.025
GRID_SIZE_DEGREES = 0.0001


def build_gap_connectors(lines: list[LineString]) -> list[LineString]:
    """Returns a connector from each end of a line to each line that it stops just short of."""
    connectors = []
    for end in set(shapely.get_parts(shapely.boundary(lines))):
        gaps = shapely.distance(lines, end)
        for index in np.flatnonzero((gaps > 0) & (gaps <= MAX_GAP_DEGREES)):
            start, target = np.array(shapely.shortest_line(end, lines[index]).coords)
            # The overshoot makes the connector cross its target despite rounding.
            overshoot = (target - start) / gaps[index] * 2 * GRID_SIZE_DEGREES
            connectors.append(LineString([start, target + overshoot]))
    return connectors


def rebuild_highways(prefix: Path) -> None:
    roads = geopandas.read_file(prefix / SHAPEFILE_PATH, bbox=MAINLAND_BOUNDS)
    # The lesser types mix bitumen with desert tracks, so only their links at junctions are kept.
    lines = [
        line
        for road_type, line in roads.explode()[["type", "geometry"]].to_numpy()
        if road_type == "Major Highway" or line.length <= MAX_LINK_LENGTH_DEGREES
    ]
    noded_lines = shapely.union_all(
        lines + build_gap_connectors(lines), grid_size=GRID_SIZE_DEGREES
    )
    network = shapely.line_merge(noded_lines - EXCLUDED_AREA)
    wkt_lines = sorted(shapely.to_wkt(shapely.get_parts(network), rounding_precision=4))
    HIGHWAYS_PATH.write_text("\n".join(wkt_lines) + "\n")


if __name__ == "__main__":
    typer.run(rebuild_highways)
