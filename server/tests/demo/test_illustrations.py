from xml.etree import ElementTree

import pytest
from flask import Flask

from campus_guide.services import Services
from campus_guide_dev.demo.illustrations.catalog import ILLUSTRATIONS
from campus_guide_dev.fakes.illustrations import install_fake

# Filters, masks and text differ between the SVG decoders of iOS and Android.
PORTABLE_TAGS = {"svg", "defs", "g", "rect", "circle", "ellipse", "path"}
GRADIENT_TAGS = {"linearGradient", "radialGradient", "stop"}


@pytest.fixture
def image_client():
    app = Flask(__name__)
    install_fake(app, Services())
    return app.test_client()


@pytest.mark.parametrize("name", ILLUSTRATIONS)
def test_illustration_uses_only_plain_shapes_and_gradients(image_client, name):
    root = ElementTree.fromstring(image_client.get(f"/dev/illustrations/{name}.svg").text)

    tags = {element.tag.rpartition("}")[2] for element in root.iter()}
    assert tags <= PORTABLE_TAGS | GRADIENT_TAGS


def test_illustration_is_served_as_svg(image_client):
    assert image_client.get("/dev/illustrations/library.svg").mimetype == "image/svg+xml"


def test_unknown_illustration_is_not_found(image_client):
    assert image_client.get("/dev/illustrations/unknown.svg").status_code == 404
