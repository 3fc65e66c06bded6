from flask import request


def get_bearer_token() -> str | None:
    """Return the credential in the request's `Authorization: Bearer` header."""
    authorization = request.authorization
    return authorization.token if authorization and authorization.type == "bearer" else None
