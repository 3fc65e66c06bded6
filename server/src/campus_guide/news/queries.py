from datetime import datetime

from sqlalchemy import or_, select

from campus_guide.database import db
from campus_guide.errors import NotFoundError
from campus_guide.news.models import NewsItem
from campus_guide.news.schemas import NewsPage
from campus_guide.paging import PageQuery, fetch_page


def list_news(query: PageQuery, current_time: datetime) -> NewsPage:
    statement = select(NewsItem).where(NewsItem.published_at <= current_time)
    if query.campus_id:
        statement = statement.where(
            or_(NewsItem.campus_id == query.campus_id, NewsItem.campus_id.is_(None))
        )
    sort_columns = (NewsItem.published_at, NewsItem.id)
    page = fetch_page(statement, sort_columns, query.cursor, is_descending=True)
    return NewsPage.model_validate(page)


def get_news_item(news_item_id: str, current_time: datetime) -> NewsItem:
    news_item = db.session.get(NewsItem, news_item_id)
    if news_item is None or news_item.published_at > current_time:
        raise NotFoundError("news_item", news_item_id)
    return news_item
