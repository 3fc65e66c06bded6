import pytest

from campus_guide.app import MAX_BODY_BYTES, create_app
from campus_guide.database import db
from tests.support.alert_records import create_authorization
from tests.support.content_records import build_album_body, build_photo_body


@pytest.mark.parametrize(
    "body",
    ['{"email": ', "[" * 100_000, '{"email": NaN}', '{"email": "\\ud800"}', b"\xff\xfe", "[]", ""],
    ids=["truncated", "nested", "NaN", "surrogate", "binary", "array", "empty"],
)
def test_malformed_body_is_422(client, body):
    response = client.post("/auth/verify", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (422, "invalid_input")


def test_error_about_whole_body_names_body(client):
    assert list(client.post("/auth/verify", json=[]).json["details"]) == ["body"]


def test_oversized_body_is_413(client):
    response = client.post("/auth/verify", data=" " * (MAX_BODY_BYTES + 1))

    assert (response.status_code, response.json["code"]) == (413, "body_too_large")


@pytest.mark.parametrize("url", ["/news/a%00b", "/buildings?campusId=%00", "/alerts/%00"])
def test_nul_in_url_is_422(client, url):
    assert client.get(url).status_code == 422


def test_nul_in_nested_json_value_is_422(client):
    body = build_album_body(photos=[build_photo_body() | {"caption": "a\0b"}])

    response = client.put("/admin/albums/a", json=body, headers=create_authorization("content"))

    assert response.status_code == 422


@pytest.mark.parametrize("point", ["nan,nan", "inf,0", "91,0", "0,181", "1e999,0", "42"])
def test_invalid_coordinate_is_422(client, point):
    assert client.get("/route", query_string={"from": point, "to": "42,-88"}).status_code == 422


def test_unknown_path_has_error_shape(client):
    assert client.get("/nowhere").json == {
        "code": "not_found",
        "message": "Not Found",
        "details": {},
    }


def test_wrong_method_lists_allowed_methods(client):
    assert "GET" in client.delete("/weather").headers["Allow"]


@pytest.mark.parametrize(
    ("trusted_proxy_count", "forwarded_addresses", "expected_status"),
    [
        (0, ["192.0.2.1", "192.0.2.2"], 429),
        (1, ["192.0.2.1, 192.0.2.9", "192.0.2.2, 192.0.2.9"], 429),
        (1, ["192.0.2.1", "192.0.2.2"], 200),
    ],
    ids=["forged without proxy", "forged behind proxy", "two clients behind proxy"],
)
def test_rate_limit_trusts_only_configured_proxies(
    config, services, time_machine, trusted_proxy_count, forwarded_addresses, expected_status
):
    time_machine.move_to("2027-01-11T12:00:00Z", tick=False)
    config.trusted_proxy_count = trusted_proxy_count
    config.directory_requests_per_ip_per_minute = 1
    app = create_app(config, services)

    responses = [
        app.test_client().get("/people?query=an", headers={"X-Forwarded-For": addresses})
        for addresses in forwarded_addresses
    ]

    with app.app_context():
        db.engine.dispose()
    assert responses[-1].status_code == expected_status
