"""Builders for API keys, devices and alerts."""

import json
from uuid import uuid4

from sqlalchemy import text

from campus_guide.api_keys.keys import create_api_key
from campus_guide.database import db
from campus_guide.devices.models import Device
from tests.support.records import save_record

ALL_NORTH_CATEGORIES = [
    {"campusId": "north", "categories": ["safety", "weather", "campus-life", "it-services"]}
]


def create_authorization(*scopes):
    """Create an API key with scopes, and return its request headers."""
    key = create_api_key(f"key-{uuid4()}", scopes)
    db.session.commit()
    return {"Authorization": f"Bearer {key}"}


def create_device(push_token, platform="ios", **categories_by_campus):
    subscriptions = [
        {"campusId": campus_id, "categories": categories}
        for campus_id, categories in categories_by_campus.items()
    ]
    return save_record(
        Device(
            installation_id=uuid4(),
            push_token=push_token,
            platform=platform,
            subscriptions=subscriptions,
        )
    )


def generate_devices(device_count, subscriptions=ALL_NORTH_CATEGORIES):
    """Insert devices with tokens of real lengths, three on iOS for every two on Android."""
    db.session.execute(text("SET LOCAL statement_timeout = 0"))
    db.session.execute(
        text(
            "INSERT INTO devices (installation_id, push_token, platform, subscriptions)"
            " SELECT lpad(to_hex(number), 32, '0')::uuid,"
            " rpad(lpad(to_hex(number), 8, '0'), CASE WHEN number % 5 < 3 THEN 64 ELSE 163 END,"
            " md5(number::text)),"
            " CASE WHEN number % 5 < 3 THEN 'ios' ELSE 'android' END,"
            " CAST(:subscriptions AS jsonb)"
            " FROM generate_series(1, :device_count) AS number"
        ),
        {"device_count": device_count, "subscriptions": json.dumps(subscriptions)},
    )
    db.session.execute(text("ANALYZE devices"))
    db.session.commit()


def build_emergency(**overrides):
    return {
        "campusId": "north",
        "severity": "emergency",
        "category": "safety",
        "title": "Gas leak",
        "body": "Avoid Science Hall.",
        "expiresAt": None,
    } | overrides


def build_advisory(**overrides):
    fields = {"severity": "advisory", "category": "weather", "title": "Icy paths"}
    return build_emergency(**fields | overrides)
