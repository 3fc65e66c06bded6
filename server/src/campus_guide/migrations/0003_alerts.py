"""API keys, alerts and their deliveries, devices, and emergency content."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0003"
down_revision = "0002"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "api_keys",
        sa.Column("id", sa.Integer, sa.Identity(), primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("key_hash", sa.Text, nullable=False, unique=True),
        sa.Column("scopes", ARRAY(sa.Text), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False, server_default=sa.func.now()),
        sa.Column("revoked_at", TIMESTAMP),
        sa.Index(
            "ix_api_keys_name", "name", unique=True, postgresql_where=sa.text("revoked_at IS NULL")
        ),
    )
    op.create_table(
        "audit_records",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("api_key_id", sa.Integer, sa.ForeignKey("api_keys.id"), nullable=False),
        sa.Column("method", sa.Text, nullable=False),
        sa.Column("path", sa.Text, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False, server_default=sa.func.now()),
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("installation_id", sa.Uuid, nullable=False, unique=True),
        sa.Column("push_token", sa.Text, nullable=False, unique=True),
        sa.Column("platform", sa.Text, nullable=False),
        sa.Column("subscriptions", JSONB, nullable=False),
        sa.Column("updated_at", TIMESTAMP, nullable=False, server_default=sa.func.now()),
        sa.Index("ix_devices_platform_id", "platform", "id"),
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("campus_id", sa.Text, sa.ForeignKey("campuses.id")),
        sa.Column("severity", sa.Text, nullable=False),
        sa.Column("category", sa.Text, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("issued_at", TIMESTAMP, nullable=False),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Column("expires_at", TIMESTAMP),
        sa.Column("cancelled_at", TIMESTAMP),
        sa.Column("cancellation_message", sa.Text),
        sa.Column("delivery_count", sa.Integer, nullable=False, server_default="0"),
    )
    op.create_table(
        "deliveries",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column(
            "alert_id", sa.Text, sa.ForeignKey("alerts.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("sequence_number", sa.Integer, nullable=False),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.UniqueConstraint("alert_id", "sequence_number"),
    )
    op.create_table(
        "delivery_batches",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column(
            "delivery_id",
            sa.BigInteger,
            sa.ForeignKey("deliveries.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("platform", sa.Text, nullable=False),
        sa.Column("first_device_id", sa.BigInteger, nullable=False),
        sa.Column("last_device_id", sa.BigInteger, nullable=False),
        sa.Column("pending_device_ids", ARRAY(sa.BigInteger), nullable=False),
        sa.Column("recipient_count", sa.Integer, nullable=False),
        sa.Column("sent_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("in_flight_until", TIMESTAMP),
        sa.Column("last_error", sa.Text),
    )
    op.create_table(
        "checklist_items",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("scenario", sa.Text, nullable=False),
        sa.Column("text", sa.Text, nullable=False),
        sa.Column("order", sa.Integer, nullable=False),
    )
    op.create_table(
        "emergency_contacts",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("campus_id", sa.Text, sa.ForeignKey("campuses.id")),
        sa.Column("label", sa.Text, nullable=False),
        sa.Column("phone", sa.Text, nullable=False),
        sa.Column("order", sa.Integer, nullable=False),
    )
