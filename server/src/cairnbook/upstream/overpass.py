"""The Overpass client, which supplies OSM objects where no region is imported."""

from typing import Literal, NamedTuple, Protocol

import shapely
from fastapi.concurrency import run_in_threadpool
from limits import RateLimitItemPerDay
from pydantic import BaseModel
from shapely.geometry.base import BaseGeometry

from cairnbook.bounding_box import BoundingBox
from cairnbook.config import Settings
from cairnbook.upstream.http import UpstreamHttpClient
from cairnbook.upstream.tag_filters import TagFilter

QUERY_TIMEOUT_S = 40
# A request can wait for a slot for 15 s before its query starts.
REQUEST_TIMEOUT_S = QUERY_TIMEOUT_S + 20


class OsmFeature(NamedTuple):
    """A tagged OSM object, such as `way/1`, with its WGS 84 geometry."""

    osm_id: str
    tags: dict[str, str]
    geometry: BaseGeometry


class OsmClient(Protocol):
    """A source of the OSM objects that match any of `filters`. Its methods raise UpstreamError."""

    async def fetch_geometries(self, bounds: BoundingBox, filters: list[TagFilter]) -> list[OsmFeature]:
        """Return the whole of each area, and the line of each highway, that intersects `bounds`."""

    async def fetch_points(self, bounds: BoundingBox, filters: list[TagFilter]) -> list[OsmFeature]:
        """Return each object in `bounds` as the centre of its envelope."""

    async def close(self) -> None:
        """Release the client's connections."""


class Position(BaseModel):
    """A WGS 84 position."""

    lat: float
    lon: float


class Member(BaseModel):
    """A member of a relation. Only a way has `geometry`."""

    role: str
    geometry: list[Position] = []


class Element(BaseModel):
    """An OSM object. Which geometry fields it has depends on its type and on the output mode."""

    type: Literal["node", "way", "relation"]
    id: int
    tags: dict[str, str] = {}
    lat: float | None = None
    lon: float | None = None
    center: Position | None = None
    geometry: list[Position] = []
    members: list[Member] = []


class OverpassResponse(BaseModel):
    """A query that fails while it runs has status 200, incomplete `elements` and a `remark`."""

    elements: list[Element]
    remark: str | None = None


class OverpassClient:
    """Queries OVERPASS_URL, one request at a time and at most OVERPASS_REQUESTS_PER_DAY."""

    def __init__(self, settings: Settings) -> None:
        self._url = str(settings.overpass_url)
        quota = RateLimitItemPerDay(settings.overpass_requests_per_day)
        self._http = UpstreamHttpClient(
            "Overpass", settings, timeout_s=REQUEST_TIMEOUT_S, max_connections=1, quota=quota
        )

    async def fetch_geometries(self, bounds: BoundingBox, filters: list[TagFilter]) -> list[OsmFeature]:
        """Return the whole of each area, and the line of each highway, that intersects `bounds`."""
        # A box finds only outlines that enter it; `is_in` adds the areas that enclose it.
        center = f"{(bounds.south + bounds.north) / 2},{(bounds.west + bounds.east) / 2}"
        statements = "".join(
            f"wr{condition}({_format_box(bounds)});way.enclosing{condition};rel(pivot.enclosing){condition};"
            for condition in map(_format_filter, filters)
        )
        elements = await self._run_query(f"is_in({center})->.enclosing;({statements});out geom;")
        return await run_in_threadpool(_convert_geometries, elements)

    async def fetch_points(self, bounds: BoundingBox, filters: list[TagFilter]) -> list[OsmFeature]:
        """Return each object in `bounds` as the centre of its envelope."""
        statements = "".join(f"nwr{_format_filter(item)}({_format_box(bounds)});" for item in filters)
        elements = await self._run_query(f"({statements});out tags center;")
        return await run_in_threadpool(_convert_points, elements)

    async def close(self) -> None:
        """Release the client's connections."""
        await self._http.close()

    async def _run_query(self, statements: str) -> list[Element]:
        form = {"data": f"[out:json][timeout:{QUERY_TIMEOUT_S}];{statements}"}
        response = await self._http.post_form(self._url, form, OverpassResponse)
        if response.remark:
            raise self._http.report_failure("the query did not complete")
        return response.elements


def _format_box(bounds: BoundingBox) -> str:
    return f"{bounds.south},{bounds.west},{bounds.north},{bounds.east}"


def _format_filter(tag_filter: TagFilter) -> str:
    return "".join(_format_tag(key, values) for key, values in tag_filter.items())


def _format_tag(key: str, values: set[str] | None) -> str:
    if values is None:
        return f'["{key}"]'
    pattern = "|".join(sorted(values))
    return f'["{key}"~"^({pattern})$"]'


def _convert_points(elements: list[Element]) -> list[OsmFeature]:
    features = []
    for element in elements:
        position = element.center or element
        if position.lon is not None and position.lat is not None:
            point = shapely.Point(position.lon, position.lat)
            features.append(OsmFeature(f"{element.type}/{element.id}", element.tags, point))
    return features


def _convert_geometries(elements: list[Element]) -> list[OsmFeature]:
    features = [
        OsmFeature(f"{item.type}/{item.id}", item.tags, _assemble_geometry(item)) for item in elements
    ]
    return [feature for feature in features if not feature.geometry.is_empty]


def _assemble_geometry(element: Element) -> BaseGeometry:
    """Return a highway's line, or the area that the element's ways enclose; an inner ring is a hole."""
    ring_parts = [member.geometry for member in element.members if member.role in ("outer", "inner", "")]
    lines = [
        shapely.LineString([(position.lon, position.lat) for position in positions])
        for positions in (element.geometry, *ring_parts)
        if len(positions) > 1
    ]
    if element.type == "way" and "highway" in element.tags and lines:
        return lines[0]
    return shapely.build_area(shapely.union_all(lines))
