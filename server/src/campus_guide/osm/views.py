from apiflask import APIBlueprint

from campus_guide.osm.campus_map import build_campus_map
from campus_guide.osm.schemas import CampusMap
from campus_guide.web.response_cache import cache_response

blueprint = APIBlueprint("map", __name__)


@blueprint.get("/campuses/<campus_id>/map")
@cache_response()
@blueprint.output(CampusMap)
def get_campus_map(campus_id: str) -> CampusMap:
    """Get the campus layer as GeoJSON."""
    return build_campus_map(campus_id)
