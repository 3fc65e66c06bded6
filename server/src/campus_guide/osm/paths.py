"""Extracts the walkable ways of an OpenStreetMap extract."""

from collections.abc import Iterator
from itertools import pairwise

import numpy as np

from campus_guide.osm.reader import OsmExtract, OsmWay
from campus_guide.osm.street_names import StreetIndex
from campus_guide.osm.walking_tags import parse_node_flags, parse_way_attributes
from campus_guide.routing.path_data import PathData, WayAttributes


def extract_paths(extract: OsmExtract) -> PathData:
    street_index = StreetIndex(extract)
    node_indexes: dict[int, int] = {}
    attribute_indexes: dict[WayAttributes, int] = {}
    segment_nodes: list[tuple[int, int]] = []
    segment_attributes: list[int] = []

    for way in _iterate_ways(extract):
        attributes = parse_way_attributes(way.tags)
        if attributes is None:
            continue
        for node_ids in extract.split_at_missing_nodes(way):
            name = attributes.name or street_index.find_street_name(node_ids, way.tags)
            attribute_index = attribute_indexes.setdefault(
                attributes._replace(name=name), len(attribute_indexes)
            )
            indexes = [node_indexes.setdefault(node_id, len(node_indexes)) for node_id in node_ids]
            segments = [(start, end) for start, end in pairwise(indexes) if start != end]
            segment_nodes += segments
            segment_attributes += [attribute_index] * len(segments)

    node_flags = np.zeros(len(node_indexes), dtype=np.uint8)
    for node_id in extract.node_tags.keys() & node_indexes.keys():
        node_flags[node_indexes[node_id]] = parse_node_flags(extract.node_tags[node_id])

    return PathData(
        node_ids=np.array(list(node_indexes), dtype=np.int64),
        node_locations=np.array(extract.get_locations(node_indexes)),
        node_flags=node_flags,
        segment_nodes=np.array(segment_nodes, dtype=np.int32),
        segment_attributes=np.array(segment_attributes, dtype=np.int32),
        attributes=list(attribute_indexes),
    )


def _iterate_ways(extract: OsmExtract) -> Iterator[OsmWay]:
    """Yield every way, then the outlines of pedestrian multipolygons with the relation's tags."""
    yield from extract.ways.values()
    for multipolygon in extract.multipolygons.values():
        if "highway" in multipolygon.tags:
            for way_id in multipolygon.way_ids:
                if way_id in extract.ways:
                    yield OsmWay(extract.ways[way_id].node_ids, multipolygon.tags)
