"""Imports regions from Geofabrik and Copernicus, and keeps them up to date."""

import logging
from datetime import timedelta
from pathlib import Path

from rich.progress import Progress
from sqlalchemy import Engine, func, select

from cairnbook.config import Settings
from cairnbook.elevation.storage import get_dem_path
from cairnbook.errors import OperatorError
from cairnbook.osm.models import Region
from cairnbook.regions.boundary import check_longitude_span
from cairnbook.regions.copernicus import download_dem_tiles
from cairnbook.regions.download import open_downloader
from cairnbook.regions.geofabrik import download_boundary, download_extract
from cairnbook.regions.importer import RegionSources, import_region

logger = logging.getLogger(__name__)


def import_remote_region(
    engine: Engine, settings: Settings, name: str, progress: Progress, dem_paths: list[Path] | None = None
) -> None:
    """Download and import the Geofabrik extract `name`. Without `dem_paths`, download its DEM too."""
    with open_downloader(settings, progress) as downloader:
        boundary = download_boundary(downloader, settings.geofabrik_url, name)
        check_longitude_span(boundary)
        osm_path = download_extract(downloader, settings.geofabrik_url, name)
        dem_paths = dem_paths or download_dem_tiles(downloader, settings.copernicus_dem_url, boundary)
        sources = RegionSources(osm_path, dem_paths, boundary, is_downloaded=True)
        import_region(engine, settings.data_directory, name, sources, progress)


def refresh_regions(engine: Engine, settings: Settings) -> None:
    """Import each downloaded region again that is older than REGION_MAX_AGE_DAYS, with its stored DEM."""
    is_outdated = Region.imported_at < func.now() - timedelta(days=settings.region_max_age_days)
    query = select(Region.name, Region.import_id).where(Region.is_downloaded, is_outdated)
    with engine.connect() as connection:
        regions = connection.execute(query.order_by(Region.imported_at)).all()
    for name, import_id in regions:
        dem_path = get_dem_path(settings.data_directory, import_id)
        try:
            import_remote_region(engine, settings, name, Progress(disable=True), [dem_path])
        except OperatorError as error:
            logger.error("Region %s keeps its previous data. %s", name, error)
        else:
            logger.info("Refreshed region %s.", name)
