"""Builds graph tiles from the stored ways, one at a time, so that memory does not grow with the region."""

from itertools import product

import numpy as np
import shapely
from sqlalchemy import Connection, func, select

from cairnbook.bounding_box import BoundingBox
from cairnbook.elevation.conversion import CLIP_MARGIN_DEGREES
from cairnbook.mercator import Tile
from cairnbook.osm.context import ImportContext
from cairnbook.routing.elevation_profile import SpotHeight
from cairnbook.routing.geometry import GRAPH_ZOOM, project_to_grid
from cairnbook.routing.grades import ASSUMED_GRADE
from cairnbook.routing.models import GraphTileRow, SpotHeightRow, WalkableWayRow
from cairnbook.routing.tile_builder import build_graph_tile
from cairnbook.routing.tile_store import replace_graph_tile
from cairnbook.routing.way_network import Way

# A tile is built from the ways within this many tile sizes (670 m in the Alps), so that neighbouring tiles
# agree on the junctions and on the smoothed elevations along their border.
CONTEXT_MARGIN = 0.2
BOUNDS_BATCH_SIZE = 50_000


def list_region_tiles(context: ImportContext) -> set[Tile]:
    """Return the tiles that are built from any of the region's stored ways."""
    geometry = WalkableWayRow.geometry
    query = select(
        func.ST_XMin(geometry), func.ST_YMin(geometry), func.ST_XMax(geometry), func.ST_YMax(geometry)
    )
    query = query.where(WalkableWayRow.region_ids.contains([context.region_id]))
    tile_ids: set[Tile] = set()
    for rows in context.connection.execute(query.execution_options(yield_per=BOUNDS_BATCH_SIZE)).partitions():
        wests, souths, easts, norths = zip(*rows, strict=True)
        minimums = np.floor(np.subtract(project_to_grid(norths, wests), CONTEXT_MARGIN)).astype(int)
        maximums = np.floor(np.add(project_to_grid(souths, easts), CONTEXT_MARGIN)).astype(int)
        for min_x, min_y, max_x, max_y in set(zip(*minimums.tolist(), *maximums.tolist(), strict=True)):
            tile_ids.update(
                Tile(GRAPH_ZOOM, x, y) for x, y in product(range(min_x, max_x + 1), range(min_y, max_y + 1))
            )
    return tile_ids


def list_tiles_under_dem(context: ImportContext) -> set[Tile]:
    """Return the stored tiles, of any region, whose elevations this region's DEM may change."""
    west, south, east, north = context.bounds.expand(CLIP_MARGIN_DEGREES)
    xs, ys = project_to_grid([north, south], [west, east])
    query = select(GraphTileRow.x, GraphTileRow.y).where(
        GraphTileRow.x.between(int(xs[0] - CONTEXT_MARGIN), int(xs[1] + CONTEXT_MARGIN)),
        GraphTileRow.y.between(int(ys[0] - CONTEXT_MARGIN), int(ys[1] + CONTEXT_MARGIN)),
    )
    return {Tile(GRAPH_ZOOM, x, y) for x, y in context.connection.execute(query)}


def rebuild_graph_tile(context: ImportContext, tile_id: Tile) -> None:
    """Store the tile as the ways of all regions define it, or delete it if it has no edge."""
    bounds = tile_id.calculate_bounds(CONTEXT_MARGIN)
    ways = _load_ways(context.connection, bounds)
    spot_heights = _load_spot_heights(context.connection, bounds)
    tile = build_graph_tile(tile_id, ways, spot_heights, context.elevation.sample_points)
    replace_graph_tile(context.connection, tile_id, tile)


def _load_ways(connection: Connection, bounds: BoundingBox) -> list[Way]:
    """Return the ways hardest first, so that overlapping ways get the harder grade."""
    row = WalkableWayRow
    query = (
        select(func.ST_AsBinary(row.geometry), row.node_ids, row.grade, row.cost_factor, row.is_off_ground)
        .where(row.geometry.intersects(func.ST_MakeEnvelope(*bounds, 4326)))
        .order_by(func.coalesce(row.grade, ASSUMED_GRADE).desc(), row.way_id, row.first_node_index)
    )
    rows = connection.execute(query).all()
    geometries = shapely.from_wkb([values[0] for values in rows])
    return [Way(geometry, *values[1:]) for geometry, values in zip(geometries, rows, strict=True)]


def _load_spot_heights(connection: Connection, bounds: BoundingBox) -> list[SpotHeight]:
    row = SpotHeightRow
    query = (
        select(func.ST_Y(row.geometry), func.ST_X(row.geometry), row.elevation_m)
        .where(row.geometry.intersects(func.ST_MakeEnvelope(*bounds, 4326)))
        .order_by(row.node_id)
    )
    return [SpotHeight(*values) for values in connection.execute(query)]
