"""Whether a campus's vehicle positions are up to date."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import select

from campus_guide.database import db
from campus_guide.health.integration_status import IntegrationStatus
from campus_guide.transit.models import TransitFeed

MAX_FEED_AGE = timedelta(minutes=2)


def find_feed_delays(current_time: datetime) -> dict[str, bool]:
    """Return, for each campus with a realtime feed, whether that feed is delayed.

    The age check also covers a feed that repeats an old message, and a stopped worker.
    """
    feeds = db.session.scalars(
        select(TransitFeed).where(TransitFeed.vehicle_positions_url.is_not(None))
    )
    return {
        feed.campus_id: feed.is_failing
        or feed.reported_at is None
        or current_time - feed.reported_at > MAX_FEED_AGE
        for feed in feeds
    }


def get_feed_status() -> IntegrationStatus:
    feed_delays = find_feed_delays(datetime.now(UTC))
    if not feed_delays:
        return "unconfigured"
    return "failing" if any(feed_delays.values()) else "ok"
