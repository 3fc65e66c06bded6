"""Map matching: how far along its pattern a vehicle is."""

from dataclasses import dataclass, replace

from campus_guide.geometry.locations import Coordinate, measure_bearing, measure_distance_m
from campus_guide.geometry.projection import calculate_turn_angle
from campus_guide.transit.patterns import Pattern
from campus_guide.transit.polyline import LinePosition
from campus_guide.transit.realtime import VehiclePosition
from campus_guide.transit.timetable import Timetable, Trip

MAX_PATH_OFFSET_M = 60.0
MAX_DETOUR_OFFSET_M = 400.0
# A bus first seen away from its path this long after its trip's start is not driving to it.
MAX_PULL_OUT_DELAY_S = 600
# Within this distance of its last match, a bus facing the wrong way is only maneuvering.
MAX_MANEUVER_DISTANCE_M = 100.0
# Degrees between a bus's bearing and its path, beyond which it faces the wrong way.
MAX_HEADING_ERROR = 100
# A shorter movement may be GPS noise, so it gives no direction.
MIN_MOVEMENT_M = 40.0

# Costs of a candidate match, in metres of offset from the path.
OPPOSITE_HEADING_COST = 60.0
PATTERN_CHANGE_COST = 20.0
COST_PER_METER_FROM_LAST_MATCH = 0.1
COST_PER_METER_FROM_SCHEDULE = 0.01
MAX_JUMP_COST = 50.0


@dataclass(frozen=True)
class Progress:
    """A vehicle's last match on a pattern.

    `distance_m` counts from the trip's first stop. It is negative before the bus gets there, and
    exceeds a loop's length while the bus waits just past the terminus after its trip.
    `anchor_point` is a recent position, which gives the direction if the feed has no bearing.
    """

    trip_id: str | None
    pattern_index: int
    distance_m: float
    is_on_path: bool
    anchor_point: Coordinate | None = None


def match_position(
    timetable: Timetable, route_id: str, position: VehiclePosition, previous: Progress | None
) -> Progress | None:
    """Return the vehicle's progress, or None if it has left the route."""
    anchor_point = (previous and previous.anchor_point) or position.point
    if measure_distance_m(anchor_point, position.point) >= MIN_MOVEMENT_M:
        if position.bearing is None:
            position = replace(position, bearing=measure_bearing(anchor_point, position.point))
        anchor_point = position.point

    trip = timetable.trips.get(position.trip_id or "")
    if trip and not trip.is_frequency_based:
        progress = _match_scheduled_trip(timetable, trip, position, previous)
    else:
        indexes = [trip.pattern_index] if trip else timetable.pattern_indexes_by_route[route_id]
        progress = _match_best_pattern(timetable, indexes, position, previous)
    return progress and replace(progress, anchor_point=anchor_point)


def _match_scheduled_trip(
    timetable: Timetable, trip: Trip, position: VehiclePosition, previous: Progress | None
) -> Progress | None:
    pattern = timetable.patterns[trip.pattern_index]
    day_start = timetable.get_day_start(timetable.find_service_date(trip, position.timestamp))
    elapsed_s = position.timestamp - day_start - trip.start_time_s
    last_match = previous if previous and previous.trip_id == trip.id else None

    if last_match:
        expected_m = last_match.distance_m
    elif previous:
        expected_m = 0.0  # The bus has just changed trips, so it is near the first stop.
    else:
        elapsed_ratio = elapsed_s / max(trip.end_time_s - trip.start_time_s, 1)
        expected_m = min(max(elapsed_ratio, 0), 1) * pattern.stop_distances_m[-1]

    projections = pattern.polyline.find_projections(position.point)
    best_match = _select_projection(pattern, projections, position, expected_m, bool(last_match))
    if best_match:
        _, distance_m = best_match
        if distance_m > pattern.polyline.length_m + MAX_MANEUVER_DISTANCE_M:
            # The bus has left the terminus under this trip's id, so it is running this trip late.
            distance_m -= pattern.polyline.length_m
        return Progress(trip.id, trip.pattern_index, distance_m, is_on_path=True)

    is_pulling_out = elapsed_s < 0 or (
        last_match.distance_m < 0 if last_match else elapsed_s < MAX_PULL_OUT_DELAY_S
    )
    if is_pulling_out:
        return Progress(trip.id, trip.pattern_index, -projections[0].offset_m, is_on_path=False)
    if projections[0].offset_m > MAX_DETOUR_OFFSET_M:
        return None
    distance_m = last_match.distance_m if last_match else projections[0].distance_m
    return Progress(trip.id, trip.pattern_index, distance_m, is_on_path=False)


def _match_best_pattern(
    timetable: Timetable,
    pattern_indexes: list[int],
    position: VehiclePosition,
    previous: Progress | None,
) -> Progress | None:
    """Match a vehicle that has no schedule, by its position, heading and last match."""
    last_match = previous if previous and previous.pattern_index in pattern_indexes else None
    preferred_index = last_match.pattern_index if last_match else pattern_indexes[0]
    options = []
    for index in pattern_indexes:
        pattern = timetable.patterns[index]
        expected_m = last_match.distance_m if last_match and index == preferred_index else None
        projections = pattern.polyline.find_projections(position.point)
        best_match = _select_projection(
            pattern, projections, position, expected_m, expected_m is not None
        )
        if best_match:
            cost, distance_m = best_match
            if pattern.is_loop:
                distance_m %= pattern.polyline.length_m
            cost += 0 if index == preferred_index else PATTERN_CHANGE_COST
            options.append((cost, Progress(None, index, distance_m, is_on_path=True)))
    if options:
        return min(options, key=lambda option: option[0])[1]

    nearest = timetable.patterns[preferred_index].polyline.find_projections(position.point)[0]
    if last_match and nearest.offset_m <= MAX_DETOUR_OFFSET_M:
        return replace(last_match, trip_id=None, is_on_path=False)
    return None


def _select_projection(
    pattern: Pattern,
    projections: list[LinePosition],
    position: VehiclePosition,
    expected_m: float | None,
    is_tracked: bool,
) -> tuple[float, float] | None:
    """Return the (cost, distance_m) of the likeliest pass, or None if the bus is on none.

    `is_tracked` tells that `expected_m` is the vehicle's last match and not a guess.
    """
    # Straight lines between stops only approximate the streets.
    max_offset_m = MAX_PATH_OFFSET_M if pattern.has_shape else MAX_DETOUR_OFFSET_M
    jump_cost = COST_PER_METER_FROM_LAST_MATCH if is_tracked else COST_PER_METER_FROM_SCHEDULE
    options = []
    for projection in projections:
        if projection.offset_m > max_offset_m:
            break
        cost, distance_m = projection.offset_m, projection.distance_m
        is_opposite = _is_opposite_heading(position.bearing, projection.heading)
        if expected_m is not None:
            distance_m = _select_lap(pattern, distance_m, expected_m)
            jump_m = abs(distance_m - expected_m)
            cost += min(jump_m * jump_cost, MAX_JUMP_COST)
            if is_tracked and is_opposite and pattern.has_shape:
                if jump_m > MAX_MANEUVER_DISTANCE_M:
                    continue
                distance_m = max(distance_m, expected_m)
        options.append((cost + (OPPOSITE_HEADING_COST if is_opposite else 0), distance_m))
    return min(options, default=None)


def _select_lap(pattern: Pattern, distance_m: float, expected_m: float) -> float:
    """Shift `distance_m` to the previous or next lap if that is nearer to `expected_m`."""
    if not pattern.is_loop:
        return distance_m
    lap_length_m = pattern.polyline.length_m
    distances_m = (distance_m + lap * lap_length_m for lap in (0, -1, 1))
    return min(distances_m, key=lambda candidate_m: abs(candidate_m - expected_m))


def _is_opposite_heading(bearing: float | None, heading: float) -> bool:
    return bearing is not None and abs(calculate_turn_angle(heading, bearing)) > MAX_HEADING_ERROR
