"""Building footprints and rounded outlines, in local meters."""

import math

import numpy as np
import shapely
from shapely import LineString, Point, Polygon, affinity, box

from campus_guide_dev.demo.site_plans.models import Area, Coordinate, Footprint

CURVE_VERTEX_COUNT = 9


def build_circle(x: float, y: float, radius: float) -> Polygon:
    return Point(x, y).buffer(radius, quad_segs=6)


# Each shape spans -10 to 10 on both axes, with its front at y = 10.
SHAPE_SIZE = 20
SHAPES = {
    "apse": box(-10, -10, 10, 3) | build_circle(0, 4, 6) | box(-8, 0, 8, 5),
    "comb": box(-10, -10, 10, 10) - box(-6, 0, -2, 10) - box(2, 0, 6, 10) - box(7, -10, 10, -7),
    "courtyard": box(-10, -10, 10, 10) - box(-5, -4, 5, 4) - box(7, 7, 10, 10),
    "cross": box(-5, -6, 5, 10) | box(-10, -4, 10, 2) | build_circle(0, -6, 4),
    "dome": build_circle(0, 1, 8) | box(-10, -4, 10, 4),
    "fan": Polygon([(-5, 10), (5, 10), (6, 6), (10, -6), (4, -10), (-4, -10), (-10, -6), (-6, 6)]),
    "h": box(-10, -10, 10, 10) - box(-5, 4, 5, 10) - box(-5, -10, 5, -5) | box(-2, 0, 2, 7),
    "l": box(-10, -10, 10, 10) - box(-10, 2, 2, 10) - box(6, -10, 10, -7),
    "portico": box(-10, -7, 10, 6) | box(-3, -10, 3, 10) | box(-10, 0, -7, 8) | box(7, 0, 10, 8),
    "stepped": box(-10, -10, 3, 6) | box(-4, -7, 7, 10) | box(0, -4, 10, 5),
    "u": box(-10, -10, 10, 10) - box(-5, -1, 5, 10) - box(-10, -10, -8, -7) - box(8, -10, 10, -7),
    "wedge": Polygon([(-10, -10), (10, -10), (10, 2), (-6, 10), (-10, 10)]) - box(3, -10, 6, -6),
}


def build_footprint(footprint: Footprint) -> Polygon:
    scaled = affinity.scale(
        SHAPES[footprint.shape],
        footprint.width_m / SHAPE_SIZE,
        footprint.depth_m / SHAPE_SIZE,
        origin=(0, 0),
    )
    rotated = affinity.rotate(scaled, -footprint.facing_deg, origin=(0, 0))
    return Polygon(affinity.translate(rotated, *footprint.position))


def build_corner_curve(
    previous: Coordinate, corner: Coordinate, following: Coordinate, radius_m: float
) -> list[Coordinate]:
    """Return a quadratic Bézier curve that replaces up to ``radius_m`` on each side of corner."""
    start, end = (
        LineString([corner, neighbor]).interpolate(min(radius_m, math.dist(corner, neighbor) / 2))
        for neighbor in (previous, following)
    )
    return [
        (
            (1 - t) ** 2 * start.x + 2 * (1 - t) * t * corner[0] + t**2 * end.x,
            (1 - t) ** 2 * start.y + 2 * (1 - t) * t * corner[1] + t**2 * end.y,
        )
        for t in np.linspace(0, 1, CURVE_VERTEX_COUNT)
    ]


def build_rounded_line(points: list[Coordinate], radius_m: float) -> LineString:
    """Round every corner. The line is closed when its first and last points are equal."""
    is_closed = points[0] == points[-1]
    padded = [points[-2], *points] if is_closed else points
    curves = [
        vertex
        for previous, corner, following in zip(padded, padded[1:], padded[2:], strict=False)
        for vertex in build_corner_curve(previous, corner, following, radius_m)
    ]
    vertices = [*curves, curves[0]] if is_closed else [points[0], *curves, points[-1]]
    return shapely.remove_repeated_points(LineString(vertices), tolerance=0.01)


def build_area_polygon(area: Area) -> Polygon:
    return Polygon(build_rounded_line([*area.points, area.points[0]], area.radius_m).coords)
