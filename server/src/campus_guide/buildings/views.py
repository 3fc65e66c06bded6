from apiflask import APIBlueprint

from campus_guide.api_model import CampusFilter
from campus_guide.buildings import queries
from campus_guide.buildings.schemas import Building, BuildingDetail, BuildingList
from campus_guide.transit.nearest_stops import find_nearest_stops
from campus_guide.web.response_cache import cache_response

blueprint = APIBlueprint("buildings", __name__)


@blueprint.get("/buildings")
@cache_response()
@blueprint.input(CampusFilter, location="query")
@blueprint.output(BuildingList)
def list_buildings(query_data: CampusFilter) -> BuildingList:
    """List the buildings by name."""
    return BuildingList.model_validate(queries.list_buildings(query_data.campus_id))


@blueprint.get("/buildings/<building_id>")
@cache_response()
@blueprint.output(BuildingDetail)
def get_building(building_id: str) -> BuildingDetail:
    """Get a building, by its id or an alias, with its nearest bus stops."""
    building = Building.model_validate(queries.get_building(building_id))
    nearest_stops = find_nearest_stops(building.lat, building.lng)
    return BuildingDetail(**dict(building), nearest_stops=nearest_stops)
