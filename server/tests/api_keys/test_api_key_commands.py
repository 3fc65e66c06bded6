import pytest
from sqlalchemy import text

from campus_guide.database import db
from tests.support.alert_records import build_emergency


@pytest.fixture
def key(run_command):
    result = run_command("api-key", "create", "safety", "--scope", "alerts", "--scope", "content")
    return result.output.splitlines()[-1]


def publish_alert(client, key, **overrides):
    body = build_emergency(campusId=None, **overrides)
    return client.put("/admin/alerts/a1", json=body, headers={"Authorization": f"Bearer {key}"})


def test_last_line_of_create_is_usable_key(client, key):
    assert publish_alert(client, key).status_code == 200


def test_database_does_not_hold_key(key):
    assert key not in db.session.scalar(text("SELECT api_keys::text FROM api_keys"))


def test_create_refuses_name_of_active_key(run_command, key):
    result = run_command("api-key", "create", "safety", "--scope", "alerts")

    assert result.exit_code == 1
    assert "already named 'safety'" in result.output


def test_name_of_revoked_key_is_reusable(run_command, key):
    run_command("api-key", "revoke", "safety")

    assert run_command("api-key", "create", "safety", "--scope", "alerts").exit_code == 0


def test_list_shows_scopes_and_status(run_command, key):
    name, scopes, _, status = run_command("api-key", "list").output.strip().split("\t")

    assert (name, scopes, status) == ("safety", "alerts,content", "active")


@pytest.mark.parametrize("scopes", [["alerts", "content"], ["alerts,content"], ["content alerts"]])
def test_create_reads_several_scopes_after_one_option(run_command, scopes):
    run_command("api-key", "create", "office", "--scope", *scopes)

    assert "\talerts,content\t" in run_command("api-key", "list").output


@pytest.mark.parametrize("scopes", [["alerts", "everything"], [""]])
def test_create_refuses_unknown_scope(run_command, scopes):
    assert run_command("api-key", "create", "office", "--scope", *scopes).exit_code == 2


def test_revoked_key_is_refused(client, run_command, key):
    run_command("api-key", "revoke", "safety")

    assert publish_alert(client, key).status_code == 401


def test_revoke_of_unknown_name_fails(run_command):
    assert run_command("api-key", "revoke", "unknown").exit_code == 1


def test_audit_lists_write_with_its_key(client, run_command, key):
    publish_alert(client, key)

    assert run_command("api-key", "audit").output.endswith("Z\tsafety\tPUT /admin/alerts/a1\n")


def test_audit_omits_refused_write(client, run_command, key):
    publish_alert(client, key, expiresAt="2020-01-01T00:00:00Z")

    assert run_command("api-key", "audit").output == ""
