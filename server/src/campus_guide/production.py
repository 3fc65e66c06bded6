"""Builds the application from the environment, with the real integrations."""

from apiflask import APIFlask

from campus_guide.app import create_app
from campus_guide.config import ConfigError, load_config
from campus_guide.logs import configure_logging
from campus_guide.services import create_services


def create_production_app() -> APIFlask:
    try:
        config = load_config()
    except ConfigError as error:
        raise SystemExit(f"Error: {error}") from None
    configure_logging()
    return create_app(config, create_services(config))
