from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from campus_guide.database import Base


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (Index(None, "start", "id"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    campus_id: Mapped[str] = mapped_column(ForeignKey("campuses.id"))
    title: Mapped[str]
    start: Mapped[datetime]
    end: Mapped[datetime] = mapped_column(index=True)
    is_all_day: Mapped[bool]
    location: Mapped[str]
    building_id: Mapped[str | None]
    description: Mapped[str]
