"""Determines the area for which an OSM file is complete.

An extract keeps the ways and relations that cross its border whole, so the extent of its nodes is far too
large. Even the box in its header includes parts of the neighbouring countries, for which it has no data.
"""

from collections.abc import Iterable

import shapely
from shapely.geometry.base import BaseGeometry

from cairnbook.bounding_box import BoundingBox
from cairnbook.osm.extract import ANY_VALUE, OsmExtract

# An administrative area is the extract's outline if its envelope and the extract's box overlap this much.
MIN_OUTLINE_OVERLAP_RATIO = 0.8
# Gives the extent of a single node or a straight way an area.
EXTENT_PADDING_DEGREES = 0.001


def find_boundary(extract: OsmExtract) -> BaseGeometry | None:
    """Return the administrative area that `extract` was cut to, else its box, or None if it is empty."""
    if next(extract.read_node_positions(), None) is None:
        return None
    bounds = (
        extract.read_header_bounds()
        or _calculate_extent(way.geometry.bounds for way in extract.read_ways({"highway": ANY_VALUE}))
        or _calculate_extent((lon, lat, lon, lat) for lon, lat in extract.read_node_positions())
    )
    if bounds is None:
        return None
    box = shapely.box(*bounds)
    outlines = [
        area.geometry
        for area in extract.read_areas({"boundary": {"administrative"}})
        if _calculate_overlap_ratio(area.geometry.envelope, box) >= MIN_OUTLINE_OVERLAP_RATIO
    ]
    return shapely.union_all(outlines).intersection(box) if outlines else box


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
    padding = EXTENT_PADDING_DEGREES
    return BoundingBox(west - padding, south - padding, east + padding, north + padding)


def _calculate_overlap_ratio(first: BaseGeometry, second: BaseGeometry) -> float:
    """Return the intersection over union."""
    return first.intersection(second).area / first.union(second).area
