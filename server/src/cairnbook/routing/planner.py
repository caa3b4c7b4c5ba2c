"""Plans a route on a loaded graph."""

from collections.abc import Sequence

import numpy as np

from cairnbook.bounding_box import BoundingBox
from cairnbook.errors import ErrorCode
from cairnbook.routing.errors import RouteError
from cairnbook.routing.geometry import accumulate_distances_m
from cairnbook.routing.grades import GRADE_BY_NUMBER, HARDEST_GRADE, NUMBER_BY_GRADE
from cairnbook.routing.graph import Graph, restrict_graph
from cairnbook.routing.response import create_route_response
from cairnbook.routing.schemas import HarderAlternative, RouteRequest, RouteResponse
from cairnbook.routing.search import Leg, find_legs
from cairnbook.routing.snapping import Snap, snap_waypoints

MAX_WAYPOINT_COUNT = 50
MAX_ROUTE_DISTANCE_M = 300_000
# A harder route is offered if it saves both this distance and this share of the route.
MIN_ALTERNATIVE_SAVING_M = 1000
MIN_ALTERNATIVE_SAVING_RATIO = 0.25


def check_request_limits(request: RouteRequest) -> None:
    """Refuse a request that exceeds a limit even on straight lines, before any graph is loaded."""
    if len(request.waypoints) > MAX_WAYPOINT_COUNT:
        message = f"waypoints has {len(request.waypoints)} items; the limit is {MAX_WAYPOINT_COUNT}."
        raise RouteError(ErrorCode.TOO_MANY_WAYPOINTS, message)
    lats, lons = np.array([(stop.lat, stop.lon) for stop in request.list_stops()]).T
    _check_distance(accumulate_distances_m(lats, lons)[-1])


def plan_route(graph: Graph, request: RouteRequest) -> RouteResponse:
    """Snap the waypoints of `request` and search the cheapest route through them."""
    if request.bbox is not None:
        graph = restrict_graph(graph, BoundingBox(*request.bbox))
    max_grade = NUMBER_BY_GRADE[request.max_grade]
    snaps = snap_waypoints(graph, request.waypoints, max_grade)
    legs = find_legs(graph, snaps, max_grade, is_round_trip=request.round_trip)
    distance_m = _sum_distance_m(graph, legs)
    _check_distance(distance_m)
    return create_route_response(
        graph, snaps, legs, _find_harder_alternative(graph, snaps, request, distance_m)
    )


def _check_distance(distance_m: float) -> None:
    if distance_m > MAX_ROUTE_DISTANCE_M:
        message = f"The route exceeds the limit of {MAX_ROUTE_DISTANCE_M // 1000} km."
        raise RouteError(ErrorCode.ROUTE_TOO_LONG, message)


def _find_harder_alternative(
    graph: Graph, snaps: Sequence[Snap], request: RouteRequest, route_distance_m: float
) -> HarderAlternative | None:
    """Return the easiest route above `request.max_grade` that is much shorter than `route_distance_m`."""
    min_saving_m = max(MIN_ALTERNATIVE_SAVING_M, MIN_ALTERNATIVE_SAVING_RATIO * route_distance_m)
    max_grade = NUMBER_BY_GRADE[request.max_grade]
    alternative = None
    # Starting at the hardest grade needs one search in the usual case, where no alternative exists.
    grade_limit = HARDEST_GRADE
    while grade_limit > max_grade:
        legs = find_legs(graph, snaps, grade_limit, is_round_trip=request.round_trip)
        distance_m = _sum_distance_m(graph, legs)
        grade = max(graph.edge_grades.item(traversal.edge) for leg in legs for traversal in leg)
        if grade <= max_grade or route_distance_m - distance_m < min_saving_m:
            break
        alternative = HarderAlternative(grade=GRADE_BY_NUMBER[grade], distance_m=distance_m)
        grade_limit = grade - 1
    return alternative


def _sum_distance_m(graph: Graph, legs: Sequence[Leg]) -> float:
    return sum(
        graph.edge_lengths_m.item(traversal.edge) * traversal.span for leg in legs for traversal in leg
    )
