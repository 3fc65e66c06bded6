"""Polls a feed through the production code, and reads the result from the API."""

import pytest

from campus_guide.database import db
from campus_guide.transit.importer import import_gtfs_feed
from campus_guide.transit.polling import poll_trip_updates
from tests.support.transit_feeds import (
    EAST,
    build_feed_message,
    build_stop_times_table,
    build_vehicle_entity,
    convert_to_timestamp,
    write_gtfs_archive,
)
from tests.support.transit_records import (
    FEED_URL,
    FakeFeedClient,
    create_transit_feed,
    poll_failing_feed,
    poll_message,
)

CURRENT_TIME = convert_to_timestamp("08:02")
VEHICLES_PATH = "/routes/north:loop/vehicles"
ARRIVALS_PATH = "/stops/north:B/arrivals"
LIVE_PATHS = ["/vehicles", VEHICLES_PATH, ARRIVALS_PATH, "/routes/north:loop/arrivals"]
SKIPPED_STOP_UPDATE = {
    "id": "1",
    "trip_update": {
        "trip": {"trip_id": "first"},
        "stop_time_update": [{"stop_id": "B", "schedule_relationship": "SKIPPED"}],
    },
}


@pytest.fixture(autouse=True)
def north_feed(app, tmp_path, time_machine):
    time_machine.move_to(CURRENT_TIME, tick=False)
    create_transit_feed(tmp_path)


def poll_vehicles(*entities, feed_time=CURRENT_TIME):
    poll_message(build_feed_message(feed_time, *entities))


def list_eta_minutes(client, path=ARRIVALS_PATH):
    return [arrival["etaMinutes"] for arrival in client.get(path).json]


def test_vehicle_has_its_route_heading_and_position_time(client):
    poll_vehicles(build_vehicle_entity(timestamp=int(CURRENT_TIME) - 180))

    assert client.get(VEHICLES_PATH).json == [
        {
            "id": "north:bus-1",
            "routeId": "north:loop",
            "lat": pytest.approx(38.215),
            "lng": pytest.approx(-96.45242),
            "heading": EAST,
            "updatedAt": "2027-03-01T13:59:00Z",
            "isFeedDelayed": False,
        }
    ]


def test_arrival_counts_from_the_time_of_its_position(client):
    poll_vehicles(build_vehicle_entity(east_m=222, timestamp=int(CURRENT_TIME) - 10))

    assert client.get(ARRIVALS_PATH).json[0] == {
        "stopId": "north:B",
        "routeId": "north:loop",
        "vehicleId": "north:bus-1",
        "etaMinutes": 1,
        "arrivesAt": "2027-03-01T14:02:40Z",
        "departsAt": "2027-03-01T14:03:05Z",
        "predictedAt": "2027-03-01T14:01:50Z",
        "isFeedDelayed": False,
    }


def test_stop_lists_the_three_soonest_arrivals(client):
    poll_vehicles(build_vehicle_entity(0, 800, "bus-1"), build_vehicle_entity(225, 0, "bus-2"))

    assert list_eta_minutes(client) == [1, 5, 16]


def test_loop_with_one_bus_lists_its_next_three_laps(client):
    poll_vehicles(build_vehicle_entity(600, 0))

    assert list_eta_minutes(client) == [14, 29, 44]


def test_stop_arrivals_are_filtered_by_route(client):
    poll_vehicles(build_vehicle_entity())

    assert client.get(f"{ARRIVALS_PATH}?routeId=north:red").json == []


def test_route_lists_the_next_arrival_at_each_stop_in_stop_order(client):
    poll_vehicles(build_vehicle_entity())

    assert list_eta_minutes(client, "/routes/north:loop/arrivals") == [14, 1, 5, 10]


def test_eta_minutes_are_never_negative(client, time_machine):
    poll_vehicles(build_vehicle_entity())
    time_machine.shift(300)

    assert list_eta_minutes(client)[0] == 0


@pytest.mark.parametrize("path", LIVE_PATHS)
@pytest.mark.parametrize(("age_s", "is_listed"), [(599, True), (600, False)])
def test_vehicle_is_dropped_ten_minutes_after_its_position(client, path, age_s, is_listed):
    poll_vehicles(build_vehicle_entity(timestamp=int(CURRENT_TIME) - age_s))

    response = client.get(path)

    assert (response.status_code, bool(response.json)) == (200, is_listed)


def test_vehicle_that_leaves_the_feed_is_removed(client):
    poll_vehicles(build_vehicle_entity())

    poll_vehicles()

    assert client.get(VEHICLES_PATH).json == []


@pytest.mark.parametrize("path", LIVE_PATHS)
def test_failing_feed_keeps_the_last_data_and_marks_it_delayed(client, path):
    poll_vehicles(build_vehicle_entity())

    poll_failing_feed()

    assert client.get(path).json[0]["isFeedDelayed"] is True


@pytest.mark.parametrize("path", LIVE_PATHS)
def test_ten_minute_outage_is_unavailable(client, time_machine, path):
    poll_vehicles(build_vehicle_entity())
    time_machine.shift(600)

    response = client.get(path)

    assert (response.status_code, response.json["code"]) == (503, "feed_unavailable")


def test_failing_feed_never_answers_with_an_empty_list(client):
    poll_vehicles()

    poll_failing_feed()

    assert client.get(VEHICLES_PATH).status_code == 503


def test_feed_that_repeats_an_old_message_is_unavailable(client):
    poll_vehicles(build_vehicle_entity(), feed_time=CURRENT_TIME - 900)

    assert client.get(VEHICLES_PATH).status_code == 503


def test_feed_recovers_with_its_next_successful_poll(client):
    poll_failing_feed()

    poll_vehicles(build_vehicle_entity())

    assert client.get(VEHICLES_PATH).json[0]["isFeedDelayed"] is False


def test_failing_feed_does_not_affect_another_campus(client, tmp_path):
    create_transit_feed(tmp_path, "harbor")
    poll_message(build_feed_message(CURRENT_TIME), "harbor")

    poll_failing_feed("north")

    assert client.get("/vehicles?campusId=harbor").json == []


@pytest.mark.parametrize(
    ("poll", "expected"), [(poll_vehicles, "ok"), (poll_failing_feed, "failing")]
)
def test_health_reports_the_last_poll(client, poll, expected):
    poll()

    assert client.get("/health").json["integrations"]["buses"] == expected


def test_poll_continues_from_the_stored_progress(client):
    poll_vehicles(build_vehicle_entity(600, 0))

    poll_vehicles(build_vehicle_entity(675, 450))

    assert list_eta_minutes(client, "/stops/north:C/arrivals")[0] == 1


def test_poll_uses_a_new_import_without_a_restart(client, tmp_path, time_machine):
    poll_vehicles(build_vehicle_entity())
    time_machine.shift(1)
    stop_times = build_stop_times_table(first="A@8:00:00 C A@8:20:00")
    import_gtfs_feed("north", write_gtfs_archive(tmp_path, stop_times=stop_times))
    db.session.commit()

    poll_vehicles(build_vehicle_entity())

    assert list_eta_minutes(client, "/stops/north:C/arrivals")[0] == 4


@pytest.mark.parametrize(("update_age_s", "expected_count"), [(0, 1), (601, 2)])
def test_skipped_stop_applies_until_its_update_expires(
    client, time_machine, update_age_s, expected_count
):
    time_machine.move_to(CURRENT_TIME - update_age_s, tick=False)
    message = build_feed_message(CURRENT_TIME, SKIPPED_STOP_UPDATE)
    poll_trip_updates(FakeFeedClient(message), "north", FEED_URL)
    time_machine.move_to(CURRENT_TIME, tick=False)

    poll_vehicles(build_vehicle_entity(trip={"trip_id": "first"}))

    assert len(client.get(ARRIVALS_PATH).json) == expected_count


def test_failing_trip_updates_do_not_delay_vehicles(client):
    poll_vehicles(build_vehicle_entity())

    poll_trip_updates(FakeFeedClient(), "north", FEED_URL)

    assert client.get(VEHICLES_PATH).json[0]["isFeedDelayed"] is False
