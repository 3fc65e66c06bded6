"""Each realtime URL is polled by a job of its own, so that one feed cannot delay another."""

from collections.abc import Callable
from contextlib import suppress
from threading import Lock
from typing import Any

from procrastinate.exceptions import AlreadyEnqueued
from procrastinate.tasks import Task
from sqlalchemy import select

from campus_guide.context import get_services
from campus_guide.database import db
from campus_guide.integrations.vehicle_feed import VehicleFeedClient
from campus_guide.job_queue import configure_in_transaction, job_queue
from campus_guide.transit import polling
from campus_guide.transit.models import TransitFeed

PollFunction = Callable[[VehicleFeedClient, str, str], None]

_poll_locks: dict[tuple[PollFunction, str], Lock] = {}


@job_queue.periodic(cron="* * * * * */5")
@job_queue.task(name="enqueue_feed_polls", queueing_lock="enqueue_feed_polls")
def enqueue_feed_polls(timestamp: int) -> None:
    for feed in db.session.scalars(select(TransitFeed)).all():
        if feed.vehicle_positions_url:
            # When threads are short, a feed that answers goes before one that may hang.
            _enqueue_poll(poll_vehicle_positions, feed.campus_id, priority=int(not feed.is_failing))
        if feed.trip_updates_url:
            _enqueue_poll(poll_trip_updates, feed.campus_id, priority=0)
    db.session.commit()


# The jobs look up their URL because it may hold an API key, and job arguments are logged.
@job_queue.task(name="poll_vehicle_positions", queue="transit")
def poll_vehicle_positions(campus_id: str) -> None:
    _run_poll(
        polling.poll_vehicle_positions, campus_id, _read_feed(campus_id).vehicle_positions_url
    )


@job_queue.task(name="poll_trip_updates", queue="transit")
def poll_trip_updates(campus_id: str) -> None:
    _run_poll(polling.poll_trip_updates, campus_id, _read_feed(campus_id).trip_updates_url)


def _enqueue_poll(task: Task[..., Any, ...], campus_id: str, priority: int) -> None:
    """Enqueue `task` unless the previous poll of the same feed is still waiting."""
    with suppress(AlreadyEnqueued), db.session.begin_nested():
        deferrer = configure_in_transaction(
            task, queueing_lock=f"{task.name}:{campus_id}", priority=priority
        )
        deferrer.defer(campus_id=campus_id)


def _run_poll(poll: PollFunction, campus_id: str, url: str | None) -> None:
    """Skip the poll while the previous one runs, as a name lookup can outlast the timeout."""
    client = get_services().vehicle_feed_client
    lock = _poll_locks.setdefault((poll, campus_id), Lock())
    if client and url and lock.acquire(blocking=False):
        try:
            poll(client, campus_id, url)
        finally:
            lock.release()


def _read_feed(campus_id: str) -> TransitFeed:
    feed = db.session.get_one(TransitFeed, campus_id)
    db.session.commit()  # Releases the connection for the duration of the download.
    return feed
