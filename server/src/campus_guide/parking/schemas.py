from pydantic import Field, RootModel

from campus_guide.api_model import ApiModel


class ParkingLot(ApiModel):
    id: str
    campus_id: str
    name: str
    polygon: list[tuple[float, float]] = Field(description="The closed outer ring.")
    permit_types: list[str]
    hours: str
    visitor_info: str
    lat: float = Field(description="With lng, a point inside the lot to label and to walk to.")
    lng: float


class ParkingLotList(RootModel[list[ParkingLot]]):
    pass
