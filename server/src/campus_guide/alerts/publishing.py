"""Publishes, updates and cancels alerts. Delivery jobs join the caller's transaction."""

from datetime import UTC, datetime

from procrastinate.types import JSONDict
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from campus_guide.alerts.categories import RANK_BY_SEVERITY
from campus_guide.alerts.jobs import send_delivery_batch
from campus_guide.alerts.models import Alert, Delivery, DeliveryKind
from campus_guide.alerts.queries import get_alert
from campus_guide.alerts.recipients import create_batches
from campus_guide.alerts.schemas import AlertInput
from campus_guide.campuses.queries import check_campus_id
from campus_guide.database import db
from campus_guide.errors import ApiError, InvalidInputError
from campus_guide.job_queue import configure_in_transaction

JOB_OPTIONS_BY_KIND: dict[DeliveryKind, dict[str, object]] = {
    "emergency": {"queue": "emergency", "priority": 1},
    "all_clear": {"queue": "emergency", "priority": 0},
    "advisory": {"queue": "alerts", "priority": 1},
    "info": {"queue": "alerts", "priority": 0},
}


def _start_delivery(alert: Alert, kind: DeliveryKind) -> None:
    alert.delivery_count += 1
    delivery = Delivery(
        alert=alert, sequence_number=alert.delivery_count, kind=kind, created_at=alert.updated_at
    )
    db.session.add(delivery)
    db.session.flush()
    job_arguments: list[JSONDict] = [
        {"batch_id": batch_id} for batch_id in create_batches(delivery)
    ]
    if job_arguments:
        deferrer = configure_in_transaction(send_delivery_batch, **JOB_OPTIONS_BY_KIND[kind])
        deferrer.batch_defer(*job_arguments)


def _insert_alert(alert_id: str, alert_input: AlertInput) -> Alert | None:
    """Return the new alert, or None when alert_id exists, also through a concurrent request."""
    current_time = datetime.now(UTC)
    return db.session.scalar(
        insert(Alert)
        .values(
            id=alert_id,
            issued_at=current_time,
            updated_at=current_time,
            **alert_input.model_dump(by_alias=False),
        )
        .on_conflict_do_nothing()
        .returning(Alert)
    )


def _is_notifiable_change(alert: Alert, alert_input: AlertInput) -> bool:
    is_escalation = RANK_BY_SEVERITY[alert_input.severity] > RANK_BY_SEVERITY[alert.severity]
    # The campus counts as text because the notification names it.
    has_new_text = any(
        getattr(alert_input, name) != getattr(alert, name)
        for name in ("title", "body", "campus_id")
    )
    is_reactivation = alert.status == "expired"
    return (
        is_escalation or is_reactivation or (alert_input.severity == "emergency" and has_new_text)
    )


def _update_alert(alert: Alert, alert_input: AlertInput) -> None:
    if alert.status == "cancelled":
        message = f"The alert {alert.id!r} is cancelled; publish a new alert under another id"
        raise ApiError(409, "alert_cancelled", message)
    is_notifiable = _is_notifiable_change(alert, alert_input)
    for name, value in alert_input:
        setattr(alert, name, value)
    if not db.session.is_modified(alert):
        return
    alert.updated_at = datetime.now(UTC)
    if is_notifiable and alert.status == "active":
        _start_delivery(alert, alert.severity)


def publish_alert(alert_id: str, alert_input: AlertInput) -> Alert:
    """Create or update an alert. Repeating a request changes and sends nothing."""
    check_campus_id(alert_input.campus_id)
    if new_alert := _insert_alert(alert_id, alert_input):
        if new_alert.status == "expired":
            reason = f"must be in the future for a new alert, got {alert_input.expires_at}"
            raise InvalidInputError("expiresAt", reason)
        _start_delivery(new_alert, new_alert.severity)
        return new_alert
    alert = get_alert(alert_id, is_for_update=True)
    _update_alert(alert, alert_input)
    return alert


def cancel_alert(alert_id: str, message: str | None) -> Alert:
    """Cancel an alert once. If it was ever sent as an emergency, send the all-clear."""
    alert = get_alert(alert_id, is_for_update=True)
    if alert.status == "cancelled":
        return alert
    alert.cancelled_at = alert.updated_at = datetime.now(UTC)
    alert.cancellation_message = message or None
    if db.session.scalar(select(Delivery.id).filter_by(alert_id=alert_id, kind="emergency")):
        _start_delivery(alert, "all_clear")
    return alert
