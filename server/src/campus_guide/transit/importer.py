"""Replaces a campus's routes, stops and timetable with those of a GTFS archive."""

from datetime import UTC, datetime
from pathlib import Path

from pydantic import TypeAdapter
from sqlalchemy import delete, update

from campus_guide.campuses.queries import get_campus_for_import
from campus_guide.database import db
from campus_guide.importing.cells import check_http_url
from campus_guide.importing.errors import InvalidImportError
from campus_guide.importing.row_sync import ImportCounts, sync_rows
from campus_guide.transit.gtfs.reader import GtfsFeed, read_gtfs_feed
from campus_guide.transit.models import BusRoute, BusStop, TransitFeed, Vehicle, qualify_id
from campus_guide.transit.timetable import Timetable


def import_gtfs_feed(
    campus_id: str,
    path: Path,
    vehicle_positions_url: str | None = None,
    trip_updates_url: str | None = None,
) -> dict[str, ImportCounts]:
    """A URL of None keeps the stored one, and an empty URL removes it."""
    get_campus_for_import(campus_id)
    _check_url("--vehicle-positions-url", vehicle_positions_url)
    _check_url("--trip-updates-url", trip_updates_url)
    gtfs_feed = read_gtfs_feed(path)

    # The row lock keeps a poll from storing estimates that use the previous timetable.
    feed = db.session.get(TransitFeed, campus_id, with_for_update=True)
    feed = feed or TransitFeed(campus_id=campus_id)
    feed.timetable = TypeAdapter(Timetable).dump_python(gtfs_feed.timetable, mode="json")
    feed.imported_at = datetime.now(UTC)
    if vehicle_positions_url is not None:
        feed.vehicle_positions_url = vehicle_positions_url or None
    if trip_updates_url is not None:
        feed.trip_updates_url = trip_updates_url or None
    db.session.add(feed)
    db.session.flush()

    if feed.vehicle_positions_url:
        # Progress refers to the previous timetable's patterns.
        db.session.execute(update(Vehicle).filter_by(campus_id=campus_id).values(progress=None))
    else:
        db.session.execute(delete(Vehicle).filter_by(campus_id=campus_id))
    return {
        "routes": _sync_routes(campus_id, gtfs_feed),
        "stops": _sync_stops(campus_id, gtfs_feed),
    }


def _check_url(option_name: str, url: str | None) -> None:
    if not url:
        return
    try:
        check_http_url(url)
    except ValueError as error:
        raise InvalidImportError(f"{option_name} {error}, got {url!r}") from None


def _sync_routes(campus_id: str, gtfs_feed: GtfsFeed) -> ImportCounts:
    rows = (
        {
            "id": qualify_id(campus_id, route.id),
            "campus_id": campus_id,
            "name": route.name,
            "short_name": route.short_name,
            "color": route.color,
            "path": route.path,
            "branch_paths": route.branch_paths,
            "stop_ids": [qualify_id(campus_id, stop_id) for stop_id in route.stop_ids],
            "sort_order": index,
        }
        for index, route in enumerate(gtfs_feed.routes)
    )
    return sync_rows(BusRoute, rows, removal_scope=BusRoute.campus_id == campus_id)


def _sync_stops(campus_id: str, gtfs_feed: GtfsFeed) -> ImportCounts:
    rows = (
        {
            "id": qualify_id(campus_id, stop.id),
            "campus_id": campus_id,
            "name": stop.name,
            "lng": stop.point[0],
            "lat": stop.point[1],
        }
        for stop in gtfs_feed.stops
    )
    return sync_rows(BusStop, rows, removal_scope=BusStop.campus_id == campus_id)
