from sqlalchemy import select

from campus_guide.database import db
from campus_guide.geometry.locations import METERS_PER_DEGREE, measure_distance_m
from campus_guide.transit.models import BusRoute, BusStop
from campus_guide.transit.schemas import BusRouteSummary, NearestStop

MAX_STOP_COUNT = 3
MAX_STOP_DISTANCE_M = 800


def find_nearest_stops(lat: float, lng: float) -> list[NearestStop]:
    """Return the stops within MAX_STOP_DISTANCE_M in a straight line, nearest first."""
    margin = MAX_STOP_DISTANCE_M / METERS_PER_DEGREE
    stops = db.session.scalars(
        select(BusStop).where(BusStop.lat.between(lat - margin, lat + margin))
    ).all()
    distances_m = {stop.id: measure_distance_m((lng, lat), (stop.lng, stop.lat)) for stop in stops}
    nearest_stops = sorted(
        (stop for stop in stops if distances_m[stop.id] <= MAX_STOP_DISTANCE_M),
        key=lambda stop: (distances_m[stop.id], stop.id),
    )[:MAX_STOP_COUNT]
    bus_routes = db.session.scalars(
        select(BusRoute)
        .where(BusRoute.stop_ids.overlap([stop.id for stop in nearest_stops]))
        .order_by(BusRoute.sort_order)
    ).all()
    return [
        NearestStop(
            id=stop.id,
            name=stop.name,
            lat=stop.lat,
            lng=stop.lng,
            distance_m=round(distances_m[stop.id]),
            routes=[
                BusRouteSummary.model_validate(bus_route)
                for bus_route in bus_routes
                if stop.id in bus_route.stop_ids
            ],
        )
        for stop in nearest_stops
    ]
