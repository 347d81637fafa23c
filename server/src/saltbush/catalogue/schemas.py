from pydantic import Field

from saltbush.geo import State
from saltbush.places.schemas import Category, Landscape
from saltbush.planning.schemas import Plan
from saltbush.schemas import ApiModel


class ItineraryTemplateCover(ApiModel):
    title: str = Field(max_length=80)
    state: State
    summary: str
    landscape: Landscape
    cover_category: Category


class ItineraryTemplateSummary(ItineraryTemplateCover):
    id: str
    day_count: int
    distance_km: float
    duration_min: int


class ItineraryTemplate(ItineraryTemplateSummary, Plan):
    """A plan, with the fields of its summary."""
