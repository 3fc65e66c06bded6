from datetime import timedelta

import pytest
from sqlalchemy import func, select, text
from structlog.testing import capture_logs

from campus_guide.auth.jobs import purge_expired_credentials
from campus_guide.auth.models import AuthSession, SignInCode
from campus_guide.database import db
from campus_guide.directory.importer import import_people
from campus_guide.rate_limits.jobs import purge_rate_limit_counters
from campus_guide.rate_limits.models import RateLimitCounter
from tests.support.people_records import build_person_row, create_person, import_rows, sign_in


def dump_tables(*table_names):
    return str([db.session.execute(text(f"TABLE {name}")).all() for name in table_names])


@pytest.mark.parametrize("authorization", [None, "", "Bearer", "Bearer unknown", "Basic YTpi"])
def test_get_me_rejects_missing_or_invalid_token(client, authorization):
    headers = {} if authorization is None else {"Authorization": authorization}

    response = client.get("/me", headers=headers)

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(179, 200), (180, 401)])
def test_token_expires_after_180_days(client, clock, elapsed_days, expected_status):
    create_person("ada")
    headers = sign_in("ada")
    clock.shift(timedelta(days=elapsed_days))

    assert client.get("/me", headers=headers).status_code == expected_status


def test_delete_session_revokes_only_its_own_token(client):
    create_person("ada")
    phone_headers, tablet_headers = sign_in("ada"), sign_in("ada")

    assert client.delete("/auth/session", headers=phone_headers).status_code == 204

    assert client.get("/me", headers=phone_headers).status_code == 401
    assert client.get("/me", headers=tablet_headers).status_code == 200


def test_deactivated_person_does_not_regain_token_when_reactivated(client):
    create_person("ada")
    headers = sign_in("ada")

    import_rows(import_people, [build_person_row("grace")], should_remove_missing=True)
    create_person("ada")

    assert client.get("/me", headers=headers).status_code == 401


def test_deactivated_person_cannot_use_pending_code(flow):
    code = flow.receive_code()

    other_student = build_person_row("grace", type="student")
    import_rows(import_people, [other_student], should_remove_missing=True)

    assert flow.verify(code).status_code == 400


def test_code_and_token_are_not_stored_in_clear(flow):
    code = flow.receive_code()
    stored_text = dump_tables("sign_in_codes")
    access_token = flow.verify(code).json["accessToken"]

    assert code not in stored_text
    assert access_token not in dump_tables("auth_sessions")


def test_job_arguments_and_counters_hold_no_address(flow):
    flow.request_code()

    assert "university.example" not in dump_tables("procrastinate_jobs", "rate_limit_counters")


def test_logs_hold_no_address_code_token_or_student_data(flow, client):
    with capture_logs() as log_entries:
        code = flow.receive_code()
        access_token = flow.verify(code).json["accessToken"]
        for path in ("/people?query=Byron", "/people/ada", "/me", "/me/class-sessions"):
            client.get(path, headers={"Authorization": f"Bearer {access_token}"})

    logged_text = str([{**entry, "request_id": None} for entry in log_entries])
    assert len(log_entries) == 6
    assert [value for value in ("ada", "Byron", code, access_token) if value in logged_text] == []


@pytest.mark.parametrize(
    ("elapsed_time", "expected_counts"),
    [
        (timedelta(0), [1, 3, 1]),
        (timedelta(minutes=10), [0, 2, 1]),
        (timedelta(days=180), [0, 0, 0]),
    ],
)
def test_purge_jobs_delete_only_expired_records(flow, clock, elapsed_time, expected_counts):
    flow.request_code()
    sign_in("ada")
    clock.shift(elapsed_time)

    purge_expired_credentials(timestamp=0)
    purge_rate_limit_counters(timestamp=0)

    models = (SignInCode, RateLimitCounter, AuthSession)
    row_counts = [db.session.scalar(select(func.count()).select_from(model)) for model in models]
    assert row_counts == expected_counts


def test_production_app_refuses_test_login(flow, client):
    create_person("student-1", type="student", email="student@larkspur.example")

    assert flow.verify("12345678", "student@larkspur.example").status_code == 400
    assert (
        client.get("/me", headers={"Authorization": "Bearer dev-token-student"}).status_code == 401
    )
