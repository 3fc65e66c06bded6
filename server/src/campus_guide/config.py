"""Configuration, read from environment variables named after the fields in upper case."""

from typing import Self

from pydantic import (
    AnyUrl,
    Field,
    HttpUrl,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


class ConfigError(Exception):
    """An environment variable is missing or invalid."""


class Config(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    secret_key: SecretStr
    trusted_proxy_count: int = Field(ge=0)
    statement_timeout_ms: int = Field(default=5000, gt=0)
    smtp_url: AnyUrl | None = Field(default=None, repr=False)
    mail_from: str | None = None
    push_gateway_url: HttpUrl | None = None
    ios_bundle_id: str | None = None
    weather_api_url: HttpUrl | None = None
    worker_heartbeat_timeout_s: float = Field(default=20, ge=1)
    sign_in_requests_per_ip_per_hour: int = Field(default=5000, gt=0)
    device_registrations_per_ip_per_hour: int = Field(default=20_000, gt=0)
    directory_requests_per_ip_per_minute: int = Field(default=600, gt=0)
    directory_requests_per_user_per_hour: int = Field(default=600, gt=0)

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, database_url: str) -> str:
        if not database_url.startswith(("postgresql://", "postgres://")):
            raise ValueError("must start with postgresql://")
        try:
            make_url(database_url)
        except ArgumentError:
            raise ValueError(
                "must have the form postgresql://user:password@host:port/name"
            ) from None
        return database_url

    @field_validator("smtp_url")
    @classmethod
    def check_smtp_url(cls, smtp_url: AnyUrl | None) -> AnyUrl | None:
        if smtp_url and not (smtp_url.scheme in ("smtp", "smtps") and smtp_url.host):
            raise ValueError("must start with smtp:// or smtps://, followed by a host")
        return smtp_url

    @model_validator(mode="after")
    def check_dependent_variables(self) -> Self:
        if self.smtp_url and not self.mail_from:
            raise ValueError("MAIL_FROM is not set, and SMTP_URL requires it")
        if self.push_gateway_url and not self.ios_bundle_id:
            raise ValueError("IOS_BUNDLE_ID is not set, and PUSH_GATEWAY_URL requires it")
        return self


def load_config() -> Config:
    """Read the environment. Raises ConfigError that names every variable at fault."""
    try:
        return Config()
    except ValidationError as error:
        messages = []
        for detail in error.errors():
            variable_name = "".join(str(part).upper() for part in detail["loc"])
            reason = detail["msg"].removeprefix("Value error, ")
            if detail["type"] == "missing":
                messages.append(f"{variable_name} is not set")
            else:
                messages.append(f"{variable_name}: {reason}" if variable_name else reason)
        raise ConfigError("; ".join(messages)) from None
