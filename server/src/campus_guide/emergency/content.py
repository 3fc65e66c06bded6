"""Reads and replaces the emergency checklist and contacts."""

from collections.abc import Sequence
from typing import TypeVar

from sqlalchemy import delete, insert, select, text

from campus_guide.api_model import RequestModel
from campus_guide.campuses.queries import check_campus_id
from campus_guide.database import Base, db
from campus_guide.emergency.models import ChecklistItem, EmergencyContact
from campus_guide.emergency.schemas import ChecklistItemListInput, EmergencyContactListInput

Model = TypeVar("Model", ChecklistItem, EmergencyContact)


def list_in_order(model: type[Model]) -> Sequence[Model]:
    return db.session.scalars(select(model).order_by(model.order, model.id)).all()


def _replace_rows(model: type[Base], records: Sequence[RequestModel]) -> None:
    # Keeps two concurrent replacements from merging their rows. Reads are not blocked.
    db.session.execute(text(f"LOCK TABLE {model.__tablename__} IN EXCLUSIVE MODE"))
    db.session.execute(delete(model))
    db.session.execute(insert(model), [record.model_dump(by_alias=False) for record in records])


def replace_checklist_items(items: ChecklistItemListInput) -> None:
    _replace_rows(ChecklistItem, items.root)


def replace_emergency_contacts(contacts: EmergencyContactListInput) -> None:
    for campus_id in {contact.campus_id for contact in contacts.root}:
        check_campus_id(campus_id)
    _replace_rows(EmergencyContact, contacts.root)
