"""Bilinear interpolation in one resolution level of a stored DEM file."""

import threading
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from rasterio.io import DatasetReader

from cairnbook.arrays import FloatArray
from cairnbook.bounding_box import BoundingBox

# Scattered positions are read in windows of at most this many pixels per side.
SAMPLE_WINDOW_SIZE = 1024


class Samples(NamedTuple):
    """Elevations, each with a weight for blending with an adjacent raster.

    A weight is 1 between pixel centres, 0.5 on the raster's edge and 0 half a pixel beyond it.
    """

    elevations: FloatArray
    weights: FloatArray


class _AxisInterpolation(NamedTuple):
    """Along one axis: the pixel range to read, and each position's neighbours within that range."""

    pixel_range: tuple[int, int]
    lower: NDArray[np.intp]
    upper: NDArray[np.intp]
    upper_weight: FloatArray


class DemRaster:
    """An open north-up WGS 84 raster. Thread-safe; GDAL's block cache bounds its memory."""

    def __init__(self, dataset: DatasetReader) -> None:
        self._dataset = dataset
        self._lock = threading.Lock()
        self._height, self._width = dataset.shape
        self.bounds = BoundingBox(*dataset.bounds)
        self.pixel_width_degrees: float = dataset.res[0]
        self.pixel_height_degrees: float = dataset.res[1]

    def sample_points(self, lons: FloatArray, lats: FloatArray) -> Samples | None:
        """Interpolate at each (lon, lat) pair of two 1-D arrays. Return None if all lie outside."""
        columns, rows = self._calculate_offsets(lons, lats)
        weights = np.minimum(
            _calculate_edge_weights(columns, self._width), _calculate_edge_weights(rows, self._height)
        )
        inside = np.flatnonzero(weights > 0)
        if inside.size == 0:
            return None
        elevations = np.full(len(lons), np.nan)
        window_keys = rows[inside] // SAMPLE_WINDOW_SIZE * self._width + columns[inside] // SAMPLE_WINDOW_SIZE
        for window_key in np.unique(window_keys):
            indexes = inside[window_keys == window_key]
            x = _prepare_interpolation(columns[indexes], self._width)
            y = _prepare_interpolation(rows[indexes], self._height)
            pixels = self._read_pixels(x, y)
            north = _interpolate_values(pixels[y.lower, x.lower], pixels[y.lower, x.upper], x.upper_weight)
            south = _interpolate_values(pixels[y.upper, x.lower], pixels[y.upper, x.upper], x.upper_weight)
            elevations[indexes] = _interpolate_values(north, south, y.upper_weight)
        return Samples(elevations, weights)

    def sample_grid(self, lons: FloatArray, lats: FloatArray) -> Samples | None:
        """Interpolate at `lats` (rows) by `lons` (columns). Return None if the whole grid lies outside."""
        columns, rows = self._calculate_offsets(lons, lats)
        column_weights = _calculate_edge_weights(columns, self._width)
        row_weights = _calculate_edge_weights(rows, self._height)
        is_column_inside, is_row_inside = column_weights > 0, row_weights > 0
        if not (is_column_inside.any() and is_row_inside.any()):
            return None
        x = _prepare_interpolation(columns[is_column_inside], self._width)
        y = _prepare_interpolation(rows[is_row_inside], self._height)
        pixels = self._read_pixels(x, y)
        resampled_rows = _interpolate_values(pixels[:, x.lower], pixels[:, x.upper], x.upper_weight)
        elevations = np.full((len(lats), len(lons)), np.nan)
        elevations[np.ix_(is_row_inside, is_column_inside)] = _interpolate_values(
            resampled_rows[y.lower], resampled_rows[y.upper], y.upper_weight[:, np.newaxis]
        )
        return Samples(elevations, np.minimum.outer(row_weights, column_weights))

    def _calculate_offsets(self, lons: FloatArray, lats: FloatArray) -> tuple[FloatArray, FloatArray]:
        """Return the distances in pixels from the western and the northern edge."""
        columns = (lons - self.bounds.west) / self.pixel_width_degrees
        rows = (self.bounds.north - lats) / self.pixel_height_degrees
        return columns, rows

    def _read_pixels(self, x: _AxisInterpolation, y: _AxisInterpolation) -> FloatArray:
        with self._lock:
            return np.asarray(self._dataset.read(1, window=(y.pixel_range, x.pixel_range)), np.float64)


def _calculate_edge_weights(offsets: FloatArray, pixel_count: int) -> FloatArray:
    return np.clip(np.minimum(offsets, pixel_count - offsets) + 0.5, 0, 1)


def _prepare_interpolation(offsets: FloatArray, pixel_count: int) -> _AxisInterpolation:
    """Find the pixel centres on both sides of `offsets`."""
    centres = np.clip(offsets - 0.5, 0, pixel_count - 1)
    lower = np.floor(centres).astype(np.intp)
    upper = np.ceil(centres).astype(np.intp)
    start = int(lower.min())
    return _AxisInterpolation((start, int(upper.max()) + 1), lower - start, upper - start, centres - lower)


def _interpolate_values(lower: FloatArray, upper: FloatArray, upper_weight: FloatArray) -> FloatArray:
    return lower + (upper - lower) * upper_weight
