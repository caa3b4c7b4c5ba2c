"""Converts source DEMs to the stored format: one clipped WGS 84 GeoTIFF with its voids filled."""

import math
import warnings
from collections.abc import Sequence
from contextlib import ExitStack
from pathlib import Path

import numpy as np
import rasterio
from numpy.typing import NDArray
from rasterio import windows
from rasterio.coords import disjoint_bounds
from rasterio.enums import Resampling
from rasterio.errors import NotGeoreferencedWarning, RasterioError
from rasterio.fill import fillnodata
from rasterio.io import DatasetReader
from rasterio.transform import Affine
from rasterio.warp import calculate_default_transform, reproject, transform_bounds
from rich.progress import Progress
from scipy import ndimage

from cairnbook.bounding_box import BoundingBox
from cairnbook.errors import OperatorError

WGS84 = "EPSG:4326"
# Ways that cross the region's border need elevations beyond it.
CLIP_MARGIN_DEGREES = 0.05
# The conversion holds one chunk in memory. Voids that extend past its padding stay unfilled.
CHUNK_SIZE = 2048
CHUNK_PADDING = 256
MIN_OVERVIEW_SIZE = 32
# Some files use -9999 or -32768 for voids without declaring it.
MIN_NODATA_MAGNITUDE = 9999
GDAL_CACHE_BYTES = 128 * 2**20
STORED_PROFILE = {
    "driver": "GTiff",
    "count": 1,
    "dtype": "float32",
    "nodata": math.nan,
    "crs": WGS84,
    "tiled": True,
    "compress": "zstd",
    "zstd_level": 1,
    "predictor": 3,
    "bigtiff": "if_safer",
}


def convert_dem(
    source_paths: Sequence[Path], bounds: BoundingBox, output_path: Path, progress: Progress
) -> None:
    """Merge the rasters at `source_paths`, clipped to `bounds` plus a margin, into `output_path`."""
    with rasterio.Env(GDAL_CACHEMAX=GDAL_CACHE_BYTES), ExitStack() as stack:
        sources = [stack.enter_context(_open_source(path)) for path in source_paths]
        if all(disjoint_bounds(_get_footprint(source), bounds) for source in sources):
            bbox = ",".join(f"{edge:.4f}" for edge in bounds)
            raise OperatorError(f"The DEM does not overlap the OSM extract, whose bbox is {bbox}.")
        transform, width, height = _calculate_output_grid(sources, bounds)
        output_path.parent.mkdir(parents=True, exist_ok=True)
        output = stack.enter_context(
            rasterio.open(output_path, "w", transform=transform, width=width, height=height, **STORED_PROFILE)
        )
        chunks = windows.subdivide(windows.Window(0, 0, width, height), CHUNK_SIZE, CHUNK_SIZE)
        for chunk in progress.track(chunks, description="Elevation model"):
            output.write(_convert_chunk(sources, transform, chunk), 1, window=chunk)
        overview_count = int(math.log2(max(min(width, height) / MIN_OVERVIEW_SIZE, 1)))
        output.build_overviews([2 ** (level + 1) for level in range(overview_count)], Resampling.average)


def _open_source(path: Path) -> DatasetReader:
    try:
        with warnings.catch_warnings(action="ignore", category=NotGeoreferencedWarning):
            source = rasterio.open(path)
    except RasterioError as error:
        raise OperatorError(
            f"{path} is not a readable DEM: expected a GeoTIFF, "
            "or an SRTM tile under its original name, such as N47E009.hgt or N47E009.hgt.zip."
        ) from error
    if source.crs is None or source.count != 1:
        source.close()
        raise OperatorError(f"{path} is not a DEM: expected one band and a coordinate reference system.")
    return source


def _get_footprint(source: DatasetReader) -> BoundingBox:
    return BoundingBox(*transform_bounds(source.crs, WGS84, *source.bounds))


def _get_wgs84_transform(source: DatasetReader) -> Affine:
    transform: Affine = source.transform
    if not source.crs.is_geographic:
        transform, _, _ = calculate_default_transform(
            source.crs, WGS84, source.width, source.height, *source.bounds
        )
    return transform


def _calculate_output_grid(sources: list[DatasetReader], bounds: BoundingBox) -> tuple[Affine, int, int]:
    """Return transform, width and height. The grid is the finest source's, so its values are kept exactly."""
    grid = min(map(_get_wgs84_transform, sources), key=lambda transform: abs(transform.determinant))
    wests, souths, easts, norths = zip(*map(_get_footprint, sources), strict=True)
    west = max(bounds.west - CLIP_MARGIN_DEGREES, min(wests))
    south = max(bounds.south - CLIP_MARGIN_DEGREES, min(souths))
    east = min(bounds.east + CLIP_MARGIN_DEGREES, max(easts))
    north = min(bounds.north + CLIP_MARGIN_DEGREES, max(norths))
    rows, columns = np.round(windows.from_bounds(west, south, east, north, grid).toranges())
    window = windows.Window.from_slices(tuple(rows), tuple(columns), boundless=True)
    return windows.transform(window, grid), max(int(window.width), 1), max(int(window.height), 1)


def _convert_chunk(
    sources: list[DatasetReader], transform: Affine, chunk: windows.Window
) -> NDArray[np.float32]:
    padded_chunk = windows.Window(
        chunk.col_off - CHUNK_PADDING,
        chunk.row_off - CHUNK_PADDING,
        chunk.width + 2 * CHUNK_PADDING,
        chunk.height + 2 * CHUNK_PADDING,
    )
    elevations = np.full((padded_chunk.height, padded_chunk.width), np.nan, np.float32)
    for source in sources:
        if disjoint_bounds(_get_footprint(source), windows.bounds(padded_chunk, transform)):
            continue
        try:
            reproject(
                rasterio.band(source, 1),
                elevations,
                dst_transform=windows.transform(padded_chunk, transform),
                dst_crs=WGS84,
                dst_nodata=math.nan,
                resampling=Resampling.bilinear,
                init_dest_nodata=False,
                # GDAL otherwise derives the kernel size from the part of the source inside the chunk.
                XSCALE=1,
                YSCALE=1,
            )
        except RasterioError as error:
            raise OperatorError(f"{source.name} is truncated or corrupt: download it again.") from error
    elevations[np.abs(elevations) >= MIN_NODATA_MAGNITUDE] = np.nan
    return _fill_voids(elevations)[CHUNK_PADDING:-CHUNK_PADDING, CHUNK_PADDING:-CHUNK_PADDING]


def _fill_voids(elevations: NDArray[np.float32]) -> NDArray[np.float32]:
    """Interpolate enclosed nodata within CHUNK_PADDING pixels of data. All other nodata stays NaN."""
    has_data = ~np.isnan(elevations)
    labels, _ = ndimage.label(~has_data)
    edge_labels = np.concatenate([labels[0], labels[-1], labels[:, 0], labels[:, -1]])
    is_void = ~has_data & ~np.isin(labels, edge_labels)
    if not is_void.any():
        return elevations
    filled = fillnodata(elevations.copy(), mask=has_data, max_search_distance=CHUNK_PADDING)
    return np.where(is_void, filled, elevations)
