from pathlib import Path

from campus_guide.importing.command import (
    ImportReport,
    campus_option,
    import_command,
    remove_missing_option,
)
from campus_guide.parking.importer import import_parking_lots


@import_command("parking")
@campus_option
@remove_missing_option
def import_parking_command(path: Path, campus_id: str, should_remove_missing: bool) -> ImportReport:
    """Import parking lots from GeoJSON polygons: id, name, permit_types, hours, visitor_info."""
    counts = import_parking_lots(path, campus_id, should_remove_missing=should_remove_missing)
    return {"parking lots": counts}
