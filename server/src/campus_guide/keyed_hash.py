import hmac

from campus_guide.context import get_config


def compute_keyed_hash(text: str) -> bytes:
    """Return the HMAC-SHA-256 of text under SECRET_KEY, for values that could be enumerated."""
    return hmac.digest(get_config().secret_key.get_secret_value().encode(), text.encode(), "sha256")
