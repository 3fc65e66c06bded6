"""Base classes and field types of request and response schemas."""

import re
from collections import Counter
from datetime import UTC, datetime
from typing import Annotated, Protocol, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    model_validator,
)
from pydantic.alias_generators import to_camel

ENTITY_ID_PATTERN = r"^[A-Za-z0-9][\w.:-]*$"


class ApiModel(BaseModel):
    """A schema with camelCase JSON names, which also validates from a database model."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class RequestModel(ApiModel):
    """A publishing request's body. An unknown field is an error, so a typo drops no data."""

    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)


class QueryModel(ApiModel):
    """A query string. A parameter with no value, as in `?campusId=`, counts as absent."""

    @model_validator(mode="before")
    @classmethod
    def drop_empty_parameters(cls, parameters: dict[str, str]) -> dict[str, str]:
        return {name: value for name, value in parameters.items() if value}


def _convert_to_utc(value: datetime) -> datetime:
    if not 1900 <= value.year <= 2999:
        raise ValueError(f"year must be between 1900 and 2999, got {value.year}")
    return value.astimezone(UTC)


def _refuse_number(value: object) -> object:
    """Pydantic would read 20270111 as Unix seconds, a time in 1970."""
    if re.fullmatch(r"[+-]?[\d.]+", str(value).strip()):
        raise ValueError(f"must be an ISO 8601 time such as 2027-01-11T09:00:00Z, got {value!r}")
    return value


Timestamp = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]
TimestampInput = Annotated[Timestamp, BeforeValidator(_refuse_number)]
EntityId = Annotated[str, Field(min_length=1, max_length=100, pattern=ENTITY_ID_PATTERN)]
WebUrl = Annotated[str, Field(max_length=2000, pattern=r"^https?://[^\s/]+(/\S*)?$")]
Title = Annotated[str, Field(min_length=1, max_length=200)]


class IdPath(ApiModel):
    """The caller-chosen id in the path of a publishing request."""

    id: EntityId


class CampusFilter(QueryModel):
    campus_id: str | None = Field(default=None, description="Omit it to cover all campuses.")


class HasId(Protocol):
    id: str


RecordT = TypeVar("RecordT", bound=HasId)


def check_unique_ids(records: list[RecordT]) -> list[RecordT]:
    for record_id, count in Counter(record.id for record in records).items():
        if count > 1:
            raise ValueError(f"the id {record_id!r} appears {count} times")
    return records
