"""The arrival model: drive to each stop, wait for its scheduled departure if early, then dwell."""

from collections.abc import Mapping
from dataclasses import dataclass

from campus_guide.geometry.locations import measure_distance_m
from campus_guide.transit.itinerary import CIRCUITY_FACTOR, build_itinerary
from campus_guide.transit.map_matching import Progress, match_position
from campus_guide.transit.realtime import TripChange, VehiclePosition
from campus_guide.transit.timetable import Timetable, Trip

# Mean speed between stops on campus streets, including traffic lights and crossings.
STREET_SPEED_MPS = 4.5
# Time lost at a stop to braking, boarding and pulling out.
DWELL_TIME_S = 25.0
# A bus this near to a stop is at the stop.
STOP_RADIUS_M = 40.0
MAX_HORIZON_S = 3600


@dataclass(frozen=True)
class ArrivalEstimate:
    route_id: str
    stop_id: str
    arrival_time: float
    departure_time: float


@dataclass(frozen=True)
class VehicleEstimate:
    """`progress` is None, and `arrivals` empty, for a bus that has left its route."""

    position: VehiclePosition
    route_id: str
    heading: float
    progress: Progress | None
    arrivals: list[ArrivalEstimate]


def estimate_vehicles(
    timetable: Timetable,
    positions: list[VehiclePosition],
    changes: list[TripChange],
    previous_progress: Mapping[str, Progress],
) -> list[VehicleEstimate]:
    """Estimate one feed update. Vehicles on no known trip or route are omitted."""
    estimates = []
    for position in positions:
        trip = timetable.trips.get(position.trip_id or "")
        route_id = timetable.patterns[trip.pattern_index].route_id if trip else position.route_id
        if route_id is None or route_id not in timetable.pattern_indexes_by_route:
            continue
        previous = previous_progress.get(position.vehicle_id)
        progress = match_position(timetable, route_id, position, previous)
        estimates.append(
            VehicleEstimate(
                position=position,
                route_id=route_id,
                heading=_resolve_heading(timetable, position, progress),
                progress=progress,
                arrivals=estimate_arrivals(timetable, position, progress, changes)
                if progress
                else [],
            )
        )
    return estimates


def estimate_arrivals(
    timetable: Timetable, position: VehiclePosition, progress: Progress, changes: list[TripChange]
) -> list[ArrivalEstimate]:
    # A bus that is off its path has driven away from the stop where it was last matched.
    is_departing = not progress.is_on_path and progress.distance_m >= 0
    min_distance_m = progress.distance_m + (STOP_RADIUS_M if is_departing else -STOP_RADIUS_M)
    visits = [
        visit
        for visit in build_itinerary(timetable, position, progress, changes)
        if visit.distance_m >= min_distance_m and not visit.is_skipped
    ]
    if not visits:
        return []

    distance_m = progress.distance_m
    if not progress.is_on_path:
        detour_m = measure_distance_m(position.point, visits[0].point) * CIRCUITY_FACTOR
        distance_m = visits[0].distance_m - detour_m
    is_at_stop = visits[0].distance_m - distance_m <= STOP_RADIUS_M
    if is_at_stop and visits[0].is_terminus:
        visits[1:] = [visit for visit in visits[1:] if visit.stop_id != visits[0].stop_id]

    speed_mps = _estimate_speed_mps(timetable, timetable.trips.get(position.trip_id or ""))
    departure_time = position.timestamp
    arrivals = []
    for visit in visits:
        arrival_time = departure_time + max(visit.distance_m - distance_m, 0) / speed_mps
        if arrival_time > position.timestamp + MAX_HORIZON_S:
            break
        departure_time = max(arrival_time, visit.earliest_departure or 0) + DWELL_TIME_S
        distance_m = max(distance_m, visit.distance_m)
        arrivals.append(
            ArrivalEstimate(visit.route_id, visit.stop_id, arrival_time, departure_time)
        )
    return arrivals


def _estimate_speed_mps(timetable: Timetable, trip: Trip | None) -> float:
    """Use street speed, unless the schedule shows a faster trip, such as one on a highway."""
    if trip is None:
        return STREET_SPEED_MPS
    length_m = timetable.patterns[trip.pattern_index].stop_distances_m[-1]
    duration_s = trip.end_time_s - trip.start_time_s
    return max(STREET_SPEED_MPS, length_m / duration_s) if duration_s > 0 else STREET_SPEED_MPS


def _resolve_heading(
    timetable: Timetable, position: VehiclePosition, progress: Progress | None
) -> float:
    if position.bearing is not None:
        return position.bearing
    if progress is None:
        return 0.0
    polyline = timetable.patterns[progress.pattern_index].polyline
    return polyline.get_heading(progress.distance_m % polyline.length_m)
