"""Builds itinerary templates from their definitions, the stored places and the routed legs."""

import asyncio
from collections.abc import Collection, Iterable, Mapping, Sequence
from itertools import islice

from saltbush.catalogue.schemas import ItineraryTemplate
from saltbush.catalogue.templates import DayDefinition, TemplateDefinition
from saltbush.context import AppContext
from saltbush.places.models import Place
from saltbush.places.schemas import PlaceRead
from saltbush.places.visibility import select_visible_places
from saltbush.planning.schemas import PlanDay, PlanStop
from saltbush.planning.waypoints import build_waypoint
from saltbush.routing.schemas import Leg, RoadPreference, Route
from saltbush.routing.service import build_unavailable_route, list_leg_points, route_legs

ROAD_PREFERENCE = RoadPreference.ANY
ROUTING_TIMEOUT_S = 3

_routing_tasks: dict[tuple[str, ...], asyncio.Task[Route]] = {}


async def fetch_places_by_slug(context: AppContext, slugs: Collection[str]) -> dict[str, PlaceRead]:
    statement = select_visible_places(is_premium=False).where(Place.slug.in_(slugs))
    async with context.session_factory() as session:
        places = await session.scalars(statement)
        return {place.slug: PlaceRead.model_validate(place) for place in places if place.slug}


def build_stops(places: Sequence[PlaceRead]) -> list[PlanStop]:
    stops: list[PlanStop] = []
    for place in places:
        previous_position = stops[-1].waypoint if stops else place
        stops.append(PlanStop(place=place, waypoint=build_waypoint(place, previous_position)))
    return stops


def build_day(definition: DayDefinition, arrivals: list[tuple[PlanStop, Leg | None]]) -> PlanDay:
    """Totals the legs that the editor will show, unless one of them is only a straight line."""
    stops = [stop for stop, _ in arrivals]
    legs = [leg for _, leg in arrivals if leg]
    if any(leg.is_approximate for leg in legs):
        return PlanDay(
            stops=stops, distance_km=definition.distance_km, duration_min=definition.duration_min
        )
    return PlanDay(
        stops=stops,
        distance_km=sum(leg.distance_km for leg in legs),
        duration_min=sum(leg.duration_min or 0 for leg in legs),
    )


def build_template(
    template_id: str, definition: TemplateDefinition, stops: list[PlanStop], legs: Iterable[Leg]
) -> ItineraryTemplate:
    arrivals = zip(stops, [None, *legs], strict=True)
    days = [build_day(day, list(islice(arrivals, len(day.stops)))) for day in definition.days]
    return ItineraryTemplate(
        **definition.model_dump(exclude={"days"}),
        id=template_id,
        days=days,
        day_count=len(days),
        distance_km=sum(day.distance_km for day in days),
        duration_min=sum(day.duration_min for day in days),
        road_preference=ROAD_PREFERENCE,
    )


async def fetch_legs(context: AppContext, stops_by_id: Mapping[str, list[PlanStop]]) -> list[Leg]:
    """Returns the legs of all templates in order, or approximate ones after `ROUTING_TIMEOUT_S`.

    Concurrent calls share one task, which continues after a timeout and fills the leg cache.
    """
    leg_points = [
        points
        for stops in stops_by_id.values()
        for points in list_leg_points([stop.waypoint for stop in stops])
    ]
    template_ids = tuple(stops_by_id)
    if (task := _routing_tasks.get(template_ids)) is None:
        task = asyncio.create_task(route_legs(context, leg_points, ROAD_PREFERENCE))
        task.add_done_callback(lambda _: _routing_tasks.pop(template_ids))
        _routing_tasks[template_ids] = task
    await asyncio.wait([task], timeout=ROUTING_TIMEOUT_S)
    return (task.result() if task.done() else build_unavailable_route(leg_points)).legs


async def build_templates(
    context: AppContext, definitions: Mapping[str, TemplateDefinition]
) -> list[ItineraryTemplate]:
    """Returns a template for each of `definitions` whose places are all stored and visible."""
    slugs = {slug for definition in definitions.values() for slug in definition.slugs}
    places = await fetch_places_by_slug(context, slugs)
    stops_by_id = {
        template_id: build_stops([places[slug] for slug in definition.slugs])
        for template_id, definition in definitions.items()
        if all(slug in places for slug in definition.slugs)
    }
    legs = iter(await fetch_legs(context, stops_by_id))
    return [
        build_template(template_id, definitions[template_id], stops, islice(legs, len(stops) - 1))
        for template_id, stops in stops_by_id.items()
    ]
