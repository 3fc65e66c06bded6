"""Limits on the number of requests that one client makes."""

from datetime import UTC, datetime
from ipaddress import IPv6Address, IPv6Network, ip_address

from flask import request
from sqlalchemy import text

from campus_guide.database import db
from campus_guide.rate_limits.counters import RateLimit, record_hit


def get_client_network() -> str:
    """Return the client's IPv4 address or its IPv6 /64, since one host can use a whole /64."""
    try:
        address = ip_address(request.remote_addr or "")
    except ValueError:
        # A Unix socket, or a proxy that forwarded no address. Such requests share one counter.
        return "unknown"
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return str(address)


def enforce_request_limit(limit: RateLimit, subject: str) -> None:
    """Count the request and commit, so that clients who share a counter wait only for this."""
    # A database crash may then lose the last few hits, which is harmless for a request ceiling.
    db.session.execute(text("SET LOCAL synchronous_commit = off"))
    record_hit(limit, subject, datetime.now(UTC))
    db.session.commit()
