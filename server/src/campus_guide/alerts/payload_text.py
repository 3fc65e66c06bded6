"""Truncates text so that a push payload stays under the 4 KB limit of APNs and FCM."""

ELLIPSIS = "…"

# The gateway's JSON encoder writes these as \uXXXX, and on Android the data is encoded twice.
UNICODE_ESCAPED_CHARACTERS = frozenset("<>&\u2028\u2029")
UNICODE_ESCAPE_BYTES = 7
BACKSLASH_ESCAPED_CHARACTERS = frozenset('"\\\n\r\t')
BACKSLASH_ESCAPE_BYTES = 4


def count_payload_bytes(character: str) -> int:
    """Return the largest number of bytes that character occupies in an encoded payload."""
    if character in BACKSLASH_ESCAPED_CHARACTERS:
        return BACKSLASH_ESCAPE_BYTES
    if character in UNICODE_ESCAPED_CHARACTERS or character < " ":
        return UNICODE_ESCAPE_BYTES
    return len(character.encode())


def truncate_text(text: str, max_bytes: int) -> str:
    """Return text, cut at a character boundary and ended with an ellipsis if over max_bytes."""
    if sum(map(count_payload_bytes, text)) <= max_bytes:
        return text
    remaining_bytes = max_bytes - count_payload_bytes(ELLIPSIS)
    end_index = 0
    while (remaining_bytes := remaining_bytes - count_payload_bytes(text[end_index])) >= 0:
        end_index += 1
    return text[:end_index].rstrip() + ELLIPSIS
