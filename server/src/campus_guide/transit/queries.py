"""Reads routes and stops, and the vehicles that the worker stored."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import undefer_group

from campus_guide.database import db
from campus_guide.errors import ApiError
from campus_guide.records import filter_by_campus, get_record
from campus_guide.transit import schemas
from campus_guide.transit.feed_status import find_feed_delays
from campus_guide.transit.models import BusRoute, BusStop, Vehicle

MAX_VEHICLE_AGE = timedelta(minutes=10)


class FeedUnavailableError(ApiError):
    """Replaces an empty list, which would claim that no bus is running."""

    def __init__(self) -> None:
        super().__init__(503, "feed_unavailable", "The bus operator's live feed is unavailable")


def list_bus_routes(campus_id: str | None) -> Sequence[BusRoute]:
    statement = filter_by_campus(select(BusRoute).options(undefer_group("paths")), campus_id)
    return db.session.scalars(statement.order_by(BusRoute.campus_id, BusRoute.sort_order)).all()


def list_bus_stops(campus_id: str | None) -> Sequence[BusStop]:
    statement = filter_by_campus(select(BusStop).order_by(BusStop.id), campus_id)
    return db.session.scalars(statement).all()


def get_bus_route(route_id: str) -> BusRoute:
    return get_record(BusRoute, route_id, "bus_route")


def get_bus_stop(stop_id: str) -> BusStop:
    return get_record(BusStop, stop_id, "bus_stop")


def list_vehicles(
    campus_id: str | None, route_id: str | None, current_time: datetime
) -> list[schemas.Vehicle]:
    feed_delays = find_feed_delays(current_time)
    statement = select(Vehicle).where(Vehicle.updated_at > current_time - MAX_VEHICLE_AGE)
    if campus_id is not None:
        statement = statement.filter_by(campus_id=campus_id)
        feed_delays = {campus_id: feed_delays.get(campus_id, False)}
    if route_id is not None:
        statement = statement.filter_by(route_id=route_id)
    vehicles = db.session.scalars(statement.order_by(Vehicle.id)).all()
    if not vehicles and any(feed_delays.values()):
        raise FeedUnavailableError
    return [
        schemas.Vehicle(
            id=vehicle.id,
            route_id=vehicle.route_id,
            lat=vehicle.lat,
            lng=vehicle.lng,
            heading=vehicle.heading,
            updated_at=vehicle.updated_at,
            is_feed_delayed=feed_delays.get(vehicle.campus_id, False),
        )
        for vehicle in vehicles
    ]
