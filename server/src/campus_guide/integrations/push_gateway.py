"""The push gateway interface and its client for gorush (appleboy/gorush)."""

import math
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from enum import Enum, StrEnum, auto
from typing import Any, Protocol

import httpx
from pydantic import BaseModel, ValidationError

from campus_guide.integrations.http import UpstreamError, fetch_bytes

REQUEST_TIMEOUT_S = 20
# A response repeats the token and the message for each failure.
MAX_RESPONSE_BYTES = 4 * 1024 * 1024
# Keeps a connection open for each of the worker's sending threads.
CONNECTION_LIMITS = httpx.Limits(max_keepalive_connections=40)

# These ids must match the channels that the app creates in services/pushService.js.
ANDROID_EMERGENCY_CHANNEL_ID = "emergencies"
ANDROID_DEFAULT_CHANNEL_ID = "alerts"

UNREGISTERED_TOKEN_ERRORS = (
    "Unregistered",
    "ExpiredToken",
    "NotRegistered",
    "Requested entity was not found",
)
# A credential or sandbox mismatch also causes these, so they do not prove that a token is dead.
REJECTED_TOKEN_ERRORS = (
    "BadDeviceToken",
    "DeviceTokenNotForTopic",
    "not a valid FCM registration token",
    "SenderId mismatch",
)


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


# FCM refuses more than 500 tokens. APNs has no limit, and fewer requests cost the worker less CPU.
BATCH_SIZE_BY_PLATFORM = {Platform.IOS: 1000, Platform.ANDROID: 500}


class PushFailure(Enum):
    """Why a token was not sent to."""

    TRANSIENT = auto()
    REJECTED = auto()
    UNREGISTERED = auto()


@dataclass(frozen=True)
class PushMessage:
    title: str
    body: str
    data: Mapping[str, str | None]
    collapse_id: str
    expires_at: datetime
    is_emergency: bool


class PushGateway(Protocol):
    def send_message(
        self, message: PushMessage, platform: Platform, tokens: Sequence[str]
    ) -> dict[str, PushFailure]:
        """Send message to one batch (see BATCH_SIZE_BY_PLATFORM) and return failures by token.

        Raises UpstreamError when the outcome of the individual tokens is unknown.
        """
        ...


class GorushLogEntry(BaseModel):
    token: str
    error: str


class GorushResponse(BaseModel):
    counts: int
    logs: list[GorushLogEntry] | None


def classify_error(error: str) -> PushFailure:
    """Classify an APNs or FCM error text. Unknown errors are transient, so they are retried."""
    if any(text in error for text in UNREGISTERED_TOKEN_ERRORS):
        return PushFailure.UNREGISTERED
    if any(text in error for text in REJECTED_TOKEN_ERRORS):
        return PushFailure.REJECTED
    return PushFailure.TRANSIENT


def build_ios_fields(message: PushMessage, ios_bundle_id: str) -> dict[str, Any]:
    return {
        "platform": 1,
        # expo-notifications reads custom data from the "body" key.
        "data": {"body": message.data},
        "topic": ios_bundle_id,
        "push_type": "alert",
        "expiration": math.ceil(message.expires_at.timestamp()),
        "collapse_id": message.collapse_id,
        "interruption_level": "time-sensitive" if message.is_emergency else "active",
    }


def build_android_fields(message: PushMessage) -> dict[str, Any]:
    """Build the FCM fields. They exclude "topic", which would broadcast the message."""
    ttl_s = max(0, math.ceil((message.expires_at - datetime.now(UTC)).total_seconds()))
    channel_id = (
        ANDROID_EMERGENCY_CHANNEL_ID if message.is_emergency else ANDROID_DEFAULT_CHANNEL_ID
    )
    return {
        "platform": 2,
        # In the foreground expo-notifications shows the message, and reads its tag from data.
        "data": {"body": message.data, "tag": message.collapse_id},
        "android": {
            "priority": "high",
            "ttl": f"{ttl_s}s",
            "notification": {"channel_id": channel_id, "tag": message.collapse_id},
        },
    }


class GorushPushGateway:
    """Needs a gateway with core.sync true and log.hide_token false, or it reports no failures."""

    def __init__(
        self, base_url: str, ios_bundle_id: str, timeout_s: float = REQUEST_TIMEOUT_S
    ) -> None:
        self._client = httpx.Client(base_url=base_url, limits=CONNECTION_LIMITS)
        self._ios_bundle_id = ios_bundle_id
        self._timeout_s = timeout_s

    def send_message(
        self, message: PushMessage, platform: Platform, tokens: Sequence[str]
    ) -> dict[str, PushFailure]:
        response = self._post_notification(self._build_notification(message, platform, tokens))
        if response.counts != len(tokens):
            raise UpstreamError(
                f"the gateway accepted {response.counts} of {len(tokens)} {platform} tokens; "
                f"check that {platform}.enabled is true"
            )
        failures = {}
        for entry in response.logs or []:
            failure = classify_error(entry.error)
            if entry.token in tokens:
                failures[entry.token] = failure
            elif not entry.token or failure is PushFailure.TRANSIENT:
                raise UpstreamError(f"the gateway reported {entry.error!r} with no usable token")
        return failures

    def _post_notification(self, notification: dict[str, Any]) -> GorushResponse:
        content = fetch_bytes(
            self._client,
            "POST",
            "api/push",
            json={"notifications": [notification]},
            timeout_s=self._timeout_s,
            max_size_bytes=MAX_RESPONSE_BYTES,
        )
        try:
            return GorushResponse.model_validate_json(content)
        except ValidationError:
            raise UpstreamError("the response is not a gorush result") from None

    def _build_notification(
        self, message: PushMessage, platform: Platform, tokens: Sequence[str]
    ) -> dict[str, Any]:
        notification = {
            "tokens": tokens,
            "title": message.title,
            "message": message.body,
            "priority": "high",
            "sound": "default",
        }
        if platform is Platform.IOS:
            return notification | build_ios_fields(message, self._ios_bundle_id)
        return notification | build_android_fields(message)
