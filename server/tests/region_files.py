"""Writes small OSM and DEM files, and imports them."""

from datetime import timedelta

import numpy as np
import osmium
import rasterio
from rasterio.transform import from_bounds
from sqlalchemy import update

from cairnbook.bounding_box import BoundingBox
from cairnbook.osm.models import Region
from cairnbook.regions.importer import RegionSources, create_work_directory, import_region

DEFAULT_BOUNDS = BoundingBox(9.0, 47.0, 9.1, 47.1)
FLAT_ELEVATIONS = np.full((10, 10), 1000.0)


def write_osm(path, opl, bounds=DEFAULT_BOUNDS):
    """Convert OPL text, such as `n1 Tnatural=peak x9.05 y47.05`, to a file with `bounds` in its header."""
    header = osmium.io.Header()
    if bounds:
        header.add_box(osmium.osm.Box(*bounds))
    lines = "".join(f"{line.strip()}\n" for line in opl.split("\n"))
    with osmium.SimpleWriter(path, header=header, overwrite=True) as writer:
        osmium.apply(osmium.io.FileBuffer(lines.encode(), "opl"), writer)
    return path


def write_dem(path, elevations=FLAT_ELEVATIONS, bounds=DEFAULT_BOUNDS, crs="EPSG:4326", nodata=None):
    """Write `elevations`, north row first, as a GeoTIFF that fills `bounds`."""
    height, width = np.shape(elevations)
    transform = from_bounds(*bounds, width, height)
    with rasterio.open(path, "w", "GTiff", width, height, 1, crs, transform, "float32", nodata) as dataset:
        dataset.write(np.asarray(elevations, np.float32), 1)
    return path


def import_opl(engine, settings, opl, name="test", bounds=DEFAULT_BOUNDS, elevations=FLAT_ELEVATIONS):
    """Import OPL text and a DEM as the region `name`."""
    with create_work_directory(settings.data_directory) as directory:
        osm_path = write_osm(directory / "region.osm.pbf", opl, bounds)
        dem_path = write_dem(directory / "dem.tif", elevations, bounds)
        import_region(engine, settings.data_directory, name, RegionSources(osm_path, [dem_path]))


def backdate_regions(engine, days):
    """Move the import time of all regions into the past."""
    with engine.begin() as connection:
        connection.execute(update(Region).values(imported_at=Region.imported_at - timedelta(days=days)))
