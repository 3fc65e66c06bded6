from pathlib import Path

from campus_guide.importing.command import ImportReport, campus_option, import_command
from campus_guide.osm.importer import import_osm_file


@import_command("osm")
@campus_option
def import_osm_command(path: Path, campus_id: str) -> ImportReport:
    """Import a campus's paths, map and buildings from .osm, .osm.gz, .osm.bz2 or .osm.pbf."""
    return import_osm_file(path, campus_id)
