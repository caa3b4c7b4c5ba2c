"""The raster grid of the generator, with rows from south to north, and seeded random shapes."""

import math
import zlib

import contourpy
import numpy as np
import shapely
from numpy.typing import NDArray
from scipy import ndimage

from dev.sample_region.places import HEIGHT_M, WIDTH_M, Position, get_position

FloatArray = NDArray[np.float64]

CELL_SIZE_M = 20
SHAPE = (math.ceil(HEIGHT_M / CELL_SIZE_M) + 1, math.ceil(WIDTH_M / CELL_SIZE_M) + 1)
Y_M, X_M = np.indices(SHAPE, dtype=np.float64) * CELL_SIZE_M
MIN_POLYGON_AREA_M2 = 4_000


def create_generator(seed: str) -> np.random.Generator:
    """Create a random generator that depends on `seed` alone."""
    return np.random.default_rng(zlib.crc32(seed.encode()))


def get_cell(location: str | Position) -> tuple[int, int]:
    """Return the row and column nearest to `location`."""
    x, y = get_position(location)
    return round(y / CELL_SIZE_M), round(x / CELL_SIZE_M)


def measure_distances(location: str | Position, radius_x_m: float = 1, radius_y_m: float = 1) -> FloatArray:
    """Return each cell's distance from `location`, in units of an ellipse's radii."""
    x, y = get_position(location)
    return np.asarray(np.sqrt(((X_M - x) / radius_x_m) ** 2 + ((Y_M - y) / radius_y_m) ** 2))


def create_noise(seed: str, wavelength_m: float) -> FloatArray:
    """Create fractal noise with a standard deviation of 1 and features of up to `wavelength_m`."""
    frequencies_y, frequencies_x = np.fft.fftfreq(512, CELL_SIZE_M), np.fft.rfftfreq(512, CELL_SIZE_M)
    amplitudes = (1 + (np.hypot(frequencies_y[:, None], frequencies_x) * wavelength_m) ** 2) ** -1.2
    white_noise = create_generator(seed).standard_normal((512, 512))
    noise = np.fft.irfft2(np.fft.rfft2(white_noise) * amplitudes)[: SHAPE[0], : SHAPE[1]]
    return np.asarray(noise / noise.std())


def displace_midpoints(vertices: FloatArray, seed: str, roughness: float, depth: int = 4) -> FloatArray:
    """Subdivide a line `depth` times, moving each new vertex sideways. Further columns are interpolated."""
    generator = create_generator(seed)
    for _ in range(depth):
        midpoints = (vertices[:-1] + vertices[1:]) / 2
        normals = np.diff(vertices[:, :2], axis=0)[:, ::-1] * (1, -1)
        midpoints[:, :2] += normals * generator.uniform(-roughness, roughness, (len(normals), 1))
        vertices = np.insert(vertices, np.arange(1, len(vertices)), midpoints, axis=0)
    return vertices


def round_corners(vertices: FloatArray, radius_m: float) -> shapely.LineString:
    """Smooth a line over about `radius_m`, keeping its end points."""
    points = shapely.get_coordinates(shapely.LineString(vertices[:, :2]).segmentize(radius_m))
    points[1:-1] = ndimage.gaussian_filter1d(points, 1.2, axis=0, mode="nearest")[1:-1]
    return shapely.LineString(shapely.LineString(points).simplify(0.7).coords)


def trace_polygons(field: FloatArray) -> list[shapely.Polygon]:
    """Return the areas where `field` is positive."""
    generator = contourpy.contour_generator(X_M, Y_M, field, fill_type=contourpy.FillType.OuterOffset)
    polygons = []
    for points, offsets in zip(*generator.filled(0, np.inf), strict=True):
        shell, *holes = np.split(np.asarray(points), np.asarray(offsets)[1:-1])
        large_holes = [hole for hole in holes if shapely.Polygon(hole).area > MIN_POLYGON_AREA_M2]
        polygons.append(shapely.Polygon(shell, large_holes))
    return list(shapely.simplify([polygon for polygon in polygons if polygon.area > MIN_POLYGON_AREA_M2], 2))
