"""The graph as a sparse matrix for SciPy.

An edge has two arcs: arc `edge` runs forward, and arc `edge_count + edge` backward. The matrix has one entry
per ordered pair of nodes, so parallel arcs share an entry that holds their lowest cost.

The matrix omits the arcs into dead ends, since no path leads through one. A search reaches a point on a
dead-end edge through the edge's other node.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

import numpy as np
from scipy.sparse import csr_array

from cairnbook.arrays import FloatArray, IntArray
from cairnbook.routing.graph_tile import EdgeList


@dataclass(frozen=True, eq=False)
class ArcCosts:
    """One cost per item of `Adjacency.sorted_arcs`, and the lowest of them per matrix entry."""

    by_sorted_arc: FloatArray
    by_entry: FloatArray


@dataclass(frozen=True, eq=False)
class Adjacency:
    """A CSR structure. The arcs of entry `i` are `sorted_arcs[entry_offsets[i]:entry_offsets[i + 1]]`."""

    node_count: int
    sorted_arcs: IntArray
    entry_offsets: IntArray
    entry_keys: IntArray  # row * node_count + column
    entry_columns: IntArray
    row_offsets: IntArray

    def arrange_costs(self, forward_costs: FloatArray, backward_costs: FloatArray) -> ArcCosts:
        """Bring costs per edge into matrix order."""
        costs = np.concatenate([forward_costs, backward_costs])[self.sorted_arcs]
        return ArcCosts(costs.astype(np.float32), np.minimum.reduceat(costs, self.entry_offsets[:-1]))

    def create_matrix(self, costs: ArcCosts, source_costs: Mapping[int, float]) -> csr_array:
        """Create the matrix with an extra node, `node_count`, whose arcs are `source_costs`."""
        data = np.concatenate([costs.by_entry, list(source_costs.values())])
        columns = np.concatenate([self.entry_columns, list(source_costs)], dtype=np.int32)
        row_offsets = np.concatenate([self.row_offsets, [len(data)]], dtype=np.int32)
        return csr_array((data, columns, row_offsets), shape=(self.node_count + 1, self.node_count + 1))

    def find_cheapest_arcs(self, costs: ArcCosts, nodes: Sequence[int]) -> IntArray:
        """Return the cheapest arc between each pair of consecutive `nodes`."""
        path = np.array(nodes, np.int64)
        entries = np.searchsorted(self.entry_keys, path[:-1] * self.node_count + path[1:])
        offsets, end_offsets = self.entry_offsets[entries], self.entry_offsets[entries + 1]
        for step in np.flatnonzero(end_offsets - offsets > 1):
            offsets[step] += costs.by_sorted_arc[offsets[step] : end_offsets[step]].argmin()
        return self.sorted_arcs[offsets]


def create_adjacency(edges: EdgeList) -> Adjacency:
    """Sort the arcs of `edges` by row and column, and group them into matrix entries."""
    rows = np.concatenate([edges.edge_start_nodes, edges.edge_end_nodes], dtype=np.int64)
    columns = np.concatenate([edges.edge_end_nodes, edges.edge_start_nodes])
    keys = rows * edges.node_count + columns
    arcs = np.flatnonzero(np.bincount(rows)[columns] > 1)
    sorted_arcs = arcs[np.argsort(keys[arcs], kind="stable")]
    entry_offsets = np.flatnonzero(np.diff(keys[sorted_arcs], prepend=-1, append=-1))
    entry_arcs = sorted_arcs[entry_offsets[:-1]]
    return Adjacency(
        node_count=edges.node_count,
        sorted_arcs=sorted_arcs.astype(np.int32),
        entry_offsets=entry_offsets.astype(np.int32),
        entry_keys=keys[entry_arcs],
        entry_columns=columns[entry_arcs],
        row_offsets=np.searchsorted(rows[entry_arcs], np.arange(edges.node_count + 1)).astype(np.int32),
    )
