"""Lower bounds on the cost between nodes, which steer the A* search.

This is the ALT technique. The cost from a few pivot nodes to every node is computed once. By the
triangle inequality, cost(a, b) >= |cost(pivot, a) - cost(pivot, b)| for every pivot. The bound
knows about rivers and railways, so it is much tighter than the straight-line distance.
"""

from collections.abc import Mapping

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from campus_guide.geometry.projection import FloatArray
from campus_guide.routing.path_data import IndexArray

PIVOT_COUNT = 8


class CostBounds:
    def __init__(self, edge_nodes: IndexArray, edge_costs: FloatArray, node_count: int) -> None:
        # A sparse matrix adds up parallel edges, so keep only the cheapest of each pair of nodes.
        order = np.argsort(edge_costs)
        node_pairs, cheapest = np.unique(edge_nodes[order], axis=0, return_index=True)
        graph = csr_array(
            (edge_costs[order][cheapest], (node_pairs[:, 0], node_pairs[:, 1])),
            shape=(node_count, node_count),
        )

        # Each pivot is the node farthest from the pivots before it.
        pivot_costs: list[FloatArray] = []
        nearest_pivot_costs = dijkstra(graph, directed=False, indices=[0])[0]
        for _ in range(PIVOT_COUNT):
            pivot = int(nearest_pivot_costs.argmax())
            pivot_costs.append(dijkstra(graph, directed=False, indices=[pivot])[0])
            nearest_pivot_costs = np.min(pivot_costs, axis=0)
        self._pivot_costs = np.array(pivot_costs, dtype=np.float32)

    def estimate_remaining_costs(self, final_costs: Mapping[int, float]) -> "memoryview[float]":
        """Return, for every node, a lower bound on the cost of finishing the route from there.

        `final_costs` maps each node at which a route can finish to the cost that remains after it.
        """
        target_costs = self._pivot_costs[:, list(final_costs)]
        extra_costs = np.array(list(final_costs.values()), dtype=np.float32)
        nearest = (target_costs + extra_costs).min(axis=1, keepdims=True)
        farthest = (target_costs - extra_costs).max(axis=1, keepdims=True)
        bounds = np.maximum(nearest - self._pivot_costs, self._pivot_costs - farthest).max(axis=0)
        # A memoryview yields Python floats without converting the whole array.
        return memoryview(bounds).cast("B").cast("f")
