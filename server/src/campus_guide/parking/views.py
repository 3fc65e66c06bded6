from apiflask import APIBlueprint

from campus_guide.api_model import CampusFilter
from campus_guide.parking import queries
from campus_guide.parking.schemas import ParkingLotList
from campus_guide.web.response_cache import cache_response

blueprint = APIBlueprint("parking", __name__)


@blueprint.get("/parking-lots")
@cache_response()
@blueprint.input(CampusFilter, location="query")
@blueprint.output(ParkingLotList)
def list_parking_lots(query_data: CampusFilter) -> ParkingLotList:
    """List the parking lots by name."""
    return ParkingLotList.model_validate(queries.list_parking_lots(query_data.campus_id))
