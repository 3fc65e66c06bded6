"""The interface for downloading a GTFS-Realtime feed, and its HTTP client."""

from typing import Protocol

import httpx

from campus_guide.integrations.http import fetch_bytes

# Shorter than the polling interval.
REQUEST_TIMEOUT_S = 4
MAX_RESPONSE_BYTES = 5 * 1024 * 1024


class VehicleFeedClient(Protocol):
    def fetch_feed(self, url: str) -> bytes:
        """Return the response body, or raise UpstreamError."""
        ...


class HttpVehicleFeedClient:
    def __init__(self, timeout_s: float = REQUEST_TIMEOUT_S) -> None:
        self._client = httpx.Client(follow_redirects=True)
        self._timeout_s = timeout_s

    def fetch_feed(self, url: str) -> bytes:
        return fetch_bytes(
            self._client, "GET", url, timeout_s=self._timeout_s, max_size_bytes=MAX_RESPONSE_BYTES
        )
