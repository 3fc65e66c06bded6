"""Statements that several features run on their own tables."""

from typing import Any, TypeVar

from sqlalchemy import Select
from sqlalchemy.dialects.postgresql import insert

from campus_guide.database import Base, db
from campus_guide.errors import NotFoundError

ModelT = TypeVar("ModelT", bound=Base)


def get_record(model: type[ModelT], record_id: str, entity_name: str) -> ModelT:
    """Return the record, or raise the 404 `{entity_name}_not_found`."""
    record = db.session.get(model, record_id)
    if record is None:
        raise NotFoundError(entity_name, record_id)
    return record


def filter_by_campus(statement: Select[ModelT], campus_id: str | None) -> Select[ModelT]:
    """A campus_id of None covers all campuses."""
    return statement if campus_id is None else statement.filter_by(campus_id=campus_id)


def upsert_record(model: type[ModelT], record_id: str, values: dict[str, Any]) -> ModelT:
    """Insert or update the record in one statement, so that concurrent requests both succeed."""
    statement = (
        insert(model)
        .values(id=record_id, **values)
        .on_conflict_do_update(index_elements=["id"], set_=values)
        .returning(model)
    )
    return db.session.scalars(statement, execution_options={"populate_existing": True}).one()
