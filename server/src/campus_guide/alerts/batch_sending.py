"""Sends one batch. No database connection is held while the gateway answers."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import any_, exists, func, select
from sqlalchemy.orm import contains_eager

from campus_guide.alerts.models import Alert, Delivery, DeliveryBatch
from campus_guide.alerts.push_message import build_push_message, get_delivery_deadline
from campus_guide.alerts.recipients import build_recipient_filter
from campus_guide.database import db
from campus_guide.devices.models import Device
from campus_guide.devices.registration import remove_push_tokens
from campus_guide.health.integration_status import record_integration_result
from campus_guide.integrations.http import UpstreamError
from campus_guide.integrations.push_gateway import (
    REQUEST_TIMEOUT_S,
    Platform,
    PushFailure,
    PushGateway,
    PushMessage,
)

MAX_IN_FLIGHT_DURATION = timedelta(seconds=REQUEST_TIMEOUT_S + 5)


class BatchIncompleteError(Exception):
    """The batch still has pending recipients, so its job must run again."""


@dataclass(frozen=True)
class Attempt:
    message: PushMessage
    platform: Platform
    device_ids_by_token: dict[str, int]


def _load_batch(batch_id: int) -> DeliveryBatch | None:
    # The shared lock orders this transaction with a concurrent update of the alert: either the
    # batch sees that it is superseded, or the next delivery sees that the batch is in flight.
    return db.session.scalar(
        select(DeliveryBatch)
        .join(DeliveryBatch.delivery)
        .join(Delivery.alert)
        .options(
            contains_eager(DeliveryBatch.delivery)
            .contains_eager(Delivery.alert)
            .joinedload(Alert.campus)
        )
        .where(DeliveryBatch.id == batch_id)
        .with_for_update(read=True, of=Alert)
    )


def _is_obsolete(delivery: Delivery) -> bool:
    alert = delivery.alert
    return (
        delivery.sequence_number < alert.delivery_count
        or (alert.status == "cancelled" and delivery.kind != "all_clear")
        or get_delivery_deadline(delivery) <= datetime.now(UTC)
    )


def _has_predecessor_in_flight(batch: DeliveryBatch) -> bool:
    """Tell whether an earlier message could still arrive after this one, and replace it."""
    if batch.delivery.sequence_number == 1:
        return False
    predecessor_exists = exists().where(
        DeliveryBatch.delivery_id == Delivery.id,
        Delivery.alert_id == batch.delivery.alert_id,
        Delivery.sequence_number < batch.delivery.sequence_number,
        DeliveryBatch.in_flight_until > func.now(),
        DeliveryBatch.platform == batch.platform,
        DeliveryBatch.first_device_id <= batch.last_device_id,
        DeliveryBatch.last_device_id >= batch.first_device_id,
    )
    return bool(db.session.scalar(select(predecessor_exists)))


def _find_pending_tokens(batch: DeliveryBatch) -> dict[str, int]:
    """Map each current token to its device id, without devices that are no longer recipients."""
    # Decoding one JSON value takes less CPU than building a row for each device.
    device_ids_by_token: dict[str, int] | None = db.session.scalar(
        select(func.json_object_agg(Device.push_token, Device.id))
        .select_from(Device)
        .join(DeliveryBatch, Device.id == any_(DeliveryBatch.pending_device_ids))
        .where(DeliveryBatch.id == batch.id, build_recipient_filter(batch.delivery))
    )
    return device_ids_by_token or {}


def _begin_attempt(batch_id: int) -> Attempt | None:
    """Mark the batch as in flight, or finish it and return None when nothing is left to send."""
    batch = _load_batch(batch_id)
    if batch is None:
        return None
    device_ids_by_token = {} if _is_obsolete(batch.delivery) else _find_pending_tokens(batch)
    if not device_ids_by_token:
        batch.pending_device_ids = []
        return None
    if _has_predecessor_in_flight(batch):
        raise BatchIncompleteError("an earlier message to these devices is in flight")
    batch.in_flight_until = func.now() + MAX_IN_FLIGHT_DURATION
    message = build_push_message(batch.delivery)
    return Attempt(message, Platform(batch.platform), device_ids_by_token)


def _finish_attempt(
    batch_id: int, attempt: Attempt, failures: dict[str, PushFailure], error: str | None
) -> None:
    batch = db.session.get_one(DeliveryBatch, batch_id, with_for_update=True)
    # Only devices that are still pending count, in case a second run of the job recorded some.
    pending_ids = set(batch.pending_device_ids)
    failures_by_device_id = {
        device_id: failures.get(token)
        for token, device_id in attempt.device_ids_by_token.items()
        if device_id in pending_ids
    }
    batch.sent_count += sum(failure is None for failure in failures_by_device_id.values())
    batch.pending_device_ids = [
        device_id
        for device_id, failure in failures_by_device_id.items()
        if failure is PushFailure.TRANSIENT
    ]
    batch.in_flight_until = None
    batch.last_error = error
    remove_push_tokens(
        [token for token, failure in failures.items() if failure is PushFailure.UNREGISTERED]
    )
    record_integration_result("push", is_successful=error is None)


def _call_gateway(
    gateway: PushGateway | None, attempt: Attempt
) -> tuple[dict[str, PushFailure], str | None]:
    """Return the failures by token, and a description of the error if a retry is needed."""
    tokens = list(attempt.device_ids_by_token)
    if gateway is None:
        return dict.fromkeys(tokens, PushFailure.TRANSIENT), "PUSH_GATEWAY_URL is not set"
    try:
        failures = gateway.send_message(attempt.message, attempt.platform, tokens)
    except UpstreamError as error:
        return dict.fromkeys(tokens, PushFailure.TRANSIENT), f"push gateway: {error}"
    if PushFailure.TRANSIENT in failures.values():
        return failures, f"some {attempt.platform} tokens failed; see the gateway's error log"
    return failures, None


def send_batch(batch_id: int, gateway: PushGateway | None) -> None:
    """Send to the batch's pending devices and commit the result.

    Raises BatchIncompleteError when some of them need another attempt.
    """
    attempt = _begin_attempt(batch_id)
    db.session.commit()
    if attempt is None:
        return
    failures, error = _call_gateway(gateway, attempt)
    _finish_attempt(batch_id, attempt, failures, error)
    db.session.commit()
    if error:
        raise BatchIncompleteError(error)
