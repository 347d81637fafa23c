"""Builds itinerary templates from their definitions and the stored places."""

from collections.abc import Mapping, Sequence
from itertools import islice

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.catalogue.schemas import ItineraryTemplate
from saltbush.catalogue.templates import TemplateDefinition
from saltbush.places.models import Place
from saltbush.places.schemas import PlaceRead
from saltbush.planning.schemas import PlanDay, PlanStop
from saltbush.planning.waypoints import build_waypoint
from saltbush.routing.schemas import RoadPreference


def build_stops(places: Sequence[PlaceRead]) -> list[PlanStop]:
    stops: list[PlanStop] = []
    for place in places:
        previous_position = stops[-1].waypoint if stops else place
        stops.append(PlanStop(place=place, waypoint=build_waypoint(place, previous_position)))
    return stops


def build_template(
    template_id: str, definition: TemplateDefinition, stops: Sequence[PlanStop]
) -> ItineraryTemplate:
    remaining_stops = iter(stops)
    days = [
        PlanDay(
            stops=list(islice(remaining_stops, len(day.stops))),
            distance_km=day.distance_km,
            duration_min=day.duration_min,
        )
        for day in definition.days
    ]
    return ItineraryTemplate(
        **definition.model_dump(exclude={"days"}),
        id=template_id,
        days=days,
        day_count=len(days),
        distance_km=sum(day.distance_km for day in days),
        duration_min=sum(day.duration_min for day in days),
        road_preference=RoadPreference.ANY,
    )


async def build_templates(
    session: AsyncSession, definitions: Mapping[str, TemplateDefinition]
) -> list[ItineraryTemplate]:
    """Returns a template for each of `definitions` whose places are all stored."""
    slugs = {slug for definition in definitions.values() for slug in definition.slugs}
    rows = await session.scalars(select(Place).where(Place.slug.in_(slugs)))
    places = {row.slug: PlaceRead.model_validate(row) for row in rows}
    return [
        build_template(template_id, definition, build_stops([places[s] for s in definition.slugs]))
        for template_id, definition in definitions.items()
        if all(slug in places for slug in definition.slugs)
    ]
