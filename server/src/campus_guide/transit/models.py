from datetime import datetime
from typing import Any

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from campus_guide.database import Base


def qualify_id(campus_id: str, gtfs_id: str) -> str:
    """GTFS ids are unique only within a feed, so stored ids start with the campus id."""
    return f"{campus_id}:{gtfs_id}"


def _map_reference(target: str) -> Mapped[str]:
    return mapped_column(ForeignKey(target, ondelete="CASCADE"), index=True)


class TransitFeed(Base):
    """A campus's static feed, and the state of its realtime feeds.

    `reported_at` is the newest timestamp in the last readable vehicle positions message.
    """

    __tablename__ = "transit_feeds"

    campus_id: Mapped[str] = mapped_column(ForeignKey("campuses.id"), primary_key=True)
    timetable: Mapped[dict[str, Any]] = mapped_column(JSONB, deferred=True)
    imported_at: Mapped[datetime]
    vehicle_positions_url: Mapped[str | None]
    trip_updates_url: Mapped[str | None]
    is_failing: Mapped[bool] = mapped_column(server_default="false")
    reported_at: Mapped[datetime | None]
    trip_changes: Mapped[list[Any]] = mapped_column(JSONB, server_default="[]", deferred=True)
    trip_changes_fetched_at: Mapped[datetime | None]


class BusRoute(Base):
    __tablename__ = "bus_routes"

    id: Mapped[str] = mapped_column(primary_key=True)
    campus_id: Mapped[str] = _map_reference("transit_feeds.campus_id")
    name: Mapped[str]
    short_name: Mapped[str]
    color: Mapped[str]
    path: Mapped[list[Any]] = mapped_column(JSONB, deferred=True, deferred_group="paths")
    branch_paths: Mapped[list[Any]] = mapped_column(JSONB, deferred=True, deferred_group="paths")
    stop_ids: Mapped[list[str]]
    sort_order: Mapped[int]

    feed: Mapped[TransitFeed] = relationship(lazy="joined", innerjoin=True)

    @property
    def has_live_tracking(self) -> bool:
        return self.feed.vehicle_positions_url is not None


class BusStop(Base):
    __tablename__ = "bus_stops"

    id: Mapped[str] = mapped_column(primary_key=True)
    campus_id: Mapped[str] = _map_reference("transit_feeds.campus_id")
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]


class Vehicle(Base):
    """`progress` is the last map match, from which the next poll continues."""

    __tablename__ = "vehicles"

    id: Mapped[str] = mapped_column(primary_key=True)
    campus_id: Mapped[str] = _map_reference("transit_feeds.campus_id")
    route_id: Mapped[str] = _map_reference("bus_routes.id")
    lat: Mapped[float]
    lng: Mapped[float]
    heading: Mapped[float]
    updated_at: Mapped[datetime]
    progress: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))


class Arrival(Base):
    __tablename__ = "arrivals"

    vehicle_id: Mapped[str] = mapped_column(
        ForeignKey("vehicles.id", ondelete="CASCADE"), primary_key=True
    )
    visit_index: Mapped[int] = mapped_column(primary_key=True)
    route_id: Mapped[str] = _map_reference("bus_routes.id")
    stop_id: Mapped[str] = _map_reference("bus_stops.id")
    arrives_at: Mapped[datetime]
    departs_at: Mapped[datetime]
