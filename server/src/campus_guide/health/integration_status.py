"""Records and reports whether each external server works."""

from typing import Literal

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from campus_guide.database import db
from campus_guide.health.models import IntegrationResult

IntegrationName = Literal["weather", "mail", "push"]
IntegrationStatus = Literal["ok", "failing", "unconfigured"]


def record_integration_result(name: IntegrationName, *, is_successful: bool) -> None:
    """Store the outcome in the caller's transaction. An unchanged outcome locks no row."""
    if _find_latest_result(name) == is_successful:
        return
    values = {"is_successful": is_successful, "changed_at": func.now()}
    db.session.execute(
        insert(IntegrationResult)
        .values(name=name, **values)
        .on_conflict_do_update(index_elements=["name"], set_=values)
    )


def get_integration_status(name: IntegrationName, *, is_configured: bool) -> IntegrationStatus:
    if not is_configured:
        return "unconfigured"
    return "failing" if _find_latest_result(name) is False else "ok"


def _find_latest_result(name: IntegrationName) -> bool | None:
    return db.session.scalar(select(IntegrationResult.is_successful).filter_by(name=name))
