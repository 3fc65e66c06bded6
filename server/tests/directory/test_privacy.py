import pytest

from campus_guide.directory.importer import import_people
from tests.support.people_records import build_person_row, create_person, import_rows, sign_in


@pytest.fixture
def signed_in_headers(app):
    create_person("ada", type="student")
    create_person("grace", type="staff", name="Grace Hopper")
    return sign_in("grace")


@pytest.mark.parametrize("path", ["/people?query=byron", "/people?query=byorn", "/people/ada"])
def test_student_is_hidden_from_signed_out_caller_after_signed_in_request(
    app, signed_in_headers, path
):
    # Unlike the client fixture, this client does not clear the response cache between requests.
    client = app.test_client()

    assert "Ada Byron" in client.get(path, headers=signed_in_headers).text
    assert "Ada Byron" not in client.get(path).text


@pytest.mark.usefixtures("signed_in_headers")
def test_student_filter_requires_sign_in(client):
    assert client.get("/people?query=an&type=student").status_code == 401


@pytest.mark.usefixtures("signed_in_headers")
def test_student_id_gets_same_404_as_unknown_id_when_signed_out(client):
    student_response, unknown_response = client.get("/people/ada"), client.get("/people/eve")

    assert student_response.status_code == 404
    assert student_response.text.replace("ada", "eve") == unknown_response.text


def test_has_more_does_not_count_hidden_students(client):
    import_rows(import_people, [build_person_row(f"s{i}", type="student") for i in range(60)])

    assert client.get("/people?query=ada").json == {"items": [], "hasMore": False}


def test_hidden_student_does_not_suppress_typo_matches(client):
    create_person("student", type="student", name="Wei Chan")
    create_person("professor", name="Wei Chen")

    assert [item["id"] for item in client.get("/people?query=chan").json["items"]] == ["professor"]


def test_invalid_token_gets_401_rather_than_signed_out_results(client):
    response = client.get("/people?query=an", headers={"Authorization": "Bearer revoked"})

    assert response.status_code == 401


def test_opted_out_person_is_never_listed(client, signed_in_headers):
    create_person("ada", type="student", directory_opt_out="yes")

    assert client.get("/people?query=byron", headers=signed_in_headers).json["items"] == []
    assert client.get("/people/ada", headers=signed_in_headers).status_code == 404


@pytest.mark.parametrize(
    "path", ["/people?query=ada", "/people/grace", "/me", "/me/class-sessions"]
)
def test_private_response_forbids_storage(client, signed_in_headers, path):
    response = client.get(path, headers=sign_in("ada"))

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "private, no-store")


def test_searches_and_lookups_share_limit_per_user(client, config, signed_in_headers):
    config.directory_requests_per_user_per_hour = 2
    client.get("/people?query=ada", headers=signed_in_headers)
    client.get("/people/unknown", headers=signed_in_headers)

    assert client.get("/people/ada", headers=sign_in("grace")).status_code == 429
    assert client.get("/people/ada", headers=sign_in("ada")).status_code == 200


def test_network_limit_applies_only_to_signed_out_callers(client, config, signed_in_headers):
    config.directory_requests_per_ip_per_minute = 1
    client.get("/people?query=grace")

    assert client.get("/people?query=grace").status_code == 429
    assert client.get("/people?query=grace", headers=signed_in_headers).status_code == 200
