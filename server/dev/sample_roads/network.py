"""Reads and validates the region files: known points, and the roads through them."""

from pathlib import Path
from typing import Literal

from pydantic import BaseModel, Field

from saltbush.catalogue.yaml_files import read_yaml
from saltbush.geo import Coordinates

REGIONS_DIRECTORY = Path(__file__).with_name("regions")


class Highway(BaseModel):
    """A Natural Earth highway, and the known points that it passes through in order."""

    name: str
    points: list[str] = Field(min_length=2)


class DrawnRoad(BaseModel):
    name: str
    road_class: Literal[
        "trunk", "primary", "secondary", "tertiary", "unclassified", "track", "ferry"
    ]
    surface: Literal["paved", "unpaved"] | None = None
    odometer_km: dict[str, float] = Field(min_length=2)
    """The road's points in order, each with its road distance from the first."""

    @property
    def tags(self) -> dict[str, str]:
        if self.road_class == "ferry":
            return {"name": self.name, "route": "ferry", "motor_vehicle": "yes"}
        surface_tags = {"surface": self.surface} if self.surface else {}
        return {"name": self.name, "highway": self.road_class, **surface_tags}


class Network(BaseModel):
    points: dict[str, Coordinates] = {}
    highways: list[Highway] = []
    roads: list[DrawnRoad] = []


def load_network(directory: Path = REGIONS_DIRECTORY) -> Network:
    """Returns the union of the files in `directory`. A road may use any file's points."""
    network = Network()
    for path in sorted(directory.glob("*.yaml")):
        region = Network.model_validate(read_yaml(path), extra="forbid")
        if duplicate_names := sorted(network.points.keys() & region.points.keys()):
            raise ValueError(f"{path.name}: points={duplicate_names} are defined in another file")
        network.points |= region.points
        network.highways += region.highways
        network.roads += region.roads
    return network
