"""A connected path network, with everything that a search reads computed in advance.

Each edge is two directed arcs: arc `2 * edge` follows the order of the edge's points, and arc
`2 * edge + 1` runs against it. So `arc // 2` is an arc's edge, and `arc ^ 1` is its reverse.
"""

from array import array
from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from campus_guide.geometry.projection import (
    FloatArray,
    PlanePoint,
    Projection,
    calculate_cumulative_distances,
    interpolate_polyline,
)
from campus_guide.routing.cost_bounds import CostBounds
from campus_guide.routing.edges import EdgeList
from campus_guide.routing.path_data import NodeFlag, WayAttributes, WayKind

# A cost is a length in meters, multiplied by these factors to prefer pleasant ways.
COST_FACTORS_BY_KIND = {
    WayKind.PATH: 1.0,
    WayKind.CROSSING: 1.0,
    WayKind.STREET: 1.05,
    WayKind.MAIN_ROAD: 1.1,
    WayKind.STAIRS: 1.5,
    WayKind.ELEVATOR: 3.0,
}
INDOOR_COST_FACTOR = 1.3
# An arc's bearing is measured over this distance, which evens out small kinks at a junction.
BEARING_DISTANCE_M = 10


class PathNetwork:
    """Values that a request reads one at a time are in `array`s: as compact as NumPy arrays, and
    several times faster to index.
    """

    def __init__(self, edges: EdgeList) -> None:
        self.projection = Projection.at_latitude(float(edges.locations[:, 1].mean()))
        self.points = self.projection.project(edges.locations)
        # Only the difference between two points of the same edge is meaningful.
        self.point_distances_m = calculate_cumulative_distances(self.points)
        self.first_points = array("i", edges.first_points)
        self.node_count = len(edges.node_flags)
        self.elevator_nodes = _find_flagged_nodes(edges, NodeFlag.ELEVATOR)
        self.wheelchair_barrier_nodes = _find_flagged_nodes(edges, NodeFlag.WHEELCHAIR_BARRIER)
        self.edge_attributes = edges.attributes

        start_distances_m = self.point_distances_m[edges.first_points[:-1]]
        end_distances_m = self.point_distances_m[edges.first_points[1:] - 1]
        self.edge_lengths_m = array("d", end_distances_m - start_distances_m)
        self.arc_start_nodes = array("i", edges.nodes.ravel())
        self.arc_bearings = array("d", self._measure_bearings(start_distances_m, end_distances_m))

        start_nodes = edges.nodes.ravel()
        self.node_degrees = array("i", np.bincount(start_nodes))
        self._arcs_by_start_node = array("i", np.argsort(start_nodes, kind="stable"))
        self._first_arcs = array("i", np.append(0, np.cumsum(self.node_degrees)))

        cost_factors = np.array([get_cost_factor(attributes) for attributes in edges.attributes])
        edge_costs = (end_distances_m - start_distances_m) * cost_factors
        self.arc_costs = array("d", edge_costs.repeat(2))
        self.step_free_arc_costs = array(
            "d", np.where(_mark_step_free_arcs(edges), self.arc_costs, np.inf)
        )
        self.cost_bounds = CostBounds(edges.nodes, edge_costs, self.node_count)

    def get_outgoing_arcs(self, node: int) -> Sequence[int]:
        return self._arcs_by_start_node[self._first_arcs[node] : self._first_arcs[node + 1]]

    def interpolate_point(self, edge: int, offset_m: float) -> PlanePoint:
        """Return the point at `offset_m` along `edge`."""
        first, end = self.first_points[edge], self.first_points[edge + 1]
        distances_m = self.point_distances_m[first:end].tolist()
        return interpolate_polyline(
            self.points[first:end].tolist(), distances_m, distances_m[0] + offset_m
        )

    def _measure_bearings(self, starts_m: FloatArray, ends_m: FloatArray) -> FloatArray:
        """Return the bearing at which each arc leaves its start node."""
        spans_m = np.minimum(ends_m - starts_m, BEARING_DISTANCE_M)
        near_m = np.column_stack([starts_m, ends_m]).ravel()
        far_m = np.column_stack([starts_m + spans_m, ends_m - spans_m]).ravel()
        east_m, north_m = (
            np.interp(far_m, self.point_distances_m, axis)
            - np.interp(near_m, self.point_distances_m, axis)
            for axis in self.points.T
        )
        bearings: FloatArray = np.degrees(np.arctan2(east_m, north_m))
        return bearings


def _mark_step_free_arcs(edges: EdgeList) -> NDArray[np.bool_]:
    is_step_free_edge = np.array([attributes.is_step_free for attributes in edges.attributes])
    end_node_flags = edges.node_flags[edges.nodes[:, ::-1].ravel()]
    is_open_end = end_node_flags & NodeFlag.WHEELCHAIR_BARRIER == 0
    return np.asarray(is_step_free_edge.repeat(2) & is_open_end)


def _find_flagged_nodes(edges: EdgeList, flag: NodeFlag) -> set[int]:
    return set(np.flatnonzero(edges.node_flags & flag).tolist())


def get_cost_factor(attributes: WayAttributes) -> float:
    factor = COST_FACTORS_BY_KIND[attributes.kind]
    return factor * INDOOR_COST_FACTOR if attributes.is_indoor else factor
