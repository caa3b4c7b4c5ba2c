"""The community report stand-in: a few reports set in the sample region."""

from datetime import date
from functools import cache
from typing import NamedTuple

import numpy as np
import shapely
from fastapi.concurrency import run_in_threadpool
from scipy import ndimage

from cairnbook.reports.gpx import ReportTrack, TrackPoint
from cairnbook.reports.schemas import GPX_PATH_TEMPLATE, Report, ReportsResponse
from cairnbook.schemas import Credit
from dev.sample_region.generator import get_terrain_and_trails
from dev.sample_region.grid import CELL_SIZE_M
from dev.sample_region.places import convert_to_lon_lat

CREDIT = Credit(text="Sample reports for development", url="https://example.org/reports")
AUTHOR = "Cairnbook sample data"
REGION = "Larchdale valley"


class SampleReport(NamedTuple):
    """A report whose track follows the sample trails named in `trail_names`, in that order."""

    title: str
    date: date
    trail_names: tuple[str, ...] = ()


SAMPLE_REPORTS = {
    1: SampleReport("Marmot Knoll by the Marmot Trail", date(2026, 9, 19), ("Marmot Trail",)),
    2: SampleReport("Mirror Lake and Glacier Hut", date(2026, 8, 22), ("Lake Trail", "Hut Trail")),
    3: SampleReport("Piz Süla: traverse from Crystal Pass to Shepherd's Saddle", date(2026, 8, 8)),
    4: SampleReport("Gentian Top through Capercaillie Wood", date(2026, 7, 11), ("Gentian Trail",)),
    5: SampleReport("Around Mirror Lake in the first snow", date(2025, 10, 26)),
    6: SampleReport(
        "Great Cairn by the Glacier Route", date(2025, 8, 15), ("Lake Trail", "Hut Trail", "Glacier Route")
    ),
}


class FakeReportClient:
    """Serves SAMPLE_REPORTS."""

    async def search_reports(self, query: str) -> ReportsResponse:
        """Return the reports whose title or region contains every word of `query`."""
        reports = [
            _create_report(report_id)
            for report_id, sample in SAMPLE_REPORTS.items()
            if all(word in f"{sample.title} {REGION}".casefold() for word in query.casefold().split())
        ]
        return ReportsResponse(reports=reports, credit=CREDIT)

    async def fetch_track(self, report_id: int) -> ReportTrack | None:
        """Return a track with elevations and without times."""
        sample = SAMPLE_REPORTS.get(report_id)
        if sample is None or not sample.trail_names:
            return None
        points_by_trail = await run_in_threadpool(_create_trail_points)
        points = [point for name in sample.trail_names for point in points_by_trail[name]]
        return ReportTrack(sample.title, _create_report(report_id).url, AUTHOR, None, [points])

    async def close(self) -> None:
        """Do nothing; there is no connection."""


def _create_report(report_id: int) -> Report:
    sample = SAMPLE_REPORTS[report_id]
    return Report(
        id=report_id,
        title=sample.title,
        region=REGION,
        date=sample.date,
        url=f"{CREDIT.url}/{report_id}",
        gpx_url=GPX_PATH_TEMPLATE.format(id=report_id) if sample.trail_names else None,
        author=AUTHOR,
    )


@cache
def _create_trail_points() -> dict[str, list[TrackPoint]]:
    """Join the ways of each trail of the sample region."""
    terrain, trails = get_terrain_and_trails()
    points_by_trail: dict[str, list[TrackPoint]] = {}
    for trail in trails:
        positions = shapely.get_coordinates(trail.geometry)
        elevations = ndimage.map_coordinates(terrain, np.fliplr(positions).T / CELL_SIZE_M, order=1)
        for (x, y), ele_m in zip(positions, elevations, strict=True):
            lon, lat = convert_to_lon_lat(x, y)
            points_by_trail.setdefault(trail.tags.get("name", ""), []).append(TrackPoint(lat, lon, ele_m))
    return points_by_trail
