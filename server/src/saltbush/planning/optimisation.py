"""Finds the quickest order of a day's stops."""

import asyncio

from ortools.sat.python import cp_model

from saltbush.context import AppContext
from saltbush.errors import ApiError
from saltbush.planning.matrix import fetch_legs
from saltbush.planning.schemas import DayOptimisation, DayOptimisationRequest
from saltbush.planning.solver import convert_to_seconds
from saltbush.planning.waypoints import get_entry_point
from saltbush.routing.osrm import FloatArray
from saltbush.routing.service import list_leg_points

# In the solver's own units of work, roughly seconds, so that load does not change the result.
MAX_DETERMINISTIC_TIME = 2.0


def find_quickest_order(durations_min: FloatArray) -> list[int]:
    """Returns the order of all indexes, from the first to the last, with the least duration."""
    last_index = len(durations_min) - 1
    seconds = convert_to_seconds(durations_min)
    model = cp_model.CpModel()
    arcs = [
        (origin, destination, model.new_bool_var(f"{origin}_{destination}"))
        for origin in range(last_index)
        for destination in range(1, last_index + 1)
        if origin != destination
    ]
    model.add_circuit([*arcs, (last_index, 0, True)])
    model.minimize(sum(seconds[origin][end] * is_used for origin, end, is_used in arcs))

    solver = cp_model.CpSolver()
    solver.parameters.num_workers = 1
    solver.parameters.linearization_level = 2
    solver.parameters.max_deterministic_time = MAX_DETERMINISTIC_TIME
    # By default the solver replaces the process's SIGINT handler.
    solver.parameters.catch_sigint_signal = False
    if solver.solve(model) not in (cp_model.OPTIMAL, cp_model.FEASIBLE):
        return list(range(last_index + 1))
    successors = {origin: end for origin, end, is_used in arcs if solver.value(is_used)}
    order = [0]
    while order[-1] != last_index:
        order.append(successors[order[-1]])
    return order


async def measure_order(
    context: AppContext, request: DayOptimisationRequest, order: list[int]
) -> DayOptimisation:
    """Uses the legs that POST /route gives, so that the saving matches the editor's totals."""
    leg_points = list_leg_points([request.waypoints[index] for index in order])
    legs = await fetch_legs(context, leg_points, request.road_preference)
    if any(leg.is_approximate for leg in legs):
        message = "We can't find a road to one of this day's stops, so we can't compare orders."
        raise ApiError(422, "stop_unreachable", message)
    return DayOptimisation(
        order=order,
        duration_min=sum(leg.duration_min or 0 for leg in legs),
        distance_km=round(sum(leg.distance_km for leg in legs), 2),
        saved_min=0,
        saved_km=0,
    )


async def optimise_order(context: AppContext, request: DayOptimisationRequest) -> DayOptimisation:
    waypoints = request.waypoints
    osrm = context.clients.routing.osrm[request.road_preference]
    current, table = await asyncio.gather(
        measure_order(context, request, list(range(len(waypoints)))),
        osrm.fetch_table(waypoints, [get_entry_point(waypoint) for waypoint in waypoints]),
    )
    order = await asyncio.to_thread(find_quickest_order, table.durations_min)
    best = current if order == current.order else await measure_order(context, request, order)
    if best.duration_min >= current.duration_min:
        return current
    best.saved_min = current.duration_min - best.duration_min
    best.saved_km = round(current.distance_km - best.distance_km, 2)
    return best
