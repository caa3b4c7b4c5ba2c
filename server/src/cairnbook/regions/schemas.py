"""Response body of GET /regions."""

from datetime import datetime

from cairnbook.schemas import ApiModel


class RegionSummary(ApiModel):
    """An imported region; `bbox` is w, s, e, n."""

    name: str
    bbox: tuple[float, float, float, float]
    imported_at: datetime


class RegionsResponse(ApiModel):
    """The regions with maps and routing, ordered by name."""

    regions: list[RegionSummary]
