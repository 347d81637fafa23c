"""Joins the ways that share a name into lines that run from one end of a track to the other."""

import math
from collections.abc import Iterator, Sequence
from itertools import pairwise

import networkx as nx
import shapely

from saltbush.places.regions import KM_PER_DEGREE

type Vertex = tuple[float, ...]
type RoadGraph = nx.Graph[Vertex]


def build_road_graph(lines: Sequence[shapely.LineString]) -> RoadGraph:
    graph: RoadGraph = nx.Graph()
    for line in lines:
        for start, end in pairwise(line.coords):
            graph.add_edge(start, end, weight=math.dist(start, end))
    return graph


def bridge_gaps(graph: RoadGraph, max_gap_km: float) -> None:
    """Joins the dead ends of separate components, as where a track is a town's main street."""
    dead_ends = [vertex for vertex in graph if len(graph[vertex]) == 1]
    if not dead_ends:
        return
    points = shapely.points(dead_ends)
    index_pairs = shapely.STRtree(points).query(points, "dwithin", max_gap_km / KM_PER_DEGREE)
    gaps = [(dead_ends[start], dead_ends[end]) for start, end in index_pairs.T if start < end]
    components: nx.utils.UnionFind[Vertex] = nx.utils.UnionFind()
    for component in nx.connected_components(graph):
        components.union(*component)
    for start, end in sorted(gaps, key=lambda gap: math.dist(*gap)):
        if components[start] != components[end]:
            components.union(start, end)
            graph.add_edge(start, end, weight=math.dist(start, end))


def find_farthest_vertex(graph: RoadGraph, origin: Vertex) -> Vertex:
    distances = nx.single_source_dijkstra_path_length(graph, origin)
    return max(distances, key=lambda vertex: distances[vertex])


def trace_main_lines(
    lines: Sequence[shapely.LineString], max_gap_km: float
) -> Iterator[shapely.LineString]:
    """Yields the end-to-end path of each connected group of `lines`, western end first."""
    graph = build_road_graph(lines)
    bridge_gaps(graph, max_gap_km)
    for component in nx.connected_components(graph):
        first_end = find_farthest_vertex(graph, min(component))
        start, end = sorted([first_end, find_farthest_vertex(graph, first_end)])
        yield shapely.LineString(nx.dijkstra_path(graph, start, end))
