"""Decides which devices a delivery goes to."""

from sqlalchemy import ColumnElement, case, func, insert, literal, select, text, true

from campus_guide.alerts.models import Delivery, DeliveryBatch
from campus_guide.database import db
from campus_guide.devices.models import Device
from campus_guide.integrations.push_gateway import BATCH_SIZE_BY_PLATFORM


def build_recipient_filter(delivery: Delivery) -> ColumnElement[bool]:
    alert = delivery.alert
    if delivery.kind == "all_clear" or alert.severity == "emergency":
        return true()
    subscription: dict[str, object] = {"categories": [alert.category]}
    if alert.campus_id is not None:
        subscription["campusId"] = alert.campus_id
    return Device.subscriptions.contains([subscription])


def create_batches(delivery: Delivery) -> list[int]:
    """Divide the recipients into batches of one platform, and return the ids of the batches.

    The device ids stay in PostgreSQL, so memory use does not grow with their number.
    """
    row_number = func.row_number().over(partition_by=Device.platform, order_by=Device.id)
    batch_size = case(
        *((Device.platform == name.value, size) for name, size in BATCH_SIZE_BY_PLATFORM.items())
    )
    recipients = (
        select(
            Device.id,
            Device.platform,
            ((row_number - 1) // batch_size).label("batch_index"),
        )
        .where(build_recipient_filter(delivery))
        .subquery()
    )
    columns = {
        "delivery_id": literal(delivery.id),
        "platform": recipients.c.platform,
        "first_device_id": func.min(recipients.c.id),
        "last_device_id": func.max(recipients.c.id),
        "pending_device_ids": func.array_agg(recipients.c.id),
        "recipient_count": func.count(),
    }
    batches = (
        select(*columns.values())
        .group_by(recipients.c.platform, recipients.c.batch_index)
        .order_by(columns["first_device_id"])
    )
    # On an overloaded database, a slow emergency is better than a refused one.
    db.session.execute(text("SET LOCAL statement_timeout = '60s'"))
    statement = insert(DeliveryBatch).from_select(list(columns), batches)
    return list(db.session.scalars(statement.returning(DeliveryBatch.id)))
