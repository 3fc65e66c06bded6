"""Splits stored paths into connected networks and joins their segments into edges."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from campus_guide.geometry.projection import FloatArray, Projection
from campus_guide.routing.path_data import (
    IndexArray,
    NodeFlag,
    PathData,
    WayAttributes,
    merge_path_data,
)

# A component shorter than this share of its campus's longest one is a fragment, such as a
# fenced courtyard or a path cut off by the extract's boundary. Snapping to it finds no route.
MIN_COMPONENT_LENGTH_RATIO = 0.1


@dataclass(frozen=True)
class EdgeList:
    """The edges of one connected network. An edge is a polyline with no junction inside it."""

    # The (lng, lat) rows of all edges, one edge after another.
    locations: FloatArray
    # Edge i owns locations[first_points[i] : first_points[i + 1]].
    first_points: IndexArray
    # One (start, end) row of node indexes per edge.
    nodes: IndexArray
    attributes: list[WayAttributes]
    node_flags: NDArray[np.uint8]


def build_edge_lists(campus_paths: Sequence[PathData]) -> list[EdgeList]:
    """Return one edge list for each main connected component."""
    if not campus_paths:
        return []
    paths = _disconnect_closed_nodes(merge_path_data(campus_paths))
    node_components = label_components(paths.segment_nodes, len(paths.node_ids))
    segment_components = node_components[paths.segment_nodes[:, 0]]

    main_components: set[int] = set()
    first_segment = 0
    for campus in campus_paths:
        end_segment = first_segment + len(campus.segment_nodes)
        lengths_m = np.bincount(
            segment_components[first_segment:end_segment], weights=_measure_segments(campus)
        )
        is_main = lengths_m > MIN_COMPONENT_LENGTH_RATIO * lengths_m.max()
        main_components.update(np.flatnonzero(is_main).tolist())
        first_segment = end_segment

    is_unique = _mark_unique_segments(paths)
    return [
        _join_segments(paths, np.flatnonzero(is_unique & (segment_components == component)))
        for component in sorted(main_components)
    ]


def label_components(node_pairs: IndexArray, node_count: int) -> NDArray[np.int32]:
    """Return each node's connected component in the undirected graph of `node_pairs`."""
    graph = coo_array(
        (np.ones(len(node_pairs)), (node_pairs[:, 0], node_pairs[:, 1])),
        shape=(node_count, node_count),
    )
    return connected_components(graph, directed=False)[1]


def _measure_segments(paths: PathData) -> FloatArray:
    points = Projection.at_latitude(paths.node_locations[0, 1]).project(paths.node_locations)
    deltas = points[paths.segment_nodes[:, 1]] - points[paths.segment_nodes[:, 0]]
    return np.hypot(deltas[:, 0], deltas[:, 1])


def _disconnect_closed_nodes(paths: PathData) -> PathData:
    """Give each segment its own copy of a closed node: a route can reach a gate, not pass it."""
    is_closed_end = (paths.node_flags[paths.segment_nodes] & NodeFlag.CLOSED) > 0
    copied_nodes = paths.segment_nodes[is_closed_end]
    node_count = len(paths.node_ids)
    segment_nodes = paths.segment_nodes.copy()
    segment_nodes[is_closed_end] = node_count + np.arange(len(copied_nodes))
    source_nodes = np.concatenate([np.arange(node_count), copied_nodes])
    return replace(
        paths,
        node_ids=paths.node_ids[source_nodes],
        node_locations=paths.node_locations[source_nodes],
        node_flags=paths.node_flags[source_nodes],
        segment_nodes=segment_nodes,
    )


def _mark_unique_segments(paths: PathData) -> NDArray[np.bool_]:
    """Of segments that overlap exactly, keep one, and prefer one that is not step-free.

    Stairs often share their nodes with the outline of a plaza, which must not hide them.
    """
    keys = np.ravel_multi_index(tuple(np.sort(paths.segment_nodes).T), (len(paths.node_ids),) * 2)
    is_step_free = np.array([attributes.is_step_free for attributes in paths.attributes])
    order = np.argsort(is_step_free[paths.segment_attributes], kind="stable")
    is_unique = np.zeros(len(keys), dtype=np.bool_)
    is_unique[order[np.unique(keys[order], return_index=True)[1]]] = True
    return is_unique


def _join_segments(paths: PathData, segments: IndexArray) -> EdgeList:
    starts, ends = paths.segment_nodes[segments].T
    attribute_indexes = paths.segment_attributes[segments]
    degrees = np.bincount(np.concatenate([starts, ends]))

    is_first = (degrees[starts] != 2) | (paths.node_flags[starts] != 0)
    is_first[0] = True
    is_first[1:] |= (starts[1:] != ends[:-1]) | (attribute_indexes[1:] != attribute_indexes[:-1])
    first_segments = np.flatnonzero(is_first)

    # An edge's points are the start of its first segment, then the end of each segment.
    point_nodes = np.insert(ends, first_segments, starts[first_segments])
    first_points = np.append(first_segments + np.arange(len(first_segments)), len(point_nodes))
    end_nodes = np.column_stack([point_nodes[first_points[:-1]], point_nodes[first_points[1:] - 1]])
    used_nodes, edge_nodes = np.unique(end_nodes, return_inverse=True)
    return EdgeList(
        locations=paths.node_locations[point_nodes],
        first_points=first_points,
        nodes=edge_nodes,
        attributes=[paths.attributes[index] for index in attribute_indexes[first_segments]],
        node_flags=paths.node_flags[used_nodes],
    )
