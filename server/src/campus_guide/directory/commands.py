from pathlib import Path

from campus_guide.directory.importer import import_people
from campus_guide.importing.command import ImportReport, import_command, remove_missing_option


@import_command("people")
@remove_missing_option
def import_people_command(path: Path, should_remove_missing: bool) -> ImportReport:
    """Import people from CSV: id, type, name, title, department, email, phone,
    office_building_id, office_room, directory_opt_out.
    """
    return {"people": import_people(path, should_remove_missing=should_remove_missing)}
