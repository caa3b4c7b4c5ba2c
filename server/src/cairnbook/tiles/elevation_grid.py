"""Smoothed elevations on a tile's pixel grid. Neighbouring tiles get the same value for the same position."""

import math

import numpy as np
from scipy import ndimage

from cairnbook.arrays import FloatArray
from cairnbook.elevation.model import ElevationModel
from cairnbook.mercator import Tile, calculate_tile_size

KERNEL_RADIUS_SIGMAS = 3


def read_elevation_grid(
    elevation: ElevationModel, tile: Tile, size_px: int, *, smoothing_m: float, margin_px: float = 0
) -> FloatArray:
    """Return a square of `size_px + 2 * margin_px` elevations, north row first, and NaN outside the DEM.

    `smoothing_m` is the standard deviation of a Gaussian blur in Mercator metres, which removes the facets
    of bilinear interpolation. With `margin_px=0.5`, the outermost samples lie exactly on the tile's edges.
    """
    sigma_px = smoothing_m * size_px / calculate_tile_size(tile.zoom)
    radius_px = math.ceil(KERNEL_RADIUS_SIGMAS * sigma_px)
    padded_size_px = round(size_px + 2 * (margin_px + radius_px))
    bounds_m = tile.calculate_mercator_bounds((margin_px + radius_px) / size_px)
    elevations = elevation.read_mercator_grid(bounds_m, padded_size_px, padded_size_px)
    is_missing = np.isnan(elevations)
    if not is_missing.all():
        elevations = ndimage.gaussian_filter(extend_elevations(elevations), sigma_px, radius=radius_px)
        elevations[is_missing] = np.nan
    return elevations[radius_px:-radius_px, radius_px:-radius_px]


def extend_elevations(elevations: FloatArray) -> FloatArray:
    """Replace each NaN by the nearest elevation. `elevations` must hold at least one."""
    is_missing = np.isnan(elevations)
    if not is_missing.any():
        return elevations
    nearest_indexes = ndimage.distance_transform_edt(is_missing, return_distances=False, return_indices=True)
    return np.asarray(elevations[tuple(nearest_indexes)])
