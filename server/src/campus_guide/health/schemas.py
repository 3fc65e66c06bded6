from typing import Literal

from campus_guide.api_model import ApiModel
from campus_guide.health.integration_status import IntegrationStatus


class Integrations(ApiModel):
    weather: IntegrationStatus
    mail: IntegrationStatus
    push: IntegrationStatus
    buses: IntegrationStatus


class Health(ApiModel):
    status: Literal["ok"]
    integrations: Integrations


class WorkerHealth(ApiModel):
    status: Literal["ok"]
