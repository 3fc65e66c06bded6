"""Identifies the person who makes the current request."""

from datetime import UTC, datetime

from flask import request

from campus_guide.auth.tokens import find_token_owner
from campus_guide.directory.models import Person
from campus_guide.errors import ApiError
from campus_guide.web.authorization import get_bearer_token

REQUIRED_TOKEN_SECURITY = "AccessToken"
OPTIONAL_TOKEN_SECURITY: list[str | dict[str, list[str]]] = [{}, {"AccessToken": []}]


class UnauthorizedError(ApiError):
    def __init__(self, message: str = "A valid access token is required") -> None:
        super().__init__(401, "unauthorized", message, headers={"WWW-Authenticate": "Bearer"})


def get_access_token() -> str:
    access_token = get_bearer_token()
    if not access_token:
        raise UnauthorizedError
    return access_token


def require_user() -> Person:
    user = find_token_owner(get_access_token(), datetime.now(UTC))
    if user is None:
        raise UnauthorizedError
    return user


def get_optional_user() -> Person | None:
    """Return None without a token. An invalid token is 401, so that the app learns of it."""
    return require_user() if "Authorization" in request.headers else None
