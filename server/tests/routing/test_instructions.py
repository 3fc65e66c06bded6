import pytest

from campus_guide.routing.maneuvers import classify_turn

SOUTH, CENTER, NORTH, WEST, EAST = (0, -100), (0, 0), (0, 100), (-100, 0), (100, 0)


def list_texts(walking_route):
    return [step.text for step in walking_route.steps]


@pytest.fixture
def main_path(osm):
    osm.add_path(SOUTH, CENTER, NORTH)


@pytest.mark.parametrize(
    ("turn_angle", "expected_maneuver"),
    [
        (24, "straight"),
        (25, "slight-right"),
        (-54, "slight-left"),
        (55, "turn-right"),
        (-129, "turn-left"),
        (130, "sharp-right"),
        (-164, "sharp-left"),
        (165, "u-turn"),
    ],
)
def test_classify_turn_names_angle(turn_angle, expected_maneuver):
    assert classify_turn(turn_angle) == expected_maneuver


def test_steps_skip_junction_passed_straight(osm, main_path, find_route):
    osm.add_path(CENTER, EAST)

    assert list_texts(find_route(SOUTH, NORTH)) == ["Head north", "Arrive at your destination"]


def test_steps_skip_bend_without_junction(osm, find_route):
    osm.add_path(SOUTH, CENTER)
    osm.add_path(CENTER, EAST, name="Oak Walk")

    assert len(find_route(SOUTH, EAST).steps) == 2


def test_steps_skip_short_left_and_right_pair(osm, main_path, find_route):
    osm.add_path(CENTER, (-6, 0), WEST)
    osm.add_path((-6, 0), (-6, 100))

    assert len(find_route(SOUTH, (-6, 100)).steps) == 2


def test_steps_join_two_close_turns(osm, main_path, find_route):
    osm.add_path(CENTER, (-12, 0), WEST)
    osm.add_path((-12, 0), (-12, 100))

    assert list_texts(find_route(SOUTH, (-12, 100)))[1:-1] == ["Turn left, then turn right"]


def test_steps_skip_slight_bend_that_no_branch_competes_with(osm, find_route):
    osm.add_path(SOUTH, CENTER, (60, 100))
    osm.add_path(CENTER, WEST)

    assert len(find_route(SOUTH, (60, 100)).steps) == 2


def test_steps_announce_fork(osm, main_path, find_route):
    osm.add_path(CENTER, (60, 100))

    assert list_texts(find_route(SOUTH, (60, 100)))[1] == "Bear right"


def test_steps_locate_turn_on_line(osm, main_path, find_route):
    osm.add_path(CENTER, WEST)

    walking_route = find_route(SOUTH, WEST)

    turn = walking_route.steps[1]
    assert (turn.lng, turn.lat) == walking_route.line[turn.line_index] == (-88.0, 42.0)


def test_steps_measure_distance_to_next_step(osm, main_path, find_route):
    osm.add_path(CENTER, WEST)

    assert [step.distance_m for step in find_route(SOUTH, (-60, 0)).steps] == [100, 60, 0]


def test_steps_name_street_turned_onto(osm, main_path, find_route):
    osm.add_path(CENTER, EAST, highway="residential", name="Rue de l’Église")

    assert list_texts(find_route(SOUTH, EAST))[1] == "Turn right onto Rue de l’Église"


def test_steps_name_sidewalk_after_its_street(osm, main_path, find_route):
    osm.add_path(CENTER, EAST, footway="sidewalk")
    osm.add_way((0, 8), (100, 8), highway="residential", name="Elm Street")

    assert list_texts(find_route(SOUTH, EAST))[1] == "Turn right onto Elm Street"


def test_steps_name_crossed_street(osm, main_path, find_route):
    osm.add_path(CENTER, (10, 0), (20, 0), footway="crossing")
    osm.add_path((20, 0), EAST)
    osm.add_way((10, -200), (10, 0), (10, 200), highway="residential", name="Elm Street")

    assert list_texts(find_route(SOUTH, EAST))[1] == "Turn right and cross Elm Street"


def test_steps_use_building_as_landmark_on_unnamed_path(osm, main_path, find_route):
    osm.add_path(CENTER, WEST)
    osm.add_building(5, 5, name="Main Library")

    assert list_texts(find_route(SOUTH, WEST))[1] == "Turn left at Main Library"


def test_steps_prefer_destination_to_its_neighbor_as_landmark(osm, main_path, find_route):
    osm.add_path(CENTER, (-25, 0))
    osm.add_building(-45, -10, name="Gymnasium")
    osm.add_building(5, 5, name="Main Library")

    assert list_texts(find_route(SOUTH, "Gymnasium"))[1] == "Turn left toward Gymnasium"


def test_steps_point_toward_next_landmark(osm, main_path, find_route):
    osm.add_path(CENTER, WEST)
    osm.add_building(-120, -10, name="Gymnasium")

    assert list_texts(find_route(SOUTH, "Gymnasium"))[1] == "Turn left toward Gymnasium"


@pytest.mark.parametrize(
    ("origin", "destination", "expected_text"),
    [(SOUTH, NORTH, "Go up the stairs"), (NORTH, SOUTH, "Go down the stairs")],
)
def test_steps_give_direction_of_stairs(osm, find_route, origin, destination, expected_text):
    osm.add_path(SOUTH, CENTER)
    osm.add_path(CENTER, (0, 10), highway="steps", incline="up")
    osm.add_path((0, 10), NORTH)

    assert list_texts(find_route(origin, destination))[1] == expected_text


def test_steps_join_turn_and_consecutive_flights(osm, main_path, find_route):
    osm.add_path(CENTER, (5, 0), highway="steps")
    osm.add_path((5, 0), (8, 0))
    osm.add_path((8, 0), (13, 0), highway="steps")
    osm.add_path((13, 0), EAST)

    assert list_texts(find_route(SOUTH, EAST))[1:-1] == ["Turn right and take the stairs"]


def test_steps_announce_elevator(osm, main_path, find_route):
    osm.tag_node(CENTER, highway="elevator")

    assert list_texts(find_route(SOUTH, NORTH))[1] == "Take the elevator"


def test_steps_lead_to_path_from_distant_origin(osm, find_route):
    osm.add_path(WEST, EAST, name="Oak Walk")

    assert list_texts(find_route(SOUTH, EAST))[:2] == ["Head north", "Turn right onto Oak Walk"]


def test_steps_name_origin_building(osm, main_path, find_route):
    osm.add_building(-10, 100, name="Gymnasium")

    assert list_texts(find_route("Gymnasium", SOUTH))[0] == "Leave Gymnasium and head south"


def test_steps_say_which_side_destination_is_on(osm, main_path, find_route):
    osm.add_building(5, 40, name="Gymnasium")
    osm.tag_node((5, 50), entrance="main")

    assert list_texts(find_route(SOUTH, "Gymnasium"))[-1] == "Arrive at Gymnasium, on your right"
