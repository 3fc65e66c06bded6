from pydantic import Field

from campus_guide.api_model import ApiModel, RequestModel, Timestamp, TimestampInput, Title, WebUrl
from campus_guide.paging import Page


class NewsItemInput(RequestModel):
    campus_id: str | None = Field(default=None, description="Null for the whole university.")
    title: Title
    summary: str = Field(max_length=500)
    body: str = Field(min_length=1, max_length=30_000, description="Plain text.")
    image_url: WebUrl | None = None
    published_at: TimestampInput = Field(description="The item is hidden until this time.")
    url: WebUrl


class NewsItem(ApiModel):
    id: str
    campus_id: str | None
    title: str
    summary: str
    body: str
    image_url: str | None
    published_at: Timestamp
    url: str


class NewsPage(Page[NewsItem]):
    pass
