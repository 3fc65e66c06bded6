"""Push gateways for tests and benchmarks."""

import threading
import time
from collections import Counter
from contextlib import contextmanager
from dataclasses import dataclass

import pydantic_core
from werkzeug import Response

from tests.support.http_server import serve_http


@dataclass(frozen=True)
class ReceivedBatch:
    alert_id: str
    tokens: list[str]
    received_time: float


class LoopbackGateway:
    """Speaks gorush's HTTP protocol. Assign `respond` to change how it answers."""

    def __init__(self, latency_s=0):
        self.latency_s = latency_s
        self.url = None
        self.batches = []
        self.respond = self.accept_notification
        self._lock = threading.Lock()

    @property
    def worker_variables(self):
        return {"PUSH_GATEWAY_URL": self.url, "IOS_BUNDLE_ID": "example.campusguide"}

    def handle_request(self, request):
        [notification] = pydantic_core.from_json(request.get_data())["notifications"]
        return self.respond(notification)

    def accept_notification(self, notification, logs=()):
        """Record the notification as sent, then answer after latency_s."""
        alert_id = notification["data"]["body"]["alertId"]
        failed_tokens = {entry["token"] for entry in logs}
        tokens = [token for token in notification["tokens"] if token not in failed_tokens]
        with self._lock:
            self.batches.append(ReceivedBatch(alert_id, tokens, time.monotonic()))
        time.sleep(self.latency_s)
        return build_gorush_response(len(notification["tokens"]), logs)

    def list_batches(self, alert_id):
        with self._lock:
            return [batch for batch in self.batches if batch.alert_id == alert_id]

    def count_messages_by_token(self, alert_id):
        return Counter(token for batch in self.list_batches(alert_id) for token in batch.tokens)


def build_gorush_response(token_count, logs=()):
    body = {"success": "ok", "counts": token_count, "logs": list(logs)}
    return Response(pydantic_core.to_json(body), content_type="application/json")


@contextmanager
def serve_gateway(latency_s=0):
    gateway = LoopbackGateway(latency_s)
    with serve_http(gateway.handle_request) as gateway.url:
        yield gateway


class RecordingGateway:
    """An in-process PushGateway. `failures` and `error` decide the result of each call."""

    def __init__(self):
        self.sent_messages = []
        self.failures = {}
        self.error = None
        self.before_send = lambda: None

    def send_message(self, message, platform, tokens):
        self.before_send()
        if self.error:
            raise self.error
        self.sent_messages += [(token, message) for token in tokens if token not in self.failures]
        return {token: self.failures[token] for token in tokens if token in self.failures}

    @property
    def sent_tokens(self):
        return sorted(token for token, _ in self.sent_messages)

    @property
    def sent_titles(self):
        return [message.title for _, message in self.sent_messages]
