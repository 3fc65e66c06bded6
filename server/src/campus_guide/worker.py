"""Runs every job queue until SIGINT or SIGTERM, and reconnects after a database failure."""

import asyncio
import signal
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Any

import psycopg
import structlog
from flask import Flask
from procrastinate.exceptions import ConnectorException
from psycopg_pool import AsyncConnectionPool

from campus_guide.config import Config
from campus_guide.database import POOL_TIMEOUT_S, build_connection_options
from campus_guide.job_queue import THREAD_COUNT_BY_QUEUE, job_queue

RECONNECT_DELAY_S = 1
POLL_INTERVAL_S = 1

logger = structlog.get_logger()


async def _serve_queue(app: Flask, queue_name: str, stop_event: asyncio.Event) -> None:
    def run_in_app_context(call_next: Callable[[], Any], *_arguments: object) -> Any:
        # A new context gives each job its own db.session.
        with app.app_context():
            return call_next()

    heartbeat_timeout_s = app.extensions["config"].worker_heartbeat_timeout_s
    while not stop_event.is_set():
        try:
            await job_queue.run_worker_async(
                name=queue_name,
                queues=[queue_name],
                concurrency=THREAD_COUNT_BY_QUEUE[queue_name],
                task_middleware=[run_in_app_context],
                delete_jobs="always",
                fetch_job_polling_interval=POLL_INTERVAL_S,
                update_heartbeat_interval=heartbeat_timeout_s / 4,
                stalled_worker_timeout=heartbeat_timeout_s,
                additional_context={"heartbeat_timeout_s": heartbeat_timeout_s},
                install_signal_handlers=False,
            )
        except (ConnectorException, psycopg.Error) as error:
            cause = error.__cause__ or error
            logger.warning("queue_disconnected", queue=queue_name, error_type=type(cause).__name__)
        await asyncio.sleep(RECONNECT_DELAY_S)


def _create_connection_pool(config: Config) -> AsyncConnectionPool:
    return AsyncConnectionPool(
        config.database_url,
        kwargs=build_connection_options(config),
        min_size=2,
        max_size=6,
        timeout=POOL_TIMEOUT_S,
        # Bounds the pool's exponential backoff; the next checkout starts a new attempt.
        reconnect_timeout=POOL_TIMEOUT_S,
        check=AsyncConnectionPool.check_connection,
        open=False,
    )


async def _serve_queues(app: Flask) -> None:
    loop = asyncio.get_running_loop()
    # Synchronous jobs run in the default executor, whose default size is below their total.
    loop.set_default_executor(ThreadPoolExecutor(sum(THREAD_COUNT_BY_QUEUE.values()) + 4))
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        loop.add_signal_handler(signal_number, stop_event.set)

    async with (
        _create_connection_pool(app.extensions["config"]) as pool,
        job_queue.open_async(pool),
        asyncio.TaskGroup() as task_group,
    ):
        tasks = [
            task_group.create_task(_serve_queue(app, queue_name, stop_event))
            for queue_name in THREAD_COUNT_BY_QUEUE
        ]
        logger.info("worker_started")
        await stop_event.wait()
        # A cancelled procrastinate worker finishes its running jobs before it returns.
        for task in tasks:
            task.cancel()
    logger.info("worker_stopped")


def run_worker(app: Flask) -> None:
    asyncio.run(_serve_queues(app))
