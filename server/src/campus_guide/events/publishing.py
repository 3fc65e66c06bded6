from datetime import time
from zoneinfo import ZoneInfo

from sqlalchemy import delete

from campus_guide.buildings.queries import find_building
from campus_guide.campuses.models import Campus
from campus_guide.campuses.queries import check_campus_id
from campus_guide.database import db, upsert_record
from campus_guide.errors import InvalidInputError
from campus_guide.events.models import Event
from campus_guide.events.schemas import EventInput


def _check_all_day_times(content: EventInput) -> None:
    """Refuse, for example, UTC midnights, which the app would show on the wrong days."""
    timezone = db.session.get_one(Campus, content.campus_id).timezone
    for field_name, timestamp in (("start", content.start), ("end", content.end)):
        local_time = timestamp.astimezone(ZoneInfo(timezone))
        if local_time.time() != time.min:
            reason = f"must be midnight in {timezone} when isAllDay is true, got {local_time}"
            raise InvalidInputError(field_name, reason)


def publish_event(event_id: str, content: EventInput) -> Event:
    check_campus_id(content.campus_id)
    if content.end <= content.start:
        raise InvalidInputError("end", "must be after start")
    if content.is_all_day:
        _check_all_day_times(content)
    if content.building_id is not None and find_building(content.building_id) is None:
        raise InvalidInputError("buildingId", f"no building has the id {content.building_id!r}")
    return upsert_record(Event, event_id, content.model_dump(by_alias=False))


def delete_event(event_id: str) -> None:
    db.session.execute(delete(Event).filter_by(id=event_id))
