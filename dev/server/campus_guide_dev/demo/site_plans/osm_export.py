"""Writes a site plan as OpenStreetMap XML."""

from collections.abc import Iterable
from pathlib import Path
from xml.etree.ElementTree import Element, ElementTree, SubElement, indent

import shapely
from shapely import MultiPoint, Polygon

from campus_guide_dev.demo.site_plans.models import (
    AreaKind,
    Coordinate,
    SitePlan,
    WayKind,
)
from campus_guide_dev.demo.site_plans.path_network import (
    SNAP_TOLERANCE_M,
    build_path_network,
)
from campus_guide_dev.demo.site_plans.shapes import build_area_polygon, build_footprint

Tags = dict[str, str]

WAY_TAGS: dict[WayKind, Tags] = {
    "avenue": {"highway": "tertiary", "sidewalk": "both"},
    "road": {"highway": "residential", "sidewalk": "both"},
    "walk": {"highway": "footway"},
    "trail": {"highway": "path", "surface": "gravel", "wheelchair": "no"},
    "pier": {"highway": "footway", "man_made": "pier"},
    "steps": {"highway": "steps"},
}
AREA_TAGS: dict[AreaKind, Tags] = {
    "lawn": {"landuse": "grass"},
    "park": {"leisure": "park"},
    "wood": {"natural": "wood"},
    "pitch": {"leisure": "pitch"},
    "water": {"natural": "water"},
}


def append_tags(element: Element, tags: Tags) -> None:
    for key, value in tags.items():
        SubElement(element, "tag", k=key, v=value)


class OsmDocument:
    """Collects OSM elements. Vertices at the same position share one node."""

    def __init__(self, plan: SitePlan, first_id: int) -> None:
        self.plan = plan
        self.first_id = first_id
        self.nodes: dict[Coordinate, Element] = {}
        self.ways: list[Element] = []
        self.relations: list[Element] = []

    def add_node(self, position: tuple[float, ...]) -> Element:
        lng, lat = self.plan.convert_to_lng_lat(position)
        node_id = str(self.first_id + len(self.nodes))
        node = Element("node", id=node_id, lat=str(lat), lon=str(lng))
        return self.nodes.setdefault((lng, lat), node)

    def add_way(self, positions: Iterable[tuple[float, ...]], tags: Tags) -> Element:
        way = Element("way", id=str(self.first_id + len(self.ways)))
        for position in positions:
            SubElement(way, "nd", ref=self.add_node(position).attrib["id"])
        append_tags(way, tags)
        self.ways.append(way)
        return way

    def add_polygon(self, polygon: Polygon, tags: Tags) -> None:
        """Add a closed way, or a multipolygon relation when the polygon has holes."""
        if not polygon.interiors:
            self.add_way(polygon.exterior.coords, tags)
            return
        relation = Element("relation", id=str(self.first_id + len(self.relations)))
        rings = [
            ("outer", polygon.exterior),
            *(("inner", ring) for ring in polygon.interiors),
        ]
        for role, ring in rings:
            way = self.add_way(ring.coords, {})
            SubElement(relation, "member", type="way", ref=way.attrib["id"], role=role)
        append_tags(relation, {"type": "multipolygon", **tags})
        self.relations.append(relation)

    def write_file(self, path: Path) -> None:
        root = Element("osm", version="0.6")
        root.extend([*self.nodes.values(), *self.ways, *self.relations])
        indent(root)
        ElementTree(root).write(path, encoding="utf-8", xml_declaration=True)


def write_osm_file(plan: SitePlan, path: Path, first_id: int) -> None:
    """Write the plan with element ids from ``first_id``, so that campuses share no OSM id."""
    document = OsmDocument(plan, first_id)
    network = build_path_network(plan)

    for way in network.ways:
        name_tags = {"name": way.name} if way.name else {}
        document.add_way(way.line.coords, WAY_TAGS[way.kind] | name_tags)

    for entrance in network.entrances:
        tags = {"entrance": "main" if entrance.is_main else "yes"}
        if entrance.wheelchair_access != "unknown":
            tags["wheelchair"] = entrance.wheelchair_access
        append_tags(document.add_node(entrance.point.coords[0]), tags)

    doors = MultiPoint([entrance.point for entrance in network.entrances])
    for building in plan.buildings:
        footprint = shapely.snap(build_footprint(building), doors, SNAP_TOLERANCE_M)
        tags = {"building": "university", "name": building.name, "ref": building.code}
        document.add_polygon(footprint, tags)

    for neighbor in plan.neighbor_buildings:
        document.add_polygon(build_footprint(neighbor), {"building": "yes"})

    for area in plan.areas:
        document.add_polygon(build_area_polygon(area), AREA_TAGS[area.kind] | {"name": area.name})

    for lot in plan.parking_lots:
        document.add_polygon(Polygon(lot.points), {"amenity": "parking", "name": lot.name})

    document.write_file(path)
