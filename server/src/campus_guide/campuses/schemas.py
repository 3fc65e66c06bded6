from pydantic import RootModel

from campus_guide.api_model import ApiModel


class Campus(ApiModel):
    id: str
    name: str
    lat: float
    lng: float
    timezone: str


class CampusList(RootModel[list[Campus]]):
    pass
