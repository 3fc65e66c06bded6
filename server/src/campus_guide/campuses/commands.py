from pathlib import Path

from campus_guide.campuses.importer import import_campuses
from campus_guide.importing.command import ImportReport, import_command, remove_missing_option


@import_command("campuses")
@remove_missing_option
def import_campuses_command(path: Path, should_remove_missing: bool) -> ImportReport:
    """Import campuses from CSV: id,name,lat,lng,timezone."""
    return {"campuses": import_campuses(path, should_remove_missing=should_remove_missing)}
