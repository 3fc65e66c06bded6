"""Words a route's decision points as the steps that a person would say."""

from collections.abc import Mapping
from typing import NamedTuple

from campus_guide.geometry.projection import PlanePoint, calculate_bearing, calculate_turn_angle
from campus_guide.routing.decision_points import (
    BEARING_DISTANCE_M,
    DecisionKind,
    DecisionPoint,
    find_decision_points,
    get_departure_distance,
)
from campus_guide.routing.maneuvers import (
    MIN_FULL_TURN_ANGLE,
    MIN_SHARP_TURN_ANGLE,
    TURN_PHRASES,
    Maneuver,
    classify_turn,
)
from campus_guide.routing.network import PathNetwork
from campus_guide.routing.path_data import WayKind
from campus_guide.routing.route_line import RouteLine, Section

# A name that the route follows for less than this distance is not worth saying.
MIN_NAMED_DISTANCE_M = 15
FINAL_APPROACH_M = 50
COMPASS_DIRECTIONS = (
    *("north", "northeast", "east", "southeast"),
    *("south", "southwest", "west", "northwest"),
)
STAIRS_PHRASES_BY_INCLINE = {1: "go up the stairs", -1: "go down the stairs", 0: "take the stairs"}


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
    # Index 0 of these lists is the departure, and index i is decision point i - 1.
    leg_starts = [0, *(point.last_section for point in points)]
    leg_ends = [*(point.first_section for point in points), len(line.sections)]
    legs = [line.sections[start:end] for start, end in zip(leg_starts, leg_ends, strict=True)]
    street_names = [_find_street_name(leg) for leg in legs]
    landmarks = [
        origin_name,
        *(_find_landmark(network, node_landmarks, line, point) for point in points),
        destination.name if destination else None,
    ]
    # Near the end, "toward" the destination says more than "at" one of its neighbors.
    if destination and points and line.length_m - legs[-1][0].start_m <= FINAL_APPROACH_M:
        landmarks[-2] = None

    departure_text = _describe_departure(line, origin_name, street_names[0], landmarks[1])
    instructions = [Instruction(departure_text, Maneuver.DEPART, 0)]

    for index, point in enumerate(points, start=1):
        if point.kind == DecisionKind.TURN:
            maneuver = classify_turn(point.turn_angle)
            landmark = _describe_landmark(*landmarks[index - 1 : index + 2])
            street = _describe_street(*street_names[index - 1 : index + 1])
            text = _describe_turn(line, point, street, landmark)
        else:
            maneuver, text = _describe_level_change(line, point)
        line_index = line.sections[point.first_section].first_index
        instructions.append(Instruction(text, maneuver, line_index))

    arrival_text = _describe_arrival(line, destination)
    return [*instructions, Instruction(arrival_text, Maneuver.ARRIVE, len(line.points) - 1)]


def _find_street_name(leg: list[Section]) -> str:
    """Return the name of the way that the leg starts on, ignoring its first few meters."""
    for section in leg:
        is_past_start = section.end_m - leg[0].start_m >= MIN_NAMED_DISTANCE_M
        if is_past_start and section.attributes.kind != WayKind.CROSSING:
            return section.attributes.name
    return ""


def _find_landmark(
    network: PathNetwork, node_landmarks: Mapping[int, str], line: RouteLine, point: DecisionPoint
) -> str | None:
    # The first section starts inside an edge, away from that edge's start node.
    if point.first_section == 0:
        return None
    return node_landmarks.get(network.arc_start_nodes[line.sections[point.first_section].arc])


def _describe_departure(
    line: RouteLine, origin_name: str | None, street_name: str, next_landmark: str | None
) -> str:
    start_m = get_departure_distance(line)
    bearing = line.measure_bearing(start_m, start_m + BEARING_DISTANCE_M)
    direction = COMPASS_DIRECTIONS[round(bearing / 45) % len(COMPASS_DIRECTIONS)]
    street = f" on {street_name}" if street_name else ""
    if origin_name:
        return f"Leave {origin_name} and head {direction}{street}"
    return f"Head {direction}{street or _describe_target(None, next_landmark)}"


def _describe_turn(line: RouteLine, point: DecisionPoint, street: str, landmark: str) -> str:
    """`street` and `landmark` are phrases with a leading space, or empty."""
    phrase = TURN_PHRASES[classify_turn(point.turn_angle)]
    if point.second_turn_angle is None:
        crossing = _describe_crossing(line.sections[point.last_section : point.last_section + 1])
        return phrase + (crossing or street or landmark)
    crossing = _describe_crossing(line.sections[point.first_section : point.last_section])
    side = "right" if point.second_turn_angle > 0 else "left"
    return f"{phrase}{crossing}, then turn {side}{street}"


def _describe_crossing(sections: list[Section]) -> str:
    for section in sections:
        if section.attributes.kind == WayKind.CROSSING:
            return f" and cross {section.attributes.name or 'the street'}"
    return ""


def _describe_street(previous_name: str, name: str) -> str:
    if not name:
        return ""
    return f" to stay on {name}" if name == previous_name else f" onto {name}"


def _describe_landmark(previous_name: str | None, name: str | None, next_name: str | None) -> str:
    """A building that the previous step was also beside does not identify this turn."""
    if name and name != previous_name:
        return f" at {name}"
    return _describe_target(name, next_name)


def _describe_target(name: str | None, next_name: str | None) -> str:
    return f" toward {next_name}" if next_name and next_name != name else ""


def _describe_level_change(line: RouteLine, point: DecisionPoint) -> tuple[Maneuver, str]:
    if point.kind == DecisionKind.ELEVATOR:
        maneuver, action = Maneuver.ELEVATOR, "take the elevator"
    else:
        stairs = line.sections[point.last_section]
        is_reversed = stairs.arc % 2 == 1
        incline_sign = stairs.attributes.incline_sign * (-1 if is_reversed else 1)
        maneuver, action = Maneuver.STAIRS, STAIRS_PHRASES_BY_INCLINE[incline_sign]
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
    if line.sections and MIN_FULL_TURN_ANGLE <= abs(angle) <= MIN_SHARP_TURN_ANGLE:
        return f"Arrive at {destination.name}, on your {'right' if angle > 0 else 'left'}"
    return f"Arrive at {destination.name}"
