import pytest

from tests.support.people_records import create_building, create_person, sign_in
from tests.support.records import create_campus
from tests.support.schedule_records import create_term


@pytest.fixture
def university(app):
    """The campus north, its building SCI, the term spring, the student ada and a professor."""
    create_campus()
    create_building()
    create_term()
    create_person("ada", type="student")
    create_person("professor", name="Elena Strauß", office_building_id="SCI", office_room="310")


@pytest.fixture
def fetch_schedule(client, university):
    def list_class_sessions(person_id="ada", **parameters):
        headers = sign_in(person_id)
        return client.get("/me/class-sessions", headers=headers, query_string=parameters).json

    return list_class_sessions
