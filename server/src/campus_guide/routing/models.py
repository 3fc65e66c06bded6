from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from campus_guide.database import Base


class MapRevision(Base):
    """One row, replaced by each import of paths or buildings, so that API processes reload."""

    __tablename__ = "map_revision"

    id: Mapped[UUID] = mapped_column(primary_key=True)
