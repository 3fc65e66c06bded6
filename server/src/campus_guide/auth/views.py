from datetime import UTC, datetime, timedelta

from apiflask import APIBlueprint, EmptySchema

from campus_guide.auth import codes, tokens
from campus_guide.auth.guard import REQUIRED_TOKEN_SECURITY, get_access_token, require_user
from campus_guide.auth.jobs import send_sign_in_code
from campus_guide.auth.schemas import CodeRequest, CodeRequestResult, SignInResult, VerifyRequest
from campus_guide.context import get_config, get_services
from campus_guide.database import db
from campus_guide.directory.profiles import build_profiles
from campus_guide.directory.schemas import Person
from campus_guide.errors import ApiError
from campus_guide.job_queue import configure_in_transaction
from campus_guide.rate_limits.counters import RateLimit
from campus_guide.rate_limits.request_limits import enforce_request_limit, get_client_network

CODE_REQUEST_RESULT = CodeRequestResult(
    expires_in_s=codes.CODE_LIFETIME.seconds, resend_after_s=codes.RESEND_LIMIT.window.seconds
)

blueprint = APIBlueprint("auth", __name__)


def _enforce_network_limit() -> None:
    max_request_count = get_config().sign_in_requests_per_ip_per_hour
    limit = RateLimit("sign_in_requests", max_request_count, timedelta(hours=1))
    enforce_request_limit(limit, get_client_network())


@blueprint.post("/auth/code")
@blueprint.input(CodeRequest)
@blueprint.output(CodeRequestResult, status_code=202)
def request_sign_in_code(json_data: CodeRequest) -> CodeRequestResult:
    """Mail a one-time code if the address is known. The response is the same either way."""
    if get_services().mailer is None:
        raise ApiError(503, "mail_unconfigured", "Sign-in is unavailable: SMTP_URL is not set")
    _enforce_network_limit()
    code_id = codes.request_code(json_data.email, datetime.now(UTC))
    configure_in_transaction(send_sign_in_code).defer(code_id=str(code_id))
    db.session.commit()
    return CODE_REQUEST_RESULT


@blueprint.post("/auth/verify")
@blueprint.input(VerifyRequest)
@blueprint.output(SignInResult)
def verify_sign_in_code(json_data: VerifyRequest) -> SignInResult:
    """Exchange a one-time code for an access token."""
    _enforce_network_limit()
    current_time = datetime.now(UTC)
    person = codes.redeem_code(json_data.email, json_data.code, current_time)
    result = tokens.issue_token(person, current_time) if person else None
    db.session.commit()
    if result is None:
        raise ApiError(400, "invalid_code", "The code is wrong or has expired")
    return result


@blueprint.delete("/auth/session")
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(security=REQUIRED_TOKEN_SECURITY)
def delete_auth_session() -> str:
    """Revoke the request's access token."""
    require_user()
    tokens.revoke_token(get_access_token())
    db.session.commit()
    return ""


@blueprint.get("/me")
@blueprint.output(Person)
@blueprint.doc(security=REQUIRED_TOKEN_SECURITY)
def get_current_user() -> Person:
    """Get the signed-in person."""
    [profile] = build_profiles([require_user()])
    return profile
