from typing import Annotated

from pydantic import Field, RootModel

from campus_guide.api_model import ApiModel, QueryModel, Timestamp

Path = list[Annotated[list[float], Field(min_length=2, max_length=2)]]
FeedDelayFlag = Annotated[bool, Field(description="The operator's feed is failing or behind.")]


class BusRouteSummary(ApiModel):
    id: str
    name: str
    short_name: str
    color: str = Field(pattern=r"^#[0-9A-F]{6}$")


class BusRoute(BusRouteSummary):
    campus_id: str
    path: Path
    branch_paths: list[Path] = Field(description="Other directions and variants of the route.")
    stop_ids: list[str]
    has_live_tracking: bool


class BusStop(ApiModel):
    id: str
    campus_id: str
    name: str
    lat: float
    lng: float


class NearestStop(ApiModel):
    id: str
    name: str
    lat: float
    lng: float
    distance_m: float
    routes: list[BusRouteSummary]


class Vehicle(ApiModel):
    id: str
    route_id: str
    lat: float
    lng: float
    heading: float = Field(description="Degrees clockwise from north.")
    updated_at: Timestamp
    is_feed_delayed: FeedDelayFlag


class Arrival(ApiModel):
    stop_id: str
    route_id: str
    vehicle_id: str
    eta_minutes: int = Field(ge=0)
    arrives_at: Timestamp
    departs_at: Timestamp = Field(description="Well after arrivesAt when the bus lays over.")
    predicted_at: Timestamp = Field(description="The time of the position that the estimate uses.")
    is_feed_delayed: FeedDelayFlag


class BusRouteFilter(QueryModel):
    route_id: str | None = Field(default=None, description="Omit it to cover all routes.")


class BusRouteList(RootModel[list[BusRoute]]):
    pass


class BusStopList(RootModel[list[BusStop]]):
    pass


class VehicleList(RootModel[list[Vehicle]]):
    pass


class ArrivalList(RootModel[list[Arrival]]):
    pass
