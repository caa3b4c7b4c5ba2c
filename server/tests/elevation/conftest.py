import uuid

import pytest
from rich.progress import Progress

from cairnbook.elevation.conversion import convert_dem
from cairnbook.elevation.storage import get_dem_path
from tests.region_files import DEFAULT_BOUNDS


@pytest.fixture
def store_dem(tmp_path):
    """Returns a function that converts source files and returns the path of the stored DEM."""

    def convert_sources(*source_paths, bounds=DEFAULT_BOUNDS):
        output_path = get_dem_path(tmp_path, uuid.uuid4())
        convert_dem(source_paths, bounds, output_path, Progress(disable=True))
        return output_path

    return convert_sources
