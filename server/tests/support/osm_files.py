"""Builds small OpenStreetMap files from (east, north) coordinates in meters."""

import math
from xml.etree import ElementTree

ORIGIN_LNG, ORIGIN_LAT = -88.0, 42.0
METERS_PER_DEGREE_LAT = 111_195
METERS_PER_DEGREE_LNG = METERS_PER_DEGREE_LAT * math.cos(math.radians(ORIGIN_LAT))


def convert_to_lng_lat(point):
    east_m, north_m = point
    return (
        round(ORIGIN_LNG + east_m / METERS_PER_DEGREE_LNG, 7),
        round(ORIGIN_LAT + north_m / METERS_PER_DEGREE_LAT, 7),
    )


def convert_to_meters(location):
    lng, lat = location
    return (
        round((lng - ORIGIN_LNG) * METERS_PER_DEGREE_LNG),
        round((lat - ORIGIN_LAT) * METERS_PER_DEGREE_LAT),
    )


def build_square(west_m, south_m, size_m=20):
    """Return a closed ring with a point at each corner and at the middle of each side."""
    steps = [(0, 0), (1, 0), (2, 0), (2, 1), (2, 2), (1, 2), (0, 2), (0, 1), (0, 0)]
    return [(west_m + east * size_m // 2, south_m + north * size_m // 2) for east, north in steps]


class OsmBuilder:
    """Ways that pass through the same point share its node. Ids count up from 1."""

    def __init__(self):
        self._root = ElementTree.Element("osm", version="0.6")
        self._nodes = {}

    def tag_node(self, point, **tags):
        self._add_tags(self._get_node(point), tags)

    def add_way(self, *points, **tags):
        nodes = [self._get_node(point) for point in points]
        way = self._add_element("way", tags)
        for node in nodes:
            ElementTree.SubElement(way, "nd", ref=node.get("id"))
        return way.get("id")

    def add_path(self, *points, **tags):
        return self.add_way(*points, **{"highway": "footway"} | tags)

    def add_building(self, west_m, south_m, **tags):
        """Add a 20 m square, and return its building id on the campus `north`."""
        way_id = self.add_way(*build_square(west_m, south_m), **{"building": "yes"} | tags)
        return f"north:w{way_id}"

    def add_multipolygon(self, outer_way_ids, inner_way_ids=(), **tags):
        relation = self._add_element("relation", {"type": "multipolygon"} | tags)
        for role, way_ids in (("outer", outer_way_ids), ("inner", inner_way_ids)):
            for way_id in way_ids:
                ElementTree.SubElement(relation, "member", type="way", ref=way_id, role=role)

    def remove_node(self, point):
        """Leave the node out of the file, as the boundary of an extract does."""
        self._root.remove(self._nodes[point])

    def write_file(self, path):
        ElementTree.ElementTree(self._root).write(path, encoding="utf-8")
        return path

    def _get_node(self, point):
        if point not in self._nodes:
            lng, lat = convert_to_lng_lat(point)
            self._nodes[point] = self._add_element("node", {}, lon=str(lng), lat=str(lat))
        return self._nodes[point]

    def _add_element(self, name, tags, **attributes):
        element_id = str(len(self._root.findall(name)) + 1)
        element = ElementTree.SubElement(self._root, name, id=element_id, **attributes)
        self._add_tags(element, tags)
        return element

    def _add_tags(self, element, tags):
        for key, value in tags.items():
            ElementTree.SubElement(element, "tag", k=key, v=value)
