from dataclasses import asdict
from pathlib import Path

from shapely.geometry import mapping

from campus_guide.campuses.queries import get_campus_for_import
from campus_guide.importing.command import ImportReport
from campus_guide.importing.errors import InvalidImportError
from campus_guide.importing.row_sync import sync_rows
from campus_guide.osm.derived_data import refresh_derived_map_data
from campus_guide.osm.footprints import extract_footprints
from campus_guide.osm.layer import extract_background_features, simplify_geometry
from campus_guide.osm.models import Footprint, OsmImport
from campus_guide.osm.paths import extract_paths
from campus_guide.osm.reader import read_osm_file
from campus_guide.routing.path_data import serialize_path_data


def import_osm_file(path: Path, campus_id: str) -> ImportReport:
    """Replace the campus's paths, layer, footprints and OpenStreetMap buildings."""
    get_campus_for_import(campus_id)
    extract = read_osm_file(path)
    paths = extract_paths(extract)
    if len(paths.segment_nodes) == 0:
        raise InvalidImportError(f"{path.name} has no walkable ways (highway=*) with their nodes")

    osm_import = {
        "campus_id": campus_id,
        "path_data": serialize_path_data(paths),
        "background_features": [
            {"kind": kind, "name": name, "geometry": mapping(simplify_geometry(geometry))}
            for kind, name, geometry in extract_background_features(extract)
        ],
    }
    footprints = [
        {
            "id": f"{campus_id}:{footprint.osm_id}",
            "campus_id": campus_id,
            "name": footprint.name,
            "code": footprint.code,
            "hours": footprint.hours,
            "geometry": mapping(simplify_geometry(footprint.geometry)),
            "entrances": [asdict(entrance) for entrance in footprint.entrances],
        }
        for footprint in extract_footprints(extract)
    ]

    map_counts = sync_rows(OsmImport, [osm_import])
    footprint_counts = sync_rows(
        Footprint, footprints, removal_scope=Footprint.campus_id == campus_id
    )
    building_counts = refresh_derived_map_data()
    return {"maps": map_counts, "footprints": footprint_counts, "buildings": building_counts}
