"""The token by which API processes notice that paths or buildings have changed."""

from uuid import UUID, uuid4

from sqlalchemy import delete, insert, select

from campus_guide.database import db
from campus_guide.routing.models import MapRevision


def get_map_revision() -> UUID | None:
    return db.session.scalar(select(MapRevision.id))


def renew_map_revision() -> None:
    db.session.execute(delete(MapRevision))
    db.session.execute(insert(MapRevision).values(id=uuid4()))
