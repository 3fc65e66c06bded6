"""Opens the tables of a GTFS zip file with the shared CSV reader."""

import lzma
import zlib
from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path, PurePosixPath
from tempfile import TemporaryDirectory
from zipfile import BadZipFile, ZipFile

from campus_guide.importing.csv_file import CsvFile, RowT
from campus_guide.importing.errors import InvalidImportError, check_file_size

MAX_ARCHIVE_SIZE_MB = 50
MAX_EXTRACTED_SIZE_MB = 100
REQUIRED_TABLES = ("agency.txt", "routes.txt", "stops.txt", "trips.txt", "stop_times.txt")
OPTIONAL_TABLES = ("shapes.txt", "frequencies.txt", "calendar.txt", "calendar_dates.txt")
# zipfile raises RuntimeError for an encrypted entry or an unknown compression method.
ZIP_ERRORS = (BadZipFile, EOFError, OSError, RuntimeError, lzma.LZMAError, zlib.error)


class GtfsArchive:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def read_table(
        self, name: str, row_model: type[RowT], unique_columns: Sequence[str] = ()
    ) -> CsvFile[RowT]:
        return CsvFile(self._directory / name, row_model, unique_columns)

    def read_optional_table(self, name: str, row_model: type[RowT]) -> Iterable[RowT]:
        """Return no rows for a table that is absent, or holds only its header."""
        path = self._directory / name
        has_rows = path.exists() and len(path.read_bytes().strip().splitlines()) > 1
        return self.read_table(name, row_model) if has_rows else []


@contextmanager
def open_gtfs_archive(path: Path) -> Iterator[GtfsArchive]:
    check_file_size(path, MAX_ARCHIVE_SIZE_MB)
    with TemporaryDirectory() as directory:
        for name, content in _extract_tables(path).items():
            Path(directory, name).write_bytes(content)
        yield GtfsArchive(Path(directory))


def _extract_tables(path: Path) -> dict[str, bytes]:
    try:
        with ZipFile(path) as zip_file:
            # The shallowest entry of each name comes last, so it replaces any stray copy.
            entries = {
                name: entry
                for entry in sorted(zip_file.infolist(), key=lambda item: -item.filename.count("/"))
                if (name := PurePosixPath(entry.filename).name) in REQUIRED_TABLES + OPTIONAL_TABLES
            }
            if missing_names := [name for name in REQUIRED_TABLES if name not in entries]:
                raise InvalidImportError(f"{path.name} has no {', '.join(missing_names)}")
            size_bytes = sum(entry.file_size for entry in entries.values())
            if size_bytes > MAX_EXTRACTED_SIZE_MB * 1024 * 1024:
                raise InvalidImportError(
                    f"{path.name} extracts to {size_bytes} bytes,"
                    f" above the limit of {MAX_EXTRACTED_SIZE_MB} MB"
                )
            return {name: zip_file.read(entry) for name, entry in entries.items()}
    except ZIP_ERRORS as error:
        raise InvalidImportError(f"{path.name} is not a readable zip file: {error}") from error
