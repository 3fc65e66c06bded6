from apiflask import APIBlueprint
from sqlalchemy import select

from campus_guide.context import get_services
from campus_guide.database import db
from campus_guide.errors import ApiError
from campus_guide.health.integration_status import get_integration_status
from campus_guide.health.schemas import Health, Integrations, WorkerHealth
from campus_guide.health.worker_status import is_worker_running
from campus_guide.transit.feed_status import get_feed_status

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output(Health)
def get_health() -> Health:
    """Check the database, and list the status of each integration."""
    db.session.execute(select(1))
    services = get_services()
    integrations = Integrations(
        weather=get_integration_status("weather", is_configured=bool(services.weather_client)),
        mail=get_integration_status("mail", is_configured=bool(services.mailer)),
        push=get_integration_status("push", is_configured=bool(services.push_gateway)),
        buses=get_feed_status(),
    )
    return Health(status="ok", integrations=integrations)


@blueprint.get("/health/worker")
@blueprint.output(WorkerHealth)
def get_worker_health() -> WorkerHealth:
    """Check that a worker is running."""
    if not is_worker_running():
        raise ApiError(503, "worker_unavailable", "No worker has sent a recent heartbeat")
    return WorkerHealth(status="ok")
