"""The binary format of a graph tile, which the app also decodes. docs/routing.md describes it."""

import struct
from dataclasses import dataclass

import numpy as np

from cairnbook.arrays import BoolArray, FloatArray, IntArray

FORMAT_VERSION = 1
MAGIC = b"CBGT"
# Magic, format version, node count, border node count, edge count, point count.
HEADER = struct.Struct("<4s5I")
# In file order. The 4-byte types come first, so that each array is aligned for a JavaScript typed array.
POINT_ARRAY_TYPES = {"point_lats": "<i4", "point_lons": "<i4", "point_elevations_m": "<f4"}
EDGE_ARRAY_TYPES = {
    "edge_point_counts": "<i4",
    "edge_start_nodes": "<i4",
    "edge_end_nodes": "<i4",
    "edge_lengths_m": "<f4",
    "edge_forward_costs": "<f4",
    "edge_backward_costs": "<f4",
    "edge_grades": "u1",
    "edge_is_assumed": "?",
}
ARRAY_TYPES = POINT_ARRAY_TYPES | EDGE_ARRAY_TYPES
EMPTY_TILE_DATA = HEADER.pack(MAGIC, FORMAT_VERSION, 0, 0, 0, 0)


@dataclass(frozen=True, eq=False)
class EdgeList:
    """Edges and their geometry. The points of each edge are consecutive and include both ends."""

    node_count: int
    point_lats: IntArray
    point_lons: IntArray
    point_elevations_m: FloatArray
    edge_point_counts: IntArray
    edge_start_nodes: IntArray
    edge_end_nodes: IntArray
    edge_lengths_m: FloatArray
    edge_forward_costs: FloatArray
    edge_backward_costs: FloatArray
    edge_grades: IntArray
    edge_is_assumed: BoolArray


@dataclass(frozen=True, eq=False)
class GraphTile(EdgeList):
    """The edges of one tile. The nodes below `border_node_count` also occur in a neighbouring tile."""

    border_node_count: int


def encode_graph_tile(tile: GraphTile) -> bytes:
    """Serialize `tile`."""
    counts = (tile.node_count, tile.border_node_count, len(tile.edge_grades), len(tile.point_lats))
    arrays = (getattr(tile, name).astype(dtype).tobytes() for name, dtype in ARRAY_TYPES.items())
    return HEADER.pack(MAGIC, FORMAT_VERSION, *counts) + b"".join(arrays)


def decode_graph_tile(data: bytes) -> GraphTile:
    """Return a tile whose arrays are read-only views of `data`."""
    magic, version, node_count, border_node_count, edge_count, point_count = HEADER.unpack_from(data)
    if (magic, version) != (MAGIC, FORMAT_VERSION):
        raise ValueError(f"Graph tile has format {magic!r} {version}, expected {MAGIC!r} {FORMAT_VERSION}.")
    arrays = {}
    offset = HEADER.size
    for name, dtype in ARRAY_TYPES.items():
        count = point_count if name in POINT_ARRAY_TYPES else edge_count
        arrays[name] = np.frombuffer(data, dtype, count, offset)
        offset += arrays[name].nbytes
    return GraphTile(node_count=node_count, border_node_count=border_node_count, **arrays)
