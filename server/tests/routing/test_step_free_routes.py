import pytest

from campus_guide.routing.router import StepFreeRouteNotFoundError
from tests.support.osm_files import convert_to_meters

WEST, EAST = (-50, 0), (150, 0)
DIRECT_DISTANCE_M, DETOUR_DISTANCE_M = 200, 400


@pytest.fixture
def add_shortcut(osm):
    """Join WEST and EAST by a detour, and by a shortcut through (50, 0) with the given tags."""

    def add_tagged_shortcut(**tags):
        osm.add_path(WEST, (0, 0), (0, 100), (100, 100), (100, 0), EAST)
        osm.add_path((0, 0), (50, 0), (100, 0), **tags)

    return add_tagged_shortcut


def test_find_route_reports_stairs_on_ordinary_route(add_shortcut, find_route):
    add_shortcut(highway="steps")

    assert find_route(WEST, EAST).has_stairs


@pytest.mark.parametrize(
    ("tags", "expected_distance_m"),
    [
        ({"highway": "steps"}, DETOUR_DISTANCE_M),
        ({"wheelchair": "no"}, DETOUR_DISTANCE_M),
        ({"incline": "8.1%"}, DETOUR_DISTANCE_M),
        ({"incline": "-12 %"}, DETOUR_DISTANCE_M),
        ({"incline": "5°"}, DETOUR_DISTANCE_M),
        ({"incline": "8%"}, DIRECT_DISTANCE_M),
        ({"incline": "4°"}, DIRECT_DISTANCE_M),
        ({"incline": "up"}, DIRECT_DISTANCE_M),
    ],
)
def test_step_free_route_honors_way_tags(add_shortcut, find_route, tags, expected_distance_m):
    add_shortcut(**tags)

    walking_route = find_route(WEST, EAST, is_step_free=True)

    assert walking_route.distance_m == pytest.approx(expected_distance_m, abs=0.2)


@pytest.mark.parametrize(
    ("tags", "expected_distance_m"),
    [
        ({"barrier": "kerb", "kerb": "raised"}, DETOUR_DISTANCE_M),
        ({"barrier": "kerb", "kerb:height": "12 cm"}, DETOUR_DISTANCE_M),
        ({"barrier": "stile"}, DETOUR_DISTANCE_M),
        ({"barrier": "gate", "wheelchair": "no"}, DETOUR_DISTANCE_M),
        ({"barrier": "kerb", "kerb": "lowered"}, DIRECT_DISTANCE_M),
        ({"barrier": "kerb", "kerb:height": "0.03"}, DIRECT_DISTANCE_M),
    ],
)
def test_step_free_route_honors_node_tags(osm, add_shortcut, find_route, tags, expected_distance_m):
    add_shortcut()
    osm.tag_node((50, 0), **tags)

    walking_route = find_route(WEST, EAST, is_step_free=True)

    assert walking_route.distance_m == pytest.approx(expected_distance_m, abs=0.2)


def test_step_free_route_avoids_stairs_that_another_way_overlaps(osm, add_shortcut, find_route):
    add_shortcut(highway="pedestrian")
    osm.add_path((0, 0), (50, 0), highway="steps")

    walking_route = find_route(WEST, EAST, is_step_free=True)

    assert walking_route.distance_m == pytest.approx(DETOUR_DISTANCE_M, abs=0.2)


def test_step_free_route_fails_when_only_stairs_connect_ends(osm, find_route):
    osm.add_path((0, 0), (100, 0))
    osm.add_path((100, 0), (105, 0), highway="steps")
    osm.add_path((105, 0), (200, 0))

    with pytest.raises(StepFreeRouteNotFoundError):
        find_route((0, 0), (108, 0), is_step_free=True)


def test_step_free_route_fails_when_destination_is_at_top_of_stairs(osm, find_route):
    osm.add_path((0, 0), (100, 0))
    osm.add_path((100, 0), (130, 0), highway="steps")

    with pytest.raises(StepFreeRouteNotFoundError):
        find_route((0, 0), (130, 0), is_step_free=True)


def test_step_free_route_starts_on_path_beside_nearer_stairs(osm, find_route):
    osm.add_path((0, 0), (100, 0))
    osm.add_path((0, 0), (0, 30), highway="steps")

    walking_route = find_route((3, 8), (100, 0), is_step_free=True)

    assert convert_to_meters(walking_route.line[1]) == (3, 0)
