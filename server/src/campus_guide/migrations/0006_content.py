"""News items, events and photo albums."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "news_items",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("campus_id", sa.Text, sa.ForeignKey("campuses.id")),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("summary", sa.Text, nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("image_url", sa.Text),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("url", sa.Text, nullable=False),
        sa.Index("ix_news_items_published_at_id", "published_at", "id"),
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("campus_id", sa.Text, sa.ForeignKey("campuses.id"), nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("is_all_day", sa.Boolean, nullable=False),
        sa.Column("location", sa.Text, nullable=False),
        sa.Column("building_id", sa.Text),
        sa.Column("description", sa.Text, nullable=False),
        sa.Index("ix_events_start_id", "start", "id"),
    )
    op.create_table(
        "photo_albums",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("photos", postgresql.JSONB, nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            nullable=False,
            server_default=sa.func.clock_timestamp(),
        ),
    )
