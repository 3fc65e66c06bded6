"""Rules for imported geometries, whose coordinates are in degrees."""

import math

from shapely.geometry.base import BaseGeometry

from campus_guide.routing.projection import Location

COORDINATE_DECIMALS = 7
# About 50 km.
MAX_CAMPUS_RADIUS_DEGREES = 0.5


def find_interior_location(polygon: BaseGeometry) -> Location:
    """Return the centroid, unless it lies outside, as that of an L-shaped polygon does."""
    centroid = polygon.centroid
    point = centroid if polygon.contains(centroid) else polygon.representative_point()
    return Location(round(point.x, COORDINATE_DECIMALS), round(point.y, COORDINATE_DECIMALS))


def has_swapped_axes(location: Location, campus_center: Location) -> bool:
    """Tell whether `location` is near the campus only with its latitude and longitude exchanged."""
    swapped_distance = math.dist((location.lat, location.lng), campus_center)
    return swapped_distance <= MAX_CAMPUS_RADIUS_DEGREES < math.dist(location, campus_center)
