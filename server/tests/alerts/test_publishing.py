from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import text

from campus_guide.alerts.publishing import publish_alert
from campus_guide.alerts.schemas import AlertInput
from campus_guide.database import db
from tests.support.alert_records import build_advisory, build_emergency, create_device

PAST_TIME = "2020-01-01T00:00:00Z"


def test_published_alert_is_readable_without_sign_in(back_office, client):
    back_office.publish_alert(build_emergency())

    alert = client.get("/alerts/a1").json

    assert alert.items() >= (build_emergency() | {"id": "a1", "status": "active"}).items()


def test_update_keeps_issued_at(back_office):
    original = back_office.publish_alert(build_emergency()).json

    updated = back_office.publish_alert(build_emergency(body="Avoid the quad.")).json

    assert updated["issuedAt"] == original["issuedAt"]
    assert updated["updatedAt"] != original["updatedAt"]


def test_repeated_request_changes_nothing(back_office):
    body = build_emergency(expiresAt="2999-01-01T00:00:00-06:00")
    original = back_office.publish_alert(body).json

    assert back_office.publish_alert(body).json == original


def test_concurrent_identical_requests_enqueue_one_delivery(back_office, list_jobs):
    create_device("token")

    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(back_office.publish_alert, [build_emergency()] * 6))

    assert [response.status_code for response in responses] == [200] * 6
    assert len(list_jobs()) == 1


def test_rollback_removes_alert_and_job(back_office, client, list_jobs):
    create_device("token")

    publish_alert("a1", AlertInput.model_validate(build_emergency()))
    db.session.rollback()

    assert client.get("/alerts").json == []
    assert list_jobs() == []


@pytest.mark.parametrize(
    ("body", "field_name"),
    [
        (build_emergency(expiresAt=PAST_TIME), "expiresAt"),
        (build_emergency(expiresAt="2999-01-01T00:00:00"), "expiresAt"),
        (build_emergency(campusId="unknown"), "campusId"),
        (build_emergency(severity="urgent"), "severity"),
        (build_emergency(title="  "), "title"),
        (build_emergency(body="x" * 5001), "body"),
        (build_emergency(campus="north"), "campus"),
        (build_advisory(category="it-services"), "category"),
        (build_advisory(category="unknown"), "category"),
        (build_advisory(severity="info"), "category"),
    ],
)
def test_invalid_alert_is_refused_and_not_stored(back_office, client, body, field_name):
    response = back_office.publish_alert(body)

    assert response.status_code == 422
    assert list(response.json["details"]) == [field_name]
    assert client.get("/alerts").json == []


def test_overlong_alert_id_is_refused(back_office):
    assert back_office.publish_alert(build_emergency(), "a" * 101).status_code == 422


@pytest.mark.parametrize("category", ["it-services", "chemical spill", "Fire & smoke"])
def test_emergency_accepts_any_category(back_office, category):
    assert back_office.publish_alert(build_emergency(category=category)).status_code == 200


def test_update_with_past_expiry_ends_alert(back_office):
    back_office.publish_alert(build_advisory())

    response = back_office.publish_alert(build_advisory(expiresAt=PAST_TIME))

    assert response.json["status"] == "expired"


def test_cancel_stores_message(back_office, client):
    back_office.publish_alert(build_emergency())

    back_office.cancel_alert({"message": "The leak is fixed."})

    alert = client.get("/alerts/a1").json
    assert (alert["status"], alert["cancellationMessage"]) == ("cancelled", "The leak is fixed.")


def test_cancel_accepts_empty_body(back_office):
    back_office.publish_alert(build_emergency())

    assert back_office.cancel_alert().json["status"] == "cancelled"


def test_cancel_of_unknown_alert_is_not_found(back_office):
    assert back_office.cancel_alert({}).json["code"] == "alert_not_found"


def test_update_after_cancel_is_conflict(back_office):
    back_office.publish_alert(build_emergency())
    back_office.cancel_alert({})

    response = back_office.publish_alert(build_emergency())

    assert (response.status_code, response.json["code"]) == (409, "alert_cancelled")


def test_publish_warns_without_gateway(back_office):
    delivery = back_office.publish_alert(build_emergency()).json["delivery"]

    assert delivery["canSend"] is False
    assert delivery["warning"] == "Nothing is being sent: PUSH_GATEWAY_URL is not set."


def test_publish_warns_without_worker(back_office, gateway):
    delivery = back_office.publish_alert(build_emergency()).json["delivery"]

    assert delivery["canSend"] is False
    assert "no worker is running" in delivery["warning"]


def test_publish_has_no_warning_with_gateway_and_worker(back_office, gateway):
    db.session.execute(
        text("INSERT INTO procrastinate_workers (last_heartbeat) VALUES (:heartbeat)"),
        {"heartbeat": datetime.now(UTC) + timedelta(minutes=1)},
    )
    db.session.commit()

    delivery = back_office.publish_alert(build_emergency()).json["delivery"]

    assert (delivery["canSend"], delivery["warning"]) == (True, None)
