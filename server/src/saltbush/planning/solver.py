"""A prize-collecting path from node 0 to node 1, solved with OR-Tools."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from ortools.constraint_solver import pywrapcp, routing_enums_pb2
from ortools.util import optional_boolean_pb2

from saltbush.routing.osrm import FloatArray

START_NODE = 0
END_NODE = 1
UNCONNECTED_MIN = 1e6
REQUIRED_PRIZE_MIN = 1e5
# Two optional search operators have cubic cost, and barely improve a path of more nodes than this.
MAX_CUBIC_SEARCH_NODE_COUNT = 50


@dataclass(frozen=True)
class NodeGroup:
    """Alternative nodes, of which the path visits at most one."""

    nodes: list[int]
    prize_min: float


@dataclass(frozen=True)
class Quota:
    nodes: list[int]
    max_count: int


@dataclass(frozen=True)
class PathProblem:
    """Minimises `cost_min` plus the prizes missed, with `drive_min` within `budget_min`."""

    cost_min: FloatArray
    drive_min: FloatArray
    groups: Sequence[NodeGroup]
    quotas: Sequence[Quota] = ()
    budget_min: float = UNCONNECTED_MIN


def convert_to_seconds(matrix_min: FloatArray) -> list[list[int]]:
    seconds: list[list[int]] = (np.minimum(matrix_min, UNCONNECTED_MIN) * 60).astype(int).tolist()
    return seconds


def insert_by_prize(problem: PathProblem, required_nodes: Sequence[int]) -> list[int]:
    """Extends `required_nodes` with each group that still fits, highest prize first."""
    path = [START_NODE, *required_nodes, END_NODE]
    drive_min = np.minimum(problem.drive_min, UNCONNECTED_MIN)
    for group in sorted(problem.groups, key=lambda group: -group.prize_min):
        quotas = [Quota(group.nodes, 1), *(x for x in problem.quotas if group.nodes[0] in x.nodes)]
        if any(len(set(quota.nodes) & set(path)) >= quota.max_count for quota in quotas):
            continue
        arcs_min = drive_min[path[:-1], path[1:]]
        inbound_min = drive_min[np.ix_(path[:-1], group.nodes)].T
        detours_min = inbound_min + drive_min[np.ix_(group.nodes, path[1:])] - arcs_min
        if arcs_min.sum() + detours_min.min() <= problem.budget_min:
            node_index, arc_index = np.unravel_index(detours_min.argmin(), detours_min.shape)
            path.insert(arc_index + 1, group.nodes[node_index])
    return path[1:-1]


def solve_path(problem: PathProblem, required_nodes: Sequence[int] = ()) -> list[int]:
    """Returns the nodes between the ends of the best path found.

    Local search starts twice: from cheapest insertion, which favours dense clusters, and from
    insertion by prize, which reaches distant famous places. It has no time limit, which would make
    the result depend on load.
    """
    if not problem.groups:
        return []
    node_count = len(problem.cost_min)
    manager = pywrapcp.RoutingIndexManager(node_count, 1, [START_NODE], [END_NODE])
    model = pywrapcp.RoutingModel(manager)
    cost_evaluator = model.RegisterTransitMatrix(convert_to_seconds(problem.cost_min))
    model.SetArcCostEvaluatorOfAllVehicles(cost_evaluator)
    model.SetVehicleUsedWhenEmpty(True, 0)
    drive_evaluator = model.RegisterTransitMatrix(convert_to_seconds(problem.drive_min))
    model.AddDimension(drive_evaluator, 0, int(problem.budget_min * 60), True, "drive")
    for index, quota in enumerate(problem.quotas):
        counts = [int(node in quota.nodes) for node in range(node_count)]
        model.AddVectorDimension(counts, quota.max_count, True, f"quota_{index}")
    for group in problem.groups:
        indexes = [manager.NodeToIndex(node) for node in group.nodes]
        model.AddDisjunction(indexes, int(group.prize_min * 60))

    parameters = pywrapcp.DefaultRoutingSearchParameters()
    strategies = routing_enums_pb2.FirstSolutionStrategy
    parameters.first_solution_strategy = strategies.PARALLEL_CHEAPEST_INSERTION
    if node_count <= MAX_CUBIC_SEARCH_NODE_COUNT:
        operators = parameters.local_search_operators
        operators.use_extended_swap_active = optional_boolean_pb2.BOOL_TRUE
        operators.use_relocate_and_make_active = optional_boolean_pb2.BOOL_TRUE
    # OR-Tools holds the GIL throughout a search. It polls this Python callback, which sets no limit
    # but lets the interpreter switch to the event loop's thread.
    gil_monitor = model.solver().CustomLimit(lambda: False)
    model.AddSearchMonitor(gil_monitor)
    model.CloseModelWithParameters(parameters)

    results: list[tuple[int, list[int]]] = []

    def record_solution(solution: pywrapcp.Assignment | None) -> None:
        if solution is None:
            return
        nodes = []
        index = model.Start(0)
        while not model.IsEnd(index := solution.Value(model.NextVar(index))):
            nodes.append(manager.IndexToNode(index))
        results.append((solution.ObjectiveValue(), nodes))

    record_solution(model.SolveWithParameters(parameters))
    indexes = [manager.NodeToIndex(node) for node in insert_by_prize(problem, required_nodes)]
    if assignment := model.ReadAssignmentFromRoutes([indexes], True):
        record_solution(model.SolveFromAssignmentWithParameters(assignment, parameters))
    return min(results)[1] if results else []
