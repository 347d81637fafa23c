"""Maps a tour's visits and its possible ends to the nodes of the solver."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

import numpy as np

from saltbush.planning.candidates import (
    Candidate,
    Visit,
)
from saltbush.planning.constraints import PlanConstraints
from saltbush.planning.errors import NoPlacesError, UnreachablePlaceError
from saltbush.planning.matrix import DriveMatrix
from saltbush.planning.shortlist import Shortlist
from saltbush.planning.solver import (
    END_NODE,
    START_NODE,
    NodeGroup,
    PathProblem,
)
from saltbush.routing.osrm import FloatArray

FIRST_VISIT_NODE = 2
END_COST_MIN_PER_IMPORTANCE = 2


def compute_end_cost_min(visit: Visit) -> float:
    """A trip should start and end in a well-known town, not the nearest hamlet."""
    return END_COST_MIN_PER_IMPORTANCE * (100 - visit.place.importance)


def select_end_minutes(minutes: FloatArray, ends: list[Visit], has_end_costs: bool) -> FloatArray:
    """Returns each row's value for its cheapest column; the columns correspond to `ends`."""
    costs = minutes + [compute_end_cost_min(end) for end in ends]
    return (costs if has_end_costs else minutes)[np.arange(len(costs)), costs.argmin(axis=1)]


@dataclass(frozen=True)
class TourGraph:
    """A tour runs from one of `starts`, through some of `visits`, to one of `ends`."""

    matrix: DriveMatrix
    starts: list[Visit]
    ends: list[Visit]
    visits: list[Visit]

    def build_node_matrix(self, minutes: FloatArray, *, has_end_costs: bool) -> FloatArray:
        """The start and end nodes stand for whichever of `starts` and `ends` costs least."""
        starts, ends = self.matrix.list_indexes(self.starts), self.matrix.list_indexes(self.ends)
        indexes = [starts[0], ends[0], *self.matrix.list_indexes(self.visits)]
        node_minutes = minutes[np.ix_(indexes, indexes)]
        outbound_min = minutes[np.ix_(starts, indexes)].T
        inbound_min = minutes[np.ix_(indexes, ends)]
        node_minutes[START_NODE] = select_end_minutes(outbound_min, self.starts, has_end_costs)
        node_minutes[:, END_NODE] = select_end_minutes(inbound_min, self.ends, has_end_costs)
        direct_min = minutes[np.ix_(starts, ends)]
        if has_end_costs:
            costs_min = [list(map(compute_end_cost_min, x)) for x in (self.starts, self.ends)]
            direct_min += np.add.outer(*costs_min)
        node_minutes[START_NODE, END_NODE] = direct_min.min()
        return node_minutes

    def list_nodes(self, *places: Candidate) -> list[int]:
        numbered_visits = enumerate(self.visits, FIRST_VISIT_NODE)
        return [node for node, visit in numbered_visits if visit.place in places]

    def build_problem(self, prizes: Mapping[Candidate, float]) -> PathProblem:
        groups = [NodeGroup(self.list_nodes(place), prize) for place, prize in prizes.items()]
        return PathProblem(
            cost_min=self.build_node_matrix(self.matrix.elapsed_min, has_end_costs=True),
            drive_min=self.build_node_matrix(self.matrix.drive_min, has_end_costs=False),
            groups=[group for group in groups if group.nodes],
        )

    def build_tour(self, nodes: Sequence[int]) -> list[Visit]:
        visits = [self.visits[node - FIRST_VISIT_NODE] for node in nodes]
        start, end = min(
            ((start, end) for start in self.starts for end in self.ends),
            key=lambda pair: (
                self.matrix.sum_drive_min(pair[0], *visits, pair[1])
                + sum(map(compute_end_cost_min, pair))
            ),
        )
        return [start, *(visit for visit in visits if visit not in (start, end)), end]


def build_required_graph(
    constraints: PlanConstraints, shortlist: Shortlist, matrix: DriveMatrix
) -> TourGraph:
    for place in constraints.required_places:
        if not matrix.list_reachable_visits([place]):
            raise UnreachablePlaceError(place.name)
    endpoints = matrix.list_reachable_visits(shortlist.endpoints)
    main_visits = matrix.list_reachable_visits([*constraints.vias, *shortlist.sight_scores])
    if constraints.is_loop:
        endpoints = sorted(endpoints, key=lambda x: matrix.sum_drive_min(x, *main_visits[:1]))[:1]
    starts = [Visit(constraints.start)] if constraints.start else endpoints
    ends = [Visit(constraints.end)] if constraints.end else endpoints
    if not (starts and ends):
        raise NoPlacesError
    return TourGraph(matrix, starts, ends, matrix.list_reachable_visits(constraints.vias))
