"""Fixed-point coordinates and the grid of graph tiles."""

import numpy as np
from numpy.typing import ArrayLike

from cairnbook.arrays import FloatArray, IntArray
from cairnbook.mercator import WORLD_SIZE_M, project_positions

UNITS_PER_DEGREE = 10_000_000  # OpenStreetMap's own precision
GRAPH_ZOOM = 13
TILES_PER_AXIS = 1 << GRAPH_ZOOM


def pack_coordinates(lats: IntArray, lons: IntArray) -> IntArray:
    """Return one int64 key per fixed-point position."""
    return (lats.astype(np.int64) << 32) + lons


def project_to_grid(lats: ArrayLike, lons: ArrayLike) -> tuple[FloatArray, FloatArray]:
    """Return the fractional tile x and y of positions in degrees."""
    xs, ys = project_positions(lons, lats)
    return (0.5 + xs / WORLD_SIZE_M) * TILES_PER_AXIS, (0.5 - ys / WORLD_SIZE_M) * TILES_PER_AXIS
