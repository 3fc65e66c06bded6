from campus_guide.campuses.models import Campus
from campus_guide.database import db


def save_record(record):
    db.session.add(record)
    db.session.commit()
    return record


def create_campus(campus_id="north", **overrides):
    values = {
        "name": f"{campus_id.title()} Campus",
        "lat": 42.0,
        "lng": -88.0,
        "timezone": "America/Chicago",
    }
    return save_record(Campus(id=campus_id, **values | overrides))
