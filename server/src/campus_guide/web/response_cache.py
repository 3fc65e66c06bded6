"""The short-lived, per-process cache of public reads, with their ETag and compression."""

import gzip
import hashlib
import threading
from collections.abc import Callable
from dataclasses import dataclass
from functools import wraps
from typing import Any

from cachetools import TLRUCache, cached
from flask import Response, current_app, request

MAX_CACHE_BYTES = 32 * 1024 * 1024
ENTRY_OVERHEAD_BYTES = 8 * 1024
"""Covers the key, which gunicorn limits to 4 KB, and bounds the number of small entries."""


@dataclass(frozen=True)
class CachedBody:
    content: bytes
    gzip_content: bytes
    etag: str
    ttl_s: int


def _render_body(_url: str, call_view: Callable[[], Any], ttl_s: int) -> CachedBody:
    content = current_app.make_response(call_view()).get_data()
    etag = f'W/"{hashlib.blake2b(content, digest_size=12).hexdigest()}"'
    return CachedBody(content, gzip.compress(content, compresslevel=5), etag, ttl_s)


class ResponseCache:
    def __init__(self) -> None:
        entries: TLRUCache[str, CachedBody] = TLRUCache(
            maxsize=MAX_CACHE_BYTES,
            ttu=lambda _url, body, current_time: current_time + body.ttl_s,
            getsizeof=lambda body: (
                len(body.content) + len(body.gzip_content) + ENTRY_OVERHEAD_BYTES
            ),
        )
        # The condition makes concurrent requests for one URL wait for a single view call.
        self.get_body = cached(
            entries, key=lambda url, *_arguments: url, condition=threading.Condition()
        )(_render_body)

    def clear(self) -> None:
        self.get_body.cache_clear()


def get_response_cache() -> ResponseCache:
    cache: ResponseCache = current_app.extensions["response_cache"]
    return cache


def _build_response(body: CachedBody) -> Response:
    headers = [
        ("ETag", body.etag),
        ("Cache-Control", f"public, max-age={body.ttl_s}"),
        ("Vary", "Accept-Encoding"),
    ]
    if body.etag in request.headers.get("If-None-Match", ""):
        return Response(status=304, headers=headers)
    if request.accept_encodings["gzip"] and len(body.gzip_content) < len(body.content):
        headers.append(("Content-Encoding", "gzip"))
        return Response(body.gzip_content, headers=headers, content_type="application/json")
    return Response(body.content, headers=headers, content_type="application/json")


def cache_response(ttl_s: int = 5) -> Callable[[Callable[..., Any]], Callable[..., Response]]:
    """Cache a public JSON view by URL for ttl_s, here and again in HTTP caches.

    Place it directly below the route decorator. A raised error is not cached. Never use it
    on a view whose result depends on the caller.
    """

    def decorate_view(view: Callable[..., Any]) -> Callable[..., Response]:
        @wraps(view)
        def serve_cached_response(**view_arguments: Any) -> Response:
            cache = get_response_cache()
            body = cache.get_body(request.full_path, lambda: view(**view_arguments), ttl_s)
            return _build_response(body)

        return serve_cached_response

    return decorate_view
