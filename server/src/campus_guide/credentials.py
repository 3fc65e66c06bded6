"""Generates and hashes the secrets that the server stores only as hashes."""

import hashlib
import hmac
import secrets

from campus_guide.context import get_config

TOKEN_BYTE_COUNT = 32


def generate_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTE_COUNT)


def hash_token(token: str) -> bytes:
    """Return the SHA-256 of a value from generate_token, which is too long to enumerate."""
    return hashlib.sha256(token.encode()).digest()


def compute_keyed_hash(text: str) -> bytes:
    """Return the HMAC-SHA-256 of text under SECRET_KEY, for values that could be enumerated."""
    return hmac.digest(get_config().secret_key.get_secret_value().encode(), text.encode(), "sha256")
