from tests.support.people_records import create_building, create_person
from tests.support.records import create_campus


def test_empty_campus_id_covers_all_campuses(client):
    create_campus()
    create_building()

    assert len(client.get("/buildings?campusId=").json) == 1


def test_empty_type_covers_all_visible_people(client):
    create_person("ada")

    assert len(client.get("/people?query=ada&type=").json["items"]) == 1
