"""Base classes and field types of request and response schemas."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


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


def _convert_to_utc(value: datetime) -> datetime:
    if not 1900 <= value.year <= 2999:
        raise ValueError(f"year must be between 1900 and 2999, got {value.year}")
    return value.astimezone(UTC)


Timestamp = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]
EntityId = Annotated[str, Field(min_length=1, max_length=100, pattern=r"^[A-Za-z0-9][\w.:-]*$")]
WebUrl = Annotated[str, Field(max_length=2000, pattern=r"^https?://[^\s/]+(/\S*)?$")]
Title = Annotated[str, Field(min_length=1, max_length=200)]


class IdPath(ApiModel):
    """The caller-chosen id in the path of a publishing request."""

    id: EntityId


class CampusFilter(ApiModel):
    campus_id: str | None = Field(default=None, description="Omit it to cover all campuses.")
