import gzip
import time
from concurrent.futures import ThreadPoolExecutor

import pytest

from campus_guide.web.response_cache import ResponseCache
from tests.support.alert_records import create_authorization
from tests.support.content_records import build_album_body
from tests.support.processes import wait_until
from tests.support.records import create_campus


@pytest.fixture
def caching_client(app):
    return app.test_client()


def test_cache_response_answers_repeated_request_without_query(caching_client, record_queries):
    caching_client.get("/campuses")

    with record_queries() as statements:
        caching_client.get("/campuses")

    assert statements == []


def test_cache_response_shows_change_after_ttl(caching_client):
    caching_client.get("/campuses")
    create_campus("north")

    campuses = wait_until(lambda: caching_client.get("/campuses").json)

    assert campuses[0]["id"] == "north"


def test_cache_response_answers_304_for_matching_etag(client):
    etag = client.get("/campuses").headers["ETag"]

    assert client.get("/campuses", headers={"If-None-Match": etag}).status_code == 304


def test_cache_response_changes_etag_with_content(client):
    etag = client.get("/campuses").headers["ETag"]
    create_campus()

    assert client.get("/campuses", headers={"If-None-Match": etag}).status_code == 200


def test_cache_response_compresses_for_accepting_client(client):
    create_campus(name="North " * 100)

    response = client.get("/campuses", headers={"Accept-Encoding": "gzip, br"})

    assert gzip.decompress(response.data) == client.get("/campuses").data


def test_cache_response_sets_short_public_lifetime(client):
    assert client.get("/campuses").headers["Cache-Control"] == "public, max-age=5"


def test_response_cache_calls_view_once_for_concurrent_requests(app):
    cache, calls = ResponseCache(), []

    def call_view():
        calls.append(None)
        time.sleep(0.1)
        return "{}"

    def request_body(_index):
        with app.test_request_context():
            return cache.get_body("/slow", call_view, 60)

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(request_body, range(8)))

    assert len(calls) == 1


def test_publishing_request_empties_cache_of_its_process(caching_client):
    headers = create_authorization("content")
    caching_client.get("/albums")

    caching_client.put("/admin/albums/a", json=build_album_body(), headers=headers)

    assert [album["id"] for album in caching_client.get("/albums").json] == ["a"]
