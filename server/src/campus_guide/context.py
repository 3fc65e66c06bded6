"""Access to what create_app received, from views, jobs and commands."""

from typing import cast

from flask import current_app

from campus_guide.config import Config
from campus_guide.services import Services


def get_config() -> Config:
    return cast("Config", current_app.extensions["config"])


def get_services() -> Services:
    return cast("Services", current_app.extensions["services"])
