"""Assembles closed ways and multipolygon relations into polygons."""

from collections.abc import Callable, Iterator
from typing import NamedTuple

import shapely
from shapely.geometry.base import BaseGeometry

from campus_guide.osm.reader import OsmExtract, OsmWay, Tags


class OsmArea(NamedTuple):
    # "w" for a way or "r" for a relation, followed by its id.
    osm_id: str
    tags: Tags
    geometry: BaseGeometry


def iterate_areas(extract: OsmExtract, is_included: Callable[[Tags], bool]) -> Iterator[OsmArea]:
    """Yield the areas whose tags satisfy `is_included` and whose outline closes in the extract."""
    outlines = [(f"w{way_id}", way.tags, [way]) for way_id, way in extract.ways.items()]
    for relation_id, (way_ids, tags) in extract.multipolygons.items():
        member_ways = [extract.ways[way_id] for way_id in way_ids if way_id in extract.ways]
        outlines.append((f"r{relation_id}", tags, member_ways))

    for osm_id, tags, ways in outlines:
        if is_included(tags):
            geometry = _build_polygon(extract, ways)
            if not geometry.is_empty:
                yield OsmArea(osm_id, tags, geometry)


def _build_polygon(extract: OsmExtract, ways: list[OsmWay]) -> BaseGeometry:
    """Skip missing nodes, so that an outline clipped by the extract's boundary still closes."""
    lines = []
    for way in ways:
        node_ids = [node_id for node_id in way.node_ids if node_id in extract.node_locations]
        if len(node_ids) >= 2:
            is_closed = way.node_ids[0] == way.node_ids[-1]
            closing_node_ids = node_ids[:1] if is_closed else []
            lines.append(shapely.LineString(extract.get_locations(node_ids + closing_node_ids)))
    return shapely.build_area(shapely.union_all(lines))
