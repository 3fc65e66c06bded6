from apiflask import APIBlueprint

from campus_guide.auth.guard import REQUIRED_TOKEN_SECURITY, require_user
from campus_guide.directory.models import PersonType
from campus_guide.errors import ApiError
from campus_guide.schedule import queries
from campus_guide.schedule.schemas import ClassSessionList, TermFilter, TermList
from campus_guide.web.response_cache import cache_response

blueprint = APIBlueprint("schedule", __name__)


@blueprint.get("/terms")
@cache_response()
@blueprint.output(TermList)
def list_terms() -> TermList:
    """List the terms, earliest first."""
    return TermList.model_validate(queries.list_terms())


@blueprint.get("/me/class-sessions")
@blueprint.input(TermFilter, location="query")
@blueprint.output(ClassSessionList)
@blueprint.doc(security=REQUIRED_TOKEN_SECURITY)
def list_class_sessions(query_data: TermFilter) -> ClassSessionList:
    """List the signed-in student's meeting patterns."""
    user = require_user()
    if user.type != PersonType.STUDENT:
        raise ApiError(403, "student_only", "Only a student has a class schedule")
    return ClassSessionList(queries.list_class_sessions(user.id, query_data.term_id))
