"""The `cairnbook` command."""

import signal
import sys
from pathlib import Path
from typing import Annotated

import psycopg
import typer
from geoalchemy2.shape import to_shape
from rich.progress import BarColumn, Progress, TaskProgressColumn, TextColumn, TimeElapsedColumn
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from cairnbook.config import Settings, load_settings
from cairnbook.database import create_database_engine, migrate_database, open_checked_engine
from cairnbook.errors import OperatorError
from cairnbook.osm.models import Region
from cairnbook.regions.importer import RegionSources, delete_region, find_regions_without_dem, import_region
from cairnbook.regions.remote_import import import_remote_region
from cairnbook.serving import run_server
from cairnbook.worker import create_celery_app
from cairnbook.zones.importer import import_official_zones

cli = typer.Typer(help="Run and manage a Cairnbook server.", no_args_is_help=True, add_completion=False)


@cli.command("migrate")
def run_migrations() -> None:
    """Bring the database schema up to date."""
    migrate_database(create_database_engine(load_settings().database_url))
    typer.echo("The database schema is up to date.")


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of API processes.")] = 1,
) -> None:
    """Serve the API."""
    _check_stored_data(load_settings())
    run_server("cairnbook.main:create_production_app", host, port, workers)


@cli.command("import-region")
def run_region_import(
    name: Annotated[
        str, typer.Argument(help="Without files, a Geofabrik extract such as europe/switzerland.")
    ],
    osm: Annotated[Path | None, typer.Option(help="OSM extract, such as an .osm.pbf file.")] = None,
    dem: Annotated[
        list[Path] | None, typer.Option(help="GeoTIFF, .hgt or .hgt.zip; repeat for several tiles.")
    ] = None,
) -> None:
    """Import a region, or replace the region of that name."""
    if bool(osm) != bool(dem):
        raise OperatorError("Pass both --osm and --dem, or neither to download the region.")
    settings = load_settings()
    with open_checked_engine(settings.database_url) as engine, _create_progress() as progress:
        if osm and dem:
            import_region(engine, settings.data_directory, name, RegionSources(osm, dem), progress)
        else:
            import_remote_region(engine, settings, name, progress)
    typer.echo(f"Imported {name}.")


@cli.command("list-regions")
def print_regions() -> None:
    """Print name, bbox, import time and origin of each region, separated by tabs."""
    with open_checked_engine(load_settings().database_url) as engine, engine.connect() as connection:
        regions = connection.execute(select(Region).order_by(Region.name)).all()
    for region in regions:
        bbox = ",".join(f"{edge:.4f}" for edge in to_shape(region.boundary).bounds)
        origin = "Geofabrik" if region.is_downloaded else "files"
        typer.echo(f"{region.name}\t{bbox}\t{region.imported_at.isoformat(timespec='seconds')}\t{origin}")
    if not regions:
        typer.echo("No region is imported: run `cairnbook import-region`.", err=True)


@cli.command("delete-region")
def run_region_deletion(name: str) -> None:
    """Delete a region. Features that another region also holds are kept."""
    settings = load_settings()
    with open_checked_engine(settings.database_url) as engine, _create_progress() as progress:
        delete_region(engine, settings.data_directory, name, progress)
    typer.echo(f"Deleted {name}.")


@cli.command("import-zones")
def run_zone_import(file: Path) -> None:
    """Import Swiss wildlife rest zones from the federal bulk download, converted to GeoJSON."""
    with open_checked_engine(load_settings().database_url) as engine:
        zone_count = import_official_zones(engine, file)
    typer.echo(f"Zones imported from {file.name}: {zone_count}.")


@cli.command("worker")
def run_worker(concurrency: Annotated[int, typer.Option(min=1, help="Number of parallel jobs.")] = 2) -> None:
    """Run the background jobs that the scheduler queues."""
    settings = load_settings()
    celery_app = create_celery_app(settings)
    _check_stored_data(settings)
    celery_app.start(["worker", f"--concurrency={concurrency}"])


@cli.command("scheduler")
def run_scheduler() -> None:
    """Queue the background jobs on their schedule. Run exactly one scheduler."""
    settings = load_settings()
    settings.data_directory.mkdir(parents=True, exist_ok=True)
    create_celery_app(settings).start(["beat"])


def _check_stored_data(settings: Settings) -> None:
    with open_checked_engine(settings.database_url) as engine:
        region_names = find_regions_without_dem(engine, settings.data_directory)
    if region_names:
        raise OperatorError(
            f"{settings.data_directory} has no DEM for {', '.join(region_names)}: "
            "correct DATA_DIRECTORY or run `cairnbook import-region` again."
        )


def _create_progress() -> Progress:
    description_column = TextColumn("{task.description}", markup=False)
    return Progress(description_column, BarColumn(), TaskProgressColumn(), TimeElapsedColumn())


def main() -> None:
    """Run the command; a failure that the operator can fix ends it with one line and exit status 1."""
    # Treating SIGTERM like Ctrl+C lets an import delete its temporary files.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        cli()
    except (OperatorError, OSError) as error:
        sys.exit(str(error))
    except (OperationalError, psycopg.OperationalError) as error:
        sys.exit(f"The database failed: {str(error).splitlines()[0]}")
