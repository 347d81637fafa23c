"""A plan's title and notes, in the traveller's words."""

from collections import Counter
from collections.abc import Iterator, Sequence

from saltbush.places.regions import REGIONS, find_regions_containing
from saltbush.planning.constraints import PlanConstraints
from saltbush.planning.formats import format_fuel_name, format_whole_hours, join_words
from saltbush.planning.fuel import FuelPlan
from saltbush.planning.schedule import Schedule
from saltbush.planning.schemas import MAX_TITLE_LENGTH
from saltbush.routing.schemas import Leg

MIN_REGION_STOP_SHARE = 0.7
MIN_NOTED_FERRY_KM = 2
LONG_FERRY_MIN = 180


def find_main_region_name(schedule: Schedule) -> str | None:
    """Returns the name of the smallest region that holds most of the stops."""
    visits = schedule.visits
    counts = Counter(region.id for x in visits for region in find_regions_containing(x.place))
    min_count = MIN_REGION_STOP_SHARE * len(visits)
    return next((region.name for region in REGIONS if counts[region.id] >= min_count), None)


def build_title(constraints: PlanConstraints, schedule: Schedule) -> str:
    start, end = schedule.start.place, schedule.visits[-1].place
    region_name = constraints.region.name if constraints.region else find_main_region_name(schedule)
    day_count = len(schedule.days)
    if start == end:
        title = f"{region_name or start.name} loop"
    elif region_name and not (constraints.start and constraints.end):
        title = f"{region_name} in {'a day' if day_count == 1 else f'{day_count} days'}"
    else:
        title = f"{start.name} to {end.name}"
    return title[:MAX_TITLE_LENGTH]


def list_fuel_notes(fuel_plan: FuelPlan, schedule: Schedule) -> Iterator[str]:
    for start, end in fuel_plan.gaps:
        start_name, end_name = format_fuel_name(start.name), format_fuel_name(end.name)
        ending = "and back" if start_name == end_name else f"to {end_name}"
        yield (
            f"We know of no fuel for {end.distance_km - start.distance_km:,.0f} km from "
            f"{start_name} {ending}. On these roads that is beyond your range: carry extra."
        )
    for fill in fuel_plan.fills:
        destination = schedule.visits[fill.leg_index + 1].place.name
        preposition = "along" if fill.is_along_track else "before"
        yield f"Fill up at {fill.name}, {preposition} {destination}."


def list_rest_day_notes(schedule: Schedule) -> Iterator[str]:
    day_numbers = [str(number) for number, day in enumerate(schedule.days, start=1) if not day]
    if len(day_numbers) > 1:
        yield f"Days {join_words(day_numbers)} are rest days."
    elif day_numbers:
        yield f"Day {day_numbers[0]} is a rest day."


def list_ferry_notes(schedule: Schedule, legs: Sequence[Leg]) -> Iterator[str]:
    for day_number, day_legs in enumerate(schedule.group_by_day(legs), start=1):
        ferry_min = sum(leg.ferry_min for leg in day_legs)
        if ferry_min >= LONG_FERRY_MIN:
            duration = format_whole_hours(ferry_min)
            yield f"Day {day_number} includes about {duration} on a vehicle ferry. Book ahead."
        elif sum(leg.ferry_km for leg in day_legs) >= MIN_NOTED_FERRY_KM:
            yield f"Day {day_number} includes a vehicle ferry. Check its timetable."


def list_state_notes(constraints: PlanConstraints, schedule: Schedule) -> Iterator[str]:
    requested_states = set(constraints.request.states)
    visited_states = {visit.place.state for visit in schedule.visits}
    expected_states = requested_states | {place.state for place in constraints.required_places}
    if missed_states := sorted(requested_states - visited_states):
        yield f"There wasn't time for {', '.join(missed_states)} on this trip."
    if requested_states and (extra_states := sorted(visited_states - expected_states)):
        yield f"This trip also has stops in {', '.join(extra_states)}."


def list_notes(
    constraints: PlanConstraints, schedule: Schedule, legs: Sequence[Leg], fuel_plan: FuelPlan
) -> list[str]:
    return [
        *list_fuel_notes(fuel_plan, schedule),
        *list_ferry_notes(schedule, legs),
        *list_rest_day_notes(schedule),
        *list_state_notes(constraints, schedule),
    ]
