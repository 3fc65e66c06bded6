import re
from datetime import timedelta

import pytest

from campus_guide.integrations.mail import MailDeliveryError, RecipientRejectedError
from tests.support.people_records import create_person
from tests.support.processes import start_worker, wait_until
from tests.support.smtp_server import serve_smtp

UNKNOWN_EMAIL = "nobody@university.example"


def test_sign_in_through_worker_and_smtp_server(flow, client, config):
    with serve_smtp() as inbox:
        smtp_url = f"smtp://127.0.0.1:{inbox.port}"
        with start_worker(config.database_url, SMTP_URL=smtp_url, MAIL_FROM="guide@a.example"):
            flow.request_code()
            [message] = wait_until(lambda: inbox.messages)

    access_token = flow.verify(re.search(r"\d{8}", message.get_content())[0]).json["accessToken"]

    response = client.get("/me", headers={"Authorization": f"Bearer {access_token}"})
    assert (message["To"], response.json["id"]) == ("ada@university.example", "ada")


@pytest.mark.usefixtures("clock")
def test_verify_returns_role_user_id_and_expiry_after_180_days(flow):
    result = flow.verify(flow.receive_code()).json

    assert len(result.pop("accessToken")) == 43
    assert result == {"role": "student", "userId": "ada", "expiresAt": "2027-07-10T12:00:00Z"}


def test_address_matches_regardless_of_case_and_surrounding_spaces(flow):
    code = flow.receive_code(" ADA@University.example ")

    assert flow.verify(code, "Ada@university.EXAMPLE\n").status_code == 200


def test_verify_ignores_spaces_in_code(flow):
    code = flow.receive_code()

    assert flow.verify(f" {code[:4]} {code[4:]}").status_code == 200


def test_opted_out_person_can_sign_in(flow):
    create_person("ada", type="student", directory_opt_out="yes")

    assert flow.verify(flow.receive_code()).status_code == 200


def test_known_and_unknown_addresses_get_same_responses_from_same_statements(flow, record_queries):
    outcomes = []
    for email in ("ada@university.example", UNKNOWN_EMAIL):
        with record_queries() as statements:
            responses = [flow.request_code(email), flow.verify("wrong", email)]
        outcomes.append(([(item.status_code, item.data) for item in responses], statements))

    assert outcomes[0] == outcomes[1]


def test_unknown_address_gets_no_mail(flow, mailer):
    flow.request_code(UNKNOWN_EMAIL)
    flow.run_mail_jobs()

    assert mailer.recipients == []


def test_request_code_returns_503_without_mailer(flow, services):
    services.mailer = None

    response = flow.request_code()

    assert (response.status_code, response.json["code"]) == (503, "mail_unconfigured")


@pytest.mark.parametrize("email", ["", "ada", "a@b.example\nBcc: c@d.example", "a" * 300 + "@b.c"])
def test_request_code_rejects_malformed_address(flow, email):
    assert flow.request_code(email).status_code == 422


def test_verify_rejects_used_code(flow):
    code = flow.receive_code()
    flow.verify(code)

    response = flow.verify(code)

    assert (response.status_code, response.json["code"]) == (400, "invalid_code")


def test_verify_rejects_code_of_another_address(flow):
    create_person("grace")
    flow.receive_code("grace@university.example")

    assert flow.verify(flow.receive_code(), "grace@university.example").status_code == 400


def test_verify_rejects_empty_code_before_mail_job_has_run(flow):
    flow.request_code()

    assert flow.verify("").status_code == 400


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(599, 200), (600, 400)])
def test_code_expires_after_10_minutes(flow, clock, elapsed_s, expected_status):
    code = flow.receive_code()
    clock.shift(elapsed_s)

    assert flow.verify(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(flow, failure_count, expected_status):
    code = flow.receive_code()
    flow.fail_attempts(failure_count)

    assert flow.verify(code).status_code == expected_status


def test_new_request_invalidates_previous_code(flow, clock):
    first_code = flow.receive_code()
    clock.shift(timedelta(minutes=1))
    flow.request_code()

    assert flow.verify(first_code).status_code == 400


def test_delayed_jobs_mail_only_latest_request(flow, mailer, clock):
    flow.request_code()
    clock.shift(timedelta(minutes=1))
    flow.request_code()

    flow.run_mail_jobs()

    assert [flow.verify(code).status_code for code in mailer.codes] == [200]


def test_job_mails_nothing_after_request_has_expired(flow, mailer, clock):
    flow.request_code()
    clock.shift(timedelta(minutes=10))

    flow.run_mail_jobs()

    assert mailer.recipients == []


def test_mail_failure_fails_job_and_shows_in_health(flow, mailer, client):
    mailer.error = MailDeliveryError("timed out")
    flow.request_code()

    with pytest.raises(MailDeliveryError):
        flow.run_mail_jobs()

    assert client.get("/health").json["integrations"]["mail"] == "failing"


def test_rejected_recipient_neither_fails_job_nor_shows_in_health(flow, mailer, client):
    mailer.error = RecipientRejectedError("refused")
    flow.request_code()

    flow.run_mail_jobs()

    assert client.get("/health").json["integrations"]["mail"] == "ok"
