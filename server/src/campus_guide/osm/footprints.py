"""Extracts building outlines and their entrances."""

import re
from dataclasses import dataclass

import shapely
from shapely.geometry.base import BaseGeometry

from campus_guide.osm.areas import iterate_areas
from campus_guide.osm.reader import OsmExtract, Tags
from campus_guide.osm.walking_tags import is_on_ground_level, is_wheelchair_barrier
from campus_guide.routing.building_site import Entrance, EntranceAccessibility, EntranceKind

# About 1 m: mappers sometimes put an entrance beside the outline instead of on it.
MAX_ENTRANCE_OFFSET_DEGREES = 1e-5
BUILDING_CODE_PATTERN = re.compile(r"[\w.-]{1,10}")
CLOSED_ENTRANCE_VALUES = {"no", "exit", "emergency", "service", "garage"}
ACCESSIBILITY_BY_WHEELCHAIR_VALUE = {
    "yes": EntranceAccessibility.ACCESSIBLE,
    "designated": EntranceAccessibility.ACCESSIBLE,
    "limited": EntranceAccessibility.LIMITED,
}


@dataclass(frozen=True)
class OsmFootprint:
    osm_id: str
    name: str
    code: str
    hours: str
    geometry: BaseGeometry
    entrances: list[Entrance]


def extract_footprints(extract: OsmExtract) -> list[OsmFootprint]:
    entrances = [
        _parse_entrance(*extract.node_locations[node_id], tags)
        for node_id, tags in sorted(extract.node_tags.items())
        if _is_entrance(tags) and node_id in extract.node_locations
    ]
    entrance_tree = shapely.STRtree([shapely.Point(item.lng, item.lat) for item in entrances])
    footprints = []
    for osm_id, tags, geometry in iterate_areas(extract, _is_building):
        entrance_indexes = entrance_tree.query(
            geometry.boundary, "dwithin", MAX_ENTRANCE_OFFSET_DEGREES
        )
        footprints.append(
            OsmFootprint(
                osm_id=osm_id,
                name=tags.get("name", "").strip(),
                code=_parse_code(tags),
                hours=tags.get("opening_hours", ""),
                geometry=geometry,
                entrances=[entrances[index] for index in sorted(entrance_indexes)],
            )
        )
    return footprints


def _is_building(tags: Tags) -> bool:
    """Indoor maps tag rooms as buildings too."""
    return tags.get("building", "no") not in ("no", "room") and tags.get("indoor", "no") == "no"


def _is_entrance(tags: Tags) -> bool:
    return "entrance" in tags or tags.get("building") == "entrance"


def _parse_code(tags: Tags) -> str:
    candidates = [tags.get("ref", ""), tags.get("short_name", "")]
    return next((code for code in candidates if BUILDING_CODE_PATTERN.fullmatch(code)), "")


def _parse_entrance(lng: float, lat: float, tags: Tags) -> Entrance:
    if (
        tags.get("entrance") in CLOSED_ENTRANCE_VALUES
        or tags.get("foot", tags.get("access")) in ("no", "delivery")
        or not is_on_ground_level(tags)
    ):
        kind = EntranceKind.CLOSED
    elif tags.get("entrance") == "main":
        kind = EntranceKind.MAIN
    else:
        kind = EntranceKind.SIDE

    if is_wheelchair_barrier(tags):
        return Entrance(lng, lat, kind, EntranceAccessibility.INACCESSIBLE)
    accessibility = ACCESSIBILITY_BY_WHEELCHAIR_VALUE.get(
        tags.get("wheelchair", ""), EntranceAccessibility.UNKNOWN
    )
    return Entrance(lng, lat, kind, accessibility)
