"""Reads the two ends of a route from the query parameters."""

from campus_guide.errors import InvalidInputError
from campus_guide.geometry.locations import Location


def parse_route_end(
    parameter_name: str, location_text: str | None, building_id: str | None
) -> Location | str:
    """Return the building id when there is one, and otherwise the location."""
    location = None if location_text is None else _parse_location(parameter_name, location_text)
    end = building_id or location
    if end is None:
        raise InvalidInputError(parameter_name, f"is required without {parameter_name}BuildingId")
    return end


def _parse_location(parameter_name: str, text: str) -> Location:
    try:
        lat, lng = map(float, text.split(","))
    except ValueError:
        raise InvalidInputError(parameter_name, "must be two numbers written as lat,lng") from None
    if not (-90 <= lat <= 90 and -180 <= lng <= 180):
        raise InvalidInputError(
            parameter_name, "lat must be between -90 and 90, and lng between -180 and 180"
        )
    return Location(lng, lat)
