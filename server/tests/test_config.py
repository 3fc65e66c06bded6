import pytest

from campus_guide.config import ConfigError, load_config
from tests.support.processes import build_environment


@pytest.fixture(autouse=True)
def _set_valid_environment(monkeypatch):
    for name, value in build_environment("postgresql://localhost/example").items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "TRUSTED_PROXY_COUNT"])
def test_load_config_names_missing_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ConfigError, match=f"^{name} is not set$"):
        load_config()


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("DATABASE_URL", "sqlite://", "DATABASE_URL: must start with postgresql://"),
        ("DATABASE_URL", "postgresql://localhost:port/a", "DATABASE_URL: must have the form"),
        ("SMTP_URL", "smtp://", "SMTP_URL: .* followed by a host"),
        ("TRUSTED_PROXY_COUNT", "-1", "TRUSTED_PROXY_COUNT: .* greater than or equal to 0"),
        ("SMTP_URL", "http://localhost", "SMTP_URL: must start with smtp"),
        ("SMTP_URL", "smtp://localhost", "MAIL_FROM is not set"),
        ("PUSH_GATEWAY_URL", "http://localhost", "IOS_BUNDLE_ID is not set"),
    ],
)
def test_load_config_names_invalid_variable(monkeypatch, name, value, expected_message):
    monkeypatch.setenv(name, value)

    with pytest.raises(ConfigError, match=expected_message):
        load_config()
