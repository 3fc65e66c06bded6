from sqlalchemy import func, select

from campus_guide.alerts.models import Alert, Delivery, DeliveryBatch
from campus_guide.alerts.schemas import DeliveryProgress, DeliveryReport
from campus_guide.database import db
from campus_guide.health.worker_status import is_worker_running


def _list_delivery_progress(alert: Alert) -> list[DeliveryProgress]:
    """Return the progress of each of the alert's deliveries, latest first."""
    recipient_count = func.coalesce(func.sum(DeliveryBatch.recipient_count), 0)
    sent_count = func.coalesce(func.sum(DeliveryBatch.sent_count), 0)
    pending_count = func.coalesce(func.sum(func.cardinality(DeliveryBatch.pending_device_ids)), 0)
    rows = db.session.execute(
        select(
            Delivery.kind,
            Delivery.created_at,
            recipient_count.label("recipient_count"),
            sent_count.label("sent_count"),
            pending_count.label("pending_count"),
            (recipient_count - sent_count - pending_count).label("failed_count"),
            func.max(DeliveryBatch.last_error).label("last_error"),
        )
        .outerjoin(DeliveryBatch)
        .where(Delivery.alert_id == alert.id)
        .group_by(Delivery.id)
        .order_by(Delivery.sequence_number.desc())
    )
    return [DeliveryProgress.model_validate(row) for row in rows]


def _find_sending_problem(*, has_gateway: bool) -> str | None:
    if not has_gateway:
        return "Nothing is being sent: PUSH_GATEWAY_URL is not set."
    if not is_worker_running():
        return "Nothing is being sent: no worker is running. Start `campus-guide worker`."
    return None


def build_delivery_report(alert: Alert, *, has_gateway: bool) -> DeliveryReport:
    latest_delivery, *earlier_deliveries = _list_delivery_progress(alert)
    warning = _find_sending_problem(has_gateway=has_gateway)
    return DeliveryReport(
        **dict(latest_delivery),
        can_send=warning is None,
        warning=warning,
        earlier_deliveries=earlier_deliveries,
    )
