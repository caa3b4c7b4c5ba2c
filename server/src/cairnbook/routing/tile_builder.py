"""Splits ways into the edges of one graph tile."""

from collections.abc import Callable, Sequence

import numpy as np

from cairnbook.arrays import BoolArray, FloatArray
from cairnbook.mercator import Tile
from cairnbook.routing.elevation_profile import SpotHeight, calculate_vertex_elevations
from cairnbook.routing.geometry import UNITS_PER_DEGREE, project_to_grid
from cairnbook.routing.grades import ASSUMED_GRADE
from cairnbook.routing.graph_tile import GraphTile
from cairnbook.routing.way_network import Way, WayNetwork, create_way_network
from cairnbook.routing.way_rules import calculate_segment_costs


def build_graph_tile(
    tile_id: Tile,
    ways: Sequence[Way],
    spot_heights: Sequence[SpotHeight],
    sample_dem: Callable[[FloatArray, FloatArray], FloatArray],
) -> GraphTile | None:
    """Build `tile_id` from the ways in and around it, or return None if it has no edge.

    `sample_dem` takes longitudes and latitudes.
    """
    if not ways:
        return None
    network = create_way_network(ways)
    is_in_tile = _match_tile_segments(tile_id, network)
    if not is_in_tile.any():
        return None
    dem_elevations_m = sample_dem(
        network.vertex_lons / UNITS_PER_DEGREE, network.vertex_lats / UNITS_PER_DEGREE
    )
    is_off_ground = np.array([way.is_off_ground for way in ways])[network.segment_ways]
    elevations_m = calculate_vertex_elevations(network, dem_elevations_m, is_off_ground, spot_heights)
    return _chain_segments(ways, network, elevations_m, is_in_tile)


def _match_tile_segments(tile_id: Tile, network: WayNetwork) -> BoolArray:
    """Return for each segment whether it belongs to `tile_id`, which its midpoint decides."""
    lats, lons = (
        (values[network.segment_starts] + values[network.segment_ends]) / (2 * UNITS_PER_DEGREE)
        for values in (network.vertex_lats, network.vertex_lons)
    )
    xs, ys = project_to_grid(lats, lons)
    is_in_tile: BoolArray = (np.floor(xs) == tile_id.x) & (np.floor(ys) == tile_id.y)
    return is_in_tile


def _chain_segments(
    ways: Sequence[Way], network: WayNetwork, elevations_m: FloatArray, is_in_tile: BoolArray
) -> GraphTile:
    """Chain the segments of `is_in_tile` into edges that end at junctions, way ends and the tile's border."""
    starts, ends = network.segment_starts[is_in_tile], network.segment_ends[is_in_tile]
    segment_ways, lengths_m = network.segment_ways[is_in_tile], network.segment_lengths_m[is_in_tile]
    degrees = network.calculate_degrees()
    continues_edge = (
        (starts[1:] == ends[:-1]) & (segment_ways[1:] == segment_ways[:-1]) & (degrees[starts[1:]] == 2)
    )
    first_segments = np.flatnonzero(np.append(True, ~continues_edge))
    last_segments = np.flatnonzero(np.append(~continues_edge, True))
    points = np.insert(ends, first_segments, starts[first_segments])

    node_vertices = np.union1d(starts[first_segments], ends[last_segments])
    is_border = network.sum_by_vertex(np.where(is_in_tile, 0.0, 1.0))[node_vertices] > 0
    node_by_vertex = np.empty(len(degrees), np.int32)
    node_by_vertex[np.append(node_vertices[is_border], node_vertices[~is_border])] = np.arange(
        len(node_vertices)
    )

    rises_m = elevations_m[ends] - elevations_m[starts]
    cost_factors = np.array([way.cost_factor for way in ways])[segment_ways]
    forward_costs = calculate_segment_costs(lengths_m, rises_m, cost_factors)
    backward_costs = calculate_segment_costs(lengths_m, -rises_m, cost_factors)
    grades = [ways[index].grade for index in segment_ways[first_segments]]
    return GraphTile(
        node_count=len(node_vertices),
        border_node_count=int(is_border.sum()),
        point_lats=network.vertex_lats[points],
        point_lons=network.vertex_lons[points],
        point_elevations_m=elevations_m[points].round(1),
        edge_point_counts=last_segments - first_segments + 2,
        edge_start_nodes=node_by_vertex[starts[first_segments]],
        edge_end_nodes=node_by_vertex[ends[last_segments]],
        edge_lengths_m=np.add.reduceat(lengths_m, first_segments),
        edge_forward_costs=np.add.reduceat(forward_costs, first_segments),
        edge_backward_costs=np.add.reduceat(backward_costs, first_segments),
        edge_grades=np.array([grade or ASSUMED_GRADE for grade in grades]),
        edge_is_assumed=np.array([grade is None for grade in grades]),
    )
