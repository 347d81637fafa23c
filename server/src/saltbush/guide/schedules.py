"""Pure operations on the planner's `Schedule`, and its reconstruction from a proposal."""

from collections.abc import Sequence

from saltbush.context import AppContext
from saltbush.geo import measure_distance_km
from saltbush.guide.errors import ClarificationError
from saltbush.guide.gazetteer import IS_VISIBLE
from saltbush.guide.intent import LAST_DAY_NUMBER
from saltbush.guide.schemas import CurrentDay
from saltbush.places.models import Place
from saltbush.planning.candidates import Candidate, Visit, fetch_candidates, list_visits
from saltbush.planning.formats import format_count
from saltbush.planning.schedule import Schedule
from saltbush.planning.schemas import PlanDay


async def load_schedule(
    context: AppContext, days: Sequence[CurrentDay | PlanDay]
) -> Schedule | None:
    """Reloads the stops by id, without any that is no longer approved. None if under two remain."""
    ids = {stop.place.id for day in days for stop in day.stops}
    places = {
        each.id: each for each in await fetch_candidates(context, IS_VISIBLE, Place.id.in_(ids))
    }
    visits_by_day = [
        [
            min(
                list_visits(places[stop.place.id]),
                key=lambda visit: measure_distance_km(visit.points[-1], stop.waypoint),
            )
            for stop in day.stops
            if stop.place.id in places
        ]
        for day in days
    ]
    if sum(map(len, visits_by_day)) < 2:
        return None
    start = next(filter(None, visits_by_day)).pop(0)
    return Schedule(start, visits_by_day)


def get_day_index(schedule: Schedule, day_number: int) -> int:
    day_count = len(schedule.days)
    if day_number == LAST_DAY_NUMBER:
        return day_count - 1
    if not 1 <= day_number <= day_count:
        question = f"This trip has {format_count(day_count, 'day')}. Which day do you mean?"
        replies = [f"Day {number}" for number in range(1, day_count + 1)]
        raise ClarificationError("day", question, replies)
    return day_number - 1


def list_day_indexes(schedule: Schedule, day_number: int | None) -> list[int]:
    """Returns the index of `day_number`, or every index if it is None."""
    if day_number is None:
        return list(range(len(schedule.days)))
    return [get_day_index(schedule, day_number)]


def list_path(schedule: Schedule, day_number: int | None) -> list[Visit]:
    """Returns the path of `day_number`, or of the whole trip if it is None."""
    if day_number is None:
        return schedule.visits
    return schedule.day_paths[get_day_index(schedule, day_number)]


def list_places(schedule: Schedule) -> list[Candidate]:
    return list(dict.fromkeys(visit.place for visit in schedule.visits))


def list_overnight_places(schedule: Schedule) -> list[Candidate]:
    return [day[-1].place for day in schedule.days[:-1] if day]


def find_day_index(schedule: Schedule, place: Candidate) -> int:
    """Returns the index of the first day that visits `place`, which is 0 for the start."""
    days = enumerate(schedule.days)
    return next((index for index, day in days if any(each.place == place for each in day)), 0)


def replace_day(schedule: Schedule, day_index: int, visits: list[Visit]) -> Schedule:
    days = [*schedule.days[:day_index], visits, *schedule.days[day_index + 1 :]]
    return Schedule(schedule.start, days)


def replace_place(schedule: Schedule, place: Candidate, replacement: Visit) -> Schedule:
    def convert_visit(visit: Visit) -> Visit:
        return replacement if visit.place == place else visit

    days = [list(map(convert_visit, day)) for day in schedule.days]
    return Schedule(convert_visit(schedule.start), days)


def remove_daytime_visits(schedule: Schedule, place: Candidate) -> Schedule:
    """Removes `place`, except where it ends a day."""
    days = [[each for each in day[:-1] if each.place != place] + day[-1:] for day in schedule.days]
    return Schedule(schedule.start, days)


def reverse_schedule(schedule: Schedule) -> Schedule:
    def reverse_visit(visit: Visit) -> Visit:
        return Visit(visit.place, bool(visit.place.track) and not visit.is_reversed)

    paths = schedule.day_paths
    days = [[reverse_visit(visit) for visit in reversed(path[:-1])] for path in reversed(paths)]
    return Schedule(reverse_visit(schedule.visits[-1]), days)
