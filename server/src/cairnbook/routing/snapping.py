"""Snaps waypoints to edges that connect them."""

import math
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from cairnbook.arrays import BoolArray, FloatArray, IntArray, concatenate_ranges
from cairnbook.bounding_box import BoundingBox
from cairnbook.errors import ErrorCode
from cairnbook.geodesy import METRES_PER_DEGREE
from cairnbook.routing.errors import RouteError
from cairnbook.routing.geometry import UNITS_PER_DEGREE
from cairnbook.routing.grades import GRADE_BY_NUMBER, HARDEST_GRADE
from cairnbook.routing.graph import Graph
from cairnbook.schemas import LatLon

MAX_SNAP_DISTANCE_M = 500
# The grade limit may add this much to a snap distance. More would replace the destination, for example
# a T4 summit by a T2 path below it.
GRADE_SNAP_TOLERANCE_M = 50


class Snap(NamedTuple):
    """The point at `fraction` of the length of `edge`, which is `distance_m` from its waypoint."""

    edge: int
    fraction: float
    distance_m: float


@dataclass(frozen=True, eq=False)
class _Candidates:
    """A waypoint's nearest point on each line segment around it."""

    edges: IntArray
    point_positions: FloatArray  # index of the segment's first point, plus the fraction of the segment
    distances_m: FloatArray

    def apply_mask(self, mask: BoolArray) -> "_Candidates":
        return _Candidates(self.edges[mask], self.point_positions[mask], self.distances_m[mask])


def snap_waypoints(graph: Graph, waypoints: Sequence[LatLon], max_grade: int) -> list[Snap]:
    """Return the nearest points that edges up to `max_grade` connect, or raise the reason that none exist."""
    all_candidates = [_find_candidates(graph, waypoint) for waypoint in waypoints]
    for index, candidates in enumerate(all_candidates):
        if len(candidates.edges) == 0:
            message = f"waypoints[{index}] is more than {MAX_SNAP_DISTANCE_M} m from a path."
            raise RouteError(ErrorCode.TOO_FAR_FROM_PATH, message, index)

    unlimited_indexes = _select_connected_candidates(graph, all_candidates, HARDEST_GRADE)
    if unlimited_indexes is None:
        index = _find_disconnected_waypoint(graph, all_candidates, HARDEST_GRADE)
        raise RouteError(ErrorCode.NO_PATH, f"No path connects waypoints[{index}] to the others.", index)

    near_candidates = [
        candidates.apply_mask(
            candidates.distances_m <= candidates.distances_m[index] + GRADE_SNAP_TOLERANCE_M
        )
        for candidates, index in zip(all_candidates, unlimited_indexes, strict=True)
    ]
    indexes = _select_connected_candidates(graph, near_candidates, max_grade)
    if indexes is None:
        raise _create_grade_error(graph, near_candidates, max_grade)
    return [
        _create_snap(graph, candidates, index)
        for candidates, index in zip(near_candidates, indexes, strict=True)
    ]


def calculate_snap_bounds(waypoint: LatLon) -> BoundingBox:
    """Return the bounds of all points within MAX_SNAP_DISTANCE_M of `waypoint`."""
    lat, lon = waypoint.lat, waypoint.lon
    lat_radius = MAX_SNAP_DISTANCE_M / METRES_PER_DEGREE
    lon_radius = lat_radius / math.cos(math.radians(lat))
    return BoundingBox(lon - lon_radius, lat - lat_radius, lon + lon_radius, lat + lat_radius)


def _create_grade_error(graph: Graph, all_candidates: list[_Candidates], max_grade: int) -> RouteError:
    index = _find_disconnected_waypoint(graph, all_candidates, max_grade)
    required_grade = next(
        GRADE_BY_NUMBER[grade]
        for grade in range(max_grade + 1, HARDEST_GRADE + 1)
        if _select_connected_candidates(graph, all_candidates, grade) is not None
    )
    message = f"The route to waypoints[{index}] needs maxGrade {required_grade}."
    return RouteError(ErrorCode.GRADE_LIMIT, message, index, required_grade)


def _find_candidates(graph: Graph, waypoint: LatLon) -> _Candidates:
    lat, lon = waypoint.lat, waypoint.lon
    lon_scale = math.cos(math.radians(lat))
    edges = np.flatnonzero(graph.match_edges(calculate_snap_bounds(waypoint)))
    edges = edges[graph.edge_grades[edges] <= HARDEST_GRADE]
    segment_counts = graph.edge_point_counts[edges] - 1
    points = concatenate_ranges(graph.edge_first_points[edges], segment_counts)

    # Equirectangular projection with the waypoint at the origin, in degrees of latitude.
    xs = (graph.point_lons[points] / UNITS_PER_DEGREE - lon) * lon_scale
    ys = graph.point_lats[points] / UNITS_PER_DEGREE - lat
    x_steps = (graph.point_lons[points + 1] / UNITS_PER_DEGREE - lon) * lon_scale - xs
    y_steps = graph.point_lats[points + 1] / UNITS_PER_DEGREE - lat - ys
    fractions = np.clip(-(xs * x_steps + ys * y_steps) / (x_steps**2 + y_steps**2), 0, 1)
    distances_m = (
        np.sqrt((xs + fractions * x_steps) ** 2 + (ys + fractions * y_steps) ** 2) * METRES_PER_DEGREE
    )
    candidates = _Candidates(np.repeat(edges, segment_counts), points + fractions, distances_m)
    return candidates.apply_mask(distances_m <= MAX_SNAP_DISTANCE_M)


def _select_connected_candidates(
    graph: Graph, all_candidates: list[_Candidates], max_grade: int
) -> list[int] | None:
    """Return one candidate index per waypoint, or None if no component reaches every waypoint.

    Of several such components, the one with the lowest sum of snap distances is chosen.
    """
    choices = [(item, _find_nearest_by_component(graph, item, max_grade)) for item in all_candidates]
    common_components = set.intersection(*(set(nearest) for _, nearest in choices))
    if not common_components:
        return None
    best_component = min(
        common_components,
        key=lambda component: sum(
            candidates.distances_m[nearest[component]] for candidates, nearest in choices
        ),
    )
    return [nearest[best_component] for _, nearest in choices]


def _find_disconnected_waypoint(graph: Graph, all_candidates: list[_Candidates], max_grade: int) -> int:
    """Return the first waypoint outside the component that reaches the most waypoints and nodes."""
    reached = [set(_find_nearest_by_component(graph, item, max_grade)) for item in all_candidates]
    waypoint_counts = Counter(component for components in reached for component in components)
    node_counts = np.bincount(graph.get_components(max_grade))
    main_component = max(
        waypoint_counts,
        key=lambda component: (waypoint_counts[component], node_counts[component]),
        default=None,
    )
    return next(index for index, components in enumerate(reached) if main_component not in components)


def _find_nearest_by_component(graph: Graph, candidates: _Candidates, max_grade: int) -> dict[int, int]:
    """Map each component to the index of its nearest candidate up to `max_grade`."""
    indexes = np.flatnonzero(graph.edge_grades[candidates.edges] <= max_grade)
    components = graph.get_components(max_grade)[graph.edge_start_nodes[candidates.edges[indexes]]]
    distances_m = candidates.distances_m[indexes]
    return {
        component: int(indexes[np.where(components == component, distances_m, np.inf).argmin()])
        for component in np.unique(components).tolist()
    }


def _create_snap(graph: Graph, candidates: _Candidates, index: int) -> Snap:
    edge = int(candidates.edges[index])
    point_fractions = graph.calculate_point_fractions(edge)
    point_indexes = graph.edge_first_points[edge] + np.arange(len(point_fractions))
    fraction = np.interp(candidates.point_positions[index], point_indexes, point_fractions)
    return Snap(edge, float(fraction), float(candidates.distances_m[index]))
