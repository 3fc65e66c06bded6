"""Patterns: a sequence of stops, each located along the path that the bus drives."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import accumulate

from campus_guide.geometry.locations import Coordinate, measure_distance_m
from campus_guide.transit.polyline import Polyline

MAX_LOOP_GAP_M = 100.0
# Generous, because operators move stops without redrawing shapes.
MAX_STOP_OFFSET_M = 400.0
# Two stops on one block can project onto the shape in reverse order.
MAX_STOP_REVERSAL_M = 50.0
# Prefers the shorter trip when a shape passes the last stop twice at similar offsets.
OFFSET_PER_TRAVELED_METER = 0.01


@dataclass(frozen=True)
class Pattern:
    """`path` starts at the first stop. A loop's path returns there, even after its last stop."""

    route_id: str
    stop_ids: list[str]
    stop_points: list[Coordinate]
    stop_distances_m: list[float]
    path: list[Coordinate]
    is_loop: bool
    has_shape: bool

    @cached_property
    def polyline(self) -> Polyline:
        return Polyline(self.path)


def build_pattern(
    route_id: str, stop_ids: list[str], stop_points: list[Coordinate], shape: list[Coordinate]
) -> Pattern:
    """Locate the stops on `shape`, or join them directly if it is empty or does not fit them."""
    fits = [
        (*fit, polyline)
        for polyline in _list_start_sections(shape, stop_points[0])
        if (fit := _locate_stops(polyline, stop_points))
    ]
    if not fits:
        distances_m = [0.0, *accumulate(map(measure_distance_m, stop_points, stop_points[1:]))]
        is_loop = stop_ids[0] == stop_ids[-1]
        return Pattern(
            route_id, stop_ids, stop_points, distances_m, stop_points, is_loop, has_shape=False
        )

    _, distances_m, polyline = min(fits, key=lambda fit: fit[0])
    return_distances_m = [
        projection.distance_m
        for projection in polyline.find_projections(stop_points[0])
        if projection.offset_m <= MAX_LOOP_GAP_M and projection.distance_m >= distances_m[-1]
    ]
    is_loop = bool(return_distances_m) or stop_ids[0] == stop_ids[-1]
    path = polyline.extract_section(0, max(return_distances_m, default=distances_m[-1]))
    return Pattern(route_id, stop_ids, stop_points, distances_m, path, is_loop, has_shape=True)


def _list_start_sections(shape: list[Coordinate], first_stop: Coordinate) -> Iterator[Polyline]:
    """Yield the rest of `shape` from each point where it passes `first_stop`."""
    if len(set(shape)) < 2:
        return
    is_closed = measure_distance_m(shape[0], shape[-1]) <= MAX_LOOP_GAP_M
    polyline = Polyline([*shape, shape[0]] if is_closed else shape)
    for projection in polyline.find_projections(first_stop):
        section = polyline.extract_section(projection.distance_m, polyline.length_m)
        if is_closed:
            # A trip may start anywhere on a closed shape and continue past the shape's end.
            section += polyline.extract_section(0, projection.distance_m)
        if projection.offset_m <= MAX_STOP_OFFSET_M and len(set(section)) >= 2:
            yield Polyline(section)


def _locate_stops(
    polyline: Polyline, stop_points: Sequence[Coordinate]
) -> tuple[float, list[float]] | None:
    """Return the least total offset of the stops in order, and their distances (Viterbi)."""
    # Each entry is the cheapest (offset, distances) that ends at one pass of the latest stop.
    best_fits = [(measure_distance_m(stop_points[0], polyline.interpolate_point(0)), [0.0])]
    for point in stop_points[1:]:
        next_fits = []
        for projection in polyline.find_projections(point):
            options = [
                (total_offset_m + projection.offset_m, [*distances_m, projection.distance_m])
                for total_offset_m, distances_m in best_fits
                if projection.distance_m >= distances_m[-1] - MAX_STOP_REVERSAL_M
            ]
            if options and projection.offset_m <= MAX_STOP_OFFSET_M:
                next_fits.append(min(options))
        best_fits = next_fits

    complete_fits = [
        (offset_m + distances_m[-1] * OFFSET_PER_TRAVELED_METER, [*accumulate(distances_m, max)])
        for offset_m, distances_m in best_fits
        if distances_m[-1] >= 1  # A fit with every stop at the start of the line is no trip.
    ]
    return min(complete_fits, default=None)
