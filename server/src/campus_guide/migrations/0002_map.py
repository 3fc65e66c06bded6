"""OpenStreetMap imports, footprints, buildings and parking lots."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table("map_revision", sa.Column("id", sa.Uuid, primary_key=True))
    op.create_table(
        "osm_imports",
        sa.Column("campus_id", sa.Text, sa.ForeignKey("campuses.id"), primary_key=True),
        sa.Column("path_data", sa.LargeBinary, nullable=False),
        sa.Column("background_features", postgresql.JSONB, nullable=False),
        sa.Column("map_json", sa.Text, nullable=False, server_default=""),
    )
    op.create_table(
        "footprints",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("campus_id", sa.Text, sa.ForeignKey("campuses.id"), nullable=False, index=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("code", sa.Text, nullable=False),
        sa.Column("hours", sa.Text, nullable=False),
        sa.Column("geometry", postgresql.JSONB, nullable=False),
        sa.Column("entrances", postgresql.JSONB, nullable=False),
    )
    op.create_table(
        "buildings",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("campus_id", sa.Text, sa.ForeignKey("campuses.id"), nullable=False, index=True),
        sa.Column("code", sa.Text, nullable=False, server_default=""),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("hours", sa.Text, nullable=False, server_default=""),
        sa.Column("departments", postgresql.ARRAY(sa.Text), nullable=False, server_default="{}"),
        sa.Column("photo_url", sa.Text),
        sa.Column("alias_ids", postgresql.ARRAY(sa.Text), nullable=False, server_default="{}"),
        sa.Column("is_from_osm", sa.Boolean, nullable=False, server_default="false"),
        sa.Column(
            "footprint_id", sa.Text, sa.ForeignKey("footprints.id", ondelete="SET NULL"), index=True
        ),
    )
    op.create_table(
        "parking_lots",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("campus_id", sa.Text, sa.ForeignKey("campuses.id"), nullable=False, index=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("polygon", postgresql.JSONB, nullable=False),
        sa.Column("permit_types", postgresql.ARRAY(sa.Text), nullable=False),
        sa.Column("hours", sa.Text, nullable=False),
        sa.Column("visitor_info", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
    )
