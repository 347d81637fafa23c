"""Runs the planner, and turns its plan into a reply with a proposal."""

from collections.abc import Iterator, Sequence
from math import ceil

from saltbush.context import AppContext
from saltbush.geo import measure_distance_km
from saltbush.guide.errors import ClarificationError
from saltbush.guide.intent import IntentKind, LocationRole
from saltbush.guide.schedules import list_overnight_places, list_places, load_schedule
from saltbush.guide.schemas import GuideReply, Proposal, ProposalSettings
from saltbush.guide.summaries import describe_longest_fuel_gap, format_state
from saltbush.guide.turn import Turn
from saltbush.guide.wording import (
    describe_start_date,
    describe_unsupported_interests,
    format_distance,
    format_region,
    join_sentences,
    qualify_noun,
)
from saltbush.places.filters import FACILITY_FIELDS
from saltbush.places.schemas import Facility
from saltbush.planning.constraints import avoids_tracks
from saltbush.planning.errors import (
    ClosedAreaError,
    DailyLimitTooLowError,
    NoPlacesError,
    PlanError,
    TooFewDaysError,
)
from saltbush.planning.formats import format_count, format_hours, join_words
from saltbush.planning.matrix import fetch_legs_between
from saltbush.planning.schedule import Schedule
from saltbush.planning.schemas import MAX_NOTE_COUNT, MAX_PLAN_DAY_COUNT, Plan
from saltbush.planning.service import plan_trip
from saltbush.routing.schemas import RoadPreference

MIN_NOTED_UNSEALED_KM = 10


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


def convert_plan_error(error: PlanError) -> ClarificationError:
    """Turns the planner's refusal into a question whose quick replies resolve it."""
    if isinstance(error, TooFewDaysError):
        replies = [f"Make it {error.required_day_count} days", "Drive up to 10 hours a day"]
        return ClarificationError(
            "length",
            f"{error.reason} More days, or longer ones?",
            replies if error.required_day_count <= MAX_PLAN_DAY_COUNT else replies[1:],
        )
    if isinstance(error, DailyLimitTooLowError):
        hours = format_count(ceil(error.required_daily_drive_min / 60), "hour")
        question = f"{error.reason} Is a day with {hours} of driving all right?"
        return ClarificationError("length", question, [f"Drive up to {hours} a day"])
    if isinstance(error, ClosedAreaError):
        return ClarificationError("area", f"{error.reason} Which other month could you go?")
    return ClarificationError("other", f"{error.reason} What would you like to try instead?")


def check_excluded_areas(turn: Turn, schedule: Schedule) -> None:
    """The planner cannot route around an area, so a plan that stops in one is withheld."""
    places = list_places(schedule)
    names = [
        format_state(each.state) for each in places if each.state in turn.intent.excluded_states
    ]
    for destination in turn.list_destinations(LocationRole.EXCLUDED):
        region = destination.region
        if region and any(measure_distance_km(region, each) <= region.radius_km for each in places):
            names.append(format_region(region))
    if names:
        question = (
            f"I couldn't keep that trip out of {join_words(names)}. Which town shall I go via?"
        )
        raise ClarificationError("area", question)


def list_notes(
    turn: Turn, plan: Plan, schedule: Schedule, settings: ProposalSettings
) -> Iterator[str]:
    """Yields a note for each way in which `plan` falls short of the request."""
    request = settings.request
    places = {stop.place.id: stop.place for day in plan.days for stop in day.stops}
    if rejected_count := len(turn.verification.rejections):
        yield f"Left out {format_count(rejected_count, 'place')} that couldn't be verified."
    if unused_names := [each.name for each in turn.verification.places if each.id not in places]:
        yield f"There wasn't room for {join_words(unused_names)}."
    rough_names = [
        place.base_name
        for place in list_places(schedule)
        if place.track or places[place.id].facilities.requires_four_wheel_drive
    ]
    if rough_names and request.road_preference is RoadPreference.PREFER_SEALED:
        yield f"{join_words(rough_names)} may not suit a 2WD or a van. Check before you go."
    fields = [FACILITY_FIELDS[facility] for facility in settings.camp_facilities]
    if lacking_names := [
        place.name
        for place in list_overnight_places(schedule)
        if not all(getattr(places[place.id].facilities, field) for field in fields)
    ]:
        camp = qualify_noun("camp", settings.camp_facilities)
        yield f"We have no record of a {camp} at {join_words(lacking_names, 'or')}."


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
    notes = [*list_notes(turn, plan, schedule, settings), *plan.notes]
    unsealed_km = sum(leg.unsealed_km for leg in legs)
    if (
        plan.road_preference is RoadPreference.PREFER_SEALED
        and unsealed_km >= MIN_NOTED_UNSEALED_KM
    ):
        distance = format_distance(unsealed_km, turn.request.units)
        notes.append(f"{distance} of this trip is still unsealed. Check it suits your vehicle.")
    for day_number, drive_min in enumerate(schedule.list_daily_drive_min(legs), start=1):
        if drive_min > settings.request.max_daily_drive_min:
            notes.append(f"Day {day_number} is a long one: {format_hours(drive_min)} of driving.")
    proposal = Proposal(
        **dict(plan) | {"notes": notes[:MAX_NOTE_COUNT]},
        settings=settings,
        unsealed_km=round(unsealed_km, 2),
        unrecorded_km=round(sum(leg.unrecorded_km for leg in legs), 2),
    )
    is_new_trip = turn.intent.kind is IntentKind.PLAN
    reply = join_sentences(
        *sentences,
        describe_unsupported_interests(turn.intent),
        describe_start_date(turn.intent, settings.request.start_date),
        describe_longest_fuel_gap(schedule, legs, turn.request.units) if is_new_trip else None,
    )
    return GuideReply(reply=reply, proposal=proposal, quick_replies=list_quick_replies(settings))
