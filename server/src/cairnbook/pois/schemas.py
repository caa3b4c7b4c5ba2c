"""Response body of GET /pois."""

from enum import StrEnum

from pydantic import Field

from cairnbook.schemas import ApiModel, SourceStatus


class PoiKind(StrEnum):
    """Kind of point of interest."""

    PEAK = "peak"
    SADDLE = "saddle"
    HUT = "hut"
    SHELTER = "shelter"
    WATER = "water"
    VIEWPOINT = "viewpoint"
    PARKING = "parking"
    TRANSIT_STOP = "transit_stop"


class Poi(ApiModel):
    """A point of interest; `eleM` is in metres above sea level."""

    osm_id: str = Field(examples=["node/26863444"])
    kind: PoiKind
    name: str | None
    lat: float
    lon: float
    ele_m: float | None


class PoisResponse(ApiModel):
    """The POIs inside the bbox."""

    pois: list[Poi]
    source_statuses: list[SourceStatus]
