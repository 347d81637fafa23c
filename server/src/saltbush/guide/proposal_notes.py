"""A note for each way in which a proposal does not meet the request."""

from collections.abc import Iterator, Sequence

from saltbush.guide.schedules import list_overnight_places, list_places
from saltbush.guide.schemas import ProposalSettings
from saltbush.guide.turn import Turn
from saltbush.guide.wording import (
    format_distance,
    qualify_noun,
)
from saltbush.places.filters import FACILITY_FIELDS
from saltbush.planning.formats import format_count, format_hours, join_words
from saltbush.planning.schedule import Schedule
from saltbush.planning.schemas import Plan, PlanRequest
from saltbush.routing.schemas import Leg, RoadPreference

MIN_NOTED_SURFACE_KM = 10


def list_place_notes(
    turn: Turn, plan: Plan, schedule: Schedule, settings: ProposalSettings
) -> Iterator[str]:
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


def list_road_notes(
    turn: Turn, request: PlanRequest, schedule: Schedule, legs: Sequence[Leg]
) -> Iterator[str]:
    distances_km = {
        "of unsealed road": sum(leg.unsealed_km for leg in legs),
        "with no recorded surface": sum(leg.unrecorded_km for leg in legs),
    }
    phrases = [
        f"{format_distance(distance_km, turn.request.units)} {label}"
        for label, distance_km in distances_km.items()
        if distance_km >= MIN_NOTED_SURFACE_KM
    ]
    if phrases and request.road_preference is RoadPreference.PREFER_SEALED:
        yield f"This trip still has {join_words(phrases)}. Check it suits your vehicle."
    for day_number, drive_min in enumerate(schedule.list_daily_drive_min(legs), start=1):
        if drive_min > request.max_daily_drive_min:
            yield f"Day {day_number} is a long one: {format_hours(drive_min)} of driving."
