"""Revises the current proposal, changing only what the user asked for."""

from saltbush.guide import schedules
from saltbush.guide.areas import fetch_main_place
from saltbush.guide.intent import LocationRole, Revision
from saltbush.guide.new_trips import answer_new_trip
from saltbush.guide.plan_settings import add_vias, apply_turn, update_request, validate_day_count
from saltbush.guide.replanning import answer_with_new_plan
from saltbush.guide.schemas import CurrentProposal, GuideReply, ProposalSettings
from saltbush.guide.stop_edits import answer_with_edits, list_stops_in
from saltbush.guide.turn import Turn
from saltbush.planning.closures import list_closures
from saltbush.planning.schedule import Schedule

REPLANNED_REVISIONS = {Revision.LESS_DRIVING, Revision.MORE_DRIVING, Revision.ALTERNATIVE}


def is_relocation(turn: Turn, schedule: Schedule) -> bool:
    """Returns whether the message moves the whole trip, as in "what about Tasmania instead?"."""
    if Revision.RELOCATE not in turn.intent.revisions:
        return False
    regions = [each for each in turn.included_destinations if each.region]
    return bool(turn.intent.states) or any(not list_stops_in(each, schedule) for each in regions)


def needs_new_plan(turn: Turn, before: ProposalSettings, after: ProposalSettings) -> bool:
    fields = {"day_count", "states", "is_loop", "max_daily_drive_min", "road_preference"}
    return (
        before.request.model_dump(include=fields) != after.request.model_dump(include=fields)
        or list_closures(before.request) != list_closures(after.request)
        or bool(turn.list_destinations(LocationRole.START, LocationRole.END))
        or any(each.region for each in turn.list_destinations(LocationRole.EXCLUDED))
        or not REPLANNED_REVISIONS.isdisjoint(turn.intent.revisions)
    )


async def answer_revision(turn: Turn, current: CurrentProposal, schedule: Schedule) -> GuideReply:
    intent = turn.intent
    day_count = intent.day_count
    if day_count is None:
        day_count = len(current.days) + intent.added_day_count
    settings = update_request(current.settings, day_count=validate_day_count(day_count))
    if is_relocation(turn, schedule):
        base = update_request(settings, start_place_id=None, end_place_id=None, via_place_ids=[])
        return await answer_new_trip(turn, base)

    settings = await apply_turn(turn, settings)
    visited_states = {place.state for place in schedules.list_places(schedule)}
    states = (visited_states | set(intent.states)) - set(intent.excluded_states)
    if states != visited_states:
        settings = update_request(settings, states=sorted(states), region_id=None)
    if not needs_new_plan(turn, current.settings, settings):
        return await answer_with_edits(turn, schedule, settings)
    regions = [each.region for each in turn.included_destinations if each.region]
    sights = [await fetch_main_place(turn.context, each, is_endpoint=False) for each in regions]
    return await answer_with_new_plan(turn, current, schedule, add_vias(settings, sights))
