from pathlib import Path

import click

from campus_guide.importing.command import ImportReport, campus_option, import_command
from campus_guide.transit.importer import import_gtfs_feed

URL_HELP = "The GTFS-Realtime {} feed. Omit it to keep the stored URL; pass '' to remove it."


@import_command("gtfs")
@campus_option
@click.option("--vehicle-positions-url", help=URL_HELP.format("VehiclePositions"))
@click.option("--trip-updates-url", help=URL_HELP.format("TripUpdates"))
def import_gtfs_command(
    path: Path, campus_id: str, vehicle_positions_url: str | None, trip_updates_url: str | None
) -> ImportReport:
    """Replace a campus's bus routes, stops and trips with those of a GTFS zip."""
    return import_gtfs_feed(campus_id, path, vehicle_positions_url, trip_updates_url)
