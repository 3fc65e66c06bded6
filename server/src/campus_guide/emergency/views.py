from apiflask import APIBlueprint

from campus_guide.api_keys.guard import require_api_key
from campus_guide.database import db
from campus_guide.emergency import content
from campus_guide.emergency.models import ChecklistItem, EmergencyContact
from campus_guide.emergency.schemas import (
    ChecklistItemList,
    ChecklistItemListInput,
    EmergencyContactList,
    EmergencyContactListInput,
)
from campus_guide.web.response_cache import cache_response

blueprint = APIBlueprint("emergency", __name__)


@blueprint.get("/checklist-items")
@cache_response(ttl_s=1)
@blueprint.output(ChecklistItemList)
def list_checklist_items() -> ChecklistItemList:
    """List the emergency checklist. It is empty until the university publishes one."""
    return ChecklistItemList.model_validate(content.list_in_order(ChecklistItem))


@blueprint.get("/emergency-contacts")
@cache_response(ttl_s=1)
@blueprint.output(EmergencyContactList)
def list_emergency_contacts() -> EmergencyContactList:
    """List the emergency contacts of all campuses."""
    return EmergencyContactList.model_validate(content.list_in_order(EmergencyContact))


@blueprint.put("/admin/checklist-items")
@require_api_key("alerts")
@blueprint.input(ChecklistItemListInput)
@blueprint.output(ChecklistItemList)
def replace_checklist_items(json_data: ChecklistItemListInput) -> ChecklistItemList:
    """Replace the whole checklist."""
    content.replace_checklist_items(json_data)
    db.session.commit()
    return ChecklistItemList.model_validate(content.list_in_order(ChecklistItem))


@blueprint.put("/admin/emergency-contacts")
@require_api_key("alerts")
@blueprint.input(EmergencyContactListInput)
@blueprint.output(EmergencyContactList)
def replace_emergency_contacts(json_data: EmergencyContactListInput) -> EmergencyContactList:
    """Replace all emergency contacts."""
    content.replace_emergency_contacts(json_data)
    db.session.commit()
    return EmergencyContactList.model_validate(content.list_in_order(EmergencyContact))
