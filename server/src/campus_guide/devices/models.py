from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from campus_guide.database import Base


class Device(Base):
    __tablename__ = "devices"
    # Yields the order in which recipients are divided into batches.
    __table_args__ = (Index(None, "platform", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    installation_id: Mapped[UUID] = mapped_column(unique=True)
    push_token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[str]
    # [{"campusId": str, "categories": [str]}]
    subscriptions: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())
