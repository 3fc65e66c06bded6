import pytest

from campus_guide.api_keys.keys import create_api_key
from campus_guide.database import db
from tests.support.records import create_campus


@pytest.fixture
def publisher(client):
    """The client, with a `content` API key and the campuses `north` and `harbor`."""
    create_campus("north")
    create_campus("harbor", timezone="America/New_York")
    key = create_api_key("back-office", ["content"])
    db.session.commit()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {key}"
    return client
