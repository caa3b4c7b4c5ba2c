"""The route finder: loads the graph around a request and plans on it."""

import threading
from itertools import pairwise
from typing import Protocol

from cachetools import LRUCache, cached
from sqlalchemy import Engine

from cairnbook.errors import ErrorCode
from cairnbook.osm.coverage import Coverage
from cairnbook.osm.snapshot import Snapshot
from cairnbook.routing.errors import RouteError
from cairnbook.routing.graph import Graph, join_graph_tiles
from cairnbook.routing.planner import plan_route
from cairnbook.routing.schemas import RouteRequest, RouteResponse
from cairnbook.routing.search_area import SearchArea, list_area_tiles, select_search_area
from cairnbook.routing.snapping import calculate_snap_bounds
from cairnbook.routing.tile_store import load_graph_tiles

BYTES_PER_MEGABYTE = 1024 * 1024
AREA_DEPENDENT_ERROR_CODES = {ErrorCode.NO_PATH, ErrorCode.GRADE_LIMIT}


class RouteFinder(Protocol):
    """Answers POST /route."""

    def find_route(self, request: RouteRequest, engine: Engine, snapshot: Snapshot) -> RouteResponse:
        """Return the route of `request`, or raise a RouteError."""
        ...


class GraphRouteFinder:
    """Searches the stored graph tiles. Thread-safe."""

    def __init__(self, cache_size_mb: int) -> None:
        cache: LRUCache[tuple[str, SearchArea], Graph] = LRUCache(
            cache_size_mb * BYTES_PER_MEGABYTE, getsizeof=Graph.estimate_size_bytes
        )
        # The condition makes concurrent requests for one area wait for a single load.
        self._load_cached_graph = cached(
            cache, key=lambda _engine, version, area: (version, area), condition=threading.Condition()
        )(_load_graph)

    def find_route(self, request: RouteRequest, engine: Engine, snapshot: Snapshot) -> RouteResponse:
        """Search near the waypoints, and in a wider area if they are not connected there."""
        _check_coverage(request, snapshot.coverage)
        try:
            return plan_route(self.get_graph(request, engine, snapshot, is_wide=False), request)
        except RouteError as error:
            if error.body.code not in AREA_DEPENDENT_ERROR_CODES:
                raise
        return plan_route(self.get_graph(request, engine, snapshot, is_wide=True), request)

    def get_graph(self, request: RouteRequest, engine: Engine, snapshot: Snapshot, *, is_wide: bool) -> Graph:
        """Return the graph of the search area of `request`."""
        return self._load_cached_graph(engine, snapshot.version, select_search_area(request, is_wide=is_wide))


def _load_graph(engine: Engine, _version: str, area: SearchArea) -> Graph:
    with engine.connect() as connection:
        tiles = load_graph_tiles(connection, list_area_tiles(area))
    return join_graph_tiles(tiles)


def _check_coverage(request: RouteRequest, coverage: Coverage) -> None:
    for index, waypoint in enumerate(request.waypoints):
        if not coverage.intersects(calculate_snap_bounds(waypoint)):
            message = f"waypoints[{index}] lies outside the imported regions."
            raise RouteError(ErrorCode.OUTSIDE_COVERAGE, message, index)
    for index, (start, end) in enumerate(pairwise(request.waypoints), start=1):
        if abs(end.lon - start.lon) > 180:
            raise RouteError(
                ErrorCode.NO_PATH, f"The leg to waypoints[{index}] crosses the antimeridian.", index
            )
