"""The sample region's elevations: interpolated between ridges and valleys, then eroded."""

import math

import numpy as np
import shapely
from numpy.typing import NDArray
from scipy import ndimage

from dev.sample_region.grid import CELL_SIZE_M, SHAPE, FloatArray, create_noise, get_cell, measure_distances
from dev.sample_region.places import PLACES
from dev.sample_region.skeleton import OUTER_VALLEYS, RIDGES, STREAMS, Vertex, create_skeleton_line

EROSION_STEP_COUNT = 10
NEIGHBOUR_OFFSETS = [(-1, -1), (-1, 0), (-1, 1), (0, -1), (0, 1), (1, -1), (1, 0), (1, 1)]
SUMMIT_RADIUS_M = 200


def create_terrain() -> FloatArray:
    """Return the elevation of each grid cell in metres."""
    ridge_elevations, ridge_distances = _spread_lines(RIDGES)
    valley_elevations, valley_distances = _spread_lines([*STREAMS.values(), *OUTER_VALLEYS])
    # 0 on a valley line, 1 on a ridge.
    relative_heights = valley_distances / np.maximum(valley_distances + ridge_distances, 1)
    surface = valley_elevations + (ridge_elevations - valley_elevations) * relative_heights**1.35
    surface = ndimage.gaussian_filter(surface, 1)

    roughness = np.minimum(valley_distances / 450, 1) * np.minimum(0.35 + ridge_distances / 250, 1)
    roughness *= np.clip(-create_glacier_field() * 3, 0.1, 1)
    details = _erode_surface(surface + 20 * roughness * create_noise("terrain", 700)) - surface
    details -= ndimage.gaussian_filter(details, 14)
    return _flatten_lake(_pin_places(surface + ndimage.gaussian_filter(details * roughness, 0.9)))


def create_lake_field() -> FloatArray:
    """Return a field that is positive inside the lake."""
    basins = [measure_distances("lake", 170, 440), measure_distances((3720, 5950), 260, 190)]
    return np.asarray(1 - ndimage.gaussian_filter(np.minimum(*basins), 2) + 0.14 * create_noise("lake", 350))


def create_glacier_field() -> FloatArray:
    """Return a field that is positive on the glacier."""
    return 1 - measure_distances("glacier", 560, 400) + 0.2 * create_noise("glacier", 450)


def _spread_lines(lines: list[list[Vertex]]) -> tuple[FloatArray, FloatArray]:
    """Return, for each cell, the elevation of the nearest line and the distance to it."""
    geometry = shapely.MultiLineString([create_skeleton_line(line) for line in lines])
    points = shapely.get_coordinates(geometry.segmentize(CELL_SIZE_M / 2), include_z=True)
    cells = np.clip(np.round(points[:, 1::-1] / CELL_SIZE_M).astype(int), 0, np.subtract(SHAPE, 1))
    line_elevations = np.zeros(SHAPE)
    line_elevations[tuple(cells.T)] = points[:, 2]
    distances, nearest_cells = ndimage.distance_transform_edt(
        line_elevations == 0, CELL_SIZE_M, return_indices=True
    )
    nearest = line_elevations[tuple(nearest_cells)]
    # The blur grows with the distance, which removes the steps between the areas of two lines.
    weights = np.exp(-distances / 130)
    sharp, blurred = ndimage.gaussian_filter(nearest, 2), ndimage.gaussian_filter(nearest, 11)
    return weights * sharp + (1 - weights) * blurred, distances


def _erode_surface(surface: FloatArray) -> FloatArray:
    """Cut gullies by the stream power law: erosion grows with the gradient and the catchment area."""
    for _ in range(EROSION_STEP_COUNT):
        receivers = _find_receivers(surface)
        drops = surface.ravel() - surface.ravel()[receivers]
        erosion = drops * np.minimum(0.12 * np.sqrt(_count_upstream_cells(receivers)), 2.5)
        surface = surface - ndimage.gaussian_filter(erosion.reshape(SHAPE), 1.3)
    return surface


def _find_receivers(surface: FloatArray) -> NDArray[np.intp]:
    """Return the flat index of each cell's steepest lower neighbour; a pit receives itself."""
    padded = np.pad(surface, 1, constant_values=np.inf)
    steepest_gradients = np.zeros(SHAPE)
    index_offsets = np.zeros(SHAPE, dtype=np.intp)
    for row, column in NEIGHBOUR_OFFSETS:
        neighbours = padded[1 + row : 1 + row + SHAPE[0], 1 + column : 1 + column + SHAPE[1]]
        gradients = (surface - neighbours) / math.hypot(row, column)
        index_offsets[gradients > steepest_gradients] = row * SHAPE[1] + column
        steepest_gradients = np.maximum(steepest_gradients, gradients)
    return np.arange(surface.size) + index_offsets.ravel()


def _count_upstream_cells(receivers: NDArray[np.intp]) -> FloatArray:
    """Accumulate the flow by pointer doubling; pits drain into an extra sink cell."""
    sink_index = len(receivers)
    targets = np.append(np.where(receivers == np.arange(sink_index), sink_index, receivers), sink_index)
    cell_counts = np.ones(sink_index + 1)
    while (targets != sink_index).any():
        cell_counts += np.bincount(targets, cell_counts)
        targets = targets[targets]
    return cell_counts[:-1]


def _pin_places(surface: FloatArray) -> FloatArray:
    """Give each place its stated elevation, and make each peak the highest point around it."""
    for key, place in PLACES.items():
        if place.ele_m is None:
            continue
        distances = measure_distances(key)
        surface = surface + (place.ele_m - surface[get_cell(key)]) * np.exp(-((distances / 260) ** 2))
        if place.kind == "peak":
            cone = place.ele_m - 0.15 * distances + np.maximum(distances - SUMMIT_RADIUS_M, 0) ** 2 / 300
            surface = np.minimum(surface, cone)
    return surface


def _flatten_lake(surface: FloatArray) -> FloatArray:
    lake_level = surface[get_cell("lake")].round()
    land_weights = np.clip(-create_lake_field() * 1.5, 0, 1)
    return np.asarray(lake_level + (surface - lake_level) * land_weights)
