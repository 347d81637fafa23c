"""Builds itinerary templates from their definitions, the stored places and the routed legs."""

import asyncio
from collections.abc import Collection, Iterable, Mapping, Sequence
from itertools import islice

from saltbush.catalogue.schemas import ItineraryTemplate
from saltbush.catalogue.templates import (
    DayDefinition,
    TemplateDefinition,
    load_template_definitions,
)
from saltbush.context import AppContext
from saltbush.places.models import Place
from saltbush.places.schemas import PlaceRead
from saltbush.places.visibility import select_visible_places
from saltbush.planning.schemas import PlanDay, PlanStop
from saltbush.planning.waypoints import build_waypoint
from saltbush.routing.schemas import Leg, RoadPreference
from saltbush.routing.service import list_leg_points, route_legs

ROAD_PREFERENCE = RoadPreference.ANY

_running_builds: set[asyncio.Task[list[ItineraryTemplate]]] = set()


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
    # One call routes every template, because each call checks the data versions.
    leg_points = [
        points
        for stops in stops_by_id.values()
        for points in list_leg_points([stop.waypoint for stop in stops])
    ]
    legs = iter((await route_legs(context, leg_points, ROAD_PREFERENCE)).legs)
    return [
        build_template(template_id, definitions[template_id], stops, islice(legs, len(stops) - 1))
        for template_id, stops in stops_by_id.items()
    ]


async def build_all_templates(context: AppContext) -> list[ItineraryTemplate]:
    """Concurrent calls share one build, because on a cold leg cache each would route every leg."""
    if not _running_builds:
        build = asyncio.create_task(build_templates(context, load_template_definitions()))
        build.add_done_callback(_running_builds.discard)
        _running_builds.add(build)
    [build] = _running_builds
    return await asyncio.shield(build)
