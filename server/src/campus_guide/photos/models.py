from datetime import datetime
from typing import Any

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from campus_guide.database import Base


class PhotoAlbum(Base):
    __tablename__ = "photo_albums"

    id: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str]
    photos: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    created_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())
