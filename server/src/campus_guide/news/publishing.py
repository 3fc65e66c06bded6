from sqlalchemy import delete

from campus_guide.campuses.queries import check_campus_id
from campus_guide.database import db
from campus_guide.news.models import NewsItem
from campus_guide.news.schemas import NewsItemInput
from campus_guide.records import upsert_record


def publish_news_item(news_item_id: str, content: NewsItemInput) -> NewsItem:
    check_campus_id(content.campus_id)
    return upsert_record(NewsItem, news_item_id, content.model_dump(by_alias=False))


def delete_news_item(news_item_id: str) -> None:
    db.session.execute(delete(NewsItem).filter_by(id=news_item_id))
