"""Helpers that run the estimator on the feed in transit_feeds.py."""

from collections.abc import Sequence
from pathlib import Path

from campus_guide.transit.eta import VehicleEstimate, estimate_vehicles
from campus_guide.transit.gtfs.reader import read_gtfs_feed
from campus_guide.transit.realtime import TripChange, VehiclePosition
from campus_guide.transit.timetable import Timetable
from tests.support.transit_feeds import (
    convert_to_coordinate,
    convert_to_timestamp,
    write_gtfs_archive,
)


def build_timetable(directory: Path, **tables: str | None) -> Timetable:
    return read_gtfs_feed(write_gtfs_archive(directory, "", **tables)).timetable


def build_position(
    local_time: str,
    east_m: float,
    north_m: float,
    trip_id: str | None = "first",
    route_id: str | None = None,
    bearing: float | None = None,
    local_date: str = "2027-03-01",
) -> VehiclePosition:
    return VehiclePosition(
        vehicle_id="bus-1",
        route_id=route_id,
        trip_id=trip_id,
        start_time=None,
        point=convert_to_coordinate(east_m, north_m),
        bearing=bearing,
        timestamp=convert_to_timestamp(local_time, local_date),
    )


def replay_positions(
    timetable: Timetable, *positions: VehiclePosition, changes: Sequence[TripChange] = ()
) -> VehicleEstimate:
    """Feed the positions of one bus in order, and return the last estimate."""
    progress = {}
    for position in positions:
        (estimate,) = estimate_vehicles(timetable, [position], list(changes), progress)
        progress = {position.vehicle_id: estimate.progress} if estimate.progress else {}
    return estimate


def list_etas_s(estimate: VehicleEstimate, stop_id: str) -> list[int]:
    return [
        round(arrival.arrival_time - estimate.position.timestamp)
        for arrival in estimate.arrivals
        if arrival.stop_id == stop_id
    ]


def list_stop_ids(estimate: VehicleEstimate) -> str:
    return " ".join(arrival.stop_id for arrival in estimate.arrivals)
