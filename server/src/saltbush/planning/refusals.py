"""Works out what a request must change when its required places cannot be split into its days."""

import numpy as np

from saltbush.planning.day_split import DayGraph, split_into_days
from saltbush.planning.errors import (
    DailyLimitTooLowError,
    NoOvernightStopError,
    NoPlacesError,
    PlanError,
    TooFewDaysError,
)
from saltbush.planning.schemas import MAX_DAILY_DRIVE_MIN, PlanRequest

DAILY_LIMIT_STEP_MIN = 30
# Advice leaves this much of each day for fuel detours, which only the routed legs reveal.
ADVICE_MARGIN_MIN = 5
# `count_days` may use a camp twice on a road that is driven both ways, which a split may not.
MAX_EXTRA_DAY_COUNT = 3


def find_fewest_days(graph: DayGraph, limit_min: float, min_day_count: int) -> int | None:
    """Returns the least day count, from `min_day_count`, that has a split within `limit_min`."""
    lower_bound = max(graph.count_days(limit_min)[-1], min_day_count)
    if np.isinf(lower_bound):
        return None
    day_counts = range(int(lower_bound), int(lower_bound) + MAX_EXTRA_DAY_COUNT + 1)
    return next((count for count in day_counts if split_into_days(graph, count, limit_min)), None)


def explain_overnight_gap(graph: DayGraph, limit_min: float) -> PlanError:
    index = graph.find_last_reachable_index(limit_min)
    if index == len(graph.day_ends) - 1:
        return NoPlacesError()
    origin = graph.day_ends[index].visit.place
    return NoOvernightStopError(origin.name, graph.drive_min[index].min())


def explain_failure(graph: DayGraph, request: PlanRequest, margin_min: float) -> PlanError:
    """Returns a refusal that names the lowest daily limit that works, and the fewest days at it."""
    requested_min = request.max_daily_drive_min
    steps_min = range(0, MAX_DAILY_DRIVE_MIN + 1, DAILY_LIMIT_STEP_MIN)
    for limit_min in [requested_min, *(step for step in steps_min if step > requested_min)]:
        usable_min = limit_min - margin_min - ADVICE_MARGIN_MIN
        day_count = find_fewest_days(graph, usable_min, request.day_count)
        is_limit_raised = limit_min > requested_min
        if day_count and day_count > request.day_count:
            return TooFewDaysError(day_count, limit_min, is_limit_raised=is_limit_raised)
        if day_count and is_limit_raised:
            return DailyLimitTooLowError(limit_min)
    return explain_overnight_gap(graph, usable_min)
