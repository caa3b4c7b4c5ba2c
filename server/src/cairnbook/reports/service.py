"""Searches reports and builds their GPX files, with a brief cache of both."""

from fastapi.concurrency import run_in_threadpool

from cairnbook.config import Settings
from cairnbook.errors import ApiError, ErrorCode
from cairnbook.reports.client import ReportClient
from cairnbook.reports.gpx import serialize_gpx
from cairnbook.reports.schemas import ReportsResponse
from cairnbook.upstream.memory_cache import MemoryCache

SOURCE_NAME = "The report source"
CACHE_TTL_S = 300


class ReportService:
    """Answers GET /reports and GET /reports/{id}/gpx."""

    def __init__(self, settings: Settings, client: ReportClient) -> None:
        self._client = client
        self._search_cache = MemoryCache[ReportsResponse](
            SOURCE_NAME, max_entries=200, ttl_s=CACHE_TTL_S, timeout_s=settings.upstream_timeout_s
        )
        self._gpx_cache = MemoryCache[bytes](
            SOURCE_NAME, max_entries=10, ttl_s=CACHE_TTL_S, timeout_s=settings.upstream_timeout_s
        )

    async def search_reports(self, query: str) -> ReportsResponse:
        """Return the reports that match `query`."""
        return await self._search_cache.get_or_fetch(query, lambda: self._client.search_reports(query))

    async def get_gpx(self, report_id: int) -> bytes:
        """Return a report's track as a GPX document."""
        return await self._gpx_cache.get_or_fetch(report_id, lambda: self._build_gpx(report_id))

    async def _build_gpx(self, report_id: int) -> bytes:
        track = await self._client.fetch_track(report_id)
        if track is None:
            raise ApiError(ErrorCode.NOT_FOUND, f"Report {report_id} does not exist or has no track.")
        return await run_in_threadpool(serialize_gpx, track)
