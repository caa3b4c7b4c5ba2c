"""The dev entry, `python -m dev`: the API with the sample region and stand-ins for the upstream services."""

import os
import signal
import sys
from contextlib import nullcontext
from pathlib import Path
from types import FrameType
from typing import Annotated

import typer
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from cairnbook.config import Settings
from cairnbook.errors import OperatorError
from cairnbook.main import create_app
from cairnbook.regions.importer import find_regions_without_dem
from cairnbook.serving import run_server
from dev.databases import get_database_url, prepare_database
from dev.processes import SERVER_DIRECTORY
from dev.providers import create_dev_providers
from dev.sample_region.importer import import_sample_region
from dev.sample_region.places import SAMPLE_REGION
from dev.settings import create_dev_settings, create_temporary_storage
from dev.upstream.weather import add_weather_scenario_route

DEFAULT_DATA_DIRECTORY = SERVER_DIRECTORY / ".data"
EXIT_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def serve_dev_api(
    port: int = 8000,
    host: Annotated[str, typer.Option(help="0.0.0.0 lets a phone on the LAN connect.")] = "127.0.0.1",
    temporary: Annotated[
        bool,
        typer.Option("--temporary", help="Use a database and a data directory that are removed at exit."),
    ] = False,
) -> None:
    """Prepare the database and serve the API."""
    for signal_number in EXIT_SIGNALS:
        signal.signal(signal_number, _exit_on_signal)
    storage = create_temporary_storage() if temporary else nullcontext(_prepare_persistent_storage())
    with storage as settings:
        run_server(create_dev_app(settings), host, port)


def create_dev_app(settings: Settings) -> FastAPI:
    """Create the API with stand-ins, and import the sample region unless the database has a region."""
    app = create_app(settings, create_dev_providers(settings))
    add_weather_scenario_route(app, settings)
    # The browser preview has another origin than the API. The phone app needs no CORS.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )
    # A new clone may meet the database of an earlier one, whose DEM file it does not have.
    is_dem_missing = SAMPLE_REGION.name in find_regions_without_dem(app.state.engine, settings.data_directory)
    if is_dem_missing or not app.state.snapshot_store.get_snapshot().coverage.regions:
        typer.echo("Importing the sample region.")
        import_sample_region(app.state.engine, settings.data_directory)
    return app


def _prepare_persistent_storage() -> Settings:
    prepare_database(get_database_url())
    data_directory = Path(os.environ.get("DATA_DIRECTORY", DEFAULT_DATA_DIRECTORY))
    return create_dev_settings(get_database_url(), data_directory)


def _exit_on_signal(_signal_number: int, _frame: FrameType | None) -> None:
    """Unwind the stack, so that temporary storage is removed. A repeated signal cannot interrupt that."""
    for signal_number in EXIT_SIGNALS:
        signal.signal(signal_number, signal.SIG_IGN)
    sys.exit()


if __name__ == "__main__":
    try:
        typer.run(serve_dev_api)
    except OperatorError as error:
        sys.exit(str(error))
