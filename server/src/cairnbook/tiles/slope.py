"""Slope tiles: the four bands of slope angle, and hatching where the angle is unknown."""

import io

import numpy as np
from PIL import Image, ImageColor

from cairnbook.arrays import FloatArray
from cairnbook.elevation.model import ElevationModel
from cairnbook.mercator import MERCATOR_RADIUS_M, Tile, calculate_tile_size
from cairnbook.tiles.elevation_grid import read_elevation_grid

SLOPE_SIZE_PX = 512
# A quarter of a 1″ DEM's cell: more would understate short steep slopes.
SMOOTHING_M = 9
# Keyed by the band's lowest angle in degrees. The app's legend shows the same colours.
BAND_COLORS = {30: "#F2D500", 35: "#F58A1F", 40: "#DE2D26", 45: "#8E3FB0"}
UNKNOWN_COLOR = "#707070"
HATCH_SPACING_PX = 16
HATCH_WIDTH_PX = 3

TRANSPARENT_INDEX = 0
UNKNOWN_INDEX = len(BAND_COLORS) + 1
PALETTE = [
    value for color in ["white", *BAND_COLORS.values(), UNKNOWN_COLOR] for value in ImageColor.getrgb(color)
]
IS_HATCH_PIXEL = np.indices((SLOPE_SIZE_PX, SLOPE_SIZE_PX)).sum(axis=0) % HATCH_SPACING_PX < HATCH_WIDTH_PX


def render_slope_tile(elevation: ElevationModel, tile: Tile) -> bytes:
    """Return a PNG that is transparent where the slope is below the first band."""
    gradients = _calculate_gradients(elevation, tile)
    band_indexes = np.digitize(gradients, np.tan(np.radians(list(BAND_COLORS))))
    hatch_indexes = np.where(IS_HATCH_PIXEL, UNKNOWN_INDEX, TRANSPARENT_INDEX)
    image = Image.fromarray(np.where(np.isnan(gradients), hatch_indexes, band_indexes).astype(np.uint8))
    image.putpalette(PALETTE)
    output = io.BytesIO()
    image.save(output, "PNG", transparency=TRANSPARENT_INDEX)
    return output.getvalue()


def _calculate_gradients(elevation: ElevationModel, tile: Tile) -> FloatArray:
    """Return each pixel's rise per metre on the ground."""
    elevations = read_elevation_grid(elevation, tile, SLOPE_SIZE_PX, smoothing_m=SMOOTHING_M, margin_px=1)
    south_rises, east_rises = np.gradient(elevations, calculate_tile_size(tile.zoom) / SLOPE_SIZE_PX)
    _, min_y, _, max_y = tile.calculate_mercator_bounds(margin=-0.5 / SLOPE_SIZE_PX)
    # Mercator metres per ground metre: 1 / cos(latitude).
    row_scales = np.cosh(np.linspace(max_y, min_y, SLOPE_SIZE_PX) / MERCATOR_RADIUS_M)
    return np.asarray(np.sqrt(south_rises**2 + east_rises**2)[1:-1, 1:-1] * row_scales[:, np.newaxis])
