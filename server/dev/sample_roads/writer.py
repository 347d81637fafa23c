"""Writes the sample roads as an OpenStreetMap file."""

from itertools import pairwise
from pathlib import Path

import numpy as np
import osmium
import shapely
from osmium.osm.mutable import Node, Way

from dev.sample_roads.curves import generate_curve
from dev.sample_roads.highways import build_highway_ways
from dev.sample_roads.network import Network, load_network

COORDINATE_DECIMALS = 6


def build_drawn_ways(network: Network) -> list[tuple[shapely.LineString, dict[str, str]]]:
    """Returns a line with its OSM tags for each pair of consecutive points of a drawn road."""
    return [
        (generate_curve(network.points[start], network.points[end], end_km - start_km), road.tags)
        for road in network.roads
        for (start, start_km), (end, end_km) in pairwise(road.odometer_km.items())
    ]


def write_sample_roads(output_path: Path) -> None:
    """Writes the highways and the drawn roads to `output_path`, an .osm.pbf file."""
    network = load_network()
    lines, way_tags = zip(*build_highway_ways(network), *build_drawn_ways(network), strict=True)
    # Equal vertices become one node, which is what joins two ways.
    vertices = shapely.get_coordinates(lines).round(COORDINATE_DECIMALS)
    locations, location_indexes = np.unique(vertices, axis=0, return_inverse=True)
    way_node_ids = np.split(location_indexes + 1, shapely.get_num_points(lines).cumsum()[:-1])
    with osmium.SimpleWriter(output_path, overwrite=True) as writer:
        for node_id, (lng, lat) in enumerate(locations.tolist(), start=1):
            writer.add_node(Node(id=node_id, location=(lng, lat)))
        for way_id, (node_ids, tags) in enumerate(zip(way_node_ids, way_tags, strict=True), 1):
            writer.add_way(Way(id=way_id, nodes=node_ids.tolist(), tags=tags))
