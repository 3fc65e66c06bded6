"""Assembles the API's walking route from a route line and its instructions."""

import math

from campus_guide.geometry.locations import COORDINATE_DECIMALS
from campus_guide.geometry.projection import Projection
from campus_guide.routing.building_site import EntranceAccessibility
from campus_guide.routing.instructions import Instruction
from campus_guide.routing.path_data import WayKind
from campus_guide.routing.route_line import RouteLine
from campus_guide.routing.schemas import WalkingRoute, WalkingStep

WALKING_SPEED_M_PER_S = 1.3
STAIRS_SPEED_M_PER_S = 0.5


def build_walking_route(
    projection: Projection,
    line: RouteLine,
    instructions: list[Instruction],
    entrance_accessibility: EntranceAccessibility | None,
) -> WalkingRoute:
    locations = projection.unproject(line.points).round(COORDINATE_DECIMALS).tolist()
    # Rounding the running totals keeps the sum of the steps equal to the route's distance.
    starts_m = [round(line.distances_m[instruction.line_index], 1) for instruction in instructions]
    ends_m = [*starts_m[1:], starts_m[-1]]
    steps = [
        WalkingStep(
            text=text,
            maneuver=maneuver,
            lat=locations[line_index][1],
            lng=locations[line_index][0],
            distance_m=round(end_m - start_m, 1),
            line_index=line_index,
        )
        for (text, maneuver, line_index), start_m, end_m in zip(
            instructions, starts_m, ends_m, strict=True
        )
    ]
    stairs_m = sum(
        section.end_m - section.start_m
        for section in line.sections
        if section.attributes.kind == WayKind.STAIRS
    )
    return WalkingRoute(
        distance_m=ends_m[-1],
        duration_s=math.ceil(
            (line.length_m - stairs_m) / WALKING_SPEED_M_PER_S + stairs_m / STAIRS_SPEED_M_PER_S
        ),
        line=locations,
        steps=steps,
        has_stairs=stairs_m > 0,
        entrance_accessibility=entrance_accessibility,
    )
