import time

import structlog
from procrastinate import BaseRetryStrategy, JobContext, RetryDecision
from procrastinate.jobs import Job
from sqlalchemy import text

from campus_guide.alerts.batch_sending import send_batch
from campus_guide.context import get_services
from campus_guide.database import db
from campus_guide.job_queue import job_queue

MAX_RETRY_DELAY_S = 30
MAX_PAUSE_S = 10
PAUSE_POLL_INTERVAL_S = 0.5
# Longer than a pause, a gateway request and the database timeouts around them.
MAX_JOB_DURATION_S = 50

logger = structlog.get_logger()


class CappedBackoff(BaseRetryStrategy):
    """Retries every error. The job ends by itself once its delivery's deadline has passed."""

    def get_retry_decision(self, *, exception: BaseException, job: Job) -> RetryDecision:
        delay_s = min(2**job.attempts, MAX_RETRY_DELAY_S)
        logger.warning(
            "batch_retry_scheduled", job_id=job.id, delay_s=delay_s, error=repr(exception)
        )
        return RetryDecision(retry_in={"seconds": delay_s})


def _has_due_emergency_job() -> bool:
    statement = text(
        "SELECT EXISTS (SELECT FROM procrastinate_jobs WHERE queue_name = 'emergency'"
        " AND status = 'todo' AND coalesce(scheduled_at, now()) <= now())"
    )
    with db.engine.connect() as connection:
        return bool(connection.scalar(statement))


def pause_for_emergency_jobs() -> None:
    """Leave the CPU and the gateway to queued emergency batches, for MAX_PAUSE_S at most."""
    deadline = time.monotonic() + MAX_PAUSE_S
    while _has_due_emergency_job() and time.monotonic() < deadline:
        time.sleep(PAUSE_POLL_INTERVAL_S)


@job_queue.task(
    name="send_delivery_batch", queue="alerts", retry=CappedBackoff(), pass_context=True
)
def send_delivery_batch(context: JobContext, batch_id: int) -> None:
    if context.job.queue != "emergency":
        pause_for_emergency_jobs()
    send_batch(batch_id, get_services().push_gateway)


@job_queue.periodic(cron="* * * * * */10")
@job_queue.task(name="retry_overdue_batches", queue="default", queueing_lock="overdue_batches")
def retry_overdue_batches(timestamp: int) -> None:
    """Requeue batch jobs that a live worker left running because it lost its connection.

    retry_stalled_jobs misses them, since that worker's heartbeat continues.
    """
    statement = text(
        "SELECT procrastinate_retry_job_v2(job.id, now(), NULL, NULL, NULL)"
        " FROM procrastinate_jobs AS job"
        " WHERE task_name = :task_name AND status = 'doing'"
        " AND (SELECT max(at) FROM procrastinate_events WHERE job_id = job.id)"
        " < now() - make_interval(secs => :duration_s)"
    )
    db.session.execute(
        statement, {"task_name": send_delivery_batch.name, "duration_s": MAX_JOB_DURATION_S}
    )
    db.session.commit()
