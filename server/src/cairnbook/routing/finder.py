"""The route finder: loads the graph around a request and plans on it."""

import threading
from collections.abc import Hashable
from itertools import pairwise
from typing import Protocol

from cachetools import LRUCache, cachedmethod
from sqlalchemy import Engine

from cairnbook.errors import ErrorCode
from cairnbook.osm.coverage import Coverage
from cairnbook.osm.snapshot import Snapshot
from cairnbook.routing.errors import RouteError
from cairnbook.routing.graph import Graph, join_graph_tiles
from cairnbook.routing.planner import plan_route
from cairnbook.routing.schemas import RouteRequest, RouteResponse
from cairnbook.routing.search_area import (
    TILES_PER_BLOCK_SIDE,
    SearchArea,
    list_area_tiles,
    select_search_area,
)
from cairnbook.routing.snapping import calculate_snap_bounds
from cairnbook.routing.tile_store import list_stored_blocks, load_graph_tiles

BYTES_PER_MEGABYTE = 1024 * 1024
AREA_DEPENDENT_ERROR_CODES = {ErrorCode.NO_PATH, ErrorCode.GRADE_LIMIT}


class RouteFinder(Protocol):
    """A source of routes."""

    def find_route(self, request: RouteRequest, engine: Engine, snapshot: Snapshot) -> RouteResponse:
        """Return the route of `request`, or raise a RouteError."""


class GraphRouteFinder:
    """Searches the stored graph tiles. Thread-safe."""

    def __init__(self, cache_size_mb: int) -> None:
        self._graph_cache: LRUCache[Hashable, Graph] = LRUCache(
            cache_size_mb * BYTES_PER_MEGABYTE, getsizeof=Graph.estimate_size_bytes
        )
        self._stored_area_cache: LRUCache[Hashable, SearchArea] = LRUCache(1)
        # Guards both caches, and makes concurrent requests for one key wait for a single load.
        self._cache_condition = threading.Condition()

    def find_route(self, request: RouteRequest, engine: Engine, snapshot: Snapshot) -> RouteResponse:
        """Search near the waypoints, and in a wider area if they are not connected there."""
        _check_coverage(request, snapshot.coverage)
        try:
            return plan_route(self.get_graph(request, engine, snapshot, is_wide=False), request)
        except RouteError as error:
            _check_unsnapped_waypoint(error, request, snapshot.coverage)
            if error.body.code not in AREA_DEPENDENT_ERROR_CODES:
                raise
        return plan_route(self.get_graph(request, engine, snapshot, is_wide=True), request)

    def get_graph(self, request: RouteRequest, engine: Engine, snapshot: Snapshot, *, is_wide: bool) -> Graph:
        """Return the graph of the search area of `request`."""
        # Areas that differ only in blocks without tiles share one cached graph.
        area = select_search_area(request, is_wide=is_wide) & self._load_stored_area(engine, snapshot.version)
        return self._load_graph(engine, snapshot.version, area)

    @cachedmethod(lambda self: self._stored_area_cache, condition=lambda self: self._cache_condition)
    def _load_stored_area(self, engine: Engine, _data_version: str) -> SearchArea:
        with engine.connect() as connection:
            return frozenset(list_stored_blocks(connection, TILES_PER_BLOCK_SIDE))

    @cachedmethod(lambda self: self._graph_cache, condition=lambda self: self._cache_condition)
    def _load_graph(self, engine: Engine, _data_version: str, area: SearchArea) -> Graph:
        with engine.connect() as connection:
            tiles = load_graph_tiles(connection, list_area_tiles(area))
        return join_graph_tiles(tiles)


def _check_coverage(request: RouteRequest, coverage: Coverage) -> None:
    for index, waypoint in enumerate(request.waypoints):
        if not coverage.intersects(calculate_snap_bounds(waypoint)):
            raise _create_coverage_error(index)
    for index, (start, end) in enumerate(pairwise(request.waypoints), start=1):
        if abs(end.lon - start.lon) > 180:
            raise RouteError(
                ErrorCode.NO_PATH, f"The leg to waypoints[{index}] crosses the antimeridian.", index
            )


def _check_unsnapped_waypoint(error: RouteError, request: RouteRequest, coverage: Coverage) -> None:
    """Outside the regions' boundaries, a waypoint may well have a path that was not imported."""
    index = error.body.waypoint_index
    if error.body.code is ErrorCode.TOO_FAR_FROM_PATH and index is not None:
        waypoint = request.waypoints[index]
        if not coverage.contains_point(waypoint.lon, waypoint.lat):
            raise _create_coverage_error(index) from error


def _create_coverage_error(waypoint_index: int) -> RouteError:
    message = f"waypoints[{waypoint_index}] lies outside the imported regions."
    return RouteError(ErrorCode.OUTSIDE_COVERAGE, message, waypoint_index)
