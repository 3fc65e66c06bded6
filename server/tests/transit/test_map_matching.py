import pytest

from campus_guide.transit.eta import estimate_vehicles
from tests.support.transit_estimates import (
    build_position,
    build_timetable,
    list_etas_s,
    list_stop_ids,
    replay_positions,
)
from tests.support.transit_feeds import (
    EAST,
    NORTH,
    WEST,
    build_shapes_table,
    build_stop_times_table,
    build_stops_table,
)


@pytest.fixture
def timetable(tmp_path):
    return build_timetable(tmp_path)


@pytest.fixture
def out_and_back_timetable(tmp_path):
    """One trip that drives east along a street and returns on the same centre line."""
    return build_timetable(
        tmp_path,
        stops=build_stops_table(A=(0, 0), B=(900, 0)),
        shapes=build_shapes_table(square=[(0, 0), (900, 0), (0, 0)]),
        stop_times=build_stop_times_table(first="A@8:00:00 B A@8:10:00"),
    )


@pytest.fixture
def two_direction_timetable(tmp_path):
    return build_timetable(
        tmp_path,
        stops=build_stops_table(A=(0, 0), B=(900, 0)),
        shapes=None,
        stop_times=build_stop_times_table(
            first="A@8:00:00 B@8:05:00", second="B@8:10:00 A@8:15:00"
        ),
    )


def build_route_only_position(east_m, north_m, bearing=None):
    return build_position("12:00", east_m, north_m, trip_id=None, route_id="loop", bearing=bearing)


def test_missing_route_id_is_resolved_through_the_trip(timetable):
    assert replay_positions(timetable, build_position("08:02", 225, 0)).route_id == "loop"


def test_unknown_trip_falls_back_to_the_route(timetable):
    position = build_position("08:02", 225, 0, trip_id="added", route_id="loop")

    assert list_etas_s(replay_positions(timetable, position), "B")[0] == 50


@pytest.mark.parametrize("route_id", [None, "charter"])
def test_vehicle_without_a_known_trip_or_route_is_omitted(timetable, route_id):
    position = build_position("08:02", 225, 0, trip_id=None, route_id=route_id)

    assert estimate_vehicles(timetable, [position], [], {}) == []


def test_missing_bearing_is_derived_from_the_shape(timetable):
    estimate = replay_positions(timetable, build_position("08:12", 450, 900))

    assert estimate.heading == pytest.approx(WEST)


def test_reported_bearing_of_zero_is_kept(timetable):
    assert replay_positions(timetable, build_position("08:02", 225, 0, bearing=NORTH)).heading == 0


@pytest.mark.parametrize(("bearing", "expected_stop_id"), [(EAST, "B"), (WEST, "A")])
def test_heading_selects_the_pass_of_a_street(out_and_back_timetable, bearing, expected_stop_id):
    estimate = replay_positions(out_and_back_timetable, build_route_only_position(450, 0, bearing))

    assert estimate.arrivals[0].stop_id == expected_stop_id


@pytest.mark.parametrize(("bearing", "expected_stop_ids"), [(EAST, "B A B A"), (WEST, "A B A B")])
def test_heading_selects_the_pattern(two_direction_timetable, bearing, expected_stop_ids):
    estimate = replay_positions(two_direction_timetable, build_route_only_position(450, 0, bearing))

    assert list_stop_ids(estimate) == expected_stop_ids


def test_last_match_selects_the_pass_when_there_is_no_bearing(out_and_back_timetable):
    estimate = replay_positions(
        out_and_back_timetable,
        build_route_only_position(470, 0, WEST),
        build_route_only_position(450, 0),
    )

    assert list_etas_s(estimate, "A")[0] == 100


def test_movement_corrects_the_pass_when_there_is_no_bearing(out_and_back_timetable):
    positions = [build_route_only_position(east_m, 0) for east_m in (600, 525, 450)]

    estimate = replay_positions(out_and_back_timetable, *positions)

    assert list_etas_s(estimate, "A")[0] == 100


def test_late_bus_that_starts_a_trip_is_not_taken_to_have_finished_it(timetable):
    estimate = replay_positions(
        timetable,
        build_position("08:45", 0, 50, trip_id="first"),
        build_position("08:46", 225, 0, trip_id="second"),
    )

    assert list_etas_s(estimate, "B") == [50]


def test_bus_first_seen_long_after_its_start_is_running_late(timetable):
    estimate = replay_positions(timetable, build_position("08:18", 225, 0))

    assert list_stop_ids(estimate) == "B C D A B C D A"


def test_bus_assigned_its_next_trip_early_still_serves_the_rest_of_its_lap(timetable):
    estimate = replay_positions(timetable, build_position("08:14", 225, 900, trip_id="second"))

    assert list_stop_ids(estimate) == "D A B C D A"


def test_bus_leaving_the_depot_drives_to_the_first_stop(timetable):
    estimate = replay_positions(timetable, build_position("07:50", -900, 0))

    assert list_etas_s(estimate, "A")[0] == 900 * 1.4 / 4.5


def test_bus_on_a_detour_drives_to_its_next_stop(timetable):
    estimate = replay_positions(
        timetable, build_position("08:04", 600, 0), build_position("08:06", 675, 450)
    )

    assert list_etas_s(estimate, "C")[0] == 225 * 1.4 / 4.5


def test_bus_that_left_the_route_has_no_arrivals(timetable):
    estimate = replay_positions(
        timetable, build_position("08:04", 600, 0), build_position("08:08", 600, -800)
    )

    assert estimate.arrivals == []


def test_bus_driving_against_the_route_is_off_the_path(timetable):
    estimate = replay_positions(
        timetable,
        build_position("08:04", 800, 0, bearing=EAST),
        build_position("08:05", 600, 0, bearing=WEST),
    )

    assert not estimate.progress.is_on_path
