"""Rebuilds the bundled overview map and land outline: `python -m dev.overview_map`."""

import lzma

import shapely

from dev.options import REPOSITORY_DIRECTORY
from dev.overview_map import names, terrain, vectors
from saltbush.land import LAND_PATH
from saltbush.maps.geometry import AUSTRALIA_BOUNDS
from saltbush.maps.tiles import MapContent, write_archive

OVERVIEW_PATH = REPOSITORY_DIRECTORY / "assets/map/overview.pmtiles"
MAX_ZOOM = 7


def build_overview_map() -> None:
    land = vectors.read_land()
    LAND_PATH.write_bytes(lzma.compress(shapely.to_wkt(land, rounding_precision=4).encode()))

    land_cover_layers = terrain.build_land_cover_layers()
    grassland = next(layer for layer in land_cover_layers if layer.name == "grassland")
    layers = [
        *land_cover_layers,
        *terrain.build_relief_layers(),
        *vectors.build_water_layers(land, grassland.geometries),
        vectors.build_border_layer(),
        *vectors.build_highway_layers(),
    ]
    labels = names.build_labels()
    write_archive(MapContent(AUSTRALIA_BOUNDS, layers, labels, []), MAX_ZOOM, OVERVIEW_PATH)
    print(f"Wrote {OVERVIEW_PATH} ({OVERVIEW_PATH.stat().st_size / 1e6:.2f} MB)")


if __name__ == "__main__":
    build_overview_map()
