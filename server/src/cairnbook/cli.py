"""The `cairnbook` command."""

import sys

import typer
import uvicorn

from cairnbook.config import load_settings
from cairnbook.database import check_database, create_database_engine, migrate_database
from cairnbook.errors import OperatorError
from cairnbook.main import create_app, create_providers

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
    uvicorn.run(app, host=host, port=port, access_log=False)


def main() -> None:
    """Run the command; an OperatorError ends it with one line and exit status 1."""
    try:
        cli()
    except OperatorError as error:
        sys.exit(str(error))
