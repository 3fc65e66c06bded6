"""Assigns each junction the named building that a person standing there would notice."""

from collections.abc import Sequence

import numpy as np
import shapely

from campus_guide.routing.building_site import BuildingSite
from campus_guide.routing.network import PathNetwork

MAX_LANDMARK_DISTANCE_M = 30


def find_node_landmarks(network: PathNetwork, buildings: Sequence[BuildingSite]) -> dict[int, str]:
    """Return the name of the nearest building for each node that has one close by."""
    first_points = np.array(network.first_points)
    arc_start_points = np.column_stack([first_points[:-1], first_points[1:] - 1]).ravel()
    node_points = np.empty((network.node_count, 2))
    node_points[network.arc_start_nodes] = network.points[arc_start_points]

    tree = shapely.STRtree(
        [network.projection.project_geometry(building.geometry) for building in buildings]
    )
    nodes, building_indexes = tree.query_nearest(
        shapely.points(node_points), max_distance=MAX_LANDMARK_DISTANCE_M, all_matches=False
    ).tolist()
    return {
        node: buildings[index].name for node, index in zip(nodes, building_indexes, strict=True)
    }
