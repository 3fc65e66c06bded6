from pathlib import Path

from sqlalchemy import true

from campus_guide.importing.csv_file import CsvFile
from campus_guide.importing.row_sync import ImportCounts, sync_rows
from campus_guide.schedule.models import Term
from campus_guide.schedule.rows import TermRow


def import_terms(path: Path, *, should_remove_missing: bool = False) -> ImportCounts:
    """Add and update terms. Removing a term also removes its classes and their enrollments."""
    file = CsvFile(path, TermRow, unique_columns=["id"])
    return sync_rows(
        Term,
        (row.model_dump() for row in file),
        preserved_columns=file.absent_columns,
        removal_scope=true() if should_remove_missing else None,
    )
