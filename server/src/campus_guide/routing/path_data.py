"""The stored form of a campus's paths: line segments between OpenStreetMap nodes."""

import io
import json
from collections.abc import Sequence
from dataclasses import dataclass
from enum import IntEnum, IntFlag
from typing import Any, NamedTuple

import numpy as np
from numpy.typing import NDArray

from campus_guide.geometry.projection import FloatArray

IndexArray = NDArray[np.integer[Any]]


class WayKind(IntEnum):
    PATH = 0
    CROSSING = 1
    STREET = 2
    MAIN_ROAD = 3
    STAIRS = 4
    ELEVATOR = 5


class NodeFlag(IntFlag):
    CLOSED = 1
    WHEELCHAIR_BARRIER = 2
    ELEVATOR = 4


class WayAttributes(NamedTuple):
    kind: WayKind
    # For a sidewalk, the street beside it; for a crossing, the street that it crosses.
    name: str
    is_step_free: bool
    is_indoor: bool
    # 1 when the way climbs from its first node to its last, -1 when it descends, 0 when unknown.
    incline_sign: int


@dataclass(frozen=True)
class PathData:
    node_ids: IndexArray
    # One (lng, lat) row per node.
    node_locations: FloatArray
    node_flags: NDArray[np.uint8]
    # One (start, end) row of node indexes per segment. A way's segments are consecutive.
    segment_nodes: IndexArray
    # One index into `attributes` per segment.
    segment_attributes: IndexArray
    attributes: list[WayAttributes]


def serialize_path_data(paths: PathData) -> bytes:
    buffer = io.BytesIO()
    np.savez_compressed(
        buffer,
        node_ids=paths.node_ids,
        node_locations=paths.node_locations,
        node_flags=paths.node_flags,
        segment_nodes=paths.segment_nodes,
        segment_attributes=paths.segment_attributes,
        attributes=np.array(json.dumps(paths.attributes)),
    )
    return buffer.getvalue()


def deserialize_path_data(content: bytes) -> PathData:
    with np.load(io.BytesIO(content)) as arrays:
        return PathData(
            node_ids=arrays["node_ids"],
            node_locations=arrays["node_locations"],
            node_flags=arrays["node_flags"],
            segment_nodes=arrays["segment_nodes"],
            segment_attributes=arrays["segment_attributes"],
            attributes=[
                WayAttributes(WayKind(kind), *fields)
                for kind, *fields in json.loads(arrays["attributes"].item())
            ],
        )


def merge_path_data(campus_paths: Sequence[PathData]) -> PathData:
    """Join campuses at the nodes that have the same id and location in both extracts.

    Segments keep their order, so each campus's segments stay one consecutive range.
    """
    node_ids = np.concatenate([paths.node_ids for paths in campus_paths])
    node_locations = np.concatenate([paths.node_locations for paths in campus_paths])
    kept_nodes, merged_indexes = _find_unique_nodes(node_ids, node_locations)

    segment_nodes, segment_attributes = [], []
    attributes: list[WayAttributes] = []
    node_count = 0
    for paths in campus_paths:
        segment_nodes.append(merged_indexes[paths.segment_nodes + node_count])
        segment_attributes.append(paths.segment_attributes + len(attributes))
        attributes += paths.attributes
        node_count += len(paths.node_ids)

    return PathData(
        node_ids=node_ids[kept_nodes],
        node_locations=node_locations[kept_nodes],
        node_flags=np.concatenate([paths.node_flags for paths in campus_paths])[kept_nodes],
        segment_nodes=np.concatenate(segment_nodes),
        segment_attributes=np.concatenate(segment_attributes),
        attributes=attributes,
    )


def _find_unique_nodes(ids: IndexArray, locations: FloatArray) -> tuple[IndexArray, IndexArray]:
    """Return the indexes of the distinct nodes, and each node's position among them."""
    columns = (ids, *locations.T)
    order = np.lexsort(columns)
    is_first = np.ones(len(order), dtype=np.bool_)
    is_first[1:] = np.any([np.diff(column[order]) != 0 for column in columns], axis=0)
    positions = np.empty(len(order), dtype=np.int32)
    positions[order] = is_first.cumsum() - 1
    return order[is_first], positions
