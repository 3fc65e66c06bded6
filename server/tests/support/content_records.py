"""Valid bodies for the publishing API."""


def build_news_body(**overrides):
    return {
        "campusId": "north",
        "title": "Clock tower reopens",
        "summary": "After two years.",
        "body": "The bells rang at noon.",
        "imageUrl": "https://www.university.example/tower.jpg",
        "publishedAt": "2020-01-10T09:00:00Z",
        "url": "https://www.university.example/news/tower",
    } | overrides


def build_event_body(**overrides):
    return {
        "campusId": "north",
        "title": "Club fair",
        "start": "2099-01-11T18:00:00Z",
        "end": "2099-01-11T20:00:00Z",
        "isAllDay": False,
        "location": "Great Hall",
        "buildingId": None,
        "description": "Meet the clubs.",
    } | overrides


def build_photo_body(photo_id="quad"):
    url = f"https://www.university.example/{photo_id}.jpg"
    return {"id": photo_id, "url": url, "thumbnailUrl": None, "caption": "The quad"}


def build_album_body(**overrides):
    return {"title": "Autumn", "photos": [build_photo_body()]} | overrides
