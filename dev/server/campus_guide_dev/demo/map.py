"""Loads the demo campuses, paths, buildings and parking lots through the real importers."""

from pathlib import Path
from tempfile import TemporaryDirectory

from campus_guide.buildings.importer import import_buildings
from campus_guide.campuses.importer import import_campuses
from campus_guide.osm.importer import import_osm_file
from campus_guide.parking.importer import import_parking_lots
from campus_guide_dev.demo.site_plans.models import CAMPUS_IDS, read_site_plan
from campus_guide_dev.demo.site_plans.osm_export import write_osm_file
from campus_guide_dev.demo.site_plans.record_export import (
    write_buildings_file,
    write_campuses_file,
    write_parking_file,
)

OSM_IDS_PER_CAMPUS = 100_000


def load_demo_map() -> None:
    plans = [read_site_plan(campus_id) for campus_id in CAMPUS_IDS]
    with TemporaryDirectory() as directory:
        campuses_path = Path(directory, "campuses.csv")
        write_campuses_file(plans, campuses_path)
        import_campuses(campuses_path)

        for index, plan in enumerate(plans):
            osm_path = Path(directory, f"{plan.id}.osm")
            write_osm_file(plan, osm_path, first_id=index * OSM_IDS_PER_CAMPUS + 1)
            import_osm_file(osm_path, plan.id)

            parking_path = Path(directory, f"{plan.id}-parking.geojson")
            write_parking_file(plan, parking_path)
            import_parking_lots(parking_path, plan.id)

        buildings_path = Path(directory, "buildings.csv")
        write_buildings_file(plans, buildings_path)
        import_buildings(buildings_path)
