"""Where the DEM files lie under DATA_DIRECTORY: one immutable file per import."""

import uuid
from collections.abc import Iterable
from pathlib import Path

DEM_DIRECTORY_NAME = "elevation"


def get_dem_path(data_directory: Path, import_id: uuid.UUID) -> Path:
    """Return the path of the DEM file of an import."""
    return data_directory / DEM_DIRECTORY_NAME / f"{import_id}.tif"


def delete_dem_files(data_directory: Path, import_ids: Iterable[uuid.UUID]) -> None:
    """Delete the DEM files of `import_ids` that exist."""
    for import_id in import_ids:
        get_dem_path(data_directory, import_id).unlink(missing_ok=True)
