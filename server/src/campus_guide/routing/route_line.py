"""Turns a search result into a polyline whose sections are the edges that it follows."""

from bisect import bisect_right
from typing import NamedTuple

import numpy as np

from campus_guide.geometry.projection import (
    FloatArray,
    PlanePoint,
    calculate_bearing,
    calculate_cumulative_distances,
    interpolate_polyline,
)
from campus_guide.routing.network import PathNetwork
from campus_guide.routing.path_data import WayAttributes
from campus_guide.routing.search import NODE_TOLERANCE_M, ArcSpan, NetworkPath

# Point 0 is the origin, and point 1 is where the line joins the network.
NETWORK_START_INDEX = 1


class Section(NamedTuple):
    arc: int
    attributes: WayAttributes
    first_index: int
    # From the start of the line.
    start_m: float
    end_m: float


class RouteLine:
    def __init__(
        self, points: FloatArray, distances_m: list[float], sections: list[Section]
    ) -> None:
        self.points = points
        # From the start of the line to each point.
        self.distances_m = distances_m
        self.length_m = distances_m[-1]
        self.sections = sections
        self._point_list: list[PlanePoint] = points.tolist()

    def measure_bearing(self, start_m: float, end_m: float) -> float:
        """Return the bearing of the chord between two distances along the line."""
        return calculate_bearing(self.interpolate_point(start_m), self.interpolate_point(end_m))

    def interpolate_point(self, distance_m: float) -> PlanePoint:
        return interpolate_polyline(self._point_list, self.distances_m, distance_m)


def build_route_line(network: PathNetwork, path: NetworkPath) -> RouteLine:
    spans = [span for span in path.spans if span.end_m - span.start_m > NODE_TOLERANCE_M]
    point_indexes: list[int] = []
    first_indexes = []
    for span in spans:
        first_indexes.append(NETWORK_START_INDEX + len(point_indexes))
        point_indexes += _list_point_indexes(network, span)

    points = np.empty((NETWORK_START_INDEX + 1 + len(point_indexes), 2))
    points[0] = path.origin.source_point
    points[NETWORK_START_INDEX] = path.origin.position.point
    points[NETWORK_START_INDEX + 1 :] = network.points.take(point_indexes, axis=0)
    # The last span stops at the destination, short of the network point that follows it.
    points[-1] = path.destination.position.point

    distances_m = calculate_cumulative_distances(points).tolist()
    last_indexes = [*first_indexes[1:], len(points) - 1]
    sections = [
        Section(
            span.arc,
            network.edge_attributes[span.arc // 2],
            first_index,
            distances_m[first_index],
            distances_m[last_index],
        )
        for span, first_index, last_index in zip(spans, first_indexes, last_indexes, strict=False)
    ]
    return RouteLine(points, distances_m, sections)


def _list_point_indexes(network: PathNetwork, span: ArcSpan) -> range:
    """Return the network points after the span's start, up to the first at or past its end."""
    edge, is_reversed = divmod(span.arc, 2)
    first, last = network.first_points[edge], network.first_points[edge + 1] - 1
    indexes = range(last - 1, first - 1, -1) if is_reversed else range(first + 1, last + 1)
    if span.start_m == 0 and span.end_m == network.edge_lengths_m[edge]:
        return indexes

    arc_start_m = network.point_distances_m[last if is_reversed else first]
    offsets_m = np.abs(network.point_distances_m[indexes] - arc_start_m).tolist()
    start = bisect_right(offsets_m, span.start_m + NODE_TOLERANCE_M / 2)
    end = bisect_right(offsets_m, span.end_m - NODE_TOLERANCE_M / 2)
    return indexes[start : end + 1]
