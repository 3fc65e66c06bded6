"""At 4.5 m/s, 450 m takes 100 s. Each stop on the way adds 25 s."""

from dataclasses import replace
from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from campus_guide.transit.realtime import TripChange
from tests.support.transit_estimates import (
    build_position,
    build_timetable,
    list_etas_s,
    list_stop_ids,
    replay_positions,
)
from tests.support.transit_feeds import (
    DEFAULT_TABLES,
    build_shapes_table,
    build_stop_times_table,
    build_stops_table,
)

NO_CHANGE = TripChange("first", None, None, False, [], [])
MID_TRIP_POSITION = build_position("08:02", 225, 0)


@pytest.fixture(scope="module")
def timetable(tmp_path_factory):
    return build_timetable(tmp_path_factory.mktemp("gtfs"))


def test_eta_is_driving_time_to_the_next_stop(timetable):
    assert list_etas_s(replay_positions(timetable, MID_TRIP_POSITION), "B")[0] == 50


def test_eta_adds_dwell_time_at_each_stop_on_the_way(timetable):
    assert list_etas_s(replay_positions(timetable, MID_TRIP_POSITION), "C")[0] == 250 + 25


def test_bus_does_not_leave_the_terminus_before_its_scheduled_time(timetable):
    estimate = replay_positions(timetable, build_position("07:55", 0, 0))

    assert list_etas_s(estimate, "B")[0] == 300 + 25 + 100


def test_early_bus_waits_at_a_timepoint(tmp_path):
    stop_times = build_stop_times_table(first="A@8:00:00 B@8:10:00 C D A@8:25:00")

    estimate = replay_positions(build_timetable(tmp_path, stop_times=stop_times), MID_TRIP_POSITION)

    assert list_etas_s(estimate, "C") == [480 + 25 + 200]


def test_early_bus_does_not_wait_for_an_approximate_time(tmp_path):
    stop_times = (
        "trip_id,stop_sequence,stop_id,departure_time,timepoint\n"
        "first,1,A,8:00:00,1\nfirst,2,B,8:10:00,0\nfirst,3,C,8:25:00,1\n"
    )

    estimate = replay_positions(build_timetable(tmp_path, stop_times=stop_times), MID_TRIP_POSITION)

    assert list_etas_s(estimate, "C") == [250 + 25]


def test_passed_stop_gets_its_next_visit_after_the_layover(timetable):
    estimate = replay_positions(timetable, build_position("08:05", 600, 0))

    assert list_etas_s(estimate, "B") == [25 * 60 + 25 + 100]


def test_passed_stop_has_no_arrival_on_the_last_trip_of_the_day(timetable):
    estimate = replay_positions(timetable, build_position("08:35", 600, 0, trip_id="second"))

    assert list_stop_ids(estimate) == "C D A"


def test_next_trip_is_the_routes_next_departure_when_there_are_no_blocks(tmp_path):
    timetable = build_timetable(tmp_path, trips=DEFAULT_TABLES["trips"].replace(",block,", ",,"))

    estimate = replay_positions(timetable, build_position("08:05", 600, 0))

    assert list_etas_s(estimate, "B") == [25 * 60 + 25 + 100]


def test_next_trip_is_ignored_when_its_service_does_not_run_today(tmp_path):
    trips = DEFAULT_TABLES["trips"].replace("weekday,second", "holiday,second")

    estimate = replay_positions(build_timetable(tmp_path, trips=trips), MID_TRIP_POSITION)

    assert list_stop_ids(estimate) == "B C D A"


def test_bus_just_past_a_stop_is_still_at_that_stop(timetable):
    estimate = replay_positions(timetable, build_position("08:03", 470, 0))

    assert list_etas_s(estimate, "B")[0] == 0


@pytest.mark.parametrize(
    "position",
    [
        build_position("08:22", 0, 10, trip_id="first"),
        build_position("08:22", 10, 0, trip_id="first"),
        build_position("08:22", 0, 10, trip_id="second"),
        build_position("08:22", 10, 0, trip_id="second"),
        build_position("08:22", 0, 10, trip_id=None, route_id="loop"),
        build_position("08:22", 10, 0, trip_id=None, route_id="loop"),
    ],
)
def test_bus_waiting_at_the_terminus_is_listed_once(timetable, position):
    (eta_s,) = list_etas_s(replay_positions(timetable, position), "A")

    assert eta_s < 5


def test_trip_after_midnight_uses_the_previous_service_day(tmp_path):
    stop_times = build_stop_times_table(first="A@24:30:00 B C D A@24:50:00")
    timetable = build_timetable(tmp_path, stop_times=stop_times)

    estimate = replay_positions(timetable, build_position("00:25", 0, 0))

    assert list_etas_s(estimate, "B") == [300 + 25 + 100]


def test_schedule_follows_the_clock_on_a_daylight_saving_day(timetable):
    estimate = replay_positions(timetable, build_position("07:55", 0, 0, local_date="2027-03-14"))

    assert list_etas_s(estimate, "B")[0] == 300 + 25 + 100


def test_frequency_based_trip_laps_without_waiting_for_its_template_times(tmp_path):
    timetable = build_timetable(tmp_path, frequencies="trip_id,headway_secs\nfirst,600\n")

    estimate = replay_positions(timetable, build_position("07:00", 225, 0))

    assert list_etas_s(estimate, "B") == [50 + lap * (800 + 4 * 25) for lap in range(4)]


def test_highway_trip_uses_its_scheduled_speed(tmp_path):
    timetable = build_timetable(
        tmp_path,
        stops=build_stops_table(A=(0, 0), B=(18_000, 0)),
        shapes=build_shapes_table(square=[(0, 0), (18_000, 0)]),
        stop_times=build_stop_times_table(first="A@8:00:00 B@8:20:00"),
    )

    estimate = replay_positions(timetable, build_position("08:10", 9_000, 0))

    assert list_etas_s(estimate, "B") == [600]


@pytest.mark.parametrize(
    ("change", "expected_stop_ids"),
    [
        (replace(NO_CHANGE, skipped_stop_ids=["C"]), "B D A B C D A"),
        (replace(NO_CHANGE, skipped_stop_sequences=[2]), "C D A B C D A"),
        (replace(NO_CHANGE, is_canceled=True), "A B C D A"),
        (replace(NO_CHANGE, trip_id="second", is_canceled=True), "B C D A"),
        (replace(NO_CHANGE, is_canceled=True, start_date=date(2027, 3, 2)), "B C D A B C D A"),
    ],
)
def test_trip_change_removes_the_visits_that_it_names(timetable, change, expected_stop_ids):
    estimate = replay_positions(timetable, MID_TRIP_POSITION, changes=[change])

    assert list_stop_ids(estimate) == expected_stop_ids


@given(
    st.lists(
        st.builds(
            build_position,
            local_time=st.sampled_from(["07:50", "08:10", "08:25", "09:30"]),
            east_m=st.floats(-600, 1500),
            north_m=st.floats(-600, 1500),
            trip_id=st.sampled_from(["first", "second", None]),
            route_id=st.just("loop"),
            bearing=st.none() | st.floats(0, 359),
        ),
        min_size=1,
        max_size=4,
    )
)
def test_arrivals_are_ordered_and_never_precede_the_position(timetable, positions):
    estimate = replay_positions(timetable, *positions)

    times = [positions[-1].timestamp] + [arrival.arrival_time for arrival in estimate.arrivals]
    assert times == sorted(times)
