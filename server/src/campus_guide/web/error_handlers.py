"""Turns every failure into the one error shape."""

from typing import Any

import psycopg
import sqlalchemy.exc
import structlog
from apiflask import APIFlask, HTTPError
from flask import Response, g, jsonify, request
from procrastinate.exceptions import ConnectorException
from werkzeug.exceptions import HTTPException

from campus_guide.api_model import ApiModel
from campus_guide.errors import ApiError

logger = structlog.get_logger()


class Error(ApiModel):
    code: str
    message: str
    details: dict[str, Any]


def _serialize_error(error: ApiError) -> Response:
    body = Error(code=error.code, message=error.message, details=error.details)
    response = jsonify(body.model_dump(mode="json"))
    response.status_code = error.status
    response.headers.update(error.headers)
    return response


def _handle_schema_error(error: HTTPError) -> Response:
    """Flatten APIFlask's {location: {field: [reason]}} into {field: [reason]}."""
    reasons_by_field = {
        "body" if field_name == "_schema" else field_name: reasons
        for location_errors in dict(error.detail).values()
        for field_name, reasons in location_errors.items()
    }
    field_name, reasons = next(iter(reasons_by_field.items()))
    message = f"{field_name}: {reasons[0]}"
    return _serialize_error(ApiError(422, "invalid_input", message, reasons_by_field))


def _handle_http_exception(error: HTTPException) -> Response:
    if error.code == 400:
        message = "The request body must be valid JSON, nested at most 200 levels deep"
        return _serialize_error(ApiError(422, "invalid_input", message))
    if error.code == 413:
        message = f"The request body exceeds {request.max_content_length} bytes"
        return _serialize_error(ApiError(413, "body_too_large", message))
    code = error.name.lower().replace(" ", "_")
    headers = {name: value for name, value in error.get_headers() if name != "Content-Type"}
    return _serialize_error(ApiError(error.code or 500, code, error.name, headers=headers))


def _handle_unstorable_value(_error: Exception) -> Response:
    message = "The request holds a NUL character or a number out of range"
    return _serialize_error(ApiError(422, "invalid_input", message))


def _handle_database_failure(error: Exception) -> Response:
    cause = error.__cause__ or error
    logger.error("database_unavailable", request_id=g.request_id, error_type=type(cause).__name__)
    message = "The database is unavailable"
    return _serialize_error(
        ApiError(503, "database_unavailable", message, headers={"Retry-After": "5"})
    )


def _handle_unexpected_error(error: Exception) -> Response:
    logger.error("unhandled_exception", request_id=g.request_id, exc_info=error)
    return _serialize_error(ApiError(500, "internal_error", "The server failed to answer"))


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, _serialize_error)
    app.register_error_handler(HTTPError, _handle_schema_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(sqlalchemy.exc.DataError, _handle_unstorable_value)
    for error_type in (
        sqlalchemy.exc.OperationalError,
        sqlalchemy.exc.TimeoutError,
        psycopg.OperationalError,
        ConnectorException,
    ):
        app.register_error_handler(error_type, _handle_database_failure)
    app.register_error_handler(Exception, _handle_unexpected_error)
