"""Distances on a spherical Earth."""

import math

import numpy as np
from numpy.typing import ArrayLike

from cairnbook.arrays import FloatArray

EARTH_RADIUS_M = 6_371_008.8
METRES_PER_DEGREE = math.radians(EARTH_RADIUS_M)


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
