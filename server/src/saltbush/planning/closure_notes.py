"""Tells the traveller which seasonal closures a dated plan meets, and which it avoids."""

from collections.abc import Sequence

from saltbush.context import AppContext
from saltbush.planning.candidates import Candidate
from saltbush.planning.closures import (
    AccessRule,
    fetch_closed_places,
    list_closures,
)
from saltbush.planning.constraints import PlanConstraints
from saltbush.planning.formats import join_words
from saltbush.planning.schedule import Schedule
from saltbush.routing.schemas import Leg

MAX_NAME_COUNT = 3


async def fetch_affected_names(
    context: AppContext, closure: AccessRule, places: Sequence[Candidate], legs: Sequence[Leg]
) -> list[str]:
    """Names the `places` that `closure` applies to or, if there are none, such `legs`."""
    closed_places = await fetch_closed_places(context, closure, places)
    names = [place.base_name for place in closed_places] or [
        f"the road to {place.base_name}"
        for place, leg in zip(places[1:], legs, strict=True)
        if any(map(closure.matches_road, leg.roads))
    ]
    names = list(dict.fromkeys(names))
    return [*names[:MAX_NAME_COUNT], "more"] if len(names) > MAX_NAME_COUNT else names


async def fetch_closure_notes(
    context: AppContext, constraints: PlanConstraints, schedule: Schedule, legs: Sequence[Leg]
) -> list[str]:
    places = [visit.place for visit in schedule.visits]
    notes = []
    for closure in list_closures(constraints.request):
        if names := await fetch_affected_names(context, closure, places, legs):
            notes.append(
                f"{closure.title}. On your dates, that affects {join_words(names)}. "
                "Check before you go, or choose other dates."
            )
        elif any(map(closure.contains_position, filter(constraints.is_in_area, places))):
            notes.append(f"{closure.title}, so this trip avoids them.")
    return notes
