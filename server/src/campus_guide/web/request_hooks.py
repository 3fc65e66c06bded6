"""Request ids, default response headers and the access log."""

import secrets
import time

import structlog
from flask import Flask, Response, g, request

logger = structlog.get_logger()


def _start_request() -> None:
    g.request_id = secrets.token_hex(8)
    g.start_time = time.perf_counter()


def _finish_request(response: Response) -> Response:
    request_id = g.request_id
    response.headers.add("X-Request-ID", request_id)
    response.headers.add("X-Content-Type-Options", "nosniff")
    # Only cache_response makes a response storable.
    response.headers.setdefault("Cache-Control", "private, no-store")
    # Logs the URL pattern: paths and query strings carry ids, names and positions.
    logger.info(
        "request",
        request_id=request_id,
        method=request.method,
        route=str(request.url_rule),
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.start_time) * 1000, 1),
    )
    return response


def register_request_hooks(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_finish_request)
