"""Test logins with a fixed code and fixed tokens, and a mailer that prints other people's codes."""

from datetime import UTC, datetime

import click
from flask import Blueprint, Flask, request
from flask.typing import ResponseReturnValue
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from campus_guide.auth.models import AuthSession
from campus_guide.auth.schemas import SignInResult
from campus_guide.auth.tokens import TOKEN_LIFETIME
from campus_guide.auth.views import CODE_REQUEST_RESULT
from campus_guide.credentials import hash_token
from campus_guide.database import db
from campus_guide.directory.models import PersonType
from campus_guide.errors import ApiError
from campus_guide.services import Services
from campus_guide.web.authorization import get_bearer_token

TEST_CODE = "12345678"
ROLE_BY_TEST_EMAIL = {f"{role}@larkspur.example": role for role in PersonType}
TOKEN_BY_ROLE = {role: f"dev-token-{role}" for role in PersonType}


class FakeMailer:
    def __init__(self) -> None:
        self.latest_body_by_recipient: dict[str, str] = {}

    def send_message(self, recipient: str, subject: str, body: str) -> None:
        self.latest_body_by_recipient[recipient] = body
        click.echo(f"Mail to {recipient}: {body.splitlines()[0]}")


def store_fixed_token(role: PersonType) -> SignInResult:
    result = SignInResult(
        access_token=TOKEN_BY_ROLE[role],
        role=role,
        user_id=f"{role}-1",
        expires_at=datetime.now(UTC) + TOKEN_LIFETIME,
    )
    values = {"person_id": result.user_id, "expires_at": result.expires_at}
    db.session.execute(
        insert(AuthSession)
        .values(token_hash=hash_token(result.access_token), **values)
        .on_conflict_do_update(index_elements=[AuthSession.token_hash], set_=values)
    )
    return result


def _answer_test_login() -> ResponseReturnValue | None:
    """Answer in place of the sign-in views, so that test logins have no rate limits."""
    if request.method != "POST" or request.path not in ("/auth/code", "/auth/verify"):
        return None
    body = request.get_json(silent=True)
    email = body.get("email") if isinstance(body, dict) else None
    role = ROLE_BY_TEST_EMAIL.get(str(email).strip().lower())
    if role is None:
        return None
    if request.path == "/auth/code":
        return CODE_REQUEST_RESULT.model_dump(mode="json"), 202
    if body.get("code") != TEST_CODE:
        raise ApiError(400, "invalid_code", f"The code of a test login is {TEST_CODE}")
    result = store_fixed_token(role)
    db.session.commit()
    return result.model_dump(mode="json")


def _keep_fixed_token() -> ResponseReturnValue | None:
    """Skip revocation, because every device that uses a test login shares its token."""
    is_sign_out = request.method == "DELETE" and request.path == "/auth/session"
    has_fixed_token = get_bearer_token() in TOKEN_BY_ROLE.values()
    return ("", 204) if is_sign_out and has_fixed_token else None


def install_fake(app: Flask, services: Services) -> None:
    """Keep the real mailer when SMTP_URL is set."""
    fake_mailer = FakeMailer()
    services.mailer = services.mailer or fake_mailer
    blueprint = Blueprint("dev_logins", __name__, url_prefix="/dev")
    blueprint.before_app_request(_answer_test_login)
    blueprint.before_app_request(_keep_fixed_token)

    @blueprint.get("/mail/<recipient>")
    def get_latest_mail(recipient: str) -> dict[str, str | None]:
        return {"body": fake_mailer.latest_body_by_recipient.get(recipient)}

    @blueprint.post("/auth/expire")
    def expire_sign_ins() -> dict[str, int]:
        revoked_count = db.session.execute(delete(AuthSession)).rowcount
        db.session.commit()
        return {"revokedCount": revoked_count}

    app.register_blueprint(blueprint)
