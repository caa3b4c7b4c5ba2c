"""Table rows that several regions may share, and their bulk replacement."""

from collections.abc import Iterable, Iterator, Mapping
from itertools import islice
from typing import Any, cast

import psycopg
import shapely
from geoalchemy2 import Geometry
from psycopg import sql
from sqlalchemy import (
    Column,
    ColumnElement,
    Connection,
    Integer,
    Table,
    TableClause,
    column,
    delete,
    exists,
    func,
    literal,
    or_,
    select,
    table,
    true,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, distinct_on, insert
from sqlalchemy.orm import Mapped, mapped_column

from cairnbook.database import Base
from cairnbook.osm.context import ImportContext

COPY_BATCH_SIZE = 2000
STAGING_TABLE_NAME = "staged_row"


class RegionRowMixin:
    """A row that exists as long as a region holds it.

    The model declares a primary key that is the same in every extract, such as the OSM id.
    """

    region_ids: Mapped[list[int]] = mapped_column(ARRAY(Integer))


def replace_region_rows(context: ImportContext, model: type[Base], rows: Iterable[Mapping[str, Any]]) -> None:
    """Make `rows` the region's only rows in the table of `model`, which has RegionRowMixin.

    A row maps each column but `region_ids` to its value; a geometry is a Shapely object in the SRID of
    its column. A row with an existing primary key overwrites the stored one. `rows` is consumed in
    batches, and may query `context.connection`.
    """
    connection = context.connection
    target = cast(Table, model.__table__)
    columns = [item for item in target.columns if item.name != "region_ids" and item.computed is None]
    staging = _stage_rows(connection, target, columns, context.track_progress(rows, f"{target.name} rows"))
    is_staged = exists().where(*(staging.c[key.name] == key for key in target.primary_key))
    _release_rows(connection, target, context.region_id, ~is_staged)
    _upsert_rows(connection, target, context.region_id, staging)
    connection.exec_driver_sql(f"DROP TABLE {STAGING_TABLE_NAME}")
    # Autovacuum cannot see uncommitted rows, and later steps query them.
    connection.exec_driver_sql(f"ANALYZE {connection.dialect.identifier_preparer.format_table(target)}")


def release_region_rows(connection: Connection, region_id: int) -> None:
    """Remove `region_id` from the rows of all tables, and delete the rows that no region holds any more."""
    for mapper in Base.registry.mappers:
        if issubclass(mapper.class_, RegionRowMixin):
            _release_rows(connection, cast(Table, mapper.local_table), region_id, true())


def _stage_rows(
    connection: Connection, target: Table, columns: list[Column[Any]], rows: Iterator[Mapping[str, Any]]
) -> TableClause:
    """Copy `rows` into a temporary table."""
    column_names = [item.name for item in columns]
    key_list = sql.SQL(", ").join(sql.Identifier(key.name) for key in target.primary_key)
    create_statement = sql.SQL("CREATE TEMPORARY TABLE {} AS SELECT {} FROM {} WITH NO DATA").format(
        sql.Identifier(STAGING_TABLE_NAME),
        sql.SQL(", ").join(map(sql.Identifier, column_names)),
        sql.Identifier(target.name),
    )
    with cast(psycopg.Connection, connection.connection.driver_connection).cursor() as cursor:
        cursor.execute(create_statement)
        while batch := list(islice(rows, COPY_BATCH_SIZE)):
            encoded_columns = [
                _encode_values(connection, item, [row[item.name] for row in batch]) for item in columns
            ]
            with cursor.copy(f"COPY {STAGING_TABLE_NAME} FROM STDIN") as copy:
                for values in zip(*encoded_columns, strict=True):
                    copy.write_row(values)
        cursor.execute(sql.SQL("ANALYZE {} ({})").format(sql.Identifier(STAGING_TABLE_NAME), key_list))
    return table(STAGING_TABLE_NAME, *map(column, column_names))


def _encode_values(connection: Connection, target_column: Column[Any], values: list[Any]) -> list[Any]:
    """Convert Python values of `target_column` to values for COPY."""
    if isinstance(target_column.type, Geometry):
        return [None if wkb is None else wkb.hex() for wkb in shapely.to_wkb(values)]
    processor = target_column.type.dialect_impl(connection.dialect).bind_processor(connection.dialect)
    return values if processor is None else [processor(value) for value in values]


def _release_rows(
    connection: Connection, target: Table, region_id: int, condition: ColumnElement[bool]
) -> None:
    region_ids = target.c.region_ids
    connection.execute(delete(target).where(region_ids == [region_id], condition))
    connection.execute(
        update(target)
        .where(region_ids.contains([region_id]), condition)
        .values(region_ids=func.array_remove(region_ids, region_id))
    )


def _upsert_rows(connection: Connection, target: Table, region_id: int, staging: TableClause) -> None:
    key_names = [key.name for key in target.primary_key]
    column_names = staging.c.keys()
    staged_rows = select(*staging.c, literal([region_id], ARRAY(Integer))).ext(
        distinct_on(*(staging.c[name] for name in key_names))
    )
    statement = insert(target).from_select([*column_names, "region_ids"], staged_rows)
    new_values = {name: statement.excluded[name] for name in column_names if name not in key_names}
    region_ids = target.c.region_ids
    merged_region_ids = func.array_append(func.array_remove(region_ids, region_id), region_id)
    # A refresh changes few rows; skipping the others avoids rewriting the table and its indexes.
    is_changed = or_(
        ~region_ids.contains([region_id]),
        *(target.c[name].is_distinct_from(value) for name, value in new_values.items()),
    )
    connection.execute(
        statement.on_conflict_do_update(
            index_elements=key_names, set_={**new_values, "region_ids": merged_region_ids}, where=is_changed
        )
    )
