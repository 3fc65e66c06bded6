"""The PostgreSQL job queue. Features define tasks in their jobs.py with `@job_queue.task`."""

from typing import Any

import procrastinate
from procrastinate.jobs import JobDeferrer
from procrastinate.tasks import Task

from campus_guide.database import get_driver_connection

THREAD_COUNT_BY_QUEUE = {"emergency": 32, "alerts": 8, "mail": 8, "transit": 8, "default": 4}
"""Each queue has its own threads, so a hanging external server stalls only its own queue."""

# Only the worker opens a connector; other processes enqueue through db.session.
job_queue = procrastinate.App(connector=procrastinate.PsycopgConnector())


def configure_in_transaction(task: Task[..., Any, ...], **options: Any) -> JobDeferrer:
    """Return a deferrer whose `defer` and `batch_defer` commit or roll back with db.session."""
    return task.configure(connection=get_driver_connection(), **options)
