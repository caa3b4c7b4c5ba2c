"""The import step that traces contour lines, one grid cell at a time.

Cells are traced from the elevation mosaic of all regions, and neighbours share the samples on their common
edge. So lines continue across cell edges and region borders, and an overlap holds each line once.
"""

import math
from collections.abc import Iterator

import contourpy
import numpy as np
import shapely
from sqlalchemy import bindparam, delete, func, insert, select

from cairnbook.elevation.conversion import CLIP_MARGIN_DEGREES
from cairnbook.elevation.model import ElevationModel
from cairnbook.mercator import Tile, list_tiles
from cairnbook.osm.context import ImportContext
from cairnbook.tiles.elevation_grid import read_elevation_grid
from cairnbook.tiles.models import Contour

CONTOUR_CELL_ZOOM = 13
CONTOUR_INTERVAL_M = 20
CELL_SIZE_PX = 256
# In Mercator metres.
SMOOTHING_M = 26
SIMPLIFICATION_TOLERANCE_M = 0.7
MIN_RING_LENGTH_M = 260

INSERT_STATEMENT = insert(Contour).values(geometry=func.ST_GeomFromWKB(bindparam("wkb"), 3857))


def import_contours(context: ImportContext) -> None:
    """Trace the cells under the region's DEM, and those that its previous import traced."""
    for cell in context.track_progress(_list_cells(context), "contour cells"):
        context.connection.execute(delete(Contour).where(Contour.cell_x == cell.x, Contour.cell_y == cell.y))
        rows = [
            {"cell_x": cell.x, "cell_y": cell.y, "ele": ele, "region_id": context.region_id, "wkb": lines.wkb}
            for ele, lines in trace_contours(context.elevation, cell)
        ]
        if rows:
            context.connection.execute(INSERT_STATEMENT, rows)


def trace_contours(elevation: ElevationModel, cell: Tile) -> Iterator[tuple[int, shapely.MultiLineString]]:
    """Yield each elevation that has contour lines in `cell`, with the lines in EPSG:3857."""
    elevations = read_elevation_grid(elevation, cell, CELL_SIZE_PX, smoothing_m=SMOOTHING_M, margin_px=0.5)
    if np.isnan(elevations).all():
        return
    min_x, min_y, max_x, max_y = cell.calculate_mercator_bounds()
    generator = contourpy.contour_generator(
        np.linspace(min_x, max_x, CELL_SIZE_PX + 1),
        np.linspace(max_y, min_y, CELL_SIZE_PX + 1),
        # Rounding errors would otherwise scatter lines over a sea or lake at exactly a contour's elevation.
        elevations.round(4),
        line_type=contourpy.LineType.Separate,
    )
    lowest_level = math.ceil(np.nanmin(elevations) / CONTOUR_INTERVAL_M) * CONTOUR_INTERVAL_M
    for level in range(lowest_level, math.ceil(np.nanmax(elevations)), CONTOUR_INTERVAL_M):
        lines = [shapely.LineString(np.asarray(points)) for points in generator.lines(level)]
        # Tiny rings are noise of the DEM.
        if lines := [line for line in lines if not line.is_closed or line.length >= MIN_RING_LENGTH_M]:
            simplified_lines = shapely.simplify(lines, SIMPLIFICATION_TOLERANCE_M, preserve_topology=False)
            yield level, shapely.MultiLineString(list(simplified_lines))


def _list_cells(context: ImportContext) -> list[Tile]:
    dem_bounds = context.bounds.expand(CLIP_MARGIN_DEGREES)
    query = select(Contour.cell_x, Contour.cell_y).where(Contour.region_id == context.region_id).distinct()
    previous_cells = {Tile(CONTOUR_CELL_ZOOM, x, y) for x, y in context.connection.execute(query)}
    return sorted(previous_cells.union(list_tiles(dem_bounds, CONTOUR_CELL_ZOOM)))
