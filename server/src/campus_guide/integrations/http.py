"""HTTP requests with a deadline and a response size limit."""

import time
from typing import Any

import httpx


class UpstreamError(Exception):
    """An external server failed. The message holds no URL, which may carry a credential."""


def fetch_bytes(
    client: httpx.Client,
    method: str,
    url: str,
    *,
    timeout_s: float,
    max_size_bytes: int,
    **request_options: Any,
) -> bytes:
    """Return the body of a 2xx response, or raise UpstreamError."""
    deadline = time.monotonic() + timeout_s
    content = bytearray()
    try:
        with client.stream(method, url, timeout=timeout_s, **request_options) as response:
            if not response.is_success:
                raise UpstreamError(f"the server answered with status {response.status_code}")
            for chunk in response.iter_bytes():
                content += chunk
                if len(content) > max_size_bytes:
                    raise UpstreamError(f"the response exceeds {max_size_bytes} bytes")
                # httpx applies its timeout to each read, not to the whole response.
                if time.monotonic() > deadline:
                    raise UpstreamError(f"the response took longer than {timeout_s} s")
    except httpx.HTTPError as error:
        raise UpstreamError(f"the request failed with {type(error).__name__}") from None
    return bytes(content)
