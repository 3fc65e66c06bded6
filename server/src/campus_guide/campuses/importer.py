from pathlib import Path
from zoneinfo import available_timezones

from psycopg.errors import ForeignKeyViolation
from pydantic import field_validator
from sqlalchemy import true
from sqlalchemy.exc import IntegrityError

from campus_guide.api_model import EntityId
from campus_guide.campuses.models import Campus
from campus_guide.importing.cells import LatitudeCell, LongitudeCell
from campus_guide.importing.csv_file import CsvFile, CsvRow
from campus_guide.importing.errors import InvalidImportError
from campus_guide.importing.row_sync import ImportCounts, sync_rows


class CampusRow(CsvRow):
    id: EntityId
    name: str
    lat: LatitudeCell
    lng: LongitudeCell
    timezone: str

    @field_validator("timezone")
    @classmethod
    def normalize_timezone(cls, timezone: str) -> str:
        for name in available_timezones():
            if name.casefold() == timezone.casefold():
                return name
        raise ValueError("must be an IANA time zone such as America/Chicago")


def import_campuses(path: Path, *, should_remove_missing: bool = False) -> ImportCounts:
    rows = [
        {**row.model_dump(), "sort_order": index}
        for index, row in enumerate(CsvFile(path, CampusRow, unique_columns=["id"]))
    ]
    try:
        return sync_rows(Campus, rows, removal_scope=true() if should_remove_missing else None)
    except IntegrityError as error:
        if not isinstance(error.orig, ForeignKeyViolation):
            raise
        raise InvalidImportError(
            f"{path.name} leaves out a campus that is in use: {error.orig.diag.message_detail}"
        ) from None
