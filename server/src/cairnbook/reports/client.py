"""The camptocamp client."""

from http import HTTPStatus
from typing import Protocol

from fastapi.concurrency import run_in_threadpool

from cairnbook.config import Settings
from cairnbook.reports.gpx import ReportTrack
from cairnbook.reports.outings import (
    PREFERRED_LANGUAGE,
    SITE_URL,
    Outing,
    OutingListing,
    convert_to_report,
    convert_to_track,
)
from cairnbook.reports.schemas import ReportsResponse
from cairnbook.schemas import Credit
from cairnbook.upstream.http import UpstreamError, UpstreamHttpClient

CREDIT = Credit(text="Reports from camptocamp.org, © their authors (CC BY-NC-ND 3.0)", url=SITE_URL)
MAX_RESULT_COUNT = 30


class ReportClient(Protocol):
    """A source of community hike reports. Its methods raise UpstreamError when it fails."""

    async def search_reports(self, query: str) -> ReportsResponse:
        """Return the reports that match `query`."""

    async def fetch_track(self, report_id: int) -> ReportTrack | None:
        """Return a report's track, or None if the report or its track does not exist."""

    async def close(self) -> None:
        """Release the client's connections."""


class CamptocampClient:
    """Fetches hiking outings from CAMPTOCAMP_URL."""

    def __init__(self, settings: Settings) -> None:
        self._outings_url = f"{str(settings.camptocamp_url).rstrip('/')}/outings"
        self._http = UpstreamHttpClient(
            "camptocamp", settings, timeout_s=settings.upstream_timeout_s, max_connections=4
        )

    async def search_reports(self, query: str) -> ReportsResponse:
        """Return the first MAX_RESULT_COUNT hiking outings that match `query`."""
        params: dict[str, str | float] = {
            "q": query,
            "act": "hiking",
            "pl": PREFERRED_LANGUAGE,
            "limit": MAX_RESULT_COUNT,
        }
        listing = await self._http.get_json(self._outings_url, params, OutingListing)
        reports = [convert_to_report(outing) for outing in listing.documents]
        return ReportsResponse(reports=reports, credit=CREDIT)

    async def fetch_track(self, report_id: int) -> ReportTrack | None:
        """Return an outing's track, or None if the outing or its track does not exist."""
        try:
            outing = await self._http.get_json(f"{self._outings_url}/{report_id}", {}, Outing)
        except UpstreamError as error:
            if error.status_code in (HTTPStatus.NOT_FOUND, HTTPStatus.GONE):
                return None
            raise
        return await run_in_threadpool(convert_to_track, outing)

    async def close(self) -> None:
        """Release the client's connections."""
        await self._http.close()
