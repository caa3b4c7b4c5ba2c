"""The database engine, the declarative base and the schema migration."""

from collections.abc import Iterator
from contextlib import contextmanager
from enum import Enum
from pathlib import Path
from typing import Any

import psycopg
from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import URL, Connection, Engine, create_engine, event, make_url, text
from sqlalchemy.exc import ArgumentError, OperationalError, ProgrammingError
from sqlalchemy.orm import DeclarativeBase

from cairnbook.errors import OperatorError

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"
POSTGIS_EXTENSION_NAME = "postgis"
CONNECT_TIMEOUT_S = 3
POOL_SIZE = 10
AUTOCOMMIT_POOL_SIZE = 4
POOL_TIMEOUT_S = 15
ENGINE_OPTIONS: dict[str, Any] = {
    # An overflow connection would have to load PostGIS for a single use.
    "max_overflow": 0,
    "pool_timeout": POOL_TIMEOUT_S,
    "pool_use_lifo": True,
    "connect_args": {"connect_timeout": CONNECT_TIMEOUT_S},
    # Parameters hold coordinates, which must not reach a log through an exception's message.
    "hide_parameters": True,
}


class Base(DeclarativeBase):
    """Base of all table models."""


class AdvisoryLock(Enum):
    """Keys of PostgreSQL advisory locks."""

    # Exclusive for a whole import or deletion.
    REGION_IMPORT = 1
    # Shared while a process opens the regions' DEM files; exclusive for the commit that replaces one.
    DEM_FILES = 2


def create_database_engine(database_url: str) -> Engine:
    """Create a psycopg engine for a plain `postgresql://` URL."""
    try:
        url = make_url(database_url)
    except ArgumentError as error:
        raise OperatorError(
            "DATABASE_URL must look like postgresql://user:password@host:5432/name."
        ) from error
    engine = create_engine(
        url.set(drivername="postgresql+psycopg"), pool_pre_ping=True, pool_size=POOL_SIZE, **ENGINE_OPTIONS
    )
    event.listen(engine, "connect", _disable_jit)
    return engine


def create_autocommit_engine(url: URL) -> Engine:
    """Create an engine on which a query takes one round trip: it sends no ping, BEGIN or ROLLBACK."""
    return create_engine(url, isolation_level="AUTOCOMMIT", pool_size=AUTOCOMMIT_POOL_SIZE, **ENGINE_OPTIONS)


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
        raise OperatorError("The database schema is not up to date: run `cairnbook migrate`.")


@contextmanager
def open_checked_engine(database_url: str) -> Iterator[Engine]:
    """Yield an engine that passed `check_database`, and close its connections afterwards."""
    engine = create_database_engine(database_url)
    try:
        check_database(engine)
        yield engine
    finally:
        engine.dispose()


def _disable_jit(connection: psycopg.Connection, _pool_entry: object) -> None:
    # The high cost estimates of PostGIS functions trigger compilation that takes longer than the query.
    connection.execute("SET jit = off")
    connection.commit()


def _require_postgis_package(connection: Connection) -> None:
    query = text("SELECT true FROM pg_available_extensions WHERE name = :name")
    if not connection.scalar(query, {"name": POSTGIS_EXTENSION_NAME}):
        raise OperatorError("PostgreSQL has no PostGIS extension: install PostGIS on the database server.")


def _enable_postgis(connection: Connection) -> None:
    _require_postgis_package(connection)
    try:
        connection.execute(text(f"CREATE EXTENSION IF NOT EXISTS {POSTGIS_EXTENSION_NAME}"))
    except ProgrammingError as error:
        raise OperatorError(
            "The database role may not enable PostGIS: run `CREATE EXTENSION postgis` as a superuser."
        ) from error
