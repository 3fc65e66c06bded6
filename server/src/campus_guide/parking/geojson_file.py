"""Reads parking lots from a GeoJSON FeatureCollection."""

from pathlib import Path
from typing import Annotated, Any

import pydantic_core
import shapely
from pydantic import AfterValidator, BaseModel, ConfigDict, ValidationError, field_validator
from shapely.errors import ShapelyError
from shapely.geometry import shape

from campus_guide.api_model import EntityId
from campus_guide.importing.cells import split_list
from campus_guide.importing.csv_layout import normalize_column_name
from campus_guide.importing.errors import (
    InvalidImportError,
    describe_validation_error,
)
from campus_guide.importing.text_file import read_text_file

MAX_FILE_SIZE_MB = 20
WORLD_BOUNDS = shapely.box(-180, -90, 180, 90)
# shapely's `shape` does not validate its input.
GEOMETRY_ERRORS = (ShapelyError, AttributeError, LookupError, OverflowError, TypeError, ValueError)


def _check_text(text: str) -> str:
    if "\x00" in text:
        raise ValueError("must not contain a NUL character")
    return text


Text = Annotated[str, AfterValidator(_check_text)]


class ParkingFeature(BaseModel):
    model_config = ConfigDict(
        arbitrary_types_allowed=True,
        coerce_numbers_to_str=True,
        str_strip_whitespace=True,
        str_min_length=1,
        str_max_length=2000,
    )

    id: EntityId
    name: Text
    permit_types: list[Text] = []
    hours: Text = ""
    visitor_info: Text = ""
    geometry: shapely.Polygon

    @field_validator("permit_types", mode="before")
    @classmethod
    def split_permit_types(cls, value: Any) -> Any:
        """GIS tools cannot store a list, so they export text such as "A, B"."""
        return split_list(value.replace(",", ";")) if isinstance(value, str) else value

    @field_validator("geometry", mode="before")
    @classmethod
    def parse_polygon(cls, value: Any) -> shapely.Polygon:
        try:
            parts = shapely.get_parts(shapely.force_2d(shape(value)))
        except GEOMETRY_ERRORS:
            raise ValueError("must be a GeoJSON Polygon") from None
        if len(parts) != 1 or not isinstance(polygon := parts[0], shapely.Polygon):
            raise ValueError("must be one Polygon")
        if not polygon.is_valid or polygon.is_empty:
            raise ValueError("must enclose an area without crossing itself")
        if not WORLD_BOUNDS.covers(polygon):
            raise ValueError("must have [lng, lat] coordinates in WGS 84 degrees")
        return polygon


FIELD_NAMES = {normalize_column_name(name): name for name in ParkingFeature.model_fields}


def read_features(path: Path) -> list[Any]:
    """Return the unvalidated members of the file's `features`."""
    text = read_text_file(path, MAX_FILE_SIZE_MB)
    try:
        document = pydantic_core.from_json(text, allow_inf_nan=False)
    except ValueError as error:
        raise InvalidImportError(f"{path.name} is not valid JSON: {error}") from None
    features = document.get("features") if isinstance(document, dict) else None
    if not isinstance(features, list) or not features:
        raise InvalidImportError(f"{path.name} is not a GeoJSON FeatureCollection with features")
    return features


def find_absent_properties(features: list[Any]) -> set[str]:
    """Return the optional properties that none of the valid features has, not even as null."""
    keys = {normalize_column_name(name) for feature in features for name in feature["properties"]}
    return {
        name
        for key, name in FIELD_NAMES.items()
        if key not in keys and not ParkingFeature.model_fields[name].is_required()
    }


def parse_feature(feature: Any) -> ParkingFeature:
    """Raise ValueError with a message that names each property at fault."""
    if not isinstance(feature, dict) or not isinstance(feature.get("properties"), dict):
        raise ValueError("must be a GeoJSON Feature with properties")
    entries = [
        ("id", feature.get("id")),
        *feature["properties"].items(),
        ("geometry", feature.get("geometry")),
    ]
    values = {
        FIELD_NAMES[key]: value
        for name, value in entries
        if (key := normalize_column_name(name)) in FIELD_NAMES
        and value is not None
        and str(value).strip()
    }
    try:
        return ParkingFeature.model_validate(values)
    except ValidationError as error:
        raise ValueError("; ".join(map(describe_validation_error, error.errors()))) from None
