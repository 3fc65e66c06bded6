from apiflask import APIBlueprint
from flask import Response

from campus_guide.osm.campus_map import get_campus_map_json
from campus_guide.osm.schemas import CampusMap
from campus_guide.web.response_cache import cache_response

blueprint = APIBlueprint("map", __name__)


@blueprint.get("/campuses/<campus_id>/map")
@cache_response()
@blueprint.output(CampusMap)
def get_campus_map(campus_id: str) -> Response:
    """Get the campus layer as GeoJSON."""
    return Response(get_campus_map_json(campus_id), mimetype="application/json")
