"""Chooses the candidate ends of a route: where a point or a building meets the network."""

import math
from typing import NamedTuple

import shapely
from shapely.geometry.base import BaseGeometry

from campus_guide.geometry.projection import PlanePoint
from campus_guide.routing.building_site import (
    BuildingSite,
    Entrance,
    EntranceAccessibility,
    EntranceKind,
)
from campus_guide.routing.network import PathNetwork
from campus_guide.routing.snapping import EdgeIndex, EdgePosition

# Each cost is the detour, in meters, that is worth walking to use a better entrance.
SIDE_ENTRANCE_COST = 20
UNMAPPED_ENTRANCE_COST = 100
STEP_FREE_COSTS_BY_ACCESSIBILITY = {
    EntranceAccessibility.ACCESSIBLE: 0,
    EntranceAccessibility.LIMITED: 200,
    EntranceAccessibility.UNKNOWN: 200,
}
# The unrouted gap between a path and a building counts several times its length.
GAP_COST_FACTOR = 3

# A path that ends this close to a footprint leads to a door.
MAX_DOOR_OFFSET_M = 2
# Without any door, a route may end on any path that is this much farther than the nearest one.
NEARBY_PATH_TOLERANCE_M = 8


class Endpoint(NamedTuple):
    position: EdgePosition
    # Where the walk starts when this is the origin: the user's position or an entrance.
    source_point: PlanePoint
    cost: float = 0
    accessibility: EntranceAccessibility = EntranceAccessibility.UNKNOWN


def select_step_free_endpoints(endpoints: list[Endpoint]) -> list[Endpoint]:
    return [
        endpoint._replace(
            cost=endpoint.cost + STEP_FREE_COSTS_BY_ACCESSIBILITY[endpoint.accessibility]
        )
        for endpoint in endpoints
        if endpoint.accessibility != EntranceAccessibility.INACCESSIBLE
    ]


def find_building_endpoints(
    network: PathNetwork, edge_index: EdgeIndex, building: BuildingSite
) -> list[Endpoint]:
    """Return the mapped entrances and the paths that end at a wall, or else the nearest paths."""
    geometry = network.projection.project_geometry(building.geometry)
    outline = geometry.boundary if geometry.area else geometry
    entrance_points = [
        network.projection.project_point(entrance.lng, entrance.lat)
        for entrance in building.entrances
    ]

    endpoints = [
        _build_entrance_endpoint(entrance, point, position)
        for entrance, point in zip(building.entrances, entrance_points, strict=True)
        if entrance.kind != EntranceKind.CLOSED
        for position in edge_index.find_nearest(point)
    ]
    endpoints += [
        Endpoint(door, door.point, UNMAPPED_ENTRANCE_COST)
        for door in _find_dead_ends(network, edge_index, outline)
        if all(math.dist(door.point, point) > MAX_DOOR_OFFSET_M for point in entrance_points)
    ]
    return endpoints or _find_nearby_path_endpoints(edge_index, outline)


def _build_entrance_endpoint(
    entrance: Entrance, point: PlanePoint, position: EdgePosition
) -> Endpoint:
    entrance_cost = 0 if entrance.kind == EntranceKind.MAIN else SIDE_ENTRANCE_COST
    cost = entrance_cost + GAP_COST_FACTOR * position.distance_m
    return Endpoint(position, point, cost, entrance.accessibility)


def _find_dead_ends(
    network: PathNetwork, edge_index: EdgeIndex, outline: BaseGeometry
) -> list[EdgePosition]:
    dead_ends = []
    for position in edge_index.find_within(outline, MAX_DOOR_OFFSET_M):
        edge = position.edge
        if network.edge_attributes[edge].is_indoor:
            continue
        edge_ends = [
            (2 * edge, 0.0, network.first_points[edge]),
            (2 * edge + 1, network.edge_lengths_m[edge], network.first_points[edge + 1] - 1),
        ]
        for arc, offset_m, point_index in edge_ends:
            if network.node_degrees[network.arc_start_nodes[arc]] == 1:
                east, north = network.points[point_index].tolist()
                distance_m = outline.distance(shapely.Point(east, north))
                dead_ends.append(EdgePosition(edge, offset_m, (east, north), distance_m))
    return [position for position in dead_ends if position.distance_m <= MAX_DOOR_OFFSET_M]


def _find_nearby_path_endpoints(edge_index: EdgeIndex, outline: BaseGeometry) -> list[Endpoint]:
    max_distance_m = edge_index.measure_distance(outline) + NEARBY_PATH_TOLERANCE_M
    return [
        Endpoint(position, position.point, GAP_COST_FACTOR * position.distance_m)
        for position in edge_index.find_within(outline, max_distance_m)
    ]
