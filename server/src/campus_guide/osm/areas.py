"""Assembles closed ways and multipolygon relations into polygons."""

from collections.abc import Callable, Iterator
from typing import NamedTuple

import shapely
from shapely.geometry.base import BaseGeometry

from campus_guide.osm.reader import OsmExtract, Tags


class OsmArea(NamedTuple):
    # "w" for a way or "r" for a relation, followed by its id.
    osm_id: str
    tags: Tags
    geometry: BaseGeometry


def iterate_areas(extract: OsmExtract, is_included: Callable[[Tags], bool]) -> Iterator[OsmArea]:
    """Yield the areas whose tags satisfy `is_included` and whose outline closes in the extract."""
    for way_id, way in extract.ways.items():
        if is_included(way.tags) and (polygon := _build_polygon(extract, [way_id])):
            yield OsmArea(f"w{way_id}", way.tags, polygon)

    for relation_id, (way_ids, inner_way_ids, tags) in extract.multipolygons.items():
        # Roles matter: an extract may hold a lake's islands but only a part of its shore.
        outer_way_ids = [way_id for way_id in way_ids if way_id not in inner_way_ids]
        if is_included(tags) and (outline := _build_polygon(extract, outer_way_ids)):
            polygon = outline.difference(_build_polygon(extract, sorted(inner_way_ids)))
            if polygon:
                yield OsmArea(f"r{relation_id}", tags, polygon)


def _build_polygon(extract: OsmExtract, way_ids: list[int]) -> BaseGeometry:
    """Skip missing nodes, so that an outline clipped by the extract's boundary still closes."""
    lines = []
    for way in (extract.ways[way_id] for way_id in way_ids if way_id in extract.ways):
        node_ids = [node_id for node_id in way.node_ids if node_id in extract.node_locations]
        if len(node_ids) >= 2:
            is_closed = way.node_ids[0] == way.node_ids[-1]
            closing_node_ids = node_ids[:1] if is_closed else []
            lines.append(shapely.LineString(extract.get_locations(node_ids + closing_node_ids)))
    return shapely.build_area(shapely.union_all(lines))
