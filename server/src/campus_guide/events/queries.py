from datetime import datetime

from sqlalchemy import select

from campus_guide.database import db
from campus_guide.errors import NotFoundError
from campus_guide.events.models import Event
from campus_guide.events.schemas import EventPage
from campus_guide.paging import PageQuery, fetch_page


def list_events(query: PageQuery, current_time: datetime) -> EventPage:
    statement = select(Event).where(Event.end > current_time)
    if query.campus_id:
        statement = statement.filter_by(campus_id=query.campus_id)
    return EventPage.model_validate(fetch_page(statement, (Event.start, Event.id), query.cursor))


def get_event(event_id: str) -> Event:
    event = db.session.get(Event, event_id)
    if event is None:
        raise NotFoundError("event", event_id)
    return event
