from datetime import timedelta

from apiflask import APIBlueprint

from campus_guide.auth.guard import OPTIONAL_TOKEN_SECURITY, UnauthorizedError, get_optional_user
from campus_guide.context import get_config
from campus_guide.directory import search
from campus_guide.directory.models import PersonType
from campus_guide.directory.profiles import build_profiles
from campus_guide.directory.schemas import PeopleQuery, PeopleSearchResult, Person
from campus_guide.errors import NotFoundError
from campus_guide.rate_limits.counters import RateLimit
from campus_guide.rate_limits.request_limits import enforce_request_limit, get_client_network

blueprint = APIBlueprint("directory", __name__)


def _authorize_directory_read() -> list[PersonType]:
    """Count the request against its caller's limit, and return the types that the caller sees."""
    config = get_config()
    if user := get_optional_user():
        max_request_count = config.directory_requests_per_user_per_hour
        limit = RateLimit("directory_user_reads", max_request_count, timedelta(hours=1))
        enforce_request_limit(limit, user.id)
        return list(PersonType)
    max_request_count = config.directory_requests_per_ip_per_minute
    limit = RateLimit("directory_network_reads", max_request_count, timedelta(minutes=1))
    enforce_request_limit(limit, get_client_network())
    return [PersonType.FACULTY, PersonType.STAFF]


@blueprint.get("/people")
@blueprint.input(PeopleQuery, location="query")
@blueprint.output(PeopleSearchResult)
@blueprint.doc(security=OPTIONAL_TOKEN_SECURITY)
def search_people(query_data: PeopleQuery) -> PeopleSearchResult:
    """Search names, titles and departments for up to 50 people. Students need an access token."""
    visible_types = _authorize_directory_read()
    if query_data.type and query_data.type not in visible_types:
        raise UnauthorizedError("Searching for students requires an access token")
    person_types = [query_data.type] if query_data.type else visible_types
    result = search.search_people(query_data.query, person_types)
    return PeopleSearchResult(items=build_profiles(result.people), has_more=result.has_more)


@blueprint.get("/people/<person_id>")
@blueprint.output(Person)
@blueprint.doc(security=OPTIONAL_TOKEN_SECURITY)
def get_person(person_id: str) -> Person:
    """Get a listed person. A student is 404 without an access token."""
    person = search.find_listed_person(person_id, _authorize_directory_read())
    if person is None:
        raise NotFoundError("person", person_id)
    [profile] = build_profiles([person])
    return profile
