"""Where a question about places looks: around a place, in an area, or along a road."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import or_, true

from saltbush.context import AppContext
from saltbush.guide.areas import choose_region
from saltbush.guide.errors import ClarificationError
from saltbush.guide.gazetteer import IS_VISIBLE
from saltbush.guide.intent import LocationRole
from saltbush.guide.plan_settings import fetch_endpoint
from saltbush.guide.schedules import list_path
from saltbush.guide.summaries import format_destination, format_state
from saltbush.guide.turn import Turn
from saltbush.guide.wording import format_region
from saltbush.places.filters import Filter
from saltbush.places.models import Place
from saltbush.places.spatial import build_radius_filter, build_region_filter
from saltbush.planning.candidates import Candidate, Visit
from saltbush.planning.corridor import Match, fetch_matches, fetch_timed_line
from saltbush.planning.formats import join_words
from saltbush.routing.schemas import RoadPreference


@dataclass(frozen=True)
class SearchArea:
    """`label` completes a sentence: "near Marree". `matches` lie along a road, in driving order."""

    label: str
    place_filter: Filter
    centre: Candidate | None = None
    matches: Sequence[Match] = ()


async def fetch_path_matches(
    context: AppContext, path: Sequence[Visit], radius_km: float, *filters: Filter
) -> list[Match]:
    """Returns the places within `radius_km` of the roads along `path`, in driving order."""
    osrm = context.clients.routing.osrm[RoadPreference.ANY]
    # A route needs two points, and a rest day has one.
    is_single_point = len(path) == 1 and path[0].place.track is None
    points, minutes = await fetch_timed_line(osrm, [*path, *path] if is_single_point else path)
    matches = await fetch_matches(context, points, minutes, radius_km, IS_VISIBLE, *filters)
    return sorted(matches, key=lambda match: match.measure)


async def resolve_search_area(
    turn: Turn, subject: Filter, *, radius_km: float, corridor_km: float
) -> SearchArea:
    """`radius_km` applies around a place, and `corridor_km` on each side of a road."""

    async def search_roads(label: str, *paths: Sequence[Visit]) -> SearchArea:
        matches = [
            match
            for path in paths
            for match in await fetch_path_matches(turn.context, path, corridor_km, subject)
        ]
        return SearchArea(label, Place.id.in_([each.item.id for each in matches]), matches=matches)

    intent, destinations = turn.intent, turn.included_destinations
    start, end = turn.find_destination(LocationRole.START), turn.find_destination(LocationRole.END)
    if start and end:
        path = [Visit(await fetch_endpoint(turn, each)) for each in (start, end)]
        return await search_roads(f"between {start.name} and {end.name}", path)
    if named := next((each for each in destinations if each.places), None):
        if named.is_track:
            paths = [[Visit(section)] for section in named.places]
            return await search_roads(f"along {format_destination(named)}", *paths)
        centre = named.places[0]
        return SearchArea(f"near {named.name}", build_radius_filter(centre, radius_km), centre)
    regions = [each.region for each in destinations if each.region]
    if not regions and intent.states and intent.directions:
        regions = list(filter(None, [choose_region(intent, origin=None, day_count=1)]))
    if regions:
        label = f"in {join_words(map(format_region, regions))}"
        return SearchArea(label, or_(*map(build_region_filter, regions)))
    if intent.states:
        label = f"in {join_words(map(format_state, intent.states))}"
        return SearchArea(label, Place.state.in_(intent.states))
    if turn.schedule:
        label = "near this trip" if intent.day_number is None else "near that day's route"
        return await search_roads(label, list_path(turn.schedule, intent.day_number))
    if intent.is_anywhere:
        return SearchArea("around Australia", true())
    replies = ["Flinders Ranges", "Victorian High Country", "The Kimberley"]
    raise ClarificationError("area", "Which town, region or state shall I look around?", replies)
