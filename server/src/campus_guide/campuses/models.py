from sqlalchemy.orm import Mapped, mapped_column

from campus_guide.database import Base


class Campus(Base):
    __tablename__ = "campuses"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    timezone: Mapped[str]
    sort_order: Mapped[int] = mapped_column(server_default="0")
