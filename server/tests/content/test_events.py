import pytest

from campus_guide.paging import PAGE_SIZE
from tests.support.content_records import build_event_body

PAST_TIMES = {"start": "2020-01-01T10:00:00Z", "end": "2020-01-01T11:00:00Z"}


def publish_event(publisher, event_id, **overrides):
    return publisher.put(f"/admin/events/{event_id}", json=build_event_body(**overrides))


def list_event_ids(client, **query):
    return [item["id"] for item in client.get("/events", query_string=query).json["items"]]


def test_list_events_puts_running_event_first(publisher):
    publish_event(publisher, "future")
    publish_event(publisher, "running", start=PAST_TIMES["start"])

    assert list_event_ids(publisher) == ["running", "future"]


def test_list_events_omits_ended_event(publisher):
    publish_event(publisher, "ended", **PAST_TIMES)

    assert list_event_ids(publisher) == []


def test_get_event_returns_ended_event(publisher):
    publish_event(publisher, "ended", **PAST_TIMES)

    assert publisher.get("/events/ended").status_code == 200


def test_get_event_answers_own_code_for_unknown_id(client):
    assert client.get("/events/unknown").json["code"] == "event_not_found"


def test_list_events_filters_by_campus(publisher):
    publish_event(publisher, "north")
    publish_event(publisher, "harbor", campusId="harbor")

    assert list_event_ids(publisher, campusId="harbor") == ["harbor"]


def test_list_events_cursor_is_stable_while_items_are_added(publisher):
    for index in range(PAGE_SIZE + 1):
        publish_event(publisher, f"event-{index:02}")
    cursor = publisher.get("/events").json["nextCursor"]

    publish_event(publisher, "earlier", start="2098-01-01T00:00:00Z")

    assert list_event_ids(publisher, cursor=cursor) == [f"event-{PAGE_SIZE}"]


@pytest.mark.parametrize(
    ("start", "end"),
    [
        ("2099-01-11T00:00:00-06:00", "2099-01-12T00:00:00-06:00"),
        ("2099-01-11T00:00:00-06:00", "2099-01-11T23:59:59-06:00"),
        ("2099-01-11T09:00:00-06:00", "2099-01-11T21:00:00-06:00"),
        ("2099-01-11T00:00:00Z", "2099-01-12T00:00:00Z"),
        ("2099-01-11T00:00:00Z", "2099-01-11T00:00:00Z"),
    ],
)
def test_publish_event_aligns_all_day_event_with_campus_midnights(publisher, start, end):
    event = publish_event(publisher, "a", isAllDay=True, start=start, end=end).json

    assert (event["start"], event["end"]) == ("2099-01-11T06:00:00Z", "2099-01-12T06:00:00Z")


@pytest.mark.parametrize(
    ("overrides", "expected_field_name"),
    [
        ({"end": "2099-01-11T18:00:00Z"}, "end"),
        ({"buildingId": "unknown"}, "buildingId"),
        ({"isAllDay": True, "end": "2099-01-10T00:00:00Z"}, "end"),
    ],
)
def test_publish_event_names_invalid_field(publisher, overrides, expected_field_name):
    response = publish_event(publisher, "a", **overrides)

    assert list(response.json["details"]) == [expected_field_name]
