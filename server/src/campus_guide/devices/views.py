from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from campus_guide.database import db
from campus_guide.devices import registration
from campus_guide.devices.schemas import DeviceRegistration
from campus_guide.errors import InvalidInputError

blueprint = APIBlueprint("devices", __name__)


def _parse_installation_id(text: str) -> UUID:
    try:
        return UUID(text)
    except ValueError:
        raise InvalidInputError("installationId", f"must be a UUID, got {text!r}") from None


@blueprint.put("/devices/<installation_id>")
@blueprint.input(DeviceRegistration)
@blueprint.output(EmptySchema, status_code=204)
def register_device(installation_id: str, json_data: DeviceRegistration) -> str:
    """Register a device's push token and subscriptions under its random UUID."""
    registration.register_device(_parse_installation_id(installation_id), json_data)
    db.session.commit()
    return ""
