import re
from datetime import UTC, datetime

import pytest
import time_machine
from sqlalchemy import text

from campus_guide.auth.jobs import send_sign_in_code
from campus_guide.database import db
from tests.support.people_records import create_person

STUDENT_EMAIL = "ada@university.example"


class FakeMailer:
    def __init__(self):
        self.recipients = []
        self.codes = []
        self.error = None

    def send_message(self, recipient, subject, body):
        if self.error:
            raise self.error
        self.recipients.append(recipient)
        self.codes.append(re.search(r"\b\d{8}\b", body)[0])


class SignInFlow:
    """Drives the two sign-in endpoints and the mail job. The default address is a student's."""

    def __init__(self, client, mailer):
        self._client = client
        self._mailer = mailer

    def request_code(self, email=STUDENT_EMAIL, **options):
        return self._client.post("/auth/code", json={"email": email}, **options)

    def verify(self, code, email=STUDENT_EMAIL):
        return self._client.post("/auth/verify", json={"email": email, "code": code})

    def run_mail_jobs(self):
        for arguments in db.session.scalars(text("DELETE FROM procrastinate_jobs RETURNING args")):
            send_sign_in_code(**arguments)

    def receive_code(self, email=STUDENT_EMAIL):
        assert self.request_code(email).status_code == 202
        self.run_mail_jobs()
        return self._mailer.codes[-1]

    def fail_attempts(self, attempt_count, email=STUDENT_EMAIL):
        return [self.verify("wrong", email).status_code for _ in range(attempt_count)]


@pytest.fixture
def mailer(services):
    services.mailer = FakeMailer()
    return services.mailer


@pytest.fixture
def flow(client, mailer):
    create_person("ada", type="student")
    return SignInFlow(client, mailer)


@pytest.fixture
def clock():
    with time_machine.travel(datetime(2027, 1, 11, 12, tzinfo=UTC), tick=False) as traveller:
        yield traveller
