"""Applies an interpreted message to the planner's request."""

from collections.abc import Iterable
from typing import Any

from saltbush.geo import State
from saltbush.guide.areas import choose_region, fetch_main_place
from saltbush.guide.destinations import Destination
from saltbush.guide.errors import ClarificationError
from saltbush.guide.intent import Intent, LocationRole, Pace
from saltbush.guide.schemas import ProposalSettings
from saltbush.guide.start_dates import get_today, resolve_start_date
from saltbush.guide.turn import Turn
from saltbush.places.schemas import Category, Facility
from saltbush.places.spatial import build_region_filter
from saltbush.planning.candidates import Candidate, fetch_candidates
from saltbush.planning.schemas import (
    MAX_EXCLUDED_PLACE_COUNT,
    MAX_PLAN_DAY_COUNT,
    MAX_VIA_COUNT,
    PlanRequest,
)

DAILY_DRIVE_MIN_BY_PACE: dict[Pace | None, int] = {"relaxed": 180, "fast": 480}
# "A weekend from Perth" is expected to come home.
MAX_DEFAULT_LOOP_DAY_COUNT = 3
# A trip "to" a larger region tours it, and the planner chooses where it ends.
MAX_ENDPOINT_REGION_RADIUS_KM = 100


def merge_items[Item](
    current: Iterable[Item], added: Iterable[Item], removed: Iterable[Item] = ()
) -> list[Item]:
    removed_items = set(removed)
    return [item for item in dict.fromkeys([*added, *current]) if item not in removed_items]


def update_request(settings: ProposalSettings, **fields: object) -> ProposalSettings:
    request = PlanRequest.model_validate(settings.request.model_dump() | fields)
    return settings.model_copy(update={"request": request})


def add_vias(settings: ProposalSettings, places: Iterable[Candidate]) -> ProposalSettings:
    request = settings.request
    ids = merge_items(
        (each.id for each in places), request.via_place_ids, request.excluded_place_ids
    )
    return update_request(settings, via_place_ids=ids[:MAX_VIA_COUNT])


def validate_day_count(day_count: int) -> int:
    if not 1 <= day_count <= MAX_PLAN_DAY_COUNT:
        question = (
            f"I can plan from 1 to {MAX_PLAN_DAY_COUNT} days at a time. How many shall I plan?"
        )
        raise ClarificationError("length", question, ["A weekend", "A fortnight", "30 days"])
    return day_count


async def fetch_endpoint(turn: Turn, destination: Destination) -> Candidate:
    if destination.region:
        return await fetch_main_place(turn.context, destination.region, is_endpoint=True)
    return destination.places[0]


def find_base_town(turn: Turn) -> Destination | None:
    """Returns the town of "a weekend around Mudgee" or "a Dubbo loop", where a loop starts."""
    if turn.list_destinations(LocationRole.START, LocationRole.END):
        return None
    towns = [
        destination
        for destination in turn.included_destinations
        if destination.places and destination.places[0].category is Category.TOWN
    ]
    is_base = len(towns) == 1 and (towns[0].role is not LocationRole.VIA or turn.intent.is_loop)
    return towns[0] if is_base and towns[0] is turn.included_destinations[0] else None


async def apply_endpoints(turn: Turn, settings: ProposalSettings) -> ProposalSettings:
    fields: dict[str, Any] = {}
    if turn.intent.is_loop is not None:
        fields |= {"is_loop": turn.intent.is_loop, "end_place_id": None}
    if start := turn.find_destination(LocationRole.START):
        fields["start_place_id"] = (await fetch_endpoint(turn, start)).id
    if end := turn.find_destination(LocationRole.END):
        is_toured = end.region and end.region.radius_km > MAX_ENDPOINT_REGION_RADIUS_KM
        end_id = None if is_toured else (await fetch_endpoint(turn, end)).id
        fields |= {"is_loop": False, "end_place_id": end_id}
    return update_request(settings, **fields)


async def apply_area(turn: Turn, settings: ProposalSettings) -> ProposalSettings:
    """Sets the states and region. The planner takes one region, so others become required stops."""
    intent = turn.intent
    if base := find_base_town(turn):
        is_loop = intent.is_loop is not False
        settings = update_request(settings, start_place_id=base.places[0].id, is_loop=is_loop)
    start = base or turn.find_destination(LocationRole.START)
    is_short = settings.request.day_count <= MAX_DEFAULT_LOOP_DAY_COUNT
    if (
        start
        and is_short
        and intent.is_loop is None
        and not turn.find_destination(LocationRole.END)
    ):
        settings = update_request(settings, is_loop=True)
    targets = [each for each in turn.included_destinations if each is not start]
    regions = list({each.region.id: each.region for each in targets if each.region}.values())
    region = None
    if len(regions) == 1 and set(intent.states) <= set(regions[0].states):
        region = regions[0]
    elif regions:
        sights = [await fetch_main_place(turn.context, each, is_endpoint=False) for each in regions]
        settings = add_vias(settings, sights)
    elif not targets and len(intent.states) <= 1:
        region = choose_region(
            intent, start.position if start else None, settings.request.day_count
        )
    is_open = intent.excluded_states and not turn.included_destinations
    states = merge_items([], intent.states or (State if is_open else []), intent.excluded_states)
    return update_request(settings, states=states, region_id=region.id if region else None)


async def apply_places(turn: Turn, settings: ProposalSettings) -> ProposalSettings:
    """Records the required and the excluded places."""
    required = [
        place.id
        for destination in turn.included_destinations
        for place in destination.places
        if destination.is_track or destination.role not in (LocationRole.START, LocationRole.END)
    ]
    excluded = []
    for destination in turn.list_destinations(LocationRole.EXCLUDED):
        places = destination.places
        if destination.region:
            is_inside = build_region_filter(destination.region)
            places = await fetch_candidates(turn.context, is_inside, limit=MAX_EXCLUDED_PLACE_COUNT)
        excluded += [place.id for place in places if place.id not in required]
    request = settings.request
    excluded_ids = merge_items(request.excluded_place_ids, excluded, required)
    return update_request(
        settings,
        via_place_ids=merge_items(request.via_place_ids, required, excluded)[:MAX_VIA_COUNT],
        excluded_place_ids=excluded_ids[:MAX_EXCLUDED_PLACE_COUNT],
        start_place_id=None if request.start_place_id in excluded else request.start_place_id,
        end_place_id=None if request.end_place_id in excluded else request.end_place_id,
    )


def apply_preferences(turn: Turn, settings: ProposalSettings) -> ProposalSettings:
    intent, request = turn.intent, settings.request
    excluded = [
        each.category for each in intent.interests if each.is_excluded and each.day_number is None
    ]
    included = merge_items([], intent.list_categories(), [Category.FUEL])
    daily_drive_min = intent.max_daily_drive_min or DAILY_DRIVE_MIN_BY_PACE.get(intent.pace)
    is_limit_fixed = settings.is_daily_limit_fixed or bool(intent.max_daily_drive_min)
    facilities = merge_items(settings.camp_facilities, intent.facilities, [Facility.DIESEL])
    settings = settings.model_copy(
        update={"is_daily_limit_fixed": is_limit_fixed, "camp_facilities": facilities}
    )
    # An earlier interest in tracks would override a new preference for sealed roads.
    outdated = [Category.TRACK] if intent.road_preference == "preferSealed" else []
    return update_request(
        settings,
        categories=merge_items(merge_items(request.categories, [], excluded + outdated), included),
        excluded_categories=merge_items(request.excluded_categories, excluded, included),
        road_preference=intent.road_preference or request.road_preference,
        max_daily_drive_min=daily_drive_min or request.max_daily_drive_min,
        fuel_range_km=intent.fuel_range_km or request.fuel_range_km,
    )


def apply_start_date(intent: Intent, settings: ProposalSettings) -> ProposalSettings:
    if intent.start_month is None:
        return settings
    start_date = resolve_start_date(intent.start_month, intent.start_day_of_month, get_today())
    settings = update_request(settings, start_date=start_date)
    return settings.model_copy(update={"is_start_date_exact": bool(intent.start_day_of_month)})


async def apply_turn(turn: Turn, settings: ProposalSettings) -> ProposalSettings:
    """Applies everything but the length and the area."""
    settings = apply_start_date(turn.intent, apply_preferences(turn, settings))
    return await apply_endpoints(turn, await apply_places(turn, settings))
