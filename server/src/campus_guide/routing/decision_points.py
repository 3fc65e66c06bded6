"""Finds the points of a route at which a person needs an instruction."""

from enum import Enum, auto
from itertools import pairwise
from typing import NamedTuple

from campus_guide.geometry.projection import calculate_turn_angle
from campus_guide.routing.maneuvers import MIN_FULL_TURN_ANGLE, MIN_TURN_ANGLE
from campus_guide.routing.network import PathNetwork
from campus_guide.routing.path_data import WayKind
from campus_guide.routing.route_line import RouteLine, Section

# A slight turn needs an instruction only when another branch competes with it: one that is at
# most this many degrees less straight.
COMPETING_BRANCH_MARGIN = 10
# Turns closer together than this are one maneuver.
MERGE_DISTANCE_M = 18
# Closer than this, they are also one turn, so that a left and a right cancel out.
MIN_SECOND_TURN_DISTANCE_M = 8
# The direction before and after a maneuver is measured over this distance.
BEARING_DISTANCE_M = 15
# GPS cannot resolve a turn that is this close to either end of the route.
MIN_END_DISTANCE_M = 8
# A shorter walk to the network is GPS error, and joining the network is then not a turn.
MIN_APPROACH_DISTANCE_M = 20


class DecisionKind(Enum):
    TURN = auto()
    STAIRS = auto()
    ELEVATOR = auto()


LEVEL_CHANGES = {WayKind.STAIRS: DecisionKind.STAIRS, WayKind.ELEVATOR: DecisionKind.ELEVATOR}


class DecisionPoint(NamedTuple):
    kind: DecisionKind
    # Indexes into the line's sections: the first and the last that the maneuver enters.
    first_section: int
    last_section: int
    # Degrees; a right turn is positive.
    turn_angle: float = 0
    # Of a second turn that follows at once, as in "Turn left, then right".
    second_turn_angle: float | None = None


def find_decision_points(network: PathNetwork, line: RouteLine) -> list[DecisionPoint]:
    merged = _merge_close_points(line, _find_candidates(network, line))
    measured = [_measure_turn_angles(line, point) for point in merged]
    return [
        point
        for point in measured
        if point.kind != DecisionKind.TURN
        or abs(point.turn_angle) >= MIN_TURN_ANGLE
        or point.first_section == 0
    ]


def get_departure_distance(line: RouteLine) -> float:
    """Return the distance along the line from which the first instruction takes its direction."""
    approach_m = line.sections[0].start_m if line.sections else 0
    return approach_m if approach_m < MIN_APPROACH_DISTANCE_M else 0


def _find_candidates(network: PathNetwork, line: RouteLine) -> list[DecisionPoint]:
    if not line.sections:
        return []
    first_kind = LEVEL_CHANGES.get(line.sections[0].attributes.kind)
    if first_kind is None and line.sections[0].start_m >= MIN_APPROACH_DISTANCE_M:
        first_kind = DecisionKind.TURN
    candidates = [DecisionPoint(first_kind, 0, 0)] if first_kind else []

    min_turn_m = line.sections[0].start_m + MIN_END_DISTANCE_M
    max_turn_m = line.length_m - MIN_END_DISTANCE_M
    for index, (previous, section) in enumerate(pairwise(line.sections), start=1):
        kind = LEVEL_CHANGES.get(section.attributes.kind)
        if network.arc_start_nodes[section.arc] in network.elevator_nodes:
            kind = DecisionKind.ELEVATOR
        if kind is not None:
            candidates.append(DecisionPoint(kind, index, index))
        elif min_turn_m <= section.start_m <= max_turn_m and _is_turn(network, previous, section):
            candidates.append(DecisionPoint(DecisionKind.TURN, index, index))
    return candidates


def _is_turn(network: PathNetwork, previous: Section, section: Section) -> bool:
    bearings = network.arc_bearings
    arrival_bearing = bearings[previous.arc ^ 1] + 180
    angle = abs(calculate_turn_angle(arrival_bearing, bearings[section.arc]))
    if angle < MIN_TURN_ANGLE:
        return False
    branch_angles = [
        abs(calculate_turn_angle(arrival_bearing, bearings[arc]))
        for arc in network.get_outgoing_arcs(network.arc_start_nodes[section.arc])
        if arc not in (section.arc, previous.arc ^ 1)
    ]
    return bool(branch_angles) and (
        angle >= MIN_FULL_TURN_ANGLE or min(branch_angles) <= angle + COMPETING_BRANCH_MARGIN
    )


def _merge_close_points(line: RouteLine, candidates: list[DecisionPoint]) -> list[DecisionPoint]:
    merged: list[DecisionPoint] = []
    for point in candidates:
        if merged and _is_same_maneuver(line, merged[-1], point):
            merged[-1] = point._replace(first_section=merged[-1].first_section)
        else:
            merged.append(point)
    return merged


def _is_same_maneuver(line: RouteLine, previous: DecisionPoint, point: DecisionPoint) -> bool:
    """A turn absorbs whatever follows closely; stairs absorb only their own next flight."""
    start_m = line.sections[point.first_section].start_m
    if previous.kind == DecisionKind.TURN:
        return start_m - line.sections[previous.first_section].start_m < MERGE_DISTANCE_M
    gap_m = start_m - line.sections[previous.last_section].end_m
    return point.kind == previous.kind and gap_m < MERGE_DISTANCE_M


def _measure_turn_angles(line: RouteLine, point: DecisionPoint) -> DecisionPoint:
    start_m = line.sections[point.first_section].start_m
    is_turn = point.kind == DecisionKind.TURN
    end_m = line.sections[point.last_section].start_m if is_turn else start_m
    approach_m = max(start_m - BEARING_DISTANCE_M, get_departure_distance(line))
    if approach_m == start_m:
        return point
    before = line.measure_bearing(approach_m, start_m)
    after = line.measure_bearing(end_m, end_m + BEARING_DISTANCE_M)

    if end_m - start_m >= MIN_SECOND_TURN_DISTANCE_M:
        between = line.measure_bearing(start_m, end_m)
        first, second = calculate_turn_angle(before, between), calculate_turn_angle(between, after)
        if min(abs(first), abs(second)) >= MIN_FULL_TURN_ANGLE:
            return point._replace(turn_angle=first, second_turn_angle=second)
    return point._replace(turn_angle=calculate_turn_angle(before, after))
