"""Writes the sample region's source files."""

from functools import cache
from pathlib import Path
from typing import NamedTuple

import numpy as np
import rasterio
from rasterio.transform import from_bounds

from dev.sample_region.grid import CELL_SIZE_M, FloatArray
from dev.sample_region.landscape import create_land_cover, create_points, create_water, create_zones
from dev.sample_region.osm_writer import Feature, write_osm_file
from dev.sample_region.places import convert_to_lon_lat
from dev.sample_region.terrain import create_terrain
from dev.sample_region.trails import create_trails
from dev.sample_region.village import create_village


class SampleFiles(NamedTuple):
    """The inputs of `cairnbook import-region`."""

    osm_path: Path
    dem_path: Path


@cache
def get_terrain_and_trails() -> tuple[FloatArray, list[Feature]]:
    """Return the two parts that are slow to generate. Callers share them and must not change them."""
    terrain = create_terrain()
    return terrain, list(create_trails(terrain))


def generate_sample_region(output_directory: Path) -> SampleFiles:
    """Write the OSM extract and the DEM into `output_directory`. Every run writes the same content."""
    files = SampleFiles(output_directory / "sample.osm.pbf", output_directory / "sample.tif")
    terrain, trails = get_terrain_and_trails()
    features = [
        *create_points(),
        *create_village(),
        *trails,
        *create_water(),
        *create_zones(),
        *create_land_cover(terrain),
    ]
    write_osm_file(files.osm_path, features)
    _write_dem(files.dem_path, terrain)
    return files


def _write_dem(path: Path, terrain: FloatArray) -> None:
    row_count, column_count = terrain.shape
    west, south = convert_to_lon_lat(-CELL_SIZE_M / 2, -CELL_SIZE_M / 2)
    east, north = convert_to_lon_lat((column_count - 0.5) * CELL_SIZE_M, (row_count - 0.5) * CELL_SIZE_M)
    with rasterio.open(
        path,
        "w",
        driver="GTiff",
        width=column_count,
        height=row_count,
        count=1,
        dtype="float32",
        crs="EPSG:4326",
        transform=from_bounds(west, south, east, north, column_count, row_count),
    ) as dataset:
        dataset.write(np.flipud(terrain).astype(np.float32), 1)
