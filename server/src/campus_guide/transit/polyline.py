"""Linear referencing: positions along a bus path, in metres."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from campus_guide.geometry.locations import Coordinate
from campus_guide.geometry.projection import Projection


@dataclass(frozen=True)
class LinePosition:
    """A point on a polyline that is locally nearest to another point."""

    distance_m: float
    offset_m: float
    heading: float


class Polyline:
    def __init__(self, coordinates: Sequence[Coordinate]) -> None:
        """`coordinates` must hold at least two distinct points."""
        points = np.array(coordinates, dtype=float)
        is_distinct = np.append(True, np.diff(points, axis=0).any(axis=1))
        self._coordinates = points[is_distinct]
        self._scale = Projection.at_latitude(points[0, 1]).meters_per_degree
        self._vertices = self._coordinates * self._scale
        self._segments = np.diff(self._vertices, axis=0)
        self._segment_lengths_m = np.hypot(self._segments[:, 0], self._segments[:, 1])
        self._headings = np.degrees(np.arctan2(self._segments[:, 0], self._segments[:, 1])) % 360
        self._vertex_distances_m = np.append(0.0, np.cumsum(self._segment_lengths_m))
        self.length_m = float(self._vertex_distances_m[-1])

    def find_projections(self, point: Coordinate) -> list[LinePosition]:
        """Return one projection for each time the line passes `point`, nearest first."""
        vectors = np.array(point) * self._scale - self._vertices[:-1]
        fractions = (vectors * self._segments).sum(axis=1) / self._segment_lengths_m**2
        fractions = fractions.clip(0, 1)
        residuals = vectors - fractions[:, np.newaxis] * self._segments
        offsets_m = np.hypot(residuals[:, 0], residuals[:, 1])

        # The offset has a local minimum where it stops falling: inside a segment, at a vertex
        # between an approaching and a receding segment, or at either end of the line.
        was_approaching = np.append(True, fractions[:-1] == 1)
        is_minimum = (fractions < 1) & ((fractions > 0) | was_approaching)
        is_minimum[-1] |= fractions[-1] == 1

        distances_m = self._vertex_distances_m[:-1] + fractions * self._segment_lengths_m
        projections = [
            LinePosition(float(distances_m[i]), float(offsets_m[i]), float(self._headings[i]))
            for i in np.flatnonzero(is_minimum)
        ]
        return sorted(projections, key=lambda projection: projection.offset_m)

    def interpolate_point(self, distance_m: float) -> Coordinate:
        lng, lat = (
            float(np.interp(distance_m, self._vertex_distances_m, self._coordinates[:, axis]))
            for axis in (0, 1)
        )
        return round(lng, 6), round(lat, 6)

    def get_heading(self, distance_m: float) -> float:
        """Return the direction of travel, in degrees clockwise from north."""
        segment_index = np.searchsorted(self._vertex_distances_m[1:-1], distance_m, side="right")
        return float(self._headings[segment_index])

    def extract_section(self, start_m: float, end_m: float) -> list[Coordinate]:
        is_inside = (self._vertex_distances_m > start_m) & (self._vertex_distances_m < end_m)
        vertices = [(lng, lat) for lng, lat in self._coordinates[is_inside].round(6).tolist()]
        return [self.interpolate_point(start_m), *vertices, self.interpolate_point(end_m)]
