"""Campuses, weather readings and integration results."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None
branch_labels = ("default",)


def upgrade() -> None:
    op.create_table(
        "campuses",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("timezone", sa.Text, nullable=False),
        sa.Column("sort_order", sa.Integer, nullable=False, server_default="0"),
    )
    op.create_table(
        "weather_readings",
        sa.Column(
            "campus_id", sa.Text, sa.ForeignKey("campuses.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("forecast", postgresql.JSONB, nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "integration_results",
        sa.Column("name", sa.Text, primary_key=True),
        sa.Column("is_successful", sa.Boolean, nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
    )
