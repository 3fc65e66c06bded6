"""Publishes the demo news, events and albums, with dates relative to the current time."""

import tomllib
from datetime import UTC, datetime, time, timedelta
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo

from campus_guide.events.publishing import publish_event
from campus_guide.events.schemas import EventInput
from campus_guide.news.publishing import publish_news_item
from campus_guide.news.schemas import NewsItemInput
from campus_guide.photos.publishing import publish_album
from campus_guide.photos.schemas import PhotoAlbumInput, PhotoInput
from campus_guide_dev.demo.site_plans.models import read_site_plan
from campus_guide_dev.fakes.illustrations import build_illustration_url

DATA_DIRECTORY = Path(__file__).parent / "content_data"
NEWS_SITE_URL = "https://news.larkspur.example"

Entry = dict[str, Any]


def read_entries(file_name: str) -> dict[str, Entry]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))


def build_news_item(news_item_id: str, entry: Entry, current_time: datetime) -> NewsItemInput:
    return NewsItemInput(
        campus_id=entry.get("campus_id"),
        title=entry["title"],
        summary=entry["summary"],
        body=entry["body"],
        image_url=build_illustration_url(entry["illustration"]),
        published_at=current_time - timedelta(hours=entry["age_hours"]),
        url=f"{NEWS_SITE_URL}/{news_item_id}",
    )


def build_event(entry: Entry, current_time: datetime) -> EventInput:
    timezone = ZoneInfo(read_site_plan(entry["campus_id"]).timezone)
    current_date = current_time.astimezone(timezone).date()
    start_date, end_date = (current_date + timedelta(days=offset) for offset in entry["days"])
    is_all_day = "times" not in entry
    if is_all_day:
        # The end is exclusive: the midnight that follows the last day.
        start_time = end_time = time.min
        end_date += timedelta(days=1)
    else:
        start_time, end_time = map(time.fromisoformat, entry["times"])
    return EventInput(
        campus_id=entry["campus_id"],
        title=entry["title"],
        start=datetime.combine(start_date, start_time, timezone),
        end=datetime.combine(end_date, end_time, timezone),
        is_all_day=is_all_day,
        location=entry["location"],
        building_id=entry.get("building_id"),
        description=entry["description"],
    )


def build_album(entry: Entry) -> PhotoAlbumInput:
    photos = [
        PhotoInput(id=name, url=build_illustration_url(name), caption=caption)
        for name, caption in entry["captions"].items()
    ]
    return PhotoAlbumInput(title=entry["title"], photos=photos)


def load_demo_content() -> None:
    """Ids are fixed, so another call moves the same items to the current date."""
    current_time = datetime.now(UTC).replace(microsecond=0)
    for news_item_id, entry in read_entries("news.toml").items():
        publish_news_item(news_item_id, build_news_item(news_item_id, entry, current_time))
    for event_id, entry in read_entries("events.toml").items():
        publish_event(event_id, build_event(entry, current_time))
    # The API lists the newest album first, so the first one in the file is published last.
    for album_id, entry in reversed(read_entries("albums.toml").items()):
        publish_album(album_id, build_album(entry))
