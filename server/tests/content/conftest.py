import pytest

from tests.support.alert_records import create_authorization
from tests.support.records import create_campus


@pytest.fixture
def publisher(client):
    """The client, with a `content` API key and the campuses `north` and `harbor`."""
    create_campus("north")
    create_campus("harbor", timezone="America/New_York")
    client.environ_base["HTTP_AUTHORIZATION"] = create_authorization("content")["Authorization"]
    return client
