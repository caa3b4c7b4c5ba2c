"""Terrain tiles: elevations in the terrarium encoding, from which the map shades the relief."""

import io
import math

import numpy as np
from PIL import Image

from cairnbook.elevation.model import ElevationModel
from cairnbook.mercator import Tile, calculate_tile_size
from cairnbook.tiles.elevation_grid import extend_elevations, read_elevation_grid

TERRAIN_SIZE_PX = 256
TERRARIUM_OFFSET_M = 32768
SMOOTHING_M = 20
# Elevations are rounded to at most this fraction of a pixel's width. Coarser steps show as terraces in the
# relief; finer steps only enlarge the file.
MAX_STEP_PER_PIXEL = 1 / 128


def render_terrain_tile(elevation: ElevationModel, tile: Tile) -> bytes:
    """Return a PNG, or no bytes if `tile` lies outside the DEM."""
    elevations = read_elevation_grid(elevation, tile, TERRAIN_SIZE_PX, smoothing_m=SMOOTHING_M)
    if np.isnan(elevations).all():
        return b""
    pixel_size_m = calculate_tile_size(tile.zoom) / TERRAIN_SIZE_PX
    step_m = min(2.0 ** math.floor(math.log2(pixel_size_m * MAX_STEP_PER_PIXEL)), 1)
    # The encoding has no nodata value, and any constant would be shaded as a cliff along the DEM's edge.
    rounded_elevations = np.round(extend_elevations(elevations) / step_m) * step_m
    codes = ((rounded_elevations + TERRARIUM_OFFSET_M) * 256).astype(np.uint32)
    channels = np.stack([codes >> 16, codes >> 8, codes], axis=-1).astype(np.uint8)
    output = io.BytesIO()
    Image.fromarray(channels).save(output, "PNG")
    return output.getvalue()
