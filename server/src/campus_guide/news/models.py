from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from campus_guide.database import Base


class NewsItem(Base):
    __tablename__ = "news_items"
    __table_args__ = (Index(None, "published_at", "id"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    campus_id: Mapped[str | None] = mapped_column(ForeignKey("campuses.id"))
    title: Mapped[str]
    summary: Mapped[str]
    body: Mapped[str]
    image_url: Mapped[str | None]
    published_at: Mapped[datetime]
    url: Mapped[str]
