import threading
from dataclasses import replace
from datetime import UTC, datetime

import pytest
import time_machine
from werkzeug import Response

from campus_guide.integrations.http import UpstreamError
from campus_guide.integrations.push_gateway import (
    GorushPushGateway,
    Platform,
    PushFailure,
    PushMessage,
)
from tests.support.http_server import serve_http
from tests.support.push_gateway import build_gorush_response

MESSAGE = PushMessage(
    title="Emergency: Gas leak",
    body="North Campus: Avoid Science Hall.",
    data={"alertId": "a1"},
    collapse_id="collapse",
    expires_at=datetime(2030, 1, 1, 1, tzinfo=UTC),
    is_emergency=True,
)
COMMON_FIELDS = {
    "tokens": ["first", "second"],
    "title": MESSAGE.title,
    "message": MESSAGE.body,
    "priority": "high",
    "sound": "default",
}


def send_message(handle_request, platform=Platform.IOS, message=MESSAGE, timeout_s=30):
    with serve_http(handle_request) as url:
        gateway = GorushPushGateway(f"{url}/gorush", "example.campusguide", timeout_s)
        return gateway.send_message(message, platform, ["first", "second"])


def capture_notification(platform, message=MESSAGE):
    notifications_by_path = {}

    def record_request(request):
        notifications_by_path[request.path] = request.json["notifications"]
        return build_gorush_response(2)

    with time_machine.travel(datetime(2030, 1, 1, tzinfo=UTC), tick=False):
        send_message(record_request, platform, message)
    [notification] = notifications_by_path["/gorush/api/push"]
    return notification


def test_ios_notification_has_topic_expiration_and_collapse_id():
    assert capture_notification(Platform.IOS) == COMMON_FIELDS | {
        "platform": 1,
        "data": {"body": {"alertId": "a1"}},
        "topic": "example.campusguide",
        "push_type": "alert",
        "expiration": 1893459600,
        "collapse_id": "collapse",
        "interruption_level": "time-sensitive",
    }


def test_android_notification_has_channel_and_tag_but_no_topic():
    assert capture_notification(Platform.ANDROID) == COMMON_FIELDS | {
        "platform": 2,
        "data": {"body": {"alertId": "a1"}, "tag": "collapse"},
        "android": {
            "priority": "high",
            "ttl": "3600s",
            "notification": {"channel_id": "emergencies", "tag": "collapse"},
        },
    }


def test_advisory_is_not_time_sensitive_on_ios():
    notification = capture_notification(Platform.IOS, replace(MESSAGE, is_emergency=False))

    assert notification["interruption_level"] == "active"


def test_advisory_uses_default_channel_on_android():
    notification = capture_notification(Platform.ANDROID, replace(MESSAGE, is_emergency=False))

    assert notification["android"]["notification"]["channel_id"] == "alerts"


@pytest.mark.parametrize(
    ("error", "expected_failure"),
    [
        ("Unregistered", PushFailure.UNREGISTERED),
        ("ExpiredToken", PushFailure.UNREGISTERED),
        ("NotRegistered", PushFailure.UNREGISTERED),
        ("Requested entity was not found.", PushFailure.UNREGISTERED),
        ("BadDeviceToken", PushFailure.REJECTED),
        ("ExpiredProviderToken", PushFailure.TRANSIENT),
        ("ServiceUnavailable", PushFailure.TRANSIENT),
        ("max capacity reached", PushFailure.TRANSIENT),
    ],
)
def test_log_entry_is_classified_for_its_token(error, expected_failure):
    response = build_gorush_response(2, [{"token": "second", "error": error}])

    assert send_message(lambda _request: response) == {"second": expected_failure}


@pytest.mark.parametrize(
    "response",
    [
        Response(status=502),
        Response('{"counts": 2, "lo'),
        Response("<html>Sign in</html>"),
        build_gorush_response(0),
        build_gorush_response(2, [{"token": "", "error": "Requested entity was not found."}]),
        build_gorush_response(2, [{"token": "**co**", "error": "ServiceUnavailable"}]),
    ],
    ids=["status", "truncated", "html", "disabled platform", "whole batch", "hidden token"],
)
def test_unknown_outcome_raises(response):
    with pytest.raises(UpstreamError):
        send_message(lambda _request: response)


def test_hanging_gateway_times_out():
    has_finished = threading.Event()

    def block_request(_request):
        has_finished.wait(30)
        return Response()

    with pytest.raises(UpstreamError, match="Timeout"):
        send_message(block_request, timeout_s=0.2)
    has_finished.set()
