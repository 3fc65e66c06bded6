import time
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from procrastinate.jobs import Job
from sqlalchemy import select, text, update

from campus_guide.alerts.jobs import CappedBackoff, pause_for_emergency_jobs, retry_overdue_batches
from campus_guide.database import db
from campus_guide.devices.models import Device
from campus_guide.integrations.http import UpstreamError
from campus_guide.integrations.push_gateway import PushFailure
from tests.support.alert_records import build_emergency, create_device


@pytest.fixture(autouse=True)
def published_emergency(back_office):
    create_device("first")
    create_device("second")
    back_office.publish_alert(build_emergency())


def list_stored_tokens():
    return db.session.scalars(select(Device.push_token).order_by(Device.id)).all()


def test_report_counts_recipients_as_pending_before_sending(back_office):
    assert back_office.get_counts() == {"recipient": 2, "sent": 0, "failed": 0, "pending": 2}


def test_report_counts_recipients_as_sent_after_sending(back_office, gateway, run_jobs):
    run_jobs()

    assert back_office.get_counts() == {"recipient": 2, "sent": 2, "failed": 0, "pending": 0}


def test_unregistered_token_is_removed(back_office, gateway, run_jobs):
    gateway.failures = {"first": PushFailure.UNREGISTERED}

    run_jobs()

    assert list_stored_tokens() == ["second"]
    assert back_office.get_counts() == {"recipient": 2, "sent": 1, "failed": 1, "pending": 0}


def test_rejected_token_is_kept_and_not_retried(gateway, run_jobs, list_jobs):
    gateway.failures = {"first": PushFailure.REJECTED}

    run_jobs()

    assert list_stored_tokens() == ["first", "second"]
    assert list_jobs() == []


def test_retry_sends_only_to_transient_failures(gateway, run_jobs):
    gateway.failures = {"first": PushFailure.TRANSIENT}
    run_jobs()

    gateway.failures = {}
    run_jobs()

    assert gateway.sent_tokens == ["first", "second"]


def test_gateway_error_keeps_recipients_pending(back_office, gateway, run_jobs):
    gateway.error = UpstreamError("the server answered with status 502")

    run_jobs()

    report = back_office.get_report()
    assert report["pendingCount"] == 2
    assert "status 502" in report["lastError"]


def test_gateway_error_shows_in_health(client, gateway, run_jobs):
    gateway.error = UpstreamError("the server answered with status 502")

    run_jobs()

    assert client.get("/health").json["integrations"]["push"] == "failing"


def test_recipients_stay_pending_without_gateway(back_office, run_jobs):
    run_jobs()

    assert back_office.get_counts()["pending"] == 2


def test_retries_end_after_24_hours(back_office, gateway, run_jobs):
    with time_machine.travel(timedelta(hours=24)):
        run_jobs()

    assert back_office.get_counts() == {"recipient": 2, "sent": 0, "failed": 2, "pending": 0}


def test_changed_token_receives_pending_alert(gateway, run_jobs):
    db.session.execute(update(Device).filter_by(push_token="first").values(push_token="renewed"))
    db.session.commit()

    run_jobs()

    assert gateway.sent_tokens == ["renewed", "second"]


def test_rerun_of_finished_job_sends_nothing(gateway, run_jobs, list_jobs):
    jobs = list_jobs()
    run_jobs(jobs)

    run_jobs(jobs)

    assert gateway.sent_tokens == ["first", "second"]


def test_overlapping_runs_count_each_recipient_once(back_office, gateway, run_jobs):
    def run_same_job():
        gateway.before_send = lambda: None
        run_jobs()

    gateway.before_send = run_same_job

    run_jobs()

    assert back_office.get_counts() == {"recipient": 2, "sent": 2, "failed": 0, "pending": 0}


def test_no_transaction_is_open_during_gateway_request(gateway, run_jobs):
    transaction_states = []
    gateway.before_send = lambda: transaction_states.append(db.session().in_transaction())

    run_jobs()

    assert transaction_states == [False]


@pytest.mark.parametrize(("attempt_count", "expected_delay_s"), [(0, 1), (3, 8), (3000, 30)])
def test_retry_delay_doubles_up_to_30_s(attempt_count, expected_delay_s):
    job = Job(queue="alerts", lock=None, queueing_lock=None, task_name="t", attempts=attempt_count)
    current_time = datetime.now(UTC)

    with time_machine.travel(current_time, tick=False):
        decision = CappedBackoff().get_retry_decision(exception=OSError(), job=job)

    assert round((decision.retry_at - current_time).total_seconds()) == expected_delay_s


@pytest.mark.parametrize(("duration_s", "expected_status"), [(0, "doing"), (51, "todo")])
def test_job_left_running_is_requeued_when_overdue(list_jobs, duration_s, expected_status):
    db.session.execute(text("UPDATE procrastinate_jobs SET status = 'doing'"))
    db.session.execute(text(f"UPDATE procrastinate_events SET at = at - interval '{duration_s} s'"))
    db.session.commit()

    retry_overdue_batches(timestamp=0)

    assert [job.status for job in list_jobs()] == [expected_status]


def test_other_alerts_pause_until_emergency_queue_is_empty(gateway, run_jobs, monkeypatch):
    monkeypatch.setattr(time, "sleep", lambda _duration_s: run_jobs())

    pause_for_emergency_jobs()

    assert gateway.sent_tokens == ["first", "second"]


def test_other_alerts_do_not_pause_for_emergency_batch_in_backoff(monkeypatch):
    pause_durations_s = []
    monkeypatch.setattr(time, "sleep", pause_durations_s.append)
    db.session.execute(text("UPDATE procrastinate_jobs SET scheduled_at = now() + interval '1 h'"))
    db.session.commit()

    pause_for_emergency_jobs()

    assert pause_durations_s == []
