"""The CSV reader that every importer shares."""

import csv
from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import ClassVar, Generic, TypeVar

import click
from pydantic import BaseModel, ConfigDict, ValidationError
from tqdm import tqdm

from campus_guide.importing.csv_layout import find_header, normalize_column_name, split_rows
from campus_guide.importing.errors import (
    InvalidImportError,
    ProblemList,
    describe_validation_error,
)
from campus_guide.importing.text_file import read_text_file

MAX_FILE_SIZE_MB = 200


class CsvRow(BaseModel):
    """One row. A field with no default is a required column; an empty cell takes the default."""

    model_config = ConfigDict(frozen=True, allow_inf_nan=False, str_max_length=2000)
    reports_unknown_columns: ClassVar[bool] = True


RowT = TypeVar("RowT", bound=CsvRow)


class CsvFile(Generic[RowT]):
    """Iterates over the valid rows, then raises InvalidImportError if any row was rejected.

    A row that repeats the unique_columns of an earlier row is skipped when the two rows are
    identical, and rejected when they differ.
    """

    def __init__(
        self, path: Path, row_model: type[RowT], unique_columns: Sequence[str] = ()
    ) -> None:
        self.name = path.name
        self.row_number = 0
        self._row_model = row_model
        self._unique_columns = unique_columns
        self._problems = ProblemList(self.name, "row")
        self._text = read_text_file(path, MAX_FILE_SIZE_MB)
        fields = row_model.model_fields
        required_columns = [name for name, field in fields.items() if field.is_required()]
        self._header = find_header(self.name, self._text, required_columns)
        self._index_by_column = self._match_columns()
        self.absent_columns = frozenset(fields) - frozenset(self._index_by_column)

    def reject_row(self, reason: str) -> None:
        """Record a problem with the row that the iteration yielded last."""
        self._problems.add_problem(self.row_number, reason)

    def __iter__(self) -> Iterator[RowT]:
        first_rows: dict[tuple[object, ...], tuple[int, int]] = {}
        row_count = 0
        for values in self._read_values():
            row_count += 1
            try:
                row = self._row_model.model_validate(values)
            except ValidationError as error:
                self.reject_row("; ".join(map(describe_validation_error, error.errors())))
                continue
            if not self._unique_columns:
                yield row
                continue
            key = tuple(getattr(row, name) for name in self._unique_columns)
            row_hash = hash(tuple(values.items()))
            first_number, first_hash = first_rows.setdefault(key, (self.row_number, row_hash))
            if first_number == self.row_number:
                yield row
            elif first_hash != row_hash:
                columns, key_text = ", ".join(self._unique_columns), ", ".join(map(repr, key))
                self.reject_row(f"{columns} {key_text} is also in row {first_number}")
        self._problems.raise_if_any()
        if row_count == 0:
            raise InvalidImportError(f"{self.name} has a header but no rows")

    def _match_columns(self) -> dict[str, int]:
        field_names = {normalize_column_name(name): name for name in self._row_model.model_fields}
        index_by_column: dict[str, int] = {}
        for index, cell in enumerate(self._header.cells):
            field_name = field_names.get(normalize_column_name(cell))
            if field_name in index_by_column:
                raise InvalidImportError(f"{self.name} has two columns named {field_name}")
            if field_name:
                index_by_column[field_name] = index
            elif cell.strip() and self._row_model.reports_unknown_columns:
                click.echo(f"{self.name}: ignoring the unknown column {cell.strip()!r}", err=True)
        return index_by_column

    def _read_values(self) -> Iterator[dict[str, str]]:
        """Yield the non-empty cells of each data row, by column name."""
        header = self._header
        column_count = len(header.cells)
        rows = split_rows(self._text, header.separator, is_strict=True)
        line_count = self._text.count("\n")
        cells: list[str] = []
        try:
            for cells in tqdm(rows, self.name, line_count, leave=False, unit=" rows", disable=None):
                self.row_number += 1
                is_data_row = self.row_number > header.row_number and cells != header.cells
                if not is_data_row or not "".join(cells).strip():
                    continue
                if "".join(cells[column_count:]).strip():
                    self.reject_row(
                        f"has {len(cells)} cells but the header has {column_count};"
                        f" quote any value that contains {header.separator!r}"
                    )
                    continue
                yield {
                    name: value
                    for name, index in self._index_by_column.items()
                    if index < len(cells) and (value := cells[index].strip())
                }
        except csv.Error as error:
            self.row_number += 1
            self.reject_row(f"has unbalanced quotes or an oversized cell ({error})")
            return
        is_last_row_short = any(cells) and len(cells) <= max(self._index_by_column.values())
        if is_last_row_short and not self._text.endswith(("\n", "\r")):
            self.reject_row("ends before its last column; the file looks truncated")
