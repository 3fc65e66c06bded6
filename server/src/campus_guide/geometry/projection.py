"""Plane geometry in meters, accurate over the few kilometers that a campus spans."""

import math
from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

from campus_guide.geometry.locations import METERS_PER_DEGREE

FloatArray = NDArray[np.float64]

# (east, north) in meters.
PlanePoint = tuple[float, float]


@dataclass(frozen=True)
class Projection:
    """An equirectangular projection that is true to scale at one latitude."""

    meters_per_degree: FloatArray

    @classmethod
    def at_latitude(cls, latitude: float) -> "Projection":
        return cls(METERS_PER_DEGREE * np.array([math.cos(math.radians(latitude)), 1]))

    def project(self, locations: FloatArray) -> FloatArray:
        return locations * self.meters_per_degree

    def unproject(self, points: FloatArray) -> FloatArray:
        return points / self.meters_per_degree

    def project_point(self, lng: float, lat: float) -> PlanePoint:
        lng_scale, lat_scale = self.meters_per_degree.tolist()
        return lng * lng_scale, lat * lat_scale

    def project_geometry(self, geometry: BaseGeometry) -> BaseGeometry:
        return shapely.transform(geometry, self.project)


def calculate_bearing(start: PlanePoint, end: PlanePoint) -> float:
    """Return degrees clockwise from north, from -180 to 180."""
    return math.degrees(math.atan2(end[0] - start[0], end[1] - start[1]))


def calculate_turn_angle(bearing_before: float, bearing_after: float) -> float:
    """Return degrees from -180 to 180; a right turn is positive."""
    return (bearing_after - bearing_before + 180) % 360 - 180


def calculate_cumulative_distances(points: FloatArray) -> FloatArray:
    """Return the distance along the polyline from its first point to each point."""
    deltas = points[1:] - points[:-1]
    distances_m = np.zeros(len(points))
    np.hypot(deltas[:, 0], deltas[:, 1]).cumsum(out=distances_m[1:])
    return distances_m


def interpolate_polyline(
    points: Sequence[PlanePoint], distances_m: Sequence[float], distance_m: float
) -> PlanePoint:
    """Return the point at `distance_m`, or the nearer end when that is beyond the polyline."""
    index = bisect_right(distances_m, distance_m)
    if index in (0, len(points)):
        east, north = points[0] if index == 0 else points[-1]
        return east, north
    (east, north), (next_east, next_north) = points[index - 1], points[index]
    start_m = distances_m[index - 1]
    fraction = (distance_m - start_m) / (distances_m[index] - start_m)
    return east + (next_east - east) * fraction, north + (next_north - north) * fraction
