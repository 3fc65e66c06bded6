"""Delivery through real worker processes and the real gateway client."""

import itertools
import threading

import pytest
from sqlalchemy import text
from werkzeug import Response

from campus_guide.database import db
from campus_guide.job_queue import THREAD_COUNT_BY_QUEUE
from tests.support.alert_records import build_advisory, build_emergency, generate_devices
from tests.support.processes import start_worker, wait_until
from tests.support.push_gateway import serve_gateway

EMERGENCY_THREAD_COUNT = THREAD_COUNT_BY_QUEUE["emergency"]
DEVICE_COUNT = 30_000
# More than the threads, so that some batches are still queued while every thread is busy.
BATCH_COUNT = 42
FULL_DELIVERY = {"recipient": DEVICE_COUNT, "sent": DEVICE_COUNT, "failed": 0, "pending": 0}


@pytest.fixture
def loopback_gateway(app):
    generate_devices(DEVICE_COUNT)
    with serve_gateway() as gateway:
        yield gateway


@pytest.fixture
def run_worker(config, loopback_gateway):
    return lambda **variables: start_worker(
        config.database_url, **loopback_gateway.worker_variables, **variables
    )


@pytest.fixture
def release_event():
    """Ends the requests that a test made the gateway hold."""
    event = threading.Event()
    yield event
    event.set()


def wait_for_delivery(back_office):
    wait_until(lambda: back_office.get_counts()["pending"] == 0, interval_s=0.2)


def count_queue_workers():
    with db.engine.connect() as connection:
        return connection.scalar(text("SELECT count(*) FROM procrastinate_workers"))


def test_two_workers_send_to_every_device_once(back_office, loopback_gateway, run_worker):
    loopback_gateway.latency_s = 0.5
    with run_worker(), run_worker():
        wait_until(lambda: count_queue_workers() == 2 * len(THREAD_COUNT_BY_QUEUE))

        back_office.publish_alert(build_emergency())
        wait_for_delivery(back_office)

    message_counts = loopback_gateway.count_messages_by_token("a1")
    assert len(message_counts) == message_counts.total() == DEVICE_COUNT
    assert back_office.get_counts() == FULL_DELIVERY


def test_killed_worker_misses_no_device_and_repeats_only_batches_in_flight(
    back_office, loopback_gateway, run_worker, release_event
):
    answered_batch_count = 5
    request_numbers = itertools.count(1)

    def hold_later_responses(notification):
        is_held = next(request_numbers) > answered_batch_count
        response = loopback_gateway.accept_notification(notification)
        if is_held:
            release_event.wait(60)
        return response

    loopback_gateway.respond = hold_later_responses
    back_office.publish_alert(build_emergency())
    with run_worker() as worker:
        expected_batch_count = answered_batch_count + EMERGENCY_THREAD_COUNT
        wait_until(lambda: len(loopback_gateway.batches) == expected_batch_count)
        worker.kill()
        worker.wait()
    release_event.set()

    with run_worker(WORKER_HEARTBEAT_TIMEOUT_S="6"):
        wait_for_delivery(back_office)

    assert len(loopback_gateway.count_messages_by_token("a1")) == DEVICE_COUNT
    assert len(loopback_gateway.batches) <= BATCH_COUNT + EMERGENCY_THREAD_COUNT
    assert back_office.get_counts() == FULL_DELIVERY


def test_gateway_errors_are_retried_until_every_device_is_reached(
    back_office, loopback_gateway, run_worker
):
    request_numbers = itertools.count()

    def fail_first_requests(notification):
        request_number = next(request_numbers)
        if request_number < 10:
            return Response(status=503)
        if request_number < 20:
            logs = [{"token": notification["tokens"][0], "error": "ServiceUnavailable"}]
            return loopback_gateway.accept_notification(notification, logs)
        return loopback_gateway.accept_notification(notification)

    loopback_gateway.respond = fail_first_requests
    back_office.publish_alert(build_emergency())

    with run_worker():
        wait_for_delivery(back_office)

    message_counts = loopback_gateway.count_messages_by_token("a1")
    assert len(message_counts) == message_counts.total() == DEVICE_COUNT


def test_hanging_request_stops_no_other_batch_and_is_retried(
    back_office, loopback_gateway, run_worker, release_event
):
    request_numbers = itertools.count()

    def hang_first_request(notification):
        if next(request_numbers) == 0:
            release_event.wait(120)
            return Response(status=504)
        return loopback_gateway.accept_notification(notification)

    loopback_gateway.respond = hang_first_request
    back_office.publish_alert(build_emergency())

    with run_worker():
        wait_until(lambda: len(loopback_gateway.batches) >= BATCH_COUNT - 1)
        # No error yet means that the other batches left before the hanging one timed out.
        assert back_office.get_report()["lastError"] is None
        wait_for_delivery(back_office)

    assert len(loopback_gateway.count_messages_by_token("a1")) == DEVICE_COUNT


def test_emergency_is_sent_while_advisory_occupies_its_threads(
    back_office, loopback_gateway, run_worker, release_event
):
    def hold_advisory(notification):
        response = loopback_gateway.accept_notification(notification)
        if notification["data"]["body"]["severity"] == "advisory":
            release_event.wait(120)
        return response

    loopback_gateway.respond = hold_advisory
    back_office.publish_alert(build_advisory(), "advisory")
    with run_worker():
        wait_until(lambda: len(loopback_gateway.batches) >= THREAD_COUNT_BY_QUEUE["alerts"])

        back_office.publish_alert(build_emergency())
        wait_for_delivery(back_office)

        assert back_office.get_counts("advisory")["sent"] == 0
    assert back_office.get_counts() == FULL_DELIVERY
