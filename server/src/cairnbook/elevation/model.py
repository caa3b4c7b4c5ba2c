"""One elevation mosaic over the DEM files of all regions."""

from collections.abc import Iterable, Sequence
from pathlib import Path

import numpy as np
import rasterio
from numpy.typing import ArrayLike

from cairnbook.arrays import FloatArray
from cairnbook.elevation.raster import DemRaster, Samples
from cairnbook.mercator import unproject_positions

# Positions with a lower total weight lie outside all rasters.
RASTER_EDGE_WEIGHT = 0.5


class ElevationModel:
    """Bilinear elevations in metres above sea level, and NaN where no DEM has data. Thread-safe.

    Where files overlap, the finest resolution wins, and then the order of `dem_paths`. The files stay
    open, so a request that is in progress survives their deletion by an import.
    """

    def __init__(self, dem_paths: Sequence[Path]) -> None:
        pyramids = [_open_pyramid(path) for path in dem_paths]
        self._pyramids = sorted(pyramids, key=lambda pyramid: round(pyramid[0].pixel_height_degrees, 9))
        self.footprints = [pyramid[0].bounds for pyramid in self._pyramids]

    def sample_points(self, lons: ArrayLike, lats: ArrayLike) -> FloatArray:
        """Return the elevation at each (lon, lat) pair of two arrays of equal shape."""
        flat_lons = np.asarray(lons, np.float64).ravel()
        flat_lats = np.asarray(lats, np.float64).ravel()
        layers = (pyramid[0].sample_points(flat_lons, flat_lats) for pyramid in self._pyramids)
        return _merge_layers(layers, flat_lons.shape).reshape(np.shape(lons))

    def sample_grid(self, lons: FloatArray, lats: FloatArray) -> FloatArray:
        """Return elevations with one row per item of `lats` and one column per item of `lons`.

        A grid that is coarser than the DEM reads an averaged overview, which prevents aliasing.
        """
        spacing_degrees = float(np.ptp(lons)) / max(len(lons) - 1, 1)
        layers = (
            _select_level(pyramid, spacing_degrees).sample_grid(lons, lats) for pyramid in self._pyramids
        )
        return _merge_layers(layers, (len(lats), len(lons)))

    def read_mercator_grid(
        self, bounds_m: tuple[float, float, float, float], width: int, height: int
    ) -> FloatArray:
        """Return the elevations at the pixel centres of an EPSG:3857 rectangle, north row first."""
        min_x, min_y, max_x, max_y = bounds_m
        xs = min_x + (np.arange(width) + 0.5) * (max_x - min_x) / width
        ys = max_y - (np.arange(height) + 0.5) * (max_y - min_y) / height
        return self.sample_grid(*unproject_positions(xs, ys))


def _merge_layers(layers: Iterable[Samples | None], shape: tuple[int, ...]) -> FloatArray:
    """Take each position's first sample of full weight, or else the weighted mean of its samples.

    The mean completes the bilinear interpolation across the seam between adjacent rasters.
    """
    weighted_sums, total_weights = np.zeros(shape), np.zeros(shape)
    for elevations, weights in filter(None, layers):
        is_needed = (total_weights < 1) & ~np.isnan(elevations)
        is_complete = is_needed & (weights == 1)
        if is_complete.all():
            return elevations
        weighted_sums[is_complete] = total_weights[is_complete] = 0
        np.add(weighted_sums, elevations * weights, out=weighted_sums, where=is_needed)
        np.add(total_weights, weights, out=total_weights, where=is_needed)
    return weighted_sums / np.where(total_weights >= RASTER_EDGE_WEIGHT, total_weights, np.nan)


def _open_pyramid(path: Path) -> list[DemRaster]:
    """Open the full resolution of `path` and its overviews, finest first."""
    dataset = rasterio.open(path)
    overviews = [rasterio.open(path, overview_level=level) for level in range(len(dataset.overviews(1)))]
    return [DemRaster(level) for level in (dataset, *overviews)]


def _select_level(pyramid: list[DemRaster], spacing_degrees: float) -> DemRaster:
    """Return the coarsest level whose pixels are no wider than `spacing_degrees`, or else the finest."""
    levels = (raster for raster in reversed(pyramid) if raster.pixel_width_degrees <= spacing_degrees)
    return next(levels, pyramid[0])
