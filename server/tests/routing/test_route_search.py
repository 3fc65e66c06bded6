import pytest

from campus_guide.routing.router import RouteNotFoundError
from tests.support.osm_files import build_square, convert_to_meters


def list_points(walking_route):
    return [convert_to_meters(location) for location in walking_route.line]


def add_detour(osm):
    """Join (0, 0) and (100, 0) by a 200 m path."""
    osm.add_path((0, 0), (0, 50), (100, 50), (100, 0))


def test_find_route_starts_at_origin_and_ends_on_network(osm, find_route):
    osm.add_path((0, 0), (50, 0), (100, 0))

    walking_route = find_route((20, 10), (80, -30))

    assert list_points(walking_route) == [(20, 10), (20, 0), (50, 0), (80, 0)]


def test_find_route_measures_whole_line(osm, find_route):
    osm.add_path((0, 0), (100, 0))

    assert find_route((20, 10), (80, -30)).distance_m == pytest.approx(70, abs=0.1)


def test_find_route_walks_against_way_direction(osm, find_route):
    osm.add_path((0, 0), (30, 0), (60, 0), (100, 0))

    assert list_points(find_route((80, 5), (10, 0))) == [
        (80, 5),
        (80, 0),
        (60, 0),
        (30, 0),
        (10, 0),
    ]


def test_find_route_returns_empty_walk_when_ends_are_equal(osm, find_route):
    osm.add_path((0, 0), (100, 0))

    walking_route = find_route((50, 0), (50, 0))

    assert (list_points(walking_route), walking_route.distance_m) == ([(50, 0), (50, 0)], 0)


def test_find_route_takes_shorter_path(osm, find_route):
    add_detour(osm)
    osm.add_path((0, 0), (100, 0))

    assert find_route((0, 0), (100, 0)).distance_m == pytest.approx(100, abs=0.1)


def test_find_route_leaves_edge_when_going_around_is_shorter(osm, find_route):
    osm.add_path((0, 0), (0, 200), (20, 200), (20, 0), (0, 0))

    assert find_route((0, 10), (20, 10)).distance_m == pytest.approx(40, abs=0.1)


def test_find_route_estimates_duration_at_walking_speed(osm, find_route):
    osm.add_path((0, 0), (200, 0))

    assert find_route((0, 0), (129, 0)).duration_s == 100


def test_find_route_ignores_disconnected_fragment(osm, find_route):
    osm.add_path((0, 0), (500, 0))
    osm.add_path((100, 30), (110, 30))

    assert list_points(find_route((105, 29), (400, 0)))[1] == (105, 0)


def test_find_route_does_not_start_on_upper_floor(osm, find_route):
    osm.add_path((0, 0), (100, 0))
    osm.add_path((0, 0), (0, 20), (50, 20), level="4")

    assert list_points(find_route((50, 19), (100, 0)))[1] == (50, 0)


def test_find_route_accepts_origin_499_m_from_path(osm, find_route):
    osm.add_path((0, 0), (100, 0))

    assert find_route((0, 499), (100, 0)).distance_m == pytest.approx(599, abs=0.1)


@pytest.mark.parametrize(("origin", "destination"), [((0, 501), (100, 0)), ((0, 0), (601, 0))])
def test_find_route_rejects_end_501_m_from_path(osm, find_route, origin, destination):
    osm.add_path((0, 0), (100, 0))

    with pytest.raises(RouteNotFoundError):
        find_route(origin, destination)


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "residential"},
        {"highway": "primary"},
        {"highway": "cycleway"},
        {"highway": "service", "access": "private", "foot": "yes"},
        {"highway": "footway", "access": "customers"},
        {"highway": "residential", "oneway": "-1"},
    ],
)
def test_find_route_uses_walkable_way(osm, find_route, tags):
    add_detour(osm)
    osm.add_way((0, 0), (100, 0), **tags)

    assert find_route((0, 0), (100, 0)).distance_m == pytest.approx(100, abs=0.1)


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "motorway"},
        {"highway": "construction"},
        {"highway": "trunk", "motorroad": "yes"},
        {"highway": "service", "access": "private"},
        {"highway": "cycleway", "foot": "no"},
        {"railway": "rail"},
    ],
)
def test_find_route_avoids_way_closed_to_walkers(osm, find_route, tags):
    add_detour(osm)
    osm.add_way((0, 0), (100, 0), **tags)

    assert find_route((0, 0), (100, 0)).distance_m == pytest.approx(200, abs=0.1)


@pytest.mark.parametrize(
    ("tags", "expected_distance_m"),
    [
        ({"barrier": "gate"}, 100),
        ({"barrier": "gate", "access": "private"}, 200),
        ({"barrier": "gate", "access": "private", "foot": "yes"}, 100),
        ({"barrier": "gate", "locked": "yes"}, 200),
        ({"barrier": "fence"}, 200),
    ],
)
def test_find_route_honors_barrier_node(osm, find_route, tags, expected_distance_m):
    add_detour(osm)
    osm.add_path((0, 0), (50, 0), (100, 0))
    osm.tag_node((50, 0), **tags)

    assert find_route((0, 0), (100, 0)).distance_m == pytest.approx(expected_distance_m, abs=0.1)


def test_find_route_reaches_point_in_front_of_closed_gate(osm, find_route):
    osm.add_path((0, 0), (200, 0), (210, 0))
    osm.tag_node((200, 0), barrier="gate", access="no")

    assert list_points(find_route((0, 0), (190, 0)))[-1] == (190, 0)


def test_find_route_follows_outline_of_pedestrian_multipolygon(osm, find_route):
    osm.add_path((-100, 0), (0, 0))
    osm.add_multipolygon([osm.add_way(*build_square(0, 0))], highway="pedestrian")
    osm.add_path((20, 0), (120, 0))

    assert find_route((-100, 0), (120, 0)).distance_m == pytest.approx(220, abs=0.1)


def test_find_route_does_not_bridge_missing_node(osm, find_route):
    add_detour(osm)
    osm.add_path((0, 0), (50, 0), (100, 0))
    osm.remove_node((50, 0))

    assert find_route((0, 0), (100, 0)).distance_m == pytest.approx(200, abs=0.1)
