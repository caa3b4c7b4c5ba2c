"""Loads the sample region through the real importer."""

from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import Engine

from cairnbook.regions.importer import RegionSources, import_region
from dev.sample_region.generator import generate_sample_region
from dev.sample_region.places import SAMPLE_REGION


def import_sample_region(engine: Engine, data_directory: Path) -> None:
    """Generate the sample region's files and import them."""
    with TemporaryDirectory() as source_directory:
        osm_path, dem_path = generate_sample_region(Path(source_directory))
        import_region(engine, data_directory, SAMPLE_REGION.name, RegionSources(osm_path, [dem_path]))
