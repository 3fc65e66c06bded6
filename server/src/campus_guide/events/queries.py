from datetime import datetime

from sqlalchemy import select

from campus_guide.events.models import Event
from campus_guide.events.schemas import EventPage
from campus_guide.paging import PageQuery, fetch_page
from campus_guide.records import filter_by_campus, get_record


def list_events(query: PageQuery, current_time: datetime) -> EventPage:
    statement = filter_by_campus(select(Event).where(Event.end > current_time), query.campus_id)
    return EventPage.model_validate(fetch_page(statement, (Event.start, Event.id), query.cursor))


def get_event(event_id: str) -> Event:
    return get_record(Event, event_id, "event")
