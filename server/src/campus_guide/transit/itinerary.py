"""The stops that a vehicle will visit on its current trip and on the next one."""

from dataclasses import dataclass, replace
from datetime import date

from campus_guide.transit.map_matching import Progress
from campus_guide.transit.patterns import Pattern
from campus_guide.transit.polyline import Coordinate, measure_distance_m
from campus_guide.transit.realtime import TripChange, VehiclePosition
from campus_guide.transit.timetable import Timetable, Trip

# Street distance divided by straight-line distance, where the path is not known.
CIRCUITY_FACTOR = 1.4


@dataclass(frozen=True)
class StopVisit:
    """`distance_m` is on the axis of `Progress.distance_m`; `earliest_departure` is Unix time."""

    route_id: str
    stop_id: str
    point: Coordinate
    distance_m: float
    earliest_departure: float | None
    is_terminus: bool
    is_skipped: bool


def build_itinerary(
    timetable: Timetable, position: VehiclePosition, progress: Progress, changes: list[TripChange]
) -> list[StopVisit]:
    pattern = timetable.patterns[progress.pattern_index]
    trip = timetable.trips.get(position.trip_id or "")
    if trip is None:
        visits = _list_visits(pattern)
        next_visits = _list_unscheduled_next_visits(timetable, pattern)
    else:
        service_date = timetable.find_service_date(trip, position.timestamp)
        visits = _list_trip_visits(timetable, trip, service_date, position.start_time, changes)
        if trip.is_frequency_based:
            next_visits = _list_unscheduled_next_visits(timetable, pattern)
        elif next_trip := timetable.find_next_trip(trip, service_date):
            next_visits = _list_trip_visits(timetable, next_trip, service_date, None, changes)
        else:
            next_visits = []

    if progress.is_on_path and progress.distance_m < 0:
        # The feed has assigned the next trip while the bus is still finishing the previous lap.
        lap_visits = [
            visit for visit in _list_visits(pattern) if visit.stop_id != visits[0].stop_id
        ]
        visits = _shift_visits(lap_visits, -pattern.polyline.length_m) + visits
    if not next_visits:
        return visits

    if pattern.is_loop and next_visits[0].stop_id == pattern.stop_ids[0]:
        next_start_m = pattern.polyline.length_m
    else:
        deadhead_m = measure_distance_m(visits[-1].point, next_visits[0].point) * CIRCUITY_FACTOR
        next_start_m = visits[-1].distance_m + deadhead_m
    if visits[-1].stop_id == next_visits[0].stop_id and not next_visits[0].is_skipped:
        visits = visits[:-1]  # Ending one trip and starting the next is a single visit.
    return visits + _shift_visits(next_visits, next_start_m)


def _list_visits(pattern: Pattern) -> list[StopVisit]:
    return [
        StopVisit(
            route_id=pattern.route_id,
            stop_id=stop_id,
            point=pattern.stop_points[index],
            distance_m=pattern.stop_distances_m[index],
            earliest_departure=None,
            is_terminus=index in (0, len(pattern.stop_ids) - 1),
            is_skipped=False,
        )
        for index, stop_id in enumerate(pattern.stop_ids)
    ]


def _list_trip_visits(
    timetable: Timetable,
    trip: Trip,
    service_date: date,
    start_time: str | None,
    changes: list[TripChange],
) -> list[StopVisit]:
    trip_changes = [
        change
        for change in changes
        if change.trip_id == trip.id
        and change.start_date in (None, service_date)
        and (not trip.is_frequency_based or change.start_time in (None, start_time))
    ]
    day_start = timetable.get_day_start(service_date)
    visits = _list_visits(timetable.patterns[trip.pattern_index])
    return [
        replace(
            visit,
            earliest_departure=None if departure_s is None else day_start + departure_s,
            is_skipped=any(
                change.is_canceled
                or stop_sequence in change.skipped_stop_sequences
                or visit.stop_id in change.skipped_stop_ids
                for change in trip_changes
            ),
        )
        for visit, stop_sequence, departure_s in zip(
            visits, trip.stop_sequences, trip.timepoint_departures_s, strict=True
        )
    ]


def _list_unscheduled_next_visits(timetable: Timetable, pattern: Pattern) -> list[StopVisit]:
    """A bus without a schedule drives another lap, or returns from where its pattern ends."""
    if pattern.is_loop:
        return _list_visits(pattern)
    for index in timetable.pattern_indexes_by_route[pattern.route_id]:
        if timetable.patterns[index].stop_ids[0] == pattern.stop_ids[-1]:
            return _list_visits(timetable.patterns[index])
    return []


def _shift_visits(visits: list[StopVisit], offset_m: float) -> list[StopVisit]:
    return [replace(visit, distance_m=visit.distance_m + offset_m) for visit in visits]
