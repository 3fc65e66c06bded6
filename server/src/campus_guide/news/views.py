from datetime import UTC, datetime

from apiflask import APIBlueprint, EmptySchema

from campus_guide.api_keys.guard import require_api_key
from campus_guide.api_model import IdPath
from campus_guide.database import db
from campus_guide.news import publishing, queries
from campus_guide.news.schemas import NewsItem, NewsItemInput, NewsPage
from campus_guide.paging import PageQuery
from campus_guide.web.response_cache import cache_response

blueprint = APIBlueprint("news", __name__)


@blueprint.get("/news")
@cache_response(ttl_s=1)
@blueprint.input(PageQuery, location="query")
@blueprint.output(NewsPage)
def list_news(query_data: PageQuery) -> NewsPage:
    """List news, newest first, including university-wide items."""
    return queries.list_news(query_data, datetime.now(UTC))


@blueprint.get("/news/<id>")
@cache_response(ttl_s=1)
@blueprint.output(NewsItem)
def get_news_item(id: str) -> NewsItem:
    return NewsItem.model_validate(queries.get_news_item(id, datetime.now(UTC)))


@blueprint.put("/admin/news/<id>")
@require_api_key("content")
@blueprint.input(IdPath, location="path")
@blueprint.input(NewsItemInput)
@blueprint.output(NewsItem)
def publish_news_item(id: str, path_data: IdPath, json_data: NewsItemInput) -> NewsItem:
    """Create or replace a news item."""
    news_item = publishing.publish_news_item(id, json_data)
    db.session.commit()
    return NewsItem.model_validate(news_item)


@blueprint.delete("/admin/news/<id>")
@require_api_key("content")
@blueprint.output(EmptySchema, status_code=204)
def delete_news_item(id: str) -> str:
    """Delete a news item, if it exists."""
    publishing.delete_news_item(id)
    db.session.commit()
    return ""
