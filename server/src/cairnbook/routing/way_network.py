"""Ways as a network of short line segments, the input of the elevation profiles and the graph tiles."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
import shapely

from cairnbook.arrays import FloatArray, IntArray, concatenate_ranges
from cairnbook.geodesy import calculate_distances_m
from cairnbook.routing.geometry import UNITS_PER_DEGREE, pack_coordinates

MAX_SEGMENT_LENGTH_M = 30  # the DEM's resolution


class Way(NamedTuple):
    """A walkable way. `grade` is None if it is unknown."""

    geometry: shapely.LineString
    node_ids: Sequence[int]
    grade: int | None
    cost_factor: float
    is_off_ground: bool


@dataclass(frozen=True, eq=False)
class WayNetwork:
    """Distinct vertices and the distinct line segments between them, in the order of their ways."""

    vertex_lats: IntArray
    vertex_lons: IntArray
    segment_starts: IntArray
    segment_ends: IntArray
    segment_ways: IntArray
    segment_lengths_m: FloatArray

    def sum_by_vertex(self, segment_values: FloatArray) -> FloatArray:
        """Return for each vertex the sum of `segment_values` over the segments that touch it."""
        vertices = np.concatenate([self.segment_starts, self.segment_ends])
        sums = np.bincount(vertices, np.tile(segment_values, 2), minlength=len(self.vertex_lats))
        return sums.astype(np.float64)

    def calculate_degrees(self) -> FloatArray:
        """Return the number of segments at each vertex."""
        return self.sum_by_vertex(np.ones(len(self.segment_ways)))


def create_way_network(ways: Sequence[Way]) -> WayNetwork:
    """Join `ways` at their common nodes. Of overlapping ways, the first keeps the common segments."""
    lats, lons, point_ways = _subdivide_segments(*_list_points(ways))
    _, vertex_points, vertices = np.unique(
        pack_coordinates(lats, lons), return_index=True, return_inverse=True
    )
    starts, ends = vertices[:-1], vertices[1:]
    points = np.flatnonzero((point_ways[:-1] == point_ways[1:]) & (starts != ends))
    undirected_keys = np.minimum(starts, ends) * len(vertex_points) + np.maximum(starts, ends)
    points = points[np.sort(np.unique(undirected_keys[points], return_index=True)[1])]
    return WayNetwork(
        vertex_lats=lats[vertex_points],
        vertex_lons=lons[vertex_points],
        segment_starts=starts[points],
        segment_ends=ends[points],
        segment_ways=point_ways[points],
        segment_lengths_m=_calculate_steps_m(lats, lons)[points],
    )


def _list_points(ways: Sequence[Way]) -> tuple[IntArray, IntArray, IntArray]:
    coordinates, point_ways = shapely.get_coordinates([way.geometry for way in ways], return_index=True)
    # Regions of different age may disagree on a node's position. One position per id keeps their ways joined.
    node_ids = [node_id for way in ways for node_id in way.node_ids]
    _, first_points, nodes = np.unique(node_ids, return_index=True, return_inverse=True)
    lons, lats = np.rint(coordinates[first_points[nodes]] * UNITS_PER_DEGREE).astype(np.int64).T
    return lats, lons, point_ways


def _subdivide_segments(
    lats: IntArray, lons: IntArray, point_ways: IntArray
) -> tuple[IntArray, IntArray, IntArray]:
    """Insert points so that no segment of a way exceeds MAX_SEGMENT_LENGTH_M."""
    steps_m = np.where(point_ways[:-1] == point_ways[1:], _calculate_steps_m(lats, lons), 0)
    part_counts = np.append(steps_m // MAX_SEGMENT_LENGTH_M, 0).astype(np.int64) + 1
    points = np.repeat(np.arange(len(lats)), part_counts)
    parts = concatenate_ranges(np.zeros_like(part_counts), part_counts)
    new_lats, new_lons = (
        values[points] + np.diff(values, append=0)[points] * parts // part_counts[points]
        for values in (lats, lons)
    )
    return new_lats, new_lons, point_ways[points]


def _calculate_steps_m(lats: IntArray, lons: IntArray) -> FloatArray:
    lat_degrees, lon_degrees = lats / UNITS_PER_DEGREE, lons / UNITS_PER_DEGREE
    return calculate_distances_m(lat_degrees[:-1], lon_degrees[:-1], lat_degrees[1:], lon_degrees[1:])
