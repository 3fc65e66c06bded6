"""Extracts the background of the campus layer: land cover, water, roads and paths."""

from collections import defaultdict
from enum import StrEnum
from typing import NamedTuple

import shapely
from shapely.geometry.base import BaseGeometry

from campus_guide.osm.areas import iterate_areas
from campus_guide.osm.reader import OsmExtract, Tags
from campus_guide.osm.walking_tags import WAY_KINDS_BY_HIGHWAY, is_indoor
from campus_guide.routing.path_data import WayKind

# About 0.5 m and 0.1 m, which is under a pixel at the zoom of walking guidance.
SIMPLIFY_TOLERANCE_DEGREES = 5e-6
COORDINATE_DECIMALS = 6


class FeatureKind(StrEnum):
    """In drawing order, from the bottom."""

    GREEN = "green"
    WOOD = "wood"
    SPORT = "sport"
    WATER = "water"
    PARKING = "parking"
    PLAZA = "plaza"
    WATERWAY = "waterway"
    ROAD = "road"
    SERVICE = "service"
    PATH = "path"
    STEPS = "steps"
    BUILDING = "building"


AREA_TAGS = {
    FeatureKind.GREEN: {
        "leisure": {"park", "garden", "common", "golf_course", "playground"},
        "landuse": {"grass", "meadow", "recreation_ground", "village_green", "cemetery"},
        "natural": {"grassland", "heath"},
    },
    FeatureKind.WOOD: {"natural": {"wood", "scrub"}, "landuse": {"forest", "orchard"}},
    FeatureKind.SPORT: {"leisure": {"pitch", "track", "stadium"}},
    FeatureKind.WATER: {
        "natural": {"water", "bay"},
        "waterway": {"riverbank"},
        "landuse": {"reservoir", "basin"},
    },
    FeatureKind.PARKING: {"amenity": {"parking"}},
}
WATERWAYS = {"river", "stream", "canal"}
MOTORWAYS = {"motorway", "motorway_link"}


class LayerFeature(NamedTuple):
    kind: FeatureKind
    name: str | None
    geometry: BaseGeometry


def extract_background_features(extract: OsmExtract) -> list[LayerFeature]:
    features = [
        LayerFeature(kind, area.tags.get("name"), area.geometry)
        for area in iterate_areas(extract, lambda tags: _classify_area(tags) is not None)
        if (kind := _classify_area(area.tags))
    ]
    # Large areas first, so that a garden stays visible inside a park.
    features.sort(key=lambda feature: -feature.geometry.area)
    features += _extract_line_features(extract)
    return sorted(features, key=lambda feature: list(FeatureKind).index(feature.kind))


def simplify_geometry(geometry: BaseGeometry) -> BaseGeometry:
    simplified = shapely.orient_polygons(geometry.simplify(SIMPLIFY_TOLERANCE_DEGREES))
    return shapely.transform(simplified, lambda locations: locations.round(COORDINATE_DECIMALS))


def _extract_line_features(extract: OsmExtract) -> list[LayerFeature]:
    """Return one feature for each kind and name, which is far smaller than one for each way."""
    lines: defaultdict[tuple[FeatureKind, str | None], list[shapely.LineString]] = defaultdict(list)
    for way in extract.ways.values():
        kind = _classify_line(way.tags)
        if kind is None:
            continue
        is_labeled = kind in (FeatureKind.ROAD, FeatureKind.WATERWAY)
        for node_ids in extract.split_at_missing_nodes(way):
            line = shapely.LineString(extract.get_locations(node_ids))
            lines[kind, way.tags.get("name") if is_labeled else None].append(line)
    features = [
        LayerFeature(kind, name, shapely.line_merge(shapely.MultiLineString(parts)))
        for (kind, name), parts in lines.items()
    ]
    return [feature for feature in features if not feature.geometry.is_empty]


def _classify_area(tags: Tags) -> FeatureKind | None:
    if "building" in tags or is_indoor(tags) or tags.get("parking") == "underground":
        return None
    is_area = tags.get("area") == "yes" or tags.get("type") == "multipolygon"
    if is_area and tags.get("highway") in ("pedestrian", "footway"):
        return FeatureKind.PLAZA
    for kind, values_by_key in AREA_TAGS.items():
        if any(tags.get(key) in values for key, values in values_by_key.items()):
            return kind
    return None


def _classify_line(tags: Tags) -> FeatureKind | None:
    if is_indoor(tags) or tags.get("area") == "yes":
        return None
    if tags.get("waterway") in WATERWAYS and "tunnel" not in tags:
        return FeatureKind.WATERWAY
    highway = tags.get("highway", "")
    way_kind = WAY_KINDS_BY_HIGHWAY.get(highway)
    if highway == "service":
        return FeatureKind.SERVICE
    if highway in MOTORWAYS or way_kind in (WayKind.STREET, WayKind.MAIN_ROAD):
        return FeatureKind.ROAD
    if way_kind == WayKind.STAIRS:
        return FeatureKind.STEPS
    return FeatureKind.PATH if way_kind == WayKind.PATH else None
