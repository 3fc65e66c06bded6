from datetime import UTC, datetime
from typing import Literal

from sqlalchemy import BigInteger, ForeignKey, Identity, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from campus_guide.alerts.categories import Severity
from campus_guide.campuses.models import Campus
from campus_guide.database import Base

AlertStatus = Literal["active", "expired", "cancelled"]
DeliveryKind = Literal["emergency", "advisory", "info", "all_clear"]


class Alert(Base):
    __tablename__ = "alerts"

    id: Mapped[str] = mapped_column(primary_key=True)
    campus_id: Mapped[str | None] = mapped_column(ForeignKey("campuses.id"))
    severity: Mapped[Severity] = mapped_column(Text)
    category: Mapped[str]
    title: Mapped[str]
    body: Mapped[str]
    issued_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    expires_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    cancellation_message: Mapped[str | None]
    # The sequence_number of the latest delivery, which supersedes all earlier ones.
    delivery_count: Mapped[int] = mapped_column(server_default="0")

    campus: Mapped[Campus | None] = relationship()

    @property
    def status(self) -> AlertStatus:
        if self.cancelled_at:
            return "cancelled"
        return "expired" if self.expires_at and self.expires_at <= datetime.now(UTC) else "active"


class Delivery(Base):
    """One notification about an alert: its first, a repeat after a change, or its all-clear."""

    __tablename__ = "deliveries"
    __table_args__ = (UniqueConstraint("alert_id", "sequence_number"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    alert_id: Mapped[str] = mapped_column(ForeignKey("alerts.id", ondelete="CASCADE"))
    sequence_number: Mapped[int]
    kind: Mapped[DeliveryKind] = mapped_column(Text)
    created_at: Mapped[datetime]

    alert: Mapped[Alert] = relationship()


class DeliveryBatch(Base):
    """The recipients of one gateway request. Those neither sent nor pending have failed."""

    __tablename__ = "delivery_batches"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    delivery_id: Mapped[int] = mapped_column(
        ForeignKey("deliveries.id", ondelete="CASCADE"), index=True
    )
    platform: Mapped[str]
    first_device_id: Mapped[int] = mapped_column(BigInteger)
    last_device_id: Mapped[int] = mapped_column(BigInteger)
    pending_device_ids: Mapped[list[int]] = mapped_column(ARRAY(BigInteger))
    recipient_count: Mapped[int]
    sent_count: Mapped[int] = mapped_column(server_default="0")
    # Set during a gateway request. It lapses by itself if the worker dies.
    in_flight_until: Mapped[datetime | None]
    last_error: Mapped[str | None]

    delivery: Mapped[Delivery] = relationship()
