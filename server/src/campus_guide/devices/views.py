from datetime import timedelta
from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from campus_guide.context import get_config
from campus_guide.database import db
from campus_guide.devices import registration
from campus_guide.devices.schemas import DeviceRegistration
from campus_guide.errors import InvalidInputError
from campus_guide.rate_limits.counters import RateLimit
from campus_guide.rate_limits.request_limits import enforce_request_limit, get_client_network

blueprint = APIBlueprint("devices", __name__)


def _parse_installation_id(text: str) -> UUID:
    try:
        return UUID(text)
    except ValueError:
        raise InvalidInputError("installationId", f"must be a UUID, got {text!r}") from None


def _enforce_new_device_limit() -> None:
    max_device_count = get_config().device_registrations_per_ip_per_hour
    limit = RateLimit("device_registrations", max_device_count, timedelta(hours=1))
    enforce_request_limit(limit, get_client_network())


@blueprint.put("/devices/<installation_id>")
@blueprint.input(DeviceRegistration)
@blueprint.output(EmptySchema, status_code=204)
def register_device(installation_id: str, json_data: DeviceRegistration) -> str:
    """Register a device's push token and subscriptions under its random UUID."""
    installation_uuid = _parse_installation_id(installation_id)
    # A known device is never refused, so that it can always renew its token.
    if not registration.is_registered(installation_uuid):
        _enforce_new_device_limit()
    registration.register_device(installation_uuid, json_data)
    db.session.commit()
    return ""
