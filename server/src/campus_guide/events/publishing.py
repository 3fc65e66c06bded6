from sqlalchemy import delete

from campus_guide.buildings.queries import find_building
from campus_guide.campuses.models import Campus
from campus_guide.campuses.queries import check_campus_id
from campus_guide.database import db
from campus_guide.errors import InvalidInputError
from campus_guide.events.all_day import expand_to_whole_days
from campus_guide.events.models import Event
from campus_guide.events.schemas import EventInput
from campus_guide.records import upsert_record


def publish_event(event_id: str, content: EventInput) -> Event:
    check_campus_id(content.campus_id)
    if content.end < content.start or (content.end == content.start and not content.is_all_day):
        raise InvalidInputError("end", "must be after start")
    if content.building_id is not None and find_building(content.building_id) is None:
        raise InvalidInputError("buildingId", f"no building has the id {content.building_id!r}")
    values = content.model_dump(by_alias=False)
    if content.is_all_day:
        timezone = db.session.get_one(Campus, content.campus_id).timezone
        values["start"], values["end"] = expand_to_whole_days(content.start, content.end, timezone)
    return upsert_record(Event, event_id, values)


def delete_event(event_id: str) -> None:
    db.session.execute(delete(Event).filter_by(id=event_id))
