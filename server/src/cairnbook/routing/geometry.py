"""Fixed-point coordinates, distances and the grid of graph tiles."""

import math
from typing import NamedTuple

import numpy as np
from numpy.typing import ArrayLike

from cairnbook.bounding_box import BoundingBox
from cairnbook.routing.arrays import FloatArray, IntArray

EARTH_RADIUS_M = 6_371_008.8
METRES_PER_DEGREE = math.radians(EARTH_RADIUS_M)
UNITS_PER_DEGREE = 10_000_000  # OpenStreetMap's own precision
GRAPH_ZOOM = 13
TILES_PER_AXIS = 1 << GRAPH_ZOOM


class TileId(NamedTuple):
    """A Web Mercator tile at GRAPH_ZOOM."""

    x: int
    y: int


def calculate_distances_m(
    start_lats: ArrayLike, start_lons: ArrayLike, end_lats: ArrayLike, end_lons: ArrayLike
) -> FloatArray:
    """Return the haversine distances between positions in degrees."""
    start_radians, end_radians = np.radians(start_lats), np.radians(end_lats)
    lat_term = np.sin((end_radians - start_radians) / 2) ** 2
    lon_term = np.sin(np.radians(np.subtract(end_lons, start_lons)) / 2) ** 2
    haversine = lat_term + np.cos(start_radians) * np.cos(end_radians) * lon_term
    distances_m: FloatArray = 2 * EARTH_RADIUS_M * np.arcsin(np.sqrt(np.minimum(haversine, 1)))
    return distances_m


def accumulate_distances_m(lats: FloatArray, lons: FloatArray) -> FloatArray:
    """Return the distance of each point of a line from its first point."""
    steps_m = calculate_distances_m(lats[:-1], lons[:-1], lats[1:], lons[1:])
    return np.concatenate([[0.0], np.cumsum(steps_m)])


def pack_coordinates(lats: IntArray, lons: IntArray) -> IntArray:
    """Return one int64 key per fixed-point position."""
    return (lats.astype(np.int64) << 32) + lons


def project_to_grid(lats: ArrayLike, lons: ArrayLike) -> tuple[FloatArray, FloatArray]:
    """Return the fractional tile x and y of positions in degrees."""
    xs = (np.asarray(lons) / 360 + 0.5) * TILES_PER_AXIS
    ys = (0.5 - np.arcsinh(np.tan(np.radians(lats))) / math.tau) * TILES_PER_AXIS
    return xs, ys


def calculate_tile_size_m(lat: float) -> float:
    """Return the side length of the graph tiles at `lat`."""
    return 360 * METRES_PER_DEGREE * math.cos(math.radians(lat)) / TILES_PER_AXIS


def calculate_tile_bounds(tile_id: TileId, margin: float) -> BoundingBox:
    """Return the bounds of `tile_id`, extended by `margin` tile sizes on each side."""
    west, east = (360 * (x / TILES_PER_AXIS - 0.5) for x in (tile_id.x - margin, tile_id.x + 1 + margin))
    north, south = (
        math.degrees(math.atan(math.sinh(math.tau * (0.5 - y / TILES_PER_AXIS))))
        for y in (tile_id.y - margin, tile_id.y + 1 + margin)
    )
    return BoundingBox(west, south, east, north)
