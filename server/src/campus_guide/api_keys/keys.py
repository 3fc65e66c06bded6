"""Creates, finds and revokes API keys. Only a key's SHA-256 hash is stored."""

from collections.abc import Iterable
from datetime import UTC, datetime
from typing import Literal

from sqlalchemy import select

from campus_guide.api_keys.models import ApiKey
from campus_guide.credentials import generate_token, hash_token
from campus_guide.database import db

Scope = Literal["alerts", "content"]

# Lets a secret scanner recognize a key, and keeps a key from starting with "-".
KEY_PREFIX = "cgk_"


class ApiKeyNameError(Exception):
    """The name is already in use, or no active key has it."""


def hash_api_key(key: str) -> str:
    return hash_token(key).hex()


def _find_active_key(**columns: str) -> ApiKey | None:
    return db.session.scalar(select(ApiKey).filter_by(revoked_at=None, **columns))


def find_api_key(key: str) -> ApiKey | None:
    """Return the record of key, unless it is unknown or revoked."""
    return _find_active_key(key_hash=hash_api_key(key))


def create_api_key(name: str, scopes: Iterable[Scope]) -> str:
    """Add a key in the caller's transaction and return it. It cannot be read again."""
    if _find_active_key(name=name):
        raise ApiKeyNameError(f"an active API key is already named {name!r}")
    key = KEY_PREFIX + generate_token()
    db.session.add(ApiKey(name=name, key_hash=hash_api_key(key), scopes=sorted(set(scopes))))
    return key


def revoke_api_key(name: str) -> None:
    api_key = _find_active_key(name=name)
    if api_key is None:
        raise ApiKeyNameError(f"no active API key is named {name!r}")
    api_key.revoked_at = datetime.now(UTC)
