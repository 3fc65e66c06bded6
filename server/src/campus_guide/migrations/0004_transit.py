"""Transit feeds, bus routes and stops, and live vehicles with their arrivals."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def build_reference(name: str, target: str, *, is_key: bool = False) -> sa.Column[str]:
    foreign_key = sa.ForeignKey(target, ondelete="CASCADE")
    return sa.Column(
        name, sa.Text, foreign_key, nullable=False, primary_key=is_key, index=not is_key
    )


def upgrade() -> None:
    op.create_table(
        "transit_feeds",
        sa.Column("campus_id", sa.Text, sa.ForeignKey("campuses.id"), primary_key=True),
        sa.Column("timetable", postgresql.JSONB, nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("vehicle_positions_url", sa.Text),
        sa.Column("trip_updates_url", sa.Text),
        sa.Column("is_failing", sa.Boolean, nullable=False, server_default="false"),
        sa.Column("reported_at", sa.DateTime(timezone=True)),
        sa.Column("trip_changes", postgresql.JSONB, nullable=False, server_default="[]"),
        sa.Column("trip_changes_fetched_at", sa.DateTime(timezone=True)),
    )
    op.create_table(
        "bus_routes",
        sa.Column("id", sa.Text, primary_key=True),
        build_reference("campus_id", "transit_feeds.campus_id"),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("short_name", sa.Text, nullable=False),
        sa.Column("color", sa.Text, nullable=False),
        sa.Column("path", postgresql.JSONB, nullable=False),
        sa.Column("branch_paths", postgresql.JSONB, nullable=False),
        sa.Column("stop_ids", postgresql.ARRAY(sa.Text), nullable=False),
        sa.Column("sort_order", sa.Integer, nullable=False),
    )
    op.create_table(
        "bus_stops",
        sa.Column("id", sa.Text, primary_key=True),
        build_reference("campus_id", "transit_feeds.campus_id"),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
    )
    op.create_table(
        "vehicles",
        sa.Column("id", sa.Text, primary_key=True),
        build_reference("campus_id", "transit_feeds.campus_id"),
        build_reference("route_id", "bus_routes.id"),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("heading", sa.Double, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("progress", postgresql.JSONB),
    )
    op.create_table(
        "arrivals",
        build_reference("vehicle_id", "vehicles.id", is_key=True),
        sa.Column("visit_index", sa.Integer, primary_key=True),
        build_reference("route_id", "bus_routes.id"),
        build_reference("stop_id", "bus_stops.id"),
        sa.Column("arrives_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("departs_at", sa.DateTime(timezone=True), nullable=False),
    )
