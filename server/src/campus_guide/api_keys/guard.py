"""Authentication and auditing of the publishing API."""

from collections.abc import Callable
from functools import wraps
from typing import Any, cast

from apiflask import APIBlueprint
from flask import request

from campus_guide.api_keys.keys import Scope, find_api_key
from campus_guide.api_keys.models import ApiKey, AuditRecord
from campus_guide.database import db
from campus_guide.errors import ApiError
from campus_guide.web.authorization import get_bearer_token
from campus_guide.web.response_cache import get_response_cache

View = Callable[..., Any]

# APIFlask offers `doc` only as a method, although it annotates nothing but the view.
_document_view = APIBlueprint("api_keys", __name__).doc


def _authenticate_request(scope: Scope) -> ApiKey:
    key = get_bearer_token()
    api_key = find_api_key(key) if key else None
    if api_key is None:
        message = "The Authorization header must hold 'Bearer ' and an active API key"
        raise ApiError(401, "invalid_api_key", message, headers={"WWW-Authenticate": "Bearer"})
    if scope not in api_key.scopes:
        raise ApiError(403, "insufficient_scope", f"The API key lacks the scope {scope!r}")
    return api_key


def require_api_key(scope: Scope) -> Callable[[View], View]:
    """Admit only an active key with scope. Place it directly below the route decorator.

    The audit record of a write joins db.session, so it is stored only if the view commits.
    A write also empties this process's response cache; other processes' entries expire.
    """

    def decorate_view(view: View) -> View:
        @wraps(view)
        def call_guarded_view(**view_arguments: Any) -> Any:
            api_key = _authenticate_request(scope)
            if request.method in ("GET", "HEAD"):
                return view(**view_arguments)
            db.session.add(
                AuditRecord(api_key_id=api_key.id, method=request.method, path=request.path)
            )
            response = view(**view_arguments)
            get_response_cache().clear()
            return response

        return cast("View", _document_view(security=[{"ApiKey": [scope]}])(call_guarded_view))

    return decorate_view
