"""Reads the arrivals that the worker stored.

Each stop has its own URL, so these reads miss the response cache most often. Their statements
are built once, and a read that finds arrivals runs only one.
"""

from datetime import datetime, timedelta

from sqlalchemy import Executable, bindparam, func, select
from sqlalchemy.dialects.postgresql import distinct_on

from campus_guide.database import db
from campus_guide.transit import schemas
from campus_guide.transit.feed_status import CURRENT_TIME, IS_FEED_DELAYED, find_feed_delays
from campus_guide.transit.models import Arrival, BusRoute, TransitFeed, Vehicle
from campus_guide.transit.queries import MAX_VEHICLE_AGE, FeedUnavailableError, get_bus_stop

STOP_ARRIVAL_COUNT = 3

ARRIVALS = (
    select(
        Arrival.stop_id,
        Arrival.route_id,
        Arrival.vehicle_id,
        Arrival.arrives_at,
        Arrival.departs_at,
        Vehicle.updated_at.label("predicted_at"),
        IS_FEED_DELAYED.label("is_feed_delayed"),
    )
    .join_from(Arrival, Vehicle)
    .join_from(Vehicle, TransitFeed)
    .where(Vehicle.updated_at > CURRENT_TIME - MAX_VEHICLE_AGE)
)
STOP_ARRIVALS = (
    ARRIVALS.where(
        Arrival.stop_id == bindparam("stop_id"),
        Arrival.route_id == func.coalesce(bindparam("route_id"), Arrival.route_id),
    )
    .order_by(Arrival.arrives_at, Arrival.vehicle_id)
    .limit(STOP_ARRIVAL_COUNT)
)
ROUTE_ARRIVALS = (
    ARRIVALS.where(Arrival.route_id == bindparam("route_id"))
    .ext(distinct_on(Arrival.stop_id))
    .order_by(Arrival.stop_id, Arrival.arrives_at)
)


def list_stop_arrivals(
    stop_id: str, route_id: str | None, current_time: datetime
) -> list[schemas.Arrival]:
    arrivals = _read_arrivals(STOP_ARRIVALS, current_time, stop_id=stop_id, route_id=route_id)
    if not arrivals:
        _check_feed(get_bus_stop(stop_id).campus_id, current_time)
    return arrivals


def list_route_arrivals(bus_route: BusRoute, current_time: datetime) -> list[schemas.Arrival]:
    arrivals = _read_arrivals(ROUTE_ARRIVALS, current_time, route_id=bus_route.id)
    if not arrivals:
        _check_feed(bus_route.campus_id, current_time)
    arrival_by_stop = {arrival.stop_id: arrival for arrival in arrivals}
    return [arrival_by_stop[key] for key in bus_route.stop_ids if key in arrival_by_stop]


def _check_feed(campus_id: str, current_time: datetime) -> None:
    if find_feed_delays(current_time).get(campus_id):
        raise FeedUnavailableError


def _read_arrivals(
    statement: Executable, current_time: datetime, **parameters: str | None
) -> list[schemas.Arrival]:
    rows = db.session.execute(statement, {"current_time": current_time, **parameters})
    return [
        schemas.Arrival(
            **row._asdict(),
            eta_minutes=max(round((row.arrives_at - current_time) / timedelta(minutes=1)), 0),
        )
        for row in rows
    ]
