"""Routes a schedule, adds its fuel stops, and checks the result on the real legs."""

from dataclasses import dataclass, replace
from itertools import pairwise

from saltbush.context import AppContext
from saltbush.places.models import Place
from saltbush.planning.candidates import Candidate, Visit, fetch_candidates, fetch_plan_stops
from saltbush.planning.closure_notes import fetch_closure_notes
from saltbush.planning.constraints import PlanConstraints
from saltbush.planning.fuel import FuelPlan, plan_fuel
from saltbush.planning.matrix import fetch_legs_between
from saltbush.planning.schedule import Schedule
from saltbush.planning.schemas import MAX_NOTE_COUNT, Plan, PlanDay
from saltbush.planning.wording import build_title, list_notes
from saltbush.routing.schemas import Leg

# A fuel stop lengthens the route, which can make another one necessary.
MAX_FUEL_PASS_COUNT = 3


@dataclass(frozen=True)
class Draft:
    constraints: PlanConstraints
    schedule: Schedule
    legs: list[Leg]
    fuel_plan: FuelPlan

    @property
    def rest_day_count(self) -> int:
        return self.schedule.days.count([])

    def measure_excess_min(self) -> int:
        """Returns how far the longest day's driving exceeds the daily limit, or 0."""
        longest_min = max(self.schedule.list_daily_drive_min(self.legs))
        return max(longest_min - self.constraints.request.max_daily_drive_min, 0)

    def list_unreachable_places(self) -> list[Candidate]:
        """Returns an optional place at one end of each leg that has no road."""
        required_places = self.constraints.required_places
        places: list[Candidate] = []
        for (origin, visit), leg in zip(pairwise(self.schedule.visits), self.legs, strict=True):
            if leg.is_approximate and origin.place not in places:
                places += [x.place for x in (visit, origin) if x.place not in required_places][:1]
        return places


async def insert_fuel_stops(context: AppContext, schedule: Schedule, plan: FuelPlan) -> Schedule:
    insertions = [
        (fill.leg_index, fill.fuel_stop.place_id)
        for fill in plan.fills
        if fill.fuel_stop and not fill.is_along_track
    ]
    if not insertions:
        return schedule
    stations = await fetch_candidates(context, Place.id.in_([x for _, x in insertions]))
    stations_by_id = {station.id: station for station in stations}
    visits_by_leg = [[visit] for visit in schedule.visits[1:]]
    for leg_index, place_id in insertions:
        visits_by_leg[leg_index].insert(-1, Visit(stations_by_id[place_id]))
    days = [[x for visits in day for x in visits] for day in schedule.group_by_day(visits_by_leg)]
    return replace(schedule, days=days)


async def route_schedule(
    context: AppContext, constraints: PlanConstraints, schedule: Schedule
) -> Draft:
    request = constraints.request
    legs = await fetch_legs_between(context, schedule.visits, request.road_preference)
    fuel_plan = plan_fuel(schedule.visits, legs, request.fuel_range_km, request.excluded_place_ids)
    return Draft(constraints, schedule, legs, fuel_plan)


async def build_draft(
    context: AppContext, constraints: PlanConstraints, schedule: Schedule
) -> Draft:
    draft = await route_schedule(context, constraints, schedule)
    for _ in range(MAX_FUEL_PASS_COUNT):
        schedule = await insert_fuel_stops(context, draft.schedule, draft.fuel_plan)
        if schedule is draft.schedule:
            break
        draft = await route_schedule(context, constraints, schedule)
    return draft


async def build_plan(context: AppContext, draft: Draft) -> Plan:
    schedule = draft.schedule
    stops = await fetch_plan_stops(context, schedule.visits)
    visits_by_day = [[schedule.start, *schedule.days[0]], *schedule.days[1:]]
    days = [
        PlanDay(
            stops=[stops[visit] for visit in visits],
            distance_km=round(sum(leg.distance_km for leg in legs), 2),
            duration_min=sum(leg.duration_min or 0 for leg in legs),
        )
        for visits, legs in zip(visits_by_day, schedule.group_by_day(draft.legs), strict=True)
    ]
    notes = [
        *await fetch_closure_notes(context, draft.constraints, schedule, draft.legs),
        *list_notes(draft.constraints, schedule, draft.legs, draft.fuel_plan),
    ]
    return Plan(
        title=build_title(draft.constraints, schedule),
        days=days,
        notes=notes[:MAX_NOTE_COUNT],
        road_preference=draft.constraints.request.road_preference,
    )
