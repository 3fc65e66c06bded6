"""Positions in degrees of longitude and latitude."""

import math
from typing import NamedTuple

from shapely.geometry.base import BaseGeometry

# Of latitude; a degree of longitude is shorter by the cosine of the latitude.
METERS_PER_DEGREE = 111_195.0
# About 1 cm.
COORDINATE_DECIMALS = 7
# About 50 km.
MAX_CAMPUS_RADIUS_DEGREES = 0.5


Coordinate = tuple[float, float]
"""Longitude and latitude, in GeoJSON order."""


class Location(NamedTuple):
    """A Coordinate with named axes."""

    lng: float
    lat: float


def measure_distance_m(start: Coordinate, end: Coordinate) -> float:
    """Return the straight-line distance, accurate over the extent of a city."""
    longitude_scale = math.cos(math.radians((start[1] + end[1]) / 2))
    return METERS_PER_DEGREE * math.hypot((end[0] - start[0]) * longitude_scale, end[1] - start[1])


def measure_bearing(start: Coordinate, end: Coordinate) -> float:
    """Return the direction from `start` to `end`, in degrees clockwise from north."""
    eastward = (end[0] - start[0]) * math.cos(math.radians(start[1]))
    return math.degrees(math.atan2(eastward, end[1] - start[1])) % 360


def find_interior_location(polygon: BaseGeometry) -> Location:
    """Return the centroid, unless it lies outside, as that of an L-shaped polygon does."""
    centroid = polygon.centroid
    point = centroid if polygon.contains(centroid) else polygon.representative_point()
    return Location(round(point.x, COORDINATE_DECIMALS), round(point.y, COORDINATE_DECIMALS))


def has_swapped_axes(location: Location, campus_center: Location) -> bool:
    """Tell whether `location` is near the campus only with its latitude and longitude exchanged."""
    swapped_distance = math.dist((location.lat, location.lng), campus_center)
    return swapped_distance <= MAX_CAMPUS_RADIUS_DEGREES < math.dist(location, campus_center)
