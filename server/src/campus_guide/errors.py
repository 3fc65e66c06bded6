"""The error that rules raise and the HTTP layer serializes as {code, message, details}."""

from typing import Any


class ApiError(Exception):
    def __init__(
        self,
        status: int,
        code: str,
        message: str,
        details: dict[str, Any] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.details = details or {}
        self.headers = headers or {}


class NotFoundError(ApiError):
    """404 with the code `{entity_name}_not_found`."""

    def __init__(self, entity_name: str, entity_id: str) -> None:
        label = entity_name.replace("_", " ")
        super().__init__(404, f"{entity_name}_not_found", f"No {label} has the id {entity_id!r}")


class InvalidInputError(ApiError):
    """422 for a field that passes its schema but contradicts stored data."""

    def __init__(self, field_name: str, reason: str) -> None:
        super().__init__(422, "invalid_input", f"{field_name}: {reason}", {field_name: [reason]})
