"""Response body of GET /zones."""

from datetime import date
from enum import StrEnum
from typing import Literal

from pydantic import Field

from cairnbook.schemas import ApiModel, DataSource, SourceStatus

MONTH_DAY_PATTERN = r"^\d{2}-\d{2}$"


class ZoneType(StrEnum):
    """Kind of restriction."""

    NATURE_RESERVE = "nature_reserve"
    WILDLIFE_REST = "wildlife_rest"
    MILITARY = "military"
    PRIVATE = "private"
    CLOSURE = "closure"


class Season(ApiModel):
    """An annual period as MM-DD, both ends included. `start` after `end` crosses New Year."""

    start: str = Field(pattern=MONTH_DAY_PATTERN)
    end: str = Field(pattern=MONTH_DAY_PATTERN)


class ZonePolygon(ApiModel):
    """A GeoJSON MultiPolygon: positions are [lon, lat]."""

    type: Literal["MultiPolygon"]
    coordinates: list[list[list[list[float]]]]


class RestrictionZone(ApiModel):
    """A zone is valid on a date that satisfies `validFrom`, `validTo`, `seasons` and `dates`.

    Null, and an empty `seasons`, do not limit the validity. `dates` lists the announced firing days. Notices
    appear only a short time ahead, so a date after the last one, or any date if there is none, is unknown.
    """

    id: str
    name: str | None
    type: ZoneType
    rule: str | None
    is_binding: bool | None
    source: DataSource
    url: str | None
    polygon: ZonePolygon
    valid_from: date | None
    valid_to: date | None
    seasons: list[Season]
    dates: list[date] | None
    period_text: str | None


class ZonesResponse(ApiModel):
    """The whole of every zone that intersects the bbox."""

    zones: list[RestrictionZone]
    source_statuses: list[SourceStatus]
