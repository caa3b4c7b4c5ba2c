"""The database engine, the declarative base and the schema migration."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, Engine, create_engine, make_url, text
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.orm import DeclarativeBase

from cairnbook.errors import OperatorError

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"
CONNECT_TIMEOUT_S = 3


class Base(DeclarativeBase):
    """Base of all table models."""


def create_database_engine(database_url: str) -> Engine:
    """Create a psycopg engine for a plain `postgresql://` URL."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_pre_ping=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_S},
    )


def open_connection(engine: Engine) -> Connection:
    """Connect, or raise an OperatorError that names the address without its password."""
    try:
        return engine.connect()
    except OperationalError as error:
        address = engine.url.set(drivername="postgresql", query={}).render_as_string()
        cause = str(error.orig).splitlines()[0]
        raise OperatorError(
            f"Cannot connect to {address}: start PostgreSQL or correct DATABASE_URL ({cause})."
        ) from error


def migrate_database(engine: Engine) -> None:
    """Enable PostGIS and apply all pending migrations in one transaction."""
    with open_connection(engine) as connection, connection.begin():
        _enable_postgis(connection)
        config = Config(attributes={"connection": connection})
        config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY))
        command.upgrade(config, "head")


def check_database(engine: Engine) -> None:
    """Raise an OperatorError unless the database is reachable, has PostGIS and is fully migrated."""
    with open_connection(engine) as connection:
        _require_postgis_package(connection)
        revision = MigrationContext.configure(connection).get_current_revision()
    if revision != ScriptDirectory(str(MIGRATIONS_DIRECTORY)).get_current_head():
        raise OperatorError(f"The database schema is at revision {revision}: run `cairnbook migrate`.")


@contextmanager
def open_checked_engine(database_url: str) -> Iterator[Engine]:
    """Yield an engine that passed `check_database`, and close its connections afterwards."""
    engine = create_database_engine(database_url)
    try:
        check_database(engine)
        yield engine
    finally:
        engine.dispose()


def _require_postgis_package(connection: Connection) -> None:
    if not connection.scalar(text("SELECT true FROM pg_available_extensions WHERE name = 'postgis'")):
        raise OperatorError("PostgreSQL has no PostGIS extension: install PostGIS on the database server.")


def _enable_postgis(connection: Connection) -> None:
    _require_postgis_package(connection)
    try:
        connection.execute(text("CREATE EXTENSION IF NOT EXISTS postgis"))
    except ProgrammingError as error:
        raise OperatorError(
            "The database role may not enable PostGIS: run `CREATE EXTENSION postgis` as a superuser."
        ) from error
