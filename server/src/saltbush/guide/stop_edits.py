"""Revisions that edit single stops and days, without running the planner."""

from saltbush.geo import measure_distance_km
from saltbush.guide import schedules
from saltbush.guide.areas import fetch_main_place
from saltbush.guide.destinations import Destination
from saltbush.guide.errors import ClarificationError
from saltbush.guide.intent import LAST_DAY_NUMBER, LocationRole, Revision
from saltbush.guide.plan_settings import update_request, validate_day_count
from saltbush.guide.proposals import build_proposal_reply, list_quick_replies
from saltbush.guide.schedule_editor import ScheduleEditor
from saltbush.guide.schemas import GuideReply, ProposalSettings
from saltbush.guide.turn import Turn
from saltbush.guide.wording import (
    describe_start_date,
    describe_unsupported_interests,
    join_categories,
    join_sentences,
    qualify_noun,
)
from saltbush.places.models import Place
from saltbush.places.schemas import Category
from saltbush.places.spatial import build_radius_filter
from saltbush.planning.candidates import OVERNIGHT_CATEGORIES, Candidate
from saltbush.planning.constraints import resolve_constraints
from saltbush.planning.schedule import Schedule

NEAR_RADIUS_KM = 50


def list_stops_in(destination: Destination, schedule: Schedule) -> list[Candidate]:
    region = destination.region
    return [
        place
        for place in schedules.list_places(schedule)
        if place in destination.places or (region and place.is_in_region(region))
    ]


def find_day_index(turn: Turn, schedule: Schedule, question: str) -> int:
    """Returns the day that the message names by its number or by a stop, or else asks."""
    if turn.intent.day_number is not None:
        return schedules.get_day_index(schedule, turn.intent.day_number)
    for destination in turn.included_destinations:
        if stops := list_stops_in(destination, schedule):
            return schedules.find_day_index(schedule, stops[0])
    replies = [f"Day {index + 1}" for index in range(len(schedule.days))]
    raise ClarificationError("day", question, replies)


def edit_days(turn: Turn, editor: ScheduleEditor) -> None:
    revisions, days = turn.intent.revisions, list(editor.schedule.days)
    if Revision.ADD_REST_DAY in revisions:
        index = find_day_index(turn, editor.schedule, "After which day would you like to rest?")
        camp = editor.schedule.day_paths[index][-1].place
        days.insert(index + 1, [])
        editor.sentences.append(f"Added a rest day at {camp.name}.")
    elif Revision.REMOVE_DAY in revisions:
        index = find_day_index(turn, editor.schedule, "Which day shall I drop?")
        del days[index]
        editor.sentences.append(f"Dropped day {index + 1} and its stops.")
    validate_day_count(len(days))
    editor.schedule = Schedule(editor.schedule.start, days)
    if Revision.REVERSE in revisions:
        editor.schedule = schedules.reverse_schedule(editor.schedule)
        editor.sentences.append("It now runs the other way, with the same stops.")


async def set_overnight_stop(
    editor: ScheduleEditor, place: Candidate, day_number: int | None
) -> None:
    """Replaces the night of `day_number`, or else the night nearest to `place`."""
    nights = schedules.list_overnight_places(editor.schedule)
    if day_number is not None:
        is_last = day_number == LAST_DAY_NUMBER
        day_end = schedules.list_path(editor.schedule, day_number)[-1].place
        nights = nights[-1:] if is_last else [day_end]
    if not nights or place in nights or place.category not in OVERNIGHT_CATEGORIES:
        await editor.add_place(place, None if place in nights else day_number)
    else:
        await editor.swap_place(
            min(nights, key=lambda each: measure_distance_km(each, place)), place
        )


async def edit_named_stops(turn: Turn, editor: ScheduleEditor) -> None:
    removed = [
        place for each in turn.list_destinations(LocationRole.EXCLUDED) for place in each.places
    ]
    # In "add a swim near Scone" and "a rest day at Scone", the name is not a stop to add.
    is_rest_day = Revision.ADD_REST_DAY in turn.intent.revisions
    additions = [
        each
        for each in turn.included_destinations
        if not (each.role is LocationRole.NEAR and turn.intent.list_categories())
        and not (is_rest_day and list_stops_in(each, editor.schedule))
    ]
    for destination in additions:
        day_number, places = destination.location.day_number, destination.places
        if destination.region:
            places = [await fetch_main_place(turn.context, destination.region, is_endpoint=False)]
        day_ends = [editor.schedule.start, *(day[-1] for day in editor.schedule.days if day)]
        replaced = next((visit.place for visit in day_ends if visit.place in removed), None)
        if replaced and places[0].category in OVERNIGHT_CATEGORIES:
            removed.remove(replaced)
            await editor.swap_place(replaced, places[0])
        elif destination.role is LocationRole.OVERNIGHT:
            await set_overnight_stop(editor, places[0], day_number)
        else:
            for place in places:
                await editor.add_place(place, day_number)
    await editor.remove_places(removed)


async def edit_categories(turn: Turn, editor: ScheduleEditor) -> None:
    filters = [
        build_radius_filter(each.position, each.region.radius_km if each.region else NEAR_RADIUS_KM)
        for each in turn.list_destinations(LocationRole.NEAR)
    ]
    for interest in sorted(turn.intent.interests, key=lambda each: not each.is_excluded):
        category, day_number = interest.category, interest.day_number
        if interest.is_excluded:
            path = schedules.list_path(editor.schedule, day_number)
            visits = path[1:-1] if day_number is None else path[1:]
            places = [visit.place for visit in visits if visit.place.category is category]
            if not places:
                editor.sentences.append(f"There are no {join_categories([category])} to drop.")
            await editor.remove_places(places)
        elif not (category is Category.CAMPSITE and turn.intent.facilities):
            suggested_ids = [
                place.id
                for place in turn.verification.places
                if place.category is category and place not in editor.places
            ]
            suggestion_filters = [Place.id.in_(suggested_ids)] if suggested_ids else []
            await editor.add_category(category, day_number, *filters, *suggestion_filters)


async def edit_camps(turn: Turn, editor: ScheduleEditor, settings: ProposalSettings) -> None:
    if set(turn.intent.facilities).isdisjoint(settings.camp_facilities):
        return
    schedule = editor.schedule
    await editor.require_camp_facilities(settings.camp_facilities, turn.intent.day_number)
    if editor.schedule == schedule:
        camps = qualify_noun("camps", settings.camp_facilities)
        editor.sentences.append(f"I know of no other {camps} near this route.")


def record_edits(settings: ProposalSettings, schedule: Schedule) -> ProposalSettings:
    """Drops the requirements that the edits removed, so that a later plan does not restore them."""
    request = settings.request
    ids = {place.id for place in schedules.list_places(schedule)}
    start, end = schedule.start.place, schedule.visits[-1].place
    has_fixed_end = bool(request.start_place_id or request.end_place_id)
    return update_request(
        settings,
        day_count=len(schedule.days),
        via_place_ids=[place_id for place_id in request.via_place_ids if place_id in ids],
        start_place_id=start.id if has_fixed_end else None,
        end_place_id=end.id
        if end.id in (request.start_place_id, request.end_place_id) and end != start
        else None,
        is_loop=start == end,
    )


async def answer_with_edits(
    turn: Turn, schedule: Schedule, settings: ProposalSettings
) -> GuideReply:
    constraints = await resolve_constraints(turn.context, settings.request, is_premium=True)
    editor = ScheduleEditor(turn.context, constraints, schedule)
    await edit_named_stops(turn, editor)
    await edit_categories(turn, editor)
    await edit_camps(turn, editor, settings)
    edit_days(turn, editor)
    if turn.intent.fuel_range_km:
        editor.sentences.append("I've checked the fuel stops against that range.")
    elif editor.schedule == schedule and not turn.intent.start_month:
        question = join_sentences(
            *editor.sentences,
            describe_unsupported_interests(turn.intent),
            describe_start_date(turn.intent, settings.request.start_date),
            f"What {'else ' if editor.sentences else ''}would you like to change?",
        )
        raise ClarificationError("other", question, list_quick_replies(settings))
    plan = await editor.build_plan()
    settings = record_edits(settings, editor.schedule)
    return await build_proposal_reply(turn, plan, settings, editor.sentences)
