"""The kinds of step, and the words for each kind of turn."""

from enum import StrEnum

# In degrees.
MIN_TURN_ANGLE = 25
MIN_FULL_TURN_ANGLE = 55
MIN_SHARP_TURN_ANGLE = 130
MIN_U_TURN_ANGLE = 165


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


def classify_turn(turn_angle: float) -> Maneuver:
    """A positive `turn_angle` is to the right."""
    angle, is_right = abs(turn_angle), turn_angle > 0
    if angle < MIN_TURN_ANGLE:
        return Maneuver.STRAIGHT
    if angle < MIN_FULL_TURN_ANGLE:
        return Maneuver.SLIGHT_RIGHT if is_right else Maneuver.SLIGHT_LEFT
    if angle < MIN_SHARP_TURN_ANGLE:
        return Maneuver.TURN_RIGHT if is_right else Maneuver.TURN_LEFT
    if angle < MIN_U_TURN_ANGLE:
        return Maneuver.SHARP_RIGHT if is_right else Maneuver.SHARP_LEFT
    return Maneuver.U_TURN
