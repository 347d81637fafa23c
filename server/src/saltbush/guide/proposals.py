"""Runs the planner, and turns its plan into a reply with a proposal."""

from collections.abc import Sequence

from saltbush.context import AppContext
from saltbush.guide.errors import ClarificationError
from saltbush.guide.fuel_advice import describe_longest_fuel_gap
from saltbush.guide.intent import IntentKind, LocationRole
from saltbush.guide.proposal_notes import list_place_notes, list_road_notes
from saltbush.guide.schedules import list_places, load_schedule
from saltbush.guide.schemas import GuideReply, Proposal, ProposalSettings
from saltbush.guide.summaries import format_state
from saltbush.guide.turn import Turn
from saltbush.guide.wording import (
    describe_start_date,
    describe_unsupported_interests,
    format_region,
    join_sentences,
)
from saltbush.places.schemas import Facility
from saltbush.planning.constraints import avoids_tracks
from saltbush.planning.errors import (
    NoPlacesError,
)
from saltbush.planning.formats import join_words
from saltbush.planning.matrix import fetch_legs_between
from saltbush.planning.schedule import Schedule
from saltbush.planning.schemas import MAX_NOTE_COUNT, Plan
from saltbush.planning.service import plan_trip


async def run_planner(context: AppContext, settings: ProposalSettings) -> Plan:
    is_fixed = settings.is_daily_limit_fixed
    return await plan_trip(
        context, settings.request, is_premium=True, is_daily_limit_fixed=is_fixed
    )


async def load_plan_schedule(context: AppContext, plan: Plan) -> Schedule:
    schedule = await load_schedule(context, plan.days)
    if schedule is None:
        raise NoPlacesError
    return schedule


def check_excluded_areas(turn: Turn, schedule: Schedule) -> None:
    """The planner cannot route around an area, so a plan that stops in one is withheld."""
    places = list_places(schedule)
    names = [
        format_state(each.state) for each in places if each.state in turn.intent.excluded_states
    ]
    for destination in turn.list_destinations(LocationRole.EXCLUDED):
        region = destination.region
        if region and any(each.is_in_region(region) for each in places):
            names.append(format_region(region))
    if names:
        question = (
            f"I couldn't keep that trip out of {join_words(names)}. Which town shall I go via?"
        )
        raise ClarificationError("area", question)


def list_quick_replies(settings: ProposalSettings) -> list[str]:
    return [
        "Add a lookout" if avoids_tracks(settings.request) else "More 4WD tracks",
        "Add a swim",
        *([] if Facility.FREE in settings.camp_facilities else ["Free camps"]),
        "Less driving",
        "Somewhere quiet",
        "Try another",
    ]


async def build_proposal_reply(
    turn: Turn, plan: Plan, settings: ProposalSettings, sentences: Sequence[str | None]
) -> GuideReply:
    schedule = await load_plan_schedule(turn.context, plan)
    check_excluded_areas(turn, schedule)
    legs = await fetch_legs_between(turn.context, schedule.visits, plan.road_preference)
    notes = [
        *list_place_notes(turn, plan, schedule, settings),
        *plan.notes,
        *list_road_notes(turn, settings.request, schedule, legs),
    ]
    proposal = Proposal(
        **dict(plan) | {"notes": notes[:MAX_NOTE_COUNT]},
        settings=settings,
        unsealed_km=round(sum(leg.unsealed_km for leg in legs), 2),
        unrecorded_km=round(sum(leg.unrecorded_km for leg in legs), 2),
    )
    is_new_trip = turn.intent.kind is IntentKind.PLAN
    reply = join_sentences(
        *sentences,
        describe_unsupported_interests(turn.intent),
        describe_start_date(turn.intent, settings.request.start_date),
        await describe_longest_fuel_gap(turn, schedule, legs) if is_new_trip else None,
    )
    return GuideReply(reply=reply, proposal=proposal, quick_replies=list_quick_replies(settings))
