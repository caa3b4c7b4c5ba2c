"""Locates a zone whose outline is incomplete, as it is when the border of an extract cuts it."""

from collections.abc import Sequence

import shapely
from shapely.geometry.base import BaseGeometry

from cairnbook.geodesy import METRES_PER_DEGREE

LINE_BUFFER_DEGREES = 1 / METRES_PER_DEGREE
# An open outline does not say on which side the zone lies. A part with this share of the region's area
# counts as the exterior; any smaller part may be the interior.
MIN_EXTERIOR_AREA_RATIO = 0.9


def calculate_gap(outline_lines: Sequence[shapely.LineString], boundary: BaseGeometry) -> BaseGeometry:
    """Return the part of the region `boundary` in which a zone with `outline_lines` may lie."""
    if not outline_lines:
        return shapely.Polygon()
    # The missing lines lie outside the region, so each open end continues to its border.
    open_ends = shapely.get_parts(shapely.MultiLineString(outline_lines).boundary)
    inner_ends = open_ends[shapely.contains(boundary, open_ends)]
    lines = [*outline_lines, *shapely.shortest_line(inner_ends, boundary.boundary)]
    divided_region = boundary.difference(shapely.union_all(shapely.buffer(lines, LINE_BUFFER_DEGREES)))
    parts = shapely.get_parts(divided_region)
    exterior_parts = parts[shapely.area(parts) >= MIN_EXTERIOR_AREA_RATIO * boundary.area]
    return boundary.difference(shapely.union_all(exterior_parts))
