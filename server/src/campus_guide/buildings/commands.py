from pathlib import Path

from campus_guide.buildings.importer import import_buildings
from campus_guide.importing.command import ImportReport, import_command, remove_missing_option


@import_command("buildings")
@remove_missing_option
def import_buildings_command(path: Path, should_remove_missing: bool) -> ImportReport:
    """Import buildings from CSV: id,campus_id,code,name,lat,lng,hours,departments,photo_url."""
    return import_buildings(path, should_remove_missing=should_remove_missing)
