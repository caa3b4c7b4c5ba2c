"""camptocamp's outing documents, and their conversion to reports and tracks."""

from datetime import UTC, date, datetime
from typing import Annotated, Literal

from pydantic import BaseModel, Field, FiniteFloat, Json

from cairnbook.mercator import unproject_positions
from cairnbook.reports.gpx import ReportTrack, TrackPoint
from cairnbook.reports.schemas import GPX_PATH_TEMPLATE, Report

PREFERRED_LANGUAGE = "en"
SITE_URL = "https://www.camptocamp.org"
LICENSE_URL = "https://creativecommons.org/licenses/by-nc-nd/3.0/"
# 2100-01-01. A greater timestamp is in milliseconds.
MAX_TIMESTAMP_S = 4_102_444_800

# x and y in EPSG:3857, then optionally elevation and timestamp.
Position = (
    tuple[FiniteFloat, FiniteFloat]
    | tuple[FiniteFloat, FiniteFloat, FiniteFloat | None]
    | tuple[FiniteFloat, FiniteFloat, FiniteFloat | None, FiniteFloat | None]
)


class Locale(BaseModel):
    """The texts of a document in one language."""

    lang: str
    title: str


class Area(BaseModel):
    """A mountain range, administrative area or country."""

    area_type: str | None
    locales: Annotated[list[Locale], Field(min_length=1)]


class Author(BaseModel):
    """The creator of an outing."""

    name: str | None = None


class LineString(BaseModel):
    """A track with one segment."""

    type: Literal["LineString"]
    coordinates: list[Position]


class MultiLineString(BaseModel):
    """A track with several segments."""

    type: Literal["MultiLineString"]
    coordinates: list[list[Position]]


class OutingGeometry(BaseModel):
    """A listing has `has_geom_detail`; a single outing has `geom_detail`."""

    has_geom_detail: bool | None = None
    geom_detail: Json[LineString | MultiLineString] | None = None


class Outing(BaseModel):
    """Response of /outings/{id}, and an item of a listing."""

    document_id: int
    locales: Annotated[list[Locale], Field(min_length=1)]
    date_start: date | None = None
    areas: list[Area] | None = None
    author: Author | None = None
    geometry: OutingGeometry | None = None


class OutingListing(BaseModel):
    """Response of /outings."""

    documents: list[Outing]


def convert_to_report(outing: Outing) -> Report:
    """Convert an item of a listing."""
    has_track = outing.geometry is not None and outing.geometry.has_geom_detail
    return Report(
        id=outing.document_id,
        title=_select_locale(outing.locales).title,
        region=_format_region(outing.areas or []),
        date=outing.date_start,
        url=_build_page_url(outing),
        gpx_url=GPX_PATH_TEMPLATE.format(id=outing.document_id) if has_track else None,
        author=outing.author.name if outing.author else None,
    )


def convert_to_track(outing: Outing) -> ReportTrack | None:
    """Return the track of a single outing, or None if it has none."""
    geometry = outing.geometry.geom_detail if outing.geometry else None
    if geometry is None:
        return None
    lines = [geometry.coordinates] if isinstance(geometry, LineString) else geometry.coordinates
    segments = [_convert_line(line) for line in lines if line]
    if not segments:
        return None
    return ReportTrack(
        title=_select_locale(outing.locales).title,
        url=_build_page_url(outing),
        author=outing.author.name if outing.author else None,
        license_url=LICENSE_URL,
        segments=segments,
    )


def _select_locale(locales: list[Locale]) -> Locale:
    return next((locale for locale in locales if locale.lang == PREFERRED_LANGUAGE), locales[0])


def _build_page_url(outing: Outing) -> str:
    return f"{SITE_URL}/outings/{outing.document_id}/{_select_locale(outing.locales).lang}"


def _format_region(areas: list[Area]) -> str | None:
    name_by_type = {area.area_type: _select_locale(area.locales).title for area in areas}
    region_name = name_by_type.get("range") or name_by_type.get("admin_limits")
    return ", ".join(name for name in (region_name, name_by_type.get("country")) if name) or None


def _convert_line(line: list[Position]) -> list[TrackPoint]:
    xs, ys = [position[0] for position in line], [position[1] for position in line]
    lons, lats = unproject_positions(xs, ys)
    return [
        TrackPoint(
            lat=lat,
            lon=lon,
            ele_m=position[2] if len(position) > 2 else None,
            time=_convert_timestamp(position[3]) if len(position) > 3 else None,
        )
        for lat, lon, position in zip(lats, lons, line, strict=True)
    ]


def _convert_timestamp(timestamp: float | None) -> datetime | None:
    """Read Unix seconds or milliseconds; camptocamp stores 0 for an unknown time."""
    if timestamp is None:
        return None
    timestamp_s = timestamp / 1000 if timestamp > MAX_TIMESTAMP_S else timestamp
    return datetime.fromtimestamp(timestamp_s, UTC) if 0 < timestamp_s <= MAX_TIMESTAMP_S else None
