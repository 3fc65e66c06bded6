from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from campus_guide.database import Base


class Building(Base):
    """Other tables store a building id without a foreign key: an import may make it an alias."""

    __tablename__ = "buildings"

    id: Mapped[str] = mapped_column(primary_key=True)
    campus_id: Mapped[str] = mapped_column(ForeignKey("campuses.id"), index=True)
    code: Mapped[str] = mapped_column(server_default="")
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    hours: Mapped[str] = mapped_column(server_default="")
    departments: Mapped[list[str]] = mapped_column(server_default="{}")
    photo_url: Mapped[str | None]
    alias_ids: Mapped[list[str]] = mapped_column(server_default="{}")
    # False for a row of the university's own list, which an OpenStreetMap import leaves alone.
    is_from_osm: Mapped[bool] = mapped_column(server_default="false")
    footprint_id: Mapped[str | None] = mapped_column(
        ForeignKey("footprints.id", ondelete="SET NULL"), index=True
    )
