"""Turns the legs of a route into a RouteResponse."""

import math
from collections.abc import Sequence

import numpy as np

from cairnbook.routing.arrays import FloatArray, IntArray, find_runs
from cairnbook.routing.geometry import UNITS_PER_DEGREE, accumulate_distances_m
from cairnbook.routing.grades import GRADE_BY_NUMBER
from cairnbook.routing.graph import Graph
from cairnbook.routing.schemas import HarderAlternative, PathGrade, RoutePoint, RouteResponse, SnappedWaypoint
from cairnbook.routing.search import Leg, Traversal
from cairnbook.routing.snapping import Snap
from cairnbook.routing.statistics import calculate_ascent_and_descent, find_challenging_segments

# A position is a fractional index into the graph's points. Rounding keeps a snap to a vertex exact.
POSITION_DECIMALS = 3


def create_route_response(
    graph: Graph, snaps: Sequence[Snap], legs: Sequence[Leg], harder_alternative: HarderAlternative | None
) -> RouteResponse:
    """Build the geometry of `legs` and its statistics."""
    positions = [_get_position(graph, legs[0][0].edge, legs[0][0].start_fraction)]
    segment_edges: list[int] = []
    waypoint_indexes = [0]
    for leg in legs:
        for traversal in leg:
            following_positions = _list_following_positions(graph, traversal)
            positions += following_positions
            segment_edges += [traversal.edge] * len(following_positions)
        waypoint_indexes.append(len(positions) - 1)

    position_array, edges = np.array(positions, np.float64), np.array(segment_edges)
    lats = _interpolate_values(graph.point_lats, position_array).round() / UNITS_PER_DEGREE
    lons = _interpolate_values(graph.point_lons, position_array).round() / UNITS_PER_DEGREE
    elevations_m = _interpolate_values(graph.point_elevations_m, position_array).round(1)
    distances_m = accumulate_distances_m(lats, lons)
    ascent_m, descent_m = calculate_ascent_and_descent(elevations_m)
    return RouteResponse(
        geometry=_create_geometry(lats, lons, elevations_m),
        distance_m=distances_m[-1],
        ascent_m=ascent_m,
        descent_m=descent_m,
        path_grades=_list_path_grades(graph, edges, distances_m),
        challenging_segments=find_challenging_segments(distances_m, elevations_m, graph.edge_grades[edges]),
        snapped_waypoints=[
            SnappedWaypoint(
                lat=lats[index], lon=lons[index], snap_distance_m=snap.distance_m, geometry_idx=index
            )
            # A round trip has one more index: its return to the first waypoint.
            for snap, index in zip(snaps, waypoint_indexes, strict=False)
        ],
        harder_alternative=harder_alternative,
    )


def _get_position(graph: Graph, edge: int, fraction: float) -> float:
    first_point: int = graph.edge_first_points.item(edge)
    point_count: int = graph.edge_point_counts.item(edge)
    if fraction in (0, 1):
        return first_point + fraction * (point_count - 1)
    offset = np.interp(fraction, graph.calculate_point_fractions(edge), np.arange(point_count))
    return first_point + round(float(offset), POSITION_DECIMALS)


def _list_following_positions(graph: Graph, traversal: Traversal) -> list[float]:
    """Return the positions of `traversal` after its start."""
    start = _get_position(graph, traversal.edge, traversal.start_fraction)
    end = _get_position(graph, traversal.edge, traversal.end_fraction)
    if start <= end:
        return [*range(math.floor(start) + 1, math.ceil(end)), end]
    return [*range(math.ceil(start) - 1, math.floor(end), -1), end]


def _interpolate_values(values: IntArray | FloatArray, positions: FloatArray) -> FloatArray:
    lower_values = values[np.floor(positions).astype(np.int64)].astype(np.float64)
    upper_values = values[np.ceil(positions).astype(np.int64)]
    return lower_values + (upper_values - lower_values) * (positions % 1)


def _create_geometry(lats: FloatArray, lons: FloatArray, elevations_m: FloatArray) -> list[RoutePoint]:
    return [
        {"lat": lat, "lon": lon, "ele": None if math.isnan(elevation_m) else elevation_m}
        for lat, lon, elevation_m in zip(lats.tolist(), lons.tolist(), elevations_m.tolist(), strict=True)
    ]


def _list_path_grades(graph: Graph, segment_edges: IntArray, distances_m: FloatArray) -> list[PathGrade]:
    grades, is_assumed = graph.edge_grades[segment_edges], graph.edge_is_assumed[segment_edges]
    return [
        PathGrade(
            start_idx=start,
            end_idx=end,
            grade=GRADE_BY_NUMBER[grades[start]],
            is_assumed=bool(is_assumed[start]),
            distance_m=distances_m[end] - distances_m[start],
        )
        for start, end in find_runs(grades * 2 + is_assumed)
    ]
