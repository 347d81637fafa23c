"""Converts the table of named routes to the location-dependent data that the profile reads."""

import re
from pathlib import Path
from typing import Any

import shapely
import yaml
from pydantic import BaseModel, ConfigDict, TypeAdapter

NAMED_ROUTES_PATH = Path(__file__).parent / "profile" / "named_routes.yaml"


class RouteArea(BaseModel):
    model_config = ConfigDict(extra="forbid")

    area: str
    bounds: tuple[float, float, float, float]
    tracks: dict[int, list[str]] = {}
    unsealed: list[str] = []
    closed: list[str] = []
    is_area_closed: bool = False


def load_route_areas() -> list[RouteArea]:
    rows = yaml.safe_load(NAMED_ROUTES_PATH.read_bytes())
    return TypeAdapter(list[RouteArea]).validate_python(rows)


def build_tag_key(kind: str, road_name: str) -> str:
    return f"{kind}:{re.sub('[^a-z0-9]', '', road_name.lower())}"


def build_location_tags(area: RouteArea) -> dict[str, int | bool]:
    tags: dict[str, int | bool] = {build_tag_key("unsealed", name): True for name in area.unsealed}
    for speed_kmh, names in area.tracks.items():
        tags |= {build_tag_key("track", name): speed_kmh for name in names}
    tags |= {build_tag_key("closed", name): True for name in area.closed}
    if area.is_area_closed:
        tags["is_area_closed"] = True
    return tags


def build_location_data() -> dict[str, Any]:
    """Returns the GeoJSON for the `--location-dependent-data` option of osrm-extract."""
    features = [
        {
            "type": "Feature",
            "geometry": shapely.box(*area.bounds).__geo_interface__,
            "properties": build_location_tags(area),
        }
        for area in load_route_areas()
    ]
    return {"type": "FeatureCollection", "features": features}
