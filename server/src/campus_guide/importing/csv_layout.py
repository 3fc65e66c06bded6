"""Finds a CSV file's separator and header row."""

import csv
import io
import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from campus_guide.importing.errors import InvalidImportError

MAX_HEADER_ROW_NUMBER = 20
SEPARATORS = ",;\t|"


@dataclass(frozen=True)
class CsvHeader:
    separator: str
    row_number: int
    cells: list[str]


def normalize_column_name(name: str) -> str:
    """Make `Campus ID`, `campusId` and `campus_id` equal."""
    return re.sub(r"[\W_]", "", name.casefold())


def split_rows(text: str, separator: str, *, is_strict: bool) -> Iterator[list[str]]:
    lines = io.StringIO(text, newline=None)
    return csv.reader(lines, delimiter=separator, skipinitialspace=True, strict=is_strict)


def find_header(file_name: str, text: str, required_columns: list[str]) -> CsvHeader:
    """Return the first row, under any separator, that names the most required_columns."""

    def list_missing_columns(header: CsvHeader) -> list[str]:
        names = {normalize_column_name(cell) for cell in header.cells}
        return [name for name in required_columns if normalize_column_name(name) not in names]

    candidates = [
        CsvHeader(separator, row_number, cells)
        for separator in SEPARATORS
        for row_number, cells in enumerate(
            islice(split_rows(text[:65536], separator, is_strict=False), MAX_HEADER_ROW_NUMBER), 1
        )
    ]
    if not candidates:
        raise InvalidImportError(f"{file_name} is empty")
    header = min(candidates, key=lambda candidate: len(list_missing_columns(candidate)))
    if missing_columns := list_missing_columns(header):
        raise InvalidImportError(
            f"{file_name} has no header row with the required columns: {', '.join(missing_columns)}"
        )
    return header
