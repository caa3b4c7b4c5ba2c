"""Response body of GET /reports."""

import datetime

from pydantic import Field

from cairnbook.schemas import ApiModel, Credit

GPX_PATH_TEMPLATE = "/reports/{id}/gpx"


class Report(ApiModel):
    """A community hike report. `url` is its web page; `gpxUrl` is a path below the API's base URL."""

    id: int
    title: str
    region: str | None
    date: datetime.date | None
    url: str
    gpx_url: str | None = Field(examples=["/reports/946946/gpx"])
    author: str | None


class ReportsResponse(ApiModel):
    """The best matches. A client must show `credit` and each report's author with them."""

    reports: list[Report]
    credit: Credit
