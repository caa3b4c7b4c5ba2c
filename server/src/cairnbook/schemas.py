"""Pydantic models that several endpoints share."""

from datetime import datetime
from enum import StrEnum

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_MERCATOR_LATITUDE = 85.0511


class ApiModel(BaseModel):
    """Base of all request and response bodies: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, allow_inf_nan=False)


class LatLon(ApiModel):
    """A WGS 84 position in degrees."""

    lat: float = Field(ge=-MAX_MERCATOR_LATITUDE, le=MAX_MERCATOR_LATITUDE)
    lon: float = Field(ge=-180, le=180)


class Credit(ApiModel):
    """The attribution that a source's licence requires beside its data, and the link for it."""

    text: str
    url: str


class DataSource(StrEnum):
    """Origin of a zone or POI."""

    OFFICIAL_CH = "official_ch"
    COMMUNITY = "community"


class SourceState(StrEnum):
    """`stale`: the refresh failed and an expired copy is served. `unavailable`: data may be missing."""

    CHECKED = "checked"
    STALE = "stale"
    UNAVAILABLE = "unavailable"


class SourceStatus(ApiModel):
    """Whether a source was checked for the whole bbox, and when. Sources that do not apply are omitted."""

    source: DataSource
    state: SourceState
    checked_at: datetime | None
