"""The application with fakes handed in, and the /dev endpoints that control them."""

from pathlib import Path

from flask import Flask, Response

from campus_guide.app import create_app
from campus_guide.config import Config
from campus_guide.services import create_services
from campus_guide_dev.fakes import buses, illustrations, logins, push, weather

DEFAULTS_PATH = Path(__file__).parent.parent / "defaults.env"


def _allow_browser_preview(response: Response) -> Response:
    response.headers["Access-Control-Allow-Origin"] = "*"
    response.headers["Access-Control-Allow-Headers"] = "*, Authorization"
    response.headers["Access-Control-Allow-Methods"] = "*"
    response.headers["Access-Control-Expose-Headers"] = "*"
    return response


def create_dev_app(port: int, public_url: str) -> Flask:
    config = Config(_env_file=DEFAULTS_PATH)
    services = create_services(config)
    app = create_app(config, services)
    app.config.update(DEV_LOOPBACK_URL=f"http://127.0.0.1:{port}", DEV_PUBLIC_URL=public_url)
    app.after_request(_allow_browser_preview)
    for fake in (weather, logins, push, buses, illustrations):
        fake.install_fake(app, services)
    return app
