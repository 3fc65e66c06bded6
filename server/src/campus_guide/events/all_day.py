"""Aligns an all-day event with the days of its campus."""

from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo


def expand_to_whole_days(
    start: datetime, end: datetime, timezone: str
) -> tuple[datetime, datetime]:
    """Return the midnights in timezone that enclose the days from start to the exclusive end.

    A start at midnight UTC marks dates without a time zone, which keep their calendar days.
    """
    campus_zone = ZoneInfo(timezone)
    source_zone = UTC if start.astimezone(UTC).time() == time.min else campus_zone
    first_day = start.astimezone(source_zone).date()
    last_day = max(first_day, (end - timedelta.resolution).astimezone(source_zone).date())
    return (
        datetime.combine(first_day, time.min, campus_zone),
        datetime.combine(last_day + timedelta(days=1), time.min, campus_zone),
    )
