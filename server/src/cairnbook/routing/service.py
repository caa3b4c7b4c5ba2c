"""Runs route searches in the thread pool, a few at a time."""

import asyncio

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Engine

from cairnbook.osm.snapshot import SnapshotStore
from cairnbook.routing.finder import RouteFinder
from cairnbook.routing.planner import check_request_limits
from cairnbook.routing.schemas import RouteRequest, RouteResponse

# A running search holds a thread, and a graph that the size limit of the graph cache may not count.
MAX_CONCURRENT_SEARCHES = 4


class RouteService:
    """Answers POST /route."""

    def __init__(self, engine: Engine, snapshot_store: SnapshotStore, finder: RouteFinder) -> None:
        self._engine = engine
        self._snapshot_store = snapshot_store
        self._finder = finder
        self._search_semaphore = asyncio.Semaphore(MAX_CONCURRENT_SEARCHES)

    async def find_route(self, request: RouteRequest) -> RouteResponse:
        """Return the route of `request`, or raise a RouteError."""
        check_request_limits(request)
        async with self._search_semaphore:
            return await run_in_threadpool(self._search_current_data, request)

    def _search_current_data(self, request: RouteRequest) -> RouteResponse:
        return self._finder.find_route(request, self._engine, self._snapshot_store.get_snapshot())
