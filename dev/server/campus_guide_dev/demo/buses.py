"""Writes a GTFS archive for each demo campus and imports it."""

import csv
import io
import time
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import ZipFile

from campus_guide.transit.importer import import_gtfs_feed
from campus_guide_dev.demo.site_plans.models import CAMPUS_IDS, read_site_plan
from campus_guide_dev.fakes.bus_simulation import SimulatedLoop, list_simulated_loops
from campus_guide_dev.fakes.buses import FEED_URLS

TABLE_HEADERS = {
    "agency": "agency_name,agency_url,agency_timezone",
    "calendar": "service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,"
    "start_date,end_date",
    "routes": "route_id,route_short_name,route_long_name,route_color,route_type",
    "stops": "stop_id,stop_name,stop_lat,stop_lon",
    "shapes": "shape_id,shape_pt_sequence,shape_pt_lon,shape_pt_lat",
    "trips": "route_id,service_id,trip_id,shape_id",
    "frequencies": "trip_id,start_time,end_time,headway_secs",
    "stop_times": "trip_id,stop_sequence,stop_id,arrival_time,departure_time",
}


def _list_stop_times(loop: SimulatedLoop) -> list[tuple]:
    stops = [*loop.road.stops, loop.road.stops[0]]
    times = [time.strftime("%H:%M:%S", time.gmtime(time_s)) for time_s in loop.arrival_times_s]
    return [
        (loop.road.id, index, stop.id, times[index], times[index])
        for index, stop in enumerate(stops)
    ]


def _build_tables(campus_id: str) -> dict[str, list[tuple]]:
    """Each loop is one frequency-based trip that runs all day, every day."""
    loops = list_simulated_loops(campus_id)
    roads = [loop.road for loop in loops]
    stops = {stop.id: stop for road in roads for stop in road.stops}
    timezone = read_site_plan(campus_id).timezone
    return {
        "agency": [("Larkspur Transit", "https://transit.larkspur.example", timezone)],
        "calendar": [("daily", *[1] * 7, "20200101", "20991231")],
        "routes": [(road.id, road.short_name, road.name, road.color, 3) for road in roads],
        "stops": [(stop.id, stop.name, stop.lat, stop.lng) for stop in stops.values()],
        "shapes": [
            (road.id, index, *point) for road in roads for index, point in enumerate(road.path)
        ],
        "trips": [(road.id, "daily", road.id, road.id) for road in roads],
        "frequencies": [
            (loop.road.id, "00:00:00", "24:00:00", round(loop.lap_time_s / loop.bus_count))
            for loop in loops
        ],
        "stop_times": [row for loop in loops for row in _list_stop_times(loop)],
    }


def load_demo_buses() -> None:
    for campus_id in CAMPUS_IDS:
        with TemporaryDirectory() as directory:
            path = Path(directory, "gtfs.zip")
            with ZipFile(path, "w") as archive:
                for name, rows in _build_tables(campus_id).items():
                    text = io.StringIO()
                    csv.writer(text).writerows([TABLE_HEADERS[name].split(","), *rows])
                    archive.writestr(f"{name}.txt", text.getvalue())
            import_gtfs_feed(campus_id, path, FEED_URLS[campus_id])
