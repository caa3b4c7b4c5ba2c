"""The Web Mercator projection (EPSG:3857) and its tile grid.

A Mercator metre is cos(latitude) metres on the ground.
"""

import math
from typing import NamedTuple

import numpy as np
from numpy.typing import ArrayLike, NDArray

from cairnbook.bounding_box import BoundingBox
from cairnbook.schemas import MAX_MERCATOR_LATITUDE

MERCATOR_RADIUS_M = 6_378_137.0
WORLD_SIZE_M = math.tau * MERCATOR_RADIUS_M

CoordinateArrays = tuple[NDArray[np.float64], NDArray[np.float64]]


class Tile(NamedTuple):
    """A tile of the XYZ grid; `y` counts from the north."""

    zoom: int
    x: int
    y: int

    def calculate_mercator_bounds(self, margin: float = 0) -> tuple[float, float, float, float]:
        """Return min x, min y, max x and max y, extended by `margin` tile sizes on each side."""
        size_m = calculate_tile_size(self.zoom)
        min_x = (self.x - margin) * size_m - WORLD_SIZE_M / 2
        max_x = (self.x + 1 + margin) * size_m - WORLD_SIZE_M / 2
        min_y = WORLD_SIZE_M / 2 - (self.y + 1 + margin) * size_m
        max_y = WORLD_SIZE_M / 2 - (self.y - margin) * size_m
        return min_x, min_y, max_x, max_y

    def calculate_bounds(self, margin: float = 0) -> BoundingBox:
        """Return the bounds in degrees, extended by `margin` tile sizes on each side."""
        min_x, min_y, max_x, max_y = self.calculate_mercator_bounds(margin)
        lons, lats = unproject_positions([min_x, max_x], [min_y, max_y])
        return BoundingBox(float(lons[0]), float(lats[0]), float(lons[1]), float(lats[1]))


def calculate_tile_size(zoom: int) -> float:
    """Return the side length of a tile in Mercator metres."""
    return WORLD_SIZE_M / (1 << zoom)


def project_positions(lons: ArrayLike, lats: ArrayLike) -> CoordinateArrays:
    """Convert degrees to Mercator x and y. Latitudes beyond the grid are clamped to its edge."""
    lat_radians = np.radians(np.minimum(np.maximum(lats, -MAX_MERCATOR_LATITUDE), MAX_MERCATOR_LATITUDE))
    return np.radians(lons) * MERCATOR_RADIUS_M, np.arcsinh(np.tan(lat_radians)) * MERCATOR_RADIUS_M


def unproject_positions(xs: ArrayLike, ys: ArrayLike) -> CoordinateArrays:
    """Convert Mercator x and y to longitudes and latitudes."""
    lat_radians = np.arctan(np.sinh(np.divide(ys, MERCATOR_RADIUS_M)))
    return np.degrees(np.divide(xs, MERCATOR_RADIUS_M)), np.degrees(lat_radians)


def find_tile(lon: float, lat: float, zoom: int) -> Tile:
    """Return the tile that contains a position, or the nearest tile."""
    x, y = project_positions(lon, lat)
    offsets = np.array([WORLD_SIZE_M / 2 + x, WORLD_SIZE_M / 2 - y])
    column, row = np.clip(offsets // calculate_tile_size(zoom), 0, (1 << zoom) - 1)
    return Tile(zoom, int(column), int(row))


def list_tiles(bounds: BoundingBox, zoom: int) -> list[Tile]:
    """Return the tiles that intersect `bounds`."""
    first, last = find_tile(bounds.west, bounds.north, zoom), find_tile(bounds.east, bounds.south, zoom)
    return [Tile(zoom, x, y) for x in range(first.x, last.x + 1) for y in range(first.y, last.y + 1)]
