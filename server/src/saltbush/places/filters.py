"""Translates the filters of a search into SQL conditions."""

from sqlalchemy import ColumnElement

from saltbush.places.models import Place
from saltbush.places.schemas import (
    Category,
    Facilities,
    Facility,
    FilterName,
    PlaceQuery,
    parse_bbox,
)
from saltbush.places.spatial import build_bounds_filter

type Filter = ColumnElement[bool]

FACILITY_FIELDS = {
    Facility.TOILETS: "has_toilets",
    Facility.DRINKING_WATER: "has_drinking_water",
    Facility.FREE: "is_free",
    Facility.DOGS: "allows_dogs",
    Facility.DIESEL: "has_diesel",
}
SELLS_FUEL = (Place.category == Category.FUEL) | Place.facilities.contains(
    Facilities(has_fuel=True)
)


def build_query_filters(query: PlaceQuery) -> dict[FilterName, Filter]:
    """Returns the condition of each filter that `query` sets, other than its text."""
    filters: dict[FilterName, Filter] = {}
    if query.bbox:
        filters["bbox"] = build_bounds_filter(*parse_bbox(query.bbox))
    if query.facility:
        required = Facilities(**{FACILITY_FIELDS[facility]: True for facility in query.facility})
        filters["facility"] = Place.facilities.contains(required)
    if query.category:
        filters["category"] = Place.category.in_(query.category)
    if query.state:
        filters["state"] = Place.state.in_(query.state)
    return filters
