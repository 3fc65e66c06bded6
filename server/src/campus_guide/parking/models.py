from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from campus_guide.database import Base


class ParkingLot(Base):
    __tablename__ = "parking_lots"

    id: Mapped[str] = mapped_column(primary_key=True)
    campus_id: Mapped[str] = mapped_column(ForeignKey("campuses.id"), index=True)
    name: Mapped[str]
    # The closed outer ring, as [lng, lat] pairs.
    polygon: Mapped[list[list[float]]] = mapped_column(JSONB)
    permit_types: Mapped[list[str]]
    hours: Mapped[str]
    visitor_info: Mapped[str]
    # A point inside the polygon.
    lat: Mapped[float]
    lng: Mapped[float]
