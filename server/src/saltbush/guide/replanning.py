"""Revisions that need the planner again. They keep the trip's ends and sights where those fit."""

from collections.abc import Iterator
from contextlib import suppress

from saltbush.guide.errors import ClarificationError
from saltbush.guide.intent import Revision
from saltbush.guide.interpreter.quantities import clamp_daily_drive_min
from saltbush.guide.new_trips import apply_camp_facilities
from saltbush.guide.plan_settings import add_vias, update_request
from saltbush.guide.proposals import build_proposal_reply, run_planner
from saltbush.guide.schedules import list_places
from saltbush.guide.schemas import CurrentProposal, GuideReply, ProposalSettings
from saltbush.guide.summaries import describe_preferences
from saltbush.guide.turn import Turn
from saltbush.places.models import Place
from saltbush.places.schemas import Category
from saltbush.planning.candidates import OVERNIGHT_CATEGORIES, Candidate, fetch_candidates
from saltbush.planning.constraints import resolve_constraints
from saltbush.planning.errors import PlanError
from saltbush.planning.formats import format_count, format_hours, join_words
from saltbush.planning.schedule import Schedule
from saltbush.planning.schemas import SEED_COUNT, Plan

LESS_DRIVING_FACTOR = 0.75
MORE_DRIVING_FACTOR = 1.4
MAX_NAMED_LOSS_COUNT = 3
ALTERNATIVE_SEED_COUNT = 2


def apply_driving_change(
    turn: Turn, current: CurrentProposal, settings: ProposalSettings
) -> ProposalSettings:
    if turn.intent.max_daily_drive_min:
        return settings
    limit_min: float = current.settings.request.max_daily_drive_min
    if Revision.LESS_DRIVING in turn.intent.revisions:
        longest_min = max(day.duration_min for day in current.days)
        limit_min = LESS_DRIVING_FACTOR * min(limit_min, longest_min)
        settings = settings.model_copy(update={"is_daily_limit_fixed": True})
    elif Revision.MORE_DRIVING in turn.intent.revisions:
        limit_min *= MORE_DRIVING_FACTOR
    else:
        return settings
    return update_request(settings, max_daily_drive_min=clamp_daily_drive_min(limit_min))


def keep_endpoints(settings: ProposalSettings, schedule: Schedule) -> ProposalSettings:
    """Fixes each end that the planner chose and the user has not changed."""
    request = settings.request
    start, end = schedule.start.place, schedule.visits[-1].place
    if request.start_place_id is None and start.id not in request.excluded_place_ids:
        settings = update_request(settings, start_place_id=start.id)
    is_end_open = request.end_place_id is None and not request.is_loop
    if is_end_open and end != start and end.id not in request.excluded_place_ids:
        settings = update_request(settings, end_place_id=end.id)
    return settings


async def fetch_sights(
    turn: Turn, settings: ProposalSettings, schedule: Schedule
) -> list[Candidate]:
    """Returns the trip's sights that `settings` still allows, most important first."""
    constraints = await resolve_constraints(turn.context, settings.request, is_premium=True)
    return await fetch_candidates(
        turn.context,
        constraints.sight_filter,
        Place.id.in_([place.id for place in list_places(schedule)]),
        Place.category.not_in(OVERNIGHT_CATEGORIES),
    )


async def plan_closest_trip(turn: Turn, settings: ProposalSettings, schedule: Schedule) -> Plan:
    """Tries to keep all the sights, then the better half, then only the ends, then nothing."""
    sights = [*turn.verification.places, *await fetch_sights(turn, settings, schedule)]
    with_endpoints = keep_endpoints(settings, schedule)
    # The same sights would take the same driving, only split differently.
    keeps_all = Revision.LESS_DRIVING not in turn.intent.revisions
    for count in dict.fromkeys([len(sights)] * keeps_all + [len(sights) // 2, 0]):
        with suppress(PlanError):
            return await run_planner(turn.context, add_vias(with_endpoints, sights[:count]))
    return await run_planner(turn.context, settings)


async def plan_alternative(
    turn: Turn, settings: ProposalSettings, schedule: Schedule
) -> tuple[Plan, ProposalSettings]:
    current_ids = {place.id for place in list_places(schedule)}
    for _ in range(ALTERNATIVE_SEED_COUNT):
        settings = update_request(settings, seed=(settings.request.seed + 1) % SEED_COUNT)
        plan = await run_planner(turn.context, settings)
        if {stop.place.id for day in plan.days for stop in day.stops} != current_ids:
            return plan, settings
    question = "I keep arriving at the same trip here. What could we change?"
    raise ClarificationError("other", question, ["Add a day", "More driving"])


def list_changes(current: CurrentProposal, schedule: Schedule, plan: Plan) -> Iterator[str]:
    places = [stop.place for day in plan.days for stop in day.stops]
    start, end = places[0], places[-1]
    if len(plan.days) != len(current.days):
        yield f"It's now {format_count(len(plan.days), 'day')}."
    if (start.id, end.id) != (schedule.start.place.id, schedule.visits[-1].place.id):
        ending = "and back" if start.id == end.id else f"to {end.name}"
        yield f"It now runs from {start.name} {ending}."
    longest = format_hours(max(day.duration_min for day in plan.days))
    previous_longest = format_hours(max(day.duration_min for day in current.days))
    if longest != previous_longest:
        yield f"The longest day's travel is {longest}, where it was {previous_longest}."


def describe_lost_sights(schedule: Schedule, plan: Plan) -> str:
    kept_ids = {stop.place.id for day in plan.days for stop in day.stops}
    names = [
        place.name
        for place in list_places(schedule)
        if place.id not in kept_ids and place.category not in {*OVERNIGHT_CATEGORIES, Category.FUEL}
    ]
    if len(names) > MAX_NAMED_LOSS_COUNT:
        return f"That meant dropping {len(names)} of the sights."
    return f"That meant dropping {join_words(names)}." if names else "All the sights are still in."


async def answer_with_new_plan(
    turn: Turn, current: CurrentProposal, schedule: Schedule, settings: ProposalSettings
) -> GuideReply:
    settings = apply_driving_change(turn, current, settings)
    is_alternative = Revision.ALTERNATIVE in turn.intent.revisions
    if is_alternative:
        plan, settings = await plan_alternative(turn, settings, schedule)
    else:
        plan = await plan_closest_trip(turn, settings, schedule)
    plan = await apply_camp_facilities(turn, plan, settings)
    sentences = [
        "Here's another way to do it." if is_alternative else "I've reworked the trip.",
        describe_preferences(turn, settings.request),
        *list_changes(current, schedule, plan),
        None if is_alternative else describe_lost_sights(schedule, plan),
    ]
    return await build_proposal_reply(turn, plan, settings, sentences)
