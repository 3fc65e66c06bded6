"""Words a route's decision points as the steps that a person would say."""

from collections.abc import Mapping
from enum import StrEnum
from typing import NamedTuple

from campus_guide.routing.decision_points import (
    BEARING_DISTANCE_M,
    MIN_TURN_ANGLE,
    DecisionKind,
    DecisionPoint,
    find_decision_points,
    get_departure_distance,
)
from campus_guide.routing.network import PathNetwork
from campus_guide.routing.path_data import WayKind
from campus_guide.routing.projection import PlanePoint, calculate_bearing, calculate_turn_angle
from campus_guide.routing.route_line import RouteLine, Section

MAX_SLIGHT_TURN_ANGLE = 55
MIN_SHARP_TURN_ANGLE = 130
MIN_U_TURN_ANGLE = 165
# A name that the route follows for less than this distance is not worth saying.
MIN_NAMED_DISTANCE_M = 15
COMPASS_DIRECTIONS = [
    "north", "northeast", "east", "southeast", "south", "southwest", "west", "northwest"
]  # fmt: skip


class Maneuver(StrEnum):
    DEPART = "depart"
    STRAIGHT = "straight"
    SLIGHT_LEFT = "slight-left"
    SLIGHT_RIGHT = "slight-right"
    TURN_LEFT = "turn-left"
    TURN_RIGHT = "turn-right"
    SHARP_LEFT = "sharp-left"
    SHARP_RIGHT = "sharp-right"
    U_TURN = "u-turn"
    STAIRS = "stairs"
    ELEVATOR = "elevator"
    ARRIVE = "arrive"


TURN_PHRASES = {
    Maneuver.STRAIGHT: "Continue straight",
    Maneuver.SLIGHT_LEFT: "Bear left",
    Maneuver.SLIGHT_RIGHT: "Bear right",
    Maneuver.TURN_LEFT: "Turn left",
    Maneuver.TURN_RIGHT: "Turn right",
    Maneuver.SHARP_LEFT: "Turn sharp left",
    Maneuver.SHARP_RIGHT: "Turn sharp right",
    Maneuver.U_TURN: "Turn around",
}


class Instruction(NamedTuple):
    text: str
    maneuver: Maneuver
    line_index: int


class NamedPoint(NamedTuple):
    name: str
    point: PlanePoint


def build_instructions(
    network: PathNetwork,
    node_landmarks: Mapping[int, str],
    line: RouteLine,
    origin_name: str | None,
    destination: NamedPoint | None,
) -> list[Instruction]:
    points = find_decision_points(network, line)
    leg_ends = [*(point.first_section for point in points), len(line.sections)]
    street_name = _find_street_name(line.sections[: leg_ends[0]])
    instructions = [
        Instruction(_describe_departure(line, street_name, origin_name), Maneuver.DEPART, 0)
    ]

    last_landmark = origin_name
    for point, leg_end in zip(points, leg_ends[1:], strict=True):
        section = line.sections[point.first_section]
        # The first section starts inside an edge, away from that edge's start node.
        node = network.arc_start_nodes[section.arc] if point.first_section else None
        landmark = None if node is None else node_landmarks.get(node)
        if point.kind == DecisionKind.TURN:
            maneuver = classify_turn(point.turn_angle)
            leg = line.sections[point.last_section : leg_end]
            text = TURN_PHRASES[maneuver] + _describe_leg(
                leg, street_name, landmark if landmark != last_landmark else None
            )
            street_name, last_landmark = _find_street_name(leg), landmark
        else:
            maneuver, text = _describe_level_change(line, point)
        instructions.append(Instruction(text, maneuver, section.first_index))

    arrival_text = _describe_arrival(line, destination)
    return [*instructions, Instruction(arrival_text, Maneuver.ARRIVE, len(line.points) - 1)]


def classify_turn(turn_angle: float) -> Maneuver:
    angle, is_right = abs(turn_angle), turn_angle > 0
    if angle < MIN_TURN_ANGLE:
        return Maneuver.STRAIGHT
    if angle < MAX_SLIGHT_TURN_ANGLE:
        return Maneuver.SLIGHT_RIGHT if is_right else Maneuver.SLIGHT_LEFT
    if angle < MIN_SHARP_TURN_ANGLE:
        return Maneuver.TURN_RIGHT if is_right else Maneuver.TURN_LEFT
    if angle < MIN_U_TURN_ANGLE:
        return Maneuver.SHARP_RIGHT if is_right else Maneuver.SHARP_LEFT
    return Maneuver.U_TURN


def _find_street_name(leg: list[Section]) -> str:
    """Return the name of the way that the leg starts on, ignoring its first few meters."""
    for section in leg:
        is_past_start = section.end_m - leg[0].start_m >= MIN_NAMED_DISTANCE_M
        if is_past_start and section.attributes.kind != WayKind.CROSSING:
            return section.attributes.name
    return ""


def _describe_departure(line: RouteLine, street_name: str, origin_name: str | None) -> str:
    start_m = get_departure_distance(line)
    bearing = line.measure_bearing(start_m, start_m + BEARING_DISTANCE_M)
    direction = COMPASS_DIRECTIONS[round(bearing / 45) % len(COMPASS_DIRECTIONS)]
    opening = f"Leave {origin_name} and head" if origin_name else "Head"
    return f"{opening} {direction} on {street_name}" if street_name else f"{opening} {direction}"


def _describe_leg(leg: list[Section], previous_street_name: str, landmark: str | None) -> str:
    """Return the words that follow the turn phrase, with a leading space, or ""."""
    first_way = leg[0].attributes
    if first_way.kind == WayKind.CROSSING:
        return f" and cross {first_way.name or 'the street'}"
    if street_name := _find_street_name(leg):
        is_same_street = street_name == previous_street_name
        return f" to stay on {street_name}" if is_same_street else f" onto {street_name}"
    return f" at {landmark}" if landmark else ""


def _describe_level_change(line: RouteLine, point: DecisionPoint) -> tuple[Maneuver, str]:
    if point.kind == DecisionKind.ELEVATOR:
        maneuver, action = Maneuver.ELEVATOR, "take the elevator"
    else:
        stairs = line.sections[point.last_section]
        is_reversed = stairs.arc % 2 == 1
        incline_sign = stairs.attributes.incline_sign * (-1 if is_reversed else 1)
        maneuver = Maneuver.STAIRS
        action = {1: "go up the stairs", -1: "go down the stairs", 0: "take the stairs"}[
            incline_sign
        ]
    turn = classify_turn(point.turn_angle)
    if turn == Maneuver.STRAIGHT:
        return maneuver, action.capitalize()
    return maneuver, f"{TURN_PHRASES[turn]} and {action}"


def _describe_arrival(line: RouteLine, destination: NamedPoint | None) -> str:
    if destination is None:
        return "Arrive at your destination"
    angle = calculate_turn_angle(
        line.measure_bearing(line.length_m - BEARING_DISTANCE_M, line.length_m),
        calculate_bearing(line.interpolate_point(line.length_m), destination.point),
    )
    if line.sections and MAX_SLIGHT_TURN_ANGLE <= abs(angle) <= MIN_SHARP_TURN_ANGLE:
        return f"Arrive at {destination.name}, on your {'right' if angle > 0 else 'left'}"
    return f"Arrive at {destination.name}"
