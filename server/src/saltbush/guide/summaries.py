"""Says what the guide understood of a trip, in the traveller's words."""

from collections.abc import Iterator

from saltbush.geo import State
from saltbush.guide.destinations import Destination
from saltbush.guide.intent import LocationRole
from saltbush.guide.plan_settings import find_base_town
from saltbush.guide.turn import Turn
from saltbush.guide.wording import format_distance, format_region, join_categories
from saltbush.places.columns import STATE_NAMES
from saltbush.places.regions import find_region
from saltbush.planning.formats import format_hours, join_words
from saltbush.planning.schemas import PlanRequest
from saltbush.routing.schemas import RoadPreference

DAY_COUNTS_WITH_VOWEL_SOUND = (8, 11, 18)


def format_state(state: State) -> str:
    return f"the {STATE_NAMES[state]}" if state in (State.NT, State.ACT) else STATE_NAMES[state]


def format_destination(destination: Destination) -> str:
    if destination.region:
        return format_region(destination.region)
    needs_article = destination.is_track and not destination.name.startswith("The ")
    return f"the {destination.name}" if needs_article else destination.name


def list_route_phrases(turn: Turn, request: PlanRequest) -> Iterator[str]:
    start = turn.find_destination(LocationRole.START) or find_base_town(turn)
    end = turn.find_destination(LocationRole.END)
    others = [each for each in turn.included_destinations if each not in (start, end)]
    if start:
        yield f"from {format_destination(start)}"
    if end:
        yield f"{'to' if start else 'ending at'} {format_destination(end)}"
    areas = [format_destination(each) for each in others if each.region]
    region = find_region(request.region_id or "")
    if region is None:
        areas += map(format_state, turn.intent.states)
    elif not (end and end.region):
        areas.append(format_region(region))
    if areas:
        yield f"through {join_words(areas)}"
    if tracks := [format_destination(each) for each in others if each.is_track]:
        yield f"along {join_words(tracks)}"
    if stops := [each.name for each in others if not each.region and not each.is_track]:
        yield f"via {join_words(stops)}"


def describe_route(turn: Turn, request: PlanRequest) -> str:
    """Returns a sentence such as "Here's a relaxed 3-day loop from Scone via Moonan Flat."."""
    article = "an" if request.day_count in DAY_COUNTS_WITH_VOWEL_SOUND else "a"
    opening = "a relaxed" if turn.intent.pace == "relaxed" else article
    noun = f"{request.day_count}-day {'loop' if request.is_loop else 'trip'}"
    return f"Here's {' '.join([opening, noun, *list_route_phrases(turn, request)])}."


def list_preference_phrases(turn: Turn, request: PlanRequest) -> Iterator[str]:
    intent = turn.intent
    if categories := [each for each in intent.list_categories() if each in request.categories]:
        yield f"favours {join_categories(categories)}"
    exclusions = [
        *(join_categories([category]) for category in intent.list_categories(is_excluded=True)),
        *map(format_destination, turn.list_destinations(LocationRole.EXCLUDED)),
        *map(format_state, intent.excluded_states),
    ]
    if exclusions:
        yield f"leaves out {join_words(exclusions)}"
    if intent.road_preference is RoadPreference.PREFER_SEALED:
        yield "keeps to sealed roads where it can"
    if intent.max_daily_drive_min or intent.pace == "fast":
        yield f"has up to {format_hours(request.max_daily_drive_min)} of driving a day"
    if intent.fuel_range_km:
        yield f"allows for a range of {format_distance(intent.fuel_range_km, turn.request.units)}"


def describe_preferences(turn: Turn, request: PlanRequest) -> str | None:
    phrases = list(list_preference_phrases(turn, request))
    return f"It {join_words(phrases)}." if phrases else None
