"""Reads and validates the catalogue's place files, one for each state or territory."""

from functools import cache
from pathlib import Path
from typing import Self

from pydantic import Field, ValidationError, model_validator

from saltbush.catalogue.yaml_files import read_yaml
from saltbush.geo import WGS84, State, is_within_australian_bounds
from saltbush.places.schemas import Category, PlaceAttributes

PLACES_DIRECTORY = Path(__file__).with_name("places")


class CatalogueError(ValueError):
    """A catalogue file is invalid."""


class CatalogueEntry(PlaceAttributes):
    description: str = Field(min_length=20, max_length=400)
    importance: int = Field(ge=60, le=100)
    time_zone: str = Field(pattern=r"^Australia/")
    osm_name: str | None = None
    """The name of the place or its site in OpenStreetMap, where that differs from `name`."""

    @model_validator(mode="after")
    def validate_position(self) -> Self:
        if not is_within_australian_bounds(self):
            raise ValueError(f"lat={self.lat}, lng={self.lng} is outside Australia")
        return self

    @model_validator(mode="after")
    def validate_track(self) -> Self:
        if (self.category is Category.TRACK) != (self.track is not None):
            raise ValueError("track is required for category=track and invalid for any other")
        if self.track:
            points = self.track.points
            length_m = WGS84.line_length([p.lng for p in points], [p.lat for p in points])
            if not 0 < length_m / 1000 <= self.track.length_km:
                raise ValueError(
                    f"track.points span {length_m / 1000:.1f} km, "
                    f"expected above 0 and at most length_km={self.track.length_km}"
                )
        return self


@cache
def load_entries(directory: Path = PLACES_DIRECTORY) -> dict[str, CatalogueEntry]:
    """Returns the entries of `directory` by slug. A file's name gives its entries' state."""
    entries = {}
    for path in sorted(directory.glob("*.yaml")):
        state = State(path.stem.upper())
        for slug, fields in read_yaml(path).items():
            if slug in entries:
                raise CatalogueError(f"{path.name}: slug={slug} is already used by another file")
            try:
                entry = CatalogueEntry.model_validate(fields | {"state": state}, extra="forbid")
            except ValidationError as error:
                raise CatalogueError(f"{path.name}: slug={slug}: {error}") from None
            entries[slug] = entry
    return entries
