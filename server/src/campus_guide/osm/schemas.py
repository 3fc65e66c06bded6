from typing import Annotated, Literal

from pydantic import Field

from campus_guide.api_model import ApiModel
from campus_guide.osm.layer import FeatureKind

Positions = list[tuple[float, float]]


class LineStringGeometry(ApiModel):
    type: Literal["LineString"]
    coordinates: Positions


class MultiLineStringGeometry(ApiModel):
    type: Literal["MultiLineString"]
    coordinates: list[Positions]


class PolygonGeometry(ApiModel):
    type: Literal["Polygon"]
    coordinates: list[Positions]


class MultiPolygonGeometry(ApiModel):
    type: Literal["MultiPolygon"]
    coordinates: list[list[Positions]]


class MapFeatureProperties(ApiModel):
    kind: FeatureKind
    name: str | None
    building_ids: list[str] = Field(description="The buildings in this footprint.")


class MapFeature(ApiModel):
    type: Literal["Feature"]
    id: int
    geometry: Annotated[
        LineStringGeometry | MultiLineStringGeometry | PolygonGeometry | MultiPolygonGeometry,
        Field(union_mode="left_to_right"),
    ]
    properties: MapFeatureProperties


class CampusMap(ApiModel):
    type: Literal["FeatureCollection"]
    attribution: str | None
    features: list[MapFeature] = Field(description="In drawing order, from the bottom.")
