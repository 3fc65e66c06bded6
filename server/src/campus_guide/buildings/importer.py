from pathlib import Path

from pydantic import Field

from campus_guide.api_model import EntityId
from campus_guide.buildings.models import Building
from campus_guide.campuses.queries import list_campuses
from campus_guide.geometry.locations import Location, has_swapped_axes
from campus_guide.importing.cells import HttpUrlCell, LatitudeCell, ListCell, LongitudeCell
from campus_guide.importing.command import ImportReport
from campus_guide.importing.csv_file import CsvFile, CsvRow
from campus_guide.importing.row_sync import sync_rows
from campus_guide.osm.derived_data import refresh_derived_map_data


class BuildingRow(CsvRow):
    id: EntityId
    campus_id: str
    code: str = ""
    name: str
    lat: LatitudeCell
    lng: LongitudeCell
    hours: str = ""
    departments: ListCell = Field(default_factory=list)
    photo_url: HttpUrlCell | None = None


def import_buildings(path: Path, *, should_remove_missing: bool = False) -> ImportReport:
    centers = {campus.id: Location(campus.lng, campus.lat) for campus in list_campuses()}
    csv_file = CsvFile(path, BuildingRow, unique_columns=["id"])
    rows = []
    for row in csv_file:
        if row.campus_id not in centers:
            known_ids = ", ".join(centers) or "none"
            csv_file.reject_row(
                f"campus_id must be an imported campus id ({known_ids}), got {row.campus_id!r}"
            )
        elif has_swapped_axes(Location(row.lng, row.lat), centers[row.campus_id]):
            csv_file.reject_row(f"lat and lng are swapped, got lat {row.lat} and lng {row.lng}")
        rows.append({**row.model_dump(), "is_from_osm": False})

    scope = Building.campus_id.in_({row["campus_id"] for row in rows}) & ~Building.is_from_osm
    counts = sync_rows(
        Building,
        rows,
        preserved_columns=csv_file.absent_columns,
        removal_scope=scope if should_remove_missing else None,
    )
    osm_counts = refresh_derived_map_data()
    return {"buildings": counts, "OpenStreetMap buildings": osm_counts}
