"""Prints the OpenAPI document: `python -m campus_guide.openapi`. Needs no database."""

import json
import sys

from pydantic import SecretStr

from campus_guide.app import create_app
from campus_guide.config import Config
from campus_guide.services import create_services


def render_openapi_document() -> str:
    config = Config(database_url="postgresql://", secret_key=SecretStr(""), trusted_proxy_count=0)
    app = create_app(config, create_services(config))
    with app.app_context():
        return json.dumps(app.spec, indent=2) + "\n"


if __name__ == "__main__":
    sys.stdout.write(render_openapi_document())
