"""Joins a site plan's ways and building entrances into a network with shared junction vertices."""

import math
from dataclasses import dataclass, replace
from itertools import combinations

import shapely
from shapely import LineString, MultiLineString, MultiPoint, Point
from shapely.ops import nearest_points

from campus_guide_dev.demo.site_plans.models import (
    Building,
    Side,
    SitePlan,
    WayKind,
    WheelchairAccess,
)
from campus_guide_dev.demo.site_plans.shapes import build_footprint, build_rounded_line

MAX_JOIN_DISTANCE_M = 13
MAX_ENTRANCE_RAY_M = 120
SNAP_TOLERANCE_M = 0.05
SIDE_BEARINGS_DEG: dict[Side, int] = {"front": 0, "right": 90, "back": 180, "left": 270}


@dataclass(frozen=True)
class NetworkWay:
    kind: WayKind
    name: str | None
    line: LineString


@dataclass(frozen=True)
class Entrance:
    is_main: bool
    wheelchair_access: WheelchairAccess
    point: Point
    approach: LineString


@dataclass(frozen=True)
class PathNetwork:
    ways: list[NetworkWay]
    entrances: list[Entrance]


def join_line_ends(line: LineString, network: MultiLineString) -> LineString:
    """Move each end of an open line onto ``network`` if it is within MAX_JOIN_DISTANCE_M."""
    if line.is_closed:
        return line
    vertices = list(line.coords)
    for index in (0, -1):
        end = Point(vertices[index])
        if network.dwithin(end, MAX_JOIN_DISTANCE_M):
            vertices[index] = nearest_points(network, end)[0].coords[0]
    return LineString(vertices)


def build_entrance(building: Building, side: Side, network: MultiLineString) -> Entrance:
    """Put a door on the building's axis and connect it to the first way straight ahead."""
    bearing = math.radians(building.facing_deg + SIDE_BEARINGS_DEG[side])
    x, y = building.position
    offset_x = MAX_ENTRANCE_RAY_M * math.sin(bearing)
    offset_y = MAX_ENTRANCE_RAY_M * math.cos(bearing)
    ray_end = Point(x + offset_x, y + offset_y)
    axis = LineString([Point(x - offset_x, y - offset_y), ray_end])
    door = nearest_points(axis & build_footprint(building), ray_end)[0]
    crossings = LineString([door, ray_end]) & network
    if crossings.is_empty:
        raise ValueError(f"building {building.code}: no way lies ahead of the {side} entrance")
    return Entrance(
        is_main=side == "front",
        wheelchair_access=building.entrances[side],
        point=door,
        approach=LineString([door, nearest_points(crossings, door)[0]]),
    )


def insert_junctions(ways: list[NetworkWay]) -> list[NetworkWay]:
    """Give ways a common vertex wherever they cross or one ends on another."""
    ends = [way.line.boundary for way in ways]
    crossings = [first.line & second.line for first, second in combinations(ways, 2)]
    junctions = MultiPoint(shapely.get_coordinates([*ends, *crossings]))
    # Rounding merges a crossing with the line end that it equals up to floating-point error.
    distinct_junctions = shapely.set_precision(junctions, SNAP_TOLERANCE_M / 5)
    return [
        replace(way, line=shapely.snap(way.line, distinct_junctions, SNAP_TOLERANCE_M))
        for way in ways
    ]


def build_path_network(plan: SitePlan) -> PathNetwork:
    ways: list[NetworkWay] = []
    for way in plan.ways:
        earlier_lines = MultiLineString([earlier.line for earlier in ways])
        line = join_line_ends(build_rounded_line(way.points, way.radius_m), earlier_lines)
        ways.append(NetworkWay(way.kind, way.name, line))

    network = MultiLineString([way.line for way in ways])
    entrances = [
        build_entrance(building, side, network)
        for building in plan.buildings
        for side in building.entrances
    ]
    approaches = [NetworkWay("walk", None, entrance.approach) for entrance in entrances]
    joined_ways = insert_junctions([*ways, *approaches])
    joined_entrances = [
        replace(entrance, point=Point(approach.line.coords[0]), approach=approach.line)
        for entrance, approach in zip(entrances, joined_ways[len(ways) :], strict=True)
    ]
    return PathNetwork(joined_ways, joined_entrances)
