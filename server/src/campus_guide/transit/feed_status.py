"""Whether a campus's vehicle positions are up to date."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import DateTime, bindparam, func, select

from campus_guide.database import db
from campus_guide.health.integration_status import IntegrationStatus
from campus_guide.transit.models import TransitFeed

MAX_FEED_AGE = timedelta(minutes=2)
CURRENT_TIME = bindparam("current_time", type_=DateTime(timezone=True))
# The age check also covers a feed that repeats an old message, and a stopped worker.
IS_FEED_DELAYED = TransitFeed.is_failing | func.coalesce(
    TransitFeed.reported_at < CURRENT_TIME - MAX_FEED_AGE, True
)
FEED_DELAYS = select(TransitFeed.campus_id, IS_FEED_DELAYED).where(
    TransitFeed.vehicle_positions_url.is_not(None)
)


def find_feed_delays(current_time: datetime) -> dict[str, bool]:
    """Return, for each campus with a realtime feed, whether that feed is delayed."""
    return dict(db.session.execute(FEED_DELAYS, {"current_time": current_time}).all())


def get_feed_status() -> IntegrationStatus:
    feed_delays = find_feed_delays(datetime.now(UTC))
    if not feed_delays:
        return "unconfigured"
    return "failing" if any(feed_delays.values()) else "ok"
