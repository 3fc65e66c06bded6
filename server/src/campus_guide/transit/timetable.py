"""The part of a static GTFS feed that arrival estimates need. Ids are the feed's own."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from functools import cached_property
from zoneinfo import ZoneInfo

from campus_guide.transit.patterns import Pattern

HALF_DAY_S = 12 * 3600


@dataclass(frozen=True)
class Trip:
    """Times are seconds since the start of the service day, and may exceed 24 hours."""

    id: str
    pattern_index: int
    service_id: str
    block_id: str | None
    is_frequency_based: bool
    start_time_s: int
    end_time_s: int
    stop_sequences: list[int]
    timepoint_departures_s: list[int | None]


@dataclass(frozen=True)
class Service:
    weekdays: list[int]
    start_date: date
    end_date: date
    added_dates: list[date]
    removed_dates: list[date]

    def is_active(self, service_date: date) -> bool:
        if service_date in self.added_dates:
            return True
        return (
            self.start_date <= service_date <= self.end_date
            and service_date.weekday() in self.weekdays
            and service_date not in self.removed_dates
        )


@dataclass(frozen=True)
class Timetable:
    timezone: str
    patterns: list[Pattern]
    trips: dict[str, Trip]
    services: dict[str, Service]

    @cached_property
    def pattern_indexes_by_route(self) -> dict[str, list[int]]:
        """Each route's patterns, the one with the most trips first."""
        trip_counts = Counter(trip.pattern_index for trip in self.trips.values())
        pattern_indexes = defaultdict(list)
        for index, _ in trip_counts.most_common():
            pattern_indexes[self.patterns[index].route_id].append(index)
        return dict(pattern_indexes)

    def get_day_start(self, service_date: date) -> float:
        """Return the Unix time of 00:00:00, which GTFS defines as 12 hours before noon."""
        noon = datetime.combine(service_date, time(12), ZoneInfo(self.timezone))
        return noon.timestamp() - HALF_DAY_S

    def find_service_date(self, trip: Trip, timestamp: float) -> date:
        """Return the service date on which `trip` runs nearest to `timestamp`."""
        local_date = datetime.fromtimestamp(timestamp, ZoneInfo(self.timezone)).date()
        midpoint_s = (trip.start_time_s + trip.end_time_s) / 2
        return min(
            (local_date + timedelta(days=day_offset) for day_offset in (-1, 0, 1)),
            key=lambda candidate: abs(self.get_day_start(candidate) + midpoint_s - timestamp),
        )

    def find_next_trip(self, trip: Trip, service_date: date) -> Trip | None:
        """Return the trip that the same bus runs after `trip`.

        Without a block, that is the route's next departure from the stop where `trip` ends.
        """
        pattern = self.patterns[trip.pattern_index]
        if trip.block_id:
            candidates = self._trips_by_block[trip.block_id]
            earliest_start_s = trip.start_time_s + 1
        else:
            terminus_id = pattern.stop_ids[0 if pattern.is_loop else -1]
            candidates = self._trips_by_origin.get((pattern.route_id, terminus_id), [])
            earliest_start_s = max(trip.end_time_s, trip.start_time_s + 1)

        for candidate in candidates:
            # A bus is running `trip`, so its service is active even if the calendar has expired.
            if candidate.start_time_s >= earliest_start_s and (
                candidate.service_id == trip.service_id
                or self.services[candidate.service_id].is_active(service_date)
            ):
                return candidate
        return None

    def find_next_pattern(self, pattern: Pattern) -> Pattern | None:
        """A bus without a schedule drives another lap, or returns from where its pattern ends."""
        if pattern.is_loop:
            return pattern
        for index in self.pattern_indexes_by_route[pattern.route_id]:
            if self.patterns[index].stop_ids[0] == pattern.stop_ids[-1]:
                return self.patterns[index]
        return None

    @cached_property
    def _scheduled_trips(self) -> list[Trip]:
        trips = (trip for trip in self.trips.values() if not trip.is_frequency_based)
        return sorted(trips, key=lambda trip: trip.start_time_s)

    @cached_property
    def _trips_by_block(self) -> dict[str | None, list[Trip]]:
        trips = defaultdict(list)
        for trip in self._scheduled_trips:
            trips[trip.block_id].append(trip)
        return trips

    @cached_property
    def _trips_by_origin(self) -> dict[tuple[str, str], list[Trip]]:
        trips = defaultdict(list)
        for trip in self._scheduled_trips:
            pattern = self.patterns[trip.pattern_index]
            trips[pattern.route_id, pattern.stop_ids[0]].append(trip)
        return trips
