"""The routing graph: joined tiles, and the indexes that snapping and search derive from them."""

from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from functools import cached_property

import numpy as np
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from cairnbook.arrays import BoolArray, FloatArray, IntArray
from cairnbook.bounding_box import BoundingBox
from cairnbook.geodesy import accumulate_distances_m
from cairnbook.routing.adjacency import Adjacency, ArcCosts, create_adjacency
from cairnbook.routing.geometry import UNITS_PER_DEGREE, pack_coordinates
from cairnbook.routing.grades import CLOSED_GRADE
from cairnbook.routing.graph_tile import ARRAY_TYPES, EMPTY_TILE_DATA, EdgeList, GraphTile, decode_graph_tile

# Upper bound of the lazily built indexes, with all six grades cached.
INDEX_BYTES_PER_EDGE = 250
OBJECT_OVERHEAD_BYTES = 50_000


@dataclass(frozen=True, eq=False)
class Graph(EdgeList):
    """An immutable graph that threads share. Each index is built on first use."""

    _components_by_grade: dict[int, IntArray] = field(default_factory=dict, init=False)
    _costs_by_grade: dict[int, ArcCosts] = field(default_factory=dict, init=False)

    @cached_property
    def edge_first_points(self) -> IntArray:
        """The index of each edge's first point."""
        return np.cumsum(self.edge_point_counts) - self.edge_point_counts

    @cached_property
    def adjacency(self) -> Adjacency:
        """The structure of the adjacency matrix."""
        return create_adjacency(self)

    @cached_property
    def _edge_bounds(self) -> list[IntArray]:
        return [
            reduction.reduceat(coordinates, self.edge_first_points)
            for reduction in (np.minimum, np.maximum)
            for coordinates in (self.point_lons, self.point_lats)
        ]

    def match_edges(self, bounds: BoundingBox) -> BoolArray:
        """Return for each edge whether its bounding box intersects `bounds`."""
        west, south, east, north = (round(degrees * UNITS_PER_DEGREE) for degrees in bounds)
        wests, souths, easts, norths = self._edge_bounds
        return (wests <= east) & (easts >= west) & (souths <= north) & (norths >= south)

    def accumulate_point_distances_m(self, points: IntArray | slice) -> FloatArray:
        """Return the distance of each of `points` from the first one, along the line through them."""
        return accumulate_distances_m(
            self.point_lats[points] / UNITS_PER_DEGREE, self.point_lons[points] / UNITS_PER_DEGREE
        )

    def calculate_point_fractions(self, edge: int) -> FloatArray:
        """Return for each point of `edge` the fraction of the edge's length that precedes it."""
        first_point = self.edge_first_points[edge]
        points = slice(first_point, first_point + self.edge_point_counts[edge])
        distances_m = self.accumulate_point_distances_m(points)
        return distances_m / float(distances_m[-1])

    def get_components(self, max_grade: int) -> IntArray:
        """Return each node's connected component in the subgraph of the edges up to `max_grade`."""
        if max_grade not in self._components_by_grade:
            is_allowed = self.edge_grades <= max_grade
            nodes = (self.edge_start_nodes[is_allowed], self.edge_end_nodes[is_allowed])
            matrix = coo_array((np.ones(len(nodes[0])), nodes), shape=(self.node_count, self.node_count))
            self._components_by_grade[max_grade] = connected_components(matrix, directed=False)[1]
        return self._components_by_grade[max_grade]

    def get_costs(self, max_grade: int) -> ArcCosts:
        """Return the arc costs, which are infinite above `max_grade`."""
        if max_grade not in self._costs_by_grade:
            self._costs_by_grade[max_grade] = self.calculate_costs(max_grade, edge_factors=1.0)
        return self._costs_by_grade[max_grade]

    def calculate_costs(self, max_grade: int, edge_factors: FloatArray | float) -> ArcCosts:
        """Return the arc costs times `edge_factors`, which are infinite above `max_grade`."""
        factors = np.where(self.edge_grades <= max_grade, edge_factors, np.inf)
        return self.adjacency.arrange_costs(
            self.edge_forward_costs * factors, self.edge_backward_costs * factors
        )

    def estimate_size_bytes(self) -> int:
        """Return the memory that the graph takes once all its indexes are built."""
        array_bytes: int = sum(getattr(self, name).nbytes for name in ARRAY_TYPES)
        return OBJECT_OVERHEAD_BYTES + array_bytes + INDEX_BYTES_PER_EDGE * len(self.edge_grades)


def join_graph_tiles(tiles: Sequence[GraphTile]) -> Graph:
    """Concatenate `tiles`, merging the border nodes that have equal coordinates."""
    tiles = tiles or [decode_graph_tile(EMPTY_TILE_DATA)]
    border_keys_by_tile = [_get_border_keys(tile) for tile in tiles]
    border_keys = np.unique(np.concatenate(border_keys_by_tile))

    node_count = len(border_keys)
    renumbered_tiles = []
    for tile, tile_border_keys in zip(tiles, border_keys_by_tile, strict=True):
        interior_nodes = node_count + np.arange(tile.node_count - tile.border_node_count)
        node_count += len(interior_nodes)
        nodes = np.concatenate(
            [np.searchsorted(border_keys, tile_border_keys), interior_nodes], dtype=np.int32
        )
        renumbered_tiles.append(
            replace(
                tile, edge_start_nodes=nodes[tile.edge_start_nodes], edge_end_nodes=nodes[tile.edge_end_nodes]
            )
        )
    arrays = {
        name: np.concatenate([getattr(tile, name) for tile in renumbered_tiles]) for name in ARRAY_TYPES
    }
    return Graph(node_count=node_count, **arrays)


def restrict_graph(graph: Graph, bounds: BoundingBox) -> Graph:
    """Return a copy of `graph` in which the edges outside `bounds` are closed."""
    return replace(graph, edge_grades=np.where(graph.match_edges(bounds), graph.edge_grades, CLOSED_GRADE))


def _get_border_keys(tile: GraphTile) -> IntArray:
    edge_end_offsets = np.cumsum(tile.edge_point_counts)
    node_points = np.empty(tile.node_count, np.int64)
    node_points[tile.edge_start_nodes] = edge_end_offsets - tile.edge_point_counts
    node_points[tile.edge_end_nodes] = edge_end_offsets - 1
    border_points = node_points[: tile.border_node_count]
    return pack_coordinates(tile.point_lats[border_points], tile.point_lons[border_points])
