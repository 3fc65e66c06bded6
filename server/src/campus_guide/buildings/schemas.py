from pydantic import Field, RootModel

from campus_guide.api_model import ApiModel
from campus_guide.transit.schemas import NearestStop


class Building(ApiModel):
    id: str
    campus_id: str
    code: str
    name: str
    lat: float
    lng: float
    hours: str
    departments: list[str]
    photo_url: str | None
    alias_ids: list[str] = Field(description="Earlier ids that still resolve to this building.")


class BuildingList(RootModel[list[Building]]):
    pass


class BuildingDetail(Building):
    nearest_stops: list[NearestStop]
