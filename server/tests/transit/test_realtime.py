from datetime import date

import pytest

from campus_guide.transit.realtime import (
    InvalidFeedError,
    TripChange,
    parse_feed_message,
    read_trip_changes,
    read_vehicle_positions,
)
from tests.support.transit_feeds import build_feed_message, build_vehicle_entity

FEED_TIME = 1_800_000_000
CURRENT_TIME = FEED_TIME + 30


def read_positions(*entities, feed_time=FEED_TIME):
    return read_vehicle_positions(build_feed_message(feed_time, *entities), CURRENT_TIME)


def read_changes(trip_update):
    entity = {"id": "1", "trip_update": trip_update}
    return read_trip_changes(build_feed_message(FEED_TIME, entity))


@pytest.mark.parametrize("content", [b"", b"<html>Service unavailable</html>"])
def test_parse_feed_message_rejects_other_content(content):
    with pytest.raises(InvalidFeedError):
        parse_feed_message(content)


def test_parse_feed_message_rejects_a_differential_feed():
    message = build_feed_message(FEED_TIME, incrementality="DIFFERENTIAL")

    with pytest.raises(InvalidFeedError, match="got DIFFERENTIAL"):
        parse_feed_message(message.SerializeToString())


def test_position_without_a_timestamp_takes_the_headers():
    assert read_positions(build_vehicle_entity())[0].timestamp == FEED_TIME


def test_position_without_any_timestamp_invalidates_the_feed():
    with pytest.raises(InvalidFeedError, match="timestamp"):
        read_positions(build_vehicle_entity(), feed_time=0)


def test_future_timestamp_is_limited_to_the_current_time():
    (position,) = read_positions(build_vehicle_entity(timestamp=FEED_TIME * 1000))

    assert position.timestamp == CURRENT_TIME


@pytest.mark.parametrize(("fields", "expected_bearing"), [({}, None), ({"bearing": 0}, 0)])
def test_absent_bearing_differs_from_north(fields, expected_bearing):
    entity = build_vehicle_entity(position={"latitude": 38, "longitude": -96} | fields)

    assert read_positions(entity)[0].bearing == expected_bearing


@pytest.mark.parametrize("latitude", [0, 91, "NaN"])
def test_vehicle_without_a_valid_fix_is_omitted(latitude):
    entity = build_vehicle_entity(position={"latitude": latitude, "longitude": 0})

    assert read_positions(entity) == []


def test_repeated_vehicle_keeps_its_latest_position():
    positions = read_positions(
        build_vehicle_entity(timestamp=FEED_TIME), build_vehicle_entity(timestamp=FEED_TIME - 60)
    )

    assert [position.timestamp for position in positions] == [FEED_TIME]


def test_read_trip_changes_returns_a_cancellation():
    trip = {"trip_id": "first", "start_date": "20270301", "schedule_relationship": "CANCELED"}

    assert read_changes({"trip": trip}) == [
        TripChange("first", date(2027, 3, 1), None, True, [], [])
    ]


def test_read_trip_changes_returns_skipped_stops():
    updates = [
        {"stop_id": "B", "schedule_relationship": "SKIPPED"},
        {"stop_id": "A", "stop_sequence": 0, "schedule_relationship": "SKIPPED"},
    ]

    assert read_changes({"trip": {"trip_id": "first"}, "stop_time_update": updates}) == [
        TripChange("first", None, None, False, ["B"], [0])
    ]


def test_read_trip_changes_ignores_the_vendors_predictions():
    updates = [{"stop_id": "B", "arrival": {"time": FEED_TIME}}]

    assert read_changes({"trip": {"trip_id": "first"}, "stop_time_update": updates}) == []
