"""Builds the notification of a delivery."""

import hashlib
from datetime import datetime, timedelta

from campus_guide.alerts.models import Delivery
from campus_guide.alerts.payload_text import truncate_text
from campus_guide.integrations.push_gateway import PushMessage

MAX_DELIVERY_DURATION = timedelta(hours=24)
DEFAULT_ALL_CLEAR_MESSAGE = "This emergency alert has been cancelled."

# The title and body each appear twice in the 4 KB payload: as displayed text and in the data.
MAX_TITLE_BYTES = 250
MAX_BODY_BYTES = 1000
MAX_CAMPUS_NAME_BYTES = 80
MAX_CATEGORY_BYTES = 200


def get_delivery_deadline(delivery: Delivery) -> datetime:
    """Return the time after which neither this server nor APNs and FCM try to deliver."""
    deadline = delivery.created_at + MAX_DELIVERY_DURATION
    expires_at = delivery.alert.expires_at
    if delivery.kind == "all_clear" or expires_at is None:
        return deadline
    return min(deadline, expires_at)


def build_push_message(delivery: Delivery) -> PushMessage:
    alert = delivery.alert
    is_all_clear = delivery.kind == "all_clear"
    if is_all_clear:
        title_prefix = "All clear: "
        full_body = alert.cancellation_message or DEFAULT_ALL_CLEAR_MESSAGE
    else:
        title_prefix = "Emergency: " if alert.severity == "emergency" else ""
        full_body = alert.body
    title = truncate_text(alert.title, MAX_TITLE_BYTES)
    body = truncate_text(full_body, MAX_BODY_BYTES)
    campus_name = truncate_text(
        alert.campus.name if alert.campus else "All campuses", MAX_CAMPUS_NAME_BYTES
    )
    return PushMessage(
        title=title_prefix + title,
        body=f"{campus_name}: {body}" if body else campus_name,
        # Android gives the app only the data of a tapped notification, so the text is repeated.
        data={
            "alertId": alert.id,
            "campusId": alert.campus_id,
            "severity": alert.severity,
            "category": truncate_text(alert.category, MAX_CATEGORY_BYTES),
            "title": title,
            "body": body,
            "status": "cancelled" if is_all_clear else "active",
            "issuedAt": alert.issued_at.isoformat(),
            "updatedAt": alert.updated_at.isoformat(),
            "expiresAt": alert.expires_at.isoformat() if alert.expires_at else None,
        },
        # A hash, because APNs allows 64 bytes and an alert's id may be longer.
        collapse_id=hashlib.sha256(alert.id.encode()).hexdigest()[:32],
        expires_at=get_delivery_deadline(delivery),
        is_emergency=is_all_clear or alert.severity == "emergency",
    )
