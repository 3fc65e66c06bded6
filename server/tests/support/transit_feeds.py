"""A small GTFS feed and GTFS-Realtime builders.

Route "loop" drives anticlockwise around a 900 m square. From the terminus A, its stops are B at
450 m, C at 1,350 m and D at 2,700 m. One bus runs trip "first" at 08:00 and "second" at 08:30.
"""

import math
import zipfile
from datetime import datetime
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo

from google.protobuf.json_format import ParseDict
from google.transit.gtfs_realtime_pb2 import FeedMessage

from campus_guide.geometry.locations import METERS_PER_DEGREE, Coordinate

ORIGIN_LNG, ORIGIN_LAT = -96.455, 38.215
NORTH, EAST, SOUTH, WEST = 0, 90, 180, 270
SQUARE_CORNERS = [(0, 0), (900, 0), (900, 900), (0, 900), (0, 0)]


def convert_to_coordinate(east_m: float, north_m: float) -> Coordinate:
    longitude_scale = METERS_PER_DEGREE * math.cos(math.radians(ORIGIN_LAT))
    return ORIGIN_LNG + east_m / longitude_scale, ORIGIN_LAT + north_m / METERS_PER_DEGREE


def convert_to_timestamp(local_time: str, local_date: str = "2027-03-01") -> float:
    local_datetime = datetime.fromisoformat(f"{local_date}T{local_time}")
    return local_datetime.replace(tzinfo=ZoneInfo("America/Chicago")).timestamp()


def build_stops_table(**stops: tuple[float, float]) -> str:
    return "stop_id,stop_name,stop_lon,stop_lat\n" + "".join(
        "{},Stop {},{},{}\n".format(stop_id, stop_id, *convert_to_coordinate(*point))
        for stop_id, point in stops.items()
    )


def build_shapes_table(**shapes: list[tuple[int, int]]) -> str:
    return "shape_id,shape_pt_sequence,shape_pt_lon,shape_pt_lat\n" + "".join(
        "{},{},{},{}\n".format(shape_id, index, *convert_to_coordinate(*point))
        for shape_id, points in shapes.items()
        for index, point in enumerate(points)
    )


def build_stop_times_table(**trips: str) -> str:
    """Each trip is its stops in order, with optional times: "A@8:00:00 B C@8:05:00"."""
    return "trip_id,stop_sequence,stop_id,departure_time\n" + "".join(
        "{},{},{},{}\n".format(trip_id, index + 1, *visit.partition("@")[::2])
        for trip_id, visits in trips.items()
        for index, visit in enumerate(visits.split())
    )


DEFAULT_TABLES = {
    "agency": "agency_name,agency_timezone\nCampus Transit,America/Chicago\n",
    "routes": "route_id,route_short_name,route_long_name,route_color\nloop,BL,Blue Loop,1565c0\n",
    "stops": build_stops_table(A=(0, 0), B=(450, 0), C=(900, 450), D=(0, 900)),
    "shapes": build_shapes_table(square=SQUARE_CORNERS),
    "trips": "route_id,service_id,trip_id,block_id,shape_id\n"
    "loop,weekday,first,block,square\nloop,weekday,second,block,square\n",
    "stop_times": build_stop_times_table(
        first="A@8:00:00 B C D A@8:20:00", second="A@8:30:00 B C D A@8:50:00"
    ),
    "calendar": "service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,"
    "start_date,end_date\nweekday,1,1,1,1,1,0,0,20270101,20271231\n",
}


def write_gtfs_archive(directory: Path, entry_prefix: str = "", **tables: str | None) -> Path:
    """Write the default feed with `tables` replaced; None leaves a table out."""
    path = directory / "gtfs.zip"
    with zipfile.ZipFile(path, "w", zipfile.ZIP_DEFLATED) as archive:
        for name, text in (DEFAULT_TABLES | tables).items():
            if text is not None:
                archive.writestr(f"{entry_prefix}{name}.txt", text)
    return path


def build_vehicle_entity(
    east_m: float = 225, north_m: float = 0, vehicle_id: str = "bus-1", **fields: Any
) -> dict[str, Any]:
    lng, lat = convert_to_coordinate(east_m, north_m)
    vehicle = {
        "vehicle": {"id": vehicle_id},
        "trip": {"route_id": "loop"},
        "position": {"longitude": lng, "latitude": lat},
    }
    return {"id": vehicle_id, "vehicle": vehicle | fields}


def build_feed_message(timestamp: float, *entities: dict[str, Any], **header: Any) -> FeedMessage:
    header = {"gtfs_realtime_version": "2.0", "timestamp": int(timestamp)} | header
    return ParseDict({"header": header, "entity": list(entities)}, FeedMessage())
