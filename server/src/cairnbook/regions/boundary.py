"""Determines the area for which an OSM file is complete.

An extract keeps the ways and relations that cross its border whole, so the extent of its nodes is far too
large. Even the box in its header includes parts of the neighbouring countries, for which it has no data.
"""

from collections.abc import Iterable

import shapely
from shapely.geometry.base import BaseGeometry

from cairnbook.bounding_box import BoundingBox
from cairnbook.errors import OperatorError
from cairnbook.osm.extract import ANY_VALUE, OsmExtract

# An administrative area is the extract's outline if its envelope and the extract's box overlap this much.
MIN_OUTLINE_OVERLAP_RATIO = 0.95
# Gives the extent of a single node or a straight way an area.
EXTENT_PADDING_DEGREES = 0.001
MAX_LONGITUDE_SPAN_DEGREES = 180


def find_boundary(extract: OsmExtract) -> BaseGeometry:
    """Return the administrative area that `extract` was cut to, or else its box."""
    box = shapely.box(*_find_bounds(extract))
    outlines = [
        area.geometry
        for area in extract.read_areas({"boundary": {"administrative"}})
        if _calculate_overlap_ratio(area.geometry.envelope, box) >= MIN_OUTLINE_OVERLAP_RATIO
    ]
    return shapely.union_all(outlines).intersection(box) if outlines else box


def check_longitude_span(boundary: BaseGeometry) -> None:
    """Refuse a region that crosses the antimeridian, since its DEM would span the globe."""
    bounds = BoundingBox(*boundary.bounds)
    if bounds.east - bounds.west > MAX_LONGITUDE_SPAN_DEGREES:
        raise OperatorError(
            f"The region spans over {MAX_LONGITUDE_SPAN_DEGREES}° of longitude or crosses the antimeridian: "
            "cut it with `osmium extract --set-bounds` and import each part."
        )


def _find_bounds(extract: OsmExtract) -> BoundingBox:
    bounds = (
        extract.read_header_bounds()
        or _calculate_extent(way.geometry.bounds for way in extract.read_ways({"highway": ANY_VALUE}))
        or _calculate_extent((lon, lat, lon, lat) for lon, lat in extract.read_node_positions())
    )
    if bounds is None or not bounds.is_valid():
        raise OperatorError("The OSM file has no valid extent: cut it with `osmium extract --set-bounds`.")
    return bounds


def _calculate_extent(boxes: Iterable[tuple[float, float, float, float]]) -> BoundingBox | None:
    west, south, east, north = 180.0, 90.0, -180.0, -90.0
    for box in boxes:
        west, south, east, north = (
            min(west, box[0]),
            min(south, box[1]),
            max(east, box[2]),
            max(north, box[3]),
        )
    if west > east:
        return None
    return BoundingBox(west, south, east, north).expand(EXTENT_PADDING_DEGREES)


def _calculate_overlap_ratio(first: BaseGeometry, second: BaseGeometry) -> float:
    """Return the intersection over union."""
    return first.intersection(second).area / first.union(second).area
