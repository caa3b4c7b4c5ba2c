"""Turns DEM samples into the elevation profile of a way network."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from scipy.sparse import coo_array, diags_array
from scipy.sparse.linalg import spsolve

from cairnbook.arrays import BoolArray, FloatArray
from cairnbook.geodesy import calculate_distances_m
from cairnbook.routing.geometry import UNITS_PER_DEGREE
from cairnbook.routing.way_network import WayNetwork

SMOOTHING_DISTANCE_M = 40
SPOT_HEIGHT_REACH_M = 25
SPOT_HEIGHT_BLEND_DISTANCE_M = 120
# Weights, in metres of way, of a value that has to stay and of a value that its neighbours replace.
FIXED_WEIGHT = 1e9
NEGLIGIBLE_WEIGHT = 1e-6


class SpotHeight(NamedTuple):
    """The mapped elevation of a peak or saddle."""

    lat: float
    lon: float
    elevation_m: float


def calculate_vertex_elevations(
    network: WayNetwork,
    dem_elevations_m: FloatArray,
    segment_is_off_ground: BoolArray,
    spot_heights: Sequence[SpotHeight],
) -> FloatArray:
    """Smooth `dem_elevations_m`, interpolate bridges and tunnels, and blend toward `spot_heights`."""
    ground_lengths_m = network.sum_by_vertex(
        np.where(segment_is_off_ground, 0, network.segment_lengths_m / 2)
    )
    # A dead end has neighbours on one side only, which would pull it up or down the slope.
    is_dead_end = (network.calculate_degrees() == 1) & (ground_lengths_m > 0)
    weights = np.where(is_dead_end, FIXED_WEIGHT, ground_lengths_m)
    elevations_m = _smooth_values(network, dem_elevations_m, weights, SMOOTHING_DISTANCE_M)
    return elevations_m + _calculate_corrections(network, elevations_m, spot_heights)


def _calculate_corrections(
    network: WayNetwork, elevations_m: FloatArray, spot_heights: Sequence[SpotHeight]
) -> FloatArray:
    lats, lons = network.vertex_lats / UNITS_PER_DEGREE, network.vertex_lons / UNITS_PER_DEGREE
    corrections_m = np.zeros_like(elevations_m)
    weights = network.sum_by_vertex(network.segment_lengths_m / 2)
    for spot_height in spot_heights:
        distances_m = calculate_distances_m(spot_height.lat, spot_height.lon, lats, lons)
        vertex = distances_m.argmin()
        if distances_m[vertex] <= SPOT_HEIGHT_REACH_M:
            corrections_m[vertex] = spot_height.elevation_m - elevations_m[vertex]
            weights[vertex] = FIXED_WEIGHT
    if not corrections_m.any():
        return corrections_m
    return _smooth_values(network, corrections_m, weights, SPOT_HEIGHT_BLEND_DISTANCE_M)


def _smooth_values(
    network: WayNetwork, values: FloatArray, weights: FloatArray, distance_m: float
) -> FloatArray:
    """Apply a Whittaker smoother along the segments; NaN values stay NaN and affect no neighbour.

    The result z minimizes sum(weight * (z - value)²) + distance_m² * sum((z_end - z_start)² / length).
    A value's influence decays as exp(-d / distance_m), also through junctions, and z is linear in the
    distance where the weights are zero.
    """
    is_known = ~np.isnan(values)
    starts, ends = network.segment_starts, network.segment_ends
    couplings = (is_known[starts] & is_known[ends]) * distance_m**2 / network.segment_lengths_m
    weights = weights + NEGLIGIBLE_WEIGHT  # keeps the system regular on an isolated bridge
    adjacency = coo_array((couplings, (starts, ends)), shape=(len(values), len(values)))
    matrix = diags_array(weights + network.sum_by_vertex(couplings)) - adjacency - adjacency.T
    return np.where(is_known, spsolve(matrix.tocsc(), weights * np.nan_to_num(values)), np.nan)
