import zipfile
from datetime import date

import pytest

from campus_guide.transit.gtfs.reader import read_gtfs_feed
from tests.support.transit_feeds import (
    DEFAULT_TABLES,
    build_shapes_table,
    build_stop_times_table,
    build_stops_table,
    write_gtfs_archive,
)


@pytest.fixture
def read_feed(tmp_path):
    return lambda **tables: read_gtfs_feed(write_gtfs_archive(tmp_path, **tables))


def list_stop_distances_m(feed):
    return [round(distance_m) for distance_m in feed.timetable.patterns[0].stop_distances_m]


def test_loop_lists_its_terminus_once(read_feed):
    assert read_feed().routes[0].stop_ids == ["A", "B", "C", "D"]


def test_stops_are_located_along_the_shape(read_feed):
    assert list_stop_distances_m(read_feed()) == [0, 450, 1350, 2700, 3600]


def test_trip_may_continue_past_the_end_of_a_closed_shape(read_feed):
    feed = read_feed(stop_times=build_stop_times_table(first="D@8:00:00 A B@8:10:00"))

    assert list_stop_distances_m(feed) == [0, 900, 1350]


def test_stop_order_decides_between_two_passes_of_a_street(read_feed):
    feed = read_feed(
        stops=build_stops_table(A=(0, 0), B=(900, 0), C=(300, 0)),
        shapes=build_shapes_table(square=[(0, 0), (900, 0), (0, 0)]),
        stop_times=build_stop_times_table(first="A@8:00:00 B C A@8:10:00"),
    )

    assert list_stop_distances_m(feed) == [0, 900, 1500, 1800]


@pytest.mark.parametrize("shapes", [None, build_shapes_table(square=[(5000, 0), (6000, 0)])])
def test_stops_are_joined_directly_without_a_fitting_shape(read_feed, shapes):
    assert list_stop_distances_m(read_feed(shapes=shapes))[:3] == [0, 450, 1086]


def test_patterns_of_a_route_merge_into_one_stop_list(read_feed):
    stop_times = build_stop_times_table(first="A@8:00:00 B D A", second="A@8:30:00 B C")

    assert read_feed(stop_times=stop_times).routes[0].stop_ids == ["A", "B", "C", "D"]


def test_pattern_on_other_streets_becomes_a_branch_path(read_feed):
    feed = read_feed(
        trips="route_id,service_id,trip_id,shape_id\nloop,s,first,out\nloop,s,second,back\n",
        shapes=build_shapes_table(out=[(0, 0), (450, 0)], back=[(450, 0), (200, -300), (0, 0)]),
        stop_times=build_stop_times_table(first="A@8:00:00 B", second="B@8:30:00 A"),
    )

    assert [len(path) for path in feed.routes[0].branch_paths] == [3]


def test_times_may_pass_midnight_or_be_blank(read_feed):
    feed = read_feed(stop_times=build_stop_times_table(first="A@23:59:00 B C@25:00:00 D"))

    assert feed.timetable.trips["first"].timepoint_departures_s == [86340, None, 90000, None]


def test_times_may_lack_seconds(read_feed):
    feed = read_feed(stop_times=build_stop_times_table(first="A@8:05 B"))

    assert feed.timetable.trips["first"].start_time_s == 8 * 3600 + 5 * 60


def test_repeated_stop_time_row_counts_once(read_feed):
    feed = read_feed(stop_times=DEFAULT_TABLES["stop_times"] * 2)

    assert feed.timetable.patterns[0].stop_ids == ["A", "B", "C", "D", "A"]


def test_route_without_a_short_name_gets_initials(read_feed):
    feed = read_feed(routes="route_id,route_long_name\nloop,Barry's Corner\n")

    assert feed.routes[0].short_name == "BC"


def test_route_without_a_long_name_uses_its_short_name(read_feed):
    assert read_feed(routes="route_id,route_short_name\nloop,12\n").routes[0].name == "12"


@pytest.mark.parametrize(
    ("color", "expected_color"), [("a50606", "#A50606"), ("", "#1565C0"), ("red", "#1565C0")]
)
def test_route_color_is_normalized_or_defaulted(read_feed, color, expected_color):
    feed = read_feed(routes=f"route_id,route_color\nloop,{color}\n")

    assert feed.routes[0].color == expected_color


def test_routes_and_stops_without_trips_are_left_out(read_feed):
    feed = read_feed(
        routes=DEFAULT_TABLES["routes"] + "charter,,Charter,\n",
        stops=DEFAULT_TABLES["stops"] + "node,Station node,,\n",
    )

    assert (len(feed.routes), len(feed.stops)) == (1, 4)


def test_headers_may_carry_a_byte_order_mark_and_spaces(read_feed):
    feed = read_feed(routes="\ufeffroute_id, route_long_name \nloop, Café Loop \n")

    assert feed.routes[0].name == "Café Loop"


def test_optional_table_may_be_empty(read_feed):
    feed = read_feed(frequencies="trip_id,start_time\n", calendar_dates="")

    assert not feed.timetable.trips["first"].is_frequency_based


def test_archive_may_nest_its_tables_beside_stray_entries(tmp_path):
    path = write_gtfs_archive(tmp_path, entry_prefix="export/")
    with zipfile.ZipFile(path, "a") as archive:
        archive.writestr("__MACOSX/export/._stops.txt", b"\x00\x05\x16")
        archive.writestr("export/old/stops.txt", "obsolete")

    assert len(read_gtfs_feed(path).stops) == 4


@pytest.mark.parametrize(
    ("service_date", "is_active"),
    [
        (date(2027, 3, 1), True),
        (date(2027, 3, 2), False),
        (date(2027, 3, 6), True),
        (date(2027, 3, 7), False),
        (date(2028, 3, 1), False),
    ],
)
def test_calendar_dates_override_the_calendar(read_feed, service_date, is_active):
    feed = read_feed(
        calendar_dates="service_id,date,exception_type\nweekday,20270302,2\nweekday,20270306,1\n"
    )

    assert feed.timetable.services["weekday"].is_active(service_date) == is_active


def test_calendar_dates_alone_define_a_service(read_feed):
    feed = read_feed(
        calendar=None, calendar_dates="service_id,date,exception_type\nweekday,20270306,1\n"
    )

    assert feed.timetable.services["weekday"].is_active(date(2027, 3, 6))
