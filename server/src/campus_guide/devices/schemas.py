from pydantic import Field

from campus_guide.api_model import ApiModel, EntityId
from campus_guide.integrations.push_gateway import Platform


class Subscription(ApiModel):
    # Unknown ids are accepted: refusing an outdated app's registration would cost it emergencies.
    campus_id: EntityId
    categories: list[EntityId] = Field(max_length=20)


class DeviceRegistration(ApiModel):
    push_token: str = Field(max_length=1024, pattern=r"^[A-Za-z0-9_:.=+-]+$")
    platform: Platform
    subscriptions: list[Subscription] = Field(max_length=100)
