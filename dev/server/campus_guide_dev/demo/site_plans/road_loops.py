"""The bus loops of a site plan, traced along its roads."""

from dataclasses import dataclass

import shapely
from shapely import LineString, MultiPoint, Point, Polygon
from shapely.geometry.polygon import orient
from shapely.ops import polygonize, substring

from campus_guide_dev.demo.site_plans.models import (
    BusLoop,
    Coordinate,
    SitePlan,
    read_site_plan,
)
from campus_guide_dev.demo.site_plans.path_network import build_path_network

MAX_STOP_OFFSET_M = 12


@dataclass(frozen=True)
class RoadLoopStop:
    """A stop on a loop. A stop that several loops serve has the same ``id`` and position."""

    id: str
    name: str
    lng: float
    lat: float
    distance_m: float


@dataclass(frozen=True)
class RoadLoop:
    """A counterclockwise loop whose ``path`` of (lng, lat) starts and ends at its first stop."""

    id: str
    name: str
    short_name: str
    color: str
    length_m: float
    path: list[Coordinate]
    stops: list[RoadLoopStop]


def trace_block_outline(loop: BusLoop, blocks: list[Polygon]) -> LineString:
    enclosed_blocks = [block for block in blocks if block.intersects(MultiPoint(loop.blocks))]
    return LineString(orient(Polygon(shapely.union_all(enclosed_blocks))).exterior)


def move_ring_start(ring: LineString, start: Point) -> LineString:
    start_m = ring.project(start)
    head = substring(ring, start_m, ring.length)
    tail = substring(ring, 0, start_m)
    return LineString([*head.coords, *tail.coords[1:]])


def build_road_loop(plan: SitePlan, loop: BusLoop, blocks: list[Polygon]) -> RoadLoop:
    outline = trace_block_outline(loop, blocks)
    served_stops = [
        stop for stop in plan.bus_stops if outline.dwithin(Point(stop.position), MAX_STOP_OFFSET_M)
    ]
    ring = move_ring_start(outline, Point(served_stops[0].position))

    stops = []
    for index, stop in enumerate(served_stops):
        # The first stop is at both ends of the ring, so its projection is ambiguous.
        distance_m = ring.project(Point(stop.position)) if index > 0 else 0.0
        lng, lat = plan.convert_to_lng_lat(ring.interpolate(distance_m).coords[0])
        stops.append(RoadLoopStop(stop.code, stop.name, lng, lat, distance_m))

    return RoadLoop(
        id=loop.code,
        name=loop.name,
        short_name=loop.short_name,
        color=loop.color,
        length_m=ring.length,
        path=[plan.convert_to_lng_lat(vertex) for vertex in ring.simplify(0.1).coords],
        stops=sorted(stops, key=lambda stop: stop.distance_m),
    )


def build_road_loops(campus_id: str) -> list[RoadLoop]:
    plan = read_site_plan(campus_id)
    roads = [way.line for way in build_path_network(plan).ways if way.kind in ("avenue", "road")]
    blocks = list(polygonize(shapely.union_all(roads)))
    return [build_road_loop(plan, loop, blocks) for loop in plan.bus_loops]
