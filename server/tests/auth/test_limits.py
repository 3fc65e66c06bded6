import threading
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest


def count_concurrent_statuses(send_request, request_count):
    barrier = threading.Barrier(request_count)

    def send_after_barrier(_index):
        barrier.wait()
        return send_request().status_code

    with ThreadPoolExecutor(request_count) as executor:
        return Counter(executor.map(send_after_barrier, range(request_count)))


def test_20_concurrent_uses_of_one_code_yield_one_token(flow):
    code = flow.receive_code()

    assert count_concurrent_statuses(lambda: flow.verify(code), 20) == {200: 1, 400: 19}


def test_concurrent_guesses_do_not_exceed_failure_limit(flow):
    assert count_concurrent_statuses(lambda: flow.verify("wrong"), 25) == {400: 20, 429: 5}


def test_concurrent_code_requests_are_accepted_once(flow):
    assert count_concurrent_statuses(flow.request_code, 10) == {202: 1, 429: 9}


@pytest.mark.parametrize("email", ["ada@university.example", "nobody@university.example"])
def test_second_request_within_minute_gets_429_with_retry_after(flow, clock, email):
    flow.request_code(email)
    clock.shift(20)

    response = flow.request_code(email)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "40")


def test_sixth_request_within_hour_gets_429(flow, clock):
    statuses = []
    for _ in range(6):
        statuses.append(flow.request_code().status_code)
        clock.shift(timedelta(minutes=1))

    assert statuses == [202] * 5 + [429]


def test_refused_requests_do_not_count_toward_hourly_limit(flow, clock):
    for _ in range(10):
        flow.request_code()
    clock.shift(timedelta(minutes=1))

    assert flow.request_code().status_code == 202


def test_new_code_does_not_reset_failure_count(flow):
    flow.fail_attempts(20)

    assert flow.verify(flow.receive_code()).status_code == 429


def test_failure_limit_ends_after_24_hours(flow, clock):
    flow.fail_attempts(25)
    clock.shift(timedelta(hours=24))

    assert flow.verify(flow.receive_code()).status_code == 200


def test_successful_attempt_is_not_counted_as_failure(flow):
    flow.fail_attempts(19)
    flow.verify(flow.receive_code())

    assert flow.fail_attempts(2) == [400, 429]


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 202),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 202),
    ],
)
def test_requests_are_limited_per_client_network(
    flow, config, first_address, second_address, expected_status
):
    config.sign_in_requests_per_ip_per_hour = 1
    flow.request_code("a@university.example", environ_base={"REMOTE_ADDR": first_address})

    response = flow.request_code(environ_base={"REMOTE_ADDR": second_address})

    assert response.status_code == expected_status


def test_forged_forwarding_header_does_not_evade_network_limit(flow, config):
    config.sign_in_requests_per_ip_per_hour = 1
    flow.request_code("a@university.example")

    assert flow.request_code(headers={"X-Forwarded-For": "192.0.2.9"}).status_code == 429
