import time
from datetime import UTC, datetime, timedelta

import time_machine

from tests.support.alert_records import build_advisory, build_emergency


def list_alert_ids(client):
    return [alert["id"] for alert in client.get("/alerts").json]


def format_future_time(**duration):
    return (datetime.now(UTC) + timedelta(**duration)).isoformat()


def test_list_covers_all_campuses_newest_first(back_office, client):
    back_office.publish_alert(build_emergency(), "first")
    back_office.publish_alert(build_advisory(campusId="harbor"), "second")

    assert list_alert_ids(client) == ["second", "first"]


def test_status_becomes_expired_after_expires_at(back_office, client):
    back_office.publish_alert(build_advisory(expiresAt=format_future_time(hours=1)))

    with time_machine.travel(timedelta(minutes=61)):
        assert client.get("/alerts/a1").json["status"] == "expired"


def test_list_keeps_active_alerts_and_those_that_ended_within_30_days(back_office, client):
    back_office.publish_alert(build_advisory(), "active")
    back_office.publish_alert(build_advisory(expiresAt=format_future_time(days=2)), "recent")
    back_office.publish_alert(build_advisory(expiresAt=format_future_time(hours=1)), "old")
    back_office.publish_alert(build_advisory(), "cancelled")
    back_office.cancel_alert({}, "cancelled")

    with time_machine.travel(timedelta(days=31)):
        assert list_alert_ids(client) == ["recent", "active"]


def test_list_runs_one_query(back_office, client, record_queries):
    for index in range(3):
        back_office.publish_alert(build_advisory(), f"alert-{index}")

    with record_queries() as statements:
        client.get("/alerts")

    assert len(statements) == 1


def test_new_alert_is_fetchable_at_once_after_a_miss(app, back_office, monkeypatch):
    caching_client = app.test_client()
    monkeypatch.setattr(app.extensions["response_cache"], "clear", lambda: None)
    assert caching_client.get("/alerts/a1").status_code == 404

    back_office.publish_alert(build_emergency())

    assert caching_client.get("/alerts/a1").status_code == 200


def test_cached_list_lags_at_most_2_s(app, back_office, monkeypatch):
    caching_client = app.test_client()
    monkeypatch.setattr(app.extensions["response_cache"], "clear", lambda: None)
    http_cache_lifetime_s = caching_client.get("/alerts").cache_control.max_age
    back_office.publish_alert(build_emergency())

    time.sleep(2 - http_cache_lifetime_s)

    assert list_alert_ids(caching_client) == ["a1"]


def test_categories_have_their_severities(client):
    categories = client.get("/alert-categories").json

    assert {category["id"]: category["severity"] for category in categories} == {
        "safety": "advisory",
        "weather": "advisory",
        "transit": "advisory",
        "closures": "advisory",
        "campus-life": "info",
        "it-services": "info",
    }
