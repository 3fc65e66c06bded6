"""Serves the demo illustrations in place of the back office's image host."""

from flask import Blueprint, Flask, Response, abort, current_app

from campus_guide.services import Services
from campus_guide_dev.demo.illustrations.catalog import ILLUSTRATIONS, render_illustration

URL_PREFIX = "/dev/illustrations"
CACHE_LIFETIME_S = 3600

blueprint = Blueprint("illustrations", __name__, url_prefix=URL_PREFIX)


def build_illustration_url(name: str) -> str:
    if name not in ILLUSTRATIONS:
        raise ValueError(f"name must be a key of ILLUSTRATIONS, got {name!r}")
    return f"{current_app.config['DEV_PUBLIC_URL']}{URL_PREFIX}/{name}.svg"


@blueprint.get("/<name>.svg")
def get_illustration(name: str) -> Response:
    if name not in ILLUSTRATIONS:
        abort(404)
    response = Response(render_illustration(name), mimetype="image/svg+xml")
    response.cache_control.max_age = CACHE_LIFETIME_S
    return response


def install_fake(app: Flask, services: Services) -> None:
    app.register_blueprint(blueprint)
