"""Reads and validates the itinerary template definitions."""

from functools import cache
from pathlib import Path

from pydantic import Field, TypeAdapter, field_validator

from saltbush.catalogue.entries import load_entries
from saltbush.catalogue.schemas import ItineraryTemplateCover
from saltbush.catalogue.yaml_files import read_yaml
from saltbush.schemas import ApiModel

TEMPLATES_PATH = Path(__file__).with_name("templates.yaml")


class DayDefinition(ApiModel):
    """`distance_km` and `duration_min` are the national graph's, for use when routing is down."""

    stops: list[str] = Field(min_length=1)
    distance_km: float
    duration_min: int

    @field_validator("stops")
    @classmethod
    def validate_stops(cls, slugs: list[str]) -> list[str]:
        if unknown_slugs := [slug for slug in slugs if slug not in load_entries()]:
            raise ValueError(f"slugs={unknown_slugs} are not in the catalogue")
        return slugs


class TemplateDefinition(ItineraryTemplateCover):
    notes: list[str]
    days: list[DayDefinition] = Field(min_length=1)

    @property
    def slugs(self) -> list[str]:
        return [slug for day in self.days for slug in day.stops]


@cache
def load_template_definitions(path: Path = TEMPLATES_PATH) -> dict[str, TemplateDefinition]:
    """Returns the definitions by template id, in display order."""
    adapter = TypeAdapter(dict[str, TemplateDefinition])
    return adapter.validate_python(read_yaml(path), extra="forbid")
