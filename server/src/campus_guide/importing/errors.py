"""How an import reports a file that it refuses."""

from pathlib import Path

from pydantic_core import ErrorDetails

MAX_REPORTED_PROBLEM_COUNT = 20


class InvalidImportError(Exception):
    """The file is refused; the message names the rows, columns and values at fault."""


def check_file_size(path: Path, max_size_mb: int) -> None:
    size_bytes = path.stat().st_size
    if size_bytes > max_size_mb * 1024 * 1024:
        raise InvalidImportError(
            f"{path.name} has {size_bytes} bytes, above the limit of {max_size_mb} MB"
        )


def describe_validation_error(detail: ErrorDetails) -> str:
    """Word a pydantic error as `<column> <requirement>, got <value>`."""
    column_name = detail["loc"][0] if detail["loc"] else ""
    reason = detail["msg"].removeprefix("Value error, ")
    if not column_name:
        return reason
    if detail["type"] == "missing":
        return f"{column_name} is empty"
    for prefix in ("Input should", "String should", "Value should"):
        reason = reason.replace(prefix, "must")
    return f"{column_name} {reason}, got {str(detail['input'])[:80]!r}"
