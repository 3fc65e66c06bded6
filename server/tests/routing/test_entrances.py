import pytest

from campus_guide.routing.router import StepFreeRouteNotFoundError
from tests.support.osm_files import convert_to_meters

ORIGIN = (-100, -10)
NEAR_DOOR, FAR_DOOR = (0, 10), (20, 10)


@pytest.fixture
def library(osm):
    """A building with a path to each of two doors. FAR_DOOR is a 40 m longer walk."""
    osm.add_building(0, 0, name="Library")
    osm.add_path(ORIGIN, (-10, -10), (30, -10), (30, 10), FAR_DOOR)
    osm.add_path((-10, -10), (-10, 10), NEAR_DOOR)
    return "Library"


def get_last_point(walking_route):
    return convert_to_meters(walking_route.line[-1])


def test_find_route_ends_at_nearest_entrance(osm, library, find_route):
    osm.tag_node(NEAR_DOOR, entrance="yes")
    osm.tag_node(FAR_DOOR, entrance="yes")

    assert get_last_point(find_route(ORIGIN, library)) == NEAR_DOOR


def test_find_route_prefers_main_entrance_at_similar_distance(osm, library, find_route):
    osm.tag_node(NEAR_DOOR, entrance="yes")
    osm.tag_node(FAR_DOOR, entrance="main")

    assert get_last_point(find_route((5, -10), library)) == FAR_DOOR


def test_find_route_prefers_mapped_entrance_to_unmapped_door(osm, library, find_route):
    osm.tag_node(FAR_DOOR, entrance="yes")

    assert get_last_point(find_route(ORIGIN, library)) == FAR_DOOR


@pytest.mark.parametrize(
    "tags",
    [{"entrance": "emergency"}, {"entrance": "service"}, {"entrance": "yes", "access": "no"}],
)
def test_find_route_skips_closed_entrance(osm, library, find_route, tags):
    osm.tag_node(NEAR_DOOR, **tags)

    assert get_last_point(find_route(ORIGIN, library)) == FAR_DOOR


def test_find_route_ends_where_path_meets_wall_without_entrance_tags(library, find_route):
    assert get_last_point(find_route(ORIGIN, library)) == NEAR_DOOR


def test_find_route_ends_beside_building_that_no_path_touches(osm, find_route):
    osm.add_way((0, 10), (10, 5), (20, 10), (10, 20), (0, 10), building="yes", name="Library")
    osm.add_path((-100, 0), (100, 0))

    assert get_last_point(find_route((-100, 0), "Library")) == (10, 0)


def test_find_route_starts_at_entrance_of_origin_building(osm, library, find_route):
    osm.tag_node(FAR_DOOR, entrance="main")

    assert convert_to_meters(find_route(library, ORIGIN).line[0]) == FAR_DOOR


def test_find_route_reports_no_accessibility_for_point_destination(library, find_route):
    assert find_route(library, ORIGIN).entrance_accessibility is None


@pytest.mark.parametrize(
    ("tags", "expected_accessibility"),
    [
        ({"wheelchair": "yes"}, "accessible"),
        ({"wheelchair": "limited"}, "limited"),
        ({"wheelchair": "no"}, "inaccessible"),
        ({"step_count": "3"}, "inaccessible"),
        ({}, "unknown"),
    ],
)
def test_find_route_reports_accessibility(osm, library, find_route, tags, expected_accessibility):
    osm.tag_node(NEAR_DOOR, entrance="main", **tags)

    assert find_route(ORIGIN, library).entrance_accessibility == expected_accessibility


def test_step_free_route_skips_inaccessible_entrance(osm, library, find_route):
    osm.tag_node(NEAR_DOOR, entrance="main", wheelchair="no")
    osm.tag_node(FAR_DOOR, entrance="yes")

    assert get_last_point(find_route(ORIGIN, library, is_step_free=True)) == FAR_DOOR


def test_step_free_route_prefers_accessible_to_unknown_entrance(osm, library, find_route):
    osm.tag_node(NEAR_DOOR, entrance="main")
    osm.tag_node(FAR_DOOR, entrance="yes", wheelchair="yes")

    assert get_last_point(find_route(ORIGIN, library, is_step_free=True)) == FAR_DOOR


def test_step_free_route_fails_when_every_entrance_is_inaccessible(osm, library, find_route):
    osm.tag_node(NEAR_DOOR, entrance="main", wheelchair="no")
    osm.tag_node(FAR_DOOR, entrance="yes", wheelchair="no")

    with pytest.raises(StepFreeRouteNotFoundError):
        find_route(ORIGIN, library, is_step_free=True)


def test_step_free_route_fails_when_stairs_lead_to_only_entrance(osm, find_route):
    osm.add_building(0, 0, name="Library")
    osm.add_path((-100, 10), (-4, 10))
    osm.add_path((-4, 10), NEAR_DOOR, highway="steps")
    osm.tag_node(NEAR_DOOR, entrance="main")

    with pytest.raises(StepFreeRouteNotFoundError):
        find_route((-100, 10), "Library", is_step_free=True)
