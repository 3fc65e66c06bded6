from datetime import UTC, datetime

from campus_guide.database import db
from campus_guide.job_queue import job_queue
from campus_guide.rate_limits.counters import delete_expired_counters


@job_queue.periodic(cron="*/10 * * * *")
@job_queue.task(name="purge_rate_limit_counters", queueing_lock="purge_rate_limit_counters")
def purge_rate_limit_counters(timestamp: int) -> None:
    delete_expired_counters(datetime.now(UTC))
    db.session.commit()
