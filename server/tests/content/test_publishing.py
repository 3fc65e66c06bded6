import pytest

from tests.support.content_records import build_album_body, build_event_body, build_news_body

pytestmark = pytest.mark.parametrize(
    ("path", "build_body"),
    [
        ("/news/a", build_news_body),
        ("/events/a", build_event_body),
        ("/albums/a", build_album_body),
    ],
)


def test_publish_makes_item_readable(publisher, path, build_body):
    publisher.put(f"/admin{path}", json=build_body())

    assert publisher.get(path).json == {"id": "a", **build_body()}


def test_publish_replaces_item_with_same_id(publisher, path, build_body):
    publisher.put(f"/admin{path}", json=build_body())

    publisher.put(f"/admin{path}", json=build_body(title="Corrected"))

    assert publisher.get(path).json["title"] == "Corrected"


def test_publish_keeps_markup_as_text(publisher, path, build_body):
    title = "<b>Q&A</b> '; --"

    publisher.put(f"/admin{path}", json=build_body(title=title))

    assert publisher.get(path).json["title"] == title


@pytest.mark.parametrize(
    "overrides", [{"title": " "}, {"title": "x" * 201}, {"title": "a\0b"}, {"titel": "Typo"}]
)
def test_publish_changes_nothing_for_invalid_body(publisher, path, build_body, overrides):
    publisher.put(f"/admin{path}", json=build_body())

    response = publisher.put(f"/admin{path}", json=build_body(**overrides))

    assert response.status_code == 422
    assert publisher.get(path).json == {"id": "a", **build_body()}


def test_publish_rejects_overlong_id(publisher, path, build_body):
    assert publisher.put(f"/admin{path}{'a' * 100}", json=build_body()).status_code == 422


def test_delete_removes_item(publisher, path, build_body):
    publisher.put(f"/admin{path}", json=build_body())

    publisher.delete(f"/admin{path}")

    assert publisher.get(path).status_code == 404


def test_delete_succeeds_when_repeated(publisher, path, build_body):
    publisher.put(f"/admin{path}", json=build_body())
    publisher.delete(f"/admin{path}")

    assert publisher.delete(f"/admin{path}").status_code == 204
