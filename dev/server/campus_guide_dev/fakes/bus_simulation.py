"""Buses that circle the demo university's loops. A position depends only on the time."""

from dataclasses import dataclass
from functools import cache

from google.protobuf.json_format import ParseDict
from google.transit.gtfs_realtime_pb2 import FeedMessage

from campus_guide.transit.polyline import Polyline
from campus_guide_dev.demo.site_plans.road_loops import RoadLoop, build_road_loops

SPEED_MPS = 4.6
DWELL_TIME_S = 22
METERS_PER_BUS = 900


@dataclass(frozen=True)
class SimulatedLoop:
    road: RoadLoop
    polyline: Polyline
    bus_count: int
    # Seconds into the lap at which a bus reaches each stop, and finally the first stop again.
    arrival_times_s: list[float]

    @property
    def lap_time_s(self) -> float:
        return self.arrival_times_s[-1]

    def get_distance_m(self, elapsed_s: float) -> float:
        lap_elapsed_s = elapsed_s % self.lap_time_s
        stop_index = sum(time_s <= lap_elapsed_s for time_s in self.arrival_times_s[1:-1])
        driving_time_s = lap_elapsed_s - self.arrival_times_s[stop_index] - DWELL_TIME_S
        return self.road.stops[stop_index].distance_m + max(driving_time_s, 0) * SPEED_MPS


@cache
def list_simulated_loops(campus_id: str) -> list[SimulatedLoop]:
    loops = []
    for road in build_road_loops(campus_id):
        distances_m = [*(stop.distance_m for stop in road.stops), road.length_m]
        arrival_times_s = [
            distance_m / SPEED_MPS + stop_index * DWELL_TIME_S
            for stop_index, distance_m in enumerate(distances_m)
        ]
        bus_count = max(round(road.length_m / METERS_PER_BUS), 1)
        loops.append(SimulatedLoop(road, Polyline(road.path), bus_count, arrival_times_s))
    return loops


def build_vehicle_entities(loop: SimulatedLoop, elapsed_s: float, timestamp: float) -> list[dict]:
    """Space the loop's buses evenly, with the first one `elapsed_s` into its laps."""
    entities = []
    for bus_index in range(loop.bus_count):
        distance_m = loop.get_distance_m(elapsed_s + bus_index * loop.lap_time_s / loop.bus_count)
        lng, lat = loop.polyline.interpolate_point(distance_m)
        bearing = loop.polyline.get_heading(distance_m)
        vehicle = {
            "trip": {"trip_id": loop.road.id},
            "position": {"latitude": lat, "longitude": lng, "bearing": bearing},
            "timestamp": int(timestamp),
        }
        entities.append({"id": f"{loop.road.id}-{bus_index + 1}", "vehicle": vehicle})
    return entities


def serialize_feed(entities: list[dict], timestamp: float) -> bytes:
    header = {"gtfs_realtime_version": "2.0", "timestamp": int(timestamp)}
    return ParseDict({"header": header, "entity": entities}, FeedMessage()).SerializeToString()
