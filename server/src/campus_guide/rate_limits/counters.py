"""Fixed-window rate limits in PostgreSQL. A window starts at its subject's first hit."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import delete, text, update

from campus_guide.credentials import compute_keyed_hash
from campus_guide.database import db
from campus_guide.errors import ApiError
from campus_guide.rate_limits.models import RateLimitCounter

INCREMENT_COUNTER = text("""
    INSERT INTO rate_limit_counters AS counter (key, hit_count, expires_at)
    VALUES (:key, 1, :window_end)
    ON CONFLICT (key) DO UPDATE SET
        hit_count = CASE WHEN counter.expires_at > :current_time
            THEN counter.hit_count + 1 ELSE 1 END,
        expires_at = CASE WHEN counter.expires_at > :current_time
            THEN counter.expires_at ELSE :window_end END
    RETURNING hit_count, expires_at
""")


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_hit_count: int
    window: timedelta

    def build_key(self, subject: str) -> bytes:
        return compute_keyed_hash(f"{self.name}:{subject}")


class RateLimitedError(ApiError):
    def __init__(self, retry_after_s: int) -> None:
        super().__init__(
            429,
            "rate_limited",
            f"Too many requests; retry in {retry_after_s} s",
            {"retryAfterS": retry_after_s},
            {"Retry-After": str(retry_after_s)},
        )


def record_hit(limit: RateLimit, subject: str, current_time: datetime) -> None:
    """Count a hit in the caller's transaction, or raise RateLimitedError above the limit.

    The counter's row stays locked until that transaction ends, which serializes subject's hits.
    """
    parameters = {
        "key": limit.build_key(subject),
        "current_time": current_time,
        "window_end": current_time + limit.window,
    }
    hit_count, expires_at = db.session.execute(INCREMENT_COUNTER, parameters).one()
    if hit_count > limit.max_hit_count:
        raise RateLimitedError(math.ceil((expires_at - current_time).total_seconds()))


def revert_hit(limit: RateLimit, subject: str) -> None:
    db.session.execute(
        update(RateLimitCounter)
        .filter_by(key=limit.build_key(subject))
        .values(hit_count=RateLimitCounter.hit_count - 1)
    )


def delete_expired_counters(current_time: datetime) -> None:
    db.session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= current_time))
