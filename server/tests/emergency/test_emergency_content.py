import pytest

from tests.support.alert_records import create_authorization
from tests.support.records import create_campus

ITEM = {"id": "alarm", "scenario": "Fire", "text": "Pull the alarm", "order": 1}
CONTACT = {"id": "police", "campusId": None, "label": "Police", "phone": "911", "order": 1}


@pytest.fixture
def put_list(client):
    headers = create_authorization("alerts")
    return lambda path, records: client.put(f"/admin{path}", json=records, headers=headers)


@pytest.mark.parametrize("path", ["/checklist-items", "/emergency-contacts"])
def test_list_is_empty_before_publishing(client, path):
    assert client.get(path).json == []


def test_checklist_is_listed_by_order(client, put_list):
    second_item = ITEM | {"id": "aardvark", "order": 2}

    put_list("/checklist-items", [second_item, ITEM])

    assert client.get("/checklist-items").json == [ITEM, second_item]


def test_put_replaces_all_contacts(client, put_list):
    create_campus("north")
    campus_contact = CONTACT | {"id": "desk", "campusId": "north", "phone": "+1 (309) 555-0100"}
    put_list("/emergency-contacts", [CONTACT])

    put_list("/emergency-contacts", [campus_contact])

    assert client.get("/emergency-contacts").json == [campus_contact]


@pytest.mark.parametrize(
    "contacts",
    [
        [],
        [CONTACT, CONTACT],
        [CONTACT | {"phone": "call the desk"}],
        [CONTACT | {"campusId": "unknown"}],
        [CONTACT | {"label": "Police\u0000"}],
        CONTACT,
    ],
)
def test_invalid_contacts_keep_previous_list(client, put_list, contacts):
    put_list("/emergency-contacts", [CONTACT])

    response = put_list("/emergency-contacts", contacts)

    assert response.status_code == 422
    assert client.get("/emergency-contacts").json == [CONTACT]
