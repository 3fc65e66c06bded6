"""The stops that a vehicle will visit on its current trip and on the following ones."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import date
from itertools import islice

from campus_guide.geometry.locations import Coordinate, measure_distance_m
from campus_guide.transit.map_matching import Progress
from campus_guide.transit.patterns import Pattern
from campus_guide.transit.realtime import TripChange, VehiclePosition
from campus_guide.transit.timetable import Timetable, Trip

# Street distance divided by straight-line distance, where the path is not known.
CIRCUITY_FACTOR = 1.4
# The current trip and three more, so that a loop with one bus has three arrivals at each stop.
MAX_TRIP_COUNT = 4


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
    trips = islice(_iterate_trips(timetable, position, progress, changes), MAX_TRIP_COUNT)
    pattern, itinerary = next(trips)
    if progress.is_on_path and progress.distance_m < 0:
        # The feed has assigned the next trip while the bus is still finishing the previous lap.
        lap_visits = [item for item in _list_visits(pattern) if item.stop_id != pattern.stop_ids[0]]
        itinerary = _shift_visits(lap_visits, -pattern.polyline.length_m) + itinerary

    trip_start_m = 0.0
    for next_pattern, visits in trips:
        last_visit, first_visit = itinerary[-1], visits[0]
        if pattern.is_loop and first_visit.stop_id == pattern.stop_ids[0]:
            trip_start_m += pattern.polyline.length_m
        else:
            deadhead_m = measure_distance_m(last_visit.point, first_visit.point) * CIRCUITY_FACTOR
            trip_start_m = last_visit.distance_m + deadhead_m
        if last_visit.stop_id == first_visit.stop_id and not first_visit.is_skipped:
            itinerary.pop()  # Ending one trip and starting the next is a single visit.
        itinerary += _shift_visits(visits, trip_start_m)
        pattern = next_pattern
    return itinerary


def _iterate_trips(
    timetable: Timetable, position: VehiclePosition, progress: Progress, changes: list[TripChange]
) -> Iterator[tuple[Pattern, list[StopVisit]]]:
    """Yield the vehicle's current trip and then each one that it is expected to run."""
    pattern = timetable.patterns[progress.pattern_index]
    trip = timetable.trips.get(position.trip_id or "")
    if trip is None:
        yield pattern, _list_visits(pattern)
        yield from _iterate_unscheduled_trips(timetable, pattern)
        return

    service_date = timetable.find_service_date(trip, position.timestamp)
    yield pattern, _list_trip_visits(timetable, trip, service_date, position.start_time, changes)
    if trip.is_frequency_based:
        yield from _iterate_unscheduled_trips(timetable, pattern)
        return
    while trip := timetable.find_next_trip(trip, service_date):
        visits = _list_trip_visits(timetable, trip, service_date, None, changes)
        yield timetable.patterns[trip.pattern_index], visits


def _iterate_unscheduled_trips(
    timetable: Timetable, pattern: Pattern
) -> Iterator[tuple[Pattern, list[StopVisit]]]:
    while next_pattern := timetable.find_next_pattern(pattern):
        pattern = next_pattern
        yield pattern, _list_visits(pattern)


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


def _shift_visits(visits: list[StopVisit], offset_m: float) -> list[StopVisit]:
    return [replace(visit, distance_m=visit.distance_m + offset_m) for visit in visits]
