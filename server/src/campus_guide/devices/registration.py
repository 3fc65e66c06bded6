from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from campus_guide.database import db
from campus_guide.devices.models import Device
from campus_guide.devices.schemas import DeviceRegistration


def is_registered(installation_id: UUID) -> bool:
    return bool(db.session.scalar(select(Device.id).filter_by(installation_id=installation_id)))


def register_device(installation_id: UUID, registration: DeviceRegistration) -> None:
    """Store the registration, and remove any other installation's claim to its token."""
    push_token = registration.push_token
    # Serializes registrations of one token, which would otherwise violate its unique constraint.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(push_token, 0))))
    db.session.execute(
        delete(Device).where(
            Device.push_token == push_token, Device.installation_id != installation_id
        )
    )
    values = {
        "push_token": push_token,
        "platform": registration.platform.value,
        "subscriptions": [item.model_dump() for item in registration.subscriptions],
        "updated_at": func.now(),
    }
    db.session.execute(
        insert(Device)
        .values(installation_id=installation_id, **values)
        .on_conflict_do_update(index_elements=[Device.installation_id], set_=values)
    )


def remove_push_tokens(push_tokens: Collection[str]) -> None:
    if push_tokens:
        db.session.execute(delete(Device).where(Device.push_token.in_(push_tokens)))
