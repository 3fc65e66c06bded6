from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.support.alert_records import build_advisory, build_emergency, create_device

INFO_ALERT = build_advisory(severity="info", category="it-services")


@pytest.fixture(autouse=True)
def subscribed_device(app):
    create_device("subscriber", north=["weather", "safety", "it-services"])


@pytest.mark.parametrize(
    ("original", "update", "expected_message_count"),
    [
        (build_emergency(), build_emergency(), 1),
        (build_emergency(), build_emergency(title="Fire"), 2),
        (build_emergency(), build_emergency(body="Avoid the quad."), 2),
        (build_emergency(), build_emergency(campusId="harbor"), 2),
        (build_emergency(), build_emergency(expiresAt="2999-01-01T00:00:00Z"), 1),
        (build_emergency(), build_advisory(), 1),
        (build_advisory(), build_advisory(title="Very icy paths"), 1),
        (build_advisory(), build_advisory(severity="emergency"), 2),
        (INFO_ALERT, build_advisory(), 2),
    ],
)
def test_update_notifies_only_for_escalation_or_new_emergency_text(
    back_office, gateway, run_jobs, original, update, expected_message_count
):
    back_office.publish_alert(original)
    run_jobs()

    back_office.publish_alert(update)
    run_jobs()

    assert len(gateway.sent_messages) == expected_message_count


def test_reactivating_expired_alert_notifies_again(back_office, gateway, run_jobs):
    back_office.publish_alert(build_advisory())
    run_jobs()
    back_office.publish_alert(build_advisory(expiresAt="2020-01-01T00:00:00Z"))

    back_office.publish_alert(build_advisory())
    run_jobs()

    assert len(gateway.sent_messages) == 2


def test_unsent_version_is_superseded_by_update(back_office, gateway, run_jobs):
    back_office.publish_alert(build_emergency())
    back_office.publish_alert(build_emergency(title="Fire"))

    run_jobs()

    assert gateway.sent_titles == ["Emergency: Fire"]


def test_alert_lowered_before_its_turn_reaches_only_subscribers(back_office, gateway, run_jobs):
    create_device("other")
    back_office.publish_alert(build_emergency())
    back_office.publish_alert(build_advisory())

    run_jobs()

    assert gateway.sent_tokens == ["subscriber"]


def test_advisory_cancelled_before_its_turn_is_not_sent(back_office, gateway, run_jobs):
    back_office.publish_alert(build_advisory())
    back_office.cancel_alert({"message": "Paths are clear."})

    run_jobs()

    assert gateway.sent_messages == []


def test_alert_expired_before_its_turn_is_not_sent(back_office, gateway, run_jobs):
    expires_at = datetime.now(UTC) + timedelta(hours=1)
    back_office.publish_alert(build_emergency(expiresAt=expires_at.isoformat()))

    with time_machine.travel(expires_at):
        run_jobs()

    assert gateway.sent_messages == []


def test_emergency_cancelled_before_its_turn_sends_only_all_clear(back_office, gateway, run_jobs):
    back_office.publish_alert(build_emergency())
    back_office.cancel_alert({})

    run_jobs()

    assert gateway.sent_titles == ["All clear: Gas leak"]


def test_all_clear_uses_collapse_id_of_emergency(back_office, gateway, run_jobs):
    back_office.publish_alert(build_emergency())
    run_jobs()

    back_office.cancel_alert({"message": "The leak is fixed."})
    run_jobs()

    [(_, emergency), (_, all_clear)] = gateway.sent_messages
    assert all_clear.collapse_id == emergency.collapse_id
    assert all_clear.body == "North Campus: The leak is fixed."


def test_repeated_cancel_sends_one_all_clear(back_office, gateway, run_jobs):
    back_office.publish_alert(build_emergency())
    back_office.cancel_alert({})
    run_jobs()

    back_office.cancel_alert({})
    run_jobs()

    assert len(gateway.sent_messages) == 1


def test_all_clear_of_lowered_emergency_reaches_every_device(back_office, gateway, run_jobs):
    create_device("other")
    back_office.publish_alert(build_emergency())
    back_office.publish_alert(build_advisory())
    back_office.cancel_alert({})

    run_jobs()

    assert gateway.sent_tokens == ["other", "subscriber"]


def test_all_clear_waits_for_emergency_in_flight(back_office, gateway, run_jobs, list_jobs):
    def cancel_and_run_all_clear():
        gateway.before_send = lambda: None
        back_office.cancel_alert({})
        run_jobs(list_jobs()[1:])

    back_office.publish_alert(build_emergency())
    gateway.before_send = cancel_and_run_all_clear

    run_jobs()
    run_jobs()

    assert gateway.sent_titles == ["Emergency: Gas leak", "All clear: Gas leak"]


def test_report_lists_earlier_deliveries(back_office, gateway, run_jobs):
    back_office.publish_alert(build_emergency())
    run_jobs()

    report = back_office.cancel_alert({}).json["delivery"]

    [earlier_delivery] = report["earlierDeliveries"]
    assert (report["kind"], report["pendingCount"]) == ("all_clear", 1)
    assert (earlier_delivery["kind"], earlier_delivery["sentCount"]) == ("emergency", 1)
