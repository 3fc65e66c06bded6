"""Makes a table match the rows of a file, in a constant number of statements."""

from collections.abc import Collection, Iterable, Mapping
from dataclasses import dataclass
from itertools import chain
from typing import Any, cast

from psycopg import sql
from sqlalchemy import (
    Column,
    ColumnElement,
    CursorResult,
    Executable,
    MetaData,
    Table,
    and_,
    exists,
    text,
    tuple_,
)

from campus_guide.database import Base, db, get_driver_connection


@dataclass(frozen=True)
class ImportCounts:
    added_count: int = 0
    changed_count: int = 0
    removed_count: int = 0


def sync_rows(
    model: type[Base],
    rows: Iterable[Mapping[str, Any]],
    *,
    preserved_columns: Collection[str] = (),
    removal_scope: ColumnElement[bool] | None = None,
    removal_values: Mapping[str, Any] | None = None,
) -> ImportCounts:
    """Insert or update rows by primary key, in the caller's transaction.

    rows share one set of column names and have unique keys. They stream through COPY, so a
    generator must not query the database after its first row. Existing records keep their
    preserved_columns. Records within removal_scope that rows leave out are deleted or, with
    removal_values, updated to those values.
    """
    table = cast("Table", model.__table__)
    staging = _copy_to_staging_table(table, rows)
    is_same_key = and_(*(column == staging.c[column.name] for column in table.primary_key))

    removed_count = 0
    if removal_scope is not None:
        removal = table.update().values(**removal_values) if removal_values else table.delete()
        removed_count = _count_rows(removal.where(removal_scope, ~exists().where(is_same_key)))

    changed_count = 0
    new_values = {
        column.name: column
        for column in staging.c
        if not table.c[column.name].primary_key and column.name not in preserved_columns
    }
    if new_values:
        old_values = tuple_(*(table.c[name] for name in new_values))
        has_changed = old_values.is_distinct_from(tuple_(*new_values.values()))
        changed_count = _count_rows(
            table.update().values(new_values).where(is_same_key, has_changed)
        )

    new_rows = staging.select().where(~exists().where(is_same_key))
    added_count = _count_rows(table.insert().from_select(staging.c.keys(), new_rows))
    staging.drop(db.session.connection())
    if added_count:
        db.session.execute(text(f'ANALYZE "{table.name}"'))
    return ImportCounts(added_count, changed_count, removed_count)


def _copy_to_staging_table(table: Table, rows: Iterable[Mapping[str, Any]]) -> Table:
    row_iterator = iter(rows)
    first_row = next(row_iterator, None)
    column_names = list(first_row or table.primary_key.columns.keys())
    columns = [Column(name, table.c[name].type) for name in column_names]
    staging = Table(f"staging_{table.name}", MetaData(), *columns, prefixes=["TEMPORARY"])
    connection = db.session.connection()
    staging.create(connection)
    if first_row is None:
        return staging

    dialect = connection.dialect
    converters = [
        (column.name, column.type.dialect_impl(dialect).bind_processor(dialect))
        for column in columns
    ]
    statement = sql.SQL("COPY {} FROM STDIN").format(sql.Identifier(staging.name))
    with get_driver_connection().cursor() as cursor, cursor.copy(statement) as copy:
        for row in chain([first_row], row_iterator):
            copy.write_row(
                [convert(row[name]) if convert else row[name] for name, convert in converters]
            )
    connection.execute(text(f'ANALYZE "{staging.name}"'))
    return staging


def _count_rows(statement: Executable) -> int:
    result = db.session.execute(statement, execution_options={"preserve_rowcount": True})
    return cast("CursorResult[Any]", result).rowcount
