from pydantic import Field

from campus_guide.api_model import ApiModel, QueryModel
from campus_guide.routing.building_site import EntranceAccessibility
from campus_guide.routing.maneuvers import Maneuver


class WalkingRouteQuery(QueryModel):
    from_location: str | None = Field(
        default=None, alias="from", description="lat,lng. Required without fromBuildingId."
    )
    to_location: str | None = Field(
        default=None, alias="to", description="lat,lng. Required without toBuildingId."
    )
    from_building_id: str | None = Field(default=None, description="Start at its best entrance.")
    to_building_id: str | None = Field(default=None, description="End at its best entrance.")
    is_step_free: bool = False


class WalkingStep(ApiModel):
    text: str
    maneuver: Maneuver
    lat: float
    lng: float
    distance_m: float = Field(description="From this step's point to the next step's.")
    line_index: int = Field(description="The index of this step's point in `line`.")


class WalkingRoute(ApiModel):
    distance_m: float
    duration_s: int
    line: list[tuple[float, float]]
    steps: list[WalkingStep]
    has_stairs: bool
    entrance_accessibility: EntranceAccessibility | None = Field(
        description="Of the destination's entrance; null when the destination is not a building."
    )
