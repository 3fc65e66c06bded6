import structlog
from procrastinate import JobContext

from campus_guide.job_queue import job_queue

logger = structlog.get_logger()


@job_queue.periodic(cron="* * * * * */5")
@job_queue.task(
    name="retry_stalled_jobs", queueing_lock="retry_stalled_jobs", priority=10, pass_context=True
)
async def retry_stalled_jobs(context: JobContext, timestamp: int) -> None:
    """Put the running jobs of a dead worker back into their queues."""
    job_manager = job_queue.job_manager
    timeout_s = context.additional_context["heartbeat_timeout_s"]
    for job in await job_manager.get_stalled_jobs(seconds_since_heartbeat=timeout_s):
        logger.warning("stalled_job_retried", task_name=job.task_name, job_id=job.id)
        await job_manager.retry_job(job)
