"""Derives sea polygons from OSM coastlines, which have the land on their left and the sea on their right."""

from collections.abc import Iterator, Sequence

import numpy as np
import shapely

PROBE_DISTANCE_DEGREES = 1e-8
# A tile reads every polygon that it touches in full, so a long coast is split into pieces.
MAX_VERTEX_COUNT = 2000


def build_sea_polygons(
    coastlines: Sequence[shapely.LineString], boundary: shapely.Geometry
) -> Iterator[shapely.Geometry]:
    """Yield the sea within `boundary`. A face with both sides of a broken coastline in it is left as land."""
    edges = shapely.union_all([*coastlines, shapely.boundary(boundary)])
    faces = shapely.get_parts(shapely.polygonize(shapely.get_parts(edges)))
    # Outside `boundary` the extract's coastlines are incomplete.
    parts = shapely.get_parts(shapely.intersection(coastlines, boundary))
    lines = parts[shapely.length(parts) > 0]
    starts, ends = (shapely.get_coordinates(shapely.get_point(lines, index)) for index in (0, 1))
    directions = (ends - starts) / np.linalg.norm(ends - starts, axis=1, keepdims=True)
    right_offsets = directions[:, ::-1] * (PROBE_DISTANCE_DEGREES, -PROBE_DISTANCE_DEGREES)
    sea_indexes, land_indexes = (
        shapely.STRtree(shapely.points((starts + ends) / 2 + offsets)).query(faces, "contains")[0]
        for offsets in (right_offsets, -right_offsets)
    )
    for face in faces[np.setdiff1d(sea_indexes, land_indexes)]:
        yield from _subdivide_polygon(face)


def _subdivide_polygon(polygon: shapely.Polygon) -> Iterator[shapely.Geometry]:
    if shapely.get_num_coordinates(polygon) <= MAX_VERTEX_COUNT:
        yield polygon
        return
    west, south, east, north = polygon.bounds
    centre_x, centre_y = (west + east) / 2, (south + north) / 2
    quadrants = [shapely.box(x, y, centre_x, centre_y) for x in (west, east) for y in (south, north)]
    for part in shapely.get_parts(shapely.intersection(quadrants, polygon)):
        if part.area > 0:
            yield from _subdivide_polygon(part)
