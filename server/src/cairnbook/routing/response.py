"""Turns the legs of a route into a RouteResponse."""

from collections.abc import Sequence

import numpy as np

from cairnbook.arrays import FloatArray, IntArray, concatenate_ranges, find_runs
from cairnbook.geodesy import accumulate_distances_m
from cairnbook.routing.geometry import UNITS_PER_DEGREE
from cairnbook.routing.grades import GRADE_BY_NUMBER
from cairnbook.routing.graph import Graph
from cairnbook.routing.schemas import HarderAlternative, PathGrade, RoutePoint, RouteResponse, SnappedWaypoint
from cairnbook.routing.search import Leg, Traversal
from cairnbook.routing.snapping import Snap
from cairnbook.routing.statistics import calculate_ascent_and_descent, find_challenging_segments

# A position is a fractional index into the graph's points. Rounding keeps a snap to a vertex exact.
POSITION_DECIMALS = 3
ELEVATION_STEPS_PER_METRE = 10


def create_route_response(
    graph: Graph, snaps: Sequence[Snap], legs: Sequence[Leg], harder_alternative: HarderAlternative | None
) -> RouteResponse:
    """Build the geometry of `legs` and its statistics."""
    traversals = [traversal for leg in legs for traversal in leg]
    positions, segment_counts = _list_positions(graph, traversals)
    edges = np.repeat([traversal.edge for traversal in traversals], segment_counts)
    last_traversals = np.cumsum([len(leg) for leg in legs]) - 1
    waypoint_indexes = [0, *np.cumsum(segment_counts)[last_traversals].tolist()]

    lats = _round_half_up(_interpolate_values(graph.point_lats, positions)) / UNITS_PER_DEGREE
    lons = _round_half_up(_interpolate_values(graph.point_lons, positions)) / UNITS_PER_DEGREE
    elevations_m = _interpolate_values(graph.point_elevations_m, positions)
    elevations_m = _round_half_up(elevations_m * ELEVATION_STEPS_PER_METRE) / ELEVATION_STEPS_PER_METRE
    distances_m = accumulate_distances_m(lats, lons)
    ascent_m, descent_m = calculate_ascent_and_descent(elevations_m)
    # Validation would copy every point of the geometry.
    return RouteResponse.model_construct(
        geometry=_create_geometry(lats, lons, elevations_m),
        distance_m=distances_m.item(-1),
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


def _list_positions(graph: Graph, traversals: Sequence[Traversal]) -> tuple[FloatArray, IntArray]:
    """Return the position of each route point, and the number of line segments of each traversal."""
    edges, start_fractions, end_fractions = map(np.array, zip(*traversals, strict=True))
    starts = _convert_to_positions(graph, edges, start_fractions)
    ends = _convert_to_positions(graph, edges, end_fractions)
    # Negating the positions of a backward traversal makes them ascend too.
    signs = np.where(starts <= ends, 1.0, -1.0)
    first_vertices = np.floor(signs * starts).astype(np.int64) + 1
    segment_counts = np.maximum(np.ceil(signs * ends).astype(np.int64) - first_vertices, 0) + 1
    positions = concatenate_ranges(first_vertices, segment_counts) * np.repeat(signs, segment_counts)
    positions[np.cumsum(segment_counts) - 1] = ends
    return np.append(starts[0], positions), segment_counts


def _convert_to_positions(graph: Graph, edges: IntArray, fractions: FloatArray) -> FloatArray:
    offsets = fractions * (graph.edge_point_counts[edges] - 1.0)
    for index in np.flatnonzero((fractions > 0) & (fractions < 1)):
        point_fractions = graph.calculate_point_fractions(edges[index])
        offsets[index] = np.interp(fractions[index], point_fractions, np.arange(len(point_fractions)))
    return offsets.round(POSITION_DECIMALS) + graph.edge_first_points[edges]


def _interpolate_values(values: IntArray | FloatArray, positions: FloatArray) -> FloatArray:
    lower_values = values[np.floor(positions).astype(np.int64)].astype(np.float64)
    upper_values = values[np.ceil(positions).astype(np.int64)]
    return lower_values + (upper_values - lower_values) * (positions % 1)


def _round_half_up(values: FloatArray) -> FloatArray:
    """Round as the app's `Math.round` does; NumPy rounds half to even."""
    rounded_values: FloatArray = np.floor(values + 0.5)
    return rounded_values


def _create_geometry(lats: FloatArray, lons: FloatArray, elevations_m: FloatArray) -> list[RoutePoint]:
    nullable_elevations_m = elevations_m.tolist()
    for index in np.flatnonzero(np.isnan(elevations_m)):
        nullable_elevations_m[index] = None
    return [
        {"lat": lat, "lon": lon, "ele": elevation_m}
        for lat, lon, elevation_m in zip(lats.tolist(), lons.tolist(), nullable_elevations_m, strict=True)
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
