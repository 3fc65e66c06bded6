from collections.abc import Sequence

from sqlalchemy import select

from campus_guide.campuses.models import Campus
from campus_guide.database import db
from campus_guide.errors import InvalidInputError
from campus_guide.importing.errors import InvalidImportError


def list_campuses() -> Sequence[Campus]:
    return db.session.scalars(select(Campus).order_by(Campus.sort_order, Campus.id)).all()


def get_campus_for_import(campus_id: str) -> Campus:
    """Resolve an importer's --campus option."""
    campus = db.session.get(Campus, campus_id)
    if campus is None:
        known_ids = ", ".join(campus.id for campus in list_campuses()) or "none"
        raise InvalidImportError(
            f"--campus must be an imported campus id ({known_ids}), got {campus_id!r}"
        )
    return campus


def check_campus_id(campus_id: str | None) -> None:
    """Refuse a request body whose campusId is neither null nor a stored campus."""
    if campus_id is not None and db.session.get(Campus, campus_id) is None:
        raise InvalidInputError("campusId", f"no campus has the id {campus_id!r}")
