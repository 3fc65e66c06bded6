"""Finds the positions on a path network that are nearest to a point or a building."""

import math
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

from campus_guide.geometry.projection import PlanePoint
from campus_guide.routing.edges import label_components
from campus_guide.routing.network import PathNetwork

# A step-free route may start or end this much farther away than the nearest path, which allows
# for GPS error. Any farther, and the unrouted gap could hide the stairs that it avoids.
STEP_FREE_SNAP_TOLERANCE_M = 10
# A shorter step-free component is a landing between flights of stairs.
MIN_STEP_FREE_COMPONENT_LENGTH_M = 30


class EdgePosition(NamedTuple):
    edge: int
    # Along the edge, from its first point.
    offset_m: float
    point: PlanePoint
    # From the geometry that was snapped to `point`.
    distance_m: float


class EdgeIndex:
    def __init__(self, network: PathNetwork) -> None:
        self._network = network
        point_counts = np.diff(network.first_points)
        point_edges = np.repeat(np.arange(len(point_counts)), point_counts)
        lines = np.asarray(shapely.linestrings(network.points, indices=point_edges))
        # A position has no floor, so it never snaps to a corridor, which may be far above it.
        is_indoor = np.array([attributes.is_indoor for attributes in network.edge_attributes])
        if not is_indoor.all():
            lines[is_indoor] = None
        self._tree = shapely.STRtree(lines)
        self._is_step_free_edge = _mark_step_free_edges(network)
        self._west, self._south = network.points.min(axis=0).tolist()
        self._east, self._north = network.points.max(axis=0).tolist()

    def measure_distance_to_bounds(self, point: PlanePoint) -> float:
        east, north = point
        return math.hypot(
            max(self._west - east, 0, east - self._east),
            max(self._south - north, 0, north - self._north),
        )

    def find_nearest(self, point: PlanePoint) -> list[EdgePosition]:
        """Return several positions when edges tie, as they do at a junction."""
        geometry = shapely.Point(point)
        positions = []
        for edge in self._tree.query_nearest(geometry).tolist():
            offset_m = float(shapely.line_locate_point(self._tree.geometries[edge], geometry))
            snapped = self._network.interpolate_point(edge, offset_m)
            positions.append(EdgePosition(edge, offset_m, snapped, math.dist(point, snapped)))
        return positions

    def measure_distance(self, geometry: BaseGeometry) -> float:
        _, distances_m = self._tree.query_nearest(geometry, return_distance=True)
        return float(distances_m[0])

    def find_within(self, geometry: BaseGeometry, distance_m: float) -> list[EdgePosition]:
        """Return the position nearest to `geometry` on each edge within `distance_m` of it."""
        edges = np.sort(self._tree.query(geometry, "dwithin", distance_m))
        lines = self._tree.geometries[edges]
        connectors = shapely.shortest_line(lines, geometry)
        offsets_m = shapely.line_locate_point(lines, shapely.get_point(connectors, 0))
        return [
            EdgePosition(edge, offset_m, self._network.interpolate_point(edge, offset_m), gap_m)
            for edge, offset_m, gap_m in zip(
                edges.tolist(), offsets_m.tolist(), shapely.length(connectors).tolist(), strict=True
            )
        ]

    def find_nearest_step_free(
        self, point: PlanePoint, nearest: list[EdgePosition]
    ) -> list[EdgePosition]:
        """Return `nearest`, unless it is on stairs or a landing and a step-free path is close."""
        if any(self._is_step_free_edge[position.edge] for position in nearest):
            return nearest
        max_distance_m = nearest[0].distance_m + STEP_FREE_SNAP_TOLERANCE_M
        nearby = self.find_within(shapely.Point(point), max_distance_m)
        step_free = [position for position in nearby if self._is_step_free_edge[position.edge]]
        return sorted(step_free, key=lambda position: position.distance_m)[:1] or nearest


def _mark_step_free_edges(network: PathNetwork) -> NDArray[np.bool_]:
    edge_nodes = np.array(network.arc_start_nodes).reshape(-1, 2)
    is_step_free = np.array([attributes.is_step_free for attributes in network.edge_attributes])
    components = label_components(edge_nodes[is_step_free], network.node_count)
    edge_components = components[edge_nodes[:, 0]]
    lengths_m = np.bincount(edge_components, weights=is_step_free * network.edge_lengths_m)
    is_long = lengths_m[edge_components] >= MIN_STEP_FREE_COMPONENT_LENGTH_M
    return np.asarray(is_step_free & is_long)
