import pytest

from campus_guide_dev.demo.site_plans.models import CAMPUS_IDS, read_site_plan
from campus_guide_dev.demo.site_plans.path_network import build_path_network
from campus_guide_dev.demo.site_plans.road_loops import build_road_loops
from campus_guide_dev.demo.site_plans.shapes import build_footprint

pytestmark = pytest.mark.parametrize("campus_id", CAMPUS_IDS)


def test_no_way_passes_through_a_building(campus_id):
    plan = read_site_plan(campus_id)
    ways = build_path_network(plan).ways

    crossed_codes = [
        building.code
        for building in plan.buildings
        if any(build_footprint(building).buffer(-0.1).intersects(way.line) for way in ways)
    ]

    assert crossed_codes == []


def test_road_loops_start_and_end_at_their_first_stop(campus_id):
    for loop in build_road_loops(campus_id):
        assert loop.path[0] == loop.path[-1] == (loop.stops[0].lng, loop.stops[0].lat)


def test_road_loops_serve_every_stop(campus_id):
    served_ids = {stop.id for loop in build_road_loops(campus_id) for stop in loop.stops}

    assert served_ids == {stop.code for stop in read_site_plan(campus_id).bus_stops}
