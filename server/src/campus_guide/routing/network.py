"""A connected path network, with everything that a search reads computed in advance.

Each edge is two directed arcs: arc `2 * edge` follows the order of the edge's points, and arc
`2 * edge + 1` runs against it. So `arc // 2` is an arc's edge, and `arc ^ 1` is its reverse.
"""

from typing import NamedTuple

import numpy as np

from campus_guide.routing.cost_bounds import CostBounds
from campus_guide.routing.edges import EdgeList
from campus_guide.routing.path_data import FloatArray, NodeFlag, WayAttributes, WayKind
from campus_guide.routing.projection import Projection, calculate_cumulative_distances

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


class OutgoingArc(NamedTuple):
    arc: int
    end_node: int
    cost: float
    is_step_free: bool


class PathNetwork:
    """Values that a request reads one at a time are lists, which index faster than arrays."""

    def __init__(self, edges: EdgeList) -> None:
        self.projection = Projection.at_latitude(float(edges.locations[:, 1].mean()))
        self.points = self.projection.project(edges.locations)
        # Only the difference between two points of the same edge is meaningful.
        self.point_distances_m = calculate_cumulative_distances(self.points)
        self.first_points: list[int] = edges.first_points.tolist()
        self.node_flags: list[int] = edges.node_flags.tolist()
        self.edge_attributes = edges.attributes

        start_distances_m = self.point_distances_m[edges.first_points[:-1]]
        end_distances_m = self.point_distances_m[edges.first_points[1:] - 1]
        self.edge_lengths_m: list[float] = (end_distances_m - start_distances_m).tolist()
        self.arc_start_nodes: list[int] = edges.nodes.ravel().tolist()
        self.arc_bearings = self._calculate_arc_bearings(start_distances_m, end_distances_m)

        edge_costs = [
            length_m * get_cost_factor(attributes)
            for length_m, attributes in zip(self.edge_lengths_m, edges.attributes, strict=True)
        ]
        self.outgoing_arcs = self._build_outgoing_arcs(edge_costs)
        self.cost_bounds = CostBounds(edges.nodes, np.array(edge_costs), len(self.node_flags))

    def is_wheelchair_barrier(self, node: int) -> bool:
        return bool(self.node_flags[node] & NodeFlag.WHEELCHAIR_BARRIER.value)

    def _build_outgoing_arcs(self, edge_costs: list[float]) -> list[list[OutgoingArc]]:
        outgoing_arcs: list[list[OutgoingArc]] = [[] for _ in self.node_flags]
        for arc, start_node in enumerate(self.arc_start_nodes):
            end_node = self.arc_start_nodes[arc ^ 1]
            is_step_free = self.edge_attributes[arc // 2].is_step_free
            outgoing_arcs[start_node].append(
                OutgoingArc(
                    arc=arc,
                    end_node=end_node,
                    cost=edge_costs[arc // 2],
                    is_step_free=is_step_free and not self.is_wheelchair_barrier(end_node),
                )
            )
        return outgoing_arcs

    def _calculate_arc_bearings(self, starts_m: FloatArray, ends_m: FloatArray) -> list[float]:
        """Return the bearing at which each arc leaves its start node."""
        spans_m = np.minimum(ends_m - starts_m, BEARING_DISTANCE_M)
        near_m = np.column_stack([starts_m, ends_m]).ravel()
        far_m = np.column_stack([starts_m + spans_m, ends_m - spans_m]).ravel()
        east_m, north_m = (
            np.interp(far_m, self.point_distances_m, axis)
            - np.interp(near_m, self.point_distances_m, axis)
            for axis in self.points.T
        )
        bearings: list[float] = np.degrees(np.arctan2(east_m, north_m)).tolist()
        return bearings


def get_cost_factor(attributes: WayAttributes) -> float:
    factor = COST_FACTORS_BY_KIND[attributes.kind]
    return factor * INDOOR_COST_FACTOR if attributes.is_indoor else factor
