"""Plans a route on a loaded graph."""

from collections.abc import Sequence
from typing import NamedTuple

from cairnbook.bounding_box import BoundingBox
from cairnbook.errors import ErrorCode
from cairnbook.geodesy import accumulate_distances_m
from cairnbook.routing.errors import RouteError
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


class Route(NamedTuple):
    """The result of a search. `grade` is the hardest grade on `legs`."""

    legs: list[Leg]
    grade: int
    distance_m: float


def check_request_limits(request: RouteRequest) -> None:
    """Refuse a request that exceeds a limit even on straight lines, before any graph is loaded."""
    if len(request.waypoints) > MAX_WAYPOINT_COUNT:
        message = f"waypoints has {len(request.waypoints)} items; the limit is {MAX_WAYPOINT_COUNT}."
        raise RouteError(ErrorCode.TOO_MANY_WAYPOINTS, message)
    lats, lons = request.get_stop_coordinates()
    _check_distance(accumulate_distances_m(lats, lons)[-1])


def plan_route(graph: Graph, request: RouteRequest) -> RouteResponse:
    """Snap the waypoints of `request` and search the cheapest route through them."""
    if request.bbox is not None:
        graph = restrict_graph(graph, BoundingBox(*request.bbox))
    max_grade = NUMBER_BY_GRADE[request.max_grade]
    snaps = snap_waypoints(graph, request.waypoints, max_grade)
    *harder_routes, route = search_routes(graph, snaps, max_grade, is_round_trip=request.round_trip)
    _check_distance(route.distance_m)
    return create_route_response(graph, snaps, route.legs, _select_harder_alternative(route, harder_routes))


def search_routes(graph: Graph, snaps: Sequence[Snap], max_grade: int, *, is_round_trip: bool) -> list[Route]:
    """Return the cheapest route of all, and then ever easier routes until one keeps to `max_grade`.

    The first route usually keeps to it, so that one search also rules out a harder alternative.
    """
    routes = [_search_route(graph, snaps, HARDEST_GRADE, is_round_trip=is_round_trip)]
    while routes[-1].grade > max_grade:
        routes.append(_search_route(graph, snaps, routes[-1].grade - 1, is_round_trip=is_round_trip))
    return routes


def _check_distance(distance_m: float) -> None:
    if distance_m > MAX_ROUTE_DISTANCE_M:
        message = f"The route exceeds the limit of {MAX_ROUTE_DISTANCE_M // 1000} km."
        raise RouteError(ErrorCode.ROUTE_TOO_LONG, message)


def _search_route(graph: Graph, snaps: Sequence[Snap], max_grade: int, *, is_round_trip: bool) -> Route:
    legs = find_legs(graph, snaps, max_grade, is_round_trip=is_round_trip)
    traversals = [traversal for leg in legs for traversal in leg]
    return Route(
        legs=legs,
        grade=max(graph.edge_grades.item(traversal.edge) for traversal in traversals),
        distance_m=sum(
            graph.edge_lengths_m.item(traversal.edge) * traversal.span for traversal in traversals
        ),
    )


def _select_harder_alternative(route: Route, harder_routes: Sequence[Route]) -> HarderAlternative | None:
    """Return the easiest of `harder_routes` that is much shorter than `route`."""
    min_saving_m = max(MIN_ALTERNATIVE_SAVING_M, MIN_ALTERNATIVE_SAVING_RATIO * route.distance_m)
    shorter_routes = [item for item in harder_routes if route.distance_m - item.distance_m >= min_saving_m]
    if not shorter_routes:
        return None
    easiest_route = min(shorter_routes, key=lambda item: item.grade)
    return HarderAlternative(grade=GRADE_BY_NUMBER[easiest_route.grade], distance_m=easiest_route.distance_m)
