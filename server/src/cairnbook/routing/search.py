"""Finds the cheapest legs between snapped waypoints."""

from collections.abc import Sequence
from itertools import pairwise
from typing import NamedTuple

import numpy as np
from scipy.sparse.csgraph import dijkstra

from cairnbook.arrays import IntArray
from cairnbook.routing.adjacency import ArcCosts
from cairnbook.routing.graph import Graph
from cairnbook.routing.snapping import Snap

REUSED_EDGE_COST_FACTOR = 2
# Few legs cost more than this per metre of straight line.
COST_LIMIT_PER_METRE = 4.5
COST_LIMIT_GROWTH_FACTOR = 4


class Traversal(NamedTuple):
    """A walk along `edge` between two fractions of its length."""

    edge: int
    start_fraction: float
    end_fraction: float

    @property
    def span(self) -> float:
        """The walked fraction of the edge's length."""
        return abs(self.end_fraction - self.start_fraction)


Leg = list[Traversal]


def find_legs(graph: Graph, snaps: Sequence[Snap], max_grade: int, *, is_round_trip: bool) -> list[Leg]:
    """Return one leg per pair of consecutive `snaps`, which edges up to `max_grade` must connect."""
    search = _LegSearch(graph, max_grade, used_traversals=[])
    legs = [search.find_leg(start, end) for start, end in pairwise(snaps)]
    if is_round_trip:
        used_traversals = [traversal for leg in legs for traversal in leg]
        legs.append(_LegSearch(graph, max_grade, used_traversals).find_leg(snaps[-1], snaps[0]))
    return legs


class _LegSearch:
    """Dijkstra's algorithm between points on edges, with a higher cost where `used_traversals` lie."""

    def __init__(self, graph: Graph, max_grade: int, used_traversals: list[Traversal]) -> None:
        self._graph = graph
        self._used_traversals = used_traversals
        self._costs = (
            self._calculate_return_costs(max_grade) if used_traversals else graph.get_costs(max_grade)
        )

    def find_leg(self, start: Snap, end: Snap) -> Leg:
        """Return the cheapest leg, which has one traversal of zero span if `start` and `end` coincide."""
        legs = [self._find_leg_through_nodes(start, end)]
        if start.edge == end.edge:
            legs.insert(0, [Traversal(start.edge, start.fraction, end.fraction)])
            legs.sort(key=lambda leg: sum(map(self._calculate_cost, leg)))
        traversals = [traversal for traversal in legs[0] if traversal.span > 0]
        return traversals or [Traversal(start.edge, start.fraction, start.fraction)]

    def _find_leg_through_nodes(self, start: Snap, end: Snap) -> Leg:
        departures = self._connect_to_nodes(start, is_departure=True)
        arrivals = self._connect_to_nodes(end, is_departure=False)
        departure_costs = {node: self._calculate_cost(traversal) for node, traversal in departures.items()}
        arrival_costs = {node: self._calculate_cost(traversal) for node, traversal in arrivals.items()}
        nodes = self._find_nodes(departure_costs, arrival_costs, self._estimate_cost_limit(start, end))
        return [departures[nodes[0]], *self._traverse_nodes(nodes), arrivals[nodes[-1]]]

    def _find_nodes(
        self, departure_costs: dict[int, float], arrival_costs: dict[int, float], cost_limit: float
    ) -> list[int]:
        """Return the cheapest path. SciPy cannot stop at a target, so a growing `cost_limit` bounds it."""
        matrix = self._graph.adjacency.create_matrix(self._costs, departure_costs)
        for limit in (cost_limit, cost_limit * COST_LIMIT_GROWTH_FACTOR, np.inf):
            node_costs, predecessors = dijkstra(
                matrix, indices=self._graph.node_count, return_predecessors=True, limit=limit
            )
            cost, last_node = min((node_costs[node] + cost, node) for node, cost in arrival_costs.items())
            if cost < limit:
                return self._trace_nodes(predecessors, last_node)
        raise ValueError("No edges within max_grade connect the snaps.")

    def _estimate_cost_limit(self, start: Snap, end: Snap) -> float:
        graph, edges = self._graph, [start.edge, end.edge]
        distance_m = graph.accumulate_point_distances_m(graph.edge_first_points[edges])[-1]
        return COST_LIMIT_PER_METRE * float(distance_m + graph.edge_lengths_m[edges].sum())

    def _connect_to_nodes(self, snap: Snap, *, is_departure: bool) -> dict[int, Traversal]:
        """Map each node of the snapped edge (a loop has one) to the cheapest traversal from or to `snap`."""
        ends = [(self._graph.edge_start_nodes, 0.0), (self._graph.edge_end_nodes, 1.0)]
        traversals: dict[int, Traversal] = {}
        for nodes, node_fraction in ends:
            node = int(nodes[snap.edge])
            fractions = (snap.fraction, node_fraction) if is_departure else (node_fraction, snap.fraction)
            traversal = Traversal(snap.edge, *fractions)
            traversals[node] = min(traversals.get(node, traversal), traversal, key=self._calculate_cost)
        return traversals

    def _trace_nodes(self, predecessors: IntArray, last_node: int) -> list[int]:
        nodes = [last_node]
        while (node := predecessors.item(nodes[-1])) != self._graph.node_count:
            nodes.append(node)
        return nodes[::-1]

    def _traverse_nodes(self, nodes: list[int]) -> list[Traversal]:
        edge_count = len(self._graph.edge_grades)
        return [
            Traversal(arc, 0, 1) if arc < edge_count else Traversal(arc - edge_count, 1, 0)
            for arc in self._graph.adjacency.find_cheapest_arcs(self._costs, nodes).tolist()
        ]

    def _calculate_return_costs(self, max_grade: int) -> ArcCosts:
        used_spans = np.bincount(
            [traversal.edge for traversal in self._used_traversals],
            weights=[traversal.span for traversal in self._used_traversals],
            minlength=len(self._graph.edge_grades),
        )
        edge_factors = 1 + (REUSED_EDGE_COST_FACTOR - 1) * np.minimum(used_spans, 1.0)
        return self._graph.calculate_costs(max_grade, edge_factors)

    def _calculate_cost(self, traversal: Traversal) -> float:
        is_forward = traversal.end_fraction > traversal.start_fraction
        edge_costs = self._graph.edge_forward_costs if is_forward else self._graph.edge_backward_costs
        used_span = sum(
            _calculate_overlap(traversal, used)
            for used in self._used_traversals
            if used.edge == traversal.edge
        )
        weighted_span = traversal.span + (REUSED_EDGE_COST_FACTOR - 1) * min(used_span, traversal.span)
        return float(edge_costs[traversal.edge]) * weighted_span


def _calculate_overlap(first: Traversal, second: Traversal) -> float:
    first_low, first_high = sorted((first.start_fraction, first.end_fraction))
    second_low, second_high = sorted((second.start_fraction, second.end_fraction))
    return max(0.0, min(first_high, second_high) - max(first_low, second_low))
