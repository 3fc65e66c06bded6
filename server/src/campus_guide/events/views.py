from datetime import UTC, datetime

from apiflask import APIBlueprint, EmptySchema

from campus_guide.api_keys.guard import require_api_key
from campus_guide.api_model import IdPath
from campus_guide.database import db
from campus_guide.events import publishing, queries
from campus_guide.events.schemas import Event, EventInput, EventPage
from campus_guide.paging import PageQuery
from campus_guide.web.response_cache import cache_response

blueprint = APIBlueprint("events", __name__)


@blueprint.get("/events")
@cache_response(ttl_s=1)
@blueprint.input(PageQuery, location="query")
@blueprint.output(EventPage)
def list_events(query_data: PageQuery) -> EventPage:
    """List the events that have not ended, by start time."""
    return queries.list_events(query_data, datetime.now(UTC))


@blueprint.get("/events/<id>")
@cache_response(ttl_s=1)
@blueprint.output(Event)
def get_event(id: str) -> Event:
    """Get an event, also after it has ended."""
    return Event.model_validate(queries.get_event(id))


@blueprint.put("/admin/events/<id>")
@require_api_key("content")
@blueprint.input(IdPath, location="path")
@blueprint.input(EventInput)
@blueprint.output(Event)
def publish_event(id: str, path_data: IdPath, json_data: EventInput) -> Event:
    """Create or replace an event."""
    event = publishing.publish_event(id, json_data)
    db.session.commit()
    return Event.model_validate(event)


@blueprint.delete("/admin/events/<id>")
@require_api_key("content")
@blueprint.output(EmptySchema, status_code=204)
def delete_event(id: str) -> str:
    """Delete an event, if it exists."""
    publishing.delete_event(id)
    db.session.commit()
    return ""
