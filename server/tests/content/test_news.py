import pytest

from campus_guide.paging import PAGE_SIZE
from tests.support.content_records import build_news_body


def publish_news(publisher, news_item_id, **overrides):
    return publisher.put(f"/admin/news/{news_item_id}", json=build_news_body(**overrides))


def list_news_ids(client, **query):
    return [item["id"] for item in client.get("/news", query_string=query).json["items"]]


def test_list_news_returns_newest_first(publisher):
    publish_news(publisher, "new", publishedAt="2020-02-01T00:00:00Z")
    publish_news(publisher, "old", publishedAt="2020-01-01T00:00:00Z")

    assert list_news_ids(publisher) == ["new", "old"]


def test_list_news_for_campus_includes_university_wide_items(publisher):
    publish_news(publisher, "north", campusId="north")
    publish_news(publisher, "harbor", campusId="harbor")
    publish_news(publisher, "all", campusId=None)

    assert set(list_news_ids(publisher, campusId="north")) == {"north", "all"}


def test_news_item_is_hidden_until_published_at(publisher):
    publish_news(publisher, "embargoed", publishedAt="2099-01-01T00:00:00Z")

    assert list_news_ids(publisher) == []
    assert publisher.get("/news/embargoed").status_code == 404


def test_list_news_cursor_is_stable_while_items_are_added(publisher):
    for index in range(PAGE_SIZE + 1):
        publish_news(publisher, f"item-{index:02}")
    cursor = publisher.get("/news").json["nextCursor"]

    publish_news(publisher, "breaking", publishedAt="2021-01-01T00:00:00Z")

    assert list_news_ids(publisher, cursor=cursor) == ["item-00"]


def test_list_news_has_no_cursor_after_full_last_page(publisher):
    for index in range(PAGE_SIZE):
        publish_news(publisher, f"item-{index}")

    assert publisher.get("/news").json["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["x", "bm90IGpzb24=", "é"])
def test_list_news_rejects_invalid_cursor(client, cursor):
    assert client.get("/news", query_string={"cursor": cursor}).status_code == 422


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("campusId", "atlantis"),
        ("url", "javascript:alert(1)"),
        ("imageUrl", "file:///tower.jpg"),
        ("publishedAt", "2020-01-10T09:00:00"),
        ("body", "x" * 30_001),
    ],
    ids=lambda value: value[:20],
)
def test_publish_news_names_invalid_field(publisher, field_name, value):
    response = publish_news(publisher, "a", **{field_name: value})

    assert list(response.json["details"]) == [field_name]


@pytest.mark.parametrize("published_at", ["20270111", 20270111])
def test_publish_news_item_rejects_number_as_time(publisher, published_at):
    response = publisher.put("/admin/news/a", json=build_news_body(publishedAt=published_at))

    assert list(response.json["details"]) == ["publishedAt"]
