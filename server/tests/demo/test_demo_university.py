from datetime import UTC, datetime

import pytest
import time_machine
from sqlalchemy import func, select

from campus_guide.database import db
from campus_guide.events.models import Event
from campus_guide_dev.demo.content import load_demo_content
from campus_guide_dev.demo.map import load_demo_map
from campus_guide_dev.demo.site_plans.models import CAMPUS_IDS, read_site_plan

MIN_UPCOMING_EVENT_COUNT = 25


@pytest.fixture(autouse=True)
def demo_map(app, monkeypatch):
    monkeypatch.setitem(app.config, "DEV_PUBLIC_URL", "http://localhost:5050")
    load_demo_map()
    db.session.commit()


def request_route(client, from_building_id, to_building_id, *, is_step_free=False):
    query = {
        "fromBuildingId": from_building_id,
        "toBuildingId": to_building_id,
        "isStepFree": is_step_free,
    }
    return client.get("/route", query_string=query)


def test_each_building_row_replaces_its_osm_building(client):
    expected_count = sum(len(read_site_plan(campus_id).buildings) for campus_id in CAMPUS_IDS)

    alias_counts = [len(building["aliasIds"]) for building in client.get("/buildings").json]

    assert alias_counts == [1] * expected_count


@pytest.mark.parametrize("campus_id", CAMPUS_IDS)
def test_every_building_is_reachable_on_foot(client, campus_id):
    buildings = client.get(f"/buildings?campusId={campus_id}").json
    start_id, *destination_ids = [building["id"] for building in buildings]

    status_codes = {
        request_route(client, start_id, destination_id).status_code
        for destination_id in destination_ids
    }

    assert status_codes == {200}


def test_observatory_has_stairs_and_a_longer_step_free_route(client):
    shortest = request_route(client, "north-lib", "north-obs").json
    step_free = request_route(client, "north-lib", "north-obs", is_step_free=True).json

    assert (shortest["hasStairs"], step_free["hasStairs"]) == (True, False)
    assert step_free["distanceM"] > shortest["distanceM"]


@pytest.mark.parametrize(
    "current_time",
    [datetime(2031, 3, 9, 4, 59, tzinfo=UTC), datetime(2031, 12, 31, 12, tzinfo=UTC)],
    ids=["night before a daylight-saving change", "last day of the year"],
)
def test_events_are_upcoming_at_any_date(current_time):
    with time_machine.travel(current_time):
        load_demo_content()

    upcoming_count = db.session.scalar(select(func.count()).where(Event.end > current_time))
    assert upcoming_count >= MIN_UPCOMING_EVENT_COUNT
