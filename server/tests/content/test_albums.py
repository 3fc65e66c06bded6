from tests.support.content_records import build_album_body, build_photo_body


def test_list_albums_keeps_newest_first_after_update(publisher):
    for album_id in ("first", "second", "first"):
        publisher.put(f"/admin/albums/{album_id}", json=build_album_body())

    assert [album["id"] for album in publisher.get("/albums").json] == ["second", "first"]


def test_publish_album_rejects_repeated_photo_id(publisher):
    body = build_album_body(photos=[build_photo_body("a"), build_photo_body("a")])

    assert (
        "the id 'a' appears 2 times" in publisher.put("/admin/albums/a", json=body).json["message"]
    )


def test_publish_album_rejects_more_than_500_photos(publisher):
    body = build_album_body(photos=[build_photo_body(f"p{index}") for index in range(501)])

    assert publisher.put("/admin/albums/a", json=body).status_code == 422
