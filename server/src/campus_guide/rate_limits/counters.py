"""Fixed-window rate limits in PostgreSQL. A window starts at its subject's first hit."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert

from campus_guide.database import db
from campus_guide.errors import ApiError
from campus_guide.keyed_hash import compute_keyed_hash
from campus_guide.rate_limits.models import RateLimitCounter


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
    counter = RateLimitCounter
    has_expired = counter.expires_at <= current_time
    window_end = current_time + limit.window
    statement = (
        insert(counter)
        .values(key=limit.build_key(subject), hit_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[counter.key],
            set_={
                "hit_count": case((has_expired, 1), else_=counter.hit_count + 1),
                "expires_at": case((has_expired, window_end), else_=counter.expires_at),
            },
        )
        .returning(counter.hit_count, counter.expires_at)
    )
    hit_count, expires_at = db.session.execute(statement).one()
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
