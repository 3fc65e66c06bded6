"""A push gateway that holds each token's messages until the app's fake push service takes them."""

import threading
from collections import defaultdict, deque
from collections.abc import Sequence

from flask import Blueprint, Flask, Response, jsonify

from campus_guide.integrations.push_gateway import Platform, PushFailure, PushMessage
from campus_guide.services import Services

MAX_MESSAGES_PER_TOKEN = 20


class FakePushGateway:
    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._messages_by_token: defaultdict[str, deque[PushMessage]] = defaultdict(
            lambda: deque(maxlen=MAX_MESSAGES_PER_TOKEN)
        )

    def send_message(
        self, message: PushMessage, platform: Platform, tokens: Sequence[str]
    ) -> dict[str, PushFailure]:
        with self._lock:
            for token in tokens:
                self._messages_by_token[token].append(message)
        return {}

    def take_messages(self, token: str) -> list[PushMessage]:
        with self._lock:
            return list(self._messages_by_token.pop(token, []))


def install_fake(app: Flask, services: Services) -> None:
    gateway = FakePushGateway()
    services.push_gateway = gateway
    blueprint = Blueprint("dev_push", __name__)

    @blueprint.post("/dev/push/<token>/take-messages")
    def take_messages(token: str) -> Response:
        return jsonify(
            [
                {"title": message.title, "body": message.body, "data": message.data}
                for message in gateway.take_messages(token)
            ]
        )

    app.register_blueprint(blueprint)
