from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import select

from campus_guide.database import db
from campus_guide.devices.models import Device

SUBSCRIPTIONS = [{"campusId": "north", "categories": ["weather"]}]


def register_device(client, installation_id, **overrides):
    body = {"pushToken": "token", "platform": "ios", "subscriptions": SUBSCRIPTIONS}
    return client.put(f"/devices/{installation_id}", json=body | overrides)


def list_values(column):
    return db.session.scalars(select(column)).all()


def test_registration_needs_no_sign_in(client):
    assert register_device(client, uuid4()).status_code == 204
    assert list_values(Device.subscriptions) == [SUBSCRIPTIONS]


def test_second_registration_replaces_token_and_subscriptions(client):
    installation_id = uuid4()
    register_device(client, installation_id)

    register_device(client, installation_id, pushToken="renewed", subscriptions=[])

    assert list_values(Device.push_token) == ["renewed"]
    assert list_values(Device.subscriptions) == [[]]


def test_newest_registration_of_token_replaces_other_installation(client):
    newest_id = uuid4()
    register_device(client, uuid4())

    register_device(client, newest_id)

    assert list_values(Device.installation_id) == [newest_id]


def test_concurrent_registrations_of_token_leave_one_device(client):
    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(lambda _: register_device(client, uuid4()), range(6)))

    assert [response.status_code for response in responses] == [204] * 6
    assert list_values(Device.push_token) == ["token"]


def test_unknown_campus_and_category_do_not_block_registration(client):
    subscriptions = [{"campusId": "closed-campus", "categories": ["retired"]}]

    assert register_device(client, uuid4(), subscriptions=subscriptions).status_code == 204


@pytest.mark.parametrize(
    "overrides",
    [
        {"pushToken": ""},
        {"pushToken": "a/../b"},
        {"pushToken": "a" * 1025},
        {"platform": "web"},
        {"subscriptions": SUBSCRIPTIONS * 101},
    ],
)
def test_invalid_registration_is_refused(client, overrides):
    assert register_device(client, uuid4(), **overrides).status_code == 422


def test_installation_id_must_be_uuid(client):
    assert list(register_device(client, "phone-1").json["details"]) == ["installationId"]


def test_new_installation_above_network_limit_is_refused(client, config):
    config.device_registrations_per_ip_per_hour = 1
    register_device(client, uuid4())

    assert register_device(client, uuid4(), pushToken="other").status_code == 429


def test_known_installation_is_exempt_from_network_limit(client, config):
    config.device_registrations_per_ip_per_hour = 1
    installation_id = uuid4()
    register_device(client, installation_id)

    assert register_device(client, installation_id, pushToken="renewed").status_code == 204
