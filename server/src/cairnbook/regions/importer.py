"""Imports and deletes regions, each in one transaction, so that the API serves the old data until commit."""

import re
import uuid
from collections.abc import Iterator, Sequence
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from geoalchemy2.shape import from_shape, to_shape
from rich.progress import Progress
from shapely.geometry.base import BaseGeometry
from sqlalchemy import Connection, Engine, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from cairnbook.bounding_box import BoundingBox
from cairnbook.database import AdvisoryLock, open_connection
from cairnbook.elevation.conversion import convert_dem
from cairnbook.elevation.model import ElevationModel
from cairnbook.elevation.storage import delete_dem_files, get_dem_path
from cairnbook.errors import OperatorError
from cairnbook.osm.context import ImportContext
from cairnbook.osm.extract import create_empty_extract, open_extract
from cairnbook.osm.models import Region
from cairnbook.osm.rows import release_region_rows
from cairnbook.regions.boundary import check_longitude_span, find_boundary
from cairnbook.regions.steps import IMPORT_STEPS

REGION_NAME_PATTERN = re.compile(r"\w.{0,99}")
IMPORT_WORK_MEM = "128MB"


@dataclass(frozen=True)
class RegionSources:
    """The input files of an import. Without `boundary`, it is derived from the OSM file."""

    osm_path: Path
    dem_paths: Sequence[Path]
    boundary: BaseGeometry | None = None
    is_downloaded: bool = False


def import_region(
    engine: Engine, data_directory: Path, name: str, sources: RegionSources, progress: Progress | None = None
) -> None:
    """Create or replace the region `name`. A failure leaves the database and the DEM files unchanged."""
    progress = progress or Progress(disable=True)
    _check_arguments(name, sources)
    import_id = uuid.uuid4()
    with _connect_exclusively(engine, progress) as connection, ExitStack() as stack:
        with _show_task(progress, "OSM node index"):
            work_directory = stack.enter_context(create_work_directory(data_directory))
            extract = stack.enter_context(open_extract(sources.osm_path, work_directory))
            boundary = sources.boundary or find_boundary(extract)
        check_longitude_span(boundary)
        bounds = BoundingBox(*boundary.bounds)
        replaced_import_ids = connection.scalars(select(Region.import_id).where(Region.name == name)).all()
        try:
            convert_dem(sources.dem_paths, bounds, get_dem_path(data_directory, import_id), progress)
            region_id = _save_region(connection, name, boundary, import_id, sources.is_downloaded)
            elevation = _open_elevation_model(connection, data_directory)
            _run_steps(ImportContext(connection, region_id, boundary, extract, elevation, progress))
        except BaseException:
            delete_dem_files(data_directory, [import_id])
            raise
        # Outside the try block: a commit that raises may still have succeeded, and then needs its DEM.
        _commit_regions(connection)
    delete_dem_files(data_directory, replaced_import_ids)


def delete_region(engine: Engine, data_directory: Path, name: str, progress: Progress | None = None) -> None:
    """Delete the region `name`, its DEM file and all rows that no other region holds."""
    progress = progress or Progress(disable=True)
    with _connect_exclusively(engine, progress) as connection:
        region = connection.execute(delete(Region).where(Region.name == name).returning(Region)).first()
        if region is None:
            raise OperatorError(f"No region is named {name!r}: see `cairnbook list-regions`.")
        boundary, extract = to_shape(region.boundary), create_empty_extract()
        elevation = _open_elevation_model(connection, data_directory)
        _run_steps(ImportContext(connection, region.id, boundary, extract, elevation, progress))
        # Steps that derive rows from the elevation model have created some where another region overlaps.
        release_region_rows(connection, region.id)
        _commit_regions(connection)
    delete_dem_files(data_directory, [region.import_id])


def find_regions_without_dem(engine: Engine, data_directory: Path) -> list[str]:
    """Return the names of the regions whose DEM file is not under `data_directory`."""
    with open_connection(engine) as connection:
        regions = connection.execute(select(Region.name, Region.import_id).order_by(Region.name))
        return [name for name, import_id in regions if not get_dem_path(data_directory, import_id).exists()]


@contextmanager
def create_work_directory(data_directory: Path) -> Iterator[Path]:
    """Yield a temporary directory under `data_directory`, since the system's may be held in memory."""
    data_directory.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(prefix="import-", dir=data_directory) as directory:
        yield Path(directory)


def _check_arguments(name: str, sources: RegionSources) -> None:
    if not REGION_NAME_PATTERN.fullmatch(name):
        raise OperatorError(
            "NAME must start with a letter or digit, and be one line of at most 100 characters."
        )
    for path in (sources.osm_path, *sources.dem_paths):
        if not path.is_file():
            raise OperatorError(f"{path} does not exist or is not a file.")


@contextmanager
def _connect_exclusively(engine: Engine, progress: Progress) -> Iterator[Connection]:
    """Yield a connection whose transaction waits for, and then excludes, all other imports."""
    with open_connection(engine) as connection:
        lock_key = AdvisoryLock.REGION_IMPORT.value
        if not connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            with _show_task(progress, "Waiting for another import"):
                connection.execute(select(func.pg_advisory_xact_lock(lock_key)))
        connection.execute(select(func.set_config("work_mem", IMPORT_WORK_MEM, True)))
        yield connection


def _commit_regions(connection: Connection) -> None:
    """Commit with a new data version."""
    # Unlike a counter, a random version cannot repeat for other data after a database is restored.
    connection.execute(update(Region).values(data_version=uuid.uuid4().hex))
    # Waits until no process is between reading the old regions and opening their DEM files.
    connection.execute(select(func.pg_advisory_xact_lock(AdvisoryLock.DEM_FILES.value)))
    connection.commit()


def _open_elevation_model(connection: Connection, data_directory: Path) -> ElevationModel:
    """Skip lost DEM files: importing or deleting their regions, one at a time, is the repair."""
    import_ids = connection.scalars(select(Region.import_id).order_by(Region.name))
    dem_paths = [get_dem_path(data_directory, import_id) for import_id in import_ids]
    return ElevationModel([path for path in dem_paths if path.exists()])


def _save_region(
    connection: Connection, name: str, boundary: BaseGeometry, import_id: uuid.UUID, is_downloaded: bool
) -> int:
    values = {
        "boundary": from_shape(boundary, srid=4326),
        "import_id": import_id,
        "imported_at": func.now(),
        "is_downloaded": is_downloaded,
    }
    statement = insert(Region).values(name=name, **values)
    upsert = statement.on_conflict_do_update(index_elements=[Region.name], set_=values)
    return connection.execute(upsert.returning(Region.id)).scalar_one()


def _run_steps(context: ImportContext) -> None:
    for label, run_step in IMPORT_STEPS:
        with _show_task(context.progress, label):
            run_step(context)


@contextmanager
def _show_task(progress: Progress, label: str) -> Iterator[None]:
    """Show an indeterminate progress bar that is filled when the block succeeds."""
    task_id = progress.add_task(label, total=None)
    yield
    progress.update(task_id, total=1, completed=1)
