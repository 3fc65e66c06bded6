from apiflask import APIBlueprint

from campus_guide.alerts import models, publishing, queries
from campus_guide.alerts.categories import CATEGORIES
from campus_guide.alerts.delivery_report import build_delivery_report
from campus_guide.alerts.schemas import (
    Alert,
    AlertCategoryList,
    AlertInput,
    AlertList,
    CancellationInput,
    DeliveryReport,
    PublishedAlert,
)
from campus_guide.api_keys.guard import require_api_key
from campus_guide.api_model import IdPath
from campus_guide.context import get_services
from campus_guide.database import db
from campus_guide.web.response_cache import cache_response

# This process and an HTTP cache each hold a response this long, so a change shows within 2 s.
ALERT_CACHE_TTL_S = 1

blueprint = APIBlueprint("alerts", __name__)


def _build_report(alert: models.Alert) -> DeliveryReport:
    return build_delivery_report(alert, has_gateway=get_services().push_gateway is not None)


def _build_published_alert(alert: models.Alert) -> PublishedAlert:
    return PublishedAlert(**dict(Alert.model_validate(alert)), delivery=_build_report(alert))


@blueprint.get("/alerts")
@cache_response(ttl_s=ALERT_CACHE_TTL_S)
@blueprint.output(AlertList)
def list_alerts() -> AlertList:
    """List the active alerts and those that ended in the last 30 days, newest first."""
    return AlertList.model_validate(queries.list_recent_alerts())


@blueprint.get("/alerts/<id>")
@cache_response(ttl_s=ALERT_CACHE_TTL_S)
@blueprint.output(Alert)
def get_alert(id: str) -> Alert:
    """Get an alert of any age."""
    return Alert.model_validate(queries.get_alert(id))


@blueprint.get("/alert-categories")
@cache_response()
@blueprint.output(AlertCategoryList)
def list_alert_categories() -> AlertCategoryList:
    """List the categories that a device can subscribe to."""
    return AlertCategoryList.model_validate(CATEGORIES)


@blueprint.put("/admin/alerts/<id>")
@require_api_key("alerts")
@blueprint.input(IdPath, location="path")
@blueprint.input(AlertInput)
@blueprint.output(PublishedAlert)
def publish_alert(id: str, path_data: IdPath, json_data: AlertInput) -> PublishedAlert:
    """Publish or update an alert, and notify its recipients."""
    alert = publishing.publish_alert(id, json_data)
    db.session.commit()
    return _build_published_alert(alert)


@blueprint.post("/admin/alerts/<id>/cancel")
@require_api_key("alerts")
@blueprint.input(CancellationInput)
@blueprint.output(PublishedAlert)
def cancel_alert(id: str, json_data: CancellationInput) -> PublishedAlert:
    """Cancel an alert permanently. Cancelling an emergency sends the all-clear."""
    alert = publishing.cancel_alert(id, json_data.message)
    db.session.commit()
    return _build_published_alert(alert)


@blueprint.get("/admin/alerts/<id>/delivery")
@require_api_key("alerts")
@blueprint.output(DeliveryReport)
def get_delivery_report(id: str) -> DeliveryReport:
    """Report how many devices the alert's latest notification has reached."""
    return _build_report(queries.get_alert(id))
