import json
from datetime import UTC, datetime, timedelta

from hypothesis import example, given
from hypothesis import strategies as st

from campus_guide.alerts.models import Alert, Delivery
from campus_guide.alerts.payload_text import truncate_text
from campus_guide.alerts.push_message import build_push_message
from campus_guide.campuses.models import Campus

CREATED_AT = datetime(2030, 1, 1, tzinfo=UTC)


def build_message(kind="emergency", campus_name="North Campus", **overrides):
    fields = {
        "id": "a1",
        "campus_id": "north" if campus_name else None,
        "campus": Campus(name=campus_name) if campus_name else None,
        "severity": "emergency",
        "category": "safety",
        "title": "Gas leak",
        "body": "Avoid Science Hall.",
        "issued_at": CREATED_AT,
        "updated_at": CREATED_AT,
    }
    alert = Alert(**fields | overrides)
    return build_push_message(Delivery(alert=alert, kind=kind, created_at=CREATED_AT))


def encode_like_go(value):
    text = json.dumps(value, ensure_ascii=False, separators=(",", ":"))
    for character in "<>&\u2028\u2029":
        text = text.replace(character, f"\\u{ord(character):04x}")
    return text


def test_message_names_severity_and_campus():
    message = build_message()

    assert message.title == "Emergency: Gas leak"
    assert message.body == "North Campus: Avoid Science Hall."


def test_university_wide_message_names_all_campuses():
    assert build_message(campus_name=None).body == "All campuses: Avoid Science Hall."


def test_data_describes_alert_for_offline_display():
    assert build_message(expires_at=CREATED_AT + timedelta(hours=1)).data == {
        "alertId": "a1",
        "campusId": "north",
        "severity": "emergency",
        "category": "safety",
        "title": "Gas leak",
        "body": "Avoid Science Hall.",
        "status": "active",
        "issuedAt": "2030-01-01T00:00:00+00:00",
        "updatedAt": "2030-01-01T00:00:00+00:00",
        "expiresAt": "2030-01-01T01:00:00+00:00",
    }


def test_message_expires_with_its_alert():
    expires_at = CREATED_AT + timedelta(hours=1)

    assert build_message(expires_at=expires_at).expires_at == expires_at


def test_all_clear_outlives_expiry_of_its_alert():
    message = build_message("all_clear", expires_at=CREATED_AT)

    assert message.expires_at == CREATED_AT + timedelta(hours=24)


def test_collapse_id_of_longest_alert_id_fits_64_bytes():
    assert len(build_message(id="a" * 100).collapse_id.encode()) <= 64


def test_truncate_text_keeps_text_that_fits_exactly():
    assert truncate_text("éé", 4) == "éé"


def test_truncate_text_cuts_between_characters():
    assert truncate_text("火火火", 8) == "火…"


@given(st.text(min_size=1, max_size=8))
@example("<")
@example('"')
@example("🔥")
def test_payload_stays_under_4_kb(fragment):
    long_text = fragment * 5000
    message = build_message(
        id="a" + "\U0001d41a" * 99,
        campus_id="c" * 100,
        category=fragment * 50,
        campus_name=long_text,
        title=long_text,
        body=long_text,
        expires_at=CREATED_AT,
    )

    # FCM's payload is the larger one, because it holds the data as an encoded string.
    payload = {
        "notification": {"title": message.title, "body": message.body},
        "data": {"body": encode_like_go(message.data), "tag": message.collapse_id},
    }
    assert len(encode_like_go(payload).encode()) < 4096
