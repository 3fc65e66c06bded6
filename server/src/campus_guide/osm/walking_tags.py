"""Interprets OpenStreetMap tags for a person on foot or in a wheelchair."""

import math
import re

from campus_guide.osm.reader import Tags
from campus_guide.routing.path_data import NodeFlag, WayAttributes, WayKind

MAX_STEP_FREE_INCLINE_PERCENT = 8
MAX_STEP_FREE_KERB_HEIGHT_M = 0.03

WAY_KINDS_BY_HIGHWAY = {
    **dict.fromkeys(
        ["footway", "path", "pedestrian", "cycleway", "track", "corridor", "platform"], WayKind.PATH
    ),
    **dict.fromkeys(
        ["living_street", "service", "residential", "unclassified", "road"], WayKind.STREET
    ),
    **dict.fromkeys(
        ["tertiary", "secondary", "primary", "tertiary_link", "secondary_link", "primary_link"],
        WayKind.MAIN_ROAD,
    ),
    "trunk": WayKind.MAIN_ROAD,
    "trunk_link": WayKind.MAIN_ROAD,
    "steps": WayKind.STAIRS,
    "elevator": WayKind.ELEVATOR,
}
PERMITTED_FOOT_VALUES = {"yes", "designated", "permissive", "official"}
DENIED_ACCESS_VALUES = {"no", "private", "agricultural", "forestry", "delivery", "military"}
SOLID_BARRIERS = {"fence", "wall", "hedge", "retaining_wall"}
STEP_BARRIERS = {"step", "stile", "turnstile", "full-height_turnstile", "kissing_gate"}

INCLINE_PATTERN = re.compile(r"[+-]?(\d+(?:[.,]\d+)?)\s*(%|°)?")
HEIGHT_PATTERN = re.compile(r"(\d+(?:\.\d+)?)\s*(m|cm|mm)?")
METERS_PER_UNIT = {None: 1, "m": 1, "cm": 0.01, "mm": 0.001}


def parse_way_attributes(tags: Tags) -> WayAttributes | None:
    """Return None for a way that the public may not walk on."""
    kind = _parse_way_kind(tags)
    if kind is None or _is_access_denied(tags):
        return None
    return WayAttributes(
        kind=kind,
        # Names on stairs and elevators are labels such as "Stair 3", not street names.
        name="" if kind in (WayKind.STAIRS, WayKind.ELEVATOR) else tags.get("name", ""),
        is_step_free=kind != WayKind.STAIRS and _is_step_free(tags),
        is_indoor=is_indoor(tags),
        incline_sign={"up": 1, "down": -1}.get(tags.get("incline", ""), 0),
    )


def parse_node_flags(tags: Tags) -> NodeFlag:
    flags = NodeFlag(0)
    barrier = tags.get("barrier")
    is_passage = barrier is not None or "entrance" in tags or "door" in tags
    is_solid = barrier in SOLID_BARRIERS and tags.get("foot") not in PERMITTED_FOOT_VALUES
    if is_solid or (is_passage and (_is_access_denied(tags) or tags.get("locked") == "yes")):
        flags |= NodeFlag.CLOSED
    if is_wheelchair_barrier(tags):
        flags |= NodeFlag.WHEELCHAIR_BARRIER
    if tags.get("highway") == "elevator":
        flags |= NodeFlag.ELEVATOR
    return flags


def is_wheelchair_barrier(node_tags: Tags) -> bool:
    if node_tags.get("wheelchair") in ("yes", "designated"):
        return False
    return (
        not _is_step_free(node_tags)
        or node_tags.get("barrier") in STEP_BARRIERS
        or node_tags.get("highway") == "steps"
        or node_tags.get("step_count", "0") != "0"
    )


def is_crossing(tags: Tags) -> bool:
    return "crossing" in (tags.get("footway"), tags.get("path"), tags.get("cycleway"))


def is_on_ground_level(tags: Tags) -> bool:
    """Level 1 counts too, because it is the ground floor in North American numbering."""
    return not {"0", "1"}.isdisjoint(tags.get("level", "0").split(";"))


def _parse_way_kind(tags: Tags) -> WayKind | None:
    is_foot_permitted = tags.get("foot") in PERMITTED_FOOT_VALUES
    if tags.get("motorroad") == "yes" and not is_foot_permitted:
        return None
    if tags.get("man_made") == "pier" or (tags.get("highway") == "bridleway" and is_foot_permitted):
        return WayKind.PATH
    kind = WAY_KINDS_BY_HIGHWAY.get(tags.get("highway", ""))
    return WayKind.CROSSING if kind == WayKind.PATH and is_crossing(tags) else kind


def _is_access_denied(tags: Tags) -> bool:
    return tags.get("foot", tags.get("access")) in DENIED_ACCESS_VALUES


def is_indoor(tags: Tags) -> bool:
    return (
        tags.get("indoor", "no") != "no"
        or tags.get("highway") in ("corridor", "elevator")
        or not is_on_ground_level(tags)
    )


def _is_step_free(tags: Tags) -> bool:
    return (
        tags.get("wheelchair") != "no"
        and tags.get("kerb") not in ("raised", "rolled")
        and _parse_height_m(tags.get("kerb:height", "")) <= MAX_STEP_FREE_KERB_HEIGHT_M
        and _parse_incline_percent(tags.get("incline", "")) <= MAX_STEP_FREE_INCLINE_PERCENT
    )


def _parse_incline_percent(incline: str) -> float:
    """Return the absolute gradient, or 0 for values without a number, such as "up"."""
    match = INCLINE_PATTERN.fullmatch(incline.strip())
    if match is None:
        return 0
    value = float(match[1].replace(",", "."))
    return 100 * abs(math.tan(math.radians(value))) if match[2] == "°" else value


def _parse_height_m(height: str) -> float:
    match = HEIGHT_PATTERN.fullmatch(height.strip())
    return float(match[1]) * METERS_PER_UNIT[match[2]] if match else 0
