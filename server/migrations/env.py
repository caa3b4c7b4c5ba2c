"""Alembic environment: uses the connection that `migrate_database` passes, else DATABASE_URL."""

from alembic import context
from geoalchemy2 import alembic_helpers
from sqlalchemy import Connection

import cairnbook.cli  # noqa: F401  (imports every table model, for autogenerate)
from cairnbook.config import load_settings
from cairnbook.database import Base, create_database_engine


def run_migrations(connection: Connection) -> None:
    """Run the requested migrations on `connection`."""
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        include_object=alembic_helpers.include_object,
        render_item=alembic_helpers.render_item,
    )
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(load_settings().database_url).connect() as new_connection:
        run_migrations(new_connection)
