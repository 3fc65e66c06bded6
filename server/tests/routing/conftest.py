import pytest

from campus_guide.geometry.locations import Location
from campus_guide.osm.footprints import extract_footprints
from campus_guide.osm.paths import extract_paths
from campus_guide.osm.reader import read_osm_file
from campus_guide.routing.building_site import BuildingSite
from campus_guide.routing.router import Router
from tests.support.osm_files import convert_to_lng_lat


@pytest.fixture
def find_route(osm, tmp_path):
    """Route over the `osm` fixture. Each end is a point in meters or a building's name."""

    def convert_end(end):
        return end if isinstance(end, str) else Location(*convert_to_lng_lat(end))

    def find_route_over_osm(origin, destination, is_step_free=False):
        extract = read_osm_file(osm.write_file(tmp_path / "campus.osm"))
        buildings = [
            BuildingSite(item.name, item.name, item.geometry, item.entrances, alias_ids=[])
            for item in extract_footprints(extract)
        ]
        router = Router([extract_paths(extract)], buildings)
        return router.find_route(convert_end(origin), convert_end(destination), is_step_free)

    return find_route_over_osm
