"""The `cairnbook` command."""

import sys
from pathlib import Path
from typing import Annotated

import typer
from rich.progress import BarColumn, Progress, TaskProgressColumn, TextColumn, TimeElapsedColumn

from cairnbook.config import load_settings
from cairnbook.database import check_database, create_database_engine, migrate_database, open_checked_engine
from cairnbook.errors import OperatorError
from cairnbook.main import create_app, create_providers
from cairnbook.regions.importer import RegionSources, import_region
from cairnbook.serving import run_server
from cairnbook.zones.importer import import_official_zones

cli = typer.Typer(help="Run and manage a Cairnbook server.", no_args_is_help=True, add_completion=False)


@cli.command("migrate")
def run_migrations() -> None:
    """Bring the database schema up to date."""
    migrate_database(create_database_engine(load_settings().database_url))
    typer.echo("The database schema is up to date.")


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the API."""
    settings = load_settings()
    app = create_app(settings, create_providers(settings))
    check_database(app.state.engine)
    run_server(app, host, port)


@cli.command("import-region")
def run_region_import(
    name: str,
    osm: Annotated[Path, typer.Option(help="OSM extract, such as an .osm.pbf file.")],
    dem: Annotated[list[Path], typer.Option(help="GeoTIFF, .hgt or .hgt.zip; repeat for several tiles.")],
) -> None:
    """Import a region, or replace the region of that name."""
    settings = load_settings()
    with open_checked_engine(settings.database_url) as engine, _create_progress() as progress:
        import_region(engine, settings.data_directory, name, RegionSources(osm, dem), progress)
    typer.echo(f"Imported {name}.")


@cli.command("import-zones")
def run_zone_import(file: Path) -> None:
    """Import Swiss wildlife rest zones from the federal bulk download, converted to GeoJSON."""
    with open_checked_engine(load_settings().database_url) as engine:
        zone_count = import_official_zones(engine, file)
    typer.echo(f"Zones imported from {file.name}: {zone_count}.")


def _create_progress() -> Progress:
    description_column = TextColumn("{task.description}", markup=False)
    return Progress(description_column, BarColumn(), TaskProgressColumn(), TimeElapsedColumn())


def main() -> None:
    """Run the command; an OperatorError ends it with one line and exit status 1."""
    try:
        cli()
    except OperatorError as error:
        sys.exit(str(error))
