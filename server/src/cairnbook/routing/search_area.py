"""Selects the graph tiles that a request searches: a corridor along its waypoints."""

from itertools import product

import numpy as np
import shapely

from cairnbook.mercator import Tile, calculate_tile_size
from cairnbook.routing.geometry import GRAPH_ZOOM, project_to_grid
from cairnbook.routing.schemas import RouteRequest

# An area consists of square blocks of tiles, so that similar requests share one cached graph.
TILES_PER_BLOCK_SIDE = 4
MIN_MARGIN_M = 4000
MAX_MARGIN_M = 12_000
MARGIN_PER_LEG_LENGTH = 0.25
WIDE_MARGIN_M = 20_000

SearchArea = frozenset[tuple[int, int]]
"""The x and y of each block."""


def select_search_area(request: RouteRequest, *, is_wide: bool) -> SearchArea:
    """Return the blocks within a margin of the straight legs. The margin grows with the longest leg."""
    lats, lons = request.get_stop_coordinates()
    stops = np.column_stack(project_to_grid(lats, lons)) / TILES_PER_BLOCK_SIDE
    block_size_m = calculate_tile_size(GRAPH_ZOOM) * np.cos(np.radians(lats[0])) * TILES_PER_BLOCK_SIDE
    longest_leg_m = np.linalg.norm(np.diff(stops, axis=0), axis=1).max() * block_size_m
    margin_m = min(max(MARGIN_PER_LEG_LENGTH * longest_leg_m, MIN_MARGIN_M), MAX_MARGIN_M)
    margin = (WIDE_MARGIN_M if is_wide else margin_m) / block_size_m

    min_x, min_y = np.floor(stops.min(axis=0) - margin).astype(int)
    max_x, max_y = np.floor(stops.max(axis=0) + margin).astype(int)
    xs, ys = np.array(list(product(range(min_x, max_x + 1), range(min_y, max_y + 1)))).T
    is_near = shapely.distance(shapely.box(xs, ys, xs + 1, ys + 1), shapely.LineString(stops)) <= margin
    return frozenset(zip(xs[is_near].tolist(), ys[is_near].tolist(), strict=True))


def list_area_tiles(area: SearchArea) -> list[Tile]:
    """Return the tiles of all blocks of `area`."""
    return [
        Tile(GRAPH_ZOOM, x * TILES_PER_BLOCK_SIDE + column, y * TILES_PER_BLOCK_SIDE + row)
        for x, y in area
        for column, row in product(range(TILES_PER_BLOCK_SIDE), repeat=2)
    ]
