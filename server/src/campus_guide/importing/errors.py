"""How an import reports a file that it refuses."""

from pathlib import Path

from pydantic_core import ErrorDetails

from campus_guide.api_model import ENTITY_ID_PATTERN

MAX_REPORTED_PROBLEM_COUNT = 20


class InvalidImportError(Exception):
    """The file is refused; the message names the rows, columns and values at fault."""


class ProblemList:
    """Collects the problems of a file's rows or features, up to MAX_REPORTED_PROBLEM_COUNT."""

    def __init__(self, file_name: str, item_name: str) -> None:
        self._file_name = file_name
        self._item_name = item_name
        self._messages: list[str] = []

    def add_problem(self, item_number: int, reason: str) -> None:
        self._messages.append(f"{self._file_name} {self._item_name} {item_number}: {reason}")
        if len(self._messages) == MAX_REPORTED_PROBLEM_COUNT:
            self._messages.append(f"Later {self._item_name}s were not checked.")
            self.raise_if_any()

    def raise_if_any(self) -> None:
        if self._messages:
            raise InvalidImportError("\n".join(self._messages))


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
    if detail.get("ctx", {}).get("pattern") == ENTITY_ID_PATTERN:
        reason = "must start with a letter or digit, and hold only letters, digits and _ . : -"
    for prefix in ("Input should", "String should", "Value should"):
        reason = reason.replace(prefix, "must")
    return f"{column_name} {reason}, got {str(detail['input'])[:80]!r}"
