"""Turns a route's patterns into what a rider sees: a name, a colour, paths and one stop list."""

import re
from dataclasses import dataclass

from shapely import LineString, MultiLineString

from campus_guide.geometry.locations import METERS_PER_DEGREE, Coordinate
from campus_guide.transit.gtfs.rows import RouteRow
from campus_guide.transit.patterns import Pattern

DEFAULT_COLORS = ("#1565C0", "#2E7D32", "#AD1457", "#6A1B9A", "#00838F", "#D84315", "#5D4037")
SIMPLIFY_TOLERANCE_DEGREES = 1.5 / METERS_PER_DEGREE
SAME_STREET_TOLERANCE_DEGREES = 30 / METERS_PER_DEGREE


@dataclass(frozen=True)
class RouteSummary:
    id: str
    name: str
    short_name: str
    color: str
    path: list[Coordinate]
    branch_paths: list[list[Coordinate]]
    stop_ids: list[str]


def summarize_route(row: RouteRow, route_index: int, patterns: list[Pattern]) -> RouteSummary:
    """`patterns` are ordered by trip count; the first that has the most stops is the main one."""
    patterns = sorted(
        patterns, key=lambda pattern: (not pattern.has_shape, -len(set(pattern.stop_ids)))
    )
    name = row.route_long_name or row.route_short_name or row.route_id
    color_match = re.fullmatch(r"#?([0-9A-F]{6})", row.route_color.upper())
    default_color = DEFAULT_COLORS[route_index % len(DEFAULT_COLORS)]
    path, *branch_paths = _select_distinct_paths(patterns)
    return RouteSummary(
        id=row.route_id,
        name=name,
        short_name=row.route_short_name or "".join(word[0] for word in name.split()[:3]).upper(),
        color=f"#{color_match[1]}" if color_match else default_color,
        path=path,
        branch_paths=branch_paths,
        stop_ids=_merge_stop_ids(patterns),
    )


def _select_distinct_paths(patterns: list[Pattern]) -> list[list[Coordinate]]:
    lines: list[LineString] = []
    for pattern in patterns:
        line = LineString(pattern.path)
        is_drawn = MultiLineString(lines).buffer(SAME_STREET_TOLERANCE_DEGREES).contains(line)
        if not is_drawn and pattern.has_shape == patterns[0].has_shape:
            lines.append(line)
    return [
        [(point[0], point[1]) for point in line.simplify(SIMPLIFY_TOLERANCE_DEGREES).coords]
        for line in lines
    ]


def _merge_stop_ids(patterns: list[Pattern]) -> list[str]:
    """List each stop once, placing a branch's stop after the stop that precedes it there."""
    stop_ids = list(dict.fromkeys(patterns[0].stop_ids))
    for pattern in patterns[1:]:
        insert_index = len(stop_ids)
        for stop_id in pattern.stop_ids:
            if stop_id not in stop_ids:
                stop_ids.insert(insert_index, stop_id)
            insert_index = stop_ids.index(stop_id) + 1
    return stop_ids
