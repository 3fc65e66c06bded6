"""Polls one realtime feed and stores its vehicles and arrivals.

A download happens before the first statement, so a slow feed holds no database connection.
"""

from dataclasses import asdict
from datetime import UTC, datetime, timedelta
from functools import lru_cache

import structlog
from pydantic import TypeAdapter
from sqlalchemy import delete, insert, select

from campus_guide.database import db
from campus_guide.integrations.http import UpstreamError
from campus_guide.integrations.vehicle_feed import VehicleFeedClient
from campus_guide.transit import realtime
from campus_guide.transit.eta import VehicleEstimate, estimate_vehicles
from campus_guide.transit.map_matching import Progress
from campus_guide.transit.models import Arrival, TransitFeed, Vehicle, qualify_id
from campus_guide.transit.timetable import Timetable

MAX_TRIP_CHANGE_AGE = timedelta(minutes=10)
PROGRESS_ADAPTER = TypeAdapter(Progress)
TRIP_CHANGES_ADAPTER = TypeAdapter(list[realtime.TripChange])

logger = structlog.get_logger()


def poll_vehicle_positions(client: VehicleFeedClient, campus_id: str, url: str) -> None:
    """A failure keeps the last vehicles, and marks the feed as failing until a poll succeeds."""
    try:
        message = realtime.parse_feed_message(client.fetch_feed(url))
        current_time = datetime.now(UTC)
        positions = realtime.read_vehicle_positions(message, current_time.timestamp())
    except (UpstreamError, realtime.InvalidFeedError) as error:
        logger.warning("vehicle_positions_poll_failed", campus_id=campus_id, reason=str(error))
        _lock_feed(campus_id).is_failing = True
        db.session.commit()
        return

    feed = _lock_feed(campus_id)
    estimates = estimate_vehicles(
        _load_timetable(campus_id, feed.imported_at),
        positions,
        _load_trip_changes(feed, current_time),
        _load_progress(campus_id),
    )
    _replace_vehicles(campus_id, estimates)
    feed.is_failing = False
    feed.reported_at = _convert_to_datetime(
        realtime.read_feed_time(message, current_time.timestamp())
    )
    db.session.commit()


def poll_trip_updates(client: VehicleFeedClient, campus_id: str, url: str) -> None:
    try:
        changes = realtime.read_trip_changes(realtime.parse_feed_message(client.fetch_feed(url)))
    except (UpstreamError, realtime.InvalidFeedError) as error:
        logger.warning("trip_updates_poll_failed", campus_id=campus_id, reason=str(error))
        return
    feed = _lock_feed(campus_id)
    feed.trip_changes = TRIP_CHANGES_ADAPTER.dump_python(changes, mode="json")
    feed.trip_changes_fetched_at = datetime.now(UTC)
    db.session.commit()


def _lock_feed(campus_id: str) -> TransitFeed:
    return db.session.get_one(TransitFeed, campus_id, with_for_update=True, populate_existing=True)


@lru_cache(maxsize=64)
def _load_timetable(campus_id: str, imported_at: datetime) -> Timetable:
    """`imported_at` is part of the cache key, so a new import takes effect without a restart."""
    statement = select(TransitFeed.timetable).filter_by(
        campus_id=campus_id, imported_at=imported_at
    )
    return TypeAdapter(Timetable).validate_python(db.session.scalars(statement).one())


def _load_trip_changes(feed: TransitFeed, current_time: datetime) -> list[realtime.TripChange]:
    fetched_at = feed.trip_changes_fetched_at
    if fetched_at is None or current_time - fetched_at > MAX_TRIP_CHANGE_AGE:
        return []
    return TRIP_CHANGES_ADAPTER.validate_python(feed.trip_changes)


def _load_progress(campus_id: str) -> dict[str, Progress]:
    rows = db.session.execute(select(Vehicle.id, Vehicle.progress).filter_by(campus_id=campus_id))
    id_prefix = qualify_id(campus_id, "")
    return {
        vehicle_id.removeprefix(id_prefix): PROGRESS_ADAPTER.validate_python(progress)
        for vehicle_id, progress in rows
        if progress
    }


def _replace_vehicles(campus_id: str, estimates: list[VehicleEstimate]) -> None:
    db.session.execute(delete(Vehicle).filter_by(campus_id=campus_id))
    vehicle_rows = [
        {
            "id": qualify_id(campus_id, estimate.position.vehicle_id),
            "campus_id": campus_id,
            "route_id": qualify_id(campus_id, estimate.route_id),
            "lng": estimate.position.point[0],
            "lat": estimate.position.point[1],
            "heading": round(estimate.heading) % 360,
            "updated_at": _convert_to_datetime(estimate.position.timestamp),
            "progress": asdict(estimate.progress) if estimate.progress else None,
        }
        for estimate in estimates
    ]
    arrival_rows = [
        {
            "vehicle_id": qualify_id(campus_id, estimate.position.vehicle_id),
            "visit_index": visit_index,
            "route_id": qualify_id(campus_id, arrival.route_id),
            "stop_id": qualify_id(campus_id, arrival.stop_id),
            "arrives_at": _convert_to_datetime(arrival.arrival_time),
            "departs_at": _convert_to_datetime(arrival.departure_time),
        }
        for estimate in estimates
        for visit_index, arrival in enumerate(estimate.arrivals)
    ]
    if vehicle_rows:
        db.session.execute(insert(Vehicle), vehicle_rows)
    if arrival_rows:
        db.session.execute(insert(Arrival), arrival_rows)


def _convert_to_datetime(timestamp: float) -> datetime:
    return datetime.fromtimestamp(int(timestamp), UTC)
