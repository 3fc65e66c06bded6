"""Reads a static GTFS archive into routes, stops and a timetable."""

from collections import defaultdict
from collections.abc import Container
from dataclasses import dataclass
from datetime import date
from pathlib import Path

from campus_guide.geometry.locations import Coordinate
from campus_guide.importing.errors import InvalidImportError
from campus_guide.transit.gtfs import rows
from campus_guide.transit.gtfs.archive import GtfsArchive, open_gtfs_archive
from campus_guide.transit.gtfs.route_summary import RouteSummary, summarize_route
from campus_guide.transit.patterns import Pattern, build_pattern
from campus_guide.transit.timetable import Service, Timetable, Trip


@dataclass(frozen=True)
class StopSummary:
    id: str
    name: str
    point: Coordinate


@dataclass(frozen=True)
class GtfsFeed:
    """Holds only the routes and stops that a trip serves."""

    routes: list[RouteSummary]
    stops: list[StopSummary]
    timetable: Timetable


def read_gtfs_feed(path: Path) -> GtfsFeed:
    """Raises InvalidImportError if `path` is not a usable GTFS archive."""
    with open_gtfs_archive(path) as archive:
        agency, *_ = archive.read_table("agency.txt", rows.AgencyRow)
        route_rows = archive.read_table("routes.txt", rows.RouteRow, ["route_id"])
        routes = {row.route_id: row for row in route_rows}
        stops = _read_stops(archive)
        patterns, trips = _read_trips(archive, routes, stops)
        services = _read_services(archive, {trip.service_id for trip in trips.values()})

    timetable = Timetable(agency.agency_timezone, patterns, trips, services)
    served_stop_ids = {stop_id for pattern in patterns for stop_id in pattern.stop_ids}
    return GtfsFeed(
        routes=[
            summarize_route(row, route_index, [patterns[index] for index in pattern_indexes])
            for route_index, row in enumerate(routes.values())
            if (pattern_indexes := timetable.pattern_indexes_by_route.get(row.route_id))
        ],
        stops=[stop for stop in stops.values() if stop.id in served_stop_ids],
        timetable=timetable,
    )


def _read_stops(archive: GtfsArchive) -> dict[str, StopSummary]:
    return {
        row.stop_id: StopSummary(
            row.stop_id, row.stop_name or row.stop_id, (row.stop_lon, row.stop_lat)
        )
        for row in archive.read_table("stops.txt", rows.StopRow, ["stop_id"])
        if row.stop_lon is not None and row.stop_lat is not None
    }


def _read_shapes(archive: GtfsArchive) -> dict[str | None, list[Coordinate]]:
    shape_rows = archive.read_optional_table("shapes.txt", rows.ShapeRow)
    shapes: dict[str | None, list[Coordinate]] = defaultdict(list)
    for row in sorted(shape_rows, key=lambda row: row.shape_pt_sequence):
        shapes[row.shape_id].append((row.shape_pt_lon, row.shape_pt_lat))
    return shapes


def _read_stop_times(
    archive: GtfsArchive, stop_ids: Container[str]
) -> dict[str, list[rows.StopTimeRow]]:
    stop_time_rows = archive.read_table("stop_times.txt", rows.StopTimeRow)
    stop_times = defaultdict(list)
    for row in stop_time_rows:
        if row.stop_id not in stop_ids:
            stop_time_rows.reject_row(f"stop_id {row.stop_id!r} has no position in stops.txt")
        stop_times[row.trip_id].append(row)
    return stop_times


def _read_trips(
    archive: GtfsArchive, route_ids: Container[str], stops: dict[str, StopSummary]
) -> tuple[list[Pattern], dict[str, Trip]]:
    trip_rows = archive.read_table("trips.txt", rows.TripRow, ["trip_id"])
    stop_times_by_trip = _read_stop_times(archive, stops)
    shapes = _read_shapes(archive)
    frequency_rows = archive.read_optional_table("frequencies.txt", rows.FrequencyRow)
    frequency_trip_ids = {row.trip_id for row in frequency_rows}

    patterns: list[Pattern] = []
    pattern_indexes: dict[tuple[str | None, ...], int] = {}
    trips = {}
    for row in trip_rows:
        if row.route_id not in route_ids:
            trip_rows.reject_row(f"route_id {row.route_id!r} is not in routes.txt")
        distinct_stop_times = dict.fromkeys(stop_times_by_trip[row.trip_id])
        stop_times = sorted(distinct_stop_times, key=lambda item: item.stop_sequence)
        stop_ids = [stop_time.stop_id for stop_time in stop_times]
        stop_points = [stops[stop_id].point for stop_id in stop_ids]
        if len(set(stop_points)) < 2:
            continue
        key = (row.route_id, row.shape_id, *stop_ids)
        if key not in pattern_indexes:
            pattern_indexes[key] = len(patterns)
            patterns.append(
                build_pattern(row.route_id, stop_ids, stop_points, shapes[row.shape_id])
            )
        trips[row.trip_id] = _build_trip(
            row, stop_times, pattern_indexes[key], row.trip_id in frequency_trip_ids
        )
    if not trips:
        raise InvalidImportError("stop_times.txt: no trip in trips.txt visits two or more stops")
    return patterns, trips


def _build_trip(
    row: rows.TripRow,
    stop_times: list[rows.StopTimeRow],
    pattern_index: int,
    is_frequency_based: bool,
) -> Trip:
    times_s = [stop_time.time_s for stop_time in stop_times if stop_time.time_s is not None]
    if not times_s:
        raise InvalidImportError(f"stop_times.txt: trip_id {row.trip_id!r} has no departure_time")
    # The times of a frequency-based trip are only a template, and no trip departs its last stop.
    timepoint_departures_s = [
        stop_time.time_s if stop_time.timepoint and not is_frequency_based else None
        for stop_time in stop_times[:-1]
    ]
    if not is_frequency_based:
        timepoint_departures_s[0] = stop_times[0].time_s
    return Trip(
        id=row.trip_id,
        pattern_index=pattern_index,
        service_id=row.service_id,
        block_id=row.block_id,
        is_frequency_based=is_frequency_based,
        start_time_s=times_s[0],
        end_time_s=times_s[-1],
        stop_sequences=[stop_time.stop_sequence for stop_time in stop_times],
        timepoint_departures_s=[*timepoint_departures_s, None],
    )


def _read_services(archive: GtfsArchive, service_ids: set[str]) -> dict[str, Service]:
    services = {service_id: Service([], date.min, date.min, [], []) for service_id in service_ids}
    for row in archive.read_optional_table("calendar.txt", rows.CalendarRow):
        services[row.service_id] = Service(row.weekdays, row.start_date, row.end_date, [], [])
    for date_row in archive.read_optional_table("calendar_dates.txt", rows.CalendarDateRow):
        if service := services.get(date_row.service_id):
            dates = service.added_dates if date_row.is_added else service.removed_dates
            dates.append(date_row.date)
    return services
