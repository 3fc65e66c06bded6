from apiflask import APIBlueprint

from campus_guide.campuses import queries
from campus_guide.campuses.schemas import CampusList
from campus_guide.web.response_cache import cache_response

blueprint = APIBlueprint("campuses", __name__)


@blueprint.get("/campuses")
@cache_response()
@blueprint.output(CampusList)
def list_campuses() -> CampusList:
    """List the campuses in the order of the imported file."""
    return CampusList.model_validate(queries.list_campuses())
