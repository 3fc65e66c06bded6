"""The demo university's alerts, emergency contacts and publishing key."""

from datetime import UTC, datetime, timedelta

from campus_guide.alerts.publishing import cancel_alert, publish_alert
from campus_guide.alerts.schemas import AlertInput
from campus_guide.api_keys.keys import hash_api_key
from campus_guide.api_keys.models import ApiKey
from campus_guide.database import db
from campus_guide.emergency.content import replace_emergency_contacts
from campus_guide.emergency.schemas import EmergencyContactListInput

# Must match dev/fakes/devApiKey.js.
DEV_API_KEY = "dev-api-key"

CONTACTS = [
    ("emergency-services", None, "Police, fire or ambulance", "911"),
    ("university-police", None, "University Police, 24 hours", "(309) 555-0100"),
    ("counseling", None, "Counseling crisis line", "(309) 555-0112"),
    ("crisis-lifeline", None, "Suicide and Crisis Lifeline", "988"),
    ("poison-control", None, "Poison control", "1-800-222-1222"),
    ("north-safe-walk", "north", "Safe Walk escort", "(309) 555-0123"),
    ("north-nurse", "north", "Student Health nurse line", "(309) 555-0134"),
    ("north-facilities", "north", "Urgent repairs", "(309) 555-0145"),
    ("downtown-security", "downtown", "Security desk", "(309) 555-0156"),
    ("harbor-security", "harbor", "Security desk", "(410) 555-0167"),
    ("harbor-dock", "harbor", "Dock master", "(410) 555-0178"),
]

# age_h: hours since it was issued. duration_h: hours until it expires or is cancelled.
ALERTS = [
    {
        "alert_id": "wifi-maintenance",
        "age_h": 5,
        "duration_h": 96,
        "severity": "info",
        "category": "it-services",
        "title": "Wi-Fi upgrades overnight this week",
        "body": "Wi-Fi may drop for a few minutes between 2 and 4 AM while we replace equipment. "
        "Wired connections are not affected.",
    },
    {
        "alert_id": "harbor-high-tide",
        "age_h": 2,
        "duration_h": 48,
        "campusId": "harbor",
        "severity": "advisory",
        "category": "weather",
        "title": "Waterfront paths may flood at high tide",
        "body": "Tides will run about two feet above normal. Use the inland paths, and move cars "
        "away from the waterfront.",
    },
    {
        "alert_id": "north-icy-paths",
        "age_h": 76,
        "duration_h": 9,
        "campusId": "north",
        "severity": "advisory",
        "category": "weather",
        "title": "Freezing rain: paths are icy",
        "body": "Crews are salting the main paths first. Allow extra time and use the handrails. "
        "Classes run as usual.",
    },
    {
        "alert_id": "engineering-fire",
        "age_h": 220,
        "duration_h": 1.5,
        "all_clear": "Firefighters have put out a small fire in a third-floor lab. Nobody was "
        "hurt. The building is open, except for rooms 310 to 318.",
        "campusId": "north",
        "severity": "emergency",
        "category": "safety",
        "title": "Fire in Engineering: leave the building",
        "body": "Leave by the nearest stairs and gather in front of the Student Union. Keep the "
        "roads clear for fire trucks.",
    },
    {
        "alert_id": "downtown-detour",
        "age_h": 410,
        "duration_h": 30,
        "campusId": "downtown",
        "severity": "advisory",
        "category": "transit",
        "title": "Shuttles detoured for water main repairs",
        "body": "Expect delays of up to 15 minutes. Temporary stops are marked with orange signs.",
    },
]


def publish_past_alert(
    alert_id: str, age_h: float, duration_h: float, all_clear: str | None = None, **fields: str
) -> None:
    """Publish an alert and backdate it. No device is registered yet, so nothing is sent."""
    alert = publish_alert(alert_id, AlertInput.model_validate(fields))
    issued_at = datetime.now(UTC) - timedelta(hours=age_h)
    end_time = issued_at + timedelta(hours=duration_h)
    if all_clear:
        cancel_alert(alert_id, all_clear)
        alert.cancelled_at = alert.updated_at = end_time
    else:
        alert.updated_at = issued_at
        alert.expires_at = end_time
    alert.issued_at = issued_at


def load_demo_alerts() -> None:
    db.session.add(
        ApiKey(name="development", key_hash=hash_api_key(DEV_API_KEY), scopes=["alerts", "content"])
    )
    contacts = [
        {"id": contact_id, "campusId": campus_id, "label": label, "phone": phone, "order": order}
        for order, (contact_id, campus_id, label, phone) in enumerate(CONTACTS, start=1)
    ]
    replace_emergency_contacts(EmergencyContactListInput.model_validate(contacts))
    for fields in ALERTS:
        publish_past_alert(**fields)
    db.session.commit()
