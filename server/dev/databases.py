"""Creates and drops the databases of the dev entry, the tests and the benchmarks."""

import os
import uuid
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, make_url, text

from cairnbook.database import create_database_engine, migrate_database, open_connection

DEFAULT_DATABASE_URL = "postgresql:///cairnbook_dev"


def get_database_url() -> str:
    """Return DATABASE_URL, or the local server as the current user."""
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def prepare_database(database_url: str) -> None:
    """Create the database of `database_url` unless it exists, and migrate it."""
    with connect_to_server(database_url) as connection:
        query = text("SELECT true FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": make_url(database_url).database}):
            connection.exec_driver_sql(f"CREATE DATABASE {_quote_name(connection, database_url)}")
    engine = create_database_engine(database_url)
    migrate_database(engine)
    engine.dispose()


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    url = make_url(get_database_url()).set(database=f"cairnbook_test_{uuid.uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            name = _quote_name(connection, database_url)
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


@contextmanager
def connect_to_server(database_url: str) -> Iterator[Connection]:
    """Yield an autocommit connection to the maintenance database on the server of `database_url`."""
    maintenance_url = make_url(database_url).set(database="postgres")
    engine = create_database_engine(maintenance_url.render_as_string(hide_password=False))
    with open_connection(engine) as connection:
        yield connection.execution_options(isolation_level="AUTOCOMMIT")
    engine.dispose()


def _quote_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote_identifier(str(make_url(database_url).database))
