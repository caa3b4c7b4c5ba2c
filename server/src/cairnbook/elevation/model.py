"""One elevation mosaic over the DEM files of all regions."""

from collections.abc import Sequence
from pathlib import Path

import numpy as np
import rasterio
from numpy.typing import ArrayLike

from cairnbook.elevation.raster import DemRaster, FloatArray

MERCATOR_RADIUS_M = 6378137.0


class ElevationModel:
    """Bilinear elevations in metres above sea level, and NaN where no DEM has data. Thread-safe.

    Where files overlap, the finest resolution wins, and then the order of `dem_paths`. The files stay
    open, so a request that is in progress survives their deletion by an import.
    """

    def __init__(self, dem_paths: Sequence[Path]) -> None:
        pyramids = [_open_pyramid(path) for path in dem_paths]
        self._pyramids = sorted(pyramids, key=lambda pyramid: round(pyramid[0].pixel_height_degrees, 9))
        self.footprints = [pyramid[0].bounds for pyramid in self._pyramids]

    def sample(self, lons: ArrayLike, lats: ArrayLike) -> FloatArray:
        """Return the elevation at each (lon, lat) pair of two arrays of equal shape."""
        flat_lons = np.asarray(lons, np.float64).ravel()
        flat_lats = np.asarray(lats, np.float64).ravel()
        elevations = np.full(flat_lons.shape, np.nan)
        for pyramid in self._pyramids:
            is_missing = np.isnan(elevations)
            if not is_missing.any():
                break
            elevations[is_missing] = pyramid[0].sample(flat_lons[is_missing], flat_lats[is_missing])
        return elevations.reshape(np.shape(lons))

    def sample_grid(self, lons: FloatArray, lats: FloatArray) -> FloatArray:
        """Return elevations with one row per item of `lats` and one column per item of `lons`.

        A grid that is coarser than the DEM reads an averaged overview, which prevents aliasing.
        """
        spacing_degrees = float(np.ptp(lons)) / max(len(lons) - 1, 1)
        elevations = np.full((len(lats), len(lons)), np.nan)
        for pyramid in self._pyramids:
            is_missing = np.isnan(elevations)
            if not is_missing.any():
                break
            raster = _select_level(pyramid, spacing_degrees)
            np.copyto(elevations, raster.sample_grid(lons, lats), where=is_missing)
        return elevations

    def read_mercator_grid(
        self, bounds_m: tuple[float, float, float, float], width: int, height: int
    ) -> FloatArray:
        """Return the elevations at the pixel centres of an EPSG:3857 rectangle, north row first."""
        min_x, min_y, max_x, max_y = bounds_m
        xs = min_x + (np.arange(width) + 0.5) * (max_x - min_x) / width
        ys = max_y - (np.arange(height) + 0.5) * (max_y - min_y) / height
        lons = np.degrees(xs / MERCATOR_RADIUS_M)
        lats = np.degrees(np.arctan(np.sinh(ys / MERCATOR_RADIUS_M)))
        return self.sample_grid(lons, lats)


def _open_pyramid(path: Path) -> list[DemRaster]:
    """Open the full resolution of `path` and its overviews, finest first."""
    dataset = rasterio.open(path)
    overviews = [rasterio.open(path, overview_level=level) for level in range(len(dataset.overviews(1)))]
    return [DemRaster(level) for level in (dataset, *overviews)]


def _select_level(pyramid: list[DemRaster], spacing_degrees: float) -> DemRaster:
    """Return the coarsest level whose pixels are no wider than `spacing_degrees`, or else the finest."""
    levels = (raster for raster in reversed(pyramid) if raster.pixel_width_degrees <= spacing_degrees)
    return next(levels, pyramid[0])
