from pathlib import Path

from psycopg.errors import ForeignKeyViolation
from sqlalchemy import true
from sqlalchemy.exc import IntegrityError

from campus_guide.api_model import EntityId
from campus_guide.campuses.models import Campus
from campus_guide.campuses.queries import list_campuses
from campus_guide.importing.cells import LatitudeCell, LongitudeCell, TimezoneCell
from campus_guide.importing.csv_file import CsvFile, CsvRow
from campus_guide.importing.errors import InvalidImportError
from campus_guide.importing.row_sync import ImportCounts, sync_rows


class CampusRow(CsvRow):
    id: EntityId
    name: str
    lat: LatitudeCell
    lng: LongitudeCell
    timezone: TimezoneCell


def _order_campus_ids(file_ids: list[str], *, should_remove_missing: bool) -> list[str]:
    """A file of all campuses sets their order. A partial file only appends its new ones."""
    stored_ids = [campus.id for campus in list_campuses()]
    if should_remove_missing or set(stored_ids) <= set(file_ids):
        return file_ids
    return list(dict.fromkeys(stored_ids + file_ids))


def import_campuses(path: Path, *, should_remove_missing: bool = False) -> ImportCounts:
    campuses = list(CsvFile(path, CampusRow, unique_columns=["id"]))
    ordered_ids = _order_campus_ids(
        [campus.id for campus in campuses], should_remove_missing=should_remove_missing
    )
    rows = [
        {**campus.model_dump(), "sort_order": ordered_ids.index(campus.id)} for campus in campuses
    ]
    try:
        return sync_rows(Campus, rows, removal_scope=true() if should_remove_missing else None)
    except IntegrityError as error:
        if not isinstance(error.orig, ForeignKeyViolation):
            raise
        raise InvalidImportError(
            f"{path.name} leaves out a campus that is in use: {error.orig.diag.message_detail}"
        ) from None
