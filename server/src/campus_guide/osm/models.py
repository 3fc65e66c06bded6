from typing import Any

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from campus_guide.database import Base


class OsmImport(Base):
    """The paths and the layer background from a campus's latest OpenStreetMap import."""

    __tablename__ = "osm_imports"

    campus_id: Mapped[str] = mapped_column(ForeignKey("campuses.id"), primary_key=True)
    # Written by serialize_path_data.
    path_data: Mapped[bytes]
    # A list of {kind, name, geometry}, with GeoJSON geometries.
    background_features: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # The serialized CampusMap. Rendering a town's takes a second and 40 MB, so imports do it.
    map_json: Mapped[str] = mapped_column(server_default="")


class Footprint(Base):
    """A building outline. A named one is also a Building with the same id, until replaced."""

    __tablename__ = "footprints"

    id: Mapped[str] = mapped_column(primary_key=True)
    campus_id: Mapped[str] = mapped_column(ForeignKey("campuses.id"), index=True)
    name: Mapped[str]
    code: Mapped[str]
    hours: Mapped[str]
    # A GeoJSON Polygon or MultiPolygon.
    geometry: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # A list of {lng, lat, kind, accessibility}.
    entrances: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
