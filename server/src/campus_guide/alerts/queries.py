from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from sqlalchemy import func, or_, select

from campus_guide.alerts.models import Alert
from campus_guide.database import db
from campus_guide.errors import NotFoundError

HISTORY_DURATION = timedelta(days=30)


def list_recent_alerts() -> Sequence[Alert]:
    """Return the alerts that are active or ended within HISTORY_DURATION, newest first."""
    end_time = func.least(Alert.cancelled_at, Alert.expires_at)
    return db.session.scalars(
        select(Alert)
        .where(or_(end_time.is_(None), end_time >= datetime.now(UTC) - HISTORY_DURATION))
        .order_by(Alert.issued_at.desc(), Alert.id)
    ).all()


def get_alert(alert_id: str, *, is_for_update: bool = False) -> Alert:
    alert = db.session.get(Alert, alert_id, with_for_update=is_for_update)
    if alert is None:
        raise NotFoundError("alert", alert_id)
    return alert
