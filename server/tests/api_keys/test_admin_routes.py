"""Walks every /admin route, so that a new one cannot be added without its guard."""

import re

import pytest

from campus_guide.api_keys.keys import create_api_key, revoke_api_key
from campus_guide.database import db
from tests.support.alert_records import create_authorization
from tests.support.people_records import create_person, sign_in

SCOPE_BY_RESOURCE = {
    "alerts": "alerts",
    "checklist-items": "alerts",
    "emergency-contacts": "alerts",
    "news": "content",
    "events": "content",
    "albums": "content",
}


@pytest.fixture
def collect_statuses(app, client):
    """Call each /admin route with get_headers(scope), and return the statuses by route."""

    def call_admin_routes(get_headers):
        statuses = {}
        for rule in app.url_map.iter_rules():
            if not rule.rule.startswith("/admin"):
                continue
            headers = get_headers(SCOPE_BY_RESOURCE[rule.rule.split("/")[2]])
            path = re.sub(r"<[^>]+>", "x", rule.rule)
            for method in rule.methods - {"OPTIONS"}:
                response = client.open(path, method=method, headers=headers, json={})
                statuses[f"{method} {rule.rule}"] = response.status_code
        assert len(statuses) > len(SCOPE_BY_RESOURCE)
        return statuses

    return call_admin_routes


def test_every_route_refuses_missing_key(collect_statuses):
    statuses = collect_statuses(lambda _scope: {})

    assert statuses == dict.fromkeys(statuses, 401)


def test_every_route_refuses_revoked_key(collect_statuses):
    key = create_api_key("revoked", ["alerts", "content"])
    revoke_api_key("revoked")
    db.session.commit()

    statuses = collect_statuses(lambda _scope: {"Authorization": f"Bearer {key}"})

    assert statuses == dict.fromkeys(statuses, 401)


def test_every_route_refuses_key_of_other_scope(collect_statuses):
    other_scopes = {"alerts": "content", "content": "alerts"}

    statuses = collect_statuses(lambda scope: create_authorization(other_scopes[scope]))

    assert statuses == dict.fromkeys(statuses, 403)


def test_every_route_refuses_user_token(collect_statuses):
    create_person("p1")
    headers = sign_in("p1")

    statuses = collect_statuses(lambda _scope: headers)

    assert statuses == dict.fromkeys(statuses, 401)


def test_every_route_admits_key_of_its_scope(collect_statuses):
    statuses = collect_statuses(create_authorization)

    assert set(statuses.values()) <= {204, 404, 422}
