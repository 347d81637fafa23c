"""Travel regions, shared by search, the planner and the guide."""

import csv
from importlib.resources import files

from saltbush.geo import Position, measure_distance_km
from saltbush.places.names import normalise_name
from saltbush.places.schemas import Landscape, Region

# The shortest degree of latitude, so that a distance derived from it is never an overestimate.
KM_PER_DEGREE = 110.5
TROPICAL_SOUTHERN_LAT = -19.0
ARID_SOUTHERN_LAT = -32.0
ARID_EASTERN_LNG = 146.0
TASMANIA_NORTHERN_LAT = -39.5


def load_regions() -> list[Region]:
    """Returns the regions table, smallest region first."""
    rows = csv.DictReader((files(__package__) / "regions.csv").read_text("utf-8").splitlines())
    regions = [
        Region.model_validate(
            row
            | {
                "id": normalise_name(row["name"]).replace(" ", "-"),
                "aliases": [alias for alias in row["aliases"].split("|") if alias],
                "states": row["states"].split("|"),
            }
        )
        for row in rows
    ]
    return sorted(regions, key=lambda region: region.radius_km)


REGIONS = load_regions()
REGIONS_BY_NAME = {
    normalise_name(name).removeprefix("the "): region
    for region in REGIONS
    for name in (region.name, *region.aliases)
}


def find_region(name: str) -> Region | None:
    """Returns the region that has `name` as its name or as an alias."""
    return REGIONS_BY_NAME.get(normalise_name(name).removeprefix("the "))


def find_regions_containing(position: Position) -> list[Region]:
    """Returns the regions that contain `position`, smallest first."""
    return [
        region
        for region in REGIONS
        if abs(region.lat - position.lat) * KM_PER_DEGREE <= region.radius_km
        and measure_distance_km(region, position) <= region.radius_km
    ]


def get_landscape(position: Position, is_coastal: bool = False) -> Landscape:
    """Returns the landscape of the smallest region at `position`, else that of its climate zone."""
    is_tropical = position.lat > TROPICAL_SOUTHERN_LAT
    if is_coastal and not is_tropical:
        return Landscape.COAST
    if regions := find_regions_containing(position):
        return regions[0].landscape
    if is_tropical:
        return Landscape.TROPICAL_NORTH
    if position.lat > ARID_SOUTHERN_LAT and position.lng < ARID_EASTERN_LNG:
        return Landscape.RED_CENTRE
    if position.lat < TASMANIA_NORTHERN_LAT:
        return Landscape.HIGH_COUNTRY
    return Landscape.GOLDEN_PLAINS
